import { z } from 'zod';
import { addMonths, monthOf, type Month } from '../common/calendar';
import { categoryField, centsField, contextField, currencyField, dayField, idField } from './fields';

/** Why a transaction has its category. The app has a sentence for each. */
export const REASONS = [
  // The user decided.
  'user',
  'lesson',
  // The user's own money moving.
  'pair',
  'card_payment',
  'card_payment_in_transit',
  'card_payment_received',
  'own_savings',
  'retirement_withdrawal',
  'bank_transfer',
  'borrowing',
  'loan_side',
  'wallet',
  'twin_recategorized',
  // Money that leaves our sight, and so stands for spending.
  'unlinked_card',
  'card_not_covered',
  'left_out_account',
  'loan_payment',
  // Income.
  'pay',
  'regular_deposit',
  'benefit',
  'interest',
  'reward',
  'from_person',
  'deposit',
  'unknown_sender',
  'income_tax',
  // Money coming back.
  'refund',
  'reimbursement',
  'returned_payment',
  // Spending.
  'fee',
  'cash',
  'cheque',
  'to_person',
  'merchant',
  'wording',
  'merchant_code',
  'provider',
  'default',
] as const;
export type Reason = (typeof REASONS)[number];

const verdictSchema = z.object({
  categoryId: categoryField,
  reason: z.enum(REASONS),
  doubt: z
    .enum(['always', 'if_large'])
    .optional()
    .describe('The place is a guess. `if_large` is asked about only from 5% of a usual month’s income'),
});
export type Verdict = z.infer<typeof verdictSchema>;

/** What the bank said, with signs and cents normalised. */
export const bankRowSchema = z.object({
  date: dayField,
  postedDate: dayField.optional(),
  amountCents: centsField.describe('Positive for money out'),
  currency: currencyField,
  exchange: z
    .object({ currency: currencyField, rate: z.number().positive() })
    .optional()
    .describe('The bank’s own rate: what one unit of the row’s currency was worth in the account’s'),
  description: z.string().describe('The bank’s text'),
  pending: z.literal(true).optional(),
  providerTxnId: z.string().optional(),
  /** The bank's word for the kind of row: `ACH_CREDIT`, `Return`, `XFER`. */
  bankType: z.string().optional(),
  providerCategory: z.string().optional(),
  merchantCode: z.string().optional(),
});
export type BankRow = z.infer<typeof bankRowSchema>;

/** What the categoriser made of a row, before any choice of the user's. */
const readingSchema = z.object({
  payee: z.string(),
  payeeKey: z.string().optional().describe('Absent when the text names no counterparty'),
  guess: verdictSchema,
  twinId: idField.optional().describe('The other side of a transfer pair; with a doubt, of a possible one'),
  counterAccountId: idField.optional().describe('The linked account at the other end'),
});
export type Reading = z.infer<typeof readingSchema>;

export const splitLineSchema = z.strictObject({ categoryId: categoryField, amountCents: centsField });
export type SplitLine = z.infer<typeof splitLineSchema>;

export const allocationSchema = z.strictObject({
  goalId: idField.optional(),
  contextId: contextField.optional(),
  amountCents: centsField.describe('A part of the transaction’s size, always positive'),
});
export type Allocation = z.infer<typeof allocationSchema>;

export const transactionSchema = z.object({
  id: idField,
  accountId: idField,
  ...bankRowSchema.shape,
  ...readingSchema.shape,
  ...verdictSchema.shape,
  categorySource: z.enum(['ai', 'user', 'provider']),
  taughtCategoryId: categoryField.optional().describe('The payee’s lesson, where it has reached this row'),
  excludedFromRate: z.literal(true).optional(),
  monthShift: z.literal([-1, 1]).optional().describe('Counts in the month before or after its date'),
  notes: z.string().optional(),
  contextId: contextField.optional(),
  payeeContextId: contextField.optional().describe('The context that this payee’s new rows take'),
  splits: z.array(splitLineSchema).optional().describe('Signed like the transaction, and summing to it'),
  allocations: z.array(allocationSchema).optional(),
});
export type Transaction = z.infer<typeof transactionSchema>;

export function countedMonth({ date, monthShift }: Pick<Transaction, 'date' | 'monthShift'>): Month {
  return monthShift ? addMonths(monthOf(date), monthShift) : monthOf(date);
}

/** The user's category for a payee. Its id is the lesson key of the rows that it fits. */
export const lessonSchema = z.object({
  id: z.string(),
  categoryId: categoryField,
  transactionId: idField.describe('The row that taught it'),
});
export type Lesson = z.infer<typeof lessonSchema>;
