import { describe, expect, it } from 'vitest';
import { monthsEndingWith } from '../common/calendar';
import type { Account } from '../records/banking';
import type { Transaction } from '../records/transaction';
import { aLedger, anAccount, applyEdit, aTransaction } from '../testing/builders';
import { explain } from './explain';
import { keptGroups } from './kept';
import { calendarYears, leadingMonth, periodAfterImport, recentPeriod } from './offered';
import { usualMonth } from './usual';

const pay = (date: string, dollars = 2000, payee = 'Northwind') =>
  aTransaction({ date, amountCents: -dollars * 100, categoryId: 'pay', reason: 'pay', payee });
const spend = (date: string, dollars: number, fields: Partial<Transaction> = {}) =>
  aTransaction({ date, amountCents: dollars * 100, ...fields });
const MONTHS = monthsEndingWith('2027-01', 25);

/** Paid on the 10th and the 25th, with rent on a day of its own. */
const salaried = (rentDay = '01') =>
  MONTHS.flatMap((month) => [
    pay(`${month}-10`),
    pay(`${month}-25`),
    spend(`${month}-${rentDay}`, 1500, { categoryId: 'housing', payee: 'Maple' }),
    spend(`${month}-04`, 600),
    spend(`${month}-20`, 900, { categoryId: 'groceries', payee: 'Kroger' }),
  ]);

function ledgerOf(rows: Transaction[], to: string, from = '2025-01-01', others: Account[] = []) {
  const accounts = [anAccount({ coverage: [{ from, to }] }), ...others];
  return aLedger({ accounts, transactions: rows.filter(({ date }) => from <= date && date <= to) });
}
const shownOn = (today: string, rows: Transaction[], dataUpTo = today) =>
  explain(ledgerOf(rows, dataUpTo), today.slice(0, 7), { today });

describe('the running month', () => {
  it('is too early while pay is to come, and is held against as much of last month', () => {
    expect(shownOn('2027-01-16', salaried())).toMatchObject({
      standing: 'too_early',
      outlook: { payCents: 200_000, billsCents: 0, isStale: false },
      comparison: { upTo: '2026-12-16', unit: 'dollars', keptDifferenceCents: 0 },
    });
  });

  it('is too early while a large bill is to come, and then speaks', () => {
    expect(shownOn('2027-01-26', salaried('28'))).toMatchObject({
      standing: 'too_early',
      outlook: { payCents: 0, billsCents: 150_000 },
    });
    expect(shownOn('2027-01-28', salaried('28'))).toMatchObject({
      standing: 'speaks',
      comparison: { unit: 'points', isWhole: true },
    });
  });

  it('waits three weeks for irregular income', () => {
    const lumps = MONTHS.flatMap((month, index) => [
      pay(`${month}-0${(index % 5) + 1}`, [300, 9000, 1200][index % 3], `Client ${index}`),
      spend(`${month}-02`, 1000),
    ]);
    expect(shownOn('2027-01-21', lumps).standing).toBe('too_early');
    expect(shownOn('2027-01-22', lumps).standing).toBe('speaks');
  });

  it('waits for everyday spending when pay and rent both come on the 1st', () => {
    const pension = MONTHS.flatMap((month) => [
      pay(`${month}-01`),
      spend(`${month}-01`, 700),
      spend(`${month}-12`, 900),
    ]);
    expect(shownOn('2027-01-02', pension).standing).toBe('too_early');
    expect(shownOn('2027-01-12', pension).standing).toBe('speaks');
  });

  it('speaks when no history says otherwise', () => {
    const ledger = ledgerOf([pay('2027-01-01', 5000), spend('2027-01-02', 4000)], '2027-01-03', '2027-01-01');
    expect(explain(ledger, '2027-01', { today: '2027-01-03' })).toMatchObject({
      standing: 'speaks',
      rate: 20,
    });
  });

  it.each(['2027-01-12', '2027-01-31'])(
    'says nothing is to come on %s, with files that end on the 5th',
    (today) => {
      const { standing, outlook, notes } = shownOn(today, salaried(), '2027-01-05');
      expect({ standing, outlook }).toMatchObject({
        standing: 'too_early',
        outlook: { isStale: true, payCents: 0 },
      });
      expect(notes.map(({ kind }) => kind)).toEqual(['missing_data', 'running']);
    },
  );

  it('says nothing with only a card, whose rewards are no income to measure by', () => {
    const transactions = MONTHS.flatMap((month) => [
      spend(`${month}-02`, 900),
      spend(`${month}-03`, -9, { categoryId: 'other_income' }),
    ]);
    const coverage = [{ from: '2025-01-01', to: '2027-01-28' }];
    const ledger = aLedger({ accounts: [anAccount({ type: 'credit', coverage })], transactions });
    const view = { today: '2027-01-28' };
    expect(explain(ledger, '2027-01', view).standing).toBe('too_partial');
    expect(recentPeriod(ledger, view)).toBeUndefined();
  });

  it('gives way to the latest whole month, never to one with five days of data', () => {
    const ledger = ledgerOf(salaried(), '2027-01-05');
    const view = { today: '2027-02-10' };
    const { standing, trend } = explain(ledger, '2027-02', view);
    expect(trend.slice(-3).map((point) => point.standing)).toEqual(['speaks', 'too_partial', 'no_data']);
    expect(leadingMonth(ledger, view, standing)).toBe('2026-12');
    expect(explain(ledger, '2027-01', view).comparison).toBeUndefined();
  });
});

describe('periods', () => {
  const view = { today: '2027-01-06' };

  it.each([
    ['2025-01-01', '2027-01-05', '2026-01--2026-12'],
    ['2026-03-04', '2026-12-20', '2026-04--2026-11'],
    ['2026-11-04', '2027-01-05', undefined],
  ])('the last 12 months of data from %s to %s are %s', (from, to, period) => {
    expect(recentPeriod(ledgerOf(salaried(), to, from), view)).toBe(period);
  });

  it('a card with a short history does not shorten them', () => {
    const card = anAccount({
      id: 'card',
      type: 'credit',
      coverage: [{ from: '2026-10-01', to: '2027-01-05' }],
    });
    const reward = spend('2026-11-03', -25, { accountId: 'card', categoryId: 'other_income' });
    const ledger = ledgerOf([...salaried(), reward], '2027-01-05', undefined, [card]);
    expect(recentPeriod(ledger, view)).toBe('2026-01--2026-12');
    expect(explain(ledger, '2026-01--2026-12', view).state).toBe('partial');
  });

  it('are not shown before a first sync has brought them all', () => {
    expect(
      recentPeriod(ledgerOf(salaried(), '2027-01-05'), { ...view, wholeFrom: '2026-06' }),
    ).toBeUndefined();
  });

  it('offer each year with several months, and open after a first import', () => {
    const ledger = ledgerOf(salaried(), '2027-01-05', '2025-11-01');
    expect(calendarYears(ledger, view)).toEqual(['2026-01--2026-12', '2025-11--2025-12']);
    expect([true, false].map((isFirst) => periodAfterImport(ledger, view, isFirst))).toEqual([
      '2026-01--2026-12',
      '2026-12',
    ]);
  });

  it('are compared with the same months a year earlier, only when those are covered', () => {
    const rows = [...salaried(), spend('2026-08-14', 4800, { categoryId: 'transport', payee: 'Dealer' })];
    expect(explain(ledgerOf(rows, '2027-01-05'), '2026-01--2026-12', view)).toMatchObject({
      rate: 15,
      change: -10,
      comparison: { from: '2025-01', to: '2025-12', unit: 'points' },
      causes: [{ of: 'transport', points: -10 }],
    });
    expect(explain(ledgerOf(rows, '2027-01-05', '2025-02-01'), '2026-01--2026-12', view)).toMatchObject({
      change: null,
      comparison: undefined,
      causes: [],
    });
  });
});

it('a usual month leaves one-offs aside', () => {
  const cars = ['07', '10'].map((month) => spend(`2026-${month}-14`, 4800, { payee: `Dealer ${month}` }));
  const ledger = ledgerOf(
    [...salaried(), ...cars, spend('2026-08-03', 1100, { payee: 'Vet' })],
    '2026-11-05',
    '2026-07-01',
  );
  expect(usualMonth(ledger, { today: '2026-11-06' })).toMatchObject({
    incomeCents: 400_000,
    keptCents: 100_000,
  });
});

it('what is saved at work counts once a payday from its day on, and never on a bonus', () => {
  const ledger = ledgerOf([...salaried(), pay('2026-03-15', 12_000)], '2027-01-05');
  const saved = () => explain(ledger, '2026-01--2026-12', { today: '2027-01-06' }).savedAtWork;
  const set = (perPayCents: number, from: string) =>
    applyEdit(ledger, 'setSavedAtWork', { employer: 'northwind', perPayCents, from });
  expect(saved()).toBeUndefined();
  set(50_000, '2025-01-01');
  expect(saved()).toEqual({ cents: 1_200_000, rate: 50 });
  set(100_000, '2026-12-01');
  expect(saved()?.cents).toBe(1_300_000);
  set(0, '2025-01-01');
  expect(ledger.profile.savedAtWork).toBeUndefined();
});

it('“Where it is now” tells savings, debt and the unknown apart', () => {
  const moved = (dollars: number, payee: string, reason: Transaction['reason'], fields = {}) =>
    spend('2026-11-12', dollars, { payee, reason, categoryId: 'transfer', ...fields });
  const transactions = [
    pay('2026-11-02', 5000),
    moved(1000, 'Vanguard', 'own_savings'),
    moved(-300, 'Credit line', 'borrowing'),
    moved(1400, 'Funds transfer', 'bank_transfer'),
    moved(200, 'Visa', 'card_payment', { id: 'out', twinId: 'in' }),
    moved(-200, 'Thanks', 'pair', { id: 'in', twinId: 'out', accountId: 'card' }),
    spend('2026-11-20', 80, { excludedFromRate: true }),
    spend('2026-10-31', 900, { monthShift: 1 }),
  ];
  const ledger = aLedger({
    accounts: [anAccount(), anAccount({ id: 'card', type: 'credit' })],
    transactions,
  });
  expect(keptGroups(ledger, '2026-11').map(({ place, cents }) => [place, cents / 100])).toEqual([
    ['savings', 1000],
    ['account', 2620],
    ['account', 200],
    ['borrowing', -300],
    ['excluded', 80],
    ['counted_here', -900],
    ['unseen', 1400],
  ]);
});
