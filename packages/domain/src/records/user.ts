import { z } from 'zod';
import { homeCurrencyField, idField, instantField, localeField, timeZoneField } from './fields';

export const profileSchema = z.object({
  id: idField,
  email: z.string(),
  locale: localeField,
  homeCurrency: homeCurrencyField,
  timeZone: timeZoneField,
  biometricEnabled: z.boolean(),
  onboarded: z.boolean(),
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
});
export type Subscription = z.infer<typeof subscriptionSchema>;

/** A message that the app shows once. */
export const noticeSchema = z.object({
  id: idField,
  title: z.string(),
  body: z.string(),
  createdAt: instantField,
});
export type Notice = z.infer<typeof noticeSchema>;
