import { expect, test } from 'vitest';
import type { Transaction } from '../records/transaction';
import { aLedger, aProfile, aTransaction } from '../testing/builders';
import { newlyOver, type BankNews } from './rules';
import { amountAlert } from './wording';

const OVER_100 = { cents: 10_000, currency: 'USD' };
const row = (id: string, amountCents: number, more: Partial<Transaction> = {}) =>
  aTransaction({ id, amountCents, date: '2026-11-26', ...more });

function alerted(news: Partial<BankNews>, before: Transaction[] = [], toldIds = before.map(({ id }) => id)) {
  const whole = { added: [], revised: [], removedIds: [], ...news };
  return newlyOver(aLedger({ transactions: before }), whole, OVER_100, new Set(toldIds)).map(({ id }) => id);
}

test('takes money in or out that is over the amount in its currency, largest first', () => {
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
  expect(alerted({ added: [sent] }, [received], [])).toEqual(['out']);
});

test('many at once become one message, in both languages', () => {
  const rows = [1, 2, 3, 4, 5].map((index) => row(`r${index}`, 123_456));
  const only = amountAlert(aProfile(), rows, OVER_100);
  expect(only.title.en).toBe('5 transactions over $100.00');
  expect(only.body['fr-CA']).toMatch(
    /^Corner Shop\s: sortie de 1\s234,56\s\$ le 26 novembre\.\n.*\n.*\nEt 2 de plus\.$/,
  );
});
