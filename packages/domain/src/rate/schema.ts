import { z } from 'zod';
import { ACCOUNT_TYPES } from '../records/banking';
import { categoryField, contextField, dayField, homeCurrencyField, monthField } from '../records/fields';
import { questionSchema } from '../questions/schema';
import { NOT_COUNTED_REASONS } from './lines';
import { MONTH_STATES } from './months';

const cents = z.int();
const rate = z.number().nullable().describe('In percent, with one decimal; null without income');
const figure = z.string().describe('Names the transactions behind this figure');
const state = z.enum(MONTH_STATES).describe('`partial`: an account has no data for some of its days');

const standing = z
  .enum(['speaks', 'too_early', 'too_partial', 'no_data'])
  .describe(
    'Whether the rate means much: not before most pay and bills are in, nor with over a week or all income missing',
  );
export type Standing = z.infer<typeof standing>;

const outlookSchema = z.object({
  dataUpTo: dayField.describe('The last day that the accounts in daily use all reach'),
  isStale: z.boolean().describe('Newer data is needed, so nothing is said to be still to come'),
  payCents: cents.describe('Regular pay still to come'),
  billsCents: cents.describe('Large regular bills still to come'),
});
export type Outlook = z.infer<typeof outlookSchema>;

const trendPointSchema = z.object({ month: monthField, rate, keptCents: cents, state, standing });
export type TrendPoint = z.infer<typeof trendPointSchema>;

const moveSchema = z.object({
  transactionId: z.string(),
  date: dayField,
  monthShift: z.literal([-1, 1]).describe('Send it to `PATCH /transactions/:id` to even the months out'),
  month: monthField.describe('Where the transaction then counts'),
});
export type Move = z.infer<typeof moveSchema>;

const noteSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('only_cards') }),
  z.object({
    kind: z.literal('missing_data'),
    accountIds: z.array(z.string()),
    gaps: z.array(z.object({ from: dayField, to: dayField })),
  }),
  z.object({
    kind: z.literal('running'),
    lastMonth: z
      .object({ day: dayField, rate, keptCents: cents })
      .optional()
      .describe('Where it stood on the same day'),
  }),
  z.object({
    kind: z.enum(['pay_expected', 'deposit_expected', 'bill_expected']),
    payee: z.string(),
    dates: z.array(dayField),
    eachCents: cents,
  }),
  z.object({
    kind: z.enum(['paydays', 'deposits', 'bills']),
    payee: z.string(),
    count: z.int(),
    usualCount: z.int(),
    eachCents: cents,
    move: moveSchema.optional(),
  }),
  z.object({
    kind: z.literal('unusual'),
    payee: z.string(),
    date: dayField,
    cents,
    yearBefore: z.object({ date: dayField, cents }).optional().describe('A payment like it, a year earlier'),
    rateWithout: rate,
    keptWithoutCents: cents,
    figure,
  }),
  z.object({ kind: z.enum(['unlinked_card', 'card_not_covered']), cents, figure }),
  z.object({
    kind: z.literal('converted'),
    place: z.enum(['income', 'spending']),
    cents,
    currency: z.string(),
    count: z.int(),
    cadPerUsd: z.number().describe('The rate used for the latest of them'),
    rateDay: dayField,
    ageDays: z.int().describe('How much older than that transaction the rate is'),
    figure,
  }),
]);
export type Note = z.infer<typeof noteSchema>;

const causeSchema = z.object({
  of: z.enum(['income', 'rest', ...categoryField.options]),
  points: z.number(),
  differenceCents: cents.optional().describe('This period less the one before'),
  followsExtraPayday: z.literal(true).optional().describe('Income fell from a month with an extra payday'),
  figure: figure.optional(),
});
export type Cause = z.infer<typeof causeSchema>;

const differenceSchema = causeSchema
  .pick({ of: true, differenceCents: true, figure: true })
  .extend({ keptCents: cents.describe('What it added to Kept') });
export type Difference = z.infer<typeof differenceSchema>;

const comparisonSchema = z.object({
  from: monthField,
  to: monthField,
  upTo: dayField.optional().describe('A month that is too early is held against as much of the last'),
  isWhole: z.boolean().describe('Neither side lacks a day'),
  unit: z.enum(['points', 'dollars']).describe('Whether to show `causes` or `differences`'),
  keptDifferenceCents: cents,
  differences: z.array(differenceSchema).describe('They add up to `keptDifferenceCents`'),
});
export type Comparison = z.infer<typeof comparisonSchema>;

export const KEPT_PLACES = [
  'savings',
  'account',
  'between',
  'borrowing',
  'excluded',
  'counted_elsewhere',
  'counted_here',
  'unseen',
] as const;

export const keptPartSchema = z.object({
  place: z.enum(KEPT_PLACES),
  name: z.string().optional().describe('The account or the payee'),
  accountType: z.enum(ACCOUNT_TYPES).optional(),
  cents,
  figure,
});
export type KeptPart = z.infer<typeof keptPartSchema>;

const categoryTotalSchema = z.object({
  categoryId: categoryField,
  cents,
  reversedCents: cents.describe('Refunds, or reversed income, already taken off'),
  reversedCount: z.int(),
  figure,
});
export type CategoryTotal = z.infer<typeof categoryTotalSchema>;

const notCountedSchema = z.object({
  reason: z.enum(NOT_COUNTED_REASONS),
  direction: z.enum(['out', 'in']),
  currency: z.string().describe('The home currency, unless there is no exchange rate'),
  cents,
  hasCardPayment: z.boolean(),
  figure,
});
export type NotCountedTotal = z.infer<typeof notCountedSchema>;

export const explanationSchema = z.object({
  month: monthField.describe('The period’s last month'),
  from: monthField,
  to: monthField,
  context: contextField.optional(),
  currency: homeCurrencyField,
  state,
  standing,
  outlook: outlookSchema.optional().describe('For the running month'),
  hasData: z.boolean(),
  rate,
  incomeCents: cents,
  spendingCents: cents,
  keptCents: cents,
  savedAtWork: z.object({ cents, rate }).optional().describe('With it added to both income and Kept'),
  comparison: comparisonSchema.optional().describe('Absent when none would be fair'),
  lastMonthRate: rate,
  change: z.number().nullable().describe('In points, from last month or from the same months a year earlier'),
  awaitsPay: z.boolean().describe('The rate is negative or absent only because regular pay is still to come'),
  trend: z.array(trendPointSchema).describe('The six months that end with a month, or a period’s own'),
  sixMonths: z.object({ rate, months: z.int().describe('How many of them have data') }),
  notes: z.array(noteSchema).describe('What to know'),
  checks: z.array(questionSchema).describe('Up to three questions, largest first'),
  causes: z.array(causeSchema).describe('Why it changed; the points add up to `change`'),
  spending: z.array(categoryTotalSchema).describe('Where it went, largest first'),
  income: z.array(categoryTotalSchema),
  notCounted: z.array(notCountedSchema).describe('A transfer pair is shown once, by its outgoing side'),
});
export type Explanation = z.infer<typeof explanationSchema>;
