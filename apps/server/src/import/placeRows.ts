import { daysBetween } from '@savings-rate/domain/common/calendar';
import { addToGroup } from '@savings-rate/domain/common/grouping';
import { isSameValue } from '@savings-rate/domain/ledger/change';
import type { Draft } from '@savings-rate/domain/ledger/draft';
import type { BankRow, Reading, Transaction } from '@savings-rate/domain/records/transaction';
import { carryLessons, withLesson, type Rereading } from '@savings-rate/domain/transactions/rereading';
import { eachInTurns, mapInTurns } from '../platform/turns';
import { categorizer } from './categorize/categorize';
import { MOST_DAYS_TO_RETURN } from './categorize/facts/repeats';
import type { AccountRow } from './categorize/facts/row';
import { PURCHASE_REASONS } from './categorize/rules/spending';
import { wordRow } from './categorize/rules/wording';

/** Past this many rows of one size, all of that size are read again without comparing their days. */
const MOST_COMPARED = 50;

/**
 * Most stored rows are plain purchases, which need not be read again. Only a row of the same size can change one:
 * within days as its transfer, return or funding, or at any time by making an unknown payee's sum a habit.
 */
function splitStored(draft: Draft, changed: readonly BankRow[]): Record<'open' | 'settled', Transaction[]> {
  const open: Transaction[] = [];
  const purchases: Transaction[] = [];
  for (const row of draft.all('transaction')) {
    const { reason, doubt } = row.guess;
    (row.amountCents > 0 && doubt !== 'always' && PURCHASE_REASONS.has(reason) ? purchases : open).push(row);
  }
  const repeating = open.filter(({ guess }) => ['returned_payment', 'wallet'].includes(guess.reason));
  const bySize = new Map<number, BankRow[]>();
  for (const row of [...changed, ...repeating]) addToGroup(bySize, Math.abs(row.amountCents), row);
  const mayChange = ({ date, guess }: Transaction, others: readonly BankRow[]): boolean =>
    guess.doubt !== undefined ||
    others.length > MOST_COMPARED ||
    others.some((other) => Math.abs(daysBetween(date, other.date)) <= MOST_DAYS_TO_RETURN);
  const settled: Transaction[] = [];
  for (const row of purchases) {
    const others = bySize.get(row.amountCents);
    (others && mayChange(row, others) ? open : settled).push(row);
  }
  return { open, settled };
}

function readingIn({ payee, payeeKey, guess, twinId, counterAccountId }: Reading): Reading {
  return { payee, payeeKey, guess, twinId, counterAccountId };
}

function rereadingOf(row: AccountRow | Transaction, reading: Reading): Rereading {
  if (!('guess' in row))
    return { before: undefined, after: { categorySource: 'ai', ...row, ...reading, ...reading.guess } };
  return { before: row, after: isSameValue(readingIn(row), reading) ? row : { ...row, ...reading } };
}

async function reread(
  draft: Draft,
  rows: readonly AccountRow[],
  settled: readonly Transaction[],
): Promise<Rereading[]> {
  const worded = await mapInTurns(rows, (row) => wordRow(row, draft.require('account', row.accountId)));
  const readingOf = categorizer({
    accounts: draft.all('account'),
    rows: worded,
    settled,
    rates: draft.ledger.rates,
  });
  const moving = new Set<string | undefined>();
  const rereadings = await mapInTurns(worded, (row) => {
    const reading = readingIn(readingOf(row));
    if (reading.payeeKey && (!row.isOut || reading.twinId)) moving.add(reading.payeeKey);
    return rereadingOf(row.bank, reading);
  });

  // A guess also changes once its payee sends money, or turns out to be one of the user's accounts.
  const stale = new Set(settled.filter(({ guess, payeeKey }) => guess.doubt && moving.has(payeeKey)));
  if (stale.size === 0) return rereadings;
  return reread(
    draft,
    [...rows, ...stale],
    settled.filter((row) => !stale.has(row)),
  );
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
  const { open, settled } = splitStored(draft, changed);
  const rereadings = await reread(draft, [...newRows, ...open], settled);
  carryLessons(draft, rereadings);
  await eachInTurns(rereadings, (rereading) => {
    const transaction = withLesson(draft, rereading);
    if (transaction !== rereading.before) draft.put('transaction', transaction);
  });
  // A second pass, because a row's category can depend on its twin's.
  await eachInTurns(rereadings, ({ after }) => draft.putSettled(draft.require('transaction', after.id)));
}
