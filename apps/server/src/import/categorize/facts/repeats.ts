import { addToGroup } from '@savings-rate/domain/common/grouping';
import type { WordedRow } from '../rules/wording';
import type { AccountKinds } from './accountKinds';
import { MOST_DAYS_APART, type Twins } from './pairSearch';
import { inFixedOrder, isAtShop, says } from './row';

/* Rows that repeat the sum of an earlier one, though the two are no transfer pair. */

/** An e-Transfer that nobody accepts comes back after thirty days. */
export const MOST_DAYS_TO_RETURN = 35;
const MOST_DAYS_TO_RETURN_UNSAID = 7;
const MOST_CANDIDATES = 24;

/** Gives each follower the latest earlier row of its size that `choose` picks, and each such row once. */
function matchEarlier(
  rows: readonly WordedRow[],
  isFollower: (row: WordedRow) => boolean,
  choose: (follower: WordedRow, earlier: WordedRow[]) => WordedRow | undefined,
): Map<WordedRow, WordedRow> {
  const sizes = new Set(rows.filter(isFollower).map(({ size }) => size));
  const involved = rows
    .filter((row) => sizes.has(row.size) && !row.bank.pending)
    .sort((a, b) => a.day - b.day || Number(isFollower(a)) - Number(isFollower(b)) || inFixedOrder(a, b));
  const matches = new Map<WordedRow, WordedRow>();
  const bySize = new Map<number, WordedRow[]>();
  for (const row of involved) {
    const earlier = bySize.get(row.size) ?? [];
    const match = isFollower(row) ? choose(row, earlier.slice(-MOST_CANDIDATES)) : undefined;
    if (match) matches.set(row, earlier.splice(earlier.lastIndexOf(match), 1)[0] as WordedRow);
    else addToGroup(bySize, row.size, row);
  }
  return matches;
}

const saysUndone = ({ wording }: WordedRow): boolean => wording.reason === 'returned_payment';

function findOriginal(row: WordedRow, earlier: WordedRow[]): WordedRow | undefined {
  const mostDays = saysUndone(row) ? MOST_DAYS_TO_RETURN : MOST_DAYS_TO_RETURN_UNSAID;
  const recent = earlier.filter(
    (other) => other.account === row.account && other.isOut !== row.isOut && row.day - other.day <= mostDays,
  );
  if (!saysUndone(row)) return recent.findLast(({ payeeKey }) => payeeKey === row.payeeKey);
  const named = recent.findLast(({ text }) => text.nameKeys.some((key) => row.text.nameKeys.includes(key)));
  const isAlike = (other: WordedRow): boolean =>
    !row.text.isKnownName && !isAtShop(other) && says(other, 'peer') === says(row, 'peer');
  return named ?? recent.findLast(isAlike);
}

/** The payment that each returned one undoes. A firm's debit may come back whole with no word to say so. */
export function findReturns(rows: readonly WordedRow[], twins: Twins): Map<WordedRow, WordedRow> {
  const isUnsaid = (row: WordedRow): boolean =>
    !row.isOut &&
    (row.wording.strength === 'guessed' || says(row, 'loan', 'mortgage')) &&
    row.payeeKey !== undefined &&
    !says(row, 'peer', 'wallet') &&
    !twins.has(row);
  return matchEarlier(rows, (row) => saysUndone(row) || isUnsaid(row), findOriginal);
}

/** The wallet's own row for each bank or card row that only funded it, or passed its refund on. */
export function findFunded(rows: readonly WordedRow[], kinds: AccountKinds): Map<WordedRow, WordedRow> {
  const isInWallet = ({ account }: WordedRow): boolean => kinds.get(account) === 'wallet';
  const involved = rows.filter((row) => isInWallet(row) || says(row, 'wallet'));
  const isSame = (row: WordedRow, other: WordedRow): boolean =>
    isInWallet(other) && other.isOut === row.isOut && row.day - other.day <= MOST_DAYS_APART;
  return matchEarlier(
    involved,
    (row) => !isInWallet(row),
    (row, earlier) => earlier.find((other) => isSame(row, other)),
  );
}
