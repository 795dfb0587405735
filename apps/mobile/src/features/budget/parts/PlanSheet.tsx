import { useNavigation } from '@react-navigation/native';
import type { BudgetRow } from '@savings-rate/domain/budget/budget';
import type { Month } from '@savings-rate/domain/common/calendar';
import { CATEGORIES } from '@savings-rate/domain/transactions/categories';
import type { ReactNode } from 'react';
import { AmountField, useTypedAmount } from '../../../components/AmountField';
import { Button } from '../../../components/Button';
import { FigureRow } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { commonTexts } from '../../../i18n/common';
import { useLocale, useTexts } from '../../../i18n/texts';
import { useFormatter } from '../../../i18n/useFormatter';
import { trySubmit } from '../../../sync/actions';
import { useProfile } from '../../../sync/hooks';
import { budgetTexts } from '../texts';

interface PlanSheetProps {
  month: Month;
  row: BudgetRow;
  onClose: () => void;
}

export function PlanSheet({ month, row, onClose }: PlanSheetProps): ReactNode {
  const t = useTexts(budgetTexts);
  const common = useTexts(commonTexts);
  const locale = useLocale();
  const format = useFormatter();
  const navigation = useNavigation();
  const { homeCurrency: currency } = useProfile();
  const { categoryId, actualCents } = row;
  const amount = useTypedAmount(row.plannedCents);

  /** Why the typed plan was not kept, if it was not. */
  function keepPlan(): string | undefined {
    if (!amount.isChanged) return undefined;
    if (!amount.isBlank && amount.problem) return amount.problem;
    return trySubmit('planCategory', { month, categoryId, plannedCents: amount.cents ?? null, currency })
      ?.text[locale];
  }

  function save(): boolean {
    const problem = keepPlan();
    if (problem) amount.refuse(problem);
    else onClose();
    return !problem;
  }

  function openTransactions(): void {
    if (save()) navigation.navigate('Figure', { month, figure: categoryId });
  }

  return (
    <Sheet title={CATEGORIES[categoryId].name[locale]} dirty={amount.isChanged} onClose={onClose}>
      <FigureRow
        label={t('spent')}
        value={format.money(actualCents)}
        onPress={actualCents === 0 ? undefined : openTransactions}
      />
      <AmountField
        autoFocus
        label={t('plannedFor', { month: format.month(month) })}
        hint={t('plannedHint')}
        error={amount.refused}
        onSubmitEditing={save}
        {...amount.field}
      />
      <Button label={common('save')} onPress={save} />
    </Sheet>
  );
}
