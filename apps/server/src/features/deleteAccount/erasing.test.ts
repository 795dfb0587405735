import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { DAY_MS } from '@savings-rate/domain/common/calendar';
import { expect, test, vi } from 'vitest';
import { scratchFolder } from '../../testing/scratch';
import { startTestServer, type BriefRow, type TestServer } from '../../testing/testServer';
import { succeeded } from '../../testing/testUser';

const shopping = (count: number): BriefRow[] =>
  Array.from({ length: count }, (_, i) => ['2026-11-10', -1 - i, `SHOP ${'X'.repeat(i % 60)}`]);

/** The start of each sealed value that is stored now. It holds the nonce, without which nothing decrypts. */
async function noncesIn({ services: { db } }: TestServer): Promise<string[]> {
  const rows = [];
  for (const table of ['users', 'records', 'documents'] as const)
    rows.push(...(await db.selectFrom(table).select('sealed').execute()));
  return rows.map(({ sealed }) => sealed.toString('latin1', 0, 12));
}

/** Three users whose rows are mixed in the file, and a count of the deleted values that are still in it. */
async function setUp() {
  const DATA_DIR = scratchFolder();
  const server = await startTestServer({ env: { DATA_DIR } });
  const users = [await server.signUp(), await server.signUp(), await server.signUp()];
  const everStored = new Set<string>();
  for (let round = 0; round < 12; round += 1) {
    for (const user of users) await server.addRows(user, shopping(5 + 9 * round), { id: `a${round % 3}` });
    for (const nonce of await noncesIn(server)) everStored.add(nonce);
  }
  async function countRemains(on = server) {
    const live = new Set(await noncesIn(on));
    const files = readdirSync(DATA_DIR).filter((name) => statSync(join(DATA_DIR, name)).isFile());
    const bytes = files.map((name) => readFileSync(join(DATA_DIR, name), 'latin1')).join('');
    return [...everStored].filter((nonce) => !live.has(nonce) && bytes.includes(nonce)).length;
  }
  return { server, users, everStored, countRemains };
}

test('nothing remains in the SQLite file or its log after unlinking, or deleting an account', async () => {
  const { users, countRemains } = await setUp();
  for (const user of users) {
    succeeded(await user.call('DELETE', '/accounts/a1'));
    expect(await countRemains()).toBe(0);
  }
  for (const user of users) {
    succeeded(await user.call('DELETE', '/account', { password: user.login.password }));
    expect(await countRemains()).toBe(0);
  }
});

test('nor after taking a file out of an account that stays', async () => {
  const { server, users, everStored, countRemains } = await setUp();
  const [user] = users;
  for (const month of ['09', '10']) {
    const rows = Array.from({ length: 200 }, (_, i) => `2026-${month}-16,SHOP ${i},${i + 1}.00,`);
    const file = ['Date,Description,Withdrawals,Deposits', ...rows].join('\n');
    succeeded(await user.upload('a.csv', file, { accountName: 'Files', accountType: 'checking' }));
  }
  for (const nonce of await noncesIn(server)) everStored.add(nonce);
  const { id } = (await user.sync()).all('account').find(({ name }) => name === 'Files')!;
  expect((await user.call('DELETE', `/accounts/${id}/last-import`)).body.removedCount).toBe(200);
  expect(await countRemains()).toBe(0);
});

test('a backup that is being read only delays it', async () => {
  const { server, users, countRemains } = await setUp();
  const { database, db } = server.services;
  const { deleting } = await database.snapshot(async (reader) => {
    await reader.selectFrom('users').select('id').execute();
    const deleting = users[0].call('DELETE', '/account', { password: users[0].login.password });
    await expect.poll(() => db.selectFrom('users').select('id').execute()).toHaveLength(2);
    succeeded(await users[1].edit('editProfile', { locale: 'fr-CA' }));
    return { deleting };
  });
  succeeded(await deleting);
  expect(await countRemains()).toBe(0);
});

test('erasing that could not be done at once is done in the night', async () => {
  const { server, users, countRemains } = await setUp();
  await server.services.runner.runDue();
  vi.spyOn(server.services.database, 'erase').mockResolvedValueOnce(false);
  succeeded(await users[0].call('DELETE', '/accounts/a1'));
  expect(await countRemains()).toBeGreaterThan(0);
  server.clock.now += DAY_MS;
  await server.services.runner.runDue();
  expect(await countRemains()).toBe(0);
});
