import { z } from 'zod';
import { adviceCardSchema } from '../records/advice';
import { defineEdit } from './define';

const rateAdvice = defineEdit({
  summary: 'Mark an advice card helpful or dismissed, or take that back',
  method: 'PATCH',
  path: '/advice/:id',
  input: z.strictObject(adviceCardSchema.pick({ id: true, feedback: true }).shape),
  effect(draft, { id, feedback }) {
    draft.put('advice', { ...draft.require('advice', id), feedback });
  },
});

export const adviceEdits = { rateAdvice };
