import type { CategoryId } from './categories';
import { Draft } from '../ledger/draft';
import type { Ledger } from '../ledger/ledger';
import { chooseCategory, lessonKeyOf } from './lessons';
import type { Transaction } from '../records/transaction';
import { chosenCategory } from './verdict';

/** How many of the payee's other rows would show another category if they all followed this one. */
export function countFollowers(ledger: Ledger, { id, categoryId }: Transaction): number {
  const draft = new Draft(ledger);
  chooseCategory(draft, id, categoryId, true);
  return draft
    .changesOf('transaction')
    .filter(
      ({ record }) =>
        record && !record.splits && record.categoryId !== ledger.get('transaction', record.id)?.categoryId,
    ).length;
}

export interface CategoryChoice {
  id: string;
  categoryId: CategoryId | null;
}

/** The edits that will take back a category about to be chosen for this row, with the lesson it replaces. */
export function choicesToRestore(ledger: Ledger, transaction: Transaction): CategoryChoice[] {
  const { id } = transaction;
  const choices: CategoryChoice[] = [{ id, categoryId: null }];
  const chosen = chosenCategory(transaction);
  if (chosen) choices.push({ id, categoryId: chosen });
  const lesson = ledger.get('lesson', lessonKeyOf(transaction));
  const teacher = lesson && lesson.transactionId !== id && ledger.get('transaction', lesson.transactionId);
  if (teacher && !teacher.splits && chosenCategory(teacher) === lesson.categoryId) {
    choices.push({ id: teacher.id, categoryId: lesson.categoryId });
  }
  return choices;
}
