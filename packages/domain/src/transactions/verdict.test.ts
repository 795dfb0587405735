import { describe, expect, it } from 'vitest';
import { anAccount, aTransaction } from '../testing/builders';
import { settle } from './verdict';

const alone = { twin: undefined, counterAccount: undefined };
const savings = anAccount({ id: 'savings', type: 'savings' });
const moved = (fields = {}) => aTransaction({ categoryId: 'transfer', reason: 'pair', ...fields });

describe('who decides a category', () => {
  it('keeps the guess, and the very same object, when nothing else speaks', () => {
    const row = aTransaction();
    expect(settle(row, alone)).toBe(row);
  });

  it('credits the provider only for the provider’s category', () => {
    expect(settle(aTransaction({ reason: 'provider' }), alone).categorySource).toBe('provider');
  });

  it('puts a lesson above the guess, and ends the doubt', () => {
    const row = aTransaction({ reason: 'to_person', doubt: 'if_large', taughtCategoryId: 'housing' });
    expect(settle(row, alone)).toMatchObject({
      categoryId: 'housing',
      reason: 'lesson',
      doubt: undefined,
      categorySource: 'user',
    });
  });

  it('puts a pair above a lesson', () => {
    const row = moved({ taughtCategoryId: 'housing' });
    expect(settle(row, { twin: moved(), counterAccount: savings }).categoryId).toBe('transfer');
  });

  it('lets a lesson reach a loan payment, which is spending though it has a twin', () => {
    const row = aTransaction({ categoryId: 'debt', reason: 'loan_payment', taughtCategoryId: 'transport' });
    const loan = anAccount({ type: 'other', includeInRate: false });
    expect(settle(row, { twin: moved(), counterAccount: loan }).categoryId).toBe('transport');
  });

  it('puts the user’s choice above everything', () => {
    const row = { ...moved({ taughtCategoryId: 'housing' }), categoryId: 'dining', reason: 'user' } as const;
    expect(settle(row, { twin: moved(), counterAccount: savings })).toMatchObject({
      categoryId: 'dining',
      categorySource: 'user',
    });
  });
});

describe('an account that is left out', () => {
  const toLeftOut = (type: typeof savings.type, fields = {}) =>
    settle(moved(fields), { twin: undefined, counterAccount: anAccount({ type, includeInRate: false }) });

  it('makes money sent to a checking account or a card doubtful spending', () => {
    expect(toLeftOut('checking')).toMatchObject({
      categoryId: 'other',
      reason: 'left_out_account',
      doubt: 'always',
    });
    expect(toLeftOut('credit')).toMatchObject({
      categoryId: 'debt',
      reason: 'left_out_account',
      doubt: 'always',
    });
  });

  it('leaves money sent to savings or investments, and money that comes from it, a transfer', () => {
    expect(toLeftOut('savings').categoryId).toBe('transfer');
    expect(toLeftOut('other').categoryId).toBe('transfer');
    expect(toLeftOut('checking', { amountCents: -1000 }).categoryId).toBe('transfer');
  });

  it('takes a returned payment back out of spending', () => {
    const returned = toLeftOut('credit', { amountCents: -1000, reason: 'returned_payment' });
    expect(returned).toMatchObject({ categoryId: 'debt', reason: 'returned_payment', doubt: undefined });
  });

  it('stops asking once the payee has a lesson', () => {
    expect(toLeftOut('checking', { taughtCategoryId: 'transfer' })).toMatchObject({
      categoryId: 'transfer',
      doubt: undefined,
    });
  });
});

describe('the other side of a recategorised pair', () => {
  const besideChoice = (categoryId: 'dining' | 'transfer', twin = moved()) =>
    settle(moved(), { twin: { ...twin, categoryId, reason: 'user' }, counterAccount: savings });

  it('stays a transfer and becomes doubtful', () => {
    expect(besideChoice('dining')).toMatchObject({
      categoryId: 'transfer',
      reason: 'twin_recategorized',
      doubt: 'always',
    });
  });

  it('stays sure when the user confirmed the transfer, or only renamed a loan payment', () => {
    expect(besideChoice('transfer').doubt).toBeUndefined();
    expect(
      besideChoice('dining', aTransaction({ categoryId: 'debt', reason: 'loan_payment' })).doubt,
    ).toBeUndefined();
  });
});
