import { describe, expect, test } from 'vitest';
import { fixture, read, rowsOf } from '../testing';

describe('an out and an in column under the owner’s own names', () => {
  test.each([
    'Amount,Payback',
    'Amount,Payment',
    'Amount,Credit',
    'Cost,Back',
    'Transaction,Deposit',
    'Debit,Amount',
  ])('are read under %s', (names) => {
    const lines = ['2026-11-02,ALDI,5.00,', '2026-11-03,LIDL,6.00,', '2026-11-04,SAM,,9.00'];
    expect(rowsOf(`Date,Description,${names}`, ...lines)).toEqual(['-5 ALDI', '-6 LIDL', '9 SAM']);
  });

  test('are not seen in a row that a stray comma has widened', () => {
    const lines = ['2026-11-02,ACME,900.00', '2026-11-03,ZORBEX,40.00', '2026-11-05,ALDI,-6.00'];
    const [{ rows }] = read(['Date,Description,Amount', ...lines, '2026-11-06,DOE, JO,-7.00'].join('\n'));
    expect(rows.map(({ amountCents }) => amountCents)).toEqual([-900_00, -40_00, 6_00, 7_00]);
  });

  test('change places where the rows say so', () => {
    const lines = ['2026-11-02,ACME PAYROLL,900.00,', '2026-11-03,PURCHASE ALDI,,6.00'];
    expect(rowsOf('Date,Description,Amount,Other', ...lines)).toEqual([
      '900 ACME PAYROLL',
      '-6 PURCHASE ALDI',
    ]);
  });
});

test.each([
  ['a note', 'Type,Amount,Balance', 'Card,-5.00,95.00', 'Card,-6.00,84.00,my note'],
  ['a subtotal', 'Category,Debit,Credit', 'Food,5.00,', 'Food,6.00,,16.00'],
  ['a number in its text', 'Debit,Credit', '5.00,', ' 12,6.00,'],
])('a row widened by %s is refused, not read from the wrong cells', (_, names, usual, odd) => {
  const lines = [`2026-11-02,ALDI,${usual}`, `2026-11-03,ALDI,${usual}`, `2026-11-04,LIDL,${odd}`];
  expect(() => rowsOf(`Date,Description,${names}`, ...lines)).toThrow('Line 4: this row does not have');
});

describe('two columns of text', () => {
  test.each([
    ['Nom,Description', 'IGA 8123,Remises gagnées : 0.16 ~ Catégorie : Autre', 'IGA 8123'],
    ['Description,Name', 'Weekly shop,ALDI', 'ALDI Weekly shop'],
    ['Description,Original Description', 'Harbour Goods Inc,SQ *HARBOUR GDS', 'SQ *HARBOUR GDS'],
    ['Description,Original Description', 'Rent,CHECK 104', 'CHECK 104 Rent'],
    ['Description,Original Description', 'Farm stand,', 'Farm stand'],
    ['Merchant,Original Statement', 'Shell,SHELL OIL 5744', 'SHELL OIL 5744'],
    ['Description,Memo', 'HARBOUR GOODS MARKET,POS HARBOUR GOODS #12 MARKE', 'POS HARBOUR GOODS #12 MARKE'],
    ['Description 1,Description 2', 'PAYROLL DEPOSIT,ACME PAYROLL', 'PAYROLL DEPOSIT ACME PAYROLL'],
  ])('under %s with %s say %s', (names, cells, description) => {
    expect(rowsOf(`Date,${names},Amount`, `2026-11-02,${cells},-5.00`)).toEqual([`-5 ${description}`]);
  });

  test('do not start with the spender’s name', () => {
    const lines = ['ALDI', 'LIDL', 'CVS'].map((shop) => `2026-11-02,Pat,${shop},-5.00`);
    expect(rowsOf('Date,Name,Description,Amount', ...lines)[0]).toBe('-5 ALDI Pat');
  });
});

test('three decimals after a comma are not thousands where semicolons separate', () => {
  expect(rowsOf('Date;Description;Montant', '2026-11-02;IGA;-10,500')).toEqual(['-10.5 IGA']);
});

test.each(['cibc-card', 'cibc-checking', 'td-card', 'td-iso', 'tangerine-checking', 'unlisted-french'])(
  '%s suggests Canadian dollars',
  (name) => {
    expect(read(fixture(`${name}.csv`))[0].hints.currency).toBe('CAD');
  },
);

test.each(['usbank-checking', 'usbank-card-older'])(
  '%s, with Tangerine’s columns, suggests US dollars',
  (name) => {
    expect(read(fixture(`${name}.csv`))[0].hints.currency).toBe('USD');
  },
);

test('a budgeting app’s export keeps its accounts’ names, and the digits in them', () => {
  const lines = ['Everyday (...4417)', 'Cash', 'Trip 2027', 'Visa x0932'].map(
    (name) => `${name},,2026-11-02,ALDI,$5.00,$0.00`,
  );
  const statements = read(['Account,Flag,Date,Payee,Outflow,Inflow', ...lines].join('\n'));
  expect(statements.map(({ hints, label, labelMask }) => [hints.app, label, labelMask])).toEqual([
    ['YNAB', 'Everyday (...4417)', '4417'],
    ['YNAB', 'Cash', undefined],
    ['YNAB', 'Trip 2027', undefined],
    ['YNAB', 'Visa x0932', '0932'],
  ]);
});
