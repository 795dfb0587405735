import { addMonths } from '@savings-rate/domain/common/calendar';
import { capitalize } from '@savings-rate/domain/common/format';
import type { Cents } from '@savings-rate/domain/common/money';
import type { Explanation } from '@savings-rate/domain/rate/schema';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useTexts } from '../../../i18n/texts';
import { useFormatter } from '../../../i18n/useFormatter';
import { explanationTexts } from '../../explanation/texts';
import { usePoints } from '../../explanation/usePoints';
import { dashboardTexts } from '../texts';

const LEAST_ROUNDED_CENTS = 1000;

/** The rate in dollars. */
export function RateSentence({ explanation }: { explanation: Explanation }): ReactNode {
  const t = useTexts(dashboardTexts);
  const shared = useTexts(explanationTexts);
  const format = useFormatter();
  const { rate, incomeCents, spendingCents, keptCents } = explanation;
  if (rate === null) return <Text>{shared('noIncome')}</Text>;
  const dollars = (cents: Cents): string =>
    format.money(cents, { whole: cents >= LEAST_ROUNDED_CENTS || cents === 0 });
  const income = dollars(incomeCents);
  if (keptCents < 0) return <Text>{t.rich('overspent', { over: dollars(-keptCents), income })}</Text>;
  if (spendingCents < 0)
    return <Text>{t.rich('keptWithRefunds', { refunds: dollars(-spendingCents), income })}</Text>;
  return <Text>{t.rich('kept', { kept: dollars(keptCents), income })}</Text>;
}

/** The change from last month, unless pay that is still to come would make it mislead. */
export function ChangeLine({ explanation }: { explanation: Explanation }): ReactNode {
  const t = useTexts(dashboardTexts);
  const format = useFormatter();
  const points = usePoints();
  const { change, awaitsPay, lastMonthRate } = explanation;
  const month = format.month(addMonths(explanation.month, -1));
  if (awaitsPay) {
    return (
      <Text variant="caption">
        {t('payToCome')}{' '}
        {lastMonthRate !== null &&
          t.rich('endedAt', { month: capitalize(month), rate: format.percent(lastMonthRate) })}
      </Text>
    );
  }
  if (change === null) return null;
  if (change === 0) {
    return (
      <Text variant="label" tone="muted">
        {t('unchanged', { month })}
      </Text>
    );
  }
  const direction = change > 0 ? 'up' : 'down';
  const tone = change > 0 ? 'good' : 'bad';
  return (
    <View className="flex-row items-center gap-1">
      <View accessible role="img" aria-label={t(direction)}>
        <Icon name={`arrow-${direction}`} size={15} tone={tone} />
      </View>
      <Text variant="label" tone={tone} className="flex-1">
        {t('change', { points: points(change), month })}
      </Text>
    </View>
  );
}
