import { describe, expect, test } from 'vitest';
import { rowsOf } from '../testing';

describe('a fee column', () => {
  const withBalances = (last) => [
    'Date,Description,Amount,Fee,Balance',
    '2026-11-02,ACME PAYROLL,900.00,0.00,900.00',
    `2026-11-03,ATM,-100.00,2.00,${last}`,
  ];

  test('is taken off the amount only where the balance shows that it is apart', () => {
    expect(rowsOf(...withBalances('798.00'))).toEqual(['900 ACME PAYROLL', '-102 ATM']);
    expect(rowsOf(...withBalances('800.00'))).toEqual(['900 ACME PAYROLL', '-100 ATM']);
  });

  test.each([
    ['Date,Name,Amount,Fees,Total', '2026-11-02,SAM,100.00,-3.20,96.80', '96.8 SAM'],
    ['Date,Name,Gross,Fee,Net', '2026-11-02,SAM,100.00,-3.20,96.80', '96.8 SAM'],
    [
      'Product,Started Date,Completed Date,Description,Amount,Fee',
      'Current,2026-11-02,2026-11-02,SAM,100.00,3.20',
      '96.8 SAM',
    ],
    ['TransferWise ID,Date,Amount,Description,Total fees', 'CARD-1,22-11-2026,-10.00,ALDI,0.40', '-10 ALDI'],
    ['Date,Description,Debit,Credit,Fees', '2026-11-02,OVERDRAFT,,,-25.00', '-25 OVERDRAFT'],
  ])('is counted once under %s', (header, line, row) => {
    expect(rowsOf(header, line)).toEqual([row]);
  });

  test('is refused where nothing says whether the amount includes it', () => {
    expect(() => rowsOf('Date,Description,Amount,Fee', '2026-11-03,ATM,-100.00,2.00')).toThrow(
      'Line 2: nothing says whether this amount includes its fee',
    );
  });
});
