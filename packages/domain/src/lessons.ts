import { kindOf, type CategoryId } from './categories';
import type { Draft } from './draft';
import type { Transaction } from './records/transaction';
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

/** The other rows that a lesson taught on this one would fit, less those that the user categorised. */
export function siblingsOf(transaction: Transaction, among: readonly Transaction[]): Transaction[] {
  const key = lessonKeyOf(transaction);
  if (key === undefined) return [];
  return among.filter(
    (other) =>
      other.payeeKey === transaction.payeeKey &&
      other.id !== transaction.id &&
      !chosenCategory(other) &&
      lessonKeyOf(other) === key,
  );
}

export interface Teaching {
  /** Also changes the payee's earlier rows that are not doubtful. */
  wholePayee?: boolean;
  /** The rows that the lesson may reach; all of them unless given. */
  among?: readonly Transaction[];
}

function currentSiblings(draft: Draft, transaction: Transaction, among?: Teaching['among']): Transaction[] {
  return siblingsOf(transaction, among ?? draft.ledger.all('transaction'))
    .flatMap(({ id }) => draft.get('transaction', id) ?? [])
    .filter((sibling) => !chosenCategory(sibling));
}

function putWithTwin(draft: Draft, transaction: Transaction): void {
  draft.putSettled(transaction);
  const twin = transaction.twinId === undefined ? undefined : draft.get('transaction', transaction.twinId);
  if (twin) draft.putSettled(twin);
}

/** Sets a row's category for good, and teaches it to the payee's future and doubtful rows. */
export function chooseCategory(draft: Draft, id: string, categoryId: CategoryId, how: Teaching = {}): void {
  const transaction = draft.require('transaction', id);
  putWithTwin(draft, { ...transaction, categoryId, reason: 'user' });

  const key = lessonKeyOf(transaction);
  // Calling one refund income must not turn the merchant's purchases into income.
  if (key === undefined || (isMoneyBack(transaction) && kindOf(categoryId) !== 'expense')) return;
  draft.put('lesson', { id: key, categoryId, transactionId: id });
  for (const sibling of currentSiblings(draft, transaction, how.among)) {
    if (how.wholePayee || sibling.doubt) draft.putSettled({ ...sibling, taughtCategoryId: categoryId });
  }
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
  for (const sibling of currentSiblings(draft, transaction)) draft.putSettled(untaught(sibling));
}
