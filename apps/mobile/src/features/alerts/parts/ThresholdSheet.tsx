import type { Cents } from '@savings-rate/domain/money';
import { useState, type ReactNode } from 'react';
import { AmountField, useTypedAmount } from '../../../components/AmountField';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { problemOf } from '../../../core/api';
import { commonTexts } from '../../../i18n/common';
import { useTexts } from '../../../i18n/texts';
import { trySubmit } from '../../../sync/actions';
import { alertTexts } from '../texts';

export function ThresholdSheet({
  cents,
  onClose,
}: {
  cents: Cents | undefined;
  onClose: () => void;
}): ReactNode {
  const t = useTexts(alertTexts);
  const common = useTexts(commonTexts);
  const amount = useTypedAmount(cents);
  const [error, setError] = useState<string>();

  function save(): void {
    if (amount.cents === undefined) return setError(amount.problem);
    const refusal = trySubmit('setAlertRule', { id: 'amount_over', thresholdCents: amount.cents });
    if (refusal) setError(problemOf(refusal).message);
    else onClose();
  }

  return (
    <Sheet title={t('threshold')} dirty={amount.isChanged} onClose={onClose}>
      <AmountField
        autoFocus
        label={t('thresholdLabel')}
        {...amount.field}
        error={error}
        onSubmitEditing={save}
      />
      <Button label={common('save')} onPress={save} />
    </Sheet>
  );
}
