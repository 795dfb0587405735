import { contributionsTo } from '@savings-rate/domain/goals/progress';
import type { Contribution, Goal } from '@savings-rate/domain/records/planning';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { confirm } from '../../../components/confirm';
import { useProGate } from '../../../components/useProGate';
import { ListRow } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useTexts } from '../../../i18n/texts';
import { useFormatter } from '../../../i18n/useFormatter';
import { submit } from '../../../sync/actions';
import { useLedger } from '../../../sync/hooks';
import { goalTexts } from '../texts';

const SHOWN_AT_FIRST = 6;
const SHOWN_MORE = 50;

function ContributionRow({ contribution, goal }: { contribution: Contribution; goal: Goal }): ReactNode {
  const t = useTexts(goalTexts);
  const format = useFormatter();
  const ledger = useLedger();
  const { locked, gate } = useProGate();
  const { id, transactionId } = contribution;
  const amount = format.money(contribution.amountCents, { currency: goal.currency });
  const date = format.day(contribution.date, 'dayYear');
  const isAllocation = transactionId !== undefined;

  function askToRemove(): void {
    const question = { title: t('removeTitle'), message: t('removeMessage', { amount }) };
    void confirm({ ...question, confirmLabel: t('remove') }).then(
      (agreed) => agreed && submit('removeContribution', { id }),
    );
  }

  return (
    <ListRow
      bare
      title={date}
      detail={isAllocation ? ledger.get('transaction', transactionId)?.payee : undefined}
      value={amount}
      trailing={
        <IconButton
          icon="close"
          className="-mx-2.5"
          label={t('removeContribution', { amount, date })}
          locked={isAllocation && locked}
          onPress={isAllocation ? gate(askToRemove) : askToRemove}
        />
      }
    />
  );
}

export function Contributions({ goal }: { goal: Goal }): ReactNode {
  const t = useTexts(goalTexts);
  const format = useFormatter();
  const contributions = contributionsTo(useLedger(), goal.id);
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  return (
    <Card tight title={t('contributions')}>
      {contributions.length === 0 && (
        <Text tone="muted" className="pb-2.5">
          {t('noContributions')}
        </Text>
      )}
      {contributions.slice(0, shown).map((contribution) => (
        <ContributionRow key={contribution.id} contribution={contribution} goal={goal} />
      ))}
      {contributions.length > shown && (
        <Button kind="quiet" label={t('showMore')} onPress={() => setShown(shown + SHOWN_MORE)} />
      )}
      {goal.startingCents > 0 && (
        <ListRow
          bare
          title={t('startingRow')}
          titleTone="muted"
          value={format.money(goal.startingCents, { currency: goal.currency })}
          trailing={contributions.length > 0 && <View className="w-6" />}
        />
      )}
    </Card>
  );
}
