import fc from 'fast-check';
import { expect, it } from 'vitest';
import { sumOf } from '../common/money';
import { countedMonth, type BankRow, type Transaction } from '../records/transaction';
import { reviseRow } from './revision';
import { aTransaction } from '../testing/builders';

const posted = (amountCents: number, date = '2026-11-12'): BankRow => ({
  date,
  amountCents,
  currency: 'USD',
  description: 'CORNER SHOP 0042',
});
const splitInto = (cents: number[], more: Partial<Transaction> = {}) =>
  aTransaction({
    pending: true,
    amountCents: sumOf(cents, (each) => each),
    splits: cents.map((amountCents) => ({ categoryId: 'dining', amountCents })),
    ...more,
  });
const centsOf = (parts?: { amountCents: number }[]) => parts?.map(({ amountCents }) => amountCents);

it('keeps the id and every edit when a pending row posts', () => {
  const edits = {
    notes: 'Lunch',
    excludedFromRate: true,
    contextId: 'joint',
    reason: 'user',
    monthShift: 1,
  } as const;
  const pending = splitInto([600, 400], edits);
  expect(reviseRow(pending, posted(1000))).toEqual({ ...pending, ...posted(1000), pending: undefined });
});

it.each([
  ['a tip goes to the largest line', [4000, 6000], 11_500, [4000, 7500]],
  ['so does a smaller bill', [4000, 6000], 7000, [4000, 3000]],
  ['the largest line of money in is the most negative', [-9000, 1000], -8500, [-9500, 1000]],
  ['a hold far above the purchase shrinks every line', [4000, 6000], 3001, [1200, 1801]],
  ['the largest line is never left empty', [4000, 6000], 4000, [1600, 2400]],
])('%s', (_, lines, amountCents, expected) => {
  expect(centsOf(reviseRow(splitInto(lines), posted(amountCents)).splits)).toEqual(expected);
});

it('shrinks allocations to fit, last first, and never grows them', () => {
  const allocations = [
    { goalId: 'trip', amountCents: 600 },
    { goalId: 'home', amountCents: 400 },
    { contextId: 'joint' as const, amountCents: 900 },
  ];
  const after = (cents: number) =>
    centsOf(reviseRow(aTransaction({ allocations }), posted(cents)).allocations);
  expect([1200, 700, 500, 0].map(after)).toEqual([[600, 400, 900], [600, 100, 700], [500, 500], undefined]);
});

it.each([
  [1, '2026-11-01', '2026-11'],
  [-1, '2026-10-30', '2026-09'],
  [1, '2026-10-30', '2026-11'],
  [undefined, '2026-11-01', '2026-11'],
] as const)('with a shift of %s, October 31 moved to %s counts in %s', (monthShift, date, month) => {
  expect(countedMonth(reviseRow(aTransaction({ date: '2026-10-31', monthShift }), posted(1000, date)))).toBe(
    month,
  );
});

it('always leaves lines that sum to the new amount, and no purchase line turned into a refund', () => {
  const size = fc.integer({ min: 1, max: 10_000_000 });
  const property = fc.property(fc.array(size, { minLength: 2, maxLength: 6 }), size, (lines, amountCents) => {
    const after = centsOf(reviseRow(splitInto(lines), posted(amountCents)).splits)!;
    expect(sumOf(after, (cents) => cents)).toBe(amountCents);
    expect(Math.min(...after)).toBeGreaterThanOrEqual(0);
  });
  fc.assert(property, { seed: 4, numRuns: 300 });
});
