import { readdirSync, readFileSync, renameSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { scratchFolder } from '../../testing/scratch';
import { startTestServer } from '../../testing/testServer';

const STATEMENT = 'Date,Description,Withdrawals,Deposits\n2026-11-16,ZANZIBAR HARDWARE,7654.32,\n';

test('the database files and the log hold no readable payee, e-mail, note, amount, password or token', async () => {
  const DATA_DIR = scratchFolder();
  const server = await startTestServer({ env: { DATA_DIR } });
  const user = await server.signUp({ email: 'quokka@example.com', password: 'xylophone sunrise' });
  await user.upload('a.csv', STATEMENT, {
    accountName: 'Nest egg',
    accountType: 'checking',
    currency: 'USD',
  });
  const [{ id, payee }] = (await user.sync()).all('transaction');
  expect(payee).toMatch(/zanzibar/i);
  await user.edit('editTransaction', { id, notes: 'ukulele', categoryId: 'leisure' });
  const { url } = (await user.call('POST', '/links/start', {})).body;
  for (const address of [url, `${url}/nowhere`, '/sync?cursor=ukulele']) await user.call('GET', address);
  await server.services.runner.runDue();

  const files = readdirSync(DATA_DIR, { recursive: true }).map((name) => join(DATA_DIR, String(name)));
  const stored = files.filter((path) => statSync(path).isFile()).map((path) => readFileSync(path, 'latin1'));
  const everything = [...stored, ...server.logLines].join('\n').toLowerCase();
  expect(everything).toContain('create table');
  expect(everything).toContain('"route":"/transactions/:id"');
  const secrets = ['zanzibar', 'quokka', 'ukulele', 'nest egg', '765432,', '7654.32', 'xylophone', '$argon2'];
  for (const secret of [...secrets, user.token, url.split('/').at(-1)]) {
    expect(everything.includes(secret.toLowerCase()), secret).toBe(false);
  }
});

test('the key and the database are readable by their owner alone', async () => {
  const DATA_DIR = join(scratchFolder(), 'data');
  await (await startTestServer({ env: { DATA_DIR } })).signUp();
  const modes = ['', ...readdirSync(DATA_DIR)].map((name) => statSync(join(DATA_DIR, name)).mode & 0o077);
  expect(modes).toEqual([0, 0, 0, 0, 0]);
});

test('a missing or wrong key stops the server, and the right one opens the data again', async () => {
  const server = await startTestServer();
  const { env, services } = server;
  const user = await server.signUp();
  await server.close();
  const key = services.settings.KEY_FILE;
  renameSync(key, `${key}.kept`);
  await expect(startTestServer({ env })).rejects.toThrow(/key .* is missing/);
  writeFileSync(key, 'ab'.repeat(32));
  await expect(startTestServer({ env })).rejects.toThrow(/not the one that this database was made with/);
  writeFileSync(key, '');
  await expect(startTestServer({ env })).rejects.toThrow(/is not a key/);
  user.serverUrl = (await startTestServer({ env: { ...env, KEY_FILE: `${key}.kept` } })).url;
  expect((await user.sync()).profile.email).toBe(user.login.email);
});

test('a sealed value does not open in another user’s row', async () => {
  const server = await startTestServer();
  const [owner, other] = [await server.signUp(), await server.signUp()];
  await sql`update records set sealed = (select sealed from records where user_id = ${owner.id})
    where user_id = ${other.id}`.execute(server.services.db);
  const reply = await other.call('GET', '/sync');
  expect([reply.status, reply.body.code]).toEqual([500, 'server_error']);
});

test('a database from a newer release is refused', async () => {
  const server = await startTestServer();
  await sql`insert into kysely_migration values ('999-future', '2099-01-01')`.execute(server.services.db);
  await server.close();
  await expect(startTestServer({ env: server.env })).rejects.toThrow(/newer release/);
});
