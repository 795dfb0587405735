import { expect, test } from 'vitest';
import { csv, start } from '../features/statements/testing';
import { readTextFile } from '../import/formats/read';
import { Documents } from '../platform/db/documents';
import { listStatementFiles } from './listStatementFiles';

const OCTOBER = { from: '2026-10-01', to: '2026-10-31' };
const BOTH = { from: '2026-10-01', to: '2026-11-30' };

/** A card stored as checking by two imports of format 1. The second added a twin of a coffee. */
async function upgraded(
  lastRow = ['2026-11-20', 89, 'PAYMENT - THANK YOU'],
  file = csv('2026-10-05,ALDI,-1.00'),
) {
  const importer = await start();
  const { server, user } = importer;
  const rows = await server.addRows(
    user,
    [
      ['2026-10-05', -80, 'KROGER #44'],
      ['2026-10-31', -4.5, 'PEETS'],
      ['2026-10-31', -4.5, 'PEETS'],
      lastRow,
    ],
    { id: 'card', coverage: [BOTH] },
  );
  const memory = (span) => ({
    marks: [],
    names: [],
    answers: { [readTextFile(Buffer.from(file))[0].layout]: {} },
    spans: [span],
  });
  await server.services.ledgers.write(user.id, async (write) => {
    const account = write.draft.require('account', 'card');
    write.draft.put('link', { ...write.draft.require('link', account.linkId), provider: 'statements' });
    const save = (kind, value) =>
      new Documents(server.services, kind).save(server.services.db, user.id, `${user.id} card`, value);
    await save('statement account', { memory: memory(BOTH) });
    const before = { account: { ...account, coverage: [OCTOBER] }, memory: memory(OCTOBER) };
    await save('last import', {
      before,
      addedIds: rows.slice(2).map(({ id }) => id),
      revised: [],
      removed: [],
    });
    await listStatementFiles(server.services, write);
  });
  return { ...importer, ids: rows.map(({ id }) => id) };
}

test('an account keeps its data, is asked about if it reads like a card, and can lose its last import once', async () => {
  const { accounts, rows, undo, ids } = await upgraded();
  expect(await accounts()).toMatchObject([
    { coverage: [BOTH], cardQuestion: 'open', files: [{ rowCount: 2 }, { rowCount: 2 }] },
  ]);
  expect((await undo('card')).body).toEqual({ removedCount: 2, accountRemoved: false });
  expect((await rows()).map(({ id }) => id)).toEqual(ids.slice(0, 2));
  expect(await accounts()).toMatchObject([{ coverage: [OCTOBER] }]);
  expect((await undo('card')).body.code).toBe('nothing_to_undo');
});

test('removing a file that was added since leaves every earlier row', async () => {
  const { add, rows, undo } = await upgraded();
  const before = await rows();
  await add(csv('2026-11-20,PAYMENT - THANK YOU,89.00', '2026-12-14,ALDI,-3.00'), { accountId: 'card' });
  await undo('card');
  expect((await rows()).map(({ id }) => id).sort()).toEqual(before.map(({ id }) => id).sort());
});

test('a card’s file is asked about where an account that showed no type was stored as checking', async () => {
  const { send } = await upgraded(['2026-11-20', -9, 'ALDI']);
  const next = csv('2026-12-14,ALDI,-3.00', '2026-12-20,PAYMENT - THANK YOU,98.00');
  expect((await send(next, { preview: true })).body.question).toMatchObject({ candidates: [{ id: 'card' }] });
});

test('a bank’s file is asked about where an account came from a budgeting app’s export', async () => {
  const mint = [
    'Date,Description,Original Description,Amount,Transaction Type,Category,Account Name',
    '11/20/2026,Aldi,ALDI,9.00,debit,Groceries,Everyday',
  ];
  const { send } = await upgraded(['2026-11-20', 900, 'ACME PAYROLL'], mint.join('\n'));
  const next = csv('2026-11-20,ACME PAYROLL,900.00', '2026-12-14,ALDI,-3.00');
  expect((await send(next, { preview: true })).body.question).toMatchObject({ candidates: [{ id: 'card' }] });
});

test('a hold that was stored as posted goes once a running balance adds up without it', async () => {
  const { add, rows, undo } = await upgraded(['2026-11-29', -175, 'HERTZ']);
  const last = async () => (await rows()).slice(3).map(({ amountCents }) => amountCents);
  const next = [
    '2026-10-31,PEETS,-4.50,900.00',
    '2026-12-01,HERTZ,-131.00,769.00',
    '2026-12-14,CVS,-9.00,760.00',
  ];
  await add(['Date,Description,Amount,Balance', ...next].join('\n'), { accountId: 'card' });
  expect(await last()).toEqual([13_100, 900]);
  await undo('card');
  expect(await last()).toEqual([17_500]);
});
