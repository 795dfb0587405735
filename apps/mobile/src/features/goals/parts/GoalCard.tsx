import type { Formatter } from '@savings-rate/domain/common/format';
import type { Cents } from '@savings-rate/domain/common/money';
import type { GoalProgress } from '@savings-rate/domain/goals/progress';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon, IconTile } from '../../../components/Icon';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { useTexts } from '../../../i18n/texts';
import { unbroken } from '../../../i18n/unbroken';
import { useFormatter } from '../../../i18n/useFormatter';
import { useToday } from '../../../sync/hooks';
import { goalTexts } from '../texts';
import { PaceLine } from './PaceLine';

const STATUS_ICONS = { active: 'flag', reached: 'trophy', archived: 'archive' } as const;

/** Without cents when there are none. Rounding could show $999.60 as the $1,000 target. */
export function goalAmounts(
  format: Formatter,
  { goal, savedCents, leftCents }: GoalProgress,
): Record<'saved' | 'target' | 'left', string> {
  const money = (cents: Cents): string =>
    format.money(cents, { currency: goal.currency, whole: cents % 100 === 0 });
  return { saved: money(savedCents), target: money(goal.targetCents), left: money(leftCents) };
}

export function GoalBar({ progress, thick }: { progress: GoalProgress; thick?: boolean }): ReactNode {
  return (
    <ProgressBar share={progress.share} thick={thick} tone={progress.leftCents > 0 ? 'accent' : 'good'} />
  );
}

/** "High priority · by Jun 30, 2027" */
function Terms({ progress: { goal, status } }: { progress: GoalProgress }): ReactNode {
  const t = useTexts(goalTexts);
  const format = useFormatter();
  const today = useToday();
  const { priority, targetDate } = goal;
  const deadline =
    targetDate &&
    t(targetDate < today ? 'wasDue' : 'byDate', {
      date: unbroken(format.day(targetDate, 'dayYear')),
    });
  const terms = status === 'active' ? [t(`priorityIs${priority}`), deadline] : [t(status)];
  return (
    <Text variant="caption" tone={status === 'reached' ? 'good' : 'muted'}>
      {terms.filter(Boolean).join(' · ')}
    </Text>
  );
}

/** In the list it opens the goal; without `onPress` it heads the goal's own screen, and is larger. */
export function GoalCard({ progress, onPress }: { progress: GoalProgress; onPress?: () => void }): ReactNode {
  const t = useTexts(goalTexts);
  const amounts = goalAmounts(useFormatter(), progress);
  return (
    <Card className="gap-3" onPress={onPress} testID="goal">
      <View className="flex-row items-center gap-3">
        <IconTile name={STATUS_ICONS[progress.status]} />
        <View className="flex-1">
          <Text variant="heading" level={onPress ? undefined : 2}>
            {progress.goal.name}
          </Text>
          <Terms progress={progress} />
        </View>
        {onPress && <Icon name="chevron-forward" size={16} />}
      </View>
      <View className="gap-2">
        <View className="flex-row flex-wrap items-baseline gap-x-1.5">
          <Text variant={onPress ? 'strong' : 'display'}>{amounts.saved}</Text>
          <Text tone="muted">{t('ofTarget', amounts)}</Text>
        </View>
        <GoalBar progress={progress} thick={!onPress} />
        {!onPress && progress.leftCents > 0 && <Text variant="caption">{t('toGo', amounts)}</Text>}
        {progress.goal.targetDate && <PaceLine progress={progress} />}
      </View>
    </Card>
  );
}
