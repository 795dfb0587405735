import { expect, test } from 'vitest';
import { aGoal, aLedger } from '../testing/builders';
import { paceOf } from './pace';
import { progressIn } from './progress';

const ledger = aLedger();
const usual = { incomeCents: 500_000, keptCents: 70_000 };
const pace = (fields: object, month: object | undefined) =>
  paceOf(ledger, progressIn(ledger)(aGoal({ startingCents: 10_000, ...fields })), '2026-11-27', month);

test.each([
  ['2027-05-27', 15_000],
  ['2027-06-30', 12_900],
  ['2026-11-28', 90_000],
])('$900 by %s takes %i cents a month', (targetDate, monthlyCents) => {
  expect(pace({ targetDate }, usual)).toEqual({ monthlyCents, keptCents: 70_000 });
});

test('a goal without a date, past it, reached or archived has no pace', () => {
  const targetDate = '2027-05-27';
  const goals = [
    {},
    { targetDate: '2026-11-26' },
    { targetDate, startingCents: 100_000 },
    { targetDate, archived: true },
  ];
  expect(goals.map((fields) => pace(fields, usual))).toEqual(goals.map(() => undefined));
});

test('Kept is in the goal’s currency, and unknown without a whole month of income', () => {
  const targetDate = '2027-05-27';
  expect(pace({ targetDate, currency: 'CAD' }, usual)?.keptCents).toBeGreaterThan(90_000);
  expect(pace({ targetDate }, undefined)?.keptCents).toBeUndefined();
  expect(pace({ targetDate }, { incomeCents: 0, keptCents: -900 })?.keptCents).toBeUndefined();
});
