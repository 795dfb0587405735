import { subscriptionAt } from '@savings-rate/domain/account/billing';
import type { Subscription } from '@savings-rate/domain/records/user';
import type { ReactNode } from 'react';
import { ListRow } from '../../../components/Row';
import { useTexts } from '../../../i18n/texts';
import { useFormatter } from '../../../i18n/useFormatter';
import { useLedger, useSynced } from '../../../sync/hooks';
import { billingTexts } from '../texts';

/** `day` is when the period ends, in words. */
export function useBillingStatus(): { status: Subscription['status']; day: string } {
  const status = useSynced((engine) => subscriptionAt(engine.ledger, engine.now()).status);
  const end = useSynced((engine) => subscriptionAt(engine.ledger, engine.now()).periodEnd);
  return { status, day: useFormatter().day(useLedger().today(end)) };
}

export function StatusRow(): ReactNode {
  const t = useTexts(billingTexts);
  const { status, day } = useBillingStatus();
  return (
    <ListRow
      icon={status === 'past_due' ? 'warning' : 'star'}
      title={t(status)}
      detail={t(`${status}Note`, { day })}
    />
  );
}
