import { describe, expect, test } from 'vitest';
import { readAmount } from './amounts';
import { readDateCell } from './dates';
import { MAX_FILE_ROWS } from './statement';
import { fixture, FIXTURES, ofxOf, read, totalsOf } from './testing';

const csv = (...rows) => ['Date,Description,Amount', ...rows].join('\n');
const rowsOf = (name) => read(fixture(name), 'checking').flatMap(({ rows }) => rows);
const amountsOf = ([statement]) => statement.rows.map(({ amountCents }) => amountCents);

test.each(FIXTURES)('%s reads to its totals, with no question', (name, expected) => {
  const statements = read(fixture(name), expected.accountType);
  expect(expected).toMatchObject(totalsOf(statements));
  expect(statements.filter(({ dateDoubt, signDoubt }) => dateDoubt ?? signDoubt)).toEqual([]);
});

test.each([
  ['rbc-checking.csv', { description: 'PAYROLL DEPOSIT TIDEWRACK MARINE', currency: 'CAD' }],
  [
    'chase-card.csv',
    { description: 'TST* SALT & THISTLE', bankType: 'Sale', providerCategory: 'Food & Drink' },
  ],
  ['chase-card.csv', { date: '2026-11-21', postedDate: '2026-11-22' }],
  ['bmo-checking.csv', { description: 'TF XXXX4826', bankType: 'CW' }],
  ['tangerine-checking.csv', { description: 'EFT Deposit from SALTMARSH GAMES' }],
  ['tangerine-card.csv', { description: 'NESTERS MARKET #4512 VANCOUVER BC', providerCategory: 'Groceries' }],
  ['usbank-checking.csv', { description: 'WEB AUTHORIZED PMT XCEL ENERGY' }],
  ['usbank-card-older.csv', { description: 'CUB FOODS #1612 EAGAN MN', merchantCode: '5411' }],
  ['desjardins-checking.csv', { description: "Achat /BRÛLERIE L'ŒIL DE BŒUF" }],
  ['ofx-sgml-oneline-checking.qfx', { description: 'STOP & SHOP 0614 QUINCY MA' }],
  ['ofx-1252-french-checking.ofx', { description: 'Dépôt de paie Coopérative Boréale' }],
  ['bofa-card.csv', { description: 'TEMPORARY CREDIT - DISPUTE', pending: true, date: '2026-11-21' }],
  ['unlisted-many-accounts.csv', { description: 'SHELL OIL 5744' }],
])('%s has the row %j', (name, row) => {
  expect(rowsOf(name)).toContainEqual(expect.objectContaining(row));
});

test.each([
  ['chase-checking.csv', 550_042],
  ['td-checking.csv', 454_866],
  ['td-card.csv', -34_412],
  ['ofx-xml-card.qfx', -30_895],
])('%s ends on a balance of %i cents', (name, cents) => {
  expect(read(fixture(name))[0].balance?.cents).toBe(cents);
});

test.each([
  ['-$1,234.50', -123_450],
  ['($12.00)', -1200],
  ['1 234,5 $', 123_450],
  ['1.234,56', 123_456],
  ['12.00-', -1200],
  ['−7', -700],
  ['+500.0000', 50_000],
  ['CA$ 1,234', 123_400],
  ['.5', 50],
  ['1.234', undefined],
  ['12,34,56', undefined],
  ['1 2', undefined],
  ['9999999999.00', undefined],
])('the amount %s is %s cents', (text, cents) => {
  expect(readAmount(text)).toBe(cents);
});

test.each([
  '2026-11-02T23:30:00-08:00',
  '2026.11.02',
  '20261102120000[0:GMT]',
  'Monday, November 2nd, 2026',
  'mar. 2 nov. 2026',
  '11/02/2026  Mon',
  '2026-11-02 (lun.)',
  'Nov 2, 2026, Monday 3:05 PM',
  '2-Nov-26',
  '02NOV2026',
  '11/2/26 3:05 PM',
  '46328',
])('the date %s is November 2', (text) => {
  expect(readDateCell(text)?.mdy).toBe('2026-11-02');
});

describe('date order', () => {
  const unclear = csv('03/04/2026,KROGER,-5.00', '03/05/2026,SHELL,-6.00');

  test('is asked, with examples, when no day is above 12', () => {
    const example = { written: '03/04/2026', description: 'KROGER', mdy: '2026-03-04', dmy: '2026-04-03' };
    expect(read(unclear)[0].dateDoubt?.[0]).toEqual(example);
    expect(totalsOf(read(unclear, 'checking', { dateOrder: 'dmy' })).lastDate).toBe('2026-05-03');
  });

  test('follows a day above 12, whatever the answer', () => {
    const statements = read(`${unclear}\n13/05/2026,ALDI,-7.00`, 'checking', { dateOrder: 'mdy' });
    expect(totalsOf(statements).firstDate).toBe('2026-04-03');
  });

  test('is year first where two-digit years would spread a month over decades', () => {
    expect(totalsOf(read(csv('26-11-02,A,-1.00', '26-11-20,B,-1.00'))).firstDate).toBe('2026-11-02');
  });

  test('is asked when a known layout’s dates look turned around', () => {
    const turned = fixture('chase-card-holders.csv')
      .toString()
      .replace(/11\/(\d\d)/g, '$1/11');
    expect(read(turned)[0].dateDoubt).toBeDefined();
  });
});

describe('the sign of a purchase', () => {
  const even = csv('2026-11-02,HARBOUR GOODS,20.00', '2026-11-03,ELM STREET,-30.00');

  test('is asked of a card whose rows do not show it', () => {
    expect(read(even, 'credit')[0].signDoubt?.examples).toHaveLength(2);
    expect(amountsOf(read(even, 'credit', { purchaseSign: 'positive' }))).toEqual([2000, -3000]);
  });

  test('follows a card’s payment row, whatever the answer', () => {
    const card = `${even}\n2026-11-04,PAYMENT - THANK YOU,-90.00`;
    expect(amountsOf(read(card, 'credit', { purchaseSign: 'negative' }))).toEqual([2000, -3000, -9000]);
  });

  test('is not turned by a checking account’s payment to a card', () => {
    const checking = csv('2026-11-02,AMEX PAYMENT THANK YOU,-90.00', '2026-11-03,ACME PAYROLL,900.00');
    expect(amountsOf(read(checking, 'checking'))).toEqual([9000, -90_000]);
  });

  test('is asked when an unnamed column holds every amount', () => {
    expect(read('2026-11-02,ALDI,,5.00\n2026-11-03,LIDL,,6.00', 'checking')[0].signDoubt).toBeDefined();
  });
});

describe('OFX', () => {
  const withEntry = (entry) => read(ofxOf([]).replace('</BANKTRANLIST>', `<STMTTRN>${entry}</BANKTRANLIST>`));
  const paid = '<TRNTYPE>CHECK<DTPOSTED>20261104<TRNAMT>-5.00';

  test.each([
    [`${paid}<CHECKNUM>104`, { description: 'CHECK 104' }],
    [`${paid}<NAME></NAME><MEMO><![CDATA[A & W]]></MEMO>`, { description: 'A & W' }],
    [`${paid}<NAME>I <3 PIZZA<SIC>5812`, { description: 'I <3 PIZZA', merchantCode: '5812' }],
    [`${paid}<!-- <NAME>OLD --><NAME>Caf&#233; &amp; Co`, { description: 'Café & Co' }],
    [`${paid}<DTUSER>20261031`, { date: '2026-10-31', postedDate: '2026-11-04' }],
    [`${paid}<DTUSER>19700101`, { date: '2026-11-04' }],
    [`${paid}<NAME>Pending - 11/03 - HOTEL`, { description: 'HOTEL', pending: true }],
    [paid.replace('CHECK', 'HOLD'), { pending: true }],
    [paid.replace('5.00', '1,450'), { amountCents: 145 }],
    [paid.replace('5.00', '14,50'), { amountCents: 1450 }],
    [
      `${paid}<CURRENCY><CURRATE>1.4<CURSYM>CAD</CURRENCY>`,
      { currency: 'CAD', exchange: { currency: 'USD', rate: 1.4 } },
    ],
    [`${paid}<ORIGCURRENCY><CURRATE>1.4<CURSYM>CAD</ORIGCURRENCY>`, { currency: undefined }],
  ])('reads %s', (entry, row) => {
    expect(withEntry(entry)[0].rows).toEqual([expect.objectContaining(row)]);
  });

  test('a correction replaces or deletes the one entry that it names', () => {
    const amountsWith = (...tags) =>
      amountsOf(
        withEntry(
          tags.map((tag, at) => paid.replace('5.00', `${at + 1}.00`) + tag).join('</STMTTRN><STMTTRN>'),
        ),
      );
    const fix = (action) => `<FITID>c<CORRECTFITID>a<CORRECTACTION>${action}`;
    expect(amountsWith('<FITID>a', '<FITID>b', fix('REPLACE'))).toEqual([200, 300]);
    expect(amountsWith('<FITID>a', '<FITID>b', fix('DELETE'))).toEqual([200]);
    expect(amountsWith('<FITID>a', '<FITID>a', fix('REPLACE'))).toEqual([100, 200, 300]);
  });

  test('a correction names the row of an earlier file, by an id that does not show the bank’s', () => {
    const [{ rows }] = withEntry(`${paid}<FITID>5550001111-7`);
    const [later] = withEntry(`${paid}<FITID>8<CORRECTFITID>5550001111-7<CORRECTACTION>DELETE`);
    expect(later).toMatchObject({ rows: [], correctedIds: [rows[0].providerTxnId] });
    expect(rows[0].providerTxnId).not.toContain('0001111');
  });

  test('a balance is no transaction, but a shoe shop is', () => {
    const rows = [
      ['2026-11-01', 900, 'Beginning balance as of 11/01/2026'],
      ['2026-11-02', -90, 'NEW BALANCE #0412'],
    ];
    expect(amountsOf(read(ofxOf(rows)))).toEqual([9000]);
    expect(amountsOf(read(csv(...rows.map(([day, dollars, name]) => [day, name, dollars]))))).toEqual([9000]);
  });

  test('the other side of a transfer is not the file’s account', () => {
    const [{ number, type }] = withEntry(`${paid}<BANKACCTTO><ACCTID>999<ACCTTYPE>SAVINGS</BANKACCTTO>`);
    expect([number?.digits, type]).toEqual(['5550001111', 'checking']);
  });
});

test('a separator that was not quoted stays in the description', () => {
  const [{ rows }] = read(
    csv('2026-11-02,ALDI,-5.00', '2026-11-03,SMITH, JONES,-6.00', '2026-11-04,B,-1.00'),
  );
  expect(rows[1]).toMatchObject({ description: 'SMITH, JONES', amountCents: 600 });
});

test.each(['utf8', 'latin1'])('a tiny %s file keeps its accent', (encoding) => {
  const [{ rows }] = read(Buffer.from(csv('2026-11-02,Café,-5.00'), encoding));
  expect(rows[0].description).toBe('Café');
});

test('a declined payment is no transaction', () => {
  const file = 'Date,Payee,Amount,Status\n2026-11-02,ALDI,-5.00,Declined\n2026-11-02,ALDI,-5.00,Posted';
  expect(totalsOf(read(file)).rows).toBe(1);
});

const GOOD = ['11/13/2026,ALDI,-5.00', '11/14/2026,LIDL,-6.00'];
const NOVEMBER = ofxOf([['2026-11-02', -5, 'ALDI']]);

test.each([
  ['bad_date', 'Line 4: “11/31/2026”', csv(...GOOD, '11/31/2026,SHELL,-7.00')],
  ['bad_date', 'Line 4: the date is missing', csv(...GOOD, ',SHELL,-7.00')],
  ['bad_amount', 'Line 5: “abc”', csv('11/12/2026,"TWO\nLINES",-1.00', GOOD[0], '11/15/2026,SHELL,abc')],
  ['bad_amount', 'Line 4: the amount is missing', csv(...GOOD, '11/15/2026,SHE')],
  ['bad_amount', 'Line 1: “5.00 kr”', '2026-11-02,ALDI,5.00 kr,,95.00\n2026-11-03,LIDL,6.00 kr,,89.00'],
  ['mixed_dates', 'Line 4', csv(...GOOD, '15/11/2026,SHELL,-7.00')],
  ['mixed_dates', 'Line 2', csv('2026-02-11,SHELL,-7.00', ...GOOD)],
  ['bad_quotes', 'Line 2', csv('11/12/2026,"SHELL,-7.00', '11/13/2026,"ALDI",-5.00')],
  ['bad_columns', 'Line 4', csv(...GOOD, '11/15/2026,RENT,-1,200.00')],
  ['no_direction', 'Line 2', csv('11/13/2026,ACME PAYROLL,900.00', '11/14/2026,PURCHASE ALDI,6.00')],
  ['missing_column', 'amounts', 'Date,Description,Balance\n2026-11-02,ALDI,95.00'],
  ['no_transactions', 'No transactions', 'Date,Description,Amount\n'],
  ['no_transactions', 'No transactions', ''],
  ['not_a_statement', 'choose Download or Export', '%PDF-1.7\n'],
  ['not_a_statement', 'older or locked', Buffer.from('d0cf11e0a1b11ae100000000', 'hex')],
  ['not_a_statement', 'not a CSV', Buffer.from('89504e470d0a1a0a0000000d', 'hex')],
  ['cut_short', 'Line 3', NOVEMBER.slice(0, NOVEMBER.indexOf('</BANKTRANLIST>'))],
  ['bad_amount', 'Line 2', NOVEMBER.replace('-5.00', 'five')],
  ['bad_date', 'Line 2', NOVEMBER.replace('20261102', '20261302')],
])('is refused as %s, saying %s', (code, words, content) => {
  const text = { en: expect.stringContaining(words), 'fr-CA': expect.any(String) };
  expect(() => read(content)).toThrow(expect.objectContaining({ code, text }));
});

test('a file past a limit is refused', () => {
  const long = csv(`${GOOD[0]}\n`.repeat(MAX_FILE_ROWS + 1000));
  expect(() => read(long)).toThrow(expect.objectContaining({ code: 'too_many_rows' }));
});
