import { addDays } from '@savings-rate/domain/common/calendar';
import { expect, test } from 'vitest';
import { ofxOf } from '../../import/formats/testing';
import { csv, NAMED, start } from './testing';

const withBalance = (...rows) => ['Date,Description,Amount,Balance', ...rows].join('\n');
/** A purchase every few days, both ends included. */
const every = (days, from, to) => {
  const rows = [];
  for (let day = from; day <= to; day = addDays(day, days)) rows.push(`${day},ALDI,-${day.slice(8)}.00`);
  return rows;
};

async function accountAfter(...files) {
  const { add, accounts } = await start();
  for (const file of files) await add(file, NAMED);
  const [account] = await accounts();
  return { ...account, days: account.coverage.map(({ from, to }) => `${from.slice(5)} ${to.slice(5)}`) };
}

test('a busy account’s file covers its first to its last row, and a quiet one’s the month', async () => {
  expect((await accountAfter(csv(...every(1, '2026-03-08', '2026-03-24')))).days).toEqual(['03-08 03-24']);
  expect(await accountAfter(csv(...every(8, '2026-03-08', '2026-03-24')))).toMatchObject({
    days: ['03-01 03-31'],
    dataUpTo: '2026-03-24',
  });
});

test('a gap is closed only as far as the account is ever quiet', async () => {
  const first = csv(...every(3, '2026-03-01', '2026-03-13'));
  expect((await accountAfter(first, csv(...every(3, '2026-03-16', '2026-03-31')))).days).toEqual([
    '03-01 03-31',
  ]);
  expect((await accountAfter(first, csv(...every(3, '2026-03-19', '2026-03-31')))).days).toEqual([
    '03-01 03-13',
    '03-19 03-31',
  ]);
});

test('a month that is left out does not make those around it partial', async () => {
  const files = [csv(...every(4, '2026-03-01', '2026-03-29')), csv(...every(4, '2026-05-03', '2026-05-31'))];
  expect((await accountAfter(...files)).days).toEqual(['03-01 03-31', '05-01 05-31']);
});

test('unlisted days on which rent or pay was due are missing, however quiet the account is', async () => {
  const february = (...rows) => csv(...rows, ...every(9, '2026-02-08', '2026-02-26'));
  const march = csv(...every(9, '2026-03-04', '2026-03-31'));
  const holed = ['02-01 02-26', '03-04 03-31'];
  expect((await accountAfter(february('2026-02-01,ALDI,-1.00'), march)).days).toEqual(['02-01 03-31']);
  expect((await accountAfter(february('2026-02-01,BIRCH LANE RENT,-1500.00'), march)).days).toEqual(holed);
  const pay = ['2026-02-02,FERNHILL LABS,2000.00', '2026-02-16,FERNHILL LABS,2010.00'];
  expect((await accountAfter(february(...pay), march)).days).toEqual(holed);
});

const FIRST = withBalance(
  '2026-03-01,ALDI,-40.00,960.00',
  '2026-03-02,SHELL,-50.00,910.00',
  '2026-03-13,KROGER,-80.00,830.00',
);

test('a balance that carries over closes a gap of any length', async () => {
  const later = withBalance('2026-06-29,SHELL,-30.00,800.00', '2026-06-30,ALDI,-5.00,795.00');
  expect((await accountAfter(FIRST, later)).days).toEqual(['03-01 06-30']);
  expect((await accountAfter(later, FIRST)).days).toEqual(['03-01 06-30']);
});

test('a balance that jumps says how much is missing, between files or within one, until a file fills the hole', async () => {
  const rows = [
    '2026-03-16,SHELL,-30.00,300.00',
    '2026-03-17,ALDI,-5.00,295.00',
    '2026-03-31,ALDI,-5.00,290.00',
  ];
  const holed = {
    days: ['03-01 03-13', '03-16 03-31'],
    balanceJumps: [{ from: '2026-03-14', to: '2026-03-15', cents: 50_000 }],
  };
  expect(await accountAfter(FIRST, withBalance(...rows))).toMatchObject(holed);
  expect(await accountAfter([FIRST, ...rows].join('\n'))).toMatchObject(holed);
  const filling = withBalance('2026-03-14,RENT,-499.00,331.00', '2026-03-15,ALDI,-1.00,330.00');
  const filled = await accountAfter(FIRST, withBalance(...rows), filling);
  expect([filled.days, filled.balanceJumps]).toEqual([['03-01 03-31'], undefined]);
});

test('OFX covers the period that it states, up to the day it was added', async () => {
  const file = ofxOf([['2026-12-15', -5, 'ALDI']], { from: '2026-12-10', to: '2027-01-31' });
  expect(await accountAfter(file)).toMatchObject({ days: ['12-10 01-06'], dataUpTo: '2027-01-06' });
});

test('the next download starts before what had yet to post', async () => {
  const card =
    'Transaction Date,Post Date,Description,Amount\n2026-03-13,2026-03-16,ALDI,-5.00\n2026-03-19,2026-03-20,LIDL,-6.00';
  expect((await accountAfter(card)).dataUpTo).toBe('2026-03-17');
});

test('a client who pays now and then is never due', async () => {
  const paid = ['2026-01-13', '2026-03-09', '2026-04-06'].map(
    (day) => `${day},LUMEN STUDIO DIRECT DEPOSIT,450.00`,
  );
  expect((await accountAfter(csv(...paid))).days).toEqual(['01-01 04-30']);
});

test('days that a balance proves missing do not show that the account is ever quiet', async () => {
  const rows = [
    '2026-03-13,ALDI,-5.00,995.00',
    '2026-03-14,ALDI,-6.00,989.00',
    '2026-03-15,ALDI,-4.00,985.00',
  ];
  const later = ['2026-05-15,ALDI,-5.00,500.00', '2026-05-16,ALDI,-5.00,495.00'];
  expect((await accountAfter(withBalance(...rows, ...later))).days).toEqual(['03-13 03-15', '05-15 05-16']);
});

test('one long holiday does not excuse as long a gap in an account that is used daily', async () => {
  const first = csv(...every(1, '2026-01-01', '2026-03-01'), ...every(1, '2026-03-20', '2026-09-13'));
  expect((await accountAfter(first, csv(...every(1, '2026-09-25', '2026-09-30')))).days).toEqual([
    '01-01 09-13',
    '09-25 09-30',
  ]);
});

test.each([
  ['stays covered if it posts', [], ['03-01 03-31']],
  [
    'is missing if it may be another visit',
    ['2026-03-20,PEETS,-4.50,Posted'],
    ['03-01 03-12', '03-14 03-31'],
  ],
])('a pending purchase from before the next file %s', async (_, more, days) => {
  const file = (posted, ...rows) =>
    ['Date,Description,Amount,Status', ...[...posted.map((row) => `${row},Posted`), ...rows].sort()].join(
      '\n',
    );
  const first = file(every(1, '2026-03-01', '2026-03-13'), '2026-03-13,PEETS,-4.50,Pending');
  const next = file(every(1, '2026-03-14', '2026-03-31'), '2026-03-14,PEETS,-4.50,Posted', ...more);
  expect((await accountAfter(first, next)).days).toEqual(days);
});
