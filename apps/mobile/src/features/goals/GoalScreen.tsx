import { progressIn } from '@savings-rate/domain/goals/progress';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { confirm } from '../../components/confirm';
import { StackScreen } from '../../components/Screen';
import { commonTexts } from '../../i18n/common';
import { useTexts } from '../../i18n/texts';
import type { RouteProps } from '../../navigation/routes';
import { submit } from '../../sync/actions';
import { useLedger } from '../../sync/hooks';
import { Contributions } from './parts/Contributions';
import { ContributionSheet } from './parts/ContributionSheet';
import { GoalCard } from './parts/GoalCard';
import { goalTexts } from './texts';

export function GoalScreen({ route, navigation }: RouteProps<'Goal'>): ReactNode {
  const t = useTexts(goalTexts);
  const common = useTexts(commonTexts);
  const ledger = useLedger();
  const [adding, setAdding] = useState(false);
  const goal = ledger.require('goal', route.params.id);
  const { id, name, archived } = goal;

  async function askToDelete(): Promise<void> {
    const message = t('deleteMessage', { name });
    if (!(await confirm({ title: t('deleteTitle'), message, confirmLabel: common('delete') }))) return;
    // Leaving first keeps this screen from drawing a goal that is gone.
    navigation.goBack();
    submit('deleteGoal', { id });
  }

  return (
    <StackScreen
      title={t('goal')}
      right={
        <IconButton
          outlined
          icon="pencil"
          tone="ink"
          label={t('editGoal')}
          onPress={() => navigation.navigate('GoalForm', { id })}
        />
      }
      footer={!archived && <Button label={t('addContribution')} onPress={() => setAdding(true)} />}
    >
      <GoalCard progress={progressIn(ledger)(goal)} />
      <Contributions goal={goal} />
      <View className="flex-row flex-wrap gap-3">
        <Button
          small
          kind="secondary"
          className="grow"
          label={t(archived ? 'restore' : 'archive')}
          onPress={() => submit('editGoal', { id, archived: !archived })}
        />
        <Button
          small
          kind="danger"
          className="grow"
          label={common('delete')}
          onPress={() => void askToDelete()}
        />
      </View>
      {adding && <ContributionSheet goal={goal} onClose={() => setAdding(false)} />}
    </StackScreen>
  );
}
