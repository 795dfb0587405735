import { z } from 'zod';
import { centsField, currencyField, dayField, homeCurrencyField, idField } from './fields';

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

export const ALERT_KINDS = ['amount_over', 'new_subscription'] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

/** A rule that is on. `new_subscription` also covers the reminder before a charge. */
export const alertRuleSchema = z.object({
  id: z.enum(ALERT_KINDS).describe('Its kind: a user has at most one of each'),
  thresholdCents: centsField.optional(),
  currency: homeCurrencyField.optional().describe('Of the threshold. The home currency when left out'),
  channels: z.array(z.enum(CHANNELS)),
});
export type AlertRule = z.infer<typeof alertRuleSchema>;
