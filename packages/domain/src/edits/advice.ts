import { z } from 'zod';
import { adviceCardSchema } from '../records/advice';
import { defineEdit } from './define';

const rateAdvice = defineEdit({
  summary: 'Mark an advice card helpful or dismissed, or take that back',
  method: 'PATCH',
  path: '/advice/:id',
  input: z.strictObject(adviceCardSchema.pick({ id: true, feedback: true }).shape),
  effect(draft, input) {
    draft.put('advice', { ...draft.require('advice', input.id), ...input });
  },
});

export const adviceEdits = { rateAdvice };
