import { useNavigation } from '@react-navigation/native';
import { periodOf } from '@savings-rate/domain/rate/periods';
import { isRateWithheld } from '@savings-rate/domain/rate/standing';
import { isAbsurd } from '@savings-rate/domain/rate/totals';
import { useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Divider } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { FigureRow } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useTexts } from '../../../i18n/texts';
import { useFormatter } from '../../../i18n/useFormatter';
import { StandingLine } from '../StandingLine';
import { explanationTexts } from '../texts';
import { useVerdict } from '../useVerdict';
import { MonthBars } from './MonthBars';
import type { PartProps } from './part';
import { TakeHomeLine } from './TakeHomeLine';

export function SumCard({ explanation, onOpen }: PartProps): ReactNode {
  const t = useTexts(explanationTexts);
  const format = useFormatter();
  const navigation = useNavigation();
  const { rate, incomeCents, spendingCents, keptCents, from, to, context, standing } = explanation;
  // After an answer the bars follow the number, which then fits in one frame.
  const months = useDeferredValue(explanation.trend);
  // Refunds can outweigh purchases, and then spending adds to what was kept.
  const operator = spendingCents < 0 ? '+' : '−';
  return (
    <Card title={useVerdict(explanation)} className="pb-2">
      <StandingLine explanation={explanation} />
      {from !== to && <MonthBars points={months} context={context} />}
      {from === to && standing === 'speaks' && rate !== null && rate >= 0 && (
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
        onPress={() => navigation.navigate('Kept', { month: periodOf(from, to), context })}
      />
      {rate !== null && !isRateWithheld(explanation) && (
        <Text variant="caption">
          {`${format.money(keptCents)} ÷ ${format.money(incomeCents)} = ${format.percent(rate)}`}
        </Text>
      )}
      {incomeCents < 0 && <Text variant="caption">{t('whyBelowZero')}</Text>}
      <TakeHomeLine
        saved={explanation.savedAtWork}
        hasRate={!isAbsurd(explanation.savedAtWork?.rate ?? null) && !isRateWithheld(explanation)}
      />
    </Card>
  );
}
