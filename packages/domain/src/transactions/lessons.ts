import { kindOf, type CategoryId } from './categories';
import { counterpartyOf } from './counterparty';
import { copyWith } from '../ledger/change';
import type { Draft } from '../ledger/draft';
import type { Ledger } from '../ledger/ledger';
import type { Lesson, Transaction } from '../records/transaction';
import { chosenCategory } from './verdict';

type Records = Pick<Ledger, 'get'>;

export const SIDES = ['pay', 'in', 'out'] as const;
const OPPOSITE = { in: 'out', out: 'in', pay: undefined } as const;

/** Pay that is only a guess is plain money in, so a lesson holds when such a guess comes or goes. */
export function sideOf({ guess, amountCents }: Transaction): (typeof SIDES)[number] {
  if (guess.categoryId === 'pay' && !guess.doubt) return 'pay';
  return amountCents < 0 ? 'in' : 'out';
}

function isMoneyBack({ guess }: Transaction): boolean {
  return guess.reason === 'refund' || guess.reason === 'returned_payment';
}

/** Which rows share a lesson: one counterparty's recognised pay, its other money in, or its money out. */
export function lessonKeyOf(transaction: Transaction): string {
  return `${sideOf(transaction)} ${counterpartyOf(transaction)}`;
}

/** Wording that names no one has lessons only where it stands for someone, or its place is a guess. */
function canLearn({ payeeKey, guess, counterAccountId }: Transaction): boolean {
  return Boolean(payeeKey ?? counterAccountId ?? guess.doubt) || guess.reason === 'to_person';
}

/** Refunds follow their purchases, and a name that is "myself" is so in both directions. */
function followsOpposite(row: Transaction, categoryId: CategoryId): boolean {
  if (isMoneyBack(row)) return true;
  return categoryId === 'transfer' && row.payeeKey !== undefined && row.guess.doubt !== undefined;
}

/** The lesson that fits a row, whichever row taught it. */
export function lessonFor(records: Records, row: Transaction): Lesson | undefined {
  if (!canLearn(row)) return undefined;
  const own = records.get('lesson', lessonKeyOf(row));
  const side = OPPOSITE[sideOf(row)];
  if (own || !side) return own;
  const opposite = records.get('lesson', `${side} ${counterpartyOf(row)}`);
  return opposite && followsOpposite(row, opposite.categoryId) ? opposite : undefined;
}

/** Calling one sure refund income says nothing of the merchant's other refunds. */
function teaches(row: Transaction, categoryId: CategoryId): boolean {
  return canLearn(row) && !(isMoneyBack(row) && !row.guess.doubt && kindOf(categoryId) !== 'expense');
}

/** Tells which of a counterparty's rows would be fitted by the lesson that one of them teaches. */
export function reachOf(
  records: Records,
  teacher: Transaction,
  categoryId: CategoryId,
): (row: Transaction) => boolean {
  if (!teaches(teacher, categoryId)) return () => false;
  const side = sideOf(teacher);
  const opposite = OPPOSITE[side];
  const isOppositeOpen = opposite && !records.get('lesson', `${opposite} ${counterpartyOf(teacher)}`);
  return (row) => {
    if (chosenCategory(row) || !canLearn(row)) return false;
    if (sideOf(row) === side) return true;
    return isOppositeOpen === true && sideOf(row) === opposite && followsOpposite(row, categoryId);
  };
}

function putWithTwin(draft: Draft, transaction: Transaction): void {
  draft.putSettled(transaction);
  const twin = transaction.twinId === undefined ? undefined : draft.get('transaction', transaction.twinId);
  if (twin) draft.putSettled(twin);
}

/** Visits, as the draft has them, the rows that a teacher's lesson fits. */
function eachReached(
  draft: Draft,
  teacher: Transaction,
  categoryId: CategoryId,
  visit: (row: Transaction) => void,
): void {
  const isReached = reachOf(draft, teacher, categoryId);
  for (const { id } of draft.ledger.ofCounterparty(counterpartyOf(teacher))) {
    const row = draft.get('transaction', id);
    if (row && isReached(row)) visit(row);
  }
}

/** Sets the row's own category and its counterparty's lesson. Returns whether it taught one. */
function chooseForRow(draft: Draft, transaction: Transaction, categoryId: CategoryId): boolean {
  putWithTwin(draft, { ...transaction, categoryId, reason: 'user' });
  const id = lessonKeyOf(transaction);
  // The claim fails when another device has taught this counterparty since.
  if (!teaches(transaction, categoryId) || !draft.claim(`lesson ${id}`)) return false;
  // A row that repeats a lesson does not take it over, or undoing that row would undo the whole lesson.
  if (draft.get('lesson', id)?.categoryId !== categoryId) {
    draft.put('lesson', { id, categoryId, transactionId: transaction.id });
  }
  return true;
}

function teachOthers(draft: Draft, teacher: Transaction, categoryId: CategoryId, wholePayee: boolean): void {
  eachReached(draft, teacher, categoryId, (row) => {
    if (wholePayee || row.doubt) putWithTwin(draft, copyWith(row, { taughtCategoryId: categoryId }));
  });
}

/**
 * Sets a row's category for good, and teaches it to the counterparty's future and doubtful rows. With
 * `wholePayee` it changes the earlier sure ones too.
 */
export function chooseCategory(draft: Draft, id: string, categoryId: CategoryId, wholePayee = false): void {
  const transaction = draft.require('transaction', id);
  if (chooseForRow(draft, transaction, categoryId)) teachOthers(draft, transaction, categoryId, wholePayee);
}

/** Like choosing the category of each row in turn, but going through each counterparty's rows once. */
export function chooseCategoryOfEach(draft: Draft, ids: Iterable<string>, categoryId: CategoryId): void {
  const teachers = new Map<string, Transaction>();
  for (const id of ids) {
    const transaction = draft.require('transaction', id);
    if (chooseForRow(draft, transaction, categoryId)) teachers.set(lessonKeyOf(transaction), transaction);
  }
  for (const teacher of teachers.values()) teachOthers(draft, teacher, categoryId, false);
}

/** Takes back the user's category for a row, with the lesson that it taught. */
export function forgetCategory(draft: Draft, id: string): void {
  const transaction = draft.require('transaction', id);
  putWithTwin(draft, { ...transaction, reason: transaction.guess.reason });

  // A lesson has several keys once its rows have been read in several ways.
  const taught = draft.all('lesson').filter(({ transactionId }) => transactionId === id);
  for (const lesson of taught) draft.remove('lesson', lesson.id);
  const lesson = taught.find((own) => own.id === lessonKeyOf(transaction));
  if (!lesson) return;
  eachReached(draft, transaction, lesson.categoryId, (row) => {
    if (row.taughtCategoryId === lesson.categoryId)
      putWithTwin(draft, { ...row, taughtCategoryId: undefined });
  });
}
