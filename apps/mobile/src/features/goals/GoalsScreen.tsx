import { useNavigation } from '@react-navigation/native';
import { goalsByPriority } from '@savings-rate/domain/goals/progress';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { TabScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useTexts } from '../../i18n/texts';
import { useLedger } from '../../sync/hooks';
import { GoalCard } from './parts/GoalCard';
import { goalTexts } from './texts';

export function GoalsScreen(): ReactNode {
  const t = useTexts(goalTexts);
  const navigation = useNavigation();
  const ledger = useLedger();
  const goals = useMemo(
    () => goalsByPriority(ledger).sort((a, b) => Number(a.goal.archived) - Number(b.goal.archived)),
    [ledger],
  );
  const firstArchived = goals.find(({ goal }) => goal.archived);
  const create = (): void => navigation.navigate('GoalForm');

  if (goals.length === 0) {
    return (
      <TabScreen title={t('goals')}>
        <EmptyState icon="flag" title={t('emptyTitle')} message={t('emptyMessage')}>
          <Button label={t('newGoal')} onPress={create} />
        </EmptyState>
      </TabScreen>
    );
  }
  return (
    <TabScreen
      title={t('goals')}
      right={<IconButton icon="add" tone="link" label={t('newGoal')} onPress={create} />}
      list={(listProps) => (
        <List
          {...listProps}
          data={goals}
          keyExtractor={({ goal }) => goal.id}
          renderItem={({ item }) => (
            <View className="gap-2 pb-3">
              {item === firstArchived && (
                <Text variant="label" tone="muted" level={2} className="pt-2">
                  {t('archivedGoals')}
                </Text>
              )}
              <GoalCard progress={item} onPress={() => navigation.navigate('Goal', { id: item.goal.id })} />
            </View>
          )}
        />
      )}
    />
  );
}
