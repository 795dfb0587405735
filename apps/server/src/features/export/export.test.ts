import { addDays } from '@savings-rate/domain/common/calendar';
import type { Draft } from '@savings-rate/domain/ledger/draft';
import { anAccount, aTransaction } from '@savings-rate/domain/testing/builders';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { startTestServer } from '../../testing/testServer';

async function userWith(fill: (draft: Draft) => void) {
  const server = await startTestServer();
  const user = await server.signUp();
  await server.services.ledgers.write(user.id, ({ draft }) => {
    draft.put('account', anAccount());
    fill(draft);
  });
  const rows = async (path = '/export.csv') =>
    Papa.parse<Record<string, string>>((await user.call('GET', path)).text, {
      header: true,
      skipEmptyLines: true,
    }).data;
  return { server, user, rows };
}

test('starts with a byte order mark and the public columns, and holds only the user’s own rows', async () => {
  const { server } = await userWith((draft) => draft.put('transaction', aTransaction()));
  const reply = await (await server.signUp()).call('GET', '/export.csv');
  expect(reply.headers.get('content-type')).toBe('text/csv; charset=utf-8');
  expect(reply.text).toMatch(
    /^\ufeffdate,payee,description,money_in,money_out,currency,account,category,counts_as,pending,.*\r\n$/,
  );
  expect((await fetch(`${server.url}/export.csv`)).status).toBe(401);
});

test('gives each row or split line its place, in its own currency', async () => {
  const splits = [
    { categoryId: 'pay', amountCents: -200_000 },
    { categoryId: 'transport', amountCents: -5000 },
  ] as const;
  const { rows } = await userWith((draft) => {
    for (const transaction of [
      aTransaction({ date: '2026-11-05', amountCents: -205_000, splits: [...splits] }),
      aTransaction({ date: '2026-11-04', payee: 'Épicerie "Côté", inc.', currency: 'CAD', notes: 'a\nb' }),
      aTransaction({ date: '2026-11-03', pending: true }),
      aTransaction({ date: '2026-11-02', categoryId: 'transfer' }),
      aTransaction({ date: '2026-11-01', excludedFromRate: true, monthShift: -1 }),
    ]) {
      draft.put('transaction', transaction);
    }
  });
  expect(await rows()).toMatchObject([
    { money_in: '2000.00', money_out: '', category: 'pay', counts_as: 'income', pending: '' },
    { money_in: '50.00', category: 'transport', counts_as: 'spending' },
    { payee: 'Épicerie "Côté", inc.', money_out: '10.00', currency: 'CAD', notes: 'a\nb' },
    { counts_as: 'not counted', pending: 'yes' },
    { counts_as: 'not counted', category: 'transfer' },
    { counts_as: 'not counted', date: '2026-11-01', counts_in: '2026-10' },
  ]);
});

test('gives each context its part of a row', async () => {
  const allocations = (amountCents: number) => [{ contextId: 'business' as const, amountCents }];
  const { rows } = await userWith((draft) => {
    draft.put('transaction', aTransaction({ date: '2026-11-02', allocations: allocations(1000) }));
    draft.put('transaction', aTransaction({ date: '2026-11-01', allocations: allocations(300) }));
  });
  expect((await rows()).map((row) => [row.context, row.money_out])).toEqual([
    ['business', '10.00'],
    ['personal', '7.00'],
    ['business', '3.00'],
  ]);
});

test('tells apart accounts with one name', async () => {
  const { rows } = await userWith((draft) => {
    for (const [index, name] of ['Visa', 'Visa', 'Visa (2)', 'visa'].entries()) {
      draft.put('account', anAccount({ id: `a${index}`, name, mask: undefined }));
      draft.put('transaction', aTransaction({ accountId: `a${index}` }));
    }
  });
  expect(new Set((await rows()).map(({ account }) => account.toLowerCase())).size).toBe(4);
});

test.each([
  ['=1+1', "'=1+1"],
  ['+1', "'+1"],
  ['-2+3', "'-2+3"],
  ['@SUM(A1)', "'@SUM(A1)"],
  ['\t=1+1\nmore', "'\t=1+1\nmore"],
  ['shop;=1+1', "shop;'=1+1"],
  ['shop\n=1+1', "shop\n'=1+1"],
  ['A-1 TAXI = FAST', 'A-1 TAXI = FAST'],
])('no cell runs %j as a formula', async (text, shown) => {
  const { rows } = await userWith((draft) =>
    draft.put('transaction', aTransaction({ payee: text, description: text, notes: text })),
  );
  expect(await rows()).toMatchObject([{ payee: shown, description: shown, notes: shown }]);
});

test('a long export holds every row once, newest first', async () => {
  const { rows } = await userWith((draft) => {
    for (let i = 0; i < 2500; i += 1)
      draft.put('transaction', aTransaction({ date: addDays('2020-01-01', i) }));
  });
  const dates = (await rows()).map(({ date }) => date);
  expect(dates).toEqual(Array.from({ length: 2500 }, (_, i) => addDays('2020-01-01', 2499 - i)));
});

test('exports goals, contributions and budget lines', async () => {
  const { rows } = await userWith((draft) => {
    const amounts = { currency: 'CAD', targetCents: 100_000, startingCents: 5000 } as const;
    const state = { priority: 1, archived: false, congratulated: false, createdAt: 0 } as const;
    draft.put('goal', { id: 'g', name: '=Été', ...amounts, ...state });
    draft.put('contribution', { id: 'c', goalId: 'g', amountCents: 2550, date: '2026-11-02' });
    const plan = { month: '2026-11', categoryId: 'dining', plannedCents: 30_000, currency: 'USD' } as const;
    draft.put('budgetLine', { id: 'b', ...plan });
  });
  expect(await rows('/export/goals.csv')).toMatchObject([
    { name: "'=Été", target: '1000.00', saved: '75.50', currency: 'CAD', priority: 'high', status: 'active' },
  ]);
  expect(await rows('/export/contributions.csv')).toMatchObject([
    { date: '2026-11-02', goal: "'=Été", amount: '25.50', currency: 'CAD' },
  ]);
  expect(await rows('/export/budget.csv')).toEqual([
    { month: '2026-11', category: 'dining', planned: '300.00', currency: 'USD' },
  ]);
});
