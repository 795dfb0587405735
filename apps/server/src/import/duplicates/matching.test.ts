import { addDays } from '@savings-rate/domain/common/calendar';
import { expect, test } from 'vitest';
import { findDuplicates, MOST_ROWS_MATCHED_IN_PLACE } from './findDuplicates';
import { spanOf } from '../formats/statement';

const NOVEMBER = [{ from: '2026-11-01', to: '2026-11-30' }];
const day = (number) => addDays('2026-10-31', number);
const row = (made, fields = {}) => ({
  date: day(made),
  amountCents: 450,
  currency: 'USD',
  description: 'PEETS',
  ...fields,
});
const postedOn = (number, fields = {}) => row(number, { postedDate: day(number), ...fields });
const days = (first, last) => Array.from({ length: last - first + 1 }, (_, at) => first + at);

async function newRows(rows, fresh, held = {}) {
  const matches = await findDuplicates({ rows, coverage: NOVEMBER, spans: [spanOf(rows)], ...held }, fresh);
  const found = matches.filter((at) => at !== undefined);
  expect(new Set(found).size).toBe(found.length);
  return fresh.filter((_, at) => matches[at] === undefined);
}

test.each([
  ['PEETS #0218 BERKELEY CA', 'Peet’s Coffee'],
  ['H-E-B #425', 'HEB'],
  ['WAL-MART #12', 'Walmart'],
  ['POS PURCHASE', 'KROGER #44'],
  ['CHECK 1042', 'Maple Court'],
])('%s is the same row as %s', async (held, description) => {
  expect(await newRows([row(5, { description: held })], [row(5, { description })])).toEqual([]);
});

test.each([
  ['MANULIFE INSURANCE', 'KROGER #44'],
  ['ZELLE TO ODILE M', 'ZELLE TO DANA W'],
])('%s and %s on one day are two rows', async (held, description) => {
  expect(await newRows([row(5, { description: held })], [row(5, { description })])).toHaveLength(1);
});

test('another app may rename and redate a row, on days that both files list', async () => {
  const around = [row(2, { amountCents: 1 }), row(20, { amountCents: 2 })];
  const renamed = [row(5, { description: 'Rent' }), row(12, { description: 'Gift', amountCents: 900 })];
  const held = [...around, row(5), row(10, { amountCents: 900 })];
  expect(await newRows(held, [...around.map((own) => ({ ...own })), ...renamed])).toEqual([]);
  expect(
    await newRows(held, [...around.map((own) => ({ ...own })), ...renamed], { isSameLayout: true }),
  ).toEqual(renamed);
});

test('ids tell two coffees apart where files only meet, unless the bank renews them all', async () => {
  const untilThe5th = { isSameLayout: true, coverage: [{ from: day(1), to: day(5) }] };
  const withId = (providerTxnId, amountCents = 450) => row(5, { providerTxnId, amountCents });
  expect(await newRows([withId('a')], [withId('b'), row(9)], untilThe5th)).toHaveLength(2);
  expect(await newRows([withId('a')], [withId('b'), row(9)], { isSameLayout: true })).toHaveLength(1);
  expect(await newRows([withId('a'), withId('b', 7)], [withId('c'), withId('d', 7)], untilThe5th)).toEqual(
    [],
  );
});

test('the description breaks a tie', async () => {
  const other = row(5, { description: 'STARBUCKS' });
  expect(await newRows([row(5)], [other, row(5, { description: 'PEETS #0218' })])).toEqual([other]);
});

test('a daily coffee is new on days that the files do not share', async () => {
  expect(
    await newRows(
      days(1, 20).map((at) => row(at)),
      days(15, 30).map((at) => postedOn(at)),
    ),
  ).toHaveLength(10);
  expect(await newRows([row(10), row(16)], [row(12), row(13)])).toHaveLength(2);
});

test('fares of one day that posted on different days are different fares', async () => {
  const fare = (made, posted) => row(made, { postedDate: day(posted) });
  expect(await newRows([fare(14, 15)], [fare(14, 16), fare(15, 16)])).toHaveLength(2);
});

test('a daily coffee is not doubled by a file whose dates all come a day later', async () => {
  const others = days(1, 10).map((at) => [at * 2, { amountCents: 1000 + at, description: 'ALDI' }]);
  const made = [...days(2, 20).map((at) => row(at)), ...others.map(([at, fields]) => row(at, fields))];
  const posted = made.map(({ date, ...rest }) => ({
    ...rest,
    date: addDays(date, 1),
    postedDate: addDays(date, 1),
  }));
  expect(await newRows(made, posted)).toEqual([]);
  expect(await newRows(posted, made)).toEqual([]);
});

test('a pending row is not taken for an earlier purchase, another payee’s, or one a week later', async () => {
  const fresh = [row(8, { amountCents: 500 }), row(11, { amountCents: 500, description: 'ALDI' }), row(17)];
  expect(await newRows([row(10, { pending: true })], fresh)).toEqual(fresh);
});

test('an older file’s pending row is already there as a posted one', async () => {
  expect(await newRows([row(12, { amountCents: 550 })], [row(10, { pending: true })])).toEqual([]);
});

test('thousands of equal amounts on one day match one to one', async () => {
  const many = (name) => days(1, 5000).map((at) => row(5, { description: `${name} ${at}` }));
  expect(await newRows(many('ALDI'), [...many('ALDI STORE'), row(5)])).toHaveLength(1);
});

test('a date with no label is known for the posting date when its rows come later', async () => {
  const made = days(1, 20).flatMap((at) => [
    row(at),
    row(at, { amountCents: 1000 + at, description: 'ALDI' }),
  ]);
  const later = made.map((own) => ({ ...own, date: addDays(own.date, 2) }));
  expect(await newRows(made, later)).toEqual([]);
  expect(await newRows(later, made)).toEqual([]);
});

test('a very long file is matched on another thread, with the same result', async () => {
  const held = days(1, MOST_ROWS_MATCHED_IN_PLACE).map((at) => row(1 + (at % 30), { amountCents: at }));
  expect(await newRows(held, [...held, row(5, { amountCents: -1 })])).toEqual([row(5, { amountCents: -1 })]);
});

test('a pending row that posted on its own day is not taken for the next day’s', async () => {
  expect(await newRows([row(5, { pending: true })], [row(6), row(5)])).toEqual([row(6)]);
});

test('refunds on the days of their purchases are new rows', async () => {
  const [bought, refunded] = [450, -450].map((amountCents) => [5, 9].map((at) => row(at, { amountCents })));
  const other = row(7, { amountCents: 900 });
  expect(await newRows(bought, [...bought, ...refunded])).toEqual(refunded);
  expect(await newRows([...bought, other], refunded)).toEqual(refunded);
});
