import type * as Argon2 from '@node-rs/argon2';
import { DAY_MS } from '@savings-rate/domain/common/calendar';
import { expect, test, vi } from 'vitest';
import { MINUTE_MS } from '../../platform/http/limits';
import { startMailServer } from '../../testing/mailServer';
import { startTestServer } from '../../testing/testServer';
import { call } from '../../testing/testUser';
import { issueCode } from './codes';

/** What happens while the next password is being checked. */
const meanwhile = vi.hoisted((): (() => Promise<unknown>)[] => []);
vi.mock('@node-rs/argon2', async (original) => {
  const argon2 = await original<typeof Argon2>();
  const verify = async (hash: string, password: string) => (
    await meanwhile.shift()?.(),
    argon2.verify(hash, password)
  );
  return { ...argon2, verify };
});

const NEW_PASSWORD = 'a brand new password';

async function setUp(env: Record<string, string> = {}) {
  const server = await startTestServer({ env });
  const user = await server.signUp({ locale: 'fr-CA' });
  const post = (path: string, body: object, headers = {}) => call(server.url + path, 'POST', body, headers);
  const ask = (email = user.login.email) => post('/auth/reset-code', { email });
  const printedCode = () => issueCode(server.services, user.id, user.login.email);
  const reset = (code: string, email = user.login.email, headers = {}) =>
    post('/auth/reset', { email, code, password: NEW_PASSWORD }, headers);
  const signIn = async (password: string) =>
    (await post('/auth/sign-in', { ...user.login, password })).status;
  return { server, user, ask, printedCode, reset, signIn };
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

test('without a mail server no code is made, and the log names the command that prints one', async () => {
  const { server, user, ask } = await setUp();
  expect((await ask()).body).toEqual({ delivery: 'log' });
  await server.services.runner.runDue();
  expect(server.logLines.filter((line) => line.includes('savings-rate reset-code'))).toHaveLength(1);
  expect(server.logLines.join('')).not.toContain(user.login.email);
  expect(await server.services.db.selectFrom('documents').selectAll().execute()).toEqual([]);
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

test('a code ends after 15 minutes, and once another has been used', async () => {
  const { server, printedCode, reset } = await setUp();
  const stale = await printedCode();
  server.clock.now += 15 * MINUTE_MS;
  expect((await reset(stale)).status).toBe(422);
  const [older, newer] = [await printedCode(), await printedCode()];
  expect([(await reset(older)).status, (await reset(newer)).status]).toEqual([200, 422]);
});

test('a code just received outlives an earlier request’s retry', async () => {
  const mail = await startMailServer();
  const { server, ask, reset } = await setUp({ SMTP_URL: mail.url });
  await mail.stop();
  await ask();
  await server.services.runner.runDue();
  await mail.start();
  await ask();
  await server.services.runner.runDue();
  server.clock.now += MINUTE_MS;
  await server.services.runner.runDue();
  expect(mail.received).toHaveLength(2);
  expect((await reset(/ est (\d{8})\./.exec(mail.received[0].text)![1])).status).toBe(200);
});

test('a stranger’s guesses shut out neither another address nor, after 15 minutes, their own', async () => {
  const { server, user, printedCode, reset } = await setUp({ TRUST_PROXY: '127.0.0.1' });
  const stranger = { 'x-forwarded-for': '203.0.113.9' };
  let last;
  for (let time = 0; time < DAY_MS / 12; time += 15 * MINUTE_MS) {
    server.clock.now += 15 * MINUTE_MS;
    for (let i = 0; i < 12; i += 1) last = await reset('00000000', user.login.email, stranger);
  }
  expect(last.body.message).toBe('Too many attempts. Try again in 15 minutes.');
  expect((await reset(await printedCode())).status).toBe(200);
  server.clock.now += 15 * MINUTE_MS;
  expect((await reset(await printedCode(), user.login.email, stranger)).status).toBe(200);
});

test('the old password, checked while it is reset or changed, neither signs in nor changes it', async () => {
  const { user, printedCode, reset, signIn } = await setUp();
  const change = (password: string, newPassword: string) =>
    user.call('POST', '/auth/password', { password, newPassword });
  meanwhile.push(() => change(user.login.password, 'second password'));
  expect(await signIn(user.login.password)).toBe(401);

  meanwhile.push(async () => reset(await printedCode()));
  expect((await change('second password', 'an intruder’s password')).status).toBe(403);
  meanwhile.push(async () => reset(await printedCode()));
  expect([await signIn(NEW_PASSWORD), await signIn(NEW_PASSWORD)]).toEqual([401, 200]);
});

test('a password change that is sent again succeeds again', async () => {
  const { user, signIn } = await setUp();
  const change = { password: user.login.password, newPassword: NEW_PASSWORD };
  for (let i = 0; i < 2; i += 1) expect((await user.call('POST', '/auth/password', change)).status).toBe(200);
  expect([await signIn(user.login.password), await signIn(NEW_PASSWORD)]).toEqual([401, 200]);
});

test('a code is only its owner’s', async () => {
  const { server, printedCode, reset } = await setUp();
  expect((await reset(await printedCode(), (await server.signUp()).login.email)).status).toBe(422);
});

test('changing the password needs the old one, keeps this sign-in, and ends others and any code', async () => {
  const { server, user, printedCode, reset, signIn } = await setUp();
  const { token } = (await call(`${server.url}/auth/sign-in`, 'POST', user.login)).body;
  const code = await printedCode();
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
