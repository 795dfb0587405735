import { describe, expect, test } from 'vitest';
import { withAnswers } from './answers';
import { readTextFile } from './read';
import { fixture, FIXTURES, ofxOf, read, rowsOf } from './testing';

const csv = (...rows) => ['Date,Description,Amount', ...rows].join('\n');
const answered = (content, given, circumstances) =>
  withAnswers(readTextFile(Buffer.from(content))[0], given, circumstances);
const inflowsOf = ({ rows }) => rows.map(({ amountCents }) => -amountCents || 0);
const shops = (count, amount) =>
  csv(...Array.from({ length: count }, (_, at) => `2026-11-1${at},SHOP ${at},${amount}`));

test('a known layout outranks a word in a row', () => {
  const charges = [1, 2, 3].map((day) => `2026-11-0${day}T18:00:00,Charge,Pat Doe,Lee Poe,+ $4.00,`);
  const [statement] = read(['Datetime,Type,From,To,Amount (total),Funding Source', ...charges].join('\n'));
  expect(inflowsOf(statement)).toEqual([400, 400, 400]);
});

test('a column of debits and credits outranks a layout that the file only resembles', () => {
  const lines = ['DEBIT,ALDI,,5.00', 'DEBIT,LIDL,,6.00', 'CREDIT,ACME,,-9.00'].map(
    (line) => `2026-11-02,${line}`,
  );
  expect(rowsOf('Date,Transaction,Name,Memo,Amount', ...lines)).toEqual(['-5 ALDI', '-6 LIDL', '9 ACME']);
});

describe('a card’s file of a few unworded rows with one sign', () => {
  const preview = { type: 'credit', isPreview: true };

  test.each(['5.00', '-5.00'])('of %s is asked about, since they may be refunds', (amount) => {
    expect(answered(shops(4, amount), {}, preview).signDoubt).toBeDefined();
  });

  test('is not asked about once a longer file has shown the sign, unless it goes the other way', () => {
    const { answers: remembered } = answered(shops(8, '5.00'), {}, preview);
    expect(inflowsOf(answered(shops(2, '5.00'), {}, { ...preview, remembered }))).toEqual([-500, -500]);
    expect(answered(shops(2, '-5.00'), {}, { ...preview, remembered }).signDoubt).toBeDefined();
  });
});

describe('flipping the signs', () => {
  test.each(FIXTURES)('turns every row of %s', (name, { accountType: type }) => {
    const suggested = answered(fixture(name), {}, { type });
    const signOverride = suggested.purchaseSign === 'positive' ? 'negative' : 'positive';
    const flipped = answered(fixture(name), { signOverride }, { type });
    expect(inflowsOf(flipped)).toEqual(inflowsOf(suggested).map((cents) => -cents || 0));
  });

  test('holds for the next file, where an answer yields to the file', () => {
    const file = ofxOf([['2026-11-02', -5, 'ALDI']]);
    const { answers: remembered } = answered(file, { signOverride: 'positive' }, {});
    expect(inflowsOf(answered(file, {}, { remembered }))).toEqual([500]);
    expect(inflowsOf(answered(file, { purchaseSign: 'positive' }, {}))).toEqual([-500]);
  });
});

describe('amounts with no signs', () => {
  const header = 'Date,Description,Category,Amount';

  test('take their direction from a category', () => {
    expect(rowsOf(header, '2026-11-02,WEB,Payment,8.00', '2026-11-03,ALDI,Charge,8.00')).toEqual([
      '8 WEB',
      '-8 ALDI',
    ]);
    expect(rowsOf(header, '2026-11-02,ACME,Income,9.00', '2026-11-03,ALDI,Groceries,5.00')).toEqual([
      '9 ACME',
      '-5 ALDI',
    ]);
  });

  test('are refused where a category could go either way', () => {
    const lines = ['ACME,Income,9.00', 'ALDI,Groceries,5.00', 'SAM,Transfer,1.00'].map(
      (line) => `2026-11-02,${line}`,
    );
    expect(() => rowsOf(header, ...lines)).toThrow('Line 4: nothing says');
  });
});

describe('an unclear date order', () => {
  const unclear = csv('03/04/2026,KROGER,-5.00', '03/11/2026,SHELL,-6.00');
  const firstDay = (statement) => (statement.dateDoubt ? 'asks' : statement.rows[0].date);

  test('is asked only while both readings are in the past', () => {
    expect(firstDay(answered(unclear, {}, { today: '2026-11-03' }))).toBe('asks');
    expect(firstDay(answered(unclear, {}, { today: '2026-11-02' }))).toBe('2026-03-04');
    expect(firstDay(answered(csv('11/03/2026,A,-1.00'), {}, { today: '2026-04-01' }))).toBe('2026-03-11');
  });

  test('follows what an earlier file showed', () => {
    const { answers: remembered } = answered(csv('13/03/2026,A,-1.00'), {}, {});
    expect(firstDay(answered(unclear, {}, { remembered }))).toBe('2026-04-03');
  });
});
