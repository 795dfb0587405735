import { expect, test } from 'vitest';
import type { Transaction } from '../records/transaction';
import { aLedger, aProfile, aTransaction } from '../testing/builders';
import { newlyOver, type BankNews } from './rules';
import { amountAlerts } from './wording';

const row = (id: string, amountCents: number, more: Partial<Transaction> = {}) =>
  aTransaction({ id, amountCents, date: '2026-11-26', ...more });

function alerted(news: Partial<BankNews>, before: Transaction[] = []) {
  const whole = { added: [], revised: [], removedIds: [], ...news };
  return newlyOver(aLedger({ transactions: before }), whole, 10_000, '2026-11-27').map(({ id }) => id);
}

test('takes money in or out that is over the amount in the home currency, largest first', () => {
  const cad = { currency: 'CAD' };
  const added = [
    row('equal', 10_000),
    row('out', 10_001),
    row('in', -50_000),
    row('under', 14_000, cad),
    row('cad', 15_000, cad),
  ];
  expect(alerted({ added })).toEqual(['in', 'cad', 'out']);
});

test('old rows are history', () => {
  expect(alerted({ added: [row('old', 20_000, { date: '2026-11-01' })] })).toEqual([]);
});

test('pending and then posted is one alert, with or without a shared id', () => {
  const pending = row('a', 20_000, { pending: true });
  expect(alerted({ added: [pending] })).toEqual(['a']);
  expect(alerted({ revised: [row('a', 23_000)] }, [pending])).toEqual([]);
  expect(alerted({ added: [row('b', 23_000), row('c', 23_000)], removedIds: ['a'] }, [pending])).toEqual([
    'c',
  ]);
});

test('a tip that takes a row over the amount alerts when it posts', () => {
  expect(alerted({ revised: [row('a', 11_000)] }, [row('a', 9500, { pending: true })])).toEqual(['a']);
});

test('a transfer’s two rows are one alert', () => {
  const [sent, received] = [row('out', 50_000, { twinId: 'in' }), row('in', -50_000, { twinId: 'out' })];
  expect(alerted({ added: [received, sent] })).toEqual(['out']);
  expect(alerted({ added: [sent] }, [received])).toEqual([]);
});

test('many at once become one message, in both languages', () => {
  const rows = [1, 2, 3, 4, 5].map((index) => row(`r${index}`, 123_456));
  const [only, ...others] = amountAlerts(aProfile(), rows, 10_000);
  expect(others).toEqual([]);
  expect(only.title.en).toBe('5 transactions over $100.00');
  expect(only.body['fr-CA']).toMatch(
    /^Corner Shop\s: sortie de 1\s234,56\s\$ le 26 novembre\.\n.*\n.*\nEt 2 de plus\.$/,
  );
});
