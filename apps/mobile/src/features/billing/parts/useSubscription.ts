import { subscriptionAt } from '@savings-rate/domain/account/billing';
import type { Subscription } from '@savings-rate/domain/records/user';
import { useFormatter } from '../../../i18n/useFormatter';
import { useSynced } from '../../../sync/hooks';

export interface ShownSubscription {
  status: Subscription['status'];
  /** The day on which the period ends, in words. */
  day: string;
}

export function useSubscription(): ShownSubscription {
  const status = useSynced((engine) => subscriptionAt(engine.ledger, engine.now()).status);
  const end = useSynced((engine) =>
    engine.ledger.today(subscriptionAt(engine.ledger, engine.now()).periodEnd),
  );
  return { status, day: useFormatter().day(end) };
}
