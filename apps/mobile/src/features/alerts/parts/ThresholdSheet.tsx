import type { Cents } from '@savings-rate/domain/common/money';
import type { ReactNode } from 'react';
import { AmountField, useTypedAmount } from '../../../components/AmountField';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { problemOf } from '../../../core/api';
import { commonTexts } from '../../../i18n/common';
import { useTexts } from '../../../i18n/texts';
import { trySubmit } from '../../../sync/actions';
import { useProfile } from '../../../sync/hooks';
import { alertTexts } from '../texts';

export function ThresholdSheet({
  cents,
  onClose,
}: {
  /** In the home currency, as the new amount will be. */
  cents: Cents | null | undefined;
  onClose: () => void;
}): ReactNode {
  const t = useTexts(alertTexts);
  const common = useTexts(commonTexts);
  const currency = useProfile().homeCurrency;
  const amount = useTypedAmount(cents);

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
