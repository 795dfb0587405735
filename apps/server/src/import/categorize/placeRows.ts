import { isSameValue } from '@savings-rate/domain/ledger/change';
import type { Draft } from '@savings-rate/domain/ledger/draft';
import { carryLessons, withLesson, type Rereading } from '@savings-rate/domain/transactions/rereading';
import { categorize } from './categorize';
import type { AccountRow } from './facts/row';
import { wordRow, type WordedRow } from './rules/wording';
import type { Account } from '@savings-rate/domain/records/banking';
import type { BankRow, Reading, Transaction } from '@savings-rate/domain/records/transaction';
import { PURCHASE_REASONS } from './rules/spending';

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

function reread(
  draft: Draft,
  newRows: readonly WordedRow[],
  stored: readonly Transaction[],
  isSettled: (row: Transaction) => boolean,
): Rereading[] {
  const [rows, settled]: [WordedRow[], Transaction[]] = [[...newRows], []];
  for (const row of stored) {
    if (isSettled(row)) settled.push(row);
    else rows.push(wordRow(row, draft.require('account', row.accountId)));
  }
  const readings = categorize({ accounts: draft.all('account'), rows, settled, rates: draft.ledger.rates });
  const rereadings = readings.map((reading, index) =>
    rereadingOf((rows[index] as WordedRow).bank, readingIn(reading)),
  );

  // A guess also changes once its payee sends money, or turns out to be one of the user's accounts.
  const moving = new Set(
    rereadings.flatMap(({ after }) => (after.amountCents < 0 || after.twinId ? (after.payeeKey ?? []) : [])),
  );
  const isStale = (row: Transaction): boolean =>
    row.guess.doubt !== undefined && moving.has(row.payeeKey ?? '');
  return settled.some(isStale)
    ? reread(draft, newRows, stored, (row) => isSettled(row) && !isStale(row))
    : rereadings;
}

/**
 * Puts new rows in the draft, and places again the stored ones that the change may bear on. `changed` are the
 * rows that came, went or were revised.
 */
export function placeRows(
  draft: Draft,
  newRows: readonly WordedRow[],
  changed: readonly BankRow[] | 'all',
): void {
  const stored = draft.all('transaction');
  const isSettled = changed === 'all' ? () => false : settledAmong(draft, stored, changed);
  const rereadings = reread(draft, newRows, stored, isSettled);
  carryLessons(draft, rereadings);
  for (const rereading of rereadings) {
    const transaction = withLesson(draft, rereading);
    if (transaction !== rereading.before) draft.put('transaction', transaction);
  }
  // A second pass, because a row's category can depend on its twin's.
  for (const { after } of rereadings) draft.putSettled(draft.require('transaction', after.id));
}
