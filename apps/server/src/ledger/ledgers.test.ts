import { setImmediate as nextTurn } from 'node:timers/promises';
import { aTransaction } from '@savings-rate/domain/testing/builders';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { runSql, scratchFolder } from '../testing/scratch';
import { startTestServer, type TestServer } from '../testing/testServer';
import type { TestUser } from '../testing/testUser';
import type { Step } from './commit';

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

test('a large write that fails at its end leaves nothing, and the next write clears what it staged', async () => {
  const server = await startTestServer();
  const user = await server.signUp();
  await expect(writeRows(server, user, 5000, () => Promise.reject(new Error('lost')))).rejects.toThrow(
    'lost',
  );
  expect((await server.services.ledgers.read(user.id)).count('transaction')).toBe(0);
  await writeRows(server, user, 3);
  expect((await user.sync()).count('transaction')).toBe(3);
  expect((await server.services.db.selectFrom('records').select('change').execute()).length).toBeLessThan(10);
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
