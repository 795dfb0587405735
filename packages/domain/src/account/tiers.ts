import { subscriptionAt } from './billing';
import { DAY_MS } from '../common/calendar';
import type { Ledger } from '../ledger/ledger';
import type { Tier } from '../records/user';
import { refusal } from '../common/refusal';

export const TRIAL_MS = 14 * DAY_MS;

/** Pro during the trial, and for as long as a Pro period is paid for. */
export function tierAt(ledger: Ledger, now: number): Tier {
  return subscriptionAt(ledger, now).plan;
}

export function requirePro(ledger: Ledger, now: number): void {
  if (tierAt(ledger, now) === 'pro') return;
  throw refusal('pro_required', 'This change needs Pro.', 'Cette modification nécessite Pro.', 403);
}
