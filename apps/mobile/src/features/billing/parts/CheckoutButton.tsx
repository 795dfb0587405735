import type { BillingState, Checkout, CheckoutOutcome } from '@savings-rate/domain/account/billing';
import { useState, type ReactNode } from 'react';
import { RequestButton, SubmitButton } from '../../../components/RequestButton';
import { ListRow } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/toast';
import { api } from '../../../core/api';
import { useRequest } from '../../../core/useRequest';
import { useTexts } from '../../../i18n/texts';
import { syncNow } from '../../../sync/actions';
import { billingTexts } from '../texts';
import { useBillingStatus } from './status';

interface CheckoutSheetProps {
  checkout: Checkout;
  onEnd: (isSubscribed: boolean) => void;
}

function CheckoutSheet({ checkout, onEnd }: CheckoutSheetProps): ReactNode {
  const t = useTexts(billingTexts);
  const { busy, problem, run } = useRequest();
  const finish = (outcome: CheckoutOutcome): Promise<unknown> =>
    api.post(`/billing/checkout/${checkout.id}`, { outcome });

  async function approve(): Promise<void> {
    await finish('approved').catch(async (error: unknown) => {
      // The payment may have gone through, with only its reply lost.
      const restored = await api.post<BillingState>('/billing/restore', {}).catch(() => undefined);
      if (restored?.data.status !== 'active') throw error;
    });
    await syncNow();
    showToast(t('subscribed'));
    onEnd(true);
  }

  function cancel(): void {
    if (busy) return;
    // A checkout that the server never hears of again expires by itself.
    finish('canceled').catch(() => undefined);
    onEnd(false);
  }

  return (
    <Sheet title={t('checkout')} onClose={cancel}>
      <Text>{t('checkoutNote')}</Text>
      {!checkout.takesPayment && (
        <ListRow icon="information-circle" title={t('noPayment')} detail={t('noPaymentNote')} />
      )}
      <SubmitButton label={t('confirm')} busy={busy} error={problem?.message} onPress={() => run(approve)} />
    </Sheet>
  );
}

/** Gets or keeps Pro: by a checkout, or by resuming a cancelled subscription. */
export function CheckoutButton({ onSubscribed }: { onSubscribed?: () => void }): ReactNode {
  const t = useTexts(billingTexts);
  const { status } = useBillingStatus();
  const [checkout, setCheckout] = useState<Checkout>();

  async function start(): Promise<void> {
    if (status !== 'canceled')
      return setCheckout((await api.post<Checkout>('/billing/checkout', { plan: 'pro' })).data);
    await api.post('/billing/manage', { action: 'resume' });
    await syncNow();
    end(true);
  }

  function end(isSubscribed: boolean): void {
    setCheckout(undefined);
    if (isSubscribed) onSubscribed?.();
  }

  return (
    <>
      {status !== 'active' && (
        <RequestButton label={t(status === 'none' ? 'getPro' : 'keepPro')} work={start} />
      )}
      {checkout && <CheckoutSheet checkout={checkout} onEnd={end} />}
    </>
  );
}
