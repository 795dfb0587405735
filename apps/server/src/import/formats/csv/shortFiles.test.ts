import { describe, expect, test } from 'vitest';
import { read, rowsOf } from '../testing';

describe('a file of a row or two', () => {
  test('with no header does not take its balance for the amount', () => {
    expect(rowsOf('11/16/2026,CITY WATER,70,,2930.55')).toEqual(['-70 CITY WATER']);
  });

  test('with no header does not take a reference for the amount', () => {
    expect(() => rowsOf('2026-11-16,2226,ALDI,30')).toThrow('No column holds');
  });

  test('with no header does not take a whole number written with a point for the amount', () => {
    expect(rowsOf('2026-11-16,2226.0,ALDI,-30.00')).toEqual(['-30 ALDI']);
  });

  test('with no header may start with a spreadsheet’s day count', () => {
    expect(read('46328,ALDI,33.85,')[0].rows).toMatchObject([{ date: '2026-11-02', amountCents: 3385 }]);
  });

  test('asks before it takes a card’s credits for purchases', () => {
    const [{ signDoubt }] = read(
      '2026-11-16,ALDI,,5.00,4500********4412\n2026-11-17,LIDL,,6.00,4500********4412',
      'credit',
    );
    expect(signDoubt).toBeDefined();
  });

  test.each(['', '-'])('asks before it takes a card’s refunds of %s5.00 for its usual purchases', (sign) => {
    const file = `Date,Description,Amount\n2026-11-16,ALDI REFUND,${sign}5.00\n2026-11-17,REFUND LIDL,${sign}6.00`;
    expect(read(file, 'credit')[0].signDoubt).toBeDefined();
  });

  test('knows a card’s payment by that word alone', () => {
    const file = 'Date,Description,Amount\n2026-11-16,ONLINE PAYMENT,600.00\n2026-11-17,ALDI,6.00';
    expect(read(file, 'credit')[0].rows.map(({ amountCents }) => amountCents)).toEqual([-60_000, -600]);
  });

  test('keeps a known bank’s sign for a refund that is typed as a purchase', () => {
    const header = 'REF,TRANSACTION DATE,POSTED DATE,TYPE,DESCRIPTION,AMOUNT';
    expect(rowsOf(header, '#1,2026-11-16,2026-11-17,PURCHASE,ALDI,-5.00')).toEqual(['5 ALDI']);
  });

  test('does not read a checkout as a cheque', () => {
    expect(rowsOf('Date,Name,Type,Amount', '2026-11-16,SAM,Checkout Payment,5.00')).toEqual(['5 SAM']);
  });

  test('of unsigned amounts starts with a deposit where it is worded so', () => {
    const lines = ['2026-11-02,ACME PAYROLL,900.00,1400.00', '2026-11-05,ALDI,80.00,1320.00'];
    expect(rowsOf('Date,Description,Amount,Balance', ...lines)).toEqual(['900 ACME PAYROLL', '-80 ALDI']);
  });

  test('is refused when a stray comma moves its amount to the other side', () => {
    expect(() =>
      rowsOf('Date,Description,Debit,Credit,Balance', '2026-11-16,WATER, SEWER,70.00,,30.00'),
    ).toThrow('Line 2');
  });
});
