import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Divider } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { FigureRow } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useTexts } from '../../../i18n/texts';
import { useFormatter } from '../../../i18n/useFormatter';
import { explanationTexts } from '../texts';
import { useShare } from '../useShare';
import type { PartProps } from './part';

export function SumCard({ explanation, onOpen }: PartProps): ReactNode {
  const t = useTexts(explanationTexts);
  const format = useFormatter();
  const share = useShare();
  const { rate, incomeCents, spendingCents, keptCents, sixMonths } = explanation;
  const title = rate === null ? t('noIncome') : share(rate);
  // Refunds can outweigh purchases, and then spending adds to what was kept.
  const operator = spendingCents < 0 ? '+' : '−';
  return (
    <Card title={title}>
      {rate !== null && rate >= 0 && (
        <View className="pb-1 pt-2">
          <ProgressBar thick share={rate / 100} />
        </View>
      )}
      <FigureRow label={t('income')} value={format.money(incomeCents)} onPress={() => onOpen('income')} />
      <FigureRow
        label={t('spending')}
        value={`${spendingCents === 0 ? '' : `${operator}\u00a0`}${format.money(Math.abs(spendingCents))}`}
        onPress={() => onOpen('spending')}
      />
      <Divider />
      <FigureRow
        strong
        label={t('kept')}
        value={format.money(keptCents)}
        valueTone={keptCents < 0 ? 'bad' : 'ink'}
      />
      {rate !== null && (
        <Text variant="caption">
          {`${format.money(keptCents)} ÷ ${format.money(incomeCents)} = ${format.percent(rate)}`}
        </Text>
      )}
      {sixMonths.rate !== null && sixMonths.months > 1 && (
        <Text variant="caption">
          {t('overMonths', { count: sixMonths.months, rate: format.percent(sixMonths.rate) })}
        </Text>
      )}
      <Text variant="caption" className="pt-2">
        {t('takeHome')}
      </Text>
    </Card>
  );
}
