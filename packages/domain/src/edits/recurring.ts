import { z } from 'zod';
import { recurringChargeSchema } from '../records/alerts';
import { defineEdit } from './define';

const reviewRecurringCharge = defineEdit({
  summary: 'Confirm or ignore a detected subscription, or take that back',
  method: 'PATCH',
  path: '/recurring-charges/:id',
  input: z.strictObject(recurringChargeSchema.pick({ id: true, status: true }).shape),
  needsPro: () => true,
  effect(draft, input) {
    draft.put('recurringCharge', { ...draft.require('recurringCharge', input.id), ...input });
  },
});

export const recurringEdits = { reviewRecurringCharge };
