import { contributionFieldsSchema } from '@savings-rate/domain/goals/rules';
import type { Goal } from '@savings-rate/domain/records/planning';
import { refusalsByField } from '@savings-rate/domain/common/refusal';
import { useState, type ReactNode } from 'react';
import { AmountField, useTypedAmount } from '../../../components/AmountField';
import { Button } from '../../../components/Button';
import { DateField } from '../../../components/DateField';
import { Sheet } from '../../../components/Sheet';
import { useTypedDay } from '../../../components/useTypedDay';
import { device } from '../../../core/device';
import { useLocale, useTexts } from '../../../i18n/texts';
import { submit } from '../../../sync/actions';
import { useToday } from '../../../sync/hooks';
import { goalTexts } from '../texts';

export function ContributionSheet({ goal, onClose }: { goal: Goal; onClose: () => void }): ReactNode {
  const t = useTexts(goalTexts);
  const locale = useLocale();
  const today = useToday();
  const [id] = useState(device.newId);
  const amount = useTypedAmount();
  const date = useTypedDay(today);
  const [tried, setTried] = useState(false);
  const fields = { amountCents: amount.cents ?? 0, date: date.day ?? today };
  const refusals = refusalsByField(contributionFieldsSchema(today), fields);

  function add(): void {
    setTried(true);
    if (date.problem || Object.keys(refusals).length > 0) return;
    if (submit('addContribution', { id, goalId: goal.id, ...fields })) onClose();
  }

  return (
    <Sheet title={t('addContribution')} dirty={amount.isChanged} onClose={onClose}>
      <AmountField
        autoFocus
        label={t('amount')}
        currency={goal.currency}
        error={tried ? (amount.problem ?? refusals.amountCents?.text[locale]) : undefined}
        onSubmitEditing={add}
        {...amount.field}
      />
      <DateField
        label={t('date')}
        max={today}
        error={tried ? (date.problem ?? refusals.date?.text[locale]) : undefined}
        {...date.field}
      />
      <Button label={t('add')} onPress={add} />
    </Sheet>
  );
}
