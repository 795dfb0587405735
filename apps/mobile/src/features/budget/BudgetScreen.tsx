import { budgetMonths, budgetOf, effectOfCopying, type BudgetRow } from '@savings-rate/domain/budget/budget';
import { monthOf, type Month } from '@savings-rate/domain/common/calendar';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Loading } from '../../components/EmptyState';
import { MonthPicker } from '../../components/MonthPicker';
import { TabScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useTexts } from '../../i18n/texts';
import { useLedger, useToday, useWholeFrom } from '../../sync/hooks';
import { CopyButton } from './parts/CopyButton';
import { PlanRow } from './parts/PlanRow';
import { PlanSheet } from './parts/PlanSheet';
import { Spending } from './parts/Spending';
import { budgetTexts } from './texts';

export function BudgetScreen(): ReactNode {
  const t = useTexts(budgetTexts);
  const ledger = useLedger();
  const today = useToday();
  const wholeFrom = useWholeFrom();
  const [chosen, setChosen] = useState<Month>();
  const [editing, setEditing] = useState<BudgetRow>();
  const month = chosen ?? monthOf(today);
  const budget = wholeFrom === null || month >= wholeFrom ? budgetOf(ledger, month) : undefined;
  const hasPlan = budget?.plannedCents !== null;
  const startsByCopying = !hasPlan && effectOfCopying(ledger, month) !== 'nothing';

  return (
    <TabScreen title={t('budget')}>
      <Card>
        <View className="-mt-1.5 flex-row items-center justify-between gap-3">
          <Text variant="label" tone="muted" level={2}>
            {t('spent')}
          </Text>
          <MonthPicker value={month} months={budgetMonths(ledger, today)} onChange={setChosen} />
        </View>
        {budget ? <Spending budget={budget} /> : <Loading />}
      </Card>
      {budget && (
        <Card tight title={t('plan')}>
          {!hasPlan && (
            <View className="gap-3 pb-2">
              <Text tone="muted">{t('howToPlan')}</Text>
              {startsByCopying && <CopyButton month={month} />}
            </View>
          )}
          {budget.rows.map((row) => (
            <PlanRow key={row.categoryId} row={row} onPress={() => setEditing(row)} />
          ))}
        </Card>
      )}
      {budget && !startsByCopying && <CopyButton month={month} />}
      {editing && <PlanSheet month={month} row={editing} onClose={() => setEditing(undefined)} />}
    </TabScreen>
  );
}
