import type { CategoryId } from './categories';
import { Draft } from '../ledger/draft';
import type { Ledger } from '../ledger/ledger';
import { chooseCategory, lessonKeyOf } from './lessons';
import type { Lesson, Transaction } from '../records/transaction';
import { chosenCategory } from './verdict';

/** The lesson that this row's payee has, whichever row taught it. */
export function lessonFor(ledger: Ledger, transaction: Transaction): Lesson | undefined {
  const key = lessonKeyOf(transaction);
  return key === undefined ? undefined : ledger.get('lesson', key);
}

/** How many of the payee's other rows would show another category if they all followed this one. */
export function countFollowers(ledger: Ledger, { id, categoryId }: Transaction): number {
  const draft = new Draft(ledger);
  chooseCategory(draft, id, categoryId, { wholePayee: true });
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
  const lesson = lessonFor(ledger, transaction);
  const teacher = lesson && lesson.transactionId !== id && ledger.get('transaction', lesson.transactionId);
  if (teacher && !teacher.splits && chosenCategory(teacher) === lesson.categoryId) {
    choices.push({ id: teacher.id, categoryId: lesson.categoryId });
  }
  return choices;
}
