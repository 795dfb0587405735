import { z } from 'zod';
import { categoryField, contextField, dayField, homeCurrencyField, monthField } from '../records/fields';
import { questionSchema } from '../questions/schema';
import { NOT_COUNTED_REASONS } from './lines';
import { MONTH_STATES } from './months';

const cents = z.int();
const rate = z.number().nullable().describe('In percent, with one decimal; null without income');
const figure = z.string().describe('Names the transactions behind this figure');
const state = z.enum(MONTH_STATES).describe('`partial`: an account has no data for some of its days');

const trendPointSchema = z.object({ month: monthField, rate, state });
export type TrendPoint = z.infer<typeof trendPointSchema>;

const noteSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('missing_data'),
    accountIds: z.array(z.string()),
    gaps: z.array(z.object({ from: dayField, to: dayField })),
  }),
  z.object({
    kind: z.literal('running'),
    lastMonth: z.object({ day: dayField, rate }).optional().describe('Where it stood on the same day'),
  }),
  z.object({
    kind: z.literal('pay_expected'),
    payee: z.string(),
    dates: z.array(dayField),
    eachCents: cents,
  }),
  z.object({ kind: z.literal('paydays'), payee: z.string(), count: z.int(), usualCount: z.int() }),
  z.object({ kind: z.enum(['unlinked_card', 'card_not_covered']), cents, figure }),
  z.object({
    kind: z.literal('converted'),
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
  differenceCents: cents.optional().describe('This month less last month'),
  followsExtraPayday: z.literal(true).optional().describe('Income fell from a month with an extra payday'),
  figure: figure.optional(),
});
export type Cause = z.infer<typeof causeSchema>;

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
  month: monthField,
  context: contextField.optional(),
  currency: homeCurrencyField,
  state,
  hasData: z.boolean(),
  rate,
  incomeCents: cents,
  spendingCents: cents,
  keptCents: cents,
  lastMonthRate: rate,
  change: z.number().nullable().describe('From last month, in points'),
  awaitsPay: z.boolean().describe('The rate is negative or absent only because regular pay is still to come'),
  trend: z.array(trendPointSchema).describe('The six months that end with this one'),
  sixMonths: z.object({ rate, months: z.int().describe('How many of them have data') }),
  notes: z.array(noteSchema).describe('What to know about this month'),
  checks: z.array(questionSchema).describe('Up to three questions, largest first'),
  causes: z.array(causeSchema).describe('Why it changed; the points add up to `change`'),
  spending: z.array(categoryTotalSchema).describe('Where it went, largest first'),
  income: z.array(categoryTotalSchema),
  notCounted: z.array(notCountedSchema).describe('A transfer pair is shown once, by its outgoing side'),
});
export type Explanation = z.infer<typeof explanationSchema>;
