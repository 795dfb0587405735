import { z } from 'zod';
import { centsField, currencyField, dayField, idField, instantField } from './fields';

export const linkSchema = z.object({
  id: idField,
  provider: z.string().describe('`statements`, `sample`, or another bank provider’s name'),
  institutionName: z.string(),
  status: z.enum(['active', 'needs_reauth', 'revoked']),
  lastSyncAt: instantField.optional(),
});
export type BankLink = z.infer<typeof linkSchema>;

export const ACCOUNT_TYPES = ['checking', 'savings', 'credit', 'other'] as const;
export type AccountType = (typeof ACCOUNT_TYPES)[number];

const dayRangeSchema = z.object({ from: dayField, to: dayField });
/** Both ends are included. */
export type DayRange = z.infer<typeof dayRangeSchema>;

const accountFileSchema = z.object({
  id: idField,
  name: z.string().optional().describe('Absent for what was added before files were listed'),
  dates: dayRangeSchema.optional(),
  rowCount: z.int(),
});
export type AccountFile = z.infer<typeof accountFileSchema>;

const balanceJumpSchema = dayRangeSchema.extend({ cents: centsField.describe('Positive for money out') });
export type BalanceJump = z.infer<typeof balanceJumpSchema>;

export const accountSchema = z.object({
  id: idField,
  linkId: idField,
  name: z.string(),
  mask: z.string().max(4).optional(),
  /** The numbers of cards that this one replaced. */
  formerMasks: z.array(z.string().max(4)).optional(),
  type: z.enum(ACCOUNT_TYPES),
  currency: currencyField,
  balanceCents: centsField.optional().describe('What the account holds; negative when it is owed'),
  includeInRate: z.boolean(),
  closed: z.boolean(),
  coverage: z.array(dayRangeSchema).describe('The days for which we hold its data, oldest first'),
  lastSyncAt: instantField.optional(),
  files: z.array(accountFileSchema).optional().describe('Its statement files, in the order of adding'),
  dataUpTo: dayField.optional().describe('The day from which the next download should start'),
  balanceJumps: z.array(balanceJumpSchema).optional().describe('Where balances prove that rows are missing'),
  cardQuestion: z
    .enum(['open', 'answered'])
    .optional()
    .describe('Open while it reads like a card and is none'),
});
export type Account = z.infer<typeof accountSchema>;

/** Loans and investments start left out of the rate. */
export function startsIncluded(type: AccountType): boolean {
  return type !== 'other';
}
