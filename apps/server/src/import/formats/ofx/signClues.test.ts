import { expect, test } from 'vitest';
import { ofxOf, read } from '../testing';

/** From rows such as `DEBIT 5 ALDI`, the amounts with money in positive, or that the sign is asked. */
function outcome(rows, type = 'CHECKING', answers = {}) {
  const parts = rows.map((row) => row.split(' '));
  const kinds = parts.map(([kind]) => kind);
  const entries = parts.map(([, dollars, ...name]) => [
    '2026-11-02',
    Number(dollars),
    name.join(' ') || 'SHOP',
  ]);
  const file = ofxOf(entries, { type, balance: 7 }).replaceAll('OTHER', () => kinds.shift());
  const [statement] = read(file, undefined, answers);
  expect(statement.balance?.cents).toBe(700);
  return statement.signDoubt ? 'asks' : statement.rows.map(({ amountCents }) => -amountCents / 100);
}

test.each([
  ['three unsigned debits are money out', ['DEBIT 1', 'POS 2', 'CHECK 3', 'CREDIT 9'], [-1, -2, -3, 9]],
  ['a debit and a credit that are both turned around', ['DEBIT 1', 'CREDIT -9'], [-1, 9]],
  ['a refund typed as a debit keeps its sign', ['DEBIT 1', 'DEBIT -2'], [1, -2]],
  ['so does one among rows of no clear type', ['POS 1', 'OTHER -2', 'XFER -3'], [1, -2, -3]],
  ['so does one that is worded as a refund', ['DEBIT 1 ALDI REFUND', 'CREDIT 9'], [1, 9]],
  ['deposits alone are money in', ['CREDIT 9', 'INT 1', 'XFER 5'], [9, 1, 5]],
  ['one unsigned debit could be a refund', ['DEBIT 1', 'CREDIT 9'], 'asks'],
  ['so could two', ['DEBIT 1', 'POS 2'], 'asks'],
])('%s', (_, rows, expected) => {
  expect(outcome(rows)).toEqual(expected);
});

test('the answer turns the debits and leaves the credits', () => {
  const rows = ['DEBIT 1', 'CREDIT 9'];
  expect(outcome(rows, 'CHECKING', { purchaseSign: 'positive' })).toEqual([-1, 9]);
  expect(outcome(rows, 'CHECKING', { purchaseSign: 'negative' })).toEqual([1, 9]);
});

test('a card’s unsigned payment is money in', () => {
  expect(outcome(['DEBIT 1', 'DEBIT 2', 'DEBIT 3', 'PAYMENT 9'], 'CARD')).toEqual([-1, -2, -3, 9]);
});

test('a card whose payment is negative is asked about', () => {
  expect(outcome(['OTHER 1', 'OTHER 2', 'OTHER -9 PAYMENT THANK YOU'], 'CARD')).toBe('asks');
});

test('an unsigned transfer that could go either way is refused', () => {
  expect(() => outcome(['DEBIT 1', 'DEBIT 2', 'DEBIT 3', 'XFER 9'])).toThrow('Line 5: nothing says');
});
