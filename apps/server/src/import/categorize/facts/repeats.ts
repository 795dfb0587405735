import type { WordedRow } from '../rules/wording';
import type { AccountKinds } from './accountKinds';
import { MOST_DAYS_APART, type Twins } from './pairs';
import { poolOf, range, type Fits } from './pool';
import { isAtShop, postedInOrder, says } from './row';

/* Rows that repeat the sum of an earlier one, though the two are no transfer pair. */

/** An e-Transfer that nobody accepts comes back after thirty days. */
export const MOST_DAYS_TO_RETURN = 35;
const RETURN_DAYS = range(-MOST_DAYS_TO_RETURN, 0).reverse();
const UNSAID_RETURN_DAYS = range(-7, 0).reverse();
const FUNDING_DAYS = range(-MOST_DAYS_APART, 0);

type Earlier = Map<WordedRow, WordedRow | undefined>;

const saysUndone = ({ wording }: WordedRow): boolean => wording.reason === 'returned_payment';
const hasSamePayee: Fits = (row, other) => row.payeeKey === other.payeeKey;
const sharesWord: Fits = (row, other) => row.text.nameKeys.some((key) => other.text.nameKeys.includes(key));
const isAlike: Fits = (row, other) =>
  !row.text.isKnownName && !isAtShop(other) && says(other, 'peer') === says(row, 'peer');

/** The payment that each returned one undoes. A firm's debit may come back whole with no word to say so. */
export function findReturns(rows: readonly WordedRow[], twins: Twins): Earlier {
  const isUnsaid = (row: WordedRow): boolean =>
    !row.isOut &&
    (row.wording.strength === 'guessed' || says(row, 'loan', 'mortgage')) &&
    row.payeeKey !== undefined &&
    !says(row, 'peer', 'wallet') &&
    !twins.has(row);
  const returns = postedInOrder(rows, (row) => saysUndone(row) || isUnsaid(row));
  const sizes = new Set(returns.map(({ size }) => size));
  const take = poolOf(postedInOrder(rows, (row) => sizes.has(row.size) && !saysUndone(row)));
  const find = (row: WordedRow, days: number[], fits: Fits): WordedRow | undefined =>
    take(
      row,
      days,
      (_, other) => other.account === row.account && other.isOut !== row.isOut && fits(row, other),
    );
  const originalOf = (row: WordedRow): WordedRow | undefined =>
    saysUndone(row)
      ? (find(row, RETURN_DAYS, sharesWord) ?? find(row, RETURN_DAYS, isAlike))
      : find(row, UNSAID_RETURN_DAYS, hasSamePayee);
  return new Map(returns.map((row) => [row, originalOf(row)]));
}

/** The wallet's own row for each bank or card row that only funded it, or passed its refund on. */
export function findFunded(rows: readonly WordedRow[], kinds: AccountKinds): Earlier {
  const isInWallet = ({ account }: WordedRow): boolean => kinds.get(account) === 'wallet';
  const take = poolOf(postedInOrder(rows, isInWallet), ({ bank }) => bank.amountCents);
  const funding = postedInOrder(rows, (row) => says(row, 'wallet') && !isInWallet(row));
  return new Map(funding.map((row) => [row, take(row, FUNDING_DAYS, () => true)]));
}
