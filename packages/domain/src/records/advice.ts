import { z } from 'zod';
import { dayField, idField, localeField } from './fields';

export const adviceCardSchema = z.object({
  id: idField,
  date: dayField,
  locale: localeField,
  kind: z.string(),
  title: z.string(),
  body: z.string(),
  metricRef: z.string().optional(),
  feedback: z.enum(['none', 'helpful', 'dismissed']),
});
export type AdviceCard = z.infer<typeof adviceCardSchema>;
