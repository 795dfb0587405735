import { CATEGORIES } from '@savings-rate/domain/transactions/categories';
import { capitalize } from '@savings-rate/domain/common/format';
import { isTooEarlyToCompare } from '@savings-rate/domain/rate/causes';
import type { Cause } from '@savings-rate/domain/rate/schema';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FigureRow } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useLocale, useTexts } from '../../../i18n/texts';
import { useFormatter } from '../../../i18n/useFormatter';
import { explanationTexts } from '../texts';
import { usePoints } from '../usePoints';
import type { PartProps } from './part';

export function CausesCard({ explanation, onOpen }: PartProps): ReactNode {
  const t = useTexts(explanationTexts);
  const locale = useLocale();
  const format = useFormatter();
  const points = usePoints();
  const [isAskedFor, setIsAskedFor] = useState(false);
  const { causes, change, trend, month, state } = explanation;
  const lastMonth = trend.at(-2);
  if (causes.length === 0 || change === null || !lastMonth) return null;

  const before = format.month(lastMonth.month);
  const isEarly = isTooEarlyToCompare(explanation);
  if (isEarly && !isAskedFor) {
    return (
      <Card tight title={t('tooEarly', { before })}>
        <Text tone="muted">{t('tooEarlyWhy')}</Text>
        <Button
          kind="quiet"
          label={t('compareAnyway')}
          className="self-start"
          onPress={() => setIsAskedFor(true)}
        />
      </Card>
    );
  }
  const comparison =
    state === 'running' && lastMonth.state === 'whole'
      ? t('unevenMonths', { before: capitalize(before), month: format.month(month) })
      : t(lastMonth.state === 'partial' ? 'partialBefore' : 'comparedWith', { before });

  function labelOf({ of, differenceCents = 0 }: Cause): string {
    if (of === 'rest') return t('rest');
    const cause = t(differenceCents > 0 ? 'more' : 'less', {
      name: of === 'income' ? t('income') : CATEGORIES[of].name[locale],
      amount: format.money(Math.abs(differenceCents), { whole: Math.abs(differenceCents) >= 100 }),
    });
    // What is less today may catch up by the month's end.
    return state === 'running' && differenceCents < 0 ? t('untilNow', { cause }) : cause;
  }

  return (
    <Card
      tight
      title={change === 0 ? t('steady') : t(change > 0 ? 'rose' : 'fell', { points: points(change) })}
    >
      <Text variant="caption" className="pb-1">
        {comparison}
      </Text>
      {causes.map(({ figure, ...cause }) => (
        <FigureRow
          key={cause.of}
          label={labelOf(cause)}
          note={cause.followsExtraPayday && t('extraPaydayBefore', { before: capitalize(before) })}
          value={format.number(cause.points, 1, true)}
          valueTone={isEarly ? 'muted' : cause.points < 0 ? 'bad' : 'good'}
          onPress={figure === undefined ? undefined : () => onOpen(figure)}
        />
      ))}
    </Card>
  );
}
