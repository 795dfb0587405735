import type { Budget, BudgetRow } from '@savings-rate/domain/budget/budget';
import { CATEGORIES } from '@savings-rate/domain/transactions/categories';
import { sumOf } from '@savings-rate/domain/common/money';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { useLocale, useTexts } from '../../../i18n/texts';
import { useFormatter } from '../../../i18n/useFormatter';
import { budgetTexts } from '../texts';
import { Donut, MOST_SLICES } from './Donut';

/** A month's total and its chart. */
export function Spending({ budget: { rows, spendingCents, plannedCents } }: { budget: Budget }): ReactNode {
  const t = useTexts(budgetTexts);
  const locale = useLocale();
  const format = useFormatter();
  const nameOf = ({ categoryId }: BudgetRow): string => CATEGORIES[categoryId].name[locale];
  const refunded = rows.filter(({ actualCents }) => actualCents < 0);
  const plannedSpendingCents = sumOf(rows, (row) => (row.plannedCents === null ? 0 : row.actualCents));
  // Beside a plan that covers only some categories, the month's total would look far over.
  const isAllPlanned = plannedSpendingCents === spendingCents;
  const slices = rows
    .filter(({ share }) => share > 0)
    .map((row) => ({ name: nameOf(row), share: row.share }));
  if (slices.length > MOST_SLICES) {
    const smallest = slices.splice(MOST_SLICES - 1);
    slices.push({ name: t('rest'), share: sumOf(smallest, ({ share }) => share) });
  }

  return (
    <View className="gap-4">
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="display">{format.money(spendingCents)}</Text>
        {plannedCents !== null && isAllPlanned && (
          <Text tone="muted">{t('ofPlanned', { planned: format.money(plannedCents) })}</Text>
        )}
        {plannedCents !== null && !isAllPlanned && (
          <Text variant="caption" className="w-full">
            {t('inPlanned', {
              spent: format.money(plannedSpendingCents),
              planned: format.money(plannedCents),
            })}
          </Text>
        )}
      </View>
      {slices.length > 0 ? <Donut slices={slices} /> : <Text tone="muted">{t('nothingSpent')}</Text>}
      {refunded.length > 0 && (
        <Text variant="caption">{t('refundedNote', { categories: refunded.map(nameOf).join(', ') })}</Text>
      )}
    </View>
  );
}
