import { z } from 'zod';
import { categoryField, centsField, dayField, idField, localeField } from './fields';
import { REASONS } from './transaction';

export const ADVICE_KINDS = [
  'add_data',
  'bill_ahead',
  'extra_pay',
  'windfall',
  'category_up',
  'category_down',
  'price_up',
  'pay_up',
  'easiest_lever',
  'payee_habit',
  'subscriptions',
  'bills',
  'fees',
  'goal_sooner',
  'one_offs',
  'cushion',
  'unseen',
  'kept',
  'one_point',
] as const;
export type AdviceKind = (typeof ADVICE_KINDS)[number];

/** Only cards of format 1 have these. */
const FORMER_KINDS = ['large_purchase', 'small_purchases', 'best_month', 'recent_rate'] as const;

/** The counted lines of a period that fit every field that is given. */
const selectionSchema = z.object({
  period: z.string().describe('`YYYY-MM`, or `YYYY-MM--YYYY-MM`'),
  place: z.enum(['income', 'spending']).optional(),
  categoryId: categoryField.optional(),
  reasons: z.array(z.enum(REASONS)).optional(),
  ids: z.array(idField).optional(),
  payeesOf: z.array(idField).optional().describe('The payees of these transactions'),
  exceptIds: z.array(idField).optional(),
  isMoneyIn: z.literal(true).optional().describe('The sum counts money in as positive'),
});
export type Selection = z.infer<typeof selectionSchema>;

const adviceFigureSchema = z.object({
  label: z.string(),
  rows: selectionSchema,
  divisor: z.int().positive().optional().describe('The figure is this part of the rows’ sum'),
  cents: centsField.describe('As the card quotes it'),
});
export type AdviceFigure = z.infer<typeof adviceFigureSchema>;

export const adviceCardSchema = z.object({
  id: idField.describe('The card’s date: there is one a day'),
  date: dayField,
  locale: localeField,
  kind: z.enum([...ADVICE_KINDS, ...FORMER_KINDS]),
  title: z.string(),
  body: z.string(),
  ruleBody: z.string().optional().describe('The rule-based text, when a model wrote the body'),
  metricRef: z.string().optional().describe('The category, payee, month or goal that it is about'),
  figures: z.array(adviceFigureSchema).optional().describe('Its amounts, with the transactions behind them'),
  feedback: z.enum(['none', 'helpful', 'dismissed']),
});
export type AdviceCard = z.infer<typeof adviceCardSchema>;
