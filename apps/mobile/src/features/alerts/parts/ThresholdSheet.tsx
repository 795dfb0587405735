import { thresholdOf } from '@savings-rate/domain/alerts/rules';
import { convert } from '@savings-rate/domain/common/exchange';
import type { ReactNode } from 'react';
import { AmountField, useTypedAmount } from '../../../components/AmountField';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { problemOf } from '../../../core/api';
import { commonTexts } from '../../../i18n/common';
import { useTexts } from '../../../i18n/texts';
import { trySubmit } from '../../../sync/actions';
import { useLedger, useToday } from '../../../sync/hooks';
import { alertTexts } from '../texts';

/** Asks in the home currency, whichever one the rule was set in. */
export function ThresholdSheet({ onClose }: { onClose: () => void }): ReactNode {
  const t = useTexts(alertTexts);
  const common = useTexts(commonTexts);
  const [ledger, today] = [useLedger(), useToday()];
  const currency = ledger.profile.homeCurrency;
  const last = thresholdOf(ledger, ledger.get('alertRule', 'amount_over'));
  const amount = useTypedAmount(last && convert(last.cents, last.currency, currency, today, ledger.rates));

  function save(): void {
    if (amount.cents === undefined) return amount.refuse(amount.problem);
    const refusal = trySubmit('setAlertRule', { id: 'amount_over', thresholdCents: amount.cents, currency });
    if (refusal) amount.refuse(problemOf(refusal).message);
    else onClose();
  }

  return (
    <Sheet title={t('threshold')} dirty={amount.isChanged} onClose={onClose}>
      <AmountField
        autoFocus
        label={t('thresholdLabel')}
        {...amount.field}
        error={amount.refused}
        onSubmitEditing={save}
      />
      <Button label={common('save')} onPress={save} />
    </Sheet>
  );
}
