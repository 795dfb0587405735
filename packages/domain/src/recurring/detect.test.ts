import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays, addMonths, dayInMonth } from '../common/calendar';
import { Draft } from '../ledger/draft';
import type { Transaction } from '../records/transaction';
import { aLedger, aTransaction } from '../testing/builders';
import { isCharge } from './charges';
import { detectSeries } from './detect';
import { reconcileRecurring } from './reconcile';
import { recurringGroups } from './groups';
import { isOngoing } from './schedule';

type Row = [date: string, cents: number];

function detected(rows: Row[], fields: Partial<Transaction> = {}) {
  const transactions = rows.map(([date, amountCents]) => aTransaction({ date, amountCents, ...fields }));
  const draft = new Draft(aLedger({ transactions }));
  let count = 0;
  reconcileRecurring(draft, detectSeries(transactions.filter(isCharge)), () => `r${count++}`);
  return [...draft.all('recurringCharge')].sort((a, b) => a.nextExpected.localeCompare(b.nextExpected));
}

const brief = (rows: Row[], fields?: Partial<Transaction>) =>
  detected(rows, fields).map((found) => `${found.cadence} ${found.averageCents} ${found.nextExpected}`);
const on = (dates: string[], cents = 1599): Row[] => dates.map((date) => [date, cents]);
const monthly = (day: number, amounts: number[], from = '2026-01'): Row[] =>
  amounts.map((cents, index) => [dayInMonth(addMonths(from, index), day), cents]);
const every = (days: number, amounts: number[]): Row[] =>
  amounts.map((cents, index) => [addDays('2026-01-05', index * days), cents]);
const times = (count: number, cents: number): number[] => Array(count).fill(cents);

describe('the rule', () => {
  test('takes three charges, not two', () => {
    expect(brief(monthly(5, times(3, 1599)))).toEqual(['monthly 1599 2026-04-05']);
    expect(brief(monthly(5, times(2, 1599)))).toEqual([]);
  });

  test('knows weeks and years, and a weekly charge is not also monthly', () => {
    expect(brief(every(7, times(20, 899)))).toEqual(['weekly 899 2026-05-25']);
    expect(brief(on(['2024-03-10', '2025-03-12', '2026-03-10']))).toEqual(['yearly 1599 2027-03-10']);
  });

  test('allows 10% around the average and no more', () => {
    expect(brief(monthly(5, [9000, 11000, 10000]))).toEqual(['monthly 10000 2026-04-05']);
    expect(brief(monthly(5, [8990, 11010, 10000]))).toEqual([]);
  });

  test('allows 3 days and no more', () => {
    expect(brief(on(['2026-01-05', '2026-02-08', '2026-03-05']))).toEqual(['monthly 1599 2026-04-05']);
    expect(brief(on(['2026-01-05', '2026-02-09', '2026-03-09']))).toEqual([]);
  });

  test.each([
    [['2025-12-31', '2026-01-31', '2026-02-28'], '2026-03-31'],
    [['2025-11-30', '2025-12-31', '2026-01-31'], '2026-02-28'],
    [['2025-12-30', '2026-01-30', '2026-02-28'], '2026-03-30'],
    [['2025-12-28', '2026-01-28', '2026-02-28'], '2026-03-28'],
    [['2026-09-30', '2026-10-30', '2026-11-30'], '2026-12-30'],
    [['2024-02-29', '2025-02-28', '2026-02-28', '2027-02-28'], '2028-02-29'],
  ])('follows the calendar: %j, then %s', (dates, nextExpected) => {
    expect(detected(on(dates))).toMatchObject([{ nextExpected }]);
  });

  test.each<[string, Partial<Transaction>]>([
    ['transfers', { categoryId: 'transfer' }],
    ['pay', { categoryId: 'pay', amountCents: -200000 }],
    ['refunds', { amountCents: -1599 }],
    ['payments to an unlinked card', { categoryId: 'debt', reason: 'unlinked_card' }],
    ['a mortgage', { categoryId: 'housing', reason: 'loan_payment' }],
    ['cash', { categoryId: 'other', reason: 'cash' }],
    ['pending rows', { pending: true }],
    ['rows with no payee', { payeeKey: undefined }],
  ])('leaves out %s', (_name, fields) => {
    expect(brief(monthly(5, times(6, 1599)), fields)).toEqual([]);
  });
});

describe('one subscription', () => {
  test('goes on through a new price, from its first charge at that price', () => {
    expect(brief(monthly(5, [...times(4, 999), 1399]))).toEqual(['monthly 1132 2026-06-05']);
    expect(brief(monthly(5, [...times(4, 999), ...times(4, 1399)]))).toEqual(['monthly 1399 2026-09-05']);
  });

  test('goes on through a missing month, and a long pause', () => {
    const before = monthly(5, times(3, 999));
    expect(brief([...before, ['2026-05-05', 999]])).toEqual(['monthly 999 2026-06-05']);
    expect(brief([...before, ...monthly(20, times(3, 999), '2026-09')])).toEqual(['monthly 999 2026-12-20']);
  });

  test('may be a bill that follows the seasons', () => {
    const bills = monthly(12, [14210, 13880, 13120, 10450, 7900, 6120, 6480, 8830]);
    expect(brief(bills, { categoryId: 'bills' })).toEqual(['monthly 7143 2026-09-12']);
  });

  test('stays one through a bill’s widest swings', () => {
    const bills = monthly(12, [7000, 7200, 6900, 16400, 6800, 15000, 15200, 14900]);
    expect(brief(bills, { categoryId: 'bills' })).toEqual(['monthly 15033 2026-09-12']);
  });

  test('may be a weekly box of groceries', () => {
    expect(brief(every(7, [6999, 6999, 7299, 6999]), { categoryId: 'groceries' })).toHaveLength(1);
  });

  test('stands out of a payee’s other purchases, however many', () => {
    for (const days of [9, 1, 0.25]) {
      const purchases = every(
        days,
        Array.from({ length: 180 / days }, (_, n) => 500 + ((n * 7919) % 9001)),
      );
      expect(brief([...purchases, ...monthly(14, times(6, 1499))])).toEqual(['monthly 1499 2026-07-14']);
    }
  });

  test('may be a membership amid restaurant orders', () => {
    const orders = every(
      5,
      Array.from({ length: 36 }, (_, n) => 2000 + ((n * 7919) % 3001)),
    );
    const rows = [...orders, ...monthly(14, times(6, 999))];
    expect(brief(rows, { categoryId: 'dining' })).toEqual(['monthly 999 2026-07-14']);
  });

  test.each(['dining', 'groceries', 'shopping', 'bills'] as const)(
    'takes three charges amid ordinary orders in %s, and no order for a fourth',
    (categoryId) => {
      const orders = every(
        4,
        Array.from({ length: 24 }, (_, n) => 2500 + ((n * 7919) % 3001)),
      );
      const rows: Row[] = [
        ...orders,
        ...on(['2026-01-14', '2026-02-16', '2026-03-14']),
        ['2026-04-14', 2140],
      ];
      expect(brief(rows, { categoryId })).toEqual(['monthly 1599 2026-04-14']);
    },
  );

  test('takes a new price amid orders once it has come twice', () => {
    const orders = every(
      4,
      Array.from({ length: 40 }, (_, n) => 2500 + ((n * 7919) % 3001)),
    );
    expect(brief([...orders, ...monthly(14, [1599, 1599, 1599, 1899, 1899])])).toEqual([
      'monthly 1799 2026-06-14',
    ]);
  });

  test('is no longer coming once it is long overdue', () => {
    const [found] = detected(monthly(5, times(3, 999)));
    expect(isOngoing(found!, '2026-04-20')).toBe(true);
    expect(isOngoing(found!, '2026-06-01')).toBe(false);
  });
});

describe('two subscriptions at one payee stay apart', () => {
  test('at close prices on the same day', () => {
    expect(brief([...monthly(5, times(4, 999)), ...monthly(5, times(4, 1049))]).sort()).toEqual([
      'monthly 1049 2026-05-05',
      'monthly 999 2026-05-05',
    ]);
  });

  test('at the same price on different days', () => {
    expect(brief([...monthly(3, times(4, 999)), ...monthly(17, times(4, 999))])).toEqual([
      'monthly 999 2026-05-03',
      'monthly 999 2026-05-17',
    ]);
  });

  test('when one ends and the other goes on', () => {
    expect(brief([...monthly(5, times(4, 999)), ...monthly(6, times(8, 1099))])).toEqual([
      'monthly 999 2026-05-05',
      'monthly 1099 2026-09-06',
    ]);
  });

  test('when both are bills that vary', () => {
    const rows = [...monthly(5, [8000, 8200, 7900, 8100]), ...monthly(6, [15000, 15500, 14800, 15100])];
    expect(brief(rows, { categoryId: 'bills' })).toEqual([
      'monthly 8067 2026-05-05',
      'monthly 15133 2026-05-06',
    ]);
  });

  test('at different cadences', () => {
    const rows = [
      ...monthly(5, times(30, 299), '2024-01'),
      ...on(['2024-02-20', '2025-02-20', '2026-02-20']),
    ];
    expect(brief(rows)).toEqual(['monthly 299 2026-07-05', 'yearly 1599 2027-02-20']);
  });
});

describe.each(['confirmed', 'ignored'] as const)('a subscription that was %s', (status) => {
  /** Answers three charges of "Zorbex Dayton", then reads them and some later ones with other fields. */
  function readAgain(fields: Partial<Transaction>, later: Row[] = []) {
    const rows = [...monthly(5, times(3, 1599)), ...later];
    const transactions = rows.map(([date, amountCents], index) =>
      aTransaction({ id: `t${index}`, date, amountCents, payee: 'Zorbex', ...fields }),
    );
    const [stored] = detected(rows.slice(0, 3), { payee: 'Zorbex Dayton' });
    const draft = new Draft(aLedger({ transactions }));
    draft.put('recurringCharge', { ...stored!, lastTransactionId: 't2', status });
    reconcileRecurring(draft, detectSeries(transactions.filter(isCharge)), () => 'new');
    return draft;
  }
  const recordsOf = (draft: Draft) => draft.all('recurringCharge');

  test('holds when its payee is named otherwise', () => {
    expect(recordsOf(readAgain({}, [['2026-04-05', 1599]]))).toMatchObject([
      { id: 'r0', status, payee: 'Zorbex', nextExpected: '2026-05-05' },
    ]);
  });

  test('holds, and stays listed, when its wording no longer names anyone', () => {
    const draft = readAgain({ payeeKey: undefined });
    expect(recurringGroups(draft, '2026-03-20')).toMatchObject([{ group: status, charges: [{ id: 'r0' }] }]);
  });

  test('holds when its charges are now taken for transfers', () => {
    expect(recordsOf(readAgain({ categoryId: 'transfer' }))).toMatchObject([{ id: 'r0', status }]);
  });

  test('goes on when its charges are now taken for a loan’s', () => {
    const draft = readAgain({ categoryId: 'housing', reason: 'loan_payment' }, [['2026-04-05', 1599]]);
    expect(recordsOf(draft)).toMatchObject([{ id: 'r0', status, nextExpected: '2026-05-05' }]);
  });

  test('is known under its new name in a run that lacks its last charge', () => {
    const draft = readAgain({}, monthly(20, times(3, 1599), '2026-06'));
    const later = draft.all('transaction').filter(({ date }) => date > '2026-06');
    draft.put('recurringCharge', { ...recordsOf(draft)[0]!, payeeKey: 'old', lastTransactionId: 't2' });
    reconcileRecurring(draft, detectSeries(later), () => 'new');
    expect(recordsOf(draft)).toMatchObject([{ id: 'r0', status, lastDate: '2026-08-20' }]);
  });
});

describe('habits are not subscriptions', () => {
  test.each([1, 2, 3, 4, 14])('one price every %i days', (days) => {
    for (const categoryId of ['coffee', 'other'] as const) {
      expect(brief(every(days, times(60, 485)), { categoryId })).toEqual([]);
    }
  });

  const visits = (gap: fc.Arbitrary<number>, price: fc.Arbitrary<number>) =>
    fc.array(fc.tuple(fc.noBias(gap), fc.noBias(price)), { minLength: 20, maxLength: 150 }).map((steps) => {
      let date = '2025-01-01';
      return steps.map(([days, cents]): Row => [(date = addDays(date, days)), cents]);
    });

  test.each([
    ['coffee', visits(fc.integer({ min: 0, max: 3 }), fc.constantFrom(245, 310, 485, 520, 795))],
    ['groceries', visits(fc.integer({ min: 2, max: 12 }), fc.integer({ min: 4000, max: 16000 }))],
    ['groceries', visits(fc.constant(7), fc.integer({ min: 6000, max: 14000 }))],
    ['dining', visits(fc.integer({ min: 3, max: 35 }), fc.integer({ min: 1800, max: 3200 }))],
    ['transport', visits(fc.integer({ min: 1, max: 14 }), fc.integer({ min: 900, max: 3500 }))],
    ['transport', visits(fc.integer({ min: 4, max: 60 }), fc.integer({ min: 3800, max: 6200 }))],
    ['shopping', visits(fc.integer({ min: 15, max: 60 }), fc.integer({ min: 2500, max: 14000 }))],
    ['shopping', visits(fc.integer({ min: 0, max: 20 }), fc.integer({ min: 500, max: 12000 }))],
  ] as const)('irregular %s (%#)', (categoryId, habit) => {
    const found = fc.sample(habit, { seed: 1, numRuns: 200 }).flatMap((rows) => brief(rows, { categoryId }));
    expect(found).toEqual([]);
  });
});
