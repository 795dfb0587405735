import { describe, expect, it } from 'vitest';
import type { Account } from '../records/banking';
import type { Transaction } from '../records/transaction';
import { aLedger, anAccount, aTransaction } from '../testing/builders';
import { explain } from './explain';

const paidOn = (days: string) =>
  days.split(' ').map((day) =>
    aTransaction({
      date: `2026-${day}`,
      amountCents: -200_000,
      categoryId: 'pay',
      reason: 'pay',
      payee: 'Northwind',
    }),
  );

function shownOn(
  today: string,
  transactions: Transaction[],
  month = today.slice(0, 7),
  more: Account[] = [],
) {
  const accounts = [anAccount({ coverage: [{ from: '2026-01-01', to: today }] }), ...more];
  return explain(aLedger({ accounts, transactions }), month, { today });
}
const notesOfKind = (kind: string, ...args: Parameters<typeof shownOn>) =>
  shownOn(...args).notes.filter((note) => note.kind === kind);

describe('regular pay', () => {
  it.each([
    ['weekly', '10-16 10-23 10-30', ['11-06', '11-13', '11-20', '11-27']],
    ['every two weeks', '09-25 10-09 10-23', ['11-06', '11-20']],
    ['twice a month', '08-14 08-31 09-15 09-30 10-15 10-30', ['11-15', '11-30']],
    ['monthly', '08-25 09-25 10-23', ['11-25']],
    ['on the 1st, paid early for a Sunday', '09-01 10-01 10-30', []],
    ['that has stopped', '08-28 09-11 09-25', []],
    ['without a rhythm', '08-03 08-05 09-20 10-30', []],
  ])('%s', (_, history, expected) => {
    const dates = notesOfKind('pay_expected', '2026-11-03', paidOn(history)).flatMap((note) =>
      'dates' in note ? note.dates : [],
    );
    expect(dates).toEqual(expected.map((day) => `2026-${day}`));
  });

  it('excuses a negative rate only when the pay would cover the spending', () => {
    const withRent = (amountCents: number) =>
      shownOn('2026-11-03', [
        ...paidOn('09-25 10-09 10-23'),
        aTransaction({ date: '2026-11-01', amountCents }),
      ]);
    expect(withRent(150_000)).toMatchObject({ rate: null, awaitsPay: true, lastMonthRate: 100 });
    expect(withRent(450_000).awaitsPay).toBe(false);
  });

  it('says when income fell from a month with an extra payday', () => {
    const spent = aTransaction({ date: '2026-10-05', amountCents: 300_000 });
    const { causes } = shownOn('2026-12-03', [spent, ...paidOn('10-02 10-16 10-30 11-13 11-27')], '2026-11');
    expect(causes.find(({ of }) => of === 'income')?.followsExtraPayday).toBe(true);
  });

  it('notices an extra and a missing payday, and nothing in a usual month', () => {
    const fortnightly = paidOn('09-04 09-18 10-02 10-16 10-30');
    expect(notesOfKind('paydays', '2026-11-03', fortnightly, '2026-10')).toMatchObject([
      { count: 3, usualCount: 2 },
    ]);
    expect(notesOfKind('paydays', '2026-11-03', fortnightly, '2026-09')).toEqual([]);
    expect(notesOfKind('paydays', '2026-11-03', fortnightly)).toEqual([]);
    expect(notesOfKind('paydays', '2026-11-03', paidOn('07-10 08-10 09-10'), '2026-10')).toMatchObject([
      { count: 0 },
    ]);
  });
});

describe('what to know', () => {
  it('says where last month stood on the same day', () => {
    const spent = (date: string) => aTransaction({ date, amountCents: 50_000 });
    expect(
      notesOfKind('running', '2026-11-10', [...paidOn('10-01'), spent('2026-10-10'), spent('2026-10-11')]),
    ).toEqual([{ kind: 'running', lastMonth: { day: '2026-10-10', rate: 75, keptCents: 150_000 } }]);
  });

  it('names the days that an account lacks, unless it is closed or only a weekend behind', () => {
    const missing = (fields: Partial<Account>) =>
      notesOfKind('missing_data', '2026-11-27', [], '2026-11', [anAccount({ id: 'card', ...fields })]);
    const until = (to: string) => [{ from: '2026-10-01', to }];
    expect(missing({ coverage: until('2026-11-12') })).toEqual([
      { kind: 'missing_data', accountIds: ['card'], gaps: [{ from: '2026-11-13', to: '2026-11-27' }] },
    ]);
    expect(missing({ coverage: until('2026-11-12'), closed: true })).toEqual([]);
    expect(missing({ coverage: until('2026-11-25') })).toEqual([]);
  });

  it('points out payments to a card that is not linked, and converted amounts', () => {
    const { notes } = shownOn(
      '2026-12-05',
      [
        aTransaction({ amountCents: 30_000, categoryId: 'debt', reason: 'unlinked_card' }),
        aTransaction({ date: '2026-11-20', currency: 'CAD' }),
      ],
      '2026-11',
    );
    expect(notes).toMatchObject([
      { kind: 'unlinked_card', cents: 30_000 },
      { kind: 'converted', currency: 'CAD', count: 1, cadPerUsd: 1.396, rateDay: '2026-10-30', ageDays: 21 },
    ]);
  });
});

const rentOn = (days: string) =>
  days.split(' ').map((day) =>
    aTransaction({
      id: day,
      date: `2026-${day}`,
      amountCents: 90_000,
      categoryId: 'housing',
      payee: 'Maple',
    }),
  );
const PAID_MONTHLY = '05-10 06-10 07-10 08-10 09-10 10-10';

describe('a regular row', () => {
  it.each([
    [
      'early',
      '06-01 07-01 07-31 09-01 10-01',
      '2026-07',
      '2026-08',
      { transactionId: '07-31', monthShift: 1 },
    ],
    [
      'late',
      '05-30 06-30 08-01 08-30 09-30',
      '2026-08',
      '2026-07',
      { transactionId: '08-01', monthShift: -1 },
    ],
  ] as const)('that came %s offers the same move from both months', (_, days, twice, never, move) => {
    const rows = [...paidOn(PAID_MONTHLY), ...rentOn(days)];
    expect(notesOfKind('bills', '2026-10-20', rows, twice)).toMatchObject([{ count: 2, move }]);
    expect(notesOfKind('bills', '2026-10-20', rows, never)).toMatchObject([{ count: 0, move }]);
    const moved = rows.map((row) =>
      row.id === move.transactionId ? { ...row, monthShift: move.monthShift } : row,
    );
    for (const month of [twice, never]) expect(notesOfKind('bills', '2026-10-20', moved, month)).toEqual([]);
  });

  it('offers no move for a third fortnightly pay', () => {
    const [note] = notesOfKind('paydays', '2026-11-03', paidOn('09-04 09-18 10-02 10-16 10-30'), '2026-10');
    expect(note).toMatchObject({ count: 3, move: undefined });
  });
});

describe('an unusual payment', () => {
  const usual = () => [...paidOn(PAID_MONTHLY), ...rentOn('05-01 06-01 07-01 08-01 09-01 10-01')];
  const tax = (date: string, amountCents: number) => aTransaction({ date, amountCents, payee: 'County' });
  const unusual = (period: string, ...more: Transaction[]) =>
    notesOfKind('unusual', '2026-11-03', [...usual(), ...more], period);

  it('is named with the rate without it, in its month and in its year', () => {
    expect(unusual('2026-08', tax('2026-08-20', 300_000), tax('2025-08-18', 280_000))).toMatchObject([
      { cents: 300_000, rateWithout: 55, yearBefore: { cents: 280_000 } },
    ]);
    expect(unusual('2026-05--2026-10', tax('2026-08-20', 300_000))).toMatchObject([{ rateWithout: 55 }]);
  });

  it('can be income tax, which comes off income', () => {
    const owed = aTransaction({
      date: '2026-08-20',
      amountCents: 100_000,
      payee: 'IRS',
      categoryId: 'other_income',
    });
    expect(unusual('2026-08', owed)).toMatchObject([{ cents: 100_000, rateWithout: 55 }]);
  });

  it('is part of a year when it comes every year', () => {
    expect(unusual('2026-05--2026-10', tax('2026-08-20', 300_000), tax('2025-08-18', 280_000))).toEqual([]);
  });

  it('is not rent, a payment under a quarter of the income, or one that came back', () => {
    expect(unusual('2026-08', tax('2026-08-20', 49_999))).toEqual([]);
    expect(unusual('2026-08', tax('2026-08-20', 300_000), tax('2026-08-25', -300_000))).toEqual([]);
  });
});

it('does not net converted pay against converted bills', () => {
  const abroad = [
    aTransaction({ amountCents: -139_600, categoryId: 'pay', currency: 'CAD' }),
    aTransaction({ amountCents: 13_960, currency: 'CAD' }),
  ];
  expect(notesOfKind('converted', '2026-11-27', abroad)).toMatchObject([
    { place: 'income', cents: 100_000 },
    { place: 'spending', cents: 10_000 },
  ]);
});
