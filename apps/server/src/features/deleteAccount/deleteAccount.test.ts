import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { SampleProvider } from '../../import/providers/sample/provider';
import { sessionHash } from '../../platform/sessions/sessions';
import { linkSample } from '../../testing/sampleBank';
import { startTestServer, type TestServer } from '../../testing/testServer';
import { call, succeeded } from '../../testing/testUser';

async function busyUser(server: TestServer) {
  const user = await server.signUp();
  succeeded(await user.edit('setAlertRule', { id: 'amount_over', thresholdCents: 100 }));
  await server.addRows(user, [['2026-11-26', -250, 'CORNER SHOP']], {}, true);
  succeeded(await user.call('POST', '/links/start', {}));
  succeeded(await user.call('POST', '/devices', { platform: 'ios' }));
  return user;
}

/** Asks the database for its tables, so that one added later is searched too. */
async function tablesMentioning({ services: { db } }: TestServer, userId: string) {
  const found = [];
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(db);
    if (JSON.stringify(rows).includes(userId)) found.push(name);
  }
  return found.sort();
}

test('deleting an account leaves no row of that user in any table, and all of another’s', async () => {
  const server = await startTestServer();
  const [user, other] = [await busyUser(server), await busyUser(server)];
  const used = ['applied_edits', 'documents', 'edited_fields', 'records', 'sessions', 'tasks', 'users'];
  expect(await tablesMentioning(server, user.id)).toEqual(used);

  succeeded(await user.call('DELETE', '/account', { password: user.login.password }));
  await server.services.runner.runDue();
  expect(await tablesMentioning(server, user.id)).toEqual([]);
  expect(await tablesMentioning(server, other.id)).toEqual(used);
  expect((await user.call('GET', '/sync')).status).toBe(401);
  expect((await call(`${server.url}/auth/sign-in`, 'POST', user.login)).status).toBe(401);
  expect((await (await server.signUp(user.login)).sync()).count('transaction')).toBe(0);
});

test('the user’s bank links are revoked, even if the bank answers only later', async () => {
  const server = await startTestServer();
  const user = await server.signUp();
  await linkSample(server, user);
  const revoke = vi
    .spyOn(SampleProvider.prototype, 'revoke')
    .mockRejectedValueOnce(new Error('The bank is down'));
  onTestFinished(() => revoke.mockRestore());
  succeeded(await user.call('DELETE', '/account', { password: user.login.password }));
  for (let round = 0; round < 3; round += 1) {
    await server.services.runner.runDue();
    server.clock.now += 60_000;
  }
  expect(revoke).toHaveBeenCalledTimes(2);
  expect(await tablesMentioning(server, user.id)).toEqual([]);
});

test('a wrong or missing password deletes nothing and keeps the user signed in', async () => {
  const user = await busyUser(await startTestServer());
  expect((await user.call('DELETE', '/account', { password: 'not it' })).status).toBe(403);
  expect((await user.call('DELETE', '/account')).status).toBe(400);
  expect((await user.sync()).count('transaction')).toBe(1);
});

test('every token that the account ever had says that it was deleted, and one that only ended does not', async () => {
  const server = await startTestServer();
  const user = await server.signUp();
  const codeFor = async (token: string) =>
    (await user.call('GET', '/sync', undefined, { authorization: `Bearer ${token}` })).body.code;
  const { token: ended } = (await call(`${server.url}/auth/sign-in`, 'POST', user.login)).body;
  const password = 'another password';
  succeeded(await user.call('POST', '/auth/password', { ...user.login, newPassword: password }));
  expect(await codeFor(ended)).toBe('signed_out');

  // As release 0.1 made them, without the user's id.
  const session = { token_hash: sessionHash(server.services, 'older'), user_id: user.id, expires_at: 9e12 };
  await server.services.db.insertInto('sessions').values(session).execute();
  succeeded(await user.call('DELETE', '/account', { password }));
  for (const token of [user.token, ended, 'older']) expect(await codeFor(token)).toBe('account_deleted');
  expect(await codeFor('unknown.token')).toBe('signed_out');
});
