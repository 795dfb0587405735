import { CATEGORIES, kindOf } from '@savings-rate/domain/transactions/categories';
import { sumOf } from '@savings-rate/domain/common/money';
import type { CategoryTotal } from '@savings-rate/domain/rate/schema';
import { useState, type ReactNode } from 'react';
import { FigureRow } from '../../../components/Row';
import { useLocale, useTexts } from '../../../i18n/texts';
import { useFormatter } from '../../../i18n/useFormatter';
import { explanationTexts } from '../texts';
import type { PartProps } from './part';

const SHOWN_AT_FIRST = 5;

interface CategoryRowsProps extends Pick<PartProps, 'onOpen'> {
  totals: readonly CategoryTotal[];
}

/** The largest categories and those with refunds. The others share a row that unfolds. */
export function CategoryRows({ totals, onOpen }: CategoryRowsProps): ReactNode {
  const t = useTexts(explanationTexts);
  const locale = useLocale();
  const format = useFormatter();
  const [unfolded, setUnfolded] = useState(false);
  const minor = totals.slice(SHOWN_AT_FIRST).filter(({ reversedCount }) => reversedCount === 0);
  const folded = unfolded || minor.length < 2 ? [] : minor;

  function noteOf({ categoryId, reversedCents, reversedCount: count }: CategoryTotal): string | undefined {
    if (count === 0) return undefined;
    const amount = format.money(reversedCents);
    return kindOf(categoryId) === 'income' ? t('reversed', { amount }) : t('refunded', { count, amount });
  }

  return (
    <>
      {totals
        .filter((total) => !folded.includes(total))
        .map((total) => (
          <FigureRow
            key={total.categoryId}
            label={CATEGORIES[total.categoryId].name[locale]}
            note={noteOf(total)}
            value={format.money(total.cents)}
            onPress={() => onOpen(total.figure)}
          />
        ))}
      {folded.length > 0 && (
        <FigureRow
          aria-expanded={false}
          label={t('moreCategories', { count: folded.length })}
          value={format.money(sumOf(folded, ({ cents }) => cents))}
          valueTone="muted"
          onPress={() => setUnfolded(true)}
        />
      )}
    </>
  );
}
