import { useNavigation } from '@react-navigation/native';
import { openGoals } from '@savings-rate/domain/goals/progress';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/Row';
import { Text } from '../../components/Text';
import { useTexts } from '../../i18n/texts';
import { useFormatter } from '../../i18n/useFormatter';
import { useLedger } from '../../sync/hooks';
import { goalAmounts, GoalBar } from './parts/GoalCard';
import { goalTexts } from './texts';

const SHOWN = 3;

/** The dashboard's goals. Its rows are too thin to press, so the whole card opens the list. */
export function TopGoalsCard(): ReactNode {
  const t = useTexts(goalTexts);
  const format = useFormatter();
  const navigation = useNavigation();
  const goals = openGoals(useLedger()).slice(0, SHOWN);

  if (goals.length === 0) {
    return (
      <Card tight onPress={() => navigation.navigate('GoalForm')}>
        <ListRow bare chevron icon="flag" title={t('invitation')} detail={t('invitationDetail')} />
      </Card>
    );
  }
  return (
    <Card
      title={t('goals')}
      action={
        <Text variant="label" tone="link">
          {t('seeAll')}
        </Text>
      }
      onPress={() => navigation.navigate('Tabs', { screen: 'Goals' }, { pop: true })}
    >
      {goals.map((progress) => (
        <View key={progress.goal.id} className="gap-1 pt-2">
          <View className="flex-row items-center gap-3">
            <Text variant="strong" numberOfLines={1} className="flex-1">
              {progress.goal.name}
            </Text>
            <Text variant="caption" className="max-w-[70%] text-right">
              {t('savedOf', goalAmounts(format, progress))}
            </Text>
          </View>
          <GoalBar progress={progress} />
        </View>
      ))}
    </Card>
  );
}
