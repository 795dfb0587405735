import { z } from 'zod';
import {
  categoryField,
  centsField,
  dayField,
  homeCurrencyField,
  idField,
  instantField,
  monthField,
} from './fields';

export const goalSchema = z.object({
  id: idField,
  name: z.string(),
  currency: homeCurrencyField,
  targetCents: centsField,
  startingCents: centsField,
  targetDate: dayField.optional(),
  priority: z.literal([1, 2, 3]).describe('1 is high'),
  archived: z.boolean(),
  congratulated: z.boolean().describe('It has been reached, and not by a mistake since corrected'),
  celebratedBy: idField
    .nullable()
    .optional()
    .describe('The claim of the device that shows the congratulation; null until one claims it'),
  createdAt: instantField,
});
export type Goal = z.infer<typeof goalSchema>;

export const contributionSchema = z.object({
  id: idField,
  goalId: idField,
  amountCents: centsField.describe('In the goal’s currency; negative for an allocated withdrawal'),
  date: dayField,
  createdAt: instantField.optional().describe('Set when the user records it'),
  transactionId: idField.optional().describe('Set when it comes from an allocation'),
});
export type Contribution = z.infer<typeof contributionSchema>;

export const budgetLineSchema = z.object({
  id: idField.describe('`month:category`'),
  month: monthField,
  categoryId: categoryField,
  plannedCents: centsField,
  currency: homeCurrencyField,
});
export type BudgetLine = z.infer<typeof budgetLineSchema>;
