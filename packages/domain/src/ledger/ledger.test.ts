import { expect, test } from 'vitest';
import { put, remove } from './change';
import { aLedger, aTransaction } from '../testing/builders';

test('a row moves with its month and payee, and an undo moves it back', () => {
  const row = aTransaction({ id: 'a', date: '2026-12-31', payee: 'Old' });
  const ledger = aLedger({ transactions: [row] });
  const indexes = () => [
    ledger.months(),
    ledger.ofCounterparty('old').length,
    ledger.ofCounterparty('new').length,
  ];

  const undo = ledger.apply([put('transaction', { ...row, monthShift: 1, payeeKey: 'new' })]);
  expect(indexes()).toEqual([['2027-01'], 0, 1]);
  ledger.apply(undo);
  expect(indexes()).toEqual([['2026-12'], 1, 0]);
  ledger.apply([remove('transaction', 'a')]);
  expect(indexes()).toEqual([[], 0, 0]);
});

test('a month’s list keeps its identity until one of its own rows changes', () => {
  const rows = ['2026-10-10', '2026-11-10'].map((date) => aTransaction({ date }));
  const ledger = aLedger({ transactions: rows });
  const [october, november] = [ledger.month('2026-10'), ledger.month('2026-11')];
  ledger.apply([put('transaction', { ...rows[1], notes: 'changed' })]);
  expect(ledger.month('2026-10')).toBe(october);
  expect(ledger.month('2026-11')).not.toBe(november);
});

test('a month stays newest first through edits, and the list of months keeps its identity', () => {
  const rows = ['10', '03', '21'].map((day) => aTransaction({ id: day, date: `2026-11-${day}` }));
  const ledger = aLedger({ transactions: rows });
  const order = () => ledger.month('2026-11').map(({ id }) => id);
  const months = ledger.months();
  expect(order()).toEqual(['21', '10', '03']);
  ledger.apply([put('transaction', { ...rows[0], notes: 'changed' })]);
  expect(order()).toEqual(['21', '10', '03']);
  ledger.apply([put('transaction', { ...rows[1], date: '2026-11-30' })]);
  expect(order()).toEqual(['03', '21', '10']);
  expect(ledger.months()).toBe(months);
});
