import { describe, expect, it } from 'vitest';
import { put } from '../ledger/change';
import { Draft } from '../ledger/draft';
import { draftEdit } from './edits';
import { MAX_SPLIT_LINES } from '../transactions/parts';
import { questionsOf } from '../questions/questions';
import { monthTotals } from '../rate/totals';
import type { Allocation, SplitLine, Transaction } from '../records/transaction';
import { aGoal, aLedger, applyEdit, aTransaction, TEST_NOW } from '../testing/builders';
import { TRIAL_MS } from '../account/tiers';

const MONTH = '2026-11';
const id = 'row';
const pay = aTransaction({ amountCents: -500_000, categoryId: 'pay', reason: 'pay', payee: 'Fernhill' });
const ledgerWith = (fields: Partial<Transaction> = {}) =>
  aLedger({
    transactions: [pay, aTransaction({ id, amountCents: 12_000, ...fields })],
    more: [put('goal', aGoal({ id: 'trip' }))],
  });
const lines = (...cents: number[]): SplitLine[] =>
  cents.map((amountCents, index) => ({ categoryId: index === 0 ? 'groceries' : 'health', amountCents }));

describe('a split', () => {
  it('must total the amount to the cent, and says so in both languages', () => {
    const ledger = ledgerWith();
    for (const second of [3000, 3999, 4001]) {
      expect(() => applyEdit(ledger, 'setSplit', { id, lines: lines(8000, second) })).toThrow(
        expect.objectContaining({
          text: {
            en: 'The lines must total $120.00.',
            'fr-CA': 'Les lignes doivent totaliser 120,00\u00a0$.',
          },
        }),
      );
    }
    applyEdit(ledger, 'setSplit', { id, lines: lines(8000, 4000) });
    expect(monthTotals(ledger, MONTH).byCategory).toMatchObject({
      groceries: 8000,
      health: 4000,
      shopping: 0,
    });
  });

  it.each([
    ['one line', lines(12_000), 'A split has 2 to 20 lines.'],
    [
      'too many lines',
      lines(10_000, ...Array<number>(MAX_SPLIT_LINES).fill(100)),
      'A split has 2 to 20 lines.',
    ],
    ['an empty line', lines(12_000, 0), 'Each line needs an amount.'],
    ['parts of a cent', lines(8000.5, 3999.5), 'lines.0.amountCents'],
    ['the wrong sign', lines(-8000, -4000), 'must total'],
  ])('is refused with %s', (_, given, message) => {
    expect(() => applyEdit(ledgerWith(), 'setSplit', { id, lines: given })).toThrow(message);
  });

  it('counts a reimbursement and a deduction inside a paycheque as spending', () => {
    const ledger = ledgerWith();
    applyEdit(ledger, 'setSplit', {
      id: pay.id,
      lines: [
        { categoryId: 'pay', amountCents: -490_000 },
        { categoryId: 'transport', amountCents: -15_000 },
        { categoryId: 'health', amountCents: 5000 },
      ],
    });
    expect(monthTotals(ledger, MONTH)).toMatchObject({ incomeCents: 490_000, spendingCents: 2000 });
  });

  it('answers a doubt, which returns with the earlier category when the split is removed', () => {
    const ledger = ledgerWith({
      amountCents: 90_000,
      categoryId: 'other',
      reason: 'to_person',
      doubt: 'always',
    });
    const before = ledger.get('transaction', id);
    applyEdit(ledger, 'setSplit', { id, lines: lines(50_000, 40_000) });
    expect(questionsOf(ledger, [MONTH])).toEqual([]);
    applyEdit(ledger, 'removeSplit', { id });
    expect(ledger.get('transaction', id)).toEqual(before);
    expect(questionsOf(ledger, [MONTH])).toHaveLength(1);
  });

  it('is not erased by choosing one category', () => {
    const ledger = ledgerWith({ splits: lines(8000, 4000) });
    expect(() => applyEdit(ledger, 'editTransaction', { id, categoryId: 'dining' })).toThrow(
      '“Corner Shop” is split. Remove the split to give it one category.',
    );
  });

  it('still counts after the trial, and its row can still be excluded', () => {
    const ledger = ledgerWith({ splits: lines(8000, 4000) });
    applyEdit(ledger, 'editTransaction', { id, notes: 'Half for Sam' }, TEST_NOW + TRIAL_MS);
    expect(monthTotals(ledger, MONTH).byCategory.health).toBe(4000);
    applyEdit(ledger, 'editTransaction', { id, excludedFromRate: true }, TEST_NOW + TRIAL_MS);
    expect(monthTotals(ledger, MONTH).spendingCents).toBe(0);
  });
});

describe('allocations', () => {
  const trip = (amountCents: number): Allocation => ({ goalId: 'trip', amountCents });
  const joint = (amountCents: number): Allocation => ({ contextId: 'joint', amountCents });

  it.each([12_000, -12_000])('may take all of %i cents, and no more', (amountCents) => {
    const ledger = ledgerWith({ amountCents });
    expect(() =>
      applyEdit(ledger, 'setAllocations', { id, allocations: [trip(12_001), joint(5000)] }),
    ).toThrow('Allocations cannot exceed $120.00.');
    applyEdit(ledger, 'setAllocations', { id, allocations: [trip(12_000), joint(5000)] });
    expect(monthTotals(ledger, MONTH, 'joint').spendingCents).toBe(Math.sign(amountCents) * 5000);
  });

  it('change one by one, leaving those that the edit does not name', () => {
    const ledger = ledgerWith({ allocations: [trip(7000), joint(5000)] });
    const business: Allocation = { contextId: 'business', amountCents: 7001 };
    expect(() => applyEdit(ledger, 'changeAllocations', { id, allocations: [business] })).toThrow(
      'cannot exceed',
    );
    applyEdit(ledger, 'changeAllocations', { id, allocations: [joint(0), business] });
    expect(ledger.require('transaction', id).allocations).toEqual([trip(7000), business]);
  });

  it('are contributions for as long as they last', () => {
    const ledger = ledgerWith();
    applyEdit(ledger, 'setAllocations', { id, allocations: [trip(7000)] });
    expect(ledger.all('contribution')).toMatchObject([
      { goalId: 'trip', amountCents: 7000, transactionId: id },
    ]);
    applyEdit(ledger, 'setAllocations', { id, allocations: [] });
    expect(ledger.all('contribution')).toEqual([]);
    expect(ledger.require('transaction', id).allocations).toBeUndefined();
  });

  it.each<[string, Allocation[], string]>([
    ['no target', [{ amountCents: 100 }], 'one goal or one context'],
    ['two targets', [{ ...trip(100), contextId: 'joint' }], 'one goal or one context'],
    ['a repeated target', [trip(100), trip(200)], 'only once'],
    ['a negative amount that makes room', [trip(13_000), joint(-1000)], 'above zero'],
    ['a goal that is gone', [{ goalId: 'gone', amountCents: 100 }], 'no longer exists'],
  ])('are refused with %s', (_, allocations, message) => {
    expect(() => applyEdit(ledgerWith(), 'setAllocations', { id, allocations })).toThrow(message);
  });

  it('never reach a goal at par from a currency without a rate', () => {
    expect(() =>
      applyEdit(ledgerWith({ currency: 'EUR' }), 'setAllocations', { id, allocations: [trip(100)] }),
    ).toThrow('There is no exchange rate for EUR');
  });
});

it('a whole list of allocations leaves the one that a later edit has set', () => {
  const trip = { goalId: 'trip', amountCents: 7000 };
  const joint = { contextId: 'joint', amountCents: 5000 };
  const draft = new Draft(ledgerWith({ allocations: [trip] }));
  draft.claim = (field) => !field.includes('trip');
  draftEdit(draft, 'setAllocations', { id, allocations: [joint] }, TEST_NOW);
  expect(draft.require('transaction', id).allocations).toEqual([trip, joint]);
});
