import { z } from 'zod';
import { centsField, currencyField, dayField, idField } from './fields';

export const recurringChargeSchema = z.object({
  id: idField,
  payeeKey: z.string(),
  payee: z.string(),
  cadence: z.enum(['weekly', 'monthly', 'yearly']),
  averageCents: centsField.describe('Of its last three charges'),
  currency: currencyField,
  lastDate: dayField,
  lastTransactionId: idField,
  nextExpected: dayField,
  status: z.enum(['detected', 'confirmed', 'ignored']),
});
export type RecurringCharge = z.infer<typeof recurringChargeSchema>;
export type Cadence = RecurringCharge['cadence'];

export const CHANNELS = ['push', 'sms', 'email'] as const;
export type Channel = (typeof CHANNELS)[number];

export const alertRuleSchema = z.object({
  id: idField,
  kind: z.enum(['amount_over', 'new_subscription']),
  thresholdCents: centsField.optional(),
  channels: z.array(z.enum(CHANNELS)),
});
export type AlertRule = z.infer<typeof alertRuleSchema>;
