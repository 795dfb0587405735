import { expect, test } from 'vitest';
import { MINUTE_MS } from '../../platform/http/limits';
import { startMailServer } from '../../testing/mailServer';
import { startTestServer } from '../../testing/testServer';
import { call } from '../../testing/testUser';

const NEW_PASSWORD = 'a brand new password';

async function setUp(env: Record<string, string> = {}) {
  const server = await startTestServer({ env });
  const user = await server.signUp({ locale: 'fr-CA' });
  const post = (path: string, body: object) => call(server.url + path, 'POST', body);
  const ask = (email = user.login.email) => post('/auth/reset-code', { email });
  async function loggedCode() {
    await ask();
    await server.services.runner.runDue();
    return [...server.logLines.join('').matchAll(/ est (\d{8})\./g)].at(-1)![1];
  }
  const reset = (code: string, email = user.login.email) =>
    post('/auth/reset', { email, code, password: NEW_PASSWORD });
  const signIn = async (password: string) =>
    (await post('/auth/sign-in', { ...user.login, password })).status;
  return { server, user, ask, loggedCode, reset, signIn };
}

test('a mailed code sets a new password once, and ends other sign-ins', async () => {
  const mail = await startMailServer();
  const { server, user, ask, reset, signIn } = await setUp({ SMTP_URL: mail.url });
  expect((await ask()).body).toEqual({ delivery: 'email' });
  await server.services.runner.runDue();
  expect(mail.received).toMatchObject([{ to: [user.login.email] }]);
  const code = / est (\d{8})\./.exec(mail.received[0].text)![1];
  expect(server.logLines.join('')).not.toContain(` ${code}`);

  expect((await reset(`${code.slice(0, 4)} ${code.slice(4)}`)).body.userId).toBe(user.id);
  expect((await reset(code)).body.code).toBe('wrong_code');
  expect((await user.call('GET', '/sync')).status).toBe(401);
  expect([await signIn(user.login.password), await signIn(NEW_PASSWORD)]).toEqual([401, 200]);
});

test('without a mail server the code is in the log, and never in the app', async () => {
  const { user, ask, loggedCode, reset } = await setUp();
  expect((await ask('nobody@example.com')).body).toEqual({ delivery: 'log' });
  const code = await loggedCode();
  expect((await user.sync()).all('notice')).toEqual([]);
  expect((await reset(code)).status).toBe(200);
});

test('an address without an account gets the same answers, limits included', async () => {
  const { user, ask, reset } = await setUp();
  async function answersFor(email: string) {
    const replies = [];
    for (let i = 0; i < 4; i += 1) replies.push(await ask(email));
    for (let i = 0; i < 6; i += 1) replies.push(await reset('00000000', email));
    return replies.map(({ status, text }) => `${status} ${text}`);
  }
  const known = await answersFor(user.login.email);
  expect(await answersFor('nobody@example.com')).toEqual(known);
  expect(known.map((answer) => answer.slice(0, 3)).join(' ')).toBe('200 200 200 429 422 422 422 422 422 429');
});

test('a code ends after 15 minutes, with a newer code, and after five wrong guesses', async () => {
  const { server, loggedCode, reset } = await setUp();
  const stale = await loggedCode();
  server.clock.now += 15 * MINUTE_MS;
  expect((await reset(stale)).status).toBe(422);
  const [older, newer] = [await loggedCode(), await loggedCode()];
  for (let i = 0; i < 4; i += 1) expect((await reset(older)).status).toBe(422);
  expect((await reset(newer)).status).toBe(429);
});

test('a code is only its owner’s', async () => {
  const { server, loggedCode, reset } = await setUp();
  expect((await reset(await loggedCode(), (await server.signUp()).login.email)).status).toBe(422);
});

test('changing the password needs the old one, keeps this sign-in, and ends others and any code', async () => {
  const { server, user, loggedCode, reset, signIn } = await setUp();
  const { token } = (await call(`${server.url}/auth/sign-in`, 'POST', user.login)).body;
  const code = await loggedCode();
  const change = (password: string) =>
    user.call('POST', '/auth/password', { password, newPassword: NEW_PASSWORD });
  expect(await change('not it')).toMatchObject({
    status: 403,
    body: { message: 'Ce mot de passe est incorrect.' },
  });
  expect((await change(user.login.password)).status).toBe(200);

  expect((await user.call('GET', '/sync')).status).toBe(200);
  expect((await user.call('GET', '/sync', undefined, { authorization: `Bearer ${token}` })).status).toBe(401);
  expect((await reset(code)).status).toBe(422);
  expect(await signIn(NEW_PASSWORD)).toBe(200);
});
