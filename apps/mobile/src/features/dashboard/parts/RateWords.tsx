import { isOffScale } from '@savings-rate/domain/common/format';
import type { Explanation } from '@savings-rate/domain/rate/schema';
import { isRateWithheld } from '@savings-rate/domain/rate/standing';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useTexts } from '../../../i18n/texts';
import { useFormatter } from '../../../i18n/useFormatter';
import { useVerdict } from '../../explanation/useVerdict';
import { dashboardTexts } from '../texts';

interface WordsProps {
  explanation: Explanation;
}

/** The large number. It is quiet until the month can speak. */
export function RateFigure({ explanation }: WordsProps): ReactNode {
  const t = useTexts(dashboardTexts);
  const format = useFormatter();
  const { rate, standing } = explanation;
  if (rate === null || isRateWithheld(explanation)) {
    return (
      <View accessible role="img" aria-label={t('noRate')} className="-mt-1">
        <Text testID="rate" variant="noHero" tone="muted">
          {format.percent(null)}
        </Text>
      </View>
    );
  }
  const tone = standing === 'speaks' ? 'ink' : 'muted';
  return (
    <View className="-mt-1 min-h-[72px] justify-center">
      <Text testID="rate" variant={isOffScale(rate) ? 'display' : 'hero'} tone={rate < 0 ? 'bad' : tone}>
        {format.percent(rate)}
      </Text>
    </View>
  );
}

/** The rate in dollars. Without one, why not, and what was spent. */
export function RateSentence({ explanation }: WordsProps): ReactNode {
  const t = useTexts(dashboardTexts);
  const { dollars } = useFormatter();
  const verdict = useVerdict(explanation);
  const { rate, incomeCents, spendingCents, keptCents } = explanation;
  if (rate === null || isRateWithheld(explanation)) {
    return (
      <Text>
        <Text>{verdict}</Text>
        {spendingCents > 0 && <>. {t.rich('spent', { spent: dollars(spendingCents) })}</>}
      </Text>
    );
  }
  const income = dollars(incomeCents);
  if (keptCents < 0) return <Text>{t.rich('overspent', { over: dollars(-keptCents), income })}</Text>;
  if (spendingCents < 0)
    return <Text>{t.rich('keptWithRefunds', { refunds: dollars(-spendingCents), income })}</Text>;
  return <Text>{t.rich('kept', { kept: dollars(keptCents), income })}</Text>;
}

/** The change from last month, if that one is whole. */
export function ChangeLine({ explanation: { change, comparison, rate } }: WordsProps): ReactNode {
  const t = useTexts(dashboardTexts);
  const format = useFormatter();
  if (!comparison?.isWhole || rate === null) return null;
  const month = format.month(comparison.to);
  const inPoints = comparison.unit === 'points' && change !== null;
  const size = inPoints ? change : comparison.keptDifferenceCents;
  if (size === 0) {
    return (
      <Text variant="label" tone="muted">
        {t('unchanged', { month })}
      </Text>
    );
  }
  const direction = size > 0 ? 'up' : 'down';
  const tone = size > 0 ? 'good' : 'bad';
  return (
    <View className="flex-row items-center gap-1">
      <View accessible role="img" aria-label={t(direction)}>
        <Icon name={`arrow-${direction}`} size={15} tone={tone} />
      </View>
      <Text variant="label" tone={tone} className="flex-1">
        {inPoints
          ? t('change', { points: format.points(size), month })
          : t(`${direction}Dollars`, { amount: format.dollars(Math.abs(size)), month })}
      </Text>
    </View>
  );
}
