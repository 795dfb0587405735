import type { BudgetRow } from '@savings-rate/domain/budget/budget';
import { CATEGORIES } from '@savings-rate/domain/transactions/categories';
import type { Cents } from '@savings-rate/domain/common/money';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconTile } from '../../../components/Icon';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { Touch } from '../../../components/Touch';
import { useLocale, useTexts } from '../../../i18n/texts';
import { useFormatter } from '../../../i18n/useFormatter';
import { CATEGORY_ICONS } from '../../../theme/icons';
import { budgetTexts } from '../texts';

function Comparison({ plannedCents, actualCents }: { plannedCents: Cents; actualCents: Cents }): ReactNode {
  const t = useTexts(budgetTexts);
  const format = useFormatter();
  const isOver = actualCents > plannedCents;
  return (
    <View className="gap-1 pt-1">
      <ProgressBar share={actualCents / plannedCents} tone={isOver ? 'bad' : 'accent'} />
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Text variant="caption">{t('planned', { amount: format.money(plannedCents) })}</Text>
        <Text variant="caption" tone={isOver ? 'bad' : 'muted'}>
          {t(isOver ? 'over' : 'left', { amount: format.money(Math.abs(plannedCents - actualCents)) })}
        </Text>
      </View>
    </View>
  );
}

export function PlanRow({ row, onPress }: { row: BudgetRow; onPress: () => void }): ReactNode {
  const locale = useLocale();
  const format = useFormatter();
  const { categoryId, plannedCents, actualCents } = row;
  return (
    <Touch className="flex-row items-center gap-3 py-2.5" onPress={onPress}>
      <IconTile name={CATEGORY_ICONS[categoryId]} />
      <View className="flex-1">
        <View className="flex-row gap-2">
          <Text variant="strong" className="flex-1">
            {CATEGORIES[categoryId].name[locale]}
          </Text>
          <Text variant="strong" tone={actualCents === 0 ? 'muted' : 'ink'}>
            {format.money(actualCents)}
          </Text>
        </View>
        {plannedCents !== null && <Comparison plannedCents={plannedCents} actualCents={actualCents} />}
      </View>
    </Touch>
  );
}
