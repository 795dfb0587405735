import { expect, test } from 'vitest';
import { applyAfterChange } from '../ledger/afterChange';
import { put } from '../ledger/change';
import { Draft } from '../ledger/draft';
import type { Ledger } from '../ledger/ledger';
import type { Transaction } from '../records/transaction';
import { aGoal, aLedger, anAccount, applyEdit, aTransaction } from '../testing/builders';
import { goalsByPriority } from './progress';

const accounts = [anAccount(), anAccount({ id: 'savings', type: 'savings' })];

/** Both sides of a transfer, with the ids `NAME.from` and `NAME.to`. */
function transfer(name: string, amountCents: number, from: string, to: string): Transaction[] {
  const [sent, received] = [`${name}.from`, `${name}.to`];
  const shared = { categoryId: 'transfer', reason: 'pair' } as const;
  return [
    aTransaction({
      ...shared,
      id: sent,
      twinId: received,
      accountId: from,
      counterAccountId: to,
      amountCents,
    }),
    aTransaction({
      ...shared,
      id: received,
      twinId: sent,
      accountId: to,
      counterAccountId: from,
      amountCents: -amountCents,
    }),
  ];
}

const PAIRS = [
  ...transfer('saved', 80_000, 'checking', 'savings'),
  ...transfer('drawn', 30_000, 'savings', 'checking'),
];
const ledgerOf = (transactions: Transaction[]) =>
  aLedger({ accounts, transactions, more: [put('goal', aGoal()), put('goal', aGoal({ id: 'other' }))] });
const saved = (ledger: Ledger) => goalsByPriority(ledger).map(({ savedCents }) => savedCents);
const allocate = (ledger: Ledger, ...ids: string[]) =>
  applyEdit(ledger, 'editTransactions', { ids, goalId: 'goal' });

test.each([
  ['saved.from', 'drawn.from'],
  ['saved.from', 'drawn.to'],
  ['saved.to', 'drawn.from'],
  ['saved.to', 'drawn.to'],
])('$800 into savings and $300 out of it give a goal $500, from %s and %s', (...ids) => {
  const ledger = ledgerOf(PAIRS);
  allocate(ledger, ...ids);
  expect(saved(ledger)).toEqual([50_000, 0]);
});

test.each([
  ['checking', 1],
  ['savings', -1],
])('so they do when only the %s account is linked', (accountId, sign) => {
  const rows = [80_000, -30_000].map((cents) =>
    aTransaction({ accountId, categoryId: 'transfer', amountCents: sign * cents }),
  );
  const ledger = ledgerOf(rows);
  allocate(ledger, ...rows.map(({ id }) => id));
  expect(saved(ledger)).toEqual([50_000, 0]);
});

test('money in that turns out to be income adds to the goal', () => {
  const ledger = ledgerOf([aTransaction({ id: 't', categoryId: 'transfer', amountCents: -30_000 })]);
  allocate(ledger, 't');
  expect(goalsByPriority(ledger)[0]).toMatchObject({ savedCents: -30_000, share: 0 });
  applyEdit(ledger, 'editTransaction', { id: 't', categoryId: 'other_income' });
  expect(saved(ledger)).toEqual([30_000, 0]);
});

test('the other side of a transfer gives nothing more, to any goal', () => {
  const ledger = ledgerOf(PAIRS);
  allocate(ledger, 'saved.to');
  allocate(ledger, 'saved.from');
  const allocations = [{ goalId: 'other', amountCents: 100 }];
  expect(() => applyEdit(ledger, 'setAllocations', { id: 'saved.from', allocations })).toThrow('other side');
  expect(saved(ledger)).toEqual([80_000, 0]);
});

test('two sides that were allocated before they paired give once, until one of them is left', () => {
  const ledger = ledgerOf(PAIRS.map((row) => ({ ...row, twinId: undefined })));
  allocate(ledger, 'saved.from', 'saved.to');
  const draft = new Draft(ledger);
  for (const { id, twinId } of PAIRS)
    draft.put('transaction', { ...ledger.require('transaction', id), twinId });
  applyAfterChange(draft);
  ledger.apply(draft.changes());
  expect(saved(ledger)).toEqual([80_000, 0]);
  applyEdit(ledger, 'setAllocations', { id: 'saved.from', allocations: [] });
  expect(ledger.all('contribution')).toMatchObject([{ transactionId: 'saved.to', amountCents: 80_000 }]);
});
