import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { aTransaction } from '@savings-rate/domain/testing/builders';
import type { Transaction } from '@savings-rate/domain/records/transaction';
import Sqlite from 'better-sqlite3';
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { DATABASE_FILE } from '../platform/db/open';
import { runSql, scratchFolder } from '../testing/scratch';
import { startTestServer, type TestServer } from '../testing/testServer';
import { TestUser } from '../testing/testUser';
import { openBlock } from './blocks';
import type { Step } from './commit';
import { Ledgers } from './ledgers';
import { MOST_TRANSACTIONS } from './limits';

function writeRows({ services }: TestServer, user: TestUser, count: number, step?: Step) {
  return services.ledgers.write(user.id, ({ draft, alongside }) => {
    for (let i = 0; i < count; i += 1) draft.put('transaction', aTransaction());
    if (step) alongside(step);
  });
}

test('a large write shows whole or not at all, while other users are served', async () => {
  const server = await startTestServer();
  const [importer, other] = [await server.signUp(), await server.signUp()];
  let isDone = false;
  const writing = writeRows(server, importer, 100_000).finally(() => (isDone = true));
  await nextTurn();
  await writeRows(server, other, 1);
  expect(isDone).toBe(false);
  expect([0, 100_000]).toContain((await importer.sync()).count('transaction'));
  await writing;
  expect((await importer.sync()).count('transaction')).toBe(100_000);
});

const rowCountOf = async ({ services }: TestServer) =>
  (await sql<{ count: number }>`select count(*) as count from records`.execute(services.db)).rows[0].count;

test('a large write that fails at its end leaves nothing', async () => {
  const server = await startTestServer();
  const user = await server.signUp();
  const before = await rowCountOf(server);
  await expect(writeRows(server, user, 5000, () => Promise.reject(new Error('lost')))).rejects.toThrow(
    'lost',
  );
  expect(await rowCountOf(server)).toBe(before);
  await writeRows(server, user, 3);
  expect((await user.sync()).count('transaction')).toBe(3);
});

test('after any writes by two servers, each record is stored once, and every reader has the same ledger', async () => {
  const server = await startTestServer();
  const { db, vault } = server.services;
  const user = await server.signUp();
  const servers = [server.services.ledgers, new Ledgers(server.services)];
  const expected = new Map<string, Transaction>();
  const change = fc.record({
    id: fc.nat(300).map(String),
    date: fc.constantFrom('2026-10-05', '2026-11-05', null),
  });
  const writes = fc.sample(fc.array(change, { maxLength: 200, size: 'max' }), { seed: 1, numRuns: 20 });

  for (const [turn, changes] of writes.entries()) {
    await servers[turn % 3 === 0 ? 0 : 1].write(user.id, ({ draft }) => {
      for (const { id, date } of changes) {
        if (date) expected.set(id, aTransaction({ id, date, notes: `é ${turn}` }));
        else expected.delete(id);
        if (date) draft.put('transaction', expected.get(id)!);
        else draft.remove('transaction', id);
      }
    });
    const rows = await db.selectFrom('records').selectAll().execute();
    const stored = rows.flatMap((row) => openBlock(vault, row).changes);
    expect(stored.filter(({ kind, record }) => kind === 'transaction' && record)).toHaveLength(expected.size);
    const newDevice = new TestUser(server.url, user.id, user.token, user.login);
    const unopened = new Ledgers(server.services);
    for (const ledger of [await user.sync(), await newDevice.sync(), await unopened.read(user.id)])
      expect(new Map(ledger.all('transaction').map((row) => [row.id, row]))).toEqual(expected);
  }
});

test('the rows of an import that release 0.1 never finished are dropped', async () => {
  const fixture = join(import.meta.dirname, '../fixtures/format-1');
  const DATA_DIR = scratchFolder();
  copyFileSync(join(fixture, DATABASE_FILE), join(DATA_DIR, DATABASE_FILE));
  const file = new Sqlite(join(DATA_DIR, DATABASE_FILE));
  file.exec(`insert into records select id, head + 1000, 199901, x'00' from users`).close();
  const { services } = await startTestServer({ env: { DATA_DIR, KEY_FILE: join(fixture, 'secret.key') } });
  expect(await services.db.selectFrom('records').selectAll().where('month', '=', 199901).execute()).toEqual(
    [],
  );
});

test('a large write leaves room on the disk for edits, and health fails once there is none', async () => {
  const server = await startTestServer();
  const user = await server.signUp();
  const freeBytes = vi.spyOn(server.services.database, 'freeBytes').mockResolvedValue(20e6);
  await expect(writeRows(server, user, 5000)).rejects.toMatchObject({ code: 'disk_full', status: 507 });
  await writeRows(server, user, 1);
  expect((await user.call('GET', '/health')).status).toBe(200);
  freeBytes.mockResolvedValue(4096);
  expect(await user.call('GET', '/health')).toMatchObject({ status: 503, body: { code: 'disk_full' } });
});

test('health fails while the database reads but cannot write', async () => {
  const server = await startTestServer({ env: { DATA_DIR: scratchFolder() } });
  await sql`pragma query_only = on`.execute(server.services.db);
  expect((await fetch(`${server.url}/health`)).status).toBe(500);
});

test('a ledger cannot grow past its limit, and can still be edited at it', async () => {
  const server = await startTestServer();
  const user = await server.signUp();
  const [{ id }] = await server.addRows(user, [['2026-11-03', -12, 'CORNER SHOP']]);
  vi.spyOn(await server.services.ledgers.read(user.id), 'count').mockReturnValue(MOST_TRANSACTIONS - 1);
  await expect(writeRows(server, user, 2)).rejects.toThrow('You can keep up to 150,000 transactions.');
  await writeRows(server, user, 1);
  expect((await user.edit('editTransaction', { id, notes: 'kept' })).status).toBe(200);
});

test('a user’s write does not wait for any number of other users’ long ones', async () => {
  const server = await startTestServer();
  const [editor, ...importers] = await Promise.all(Array.from({ length: 13 }, () => server.signUp()));
  const endings: (() => void)[] = [];
  const long = importers.map(({ id }) =>
    server.services.ledgers.write(id, () => new Promise<void>((resolve) => endings.push(resolve))),
  );
  await expect.poll(() => endings.length).toBe(12);
  expect((await editor.edit('editProfile', { locale: 'fr-CA' })).status).toBe(200);
  for (const end of endings) end();
  await Promise.all(long);
});

test('a full disk gives an error and loses nothing that was acknowledged', async () => {
  const server = await startTestServer({ env: { DATA_DIR: scratchFolder() } });
  const user = await server.signUp();
  const [{ id }] = await server.addRows(user, [['2026-11-03', -12, 'CORNER SHOP']]);
  await user.edit('editTransaction', { id, notes: 'kept' });
  await sql`pragma max_page_count = 1`.execute(server.services.db);

  const rows = Array.from({ length: 900 }, (_, i) => `2026-11-16,SHOP ${i},1.00,`);
  const file = ['Date,Description,Withdrawals,Deposits', ...rows].join('\n');
  const upload = () =>
    user.upload('a.csv', file, { accountName: 'Second', accountType: 'checking', currency: 'USD' });
  expect(await upload()).toMatchObject({ status: 500, body: { code: 'server_error' } });
  expect(server.logLines.join()).toContain('disk is full');
  expect((await user.sync()).all('transaction')).toMatchObject([{ notes: 'kept' }]);

  await sql`pragma max_page_count = 100000`.execute(server.services.db);
  expect((await upload()).status).toBe(200);
  expect((await user.sync()).count('transaction')).toBe(901);
});

test.runIf(process.env.TEST_ON_POSTGRES)(
  'lost connections give an error, and the server goes on',
  async () => {
    const server = await startTestServer();
    const user = await server.signUp();
    await writeRows(server, user, 2);
    const cutAll = `select pg_terminate_backend(pid, 5000) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()`;
    await expect(
      writeRows(server, user, 3000, () => runSql(server.env.DATABASE_URL, cutAll)),
    ).rejects.toThrow();
    await expect.poll(async () => (await user.call('GET', '/health')).status).toBe(200);
    await writeRows(server, user, 5);
    expect((await user.sync()).count('transaction')).toBe(7);
  },
);
