import { describe, expect, it } from 'vitest';
import type { CategoryId } from './categories';
import type { Transaction } from '../records/transaction';
import { aLedger, applyEdit, aTransaction } from '../testing/builders';

const sentTo = (payee: string) =>
  aTransaction({ payee, categoryId: 'other', reason: 'to_person', doubt: 'if_large' });
const sentBy = (payee: string) =>
  aTransaction({
    payee,
    amountCents: -5000,
    categoryId: 'other_income',
    reason: 'from_person',
    doubt: 'always',
  });
const refund = () => aTransaction({ amountCents: -500, reason: 'refund' });
const pay = (fields = {}) =>
  aTransaction({ amountCents: -90_000, categoryId: 'pay', reason: 'pay', ...fields });

/** Gives the first row a category, and returns the ledger with a way to read every row's. */
function teach(transactions: Transaction[], categoryId: CategoryId, wholePayee = false) {
  const ledger = aLedger({ transactions });
  applyEdit(ledger, 'editTransaction', { id: transactions[0]!.id, categoryId, wholePayee });
  return {
    ledger,
    categories: () => transactions.map(({ id }) => ledger.require('transaction', id).categoryId),
  };
}

describe('a lesson', () => {
  it('settles the payee’s doubtful rows, and no other payee’s or money from that payee', () => {
    const { categories } = teach(
      [sentTo('Jo Doe'), sentTo('Jo Doe'), sentTo('Sam Roe'), sentBy('Jo Doe')],
      'housing',
    );
    expect(categories()).toEqual(['housing', 'housing', 'other', 'other_income']);
  });

  it('leaves earlier sure rows alone, unless asked to change them too', () => {
    expect(teach([aTransaction(), aTransaction()], 'dining').categories()).toEqual(['dining', 'shopping']);
    expect(teach([aTransaction(), aTransaction()], 'dining', true).categories()).toEqual([
      'dining',
      'dining',
    ]);
  });

  it('takes a merchant’s refunds along', () => {
    expect(teach([aTransaction(), refund()], 'groceries', true).categories()).toEqual([
      'groceries',
      'groceries',
    ]);
  });

  it('is not taught by calling one refund income', () => {
    const { ledger, categories } = teach([refund(), aTransaction()], 'other_income', true);
    expect(categories()).toEqual(['other_income', 'shopping']);
    expect(ledger.all('lesson')).toEqual([]);
  });

  it('never captures recognised pay or its reversal, unless it was taught on pay', () => {
    const paydays = () => [pay(), pay(), pay({ amountCents: 900, reason: 'returned_payment' })];
    expect(teach([aTransaction(), ...paydays()], 'groceries', true).categories()).toEqual([
      'groceries',
      'pay',
      'pay',
      'pay',
    ]);
    expect(teach([sentBy('Corner Shop'), ...paydays()], 'transfer', true).categories()).toEqual([
      'transfer',
      'pay',
      'pay',
      'pay',
    ]);
    expect(new Set(teach(paydays(), 'other_income', true).categories())).toEqual(new Set(['other_income']));
  });

  it('covers like sums only, under wording that names no one', () => {
    const bare = (dollars: number, payee = 'Funds Transfer') => ({
      ...sentTo(payee),
      payeeKey: undefined,
      amountCents: dollars * 100,
    });
    const rows = [bare(2000), bare(2050), bare(50), bare(1500), bare(2000, 'Cheque 104')];
    expect(teach(rows, 'housing').categories()).toEqual(['housing', 'housing', 'other', 'other', 'other']);
  });

  it('is not taught by a sure row that names no one', () => {
    const cash = () => aTransaction({ payeeKey: undefined, categoryId: 'other', reason: 'cash' });
    const { ledger, categories } = teach([cash(), cash()], 'groceries', true);
    expect(categories()).toEqual(['groceries', 'other']);
    expect(ledger.all('lesson')).toEqual([]);
  });

  it('that a name is myself covers both directions, until it is taken back', () => {
    const rows = [sentTo('Jo Doe'), sentBy('Jo Doe'), sentBy('Sam Roe')];
    const { ledger, categories } = teach(rows, 'transfer');
    expect(categories()).toEqual(['transfer', 'transfer', 'other_income']);
    applyEdit(ledger, 'editTransaction', { id: rows[0]!.id, categoryId: null });
    expect(categories()).toEqual(['other', 'other_income', 'other_income']);
  });

  it('that a name is myself leaves what the user said of the other direction', () => {
    const rows = [sentBy('Jo Doe'), sentBy('Jo Doe'), sentTo('Jo Doe')];
    const { ledger, categories } = teach(rows, 'pay');
    applyEdit(ledger, 'editTransaction', { id: rows[2]!.id, categoryId: 'transfer', wholePayee: true });
    expect(categories()).toEqual(['pay', 'pay', 'transfer']);
  });

  it('settles both sides of a possible move, and only when it was one', () => {
    const sides = () => [
      { ...sentTo('Jo Doe'), id: 'out', twinId: 'in' },
      { ...sentBy('Sam Roe'), id: 'in', twinId: 'out' },
    ];
    expect(teach(sides(), 'transfer').categories()).toEqual(['transfer', 'transfer']);
    expect(teach(sides(), 'dining').ledger.require('transaction', 'in').doubt).toBe('always');
  });

  it('never overwrites the user’s own choice', () => {
    const rows = [aTransaction(), aTransaction()];
    const { ledger, categories } = teach(rows, 'health');
    applyEdit(ledger, 'editTransaction', { id: rows[1]!.id, categoryId: 'dining', wholePayee: true });
    expect(categories()).toEqual(['health', 'dining']);
  });

  it('goes, with the doubt it ended, when the choice that taught it is taken back', () => {
    const rows = [sentTo('Jo Doe'), sentTo('Jo Doe')];
    const { ledger } = teach(rows, 'housing');
    applyEdit(ledger, 'editTransaction', { id: rows[0]!.id, categoryId: null });
    expect(ledger.all('lesson')).toEqual([]);
    for (const { id } of rows)
      expect(ledger.require('transaction', id)).toMatchObject({ categoryId: 'other', doubt: 'if_large' });
  });

  it('stays when another row’s choice is taken back', () => {
    const rows = [sentTo('Jo Doe'), sentTo('Jo Doe')];
    const { ledger, categories } = teach(rows, 'housing');
    applyEdit(ledger, 'editTransaction', { id: rows[1]!.id, categoryId: null });
    expect(categories()).toEqual(['housing', 'housing']);
  });
});
