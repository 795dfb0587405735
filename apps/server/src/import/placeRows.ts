import { daysBetween } from '@savings-rate/domain/common/calendar';
import { addToGroup } from '@savings-rate/domain/common/grouping';
import { copyWith, isSameValue } from '@savings-rate/domain/ledger/change';
import type { Draft } from '@savings-rate/domain/ledger/draft';
import type { BankRow, Reading, Transaction } from '@savings-rate/domain/records/transaction';
import { carryLessons, withLesson, type Rereading } from '@savings-rate/domain/transactions/rereading';
import { eachInTurns, mapInTurns } from '../platform/turns';
import { categorizer } from './categorize/categorize';
import { MOST_DAYS_TO_RETURN } from './categorize/facts/repeats';
import type { AccountRow } from './categorize/facts/row';
import { PURCHASE_REASONS } from './categorize/rules/spending';
import { wordRow, type WordedRow } from './categorize/rules/wording';
import { spanOf } from './formats/statement';

/** Past this many changed rows of one size, days are no longer compared. */
const MOST_COMPARED = 50;

/** The stored rows, by what it takes for their reading to change. */
interface StoredRows {
  /** Anything may, such as a new account or its coverage: transfers, deposits, open questions. */
  open: Transaction[];
  /** Their payee's other rows may: purchases from unknown payees, and refunds from before the change. */
  byPayee: Transaction[];
  /** Plain purchases, which are most rows. */
  settled: Transaction[];
}

/** Whether a row may be the other side of one of these, as its transfer, its return or its funding. */
function mayMirror(rows: readonly BankRow[]): (row: BankRow) => boolean {
  const bySize = new Map<number, BankRow[]>();
  for (const row of rows) addToGroup(bySize, Math.abs(row.amountCents), row);
  return (row) =>
    bySize
      .get(Math.abs(row.amountCents))
      ?.some(
        ({ date }, at) => at > MOST_COMPARED || Math.abs(daysBetween(date, row.date)) <= MOST_DAYS_TO_RETURN,
      ) === true;
}

function sortStored(stored: readonly Transaction[], changed: readonly BankRow[]): StoredRows {
  const mirrors = stored.filter(
    ({ guess }) => guess.reason === 'returned_payment' || guess.reason === 'wallet',
  );
  const isMirrored = mayMirror([...changed, ...mirrors]);
  const firstChanged = spanOf(changed)?.from;
  const sorted: StoredRows = { open: [], byPayee: [], settled: [] };
  for (const row of stored) {
    const { reason, doubt } = row.guess;
    const isPurchase = row.amountCents > 0 && PURCHASE_REASONS.has(reason);
    const isOldRefund = reason === 'refund' && (!firstChanged || row.date < firstChanged);
    if (!(isPurchase || isOldRefund) || doubt === 'always' || isMirrored(row)) sorted.open.push(row);
    else (isOldRefund || doubt ? sorted.byPayee : sorted.settled).push(row);
  }
  return sorted;
}

function isPlainPurchase({ isOut, wording }: WordedRow): boolean {
  return isOut && wording.strength !== 'guessed' && PURCHASE_REASONS.has(wording.reason);
}

function readingIn({ payee, payeeKey, guess, twinId, counterAccountId }: Reading): Reading {
  return { payee, payeeKey, guess, twinId, counterAccountId };
}

function rereadingOf(row: AccountRow | Transaction, reading: Reading): Rereading {
  // A field goes before the spreads for the reason that `copyWith` gives.
  if (!('guess' in row))
    return { before: undefined, after: { categorySource: 'ai', ...row, ...reading, ...reading.guess } };
  return { before: row, after: isSameValue(readingIn(row), reading) ? row : copyWith(row, reading) };
}

/**
 * Puts new rows in the draft, and places again the stored ones that the change may bear on. `changed` are the
 * rows that came, went or were revised.
 */
export async function placeRows(
  draft: Draft,
  newRows: readonly AccountRow[],
  changed: readonly BankRow[],
): Promise<void> {
  const word = (rows: readonly AccountRow[]): Promise<WordedRow[]> =>
    mapInTurns(rows, (row) => wordRow(row, draft.require('account', row.accountId)));
  const { open, byPayee, settled } = sortStored(draft.all('transaction'), changed);
  const worded = await word([...newRows, ...open]);
  const payees = new Set(worded.filter((row) => !isPlainPurchase(row)).map(({ payeeKey }) => payeeKey));
  const reopened: Transaction[] = [];
  for (const row of byPayee) (payees.has(row.payeeKey) ? reopened : settled).push(row);

  const rows = worded.concat(await word(reopened));
  const readingOf = categorizer({ accounts: draft.all('account'), rows, settled, rates: draft.ledger.rates });
  const rereadings = await mapInTurns(rows, (row) => rereadingOf(row.bank, readingIn(readingOf(row))));
  carryLessons(draft, rereadings);
  await eachInTurns(rereadings, (rereading) => draft.putSettled(withLesson(draft, rereading)));
  // A row's category can depend on its twin's, which may have been put after it.
  const paired = rereadings.filter(({ after }) => after.twinId);
  await eachInTurns(paired, ({ after }) => draft.putSettled(draft.require('transaction', after.id)));
}
