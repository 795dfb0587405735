import { capitalize } from '@savings-rate/domain/common/format';
import { yearOf } from '@savings-rate/domain/rate/periods';
import type { Cause, Comparison, Difference } from '@savings-rate/domain/rate/schema';
import { CATEGORIES } from '@savings-rate/domain/transactions/categories';
import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { FigureRow } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useLocale, useTexts } from '../../../i18n/texts';
import { useFormatter } from '../../../i18n/useFormatter';
import { explanationTexts } from '../texts';
import type { PartProps } from './part';

export function CausesCard({ explanation, onOpen }: PartProps): ReactNode {
  const t = useTexts(explanationTexts);
  const locale = useLocale();
  const format = useFormatter();
  const { comparison, change, state } = explanation;
  if (!comparison) return null;
  const inPoints = comparison.unit === 'points' && change !== null;
  const causes: readonly (Cause | Difference)[] = inPoints ? explanation.causes : comparison.differences;
  if (causes.length === 0) return null;

  function nameOf({ from, to, upTo }: Comparison): string {
    if (upTo) return t('monthUpTo', { day: format.day(upTo) });
    if (from === to) return format.month(from);
    return from.endsWith('-01') && to.endsWith('-12') ? yearOf(to) : t('yearEarlier');
  }

  function titleOf({ keptDifferenceCents: cents }: Comparison): string {
    if (!inPoints) {
      return cents === 0
        ? t('keptSame')
        : t(cents > 0 ? 'keptMore' : 'keptLess', { amount: format.dollars(Math.abs(cents)) });
    }
    return change === 0 ? t('steady') : t(change > 0 ? 'rose' : 'fell', { points: format.points(change) });
  }

  const before = nameOf(comparison);
  const caption = [
    t(inPoints ? 'pointsBeside' : 'dollarsBeside', { before }),
    state === 'running' && !comparison.upTo && t('uneven'),
    !comparison.isWhole && !comparison.upTo && t('someMissing'),
  ];

  function labelOf({ of, differenceCents = 0 }: Cause | Difference): string {
    if (of === 'rest') return t('rest');
    // In dollars, the amount is the row's own figure.
    const [up, down] = inPoints ? (['more', 'less'] as const) : (['higher', 'lower'] as const);
    return t(differenceCents > 0 ? up : down, {
      name: of === 'income' ? t('income') : CATEGORIES[of].name[locale],
      amount: format.dollars(Math.abs(differenceCents)),
    });
  }

  return (
    <Card tight title={titleOf(comparison)}>
      <Text variant="caption" className="pb-1">
        {caption.filter(Boolean).join(' ')}
      </Text>
      {causes.map((cause) => {
        const { figure } = cause;
        const effect = 'points' in cause ? cause.points : cause.keptCents;
        const tone = effect < 0 ? 'bad' : 'good';
        return (
          <FigureRow
            key={cause.of}
            label={labelOf(cause)}
            note={
              'points' in cause && cause.followsExtraPayday
                ? t('extraPaydayBefore', { before: capitalize(before) })
                : undefined
            }
            value={inPoints ? format.number(effect, 1, true) : format.money(effect, { signed: true })}
            valueTone={comparison.upTo ? 'muted' : tone}
            onPress={figure === undefined ? undefined : () => onOpen(figure)}
          />
        );
      })}
    </Card>
  );
}
