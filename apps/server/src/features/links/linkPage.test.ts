import { DAY_MS } from '@savings-rate/domain/common/calendar';
import { expect, test } from 'vitest';
import { linkSample } from '../../testing/sampleBank';
import { startTestServer } from '../../testing/testServer';
import { call, succeeded, type TestUser } from '../../testing/testUser';

const start = async (user: TestUser, body = {}): Promise<string> =>
  succeeded(await user.call('POST', '/links/start', body)).body.url;

test('the page is in the user’s language and theme until its ticket expires', async () => {
  const server = await startTestServer();
  const url = await start(await server.signUp({ locale: 'fr-CA' }), { theme: 'dark' });
  expect(url).toMatch(new RegExp(`^${server.url}/link/[\\w-]{43}$`));
  expect((await call(url, 'GET')).text).toContain('<html lang="fr-CA" data-theme="dark">');
  server.clock.now += DAY_MS;
  const expired = await call(url, 'GET');
  expect([expired.status, expired.headers.get('content-type')]).toEqual([410, 'text/html; charset=utf-8']);
  expect((await call(`${url}/complete`, 'POST', { provider: 'sample', handoff: 'us' })).status).toBe(410);
});

test('completing twice links a sample once, and an unknown bank not at all', async () => {
  const server = await startTestServer();
  const user = await server.signUp();
  const url = await start(user);
  const complete = (provider: string, handoff: string) =>
    call(`${url}/complete`, 'POST', { provider, handoff });
  expect([(await complete('sample', 'mars')).status, (await complete('other', 'us')).status]).toEqual([
    404, 404,
  ]);
  const [first, second] = await Promise.all([complete('sample', 'us'), complete('sample', 'us')]);
  await server.services.runner.runDue();
  expect(second.body.link).toEqual(first.body.link);

  const once = await server.signUp();
  await linkSample(server, once);
  expect((await user.sync()).count('transaction')).toBe((await once.sync()).count('transaction'));
});

test('a sample bank is refused beside real accounts', async () => {
  const server = await startTestServer();
  const user = await server.signUp();
  await server.addRows(user, [['2026-11-02', -5, 'CORNER SHOP']]);
  const reply = await call(`${await start(user)}/complete`, 'POST', { provider: 'sample', handoff: 'us' });
  expect([reply.status, reply.body.code]).toEqual([409, 'sample_beside_real']);
  expect((await user.sync()).count('account')).toBe(1);
});

test('a sample simulates activity, a posting and an expired login', async () => {
  const server = await startTestServer();
  const user = await server.signUp();
  const linkId = await linkSample(server, user);
  const url = await start(user, { linkId });
  const simulate = async (simulation: string) => {
    succeeded(await call(`${url}/simulate`, 'POST', { linkId, simulation }));
    await server.services.runner.runDue();
    return (await user.sync()).all('transaction');
  };
  const before = (await user.sync()).all('transaction');
  await user.edit('editTransaction', {
    id: before.find((row) => row.categoryId === 'coffee')!.id,
    categoryId: 'dining',
  });

  const active = await simulate('activity');
  const fresh = active.filter(({ id }) => !before.some((row) => row.id === id));
  expect(fresh.map(({ payee, categoryId, pending }) => [payee, categoryId, pending]).sort()).toEqual([
    ['Starbucks', 'dining', undefined],
    ['Target', 'shopping', true],
  ]);
  const posted = await simulate('posting');
  expect(posted.filter((row) => row.pending)).toEqual([]);
  expect(posted.map(({ id }) => id).sort()).toEqual(active.map(({ id }) => id).sort());

  expect(await simulate('expiry')).toHaveLength(posted.length);
  expect((await user.sync()).require('link', linkId).status).toBe('needs_reauth');
  const reply = await call(`${url}/complete`, 'POST', { provider: 'sample', handoff: 'us' });
  expect(reply.body.link).toEqual({ id: linkId, status: 'active' });
  expect(await simulate('activity')).toHaveLength(posted.length + 2);
});

test('a sample’s webhook needs its signature, and its simulations their own user', async () => {
  const server = await startTestServer();
  const linkId = await linkSample(server, await server.signUp());
  expect((await call(`${server.url}/webhooks/sample`, 'POST', { itemId: 'x' })).status).toBe(401);
  expect((await call(`${server.url}/webhooks/sample`, 'POST')).status).toBe(401);
  const url = await start(await server.signUp());
  expect((await call(`${url}/simulate`, 'POST', { linkId, simulation: 'expiry' })).status).toBe(404);
});
