import { DAY_MS } from '@savings-rate/domain/common/calendar';
import { expect, test } from 'vitest';
import { startTestServer } from '../../testing/testServer';
import { call } from '../../testing/testUser';
import { issueTicket, redeemTicket, TICKET_MS } from '../../platform/sessions/tickets';

const account = { email: 'saver@example.com', password: 'mot de passé', locale: 'en', homeCurrency: 'USD' };

test('signing in ignores the address’s case and spaces, and how the password’s accents are composed', async () => {
  const { url } = await startTestServer();
  const { userId } = (await call(`${url}/auth/sign-up`, 'POST', account)).body;
  const login = { email: ' Saver@Example.com ', password: account.password.normalize('NFD') };
  expect((await call(`${url}/auth/sign-in`, 'POST', login)).body).toEqual({
    token: expect.any(String),
    userId,
  });
});

test('a wrong password and an unknown address get the same answer, in the language asked for', async () => {
  const { url } = await startTestServer();
  await call(`${url}/auth/sign-up`, 'POST', account);
  for (const email of [account.email, 'nobody@example.com']) {
    const reply = await call(
      `${url}/auth/sign-in`,
      'POST',
      { email, password: 'wrong' },
      { 'accept-language': 'fr-CA' },
    );
    expect([reply.status, reply.body.message]).toEqual([
      401,
      'Le courriel ou le mot de passe est incorrect.',
    ]);
  }
});

test.each([
  [{ email: 'SAVER@example.com' }, 409, 'email_taken'],
  [{ email: 'saver' }, 422, 'invalid_email'],
  [{ password: 'short' }, 422, 'invalid_password'],
  [{ homeCurrency: 'EUR' }, 400, 'invalid_input'],
  [{ timeZone: 'Mars/Olympus' }, 400, 'invalid_input'],
])('signing up with %o is refused', async (fields, status, code) => {
  const { url } = await startTestServer();
  await call(`${url}/auth/sign-up`, 'POST', account);
  expect(await call(`${url}/auth/sign-up`, 'POST', { ...account, ...fields })).toMatchObject({
    status,
    body: { code },
  });
});

test('a token ends on sign-out, or thirty days after its last use', async () => {
  const server = await startTestServer();
  const [leaving, staying] = [await server.signUp(), await server.signUp()];
  await leaving.call('POST', '/auth/sign-out');
  expect((await leaving.call('GET', '/sync')).status).toBe(401);
  for (const [days, status] of [
    [29, 200],
    [29, 200],
    [31, 401],
  ]) {
    server.clock.now += days * DAY_MS;
    expect((await staying.call('GET', '/sync')).status).toBe(status);
  }
});

test('attempts are limited for a minute, and a forwarded address counts only behind a named proxy', async () => {
  const statuses = async (url: string) => {
    const found = [];
    for (const host of [1, 2, 3]) {
      const headers = { 'x-forwarded-for': `203.0.113.${host}` };
      found.push((await call(`${url}/auth/sign-in`, 'POST', account, headers)).status);
    }
    return found;
  };
  const direct = await startTestServer({ env: { AUTH_RATE_LIMIT: '2' } });
  expect(await statuses(direct.url)).toEqual([401, 401, 429]);
  direct.clock.now += 60_000;
  expect(await statuses(direct.url)).toEqual([401, 401, 429]);

  const proxied = await startTestServer({ env: { AUTH_RATE_LIMIT: '2', TRUST_PROXY: '127.0.0.1' } });
  expect(await statuses(proxied.url)).toEqual([401, 401, 401]);
  // One account, guessed at from many addresses.
  expect(await statuses(proxied.url)).toEqual([401, 429, 429]);
});

test('a link ticket serves its own user until it expires, and is no bearer token', async () => {
  const server = await startTestServer();
  const user = await server.signUp();
  const ticket = await issueTicket(
    server.services,
    { userId: user.id, bearerToken: user.token },
    { theme: 'dark' },
  );
  expect(await redeemTicket(server.services, ticket)).toEqual({ userId: user.id, value: { theme: 'dark' } });
  expect((await user.call('GET', '/sync', undefined, { authorization: `Bearer ${ticket}` })).status).toBe(
    401,
  );
  server.clock.now += TICKET_MS;
  await expect(redeemTicket(server.services, ticket)).rejects.toMatchObject({ code: 'ticket_expired' });
});

test('a link ticket ends with its own sign-in, and with no other', async () => {
  const server = await startTestServer();
  const user = await server.signUp();
  const { token } = (await call(`${server.url}/auth/sign-in`, 'POST', user.login)).body;
  const pageOf = async (headers = {}) => (await user.call('POST', '/links/start', {}, headers)).body.url;
  const [own, other] = [await pageOf(), await pageOf({ authorization: `Bearer ${token}` })];
  await user.call('POST', '/auth/sign-out');
  expect((await call(own, 'GET')).status).toBe(410);
  expect((await call(`${own}/statements`, 'POST', new FormData())).body.code).toBe('ticket_expired');
  expect((await call(other, 'GET')).status).toBe(200);
});

test('a wait says how long it is, and correcting a clock that ran ahead does not lengthen it', async () => {
  const server = await startTestServer({ env: { AUTH_RATE_LIMIT: '1' } });
  const signIn = (headers = {}) => call(`${server.url}/auth/sign-in`, 'POST', account, headers);
  server.clock.now += DAY_MS;
  await signIn();
  server.clock.now += 15_000;
  const { body, headers } = await signIn();
  expect(body.message).toBe('Too many attempts. Try again in 45 seconds.');
  expect(headers.get('retry-after')).toBe('45');

  server.clock.now -= DAY_MS;
  expect((await signIn({ 'accept-language': 'fr' })).body.message).toContain('dans 1\u00a0minute.');
  server.clock.now += 60_000;
  expect((await signIn()).body.code).toBe('wrong_credentials');
});

test('closing sign-up refuses new accounts, and the others still sign in', async () => {
  const first = await startTestServer();
  const user = await first.signUp();
  const { url } = await startTestServer({ env: { ...first.env, SIGN_UP: 'closed' } });
  const reply = await call(`${url}/auth/sign-up`, 'POST', account);
  expect([reply.status, reply.body.code]).toEqual([403, 'sign_up_closed']);
  expect((await call(`${url}/auth/sign-in`, 'POST', user.login)).status).toBe(200);
});
