import { z } from 'zod';
import { addMonths, dayAt, dayInMonth, dayNumber, dayOfMonth, DAY_MS, monthOf } from '../common/calendar';
import type { Ledger } from '../ledger/ledger';
import { OWN_ID } from '../records/fields';
import { subscriptionSchema, type Subscription } from '../records/user';
import { refusal } from '../common/refusal';

/** How long Pro stays on after a renewal that was not paid. */
export const GRACE_MS = 7 * DAY_MS;

export const billingStateSchema = subscriptionSchema.pick({ status: true, plan: true, periodEnd: true });
export type BillingState = z.infer<typeof billingStateSchema>;

export const checkoutSchema = z.object({
  id: z.string(),
  takesPayment: z.boolean().describe('False for the local checkout'),
});
export type Checkout = z.infer<typeof checkoutSchema>;

/** What the local checkout acts out. `renewal_declined` pays for the first period only. */
export const checkoutOutcomeField = z.enum(['approved', 'renewal_declined', 'declined', 'canceled']);
export type CheckoutOutcome = z.infer<typeof checkoutOutcomeField>;

export const manageActionField = z.enum(['cancel', 'resume']);
export type ManageAction = z.infer<typeof manageActionField>;

/** The end of the monthly period that holds an instant. A short month only borrows its last day. */
function periodEndAfter(instant: number, startedAt: number): number {
  const firstDay = dayAt(startedAt, 'UTC');
  const endIn = (months: number): number => {
    const day = dayInMonth(addMonths(monthOf(dayAt(instant, 'UTC')), months), dayOfMonth(firstDay));
    return dayNumber(day) * DAY_MS + (startedAt % DAY_MS);
  };
  return endIn(0) > instant ? endIn(0) : endIn(1);
}

/** A paid subscription as time has left it, or undefined when it has run out. */
function paidAt(stored: Subscription, now: number): Subscription | undefined {
  const { status, periodEnd, startedAt = periodEnd, renewalDeclined } = stored;
  if (status === 'trialing' || status === 'none') return undefined;
  if (now < periodEnd) return stored;
  if (status !== 'active') return undefined;
  if (renewalDeclined) return paidAt({ ...stored, status: 'past_due', periodEnd: periodEnd + GRACE_MS }, now);
  return { ...stored, periodEnd: periodEndAfter(now, startedAt) };
}

/** The subscription at an instant. Expiry and renewal follow from the clock, so no job can be late. */
export function subscriptionAt(ledger: Ledger, now: number): Subscription {
  const stored = ledger.get('subscription', OWN_ID);
  const paid = stored && paidAt(stored, now);
  if (paid) return paid;
  const { trialEndsAt } = ledger.profile;
  if (now < trialEndsAt) return { id: OWN_ID, status: 'trialing', plan: 'pro', periodEnd: trialEndsAt };
  return { id: OWN_ID, status: 'none', plan: 'standard', periodEnd: stored?.periodEnd ?? trialEndsAt };
}

export function requireUnsubscribed({ status }: Subscription): void {
  if (status !== 'active') return;
  throw refusal('already_subscribed', 'You already have Pro.', 'Vous avez déjà Pro.', 409);
}

/** After a checkout. The first period starts once the trial is used up, and a cancelled one resumes. */
export function subscribed(current: Subscription, now: number): Subscription {
  requireUnsubscribed(current);
  if (current.status === 'canceled') return managed(current, 'resume');
  const startedAt = current.status === 'trialing' ? current.periodEnd : now;
  return {
    id: OWN_ID,
    status: 'active',
    plan: 'pro',
    startedAt,
    periodEnd: periodEndAfter(startedAt, startedAt),
  };
}

/** Cancelling keeps Pro to the period's end, and can be taken back until then. */
export function managed(current: Subscription, action: ManageAction): Subscription {
  if (current.status === 'trialing' || current.status === 'none') {
    throw refusal('not_subscribed', 'You have no subscription.', 'Vous n’avez aucun abonnement.', 409);
  }
  // Days of grace were never paid for, so there is no period to keep or to resume.
  if (current.status === 'past_due') {
    return action === 'cancel'
      ? { id: OWN_ID, status: 'none', plan: 'standard', periodEnd: current.periodEnd - GRACE_MS }
      : current;
  }
  return { ...current, status: action === 'cancel' ? 'canceled' : 'active' };
}
