import { expect, test } from 'vitest';
import { budgetMonths, budgetOf, effectOfCopying } from './budget';
import type { CategoryId } from '../transactions/categories';
import type { Ledger } from '../ledger/ledger';
import { explain } from '../rate/explain';
import { aLedger, applyEdit, aTransaction } from '../testing/builders';

function plan(ledger: Ledger, month: string, categoryId: CategoryId, plannedCents: number | null): void {
  applyEdit(ledger, 'planCategory', { month, categoryId, plannedCents });
}

const planned = (ledger: Ledger, month: string) =>
  Object.fromEntries(
    budgetOf(ledger, month).rows.flatMap((row) =>
      row.plannedCents === null ? [] : [[row.categoryId, row.plannedCents]],
    ),
  );

test('actuals are the explanation’s figures, and a refunded category has no part of the chart', () => {
  const ledger = aLedger({
    transactions: [
      aTransaction({ categoryId: 'pay', amountCents: -500_000 }),
      aTransaction({ categoryId: 'dining', amountCents: 10_000 }),
      aTransaction({ categoryId: 'housing', amountCents: 30_000 }),
      aTransaction({ categoryId: 'housing', amountCents: 700, pending: true }),
      aTransaction({ categoryId: 'dining', amountCents: 900, excludedFromRate: true }),
      aTransaction({ categoryId: 'shopping', amountCents: -6400 }),
    ],
  });
  const { rows, spendingCents } = budgetOf(ledger, '2026-11');
  expect(explain(ledger, '2026-11', { today: '2026-11-27' })).toMatchObject({ spendingCents });
  expect(rows.filter(({ actualCents }) => actualCents !== 0)).toMatchObject([
    { categoryId: 'housing', actualCents: 30_000, share: 0.75 },
    { categoryId: 'dining', actualCents: 10_000, share: 0.25 },
    { categoryId: 'shopping', actualCents: -6400, share: 0 },
  ]);
});

test('a plan of 0 is a plan, and null removes it', () => {
  const ledger = aLedger();
  plan(ledger, '2026-11', 'coffee', 0);
  expect(budgetOf(ledger, '2026-11').plannedCents).toBe(0);
  plan(ledger, '2026-11', 'coffee', null);
  expect(budgetOf(ledger, '2026-11').plannedCents).toBeNull();
});

test('only spending is planned, and never below 0', () => {
  expect(() => plan(aLedger(), '2026-11', 'pay', 100)).toThrow('categoryId');
  expect(() => plan(aLedger(), '2026-11', 'coffee', -1)).toThrow('cannot be negative');
});

test('copying takes last month’s amounts across a new year, and leaves other categories alone', () => {
  const ledger = aLedger();
  expect(() => applyEdit(ledger, 'copyLastPlan', { month: '2027-01' })).toThrow('has no plan');
  plan(ledger, '2026-12', 'dining', 20_000);
  plan(ledger, '2027-01', 'coffee', 3000);
  expect(effectOfCopying(ledger, '2027-01')).toBe('adds');
  plan(ledger, '2027-01', 'dining', 5000);
  expect(effectOfCopying(ledger, '2027-01')).toBe('replaces');

  applyEdit(ledger, 'copyLastPlan', { month: '2027-01' });
  expect(planned(ledger, '2027-01')).toEqual({ dining: 20_000, coffee: 3000 });
  expect(planned(ledger, '2026-12')).toEqual({ dining: 20_000 });
  expect(effectOfCopying(ledger, '2027-01')).toBe('nothing');
});

test('a plan converts to a new home currency, and back without loss', () => {
  const ledger = aLedger();
  plan(ledger, '2026-11', 'dining', 10_001);
  applyEdit(ledger, 'editProfile', { homeCurrency: 'CAD' });
  expect(planned(ledger, '2026-11')).toEqual({ dining: 13_961 });
  applyEdit(ledger, 'editProfile', { homeCurrency: 'USD' });
  expect(planned(ledger, '2026-11')).toEqual({ dining: 10_001 });
});

test('the months on offer surround today and reach back to any spending or plan', () => {
  const ledger = aLedger({ transactions: [aTransaction({ date: '2026-03-04' })] });
  plan(ledger, '2026-06', 'dining', 100);
  expect(budgetMonths(ledger, '2026-11-27')).toEqual(['2026-12', '2026-11', '2026-10', '2026-06', '2026-03']);
});
