import { kindOf, type CategoryId } from './categories';
import type { Draft } from '../ledger/draft';
import type { Transaction } from '../records/transaction';
import { chosenCategory } from './verdict';

function isMoneyBack({ guess }: Transaction): boolean {
  return guess.reason === 'refund' || guess.reason === 'returned_payment';
}

/**
 * Which rows share a lesson: one payee's pay, its money in, or its money out with the refunds of it.
 * A row that names no counterparty has no key, and teaches nothing.
 */
export function lessonKeyOf(transaction: Transaction): string | undefined {
  const { payeeKey, guess, amountCents } = transaction;
  if (payeeKey === undefined) return undefined;
  if (guess.categoryId === 'pay') return `pay ${payeeKey}`;
  const isOutgoing = isMoneyBack(transaction) ? amountCents < 0 : amountCents > 0;
  return `${isOutgoing ? 'out' : 'in'} ${payeeKey}`;
}

interface Teaching {
  /** Also changes the payee's earlier rows that are not doubtful. */
  wholePayee?: boolean;
  /** The rows that the lesson may reach; all of them unless given. */
  among?: readonly Transaction[];
}

/** The rows that share this one's lesson, as the draft has them, less those that the user categorised. */
function siblingsOf(draft: Draft, transaction: Transaction, among?: Teaching['among']): Transaction[] {
  const { payeeKey = '' } = transaction;
  const key = lessonKeyOf(transaction);
  return (among ?? draft.ledger.ofPayee(payeeKey))
    .filter((other) => other.payeeKey === payeeKey && lessonKeyOf(other) === key)
    .flatMap(({ id }) => draft.get('transaction', id) ?? [])
    .filter((sibling) => !chosenCategory(sibling));
}

function putWithTwin(draft: Draft, transaction: Transaction): void {
  draft.putSettled(transaction);
  const twin = transaction.twinId === undefined ? undefined : draft.get('transaction', transaction.twinId);
  if (twin) draft.putSettled(twin);
}

/** Sets the row's own category and its payee's lesson. Returns the lesson's key, if the row teaches one. */
function chooseForRow(draft: Draft, transaction: Transaction, categoryId: CategoryId): string | undefined {
  putWithTwin(draft, { ...transaction, categoryId, reason: 'user' });

  const key = lessonKeyOf(transaction);
  // Calling one refund income must not turn the merchant's purchases into income.
  if (key === undefined || (isMoneyBack(transaction) && kindOf(categoryId) !== 'expense')) return undefined;
  // A row that repeats a lesson does not take it over, or undoing that row would undo the whole lesson.
  if (draft.get('lesson', key)?.categoryId !== categoryId) {
    draft.put('lesson', { id: key, categoryId, transactionId: transaction.id });
  }
  return key;
}

function teachSiblings(draft: Draft, teacher: Transaction, categoryId: CategoryId, how: Teaching = {}): void {
  for (const sibling of siblingsOf(draft, teacher, how.among)) {
    if (how.wholePayee || sibling.doubt) draft.putSettled({ ...sibling, taughtCategoryId: categoryId });
  }
}

/** Sets a row's category for good, and teaches it to the payee's future and doubtful rows. */
export function chooseCategory(draft: Draft, id: string, categoryId: CategoryId, how?: Teaching): void {
  const transaction = draft.require('transaction', id);
  if (chooseForRow(draft, transaction, categoryId)) teachSiblings(draft, transaction, categoryId, how);
}

/** Like choosing the category of each row in turn, but going through each payee's rows once. */
export function chooseCategoryOfEach(draft: Draft, ids: Iterable<string>, categoryId: CategoryId): void {
  const teachers = new Map<string, Transaction>();
  for (const id of ids) {
    const transaction = draft.require('transaction', id);
    const key = chooseForRow(draft, transaction, categoryId);
    if (key) teachers.set(key, transaction);
  }
  for (const teacher of teachers.values()) teachSiblings(draft, teacher, categoryId);
}

/** Takes back the user's category for a row, with the lesson that it taught. */
export function forgetCategory(draft: Draft, id: string): void {
  const transaction = draft.require('transaction', id);
  const key = lessonKeyOf(transaction);
  const lesson = key === undefined ? undefined : draft.get('lesson', key);
  const ownLesson = lesson?.transactionId === id ? lesson : undefined;
  const untaught = (row: Transaction): Transaction =>
    ownLesson && row.taughtCategoryId === ownLesson.categoryId
      ? { ...row, taughtCategoryId: undefined }
      : row;

  putWithTwin(draft, { ...untaught(transaction), reason: transaction.guess.reason });
  if (!ownLesson) return;
  draft.remove('lesson', ownLesson.id);
  for (const sibling of siblingsOf(draft, transaction)) draft.putSettled(untaught(sibling));
}
