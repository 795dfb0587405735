import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { CATEGORY_IDS } from '../transactions/categories';
import { put } from '../ledger/change';
import type { Ledger } from '../ledger/ledger';
import { monthTotals } from '../rate/totals';
import type { Transaction } from '../records/transaction';
import { aGoal, aLedger, applyEdit, aTransaction } from '../testing/builders';
import { MAX_BATCH_SIZE, MAX_NOTES_LENGTH } from './transactions';

const ledgerOf = (...transactions: Transaction[]) =>
  aLedger({ transactions, more: [put('goal', aGoal({ id: 'trip' })), put('goal', aGoal({ id: 'home' }))] });
const ids = ['a', 'b'];
const twoRows = (second: Partial<Transaction> = {}) =>
  ledgerOf(aTransaction({ id: 'a' }), aTransaction({ id: 'b', amountCents: 5000, ...second }));
const fieldOf = (ledger: Ledger, field: keyof Transaction) =>
  ids.map((id) => ledger.require('transaction', id)[field]);

describe('editing a transaction', () => {
  it('changes only the given fields, and can take each back', () => {
    const ledger = twoRows();
    const before = ledger.get('transaction', 'a');
    applyEdit(ledger, 'editTransaction', { id: 'a', notes: 'Gift', monthShift: 1 });
    applyEdit(ledger, 'editTransaction', { id: 'a', excludedFromRate: true });
    expect(ledger.month('2026-12')).toEqual([
      { ...before, notes: 'Gift', monthShift: 1, excludedFromRate: true },
    ]);
    applyEdit(ledger, 'editTransaction', { id: 'a', notes: '', monthShift: 0, excludedFromRate: false });
    expect(ledger.get('transaction', 'a')).toEqual(before);
  });

  it('states the longest note', () => {
    const notes = 'x'.repeat(MAX_NOTES_LENGTH + 1);
    expect(() => applyEdit(twoRows(), 'editTransaction', { id: 'a', notes })).toThrow(
      'up to 1000 characters',
    );
  });
});

describe('a batch', () => {
  it('sets a context, excludes and includes', () => {
    const ledger = twoRows();
    applyEdit(ledger, 'editTransactions', { ids, contextId: 'business' });
    expect(monthTotals(ledger, '2026-11', 'business').spendingCents).toBe(6000);
    applyEdit(ledger, 'editTransactions', { ids, excludedFromRate: true });
    expect(monthTotals(ledger, '2026-11').spendingCents).toBe(0);
    applyEdit(ledger, 'editTransactions', { ids, excludedFromRate: false });
    expect(monthTotals(ledger, '2026-11').spendingCents).toBe(6000);
  });

  it('sets a category just as choosing it for each row would', () => {
    const row = fc.record({
      payee: fc.constantFrom('Ann', 'Bo', 'Cy'),
      amountCents: fc.constantFrom(900, -900),
      reason: fc.constantFrom('merchant', 'refund', 'pay'),
      doubt: fc.constantFrom(undefined, 'always'),
    });
    const property = fc.property(
      fc.array(row, { minLength: 4, maxLength: 14 }),
      fc.constantFrom(...CATEGORY_IDS),
      (fields, categoryId) => {
        const rows = fields.map((each) => aTransaction(each));
        const chosen = rows.slice(0, 4).map(({ id }) => id);
        const [atOnce, inTurn] = [ledgerOf(...rows), ledgerOf(...rows)];
        applyEdit(atOnce, 'editTransactions', { ids: chosen, categoryId });
        for (const id of chosen) applyEdit(inTurn, 'editTransaction', { id, categoryId });
        const outcome = (ledger: Ledger) => [
          ledger.month('2026-11').map(({ categoryId, reason, doubt }) => [categoryId, reason, doubt]),
          ledger.all('lesson'),
        ];
        expect(outcome(atOnce)).toEqual(outcome(inTurn));
      },
    );
    fc.assert(property, { seed: 6, numRuns: 200 });
  });

  it('erases splits only when told to', () => {
    const splits = [
      { categoryId: 'health', amountCents: 3000 },
      { categoryId: 'coffee', amountCents: 2000 },
    ] as const;
    const ledger = twoRows({ splits: [...splits] });
    expect(() => applyEdit(ledger, 'editTransactions', { ids: ['b'], categoryId: 'dining' })).toThrow(
      'is split',
    );
    applyEdit(ledger, 'editTransactions', { ids, categoryId: 'dining' });
    applyEdit(ledger, 'editTransactions', { ids, contextId: 'joint', replaceSplits: true });
    expect(fieldOf(ledger, 'splits')).toEqual([undefined, splits]);
    applyEdit(ledger, 'editTransactions', { ids, categoryId: 'dining', replaceSplits: true });
    expect(monthTotals(ledger, '2026-11').byCategory.dining).toBe(6000);
  });

  it('gives a goal what each row has left, once however often it is asked', () => {
    const ledger = twoRows({
      allocations: [
        { goalId: 'home', amountCents: 1500 },
        { contextId: 'joint', amountCents: 5000 },
      ],
    });
    applyEdit(ledger, 'editTransactions', { ids, goalId: 'trip' });
    applyEdit(ledger, 'editTransactions', { ids: [...ids, 'a'], goalId: 'trip' });
    expect(ledger.all('contribution').map(({ amountCents }) => amountCents)).toEqual([1000, 3500]);
  });

  it('gives a goal one side of a transfer', () => {
    const ledger = ledgerOf(
      aTransaction({ id: 'a', amountCents: -20_000, twinId: 'b', categoryId: 'transfer' }),
      aTransaction({ id: 'b', amountCents: 20_000, twinId: 'a', categoryId: 'transfer' }),
    );
    applyEdit(ledger, 'editTransactions', { ids, goalId: 'trip' });
    expect(fieldOf(ledger, 'allocations')).toEqual([[{ goalId: 'trip', amountCents: 20_000 }], undefined]);
  });

  it('names a row that has nothing left for the goal', () => {
    const ledger = twoRows({ payee: 'Hydro', allocations: [{ goalId: 'home', amountCents: 5000 }] });
    applyEdit(ledger, 'editTransactions', { ids, goalId: 'trip' });
    expect(ledger.count('contribution')).toBe(1);
    expect(ledger.all('notice')).toMatchObject([
      {
        title: 'Your change did not reach 1 of 2 transactions',
        body: '“Hydro” has nothing left to allocate.',
      },
    ]);
  });

  it('takes 500 rows and no more', () => {
    const rows = Array.from({ length: MAX_BATCH_SIZE + 1 }, () => aTransaction());
    const ledger = ledgerOf(...rows);
    const all = rows.map(({ id }) => id);
    expect(() => applyEdit(ledger, 'editTransactions', { ids: all, categoryId: 'bills' })).toThrow(
      'Up to 500',
    );
    applyEdit(ledger, 'editTransactions', { ids: all.slice(1), categoryId: 'bills' });
    expect(monthTotals(ledger, '2026-11').byCategory).toMatchObject({ bills: 500_000, shopping: 1000 });
  });
});
