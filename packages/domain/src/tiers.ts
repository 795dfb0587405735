import { DAY_MS } from './calendar';
import type { Ledger } from './ledger';
import { OWN_ID } from './records/fields';
import type { Tier } from './records/user';
import { refusal } from './refusal';

export const TRIAL_MS = 14 * DAY_MS;

/** Pro during the trial, and for as long as a Pro period is paid for. */
export function tierAt(ledger: Ledger, now: number): Tier {
  if (now < ledger.profile.trialEndsAt) return 'pro';
  const subscription = ledger.get('subscription', OWN_ID);
  if (subscription?.plan !== 'pro') return 'standard';
  return subscription.status === 'active' || now < subscription.periodEnd ? 'pro' : 'standard';
}

export function requirePro(ledger: Ledger, now: number): void {
  if (tierAt(ledger, now) === 'pro') return;
  throw refusal('pro_required', 'This change needs Pro.', 'Cette modification nécessite Pro.', 403);
}
