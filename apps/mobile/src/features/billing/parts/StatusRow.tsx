import type { ReactNode } from 'react';
import { ListRow } from '../../../components/Row';
import { useTexts } from '../../../i18n/texts';
import { billingTexts } from '../texts';
import { useSubscription } from './useSubscription';

export function StatusRow(): ReactNode {
  const t = useTexts(billingTexts);
  const { status, day } = useSubscription();
  return (
    <ListRow
      icon={status === 'past_due' ? 'warning' : 'star'}
      title={t(status)}
      detail={t(`${status}Note`, { day })}
    />
  );
}
