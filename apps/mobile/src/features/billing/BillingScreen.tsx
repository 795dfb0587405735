import type { BillingState } from '@savings-rate/domain/account/billing';
import type { ReactNode } from 'react';
import { confirm } from '../../components/confirm';
import { RequestButton } from '../../components/RequestButton';
import { ListRow } from '../../components/Row';
import { StackScreen } from '../../components/Screen';
import { showToast } from '../../components/toast';
import { api } from '../../core/api';
import { useTexts } from '../../i18n/texts';
import type { RouteProps } from '../../navigation/routes';
import { syncNow } from '../../sync/actions';
import { CheckoutButton } from './parts/CheckoutButton';
import { StatusRow, useBillingStatus } from './parts/status';
import { billingTexts } from './texts';

const isPaid = (status: BillingState['status']): boolean => status !== 'none' && status !== 'trialing';

export function BillingScreen({ navigation }: RouteProps<'Billing'>): ReactNode {
  const t = useTexts(billingTexts);
  const { status, day } = useBillingStatus();

  async function restore(): Promise<void> {
    const found = (await api.post<BillingState>('/billing/restore', {})).data.status;
    await syncNow();
    if (isPaid(found)) showToast(t('subscribed'));
    else showToast(t('nothingToRestore'), { icon: 'information-circle' });
  }

  async function cancel(): Promise<void> {
    const message = status === 'past_due' ? t('cancelNowNote') : t('cancelNote', { day });
    const labels = { title: t('cancelTitle'), confirmLabel: t('cancel'), cancelLabel: t('keepPro') };
    if (!(await confirm({ ...labels, message }))) return;
    await api.post('/billing/manage', { action: 'cancel' });
    await syncNow();
  }

  return (
    <StackScreen title={t('subscription')}>
      <StatusRow />
      <ListRow chevron icon="layers" title={t('compare')} onPress={() => navigation.navigate('Paywall')} />
      <CheckoutButton />
      {(status === 'active' || status === 'past_due') && (
        <RequestButton kind="secondary" label={t('cancel')} work={cancel} />
      )}
      {!isPaid(status) && <RequestButton kind="quiet" label={t('restore')} work={restore} />}
    </StackScreen>
  );
}
