import type { BillingState } from '@savings-rate/domain/account/billing';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { confirm } from '../../components/confirm';
import { ErrorText } from '../../components/Field';
import { ListRow } from '../../components/Row';
import { StackScreen } from '../../components/Screen';
import { showError, showToast } from '../../components/toast';
import { api } from '../../core/api';
import { useRequest } from '../../core/useRequest';
import { useTexts } from '../../i18n/texts';
import type { RouteProps } from '../../navigation/routes';
import { syncNow } from '../../sync/actions';
import { CheckoutButton } from './parts/CheckoutButton';
import { StatusRow } from './parts/StatusRow';
import { useSubscription } from './parts/useSubscription';
import { billingTexts } from './texts';

function RestoreButton(): ReactNode {
  const t = useTexts(billingTexts);
  const { busy, run } = useRequest(({ message }) => showError(message));
  async function restore(): Promise<void> {
    const { status } = (await api.post<BillingState>('/billing/restore', {})).data;
    await syncNow();
    if (status === 'none' || status === 'trialing')
      showToast(t('nothingToRestore'), { icon: 'information-circle' });
    else showToast(t('subscribed'));
  }
  return <Button kind="quiet" label={t('restore')} busy={busy} onPress={() => run(restore)} />;
}

export function SubscriptionScreen({ navigation }: RouteProps<'Subscription'>): ReactNode {
  const t = useTexts(billingTexts);
  const { status, day } = useSubscription();
  const { busy, problem, run } = useRequest();

  async function cancel(): Promise<void> {
    const message = status === 'past_due' ? t('cancelNowNote') : t('cancelNote', { day });
    const labels = { title: t('cancelTitle'), confirmLabel: t('cancel'), cancelLabel: t('keepPro') };
    if (await confirm({ ...labels, message }))
      run(() => api.post('/billing/manage', { action: 'cancel' }).then(syncNow));
  }

  return (
    <StackScreen title={t('subscription')}>
      <StatusRow />
      <ListRow chevron icon="layers" title={t('compare')} onPress={() => navigation.navigate('Paywall')} />
      <ErrorText>{problem?.message}</ErrorText>
      <CheckoutButton />
      {(status === 'active' || status === 'past_due') && (
        <Button kind="secondary" label={t('cancel')} busy={busy} onPress={() => void cancel()} />
      )}
      {(status === 'none' || status === 'trialing') && <RestoreButton />}
    </StackScreen>
  );
}
