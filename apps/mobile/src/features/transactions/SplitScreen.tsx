import {
  CATEGORIES,
  EXPENSE_CATEGORY_IDS,
  kindOf,
  type CategoryId,
} from '@savings-rate/domain/transactions/categories';
import { MAX_SPLIT_LINES, MIN_SPLIT_LINES } from '@savings-rate/domain/transactions/parts';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { confirm } from '../../components/confirm';
import { useProGate } from '../../components/useProGate';
import { useLocale, useTexts } from '../../i18n/texts';
import type { RouteProps } from '../../navigation/routes';
import { submit } from '../../sync/actions';
import { useLedger } from '../../sync/hooks';
import { categoryChoices } from './parts/choices';
import { PartsEditor } from './parts/PartsEditor';
import { listTexts, partTexts } from './texts';

export function SplitScreen({ route }: RouteProps<'Split'>): ReactNode {
  const [t, list, locale] = [useTexts(partTexts), useTexts(listTexts), useLocale()];
  const { locked } = useProGate();
  const { id } = route.params;
  const transaction = useLedger().require('transaction', id);
  const { splits, categoryId } = transaction;
  const direction = transaction.amountCents < 0 ? -1 : 1;
  const choices = categoryChoices(locale, [transaction]);
  const likely: CategoryId[] = [categoryId, kindOf(categoryId) === 'income' ? 'other_income' : 'other'];
  const suggestions = [
    ...new Set([...likely, ...EXPENSE_CATEGORY_IDS, ...choices.map(({ value }) => value)]),
  ];

  async function removeSplit(leave: () => void): Promise<void> {
    const agreed = await confirm({
      title: t('removeSplitTitle'),
      message: t('removeSplitMessage', { category: CATEGORIES[categoryId].name[locale] }),
      confirmLabel: t('remove'),
    });
    if (agreed && submit('removeSplit', { id })) leave();
  }

  return (
    <PartsEditor
      signed
      title={t('split')}
      hint={t('splitHint')}
      transaction={transaction}
      targetLabel={list('category')}
      choices={choices}
      suggestions={suggestions}
      start={
        splits?.map((line) => ({ target: line.categoryId, cents: direction * line.amountCents })) ??
        suggestions.slice(0, MIN_SPLIT_LINES).map((target) => ({ target }))
      }
      fewest={MIN_SPLIT_LINES}
      most={MAX_SPLIT_LINES}
      editFor={(parts) => ({
        name: 'setSplit',
        input: {
          id,
          lines: parts.map(({ target, cents }) => ({ categoryId: target, amountCents: direction * cents })),
        },
      })}
      extra={(leave) =>
        splits &&
        !locked && <Button kind="quiet" label={t('removeSplit')} onPress={() => void removeSplit(leave)} />
      }
    />
  );
}
