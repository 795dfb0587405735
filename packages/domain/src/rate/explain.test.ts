import { describe, expect, it } from 'vitest';
import type { Transaction } from '../records/transaction';
import { aLedger, applyEdit, aTransaction } from '../testing/builders';
import { explain } from './explain';
import { figureOf } from './figures';
import { explanationSchema } from './schema';

const today = '2026-11-27';
const pay = (dollars: number, date = '2026-11-02', fields: Partial<Transaction> = {}) =>
  aTransaction({
    amountCents: -dollars * 100,
    date,
    categoryId: 'pay',
    reason: 'pay',
    payee: 'Northwind',
    ...fields,
  });
const spend = (dollars: number, fields: Partial<Transaction> = {}) =>
  aTransaction({ amountCents: dollars * 100, ...fields });
const fromPerson = (dollars: number, payee: string, fields: Partial<Transaction> = {}) =>
  spend(-dollars, { payee, categoryId: 'other_income', reason: 'from_person', doubt: 'always', ...fields });
const november = (...transactions: Transaction[]) => explain(aLedger({ transactions }), '2026-11', { today });

describe('the number', () => {
  it('is what was kept of the income, and follows an exclusion', () => {
    const ledger = aLedger({ transactions: [pay(5000), spend(3500), spend(500, { id: 'odd' })] });
    expect(explanationSchema.parse(explain(ledger, '2026-11', { today })).rate).toBe(20);
    applyEdit(ledger, 'editTransaction', { id: 'odd', excludedFromRate: true });
    expect(explain(ledger, '2026-11', { today }).rate).toBe(30);
  });

  it('takes a refund off spending, and names it', () => {
    const shown = november(pay(1000), spend(50), spend(-64, { reason: 'refund' }));
    expect(shown).toMatchObject({ incomeCents: 100_000, spendingCents: -1400, rate: 101.4 });
    expect(shown.spending).toMatchObject([{ cents: -1400, reversedCents: 6400, reversedCount: 1 }]);
  });

  it('rounds half away from zero, and is never −0', () => {
    expect(november(pay(2000), spend(1999)).rate).toBe(0.1);
    expect(november(pay(2000), spend(2001)).rate).toBe(-0.1);
    expect(november(pay(5000), spend(5001)).rate).toBe(0);
  });

  it('is absent when reversed pay leaves no income', () => {
    expect(november(pay(100), pay(-100), spend(20))).toMatchObject({ rate: null, change: null, causes: [] });
  });

  it('divides the sums over several months', () => {
    const shown = november(pay(9000, '2026-10-01'), pay(1000), spend(1000));
    expect(shown).toMatchObject({ change: -100, sixMonths: { rate: 90, months: 2 } });
    expect(shown.trend.map(({ rate }) => rate)).toEqual([null, null, null, null, 100, 0]);
  });

  it('follows the home currency, the exchange rates and the accounts', () => {
    const ledger = aLedger({ transactions: [pay(1000), spend(139.6, { currency: 'CAD' })] });
    const spent = () => explain(ledger, '2026-11', { today }).spendingCents;
    expect(spent()).toBe(10_000);
    ledger.rates = [['2026-11-01', 20_000]];
    expect(spent()).toBe(6980);
    applyEdit(ledger, 'editProfile', { homeCurrency: 'CAD' });
    expect(spent()).toBe(13_960);
    applyEdit(ledger, 'editAccount', { id: 'checking', includeInRate: false });
    expect(spent()).toBe(0);
  });

  it('gives a context exactly its allocated part of a split', () => {
    const splits = [33.33, 33.33, 33.34].map((d) => ({
      categoryId: 'dining' as const,
      amountCents: Math.round(d * 100),
    }));
    const allocations = [{ contextId: 'business' as const, amountCents: 5000 }];
    const ledger = aLedger({ transactions: [spend(100, { splits, allocations })] });
    expect(explain(ledger, '2026-11', { today, context: 'business' }).spendingCents).toBe(5000);
  });

  it('leaves out months that a first sync has not finished', () => {
    const ledger = aLedger({ transactions: [pay(10, '2026-10-01'), pay(1000)] });
    const shown = explain(ledger, '2026-11', { today, wholeFrom: '2026-11' });
    expect(shown).toMatchObject({ lastMonthRate: null, sixMonths: { months: 1 } });
    expect(explain(ledger, '2026-10', { today, wholeFrom: '2026-11' })).toMatchObject({
      hasData: false,
      income: [],
    });
  });
});

describe('things to check', () => {
  it('asks nothing about a clean month, or about less than a point', () => {
    expect(november(pay(5000), spend(4000), fromPerson(20, 'Pat Lee')).checks).toEqual([]);
  });

  it('says what was assumed and what the rate would be otherwise', () => {
    const [check] = november(pay(4820), spend(3830), fromPerson(180, 'J. Rivera')).checks;
    expect(check?.answers.map(({ place, rate }) => [place, rate])).toEqual([
      ['income', 23.4],
      ['not_counted', 20.5],
      ['spending', 24.3],
    ]);
  });
});

describe('why it changed', () => {
  it('names the three largest causes and sums the rest', () => {
    const october = (dollars: number, categoryId: Transaction['categoryId']) =>
      spend(dollars, { categoryId, date: '2026-10-05' });
    const { causes, change } = november(
      ...[pay(4000, '2026-10-01'), october(2000, 'housing'), october(540, 'dining'), october(40, 'coffee')],
      ...[pay(5000), spend(2000, { categoryId: 'housing' }), spend(410, { categoryId: 'dining' }), spend(60)],
    );
    expect(change).toBe(15.1);
    expect(causes.map(({ of, points }) => [of, points])).toEqual([
      ['income', 12.9],
      ['dining', 2.6],
      ['shopping', -1.2],
      ['rest', 0.8],
    ]);
  });
});

describe('not counted', () => {
  it('shows a pair once, and does not net money in against money out', () => {
    const moved = (dollars: number, fields = {}) =>
      spend(dollars, { categoryId: 'transfer', reason: 'pair', ...fields });
    const { notCounted } = november(
      ...[moved(700, { id: 'a', twinId: 'b' }), moved(-700, { id: 'b', twinId: 'a' }), moved(-50)],
      ...[spend(9, { pending: true, excludedFromRate: true }), spend(30, { currency: 'EUR' })],
    );
    expect(
      notCounted.map(({ reason, direction, currency, cents }) => [reason, direction, currency, cents]),
    ).toEqual([
      ['transfer', 'out', 'USD', 70_000],
      ['transfer', 'in', 'USD', 5000],
      ['pending', 'out', 'USD', 900],
      ['no_exchange_rate', 'out', 'EUR', 3000],
    ]);
  });

  it('has no figure for an unknown key', () => {
    expect(figureOf(aLedger(), '2026-11', 'constructor')).toBeUndefined();
  });
});
