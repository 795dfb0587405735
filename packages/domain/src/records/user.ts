import { z } from 'zod';
import { alertRuleSchema } from './alerts';
import {
  centsField,
  dayField,
  homeCurrencyField,
  idField,
  instantField,
  localeField,
  timeZoneField,
} from './fields';

export const savedAtWorkSchema = z.strictObject({
  employer: z
    .string()
    .min(1)
    .max(500)
    .describe('The `payeeKey` of its pay, or the `payee` where it has none'),
  perPayCents: centsField.min(0).describe('Saved from each pay, in the currency of the pay'),
  from: dayField,
});
export type SavedAtWork = z.infer<typeof savedAtWorkSchema>;

export const profileSchema = z.object({
  id: idField,
  email: z.string(),
  locale: localeField,
  homeCurrency: homeCurrencyField,
  timeZone: timeZoneField,
  biometricEnabled: z.boolean(),
  onboarded: z.boolean(),
  phoneEnding: z.string().optional().describe('The last digits of the verified phone number'),
  savedAtWork: z.array(savedAtWorkSchema).optional().describe('Each holds until its employer’s next'),
  alertRulesOff: z.array(alertRuleSchema).optional().describe('Kept for when they are turned on again'),
  trialEndsAt: instantField,
  createdAt: instantField,
});
export type Profile = z.infer<typeof profileSchema>;

export const PLANS = ['standard', 'pro'] as const;
export type Tier = (typeof PLANS)[number];

export const subscriptionSchema = z.object({
  id: idField,
  status: z.enum(['trialing', 'active', 'past_due', 'canceled', 'none']),
  plan: z.enum(PLANS),
  periodEnd: instantField,
  startedAt: instantField.optional().describe('The start of the first period: renewals fall on its day'),
  renewalDeclined: z.literal(true).optional().describe('The next renewal will not be paid'),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

/** A message that the app shows until it is dismissed. */
export const noticeSchema = z.object({
  id: idField,
  title: z.string(),
  body: z.string(),
  about: z
    .object({
      kind: z.enum(['link', 'transaction', 'recurringCharge']),
      id: idField,
      otherIds: z.array(idField).optional().describe('Where it tells of several of the kind'),
    })
    .optional()
    .describe('The record that it opens'),
  lastDay: dayField.optional().describe('After this day it is no longer true, and goes'),
  createdAt: instantField,
});
export type Notice = z.infer<typeof noticeSchema>;
