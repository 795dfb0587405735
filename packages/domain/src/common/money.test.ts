import { expect, test } from 'vitest';
import { MAX_CENTS, roundedRatio, toDecimal } from './money';

test.each([
  [5, 10, 1],
  [-5, 10, -1],
  [25, 10, 3],
  [14, 10, 1],
  [-4, 10, 0],
  [0, 7, 0],
])('%i / %i rounds half away from zero to %i, and never to −0', (top, bottom, expected) => {
  expect(roundedRatio(top, bottom)).toBe(expected);
});

test('a decimal keeps its sign and both places', () => {
  expect([0, 5, -5, -1234, 100, MAX_CENTS].map(toDecimal)).toEqual([
    '0.00',
    '0.05',
    '-0.05',
    '-12.34',
    '1.00',
    '1000000000.00',
  ]);
});
