import { expect, it } from 'vitest';
import type { Transaction } from '../records/transaction';
import { aLedger, anAccount, applyEdit, aTransaction } from '../testing/builders';
import { linesOfQuestion, questionsOf } from './questions';

const [OCTOBER, NOVEMBER] = ['2026-10', '2026-11'];
const row = (dollars: number, payee: string, fields: Partial<Transaction>) =>
  aTransaction({ amountCents: -dollars * 100, payee, ...fields });
const pay = (dollars: number, date = '2026-11-01') =>
  row(dollars, 'Northwind', { categoryId: 'pay', reason: 'pay', date });
const received = (dollars: number, payee: string, fields = {}) =>
  row(dollars, payee, { categoryId: 'other_income', reason: 'from_person', doubt: 'always', ...fields });
const debit = (dollars: number, fields = {}) =>
  row(-dollars, 'Zorbex', { categoryId: 'other', reason: 'default', doubt: 'if_large', ...fields });
const moved = (dollars: number, payee: string) =>
  row(dollars, payee, { categoryId: 'transfer', reason: 'bank_transfer', doubt: 'always' });
const askedIn = (months: string[], ...transactions: Transaction[]) =>
  questionsOf(aLedger({ transactions }), months);
const asked = (...transactions: Transaction[]) => askedIn([NOVEMBER], ...transactions);

it('asks once for a payee or for like nameless sums, largest first, and three at a time', () => {
  const nameless = (dollars: number) => received(dollars, 'Deposit', { payeeKey: undefined });
  const questions = asked(
    ...[pay(5000), received(300, 'Pat Lee'), received(350, 'Pat Lee')],
    ...[nameless(900), nameless(200), nameless(200), nameless(100)],
  );
  expect(questions.map(({ amountCents, count, totalCents }) => [amountCents, count, totalCents])).toEqual([
    [-90_000, 1, 90_000],
    [-35_000, 2, 65_000],
    [-20_000, 2, 40_000],
  ]);
});

it('counts many small rows together, within a month', () => {
  const small = (date: string) => received(30, 'Pat Lee', { date });
  const paydays = [pay(5000), pay(5000, '2026-10-01')];
  expect(askedIn([OCTOBER, NOVEMBER], ...paydays, small('2026-10-05'), small('2026-11-05'))).toEqual([]);
  expect(asked(...paydays, small('2026-11-04'), small('2026-11-05'))).toHaveLength(1);
});

it('asks about a likely purchase only from 5% of a usual month’s income, which a bonus does not raise', () => {
  const paydays = [pay(20_000), pay(5000, '2026-10-01'), pay(5000, '2026-09-01')];
  expect(asked(...paydays, debit(249))).toEqual([]);
  expect(asked(...paydays, debit(250))).toHaveLength(1);
});

it('asks about less in a lean month, but not about cents before payday', () => {
  const before = [pay(5000, '2026-10-01'), pay(5000, '2026-09-01')];
  expect(asked(...before, pay(3000), received(35, 'Pat Lee'))).toHaveLength(1);
  expect(asked(...before, received(20, 'Pat Lee'))).toEqual([]);
});

it('asks about the largest when there is no income', () => {
  expect(asked(moved(-10, 'A'), moved(900, 'B')).map(({ payee }) => payee)).toEqual(['B', 'A']);
});

it('says what an answer covers in the period and in all, and gives the period’s figures after it', () => {
  const ledger = aLedger({
    transactions: [
      ...[pay(5000), pay(5000, '2026-10-01'), debit(1000), debit(2000, { date: '2026-10-09' })],
      ...[debit(4000, { date: '2026-08-09' }), received(500, 'Zorbex')],
    ],
  });
  const [question] = questionsOf(ledger, [OCTOBER, NOVEMBER]);
  expect(question).toMatchObject({
    count: 2,
    totalCents: 300_000,
    covers: { count: 3, totalCents: 700_000 },
  });
  expect(question!.answers.map(({ place, rate, keptCents }) => [place, rate, keptCents])).toEqual([
    ['spending', 71.4, 750_000],
    ['not_counted', 100, 1_000_000],
    ['income', 100, 750_000],
  ]);
  const lines = linesOfQuestion(ledger, [OCTOBER, NOVEMBER], question!.transactionId);
  expect(lines.map(({ homeCents }) => homeCents)).toEqual([100_000, 200_000]);

  applyEdit(ledger, 'editTransaction', { id: question!.transactionId, categoryId: 'transfer' });
  expect(questionsOf(ledger, ledger.months())).toEqual([]);
});

it('offers only the likely answers', () => {
  const placesFor = (one: Transaction) => asked(pay(5000), one)[0]!.answers.map(({ place }) => place);
  expect(placesFor(moved(-900, 'A'))).toEqual(['not_counted', 'spending']);
  expect(placesFor(received(900, 'A', { reason: 'regular_deposit' }))).toEqual(['income', 'not_counted']);
});

it('asks apart about like nameless sums in two accounts, and one answer leaves the other open', () => {
  const bare = (accountId: string) => ({ ...moved(-3000, 'Funds Transfer'), payeeKey: undefined, accountId });
  const ledger = aLedger({
    accounts: [anAccount({ id: 'bills' }), anAccount({ id: 'daily' })],
    transactions: [bare('bills'), bare('bills'), bare('daily')],
  });
  const [rent, other] = questionsOf(ledger, [NOVEMBER]);
  expect([rent!.count, other!.count]).toEqual([2, 1]);
  applyEdit(ledger, 'editTransaction', { id: rent!.transactionId, categoryId: 'housing' });
  expect(questionsOf(ledger, [NOVEMBER])).toMatchObject([{ transactionId: other!.transactionId }]);
});

it('does not ask about money sent to a person once their money in was someone else’s', () => {
  const [gift, sent] = [received(900, 'Zorbex'), debit(400, { reason: 'to_person', doubt: 'always' })];
  const ledger = aLedger({ transactions: [pay(5000), gift, sent] });
  expect(questionsOf(ledger, [NOVEMBER])).toHaveLength(2);
  applyEdit(ledger, 'editTransaction', { id: gift.id, categoryId: 'other_income' });
  expect(questionsOf(ledger, [NOVEMBER])).toEqual([]);
});
