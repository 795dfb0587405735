import { z } from 'zod';
import { PLACES } from '../rate/lines';
import { categoryField, dayField } from '../records/fields';
import { REASONS } from '../records/transaction';

const answerSchema = z.object({
  place: z.enum(PLACES),
  categoryId: categoryField.describe('Send it to `PATCH /transactions/:id` to give this answer'),
  rate: z.number().nullable().describe('The period’s rate after this answer; null without income'),
  keptCents: z.int().describe('The period’s income less its spending, after this answer'),
});
export type Answer = z.infer<typeof answerSchema>;

export const questionSchema = z.object({
  transactionId: z.string(),
  date: dayField,
  amountCents: z.int().describe('In the transaction’s own currency, positive for money out'),
  payee: z.string(),
  reason: z.enum(REASONS),
  count: z.int().describe('How many of the period’s transactions one answer settles'),
  totalCents: z.int().describe('Their size together, in the home currency'),
  covers: z.object({ count: z.int(), totalCents: z.int() }).describe('The same over the whole history'),
  answers: z.array(answerSchema).describe('What was assumed, then the other likely ones'),
  figure: z.string().describe('Names the transactions behind `totalCents`'),
});
export type Question = z.infer<typeof questionSchema>;
