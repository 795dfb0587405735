import type { AdviceCard } from '@savings-rate/domain/records/advice';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/toast';
import { Touch } from '../../../components/Touch';
import { useTexts } from '../../../i18n/texts';
import { useFormatter } from '../../../i18n/useFormatter';
import { submit } from '../../../sync/actions';
import { useToday } from '../../../sync/hooks';
import { AdviceWords } from '../AdviceWords';
import { insightsTexts } from '../texts';

/** A day's card, with the choice to mark it helpful or to dismiss it. */
export function DatedAdvice({ card, onOpen }: { card: AdviceCard; onOpen?: () => void }): ReactNode {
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
      {onOpen ? (
        <Touch onPress={onOpen} className="min-h-11 flex-row items-center gap-2 rounded-lg">
          <View className="flex-1">
            <AdviceWords card={card} />
          </View>
          <Icon name="chevron-forward" size={16} />
        </Touch>
      ) : (
        <AdviceWords card={card} />
      )}
      <View className="flex-row flex-wrap gap-x-2">
        {choice('helpful', t('helpful'))}
        {choice('dismissed', t(feedback === 'dismissed' ? 'dismissed' : 'dismiss'))}
      </View>
    </Card>
  );
}
