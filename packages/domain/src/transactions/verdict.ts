import { kindOf, type CategoryId } from './categories';
import { copyWith } from '../ledger/change';
import type { Account } from '../records/banking';
import type { Transaction, Verdict } from '../records/transaction';

/** What a verdict depends on beside the row itself. */
interface Surroundings {
  twin: Transaction | undefined;
  counterAccount: Account | undefined;
}

/** The category that the user gave to this very row. */
export function chosenCategory(transaction: Transaction): CategoryId | undefined {
  return transaction.reason === 'user' ? transaction.categoryId : undefined;
}

function lessonVerdict({ taughtCategoryId }: Transaction): Verdict | undefined {
  return taughtCategoryId && { categoryId: taughtCategoryId, reason: 'lesson' };
}

function automaticVerdict(transaction: Transaction, { twin, counterAccount }: Surroundings): Verdict {
  const { guess, amountCents } = transaction;
  if (guess.doubt) {
    // One answer settles both sides of a move.
    const isMove = twin && (chosenCategory(twin) ?? twin.taughtCategoryId) === 'transfer';
    return lessonVerdict(transaction) ?? (isMove ? { categoryId: 'transfer', reason: 'pair' } : guess);
  }
  if (!counterAccount || guess.categoryId !== 'transfer') return lessonVerdict(transaction) ?? guess;

  const { type, includeInRate } = counterAccount;
  const isReturned = guess.reason === 'returned_payment';
  const wasSent = isReturned ? amountCents < 0 : amountCents > 0;
  if (wasSent && !includeInRate && (type === 'checking' || type === 'credit')) {
    // What that account buys is not counted, so the money sent to it stands in.
    const categoryId = type === 'credit' ? 'debt' : 'other';
    const standIn: Verdict = isReturned
      ? { categoryId, reason: 'returned_payment' }
      : { categoryId, reason: 'left_out_account', doubt: 'always' };
    return lessonVerdict(transaction) ?? standIn;
  }
  const twinChoice = twin && chosenCategory(twin);
  if (twinChoice && twinChoice !== 'transfer' && kindOf(twinChoice) !== kindOf(twin.guess.categoryId)) {
    return { categoryId: 'transfer', reason: 'twin_recategorized', doubt: 'always' };
  }
  return guess;
}

function sourceOf({ reason }: Verdict): Transaction['categorySource'] {
  if (reason === 'user' || reason === 'lesson') return 'user';
  return reason === 'provider' ? 'provider' : 'ai';
}

/**
 * Gives a row its category from the first that has an answer: the user's choice for it, a transfer
 * pair, the payee's lesson, the categoriser's guess. Returns the same object when nothing changes.
 */
export function settle(transaction: Transaction, surroundings: Surroundings): Transaction {
  const chosen = chosenCategory(transaction);
  const verdict: Verdict = chosen
    ? { categoryId: chosen, reason: 'user' }
    : automaticVerdict(transaction, surroundings);
  const { categoryId, reason, doubt } = verdict;
  const categorySource = sourceOf(verdict);
  const isSettled =
    transaction.categoryId === categoryId &&
    transaction.reason === reason &&
    transaction.doubt === doubt &&
    transaction.categorySource === categorySource;
  return isSettled ? transaction : copyWith(transaction, { categoryId, reason, doubt, categorySource });
}
