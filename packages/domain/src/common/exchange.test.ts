import { expect, test } from 'vitest';
import { convert, convertedFrom, convertRow, rateOn, type RateTable } from './exchange';
import { MAX_CENTS } from './money';

const RATES: RateTable = [
  ['2026-01-30', 13562],
  ['2026-02-27', 12500],
  ['2026-03-31', 13939],
];

test.each([
  ['2020-01-01', 13562],
  ['2026-02-26', 13562],
  ['2026-02-27', 12500],
  ['2030-01-01', 13939],
])('%s takes the last rate on or before it, or else the first', (day, rate) => {
  expect(rateOn(RATES, day)?.[1]).toBe(rate);
});

test('a refund converts to the very opposite of its purchase', () => {
  const inCad = (cents: number) => convert(cents, 'USD', 'CAD', '2026-03-01', RATES);
  expect([1002, -1002].map(inCad)).toEqual([1253, -1253]);
  expect(convert(1253, 'CAD', 'USD', '2026-03-01', RATES)).toBe(1002);
});

test('the largest amount still converts to the cent', () => {
  expect(convert(MAX_CENTS - 1, 'USD', 'CAD', '2026-04-01', RATES)).toBe(139_389_999_999);
});

test('a currency without a rate is never taken at par', () => {
  expect(convert(1000, 'EUR', 'USD', '2026-03-01', RATES)).toBeNull();
  expect(convert(1000, 'USD', 'CAD', '2026-03-01', [])).toBeNull();
  expect(convert(1000, 'EUR', 'EUR', '2026-03-01', [])).toBe(1000);
});

test('a rate that the bank gave for a row wins, and the day’s takes it on from the account’s currency', () => {
  const row = (currency: string) => ({
    date: '2026-03-01',
    currency,
    exchange: { currency: 'CAD', rate: 1.5 },
  });
  expect(convertRow(-1000, row('USD'), 'CAD', RATES)).toBe(-1500);
  expect(convertRow(1000, row('USD'), 'USD', RATES)).toBe(1000);
  expect(convertRow(1000, row('EUR'), 'USD', RATES)).toBe(1200);
  expect(['CAD', 'USD', 'EUR'].map((to) => convertedFrom(row('EUR'), to))).toEqual([
    undefined,
    'CAD',
    undefined,
  ]);
});
