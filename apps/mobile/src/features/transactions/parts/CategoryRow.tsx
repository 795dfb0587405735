import { CATEGORIES, type CategoryId } from '@savings-rate/domain/transactions/categories';
import {
  choicesToRestore,
  countFollowers,
  type CategoryChoice,
} from '@savings-rate/domain/transactions/recategorizing';
import { lessonFor } from '@savings-rate/domain/transactions/lessons';
import type { Transaction } from '@savings-rate/domain/records/transaction';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { ChoiceRow } from '../../../components/Chooser';
import { Text } from '../../../components/Text';
import { commonTexts } from '../../../i18n/common';
import { useLocale, useTexts } from '../../../i18n/texts';
import { submit } from '../../../sync/actions';
import { useLedger } from '../../../sync/hooks';
import { detailTexts, listTexts } from '../texts';
import { categoryChoices } from './choices';

interface CategoryChange {
  categoryId: CategoryId;
  undo: CategoryChoice[];
  /** The payee's other rows may follow an earlier lesson, which Undo could not give back to each of them. */
  hadLesson: boolean;
  othersChanged?: number;
}

interface ChangeNoteProps {
  transaction: Transaction;
  change: CategoryChange;
  onChange: (change: CategoryChange | undefined) => void;
}

function ChangeNote({ transaction, change, onChange }: ChangeNoteProps): ReactNode {
  const [t, common] = [useTexts(detailTexts), useTexts(commonTexts)];
  const [ledger, locale] = [useLedger(), useLocale()];
  const { id, payee, categoryId } = transaction;
  const { othersChanged, hadLesson, undo } = change;
  // The change is drawn first, and the payee's other rows are counted just after.
  const isDrawn = useDeferredValue<CategoryChange | null>(change, null) === change;
  const count = useMemo(
    () => (isDrawn ? countFollowers(ledger, transaction) : 0),
    [ledger, transaction, isDrawn],
  );

  function changeOthers(): void {
    if (submit('editTransaction', { id, categoryId, wholePayee: true }))
      onChange({ ...change, othersChanged: count });
  }
  function takeBack(): void {
    if (undo.every((choice) => submit('editTransaction', choice))) onChange(undefined);
  }

  // Money moved between linked accounts is a transfer, whatever its payee was taught.
  const reachesNewOnes =
    !transaction.counterAccountId && lessonFor(ledger, transaction)?.categoryId === categoryId;
  const canUndo = !(othersChanged && hadLesson);
  return (
    <View className={`mb-2 rounded-tile bg-tint px-3 pt-2.5 ${canUndo ? '' : 'pb-2.5'}`}>
      <Text role="status">
        {t.rich('changed', { category: CATEGORIES[categoryId].name[locale] })}
        {reachesNewOnes && ` ${t('taught', { payee })}`}
        {othersChanged !== undefined && ` ${t('othersChanged', { count: othersChanged })}`}
      </Text>
      <View className="flex-row flex-wrap gap-x-6">
        {count > 0 && <Button kind="quiet" label={t('changeOthers', { count })} onPress={changeOthers} />}
        {canUndo && <Button kind="quiet" label={common('undo')} onPress={takeBack} />}
      </View>
    </View>
  );
}

/** The category, and after a change the offer to change the payee's other rows or to take it back. */
export function CategoryRow({ transaction }: { transaction: Transaction }): ReactNode {
  const [t, ledger, locale] = [useTexts(listTexts), useLedger(), useLocale()];
  const [change, setChange] = useState<CategoryChange>();

  function choose(categoryId: CategoryId): void {
    const undo = choicesToRestore(ledger, transaction);
    const hadLesson = lessonFor(ledger, transaction) !== undefined;
    if (submit('editTransaction', { id: transaction.id, categoryId }))
      setChange({ categoryId, undo, hadLesson });
  }

  return (
    <>
      <ChoiceRow
        title={t('category')}
        choices={categoryChoices(locale, [transaction])}
        value={transaction.categoryId}
        onChoose={choose}
      />
      {change?.categoryId === transaction.categoryId && (
        <ChangeNote transaction={transaction} change={change} onChange={setChange} />
      )}
    </>
  );
}
