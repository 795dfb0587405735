import { z } from 'zod';
import { dayField, idField, localeField } from './fields';

export const ADVICE_KINDS = [
  'category_up',
  'category_down',
  'easiest_lever',
  'large_purchase',
  'small_purchases',
  'fees',
  'bills',
  'best_month',
  'goal_sooner',
  'recent_rate',
  'one_point',
] as const;
export type AdviceKind = (typeof ADVICE_KINDS)[number];

export const adviceCardSchema = z.object({
  id: idField.describe('The card’s date: there is one a day'),
  date: dayField,
  locale: localeField,
  kind: z.enum(ADVICE_KINDS),
  title: z.string(),
  body: z.string(),
  ruleBody: z.string().optional().describe('The rule-based text, when a model wrote the body'),
  metricRef: z.string().optional().describe('The category, month or goal that it is about'),
  feedback: z.enum(['none', 'helpful', 'dismissed']),
});
export type AdviceCard = z.infer<typeof adviceCardSchema>;
