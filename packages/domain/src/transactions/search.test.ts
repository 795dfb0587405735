import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays } from '../common/calendar';
import { newestFirst } from '../ledger/ledger';
import { findTransactions, type Filters } from './search';
import { aLedger, applyEdit, aTransaction } from '../testing/builders';

const sampleLedger = () =>
  aLedger({
    transactions: [
      aTransaction({
        id: 'joes',
        payee: 'Trader Joe’s',
        amountCents: 8216,
        description: 'TRADER JOE S #552',
      }),
      aTransaction({
        id: 'cafe',
        payee: 'Café Dépôt',
        amountCents: 485,
        categoryId: 'coffee',
        accountId: 'visa',
      }),
      aTransaction({
        id: 'rent',
        payee: 'Oak Lofts',
        amountCents: 123_456,
        date: '2026-10-31',
        monthShift: 1,
      }),
      aTransaction({ id: 'refund', payee: 'Route 82 Diner', amountCents: -6400, date: '2026-10-02' }),
      aTransaction({ id: 'gift', amountCents: 8290, notes: 'Fête de Zoé (50%)', contextId: 'business' }),
      aTransaction({
        id: 'split',
        payee: 'Costco',
        amountCents: 12_000,
        allocations: [{ contextId: 'joint', amountCents: 12_000 }],
        splits: [
          { categoryId: 'groceries', amountCents: 9025 },
          { categoryId: 'coffee', amountCents: 2975 },
        ],
      }),
    ],
  });
const find = (filters: Filters, ledger = sampleLedger()) =>
  findTransactions(ledger, filters)
    .map(({ id }) => id)
    .sort();

describe('search', () => {
  it.each([
    ['CAFE depot', ['cafe']],
    ['dépôt  café ', ['cafe']],
    ["trader joe's", ['joes']],
    ['joes', ['joes']],
    ['#552', ['joes']],
    ['zoe', ['gift']],
    ['(50%', ['gift']],
    ['.*', []],
    ['cafe lofts', []],
    ['82.16', ['joes']],
    ['82,16', ['joes']],
    ['82,16\u00a0$', ['joes']],
    ['-$82.16', ['joes']],
    ['82.1', ['joes']],
    ['82.', ['gift', 'joes']],
    ['$82', ['gift', 'joes']],
    ['$ 82', ['gift', 'joes']],
    ['82', ['gift', 'joes', 'refund']],
    ['1 234,56', ['rent']],
    ['1\u202f234,56 $', ['rent']],
    ['$1,234.56', ['rent']],
    ['1.234,56', ['rent']],
    ['1,234', ['rent']],
    ['1234.5', ['rent']],
    ['+64', ['refund']],
    ['29.75', ['split']],
    ['trader 82', ['joes']],
    ['traderjoes', ['joes']],
    ['cafedepot', ['cafe']],
    ['coffee', ['cafe', 'split']],
    ['costco grocer', ['split']],
  ])('for “%s” finds %j', (text, ids) => {
    expect(find({ text })).toEqual(ids);
  });

  it.each(['', '  ', '$'])('for “%s” hides nothing', (text) => {
    expect(find({ text })).toHaveLength(6);
  });

  it('sees a note as soon as it is written', () => {
    const ledger = sampleLedger();
    expect(find({ text: 'picnic' }, ledger)).toEqual([]);
    applyEdit(ledger, 'editTransaction', { id: 'joes', notes: 'Picnic' });
    expect(find({ text: 'picnic' }, ledger)).toEqual(['joes']);
  });
});

it.each<[Filters, string[]]>([
  [{ accountId: 'visa' }, ['cafe']],
  [{ categoryId: 'coffee' }, ['cafe', 'split']],
  [{ categoryId: 'shopping' }, ['gift', 'joes', 'refund', 'rent']],
  [{ month: '2026-10' }, ['refund']],
  [{ month: '2026-11', text: 'oak' }, ['rent']],
  [{ contextId: 'joint' }, ['split']],
  [{ contextId: 'business' }, ['gift']],
  [{ contextId: 'personal' }, ['cafe', 'joes', 'refund', 'rent']],
  [{ categoryId: 'coffee', accountId: 'checking' }, ['split']],
])('the filters %j leave %j', (filters, ids) => {
  expect(find(filters)).toEqual(ids);
});

it('leaves out months that are still arriving', () => {
  expect(findTransactions(sampleLedger(), { text: 'diner' }, { wholeFrom: '2026-11' })).toEqual([]);
});

it('gives the newest rows by date at any limit, whatever months they count in', () => {
  const row = fc.record({
    date: fc.nat(200).map((days) => addDays('2026-03-01', days)),
    monthShift: fc.constantFrom(undefined, 1, -1),
  });
  const property = fc.property(fc.array(row, { maxLength: 30 }), fc.nat(12), (fields, limit) => {
    const transactions = fields.map((each) => aTransaction(each));
    expect(findTransactions(aLedger({ transactions }), {}, { limit })).toEqual(
      transactions.sort(newestFirst).slice(0, limit),
    );
  });
  fc.assert(property, { seed: 8, numRuns: 300 });
});
