import { setImmediate as nextTurn } from 'node:timers/promises';
import { aTransaction } from '@savings-rate/domain/testing/builders';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { runSql, scratchFolder } from '../testing/scratch';
import { startTestServer, type TestServer } from '../testing/testServer';
import type { TestUser } from '../testing/testUser';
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
  const { db } = server.services;
  let isDone = false;
  const writing = writeRows(server, importer, 30_000).finally(() => (isDone = true));
  const stagers = db.selectFrom('users').select('id').where('stager', 'is not', null);
  while (!(await stagers.executeTakeFirst())) await nextTurn();

  await writeRows(server, other, 1);
  expect(isDone).toBe(false);
  expect([0, 30_000]).toContain((await importer.sync()).count('transaction'));
  await writing;
  expect((await importer.sync()).count('transaction')).toBe(30_000);
});

const rowCountOf = async ({ services }: TestServer) =>
  (await sql<{ count: number }>`select count(*) as count from records`.execute(services.db)).rows[0].count;

test('a large write that fails at its end leaves nothing, not even what it staged', async () => {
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

test('what a killed server had staged is dropped at the next start', async () => {
  const server = await startTestServer();
  const user = await server.signUp();
  const before = await rowCountOf(server);
  await writeRows(server, user, 5000);
  await server.services.db.updateTable('users').set({ head: before, stager: 'killed' }).execute();
  await server.close();
  expect(await rowCountOf(await startTestServer({ env: server.env }))).toBe(before);
});

/** Stops the deleting that follows a write, as a crash would. */
async function withoutSweeping({ services }: TestServer, work: () => Promise<unknown>) {
  await sql`create trigger crash before delete on records when old.month > 0
    begin select raise(abort, 'crash'); end`.execute(services.db);
  await work();
  await sql`drop trigger crash`.execute(services.db);
}

test('rows that a large write replaced or removed stay unseen until a start sweeps them', async () => {
  const server = await startTestServer({ env: { DATA_DIR: scratchFolder() } });
  const user = await server.signUp();
  await writeRows(server, user, 9000);
  await user.sync();
  await withoutSweeping(server, () =>
    server.services.ledgers.write(user.id, ({ draft }) => {
      for (const [at, row] of draft.all('transaction').entries()) {
        if (at < 6000) draft.remove('transaction', row.id);
        else draft.put('transaction', { ...row, date: '2026-12-01', notes: 'moved' });
      }
    }),
  );
  const countIn = async ({ services: { db } }: TestServer) =>
    (await db.selectFrom('records').select('month').where('month', 'in', [202611, 202612]).execute()).length;
  expect(await countIn(server)).toBe(12_000);
  const unopened = new Ledgers(server.services);
  for (const ledger of [await user.sync(), await unopened.read(user.id)])
    expect(ledger.all('transaction').map(({ notes }) => notes)).toEqual(Array(3000).fill('moved'));

  await server.close();
  expect(await countIn(await startTestServer({ env: server.env }))).toBe(3000);
});

test('a deletion that is cut short holds at once, and the next start finishes it', async () => {
  const server = await startTestServer({ env: { DATA_DIR: scratchFolder() } });
  const user = await server.signUp();
  await withoutSweeping(server, () => user.call('DELETE', '/account', { password: user.login.password }));
  expect(await rowCountOf(server)).toBeGreaterThan(0);
  expect((await user.call('GET', '/sync')).body.code).toBe('account_deleted');
  await expect(user.signIn()).rejects.toThrow('wrong_credentials');
  await server.close();
  const { services } = await startTestServer({ env: server.env });
  expect(await services.db.selectFrom('users').select('id').execute()).toEqual([]);
});

test('other users are served while many rows are deleted', async () => {
  const server = await startTestServer();
  const [leaver, other] = [await server.signUp(), await server.signUp()];
  await writeRows(server, leaver, 30_000);
  const deleting = leaver.call('DELETE', '/account', { password: leaver.login.password });
  while ((await rowCountOf(server)) > 30_000) await nextTurn();
  await writeRows(server, other, 1);
  expect(await rowCountOf(server)).toBeGreaterThan(1000);
  expect((await deleting).status).toBe(200);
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
