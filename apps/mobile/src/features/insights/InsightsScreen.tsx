import type { AdviceCard } from '@savings-rate/domain/records/advice';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Pill } from '../../components/Pill';
import { StackScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { useTexts } from '../../i18n/texts';
import { useFormatter } from '../../i18n/useFormatter';
import { submit } from '../../sync/actions';
import { useSynced, useToday } from '../../sync/hooks';
import { AdviceWords } from './AdviceWords';
import { insightsTexts } from './texts';

function PastCard({ card }: { card: AdviceCard }): ReactNode {
  const t = useTexts(insightsTexts);
  const format = useFormatter();
  const { id, date, title, feedback } = card;

  function choice(value: 'helpful' | 'dismissed', label: string): ReactNode {
    const isChosen = feedback === value;
    function toggle(): void {
      const isSaved = submit('rateAdvice', { id, feedback: isChosen ? 'none' : value });
      if (isSaved && !isChosen && value === 'dismissed') showToast(t('lessOften'));
    }
    const icon = isChosen ? 'checkmark' : value === 'helpful' ? 'thumbs-up-outline' : 'close';
    return (
      <Pill
        role="checkbox"
        aria-checked={isChosen}
        selected={isChosen}
        icon={icon}
        label={label}
        onPress={toggle}
      />
    );
  }

  return (
    <Card role="group" aria-label={title} className="mb-3 gap-2 pb-2.5">
      <Text variant="label" tone="muted">
        {date === useToday() ? t('today') : format.day(date, 'dayYear')}
      </Text>
      <AdviceWords card={card} />
      <View className="flex-row flex-wrap gap-x-2 pl-[50px]">
        {choice('helpful', t('helpful'))}
        {choice('dismissed', t(feedback === 'dismissed' ? 'dismissed' : 'dismiss'))}
      </View>
    </Card>
  );
}

export function InsightsScreen(): ReactNode {
  const t = useTexts(insightsTexts);
  const all = useSynced(({ ledger }) => ledger.all('advice'));
  const cards = useMemo(() => [...all].sort((a, b) => b.date.localeCompare(a.date)), [all]);
  if (cards.length === 0) {
    return (
      <StackScreen title={t('title')}>
        <EmptyState icon="bulb" title={t('emptyTitle')} message={t('empty')} />
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title={t('title')}
      list={(props) => (
        <List
          {...props}
          data={cards}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <PastCard card={item} />}
        />
      )}
    />
  );
}
