import { isSameValue } from '@savings-rate/domain/ledger/change';
import type { Draft } from '@savings-rate/domain/ledger/draft';
import { carryLessons, withLesson, type Rereading } from '@savings-rate/domain/transactions/rereading';
import { categorizer } from './categorize/categorize';
import type { AccountRow } from './categorize/facts/row';
import { wordRow } from './categorize/rules/wording';
import type { Account } from '@savings-rate/domain/records/banking';
import type { BankRow, Reading, Transaction } from '@savings-rate/domain/records/transaction';
import { PURCHASE_REASONS } from './categorize/rules/spending';
import { eachInTurns, mapInTurns } from '../platform/turns';

const sizeOf = ({ amountCents }: BankRow): number => Math.abs(amountCents);

/**
 * Most stored rows are plain purchases, which a row of the very same size could change and little else.
 * Leaving them unread keeps a small import quick in a large ledger.
 */
function settledAmong(
  draft: Draft,
  stored: readonly Transaction[],
  changed: readonly BankRow[],
): (row: Transaction) => boolean {
  const sizes = new Set(changed.map(sizeOf));
  for (const row of stored) {
    if (row.guess.reason === 'returned_payment' || row.guess.reason === 'wallet') sizes.add(sizeOf(row));
  }
  const isRedefined = ({ id, name, type, currency }: Account): boolean => {
    const before = draft.ledger.get('account', id);
    return (
      before !== undefined && (before.name !== name || before.type !== type || before.currency !== currency)
    );
  };
  if (draft.all('account').some(isRedefined)) return () => false;
  return ({ guess, amountCents }) =>
    amountCents > 0 &&
    guess.doubt !== 'always' &&
    PURCHASE_REASONS.has(guess.reason) &&
    !sizes.has(amountCents);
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
  changed: readonly BankRow[] | 'all',
): Promise<void> {
  const stored = draft.all('transaction');
  const isSettled = changed === 'all' ? () => false : settledAmong(draft, stored, changed);
  const [rows, settled]: [AccountRow[], Transaction[]] = [[...newRows], []];
  for (const row of stored) (isSettled(row) ? settled : rows).push(row);

  const rereadings = await reread(draft, rows, settled);
  carryLessons(draft, rereadings);
  await eachInTurns(rereadings, (rereading) => {
    const transaction = withLesson(draft, rereading);
    if (transaction !== rereading.before) draft.put('transaction', transaction);
  });
  // A second pass, because a row's category can depend on its twin's.
  await eachInTurns(rereadings, ({ after }) => draft.putSettled(draft.require('transaction', after.id)));
}
