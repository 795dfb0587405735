import { expect, it } from 'vitest';
import type { CategoryId } from './categories';
import type { Ledger } from '../ledger/ledger';
import { choicesToRestore, countFollowers } from './recategorizing';
import { aLedger, applyEdit, aTransaction } from '../testing/builders';

const choose = (ledger: Ledger, id: string, categoryId: CategoryId, wholePayee = false) =>
  applyEdit(ledger, 'editTransaction', { id, categoryId, wholePayee });
const categoriesOf = (ledger: Ledger) =>
  ledger.month('2026-11').map(({ id, categoryId, reason, doubt }) => [id, categoryId, reason, doubt]);
const payeeLedger = () =>
  aLedger({
    transactions: [
      aTransaction({ id: 'a' }),
      aTransaction({ id: 'b' }),
      aTransaction({ id: 'c' }),
      aTransaction({ id: 'doubtful', doubt: 'always' }),
      aTransaction({ id: 'dining', categoryId: 'dining' }),
      aTransaction({ id: 'elsewhere', payee: 'Other Shop' }),
      aTransaction({
        id: 'split',
        splits: [
          { categoryId: 'health', amountCents: 400 },
          { categoryId: 'coffee', amountCents: 600 },
        ],
      }),
    ],
  });

it('counts only the payee’s rows that would visibly change', () => {
  const ledger = payeeLedger();
  choose(ledger, 'b', 'bills');
  choose(ledger, 'a', 'dining');
  // c, and the doubtful row that b's lesson settled.
  expect(countFollowers(ledger, ledger.require('transaction', 'a'))).toBe(2);
  choose(ledger, 'a', 'dining', true);
  expect(countFollowers(ledger, ledger.require('transaction', 'a'))).toBe(0);
});

it.each<[string, (ledger: Ledger) => void]>([
  ['a guess', () => undefined],
  ['the row’s own earlier choice', (ledger) => choose(ledger, 'a', 'bills')],
  ['a lesson from another row', (ledger) => choose(ledger, 'b', 'bills', true)],
  [
    'a choice of its own and a later lesson',
    (ledger) => {
      choose(ledger, 'a', 'health');
      choose(ledger, 'b', 'bills');
    },
  ],
])('undoing a category restores %s', (_, prepare) => {
  const ledger = payeeLedger();
  prepare(ledger);
  const before = [categoriesOf(ledger), ledger.all('lesson')];
  const undo = choicesToRestore(ledger, ledger.require('transaction', 'a'));
  choose(ledger, 'a', 'leisure');
  for (const choice of undo) applyEdit(ledger, 'editTransaction', choice);
  expect([categoriesOf(ledger), ledger.all('lesson')]).toEqual(before);
});

it('undoing a category that the payee already had as a lesson leaves the lesson’s rows alone', () => {
  const ledger = payeeLedger();
  choose(ledger, 'b', 'transfer', true);
  const before = [categoriesOf(ledger), ledger.all('lesson')];
  const undo = choicesToRestore(ledger, ledger.require('transaction', 'a'));
  choose(ledger, 'a', 'transfer');
  for (const choice of undo) applyEdit(ledger, 'editTransaction', choice);
  expect([categoriesOf(ledger), ledger.all('lesson')]).toEqual(before);
});
