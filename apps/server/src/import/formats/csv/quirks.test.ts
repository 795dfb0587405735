import { describe, expect, test } from 'vitest';
import { accountTypeFrom } from '../identity';
import { read, rowsOf } from '../testing';

describe('money that has not moved is no transaction', () => {
  test.each([
    ['Status', 'Posted', 'Scheduled Bill Pay'],
    ['State', 'COMPLETED', 'REVERTED'],
    ['Status,Balance Impact', 'Completed,Debit', 'Completed,Memo'],
  ])('under %s', (header, moved, unmoved) => {
    const lines = [`2026-11-02,ALDI,-5.00,${moved}`, `2026-11-03,LIDL,-6.00,${unmoved}`];
    expect(rowsOf(`Date,Name,Amount,${header}`, ...lines)).toEqual(['-5 ALDI']);
  });
});

describe('two columns of money', () => {
  test('are both read when the header names only one in a known word', () => {
    const lines = ['2026-11-02,ACME,900.00,0.00', '2026-11-03,ALDI,0.00,5.00'];
    expect(rowsOf('Date,Description,Top-ups,Withdrawal', ...lines)).toEqual(['900 ACME', '-5 ALDI']);
  });

  const zeros = ['Date;Description;Debit;Credit', '2026-11-02;ALDI;5.00;0', '2026-11-03;ACME;0;900.00'];

  test('refuse a blank beside the unused side’s 0', () => {
    expect(() => rowsOf(...zeros, '2026-11-04;LIDL;;0')).toThrow('Line 4: the amount is missing');
  });

  test('keep a row that is really 0', () => {
    expect(rowsOf(...zeros, '2026-11-04;FEE WAIVED;0;0')).toContain('0 FEE WAIVED');
    const blanks = zeros.map((line) => line.replace(/;0(?=;|$)/, ';'));
    expect(rowsOf(...blanks, '2026-11-04;FEE WAIVED;0.00;')).toContain('0 FEE WAIVED');
  });
});

test.each([
  [
    'an Action column that holds the wording',
    'Run Date,Action,Symbol,Description,Type,Amount ($)',
    '11/13/2026,DEBIT CARD PURCHASE ALDI,,No Description,Cash,-5.00',
    '-5 DEBIT CARD PURCHASE ALDI',
  ],
  [
    'an extended text that is the only one',
    'Date,Transaction_Type,Debit_Amount,Credit_Amount,Extended_Text',
    '11/13/2026,POS Purchase,5.00,,ALDI',
    '-5 ALDI',
  ],
  [
    'a first line of figures about the account',
    '0000001234567890,2026/11/01,2026/11/30,100.00,95.00',
    '2026/11/13,5.00,ALDI,,00041,DEBIT',
    '-5 ALDI',
  ],
])('reads %s', (_, first, second, row) => {
  expect(rowsOf(first, second)).toEqual([row]);
});

test('two minus signs are a deposit', () => {
  const lines = ['posted,,11/13/2026,,ACME PAYROLL,--900.00', 'posted,,11/14/2026,,ALDI,-5.00'];
  expect(rowsOf(...lines)).toEqual(['900 ACME PAYROLL', '-5 ALDI']);
});

test('a wallet’s rows name the other person, and leave out what a card paid', () => {
  expect(
    rowsOf(
      'Datetime,Type,Note,From,To,Amount (total),Funding Source',
      '2026-11-02T18:00:00,Payment,tickets,Sam Roe,Pat Doe,+ $40.00,',
      '2026-11-03T18:00:00,Charge,dinner,Lee Poe,Pat Doe,- $25.00,Venmo balance',
      '2026-11-04T18:00:00,Payment,rent,Pat Doe,Lee Poe,- $900.00,Visa *1234',
      '2026-11-05T18:00:00,Standard Transfer,,,,- $15.00,',
    ),
  ).toEqual(['40 Sam Roe: tickets', '-25 Lee Poe: dinner', '-15 Standard Transfer']);
});

test('a wallet’s file of payments that a card funded says what to add instead', () => {
  const lines = [
    'Datetime,Type,Note,From,To,Amount (total),Funding Source',
    '2026-11-04T18:00:00,Payment,rent,Pat Doe,Lee Poe,- $900.00,Visa *1234',
  ];
  expect(() => rowsOf(...lines)).toThrow('Add that account’s statement instead');
});

test('a wallet’s only row names the other person too', () => {
  const lines = [
    'Datetime,Type,Note,From,To,Amount (total),Funding Source',
    '2026-11-02T18:00:00,Charge,rent,Pat Doe,Lee Poe,+ $9.00,',
  ];
  expect(rowsOf(...lines)).toEqual(['9 Lee Poe: rent']);
});

describe('Cash App’s Account column', () => {
  const header =
    'Date,Transaction Type,Amount,Fee,Net Amount,Asset Type,Asset Price,Notes,Name of sender/receiver,Account';
  const line = (type, amount, name, account) =>
    `2026-11-16 12:01:00 EST,${type},${amount},$0,${amount},,,,${name},${account}`;

  test('leaves out a payment that a linked card funded, and nothing that moved the balance', () => {
    expect(
      rowsOf(
        header,
        line('Sent P2P', '-$900', 'Lee Poe', 'Visa Debit 1230'),
        line('P2P', '-$800', 'Lee Poe', 'Chase Bank 4411'),
        line('Sent P2P', '-$25', 'Sam Roe', 'Your Cash'),
        line('P2P', '-$20', 'Sam Roe', 'Cash Balance'),
        line('P2P', '$40', 'Sam Roe', 'Visa Debit 1230'),
        line('Cash out', '-$15', '', 'Visa Debit 1230'),
        line('Cash Card Debit', '-$5', 'ALDI', 'Visa Debit 0987'),
      ),
    ).toEqual(['-25 Sam Roe', '-20 Sam Roe', '40 Sam Roe', '-15 Cash out', '-5 ALDI']);
  });

  test('neither splits the file nor gives it a linked card’s number', () => {
    const cashOut = line('Cash out', '-$15', '', 'Visa Debit 1230');
    const received = line('Received P2P', '$40', 'Sam Roe', 'Your Cash');
    for (const lines of [[received, received, cashOut], [cashOut]]) {
      const statements = read([header, ...lines].join('\n'));
      expect(statements.map(({ rows }) => rows.length)).toEqual([lines.length]);
      expect(statements[0].label ?? statements[0].number ?? statements[0].cardMasks).toBeUndefined();
    }
  });
});

describe('a running balance', () => {
  const withBalances = (...lines) =>
    read(['Date,Description,Amount,Balance', ...lines].join('\n'), 'checking')[0];
  const pendingIn = ({ rows }) => rows.filter(({ pending }) => pending).map(({ description }) => description);
  const lines = ['2026-11-04,C,-1.00,', '2026-11-03,B,-5.00,90.00', '2026-11-02,A,-7.00,95.00'];

  test.each([[lines], [lines.toReversed()]])(
    'that the newest rows lack shows that they are pending',
    (own) => {
      const statement = withBalances(...own);
      expect(pendingIn(statement)).toEqual(['C']);
      expect(statement).toMatchObject({
        openingCents: 10_200,
        balance: { cents: 9000 },
        balanceShows: 'held',
      });
    },
  );

  test('that only some days’ rows have leaves nothing pending', () => {
    expect(pendingIn(withBalances(...lines.toSpliced(2, 0, '2026-11-03,D,-2.00,')))).toEqual([]);
  });

  test('that the oldest row lacks leaves it posted', () => {
    const statement = withBalances(...lines.slice(1), '2026-11-01,D,-2.00,');
    expect([pendingIn(statement), statement.openingCents]).toEqual([[], 10_400]);
  });

  const week = [
    '02,A,-1.00,99.00',
    '03,B,-2.00,97.00',
    '04,C,-3.00,94.00',
    '04,D,-4.00,90.00',
    '05,E,-5.00,85.00',
    '06,F,-6.00,79.00',
    '07,G,-7.00,72.00',
    '08,H,-2.00,70.00',
    '09,I,-1.00,69.00',
  ].map((line) => `2026-11-${line}`);

  test('that jumps shows between which days money is missing, and how much', () => {
    expect(withBalances(...week.toSpliced(4, 1)).jumps).toEqual([
      { from: '2026-11-04', to: '2026-11-06', cents: 500 },
    ]);
  });

  test('of equal amounts shows a jump too', () => {
    const rents = ['01,A,-5.00,95.00', '08,A,-5.00,90.00', '15,A,-5.00,85.00', '29,A,-5.00,75.00'];
    expect(withBalances(...rents.map((line) => `2026-11-${line}`)).jumps).toEqual([
      { from: '2026-11-15', to: '2026-11-29', cents: 500 },
    ]);
  });

  test('does not jump where one day’s rows are in another order', () => {
    const { jumps, openingCents } = withBalances(...week.toSpliced(2, 2, week[3], week[2]));
    expect([jumps, openingCents]).toEqual([undefined, 10_000]);
  });

  test('that rises with purchases is money owed', () => {
    const [card] = read('11/16/2026,ALDI,5.00,,25.00\n11/17/2026,LIDL,6.00,,31.00');
    expect(card).toMatchObject({ openingCents: -2000, balance: { cents: -3100 }, balanceShows: 'owed' });
  });
});

test('an account that starts each row of a file with no header keeps its rows apart', () => {
  const lines = ['CHQ-00001', 'SAV-00002'].flatMap((account) => [
    `100012345678-${account},02-Nov-2026,ALDI,,5.00,,95.00`,
    `100012345678-${account},03-Nov-2026,ACME,,,10.00,105.00`,
  ]);
  expect(read(lines.join('\n'), 'checking')).toHaveLength(2);
  expect(rowsOf(...lines)).toEqual(['-5 ALDI', '10 ACME', '-5 ALDI', '10 ACME']);
});

test('a hold that is marked in its description is pending, and does not turn its column around', () => {
  const holds = ['ALDI', 'LIDL'].map((name) => `11/15/2026,Pending - 11/13 - ${name},8.00,`);
  const [{ rows }] = read(['Date,Description,Debit,Credit', ...holds, '11/14/2026,CVS,-6.00,'].join('\n'));
  expect(rows.map(({ description, amountCents, pending }) => [description, amountCents, pending])).toEqual([
    ['ALDI', 800, true],
    ['LIDL', 800, true],
    ['CVS', 600, undefined],
  ]);
});

test('PayPal’s holds are no transactions, and the bank’s money that it spent is not pending', () => {
  const lines = [
    'Date,Name,Type,Status,Amount',
    '2026-11-02,PayPal,Account Hold for Open Authorization,Pending,-7.00',
    '2026-11-03,PayPal,Reversal of General Account Hold,Completed,7.00',
    '2026-11-03,LYFT,Express Checkout Payment,Completed,-9.00',
    '2026-11-03,,Bank Deposit to PP Account,Pending,9.00',
  ];
  const [{ rows }] = read(lines.join('\n'), 'checking');
  expect(rows.map(({ amountCents, pending }) => [amountCents, pending])).toEqual([
    [900, undefined],
    [-900, undefined],
  ]);
});

test('a wallet’s failed payment is no transaction', () => {
  const lines = ['2026-11-02,ALDI,-5.00,CARD CHARGED', '2026-11-03,SAM,-6.00,PAYMENT FAILED'];
  expect(rowsOf('Date,Name,Amount,Status', ...lines)).toEqual(['-5 ALDI']);
});

test('a reference that starts with a date is not a second date', () => {
  const lines = [
    '11/13/2026,ALDI,-5.00,20261113000123',
    '11/14/2026,LIDL,-6.00,20261114000124',
    '11/14/2026,CVS,-7.00,99000000000125',
  ];
  expect(rowsOf(...lines)).toEqual(['-5 ALDI', '-6 LIDL', '-7 CVS']);
});

test('a spreadsheet’s sums below the last row are passed over', () => {
  const lines = ['11/13/2026,ALDI,5.00,,95.00', '11/14/2026,ACME,,9.00,104.00', ',,5.00,9.00,', ',,,4.00,'];
  expect(rowsOf(...lines)).toEqual(['-5 ALDI', '9 ACME']);
});

test('an American Express card from Canada is in Canadian dollars', () => {
  const file =
    'Date,Date Processed,Description,Card Member,Account #,Amount\n13 Nov 2026,14 Nov 2026,IGA,PAT DOE,-11005,5.00';
  expect(read(file)[0].hints).toMatchObject({
    bank: 'American Express',
    layoutType: 'credit',
    currency: 'CAD',
  });
});

test('money in comes first where the balance and the wording both say so', () => {
  const lines = ['2026-11-02,ACME PAYROLL,900.00,,900.00', '2026-11-03,ALDI,,5.00,895.00'];
  expect(rowsOf(...lines)).toEqual(['900 ACME PAYROLL', '-5 ALDI']);
});

test('a purchase abroad counts for what was billed', () => {
  const header = 'Date,Description,Transaction Amount,Transaction Currency,Billing Amount,Billing Currency';
  const [{ rows }] = read(`${header}\n2026-11-02,OXXO,-200.00,MXN,-14.00,CAD`, 'checking');
  expect(rows).toMatchObject([{ amountCents: 1400, currency: 'CAD' }]);
});

test('a dated last row is a total only if it adds up', () => {
  const lines = ['Date,Description,Amount', '2026-11-02,ALDI,-5.00', '2026-11-03,LIDL,-6.00'];
  expect(rowsOf(...lines, '2026-11-30,Total,-11.00')).toEqual(['-5 ALDI', '-6 LIDL']);
  expect(rowsOf(...lines, '2026-11-30,TOTAL WINE,-12.00')).toContain('-12 TOTAL WINE');
});

test('a column of true and false can say what is pending', () => {
  const [{ rows }] = read(
    'Date,Name,Amount,Pending\n2026-11-02,ALDI,-5.00,false\n2026-11-03,LIDL,-6.00,true',
  );
  expect(rows.map(({ pending }) => pending)).toEqual([undefined, true]);
});

test('a row with no status beside posted ones is pending where it says so', () => {
  const lines = [
    ',11/15/2026,CVS,PENDING DEBIT CARD PURCHASE,-4.00',
    'posted,11/14/2026,ALDI,Groceries,-5.00',
    ',11/14/2026,LIDL,Groceries,-6.00',
  ];
  expect(read(lines.join('\n'), 'checking')[0].rows.map(({ pending }) => pending)).toEqual([
    true,
    undefined,
    undefined,
  ]);
});

test.each([
  ['Roth IRA', 'other'],
  ['Thrift Savings Plan', 'other'],
  ['REER', 'other'],
  ['Work 401(k)', 'other'],
  ['Ira’s checking', 'checking'],
  ['Miracle savings', 'savings'],
])('an account called %s is of the type %s', (name, type) => {
  expect(accountTypeFrom(name)).toBe(type);
});
