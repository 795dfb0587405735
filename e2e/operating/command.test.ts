import { execFile } from 'node:child_process';
import { copyFileSync, existsSync, readFileSync } from 'node:fs';
import { request as send } from 'node:http';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { scratchFolder } from '../../apps/server/src/testing/scratch';
import { call, TestUser } from '../../apps/server/src/testing/testUser';
import { BUILT_COMMAND, spawnServer } from '../support/serverProcess';

const FILE =
  'Date,Description,Withdrawals,Deposits\n2026-11-02,ACME PAYROLL,,5000.00\n2026-11-16,RENT,4000.00,\n';
const ACCOUNT = { accountName: 'Checking', accountType: 'checking', currency: 'USD' };

function command(
  args: string[],
  env: Record<string, string> = {},
): Promise<{ code: unknown; output: string }> {
  return new Promise((resolve) =>
    execFile(
      process.execPath,
      [BUILT_COMMAND, ...args],
      { env: { HOME: scratchFolder(), ...env } },
      (error, out, err) => resolve({ code: error?.code ?? 0, output: (out + err).trim() }),
    ),
  );
}

async function running(env: Record<string, string>) {
  const server = await spawnServer(env);
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}

test('--version and --help', async () => {
  const { version } = JSON.parse(readFileSync(join(import.meta.dirname, '../../package.json'), 'utf8'));
  expect(await command(['--version'])).toEqual({ code: 0, output: version });
  expect((await command(['--help'])).output).toMatch(/restore FILE[^]*DATABASE_URL/);
});

test.each([
  [[], { PORT: 'eighty' }, /^PORT must be a port number/],
  [
    [],
    { DATABASE_URL: 'mysql://user:hunter2@127.0.0.1/db' },
    /^DATABASE_URL must be a postgres:\/\/ address[^:]*$/,
  ],
  [[], { TRUST_PROXY: 'true' }, /^TRUST_PROXY must be your proxies’ IP addresses/],
  [['restore'], {}, /See savings-rate --help/],
  [['--fast'], {}, /^Unknown option '--fast'/],
  [['backup'], {}, /^There is no key at/],
])('%j with %j ends with one clear line', async (args, env, message) => {
  const { code, output } = await command(args, env);
  expect([code, output.split('\n').length]).toEqual([1, 1]);
  expect(output).toMatch(message);
});

test('a first start uses the user’s data folder, says to keep the key, and names a port in use', async () => {
  const HOME = scratchFolder();
  const server = await running({ HOME });
  const key = /key (.*secret\.key)\nKeep a copy/.exec(server.output())![1];
  expect([key.startsWith(HOME), existsSync(key)]).toEqual([true, true]);
  const PORT = new URL(server.url).port;
  expect(await command([], { PORT, KEY_FILE: key })).toEqual({
    code: 1,
    output: `Port ${PORT} is in use. Set PORT to another one.`,
  });
});

test('a stop signal lets a running import finish', async () => {
  const env = { DATA_DIR: scratchFolder(), LOG_LEVEL: 'debug' };
  const server = await running(env);
  const user = await TestUser.signUp(server.url);
  const { url } = (await user.call('POST', '/links/start', {})).body;
  const form = new FormData();
  for (const [name, value] of Object.entries(ACCOUNT)) form.append(name, value);
  form.append('file', new Blob([FILE]), 'file.csv');
  const request = new Request(`${url}/statements`, { method: 'POST', body: form });
  const body = Buffer.from(await request.arrayBuffer());
  const headers = { ...Object.fromEntries(request.headers), expect: '100-continue' };

  const sending = send(request.url, { method: 'POST', headers });
  const status = new Promise((resolve) =>
    sending.on('response', (reply) => resolve(reply.resume().statusCode)),
  );
  await new Promise((resolve) => sending.on('continue', resolve));
  const exitCode = server.stop();
  await expect
    .poll(() =>
      fetch(`${server.url}/health`).then(
        ({ ok }) => ok,
        () => false,
      ),
    )
    .toBe(false);
  sending.end(body);
  expect([await status, await exitCode]).toEqual([200, 0]);

  user.serverUrl = (await running(env)).url;
  expect((await user.call('GET', '/rate?month=2026-11')).body.rate).toBe(20);
});

test('backup beside a running server, then restore into an empty folder', async () => {
  const [from, to] = [{ DATA_DIR: scratchFolder() }, { DATA_DIR: scratchFolder() }];
  const user = await TestUser.signUp((await running(from)).url);
  await user.upload('file.csv', FILE, ACCOUNT);
  const { output: path } = await command(['backup'], from);
  expect((await command(['restore', path], to)).output).toMatch(/key .* is missing/);
  copyFileSync(join(from.DATA_DIR, 'secret.key'), join(to.DATA_DIR, 'secret.key'));
  expect(await command(['restore', path], to)).toEqual({ code: 0, output: 'Restored the data of 1 user.' });
  expect(await command(['restore', path], to)).toMatchObject({
    code: 1,
    output: expect.stringContaining('--overwrite'),
  });
  user.serverUrl = (await running(to)).url;
  await user.signIn();
  expect((await user.call('GET', '/rate?month=2026-11')).body.rate).toBe(20);
});

test('a second server or a restore refuses a SQLite folder in use, and a killed server frees it', async () => {
  const env = { DATA_DIR: scratchFolder(), PORT: '0' };
  const first = await running(env);
  const { output: path } = await command(['backup'], env);
  for (const args of [[], ['restore', path, '--overwrite']]) {
    expect(await command(args, env)).toEqual({
      code: 1,
      output: expect.stringMatching(/^A server .* is using/),
    });
  }
  await first.stop('SIGKILL');
  expect((await fetch(`${(await running(env)).url}/health`)).status).toBe(200);
});

test('reset-code prints a code that the running server takes', async () => {
  const env = { DATA_DIR: scratchFolder() };
  const { url } = await running(env);
  const { email } = (await TestUser.signUp(url)).login;
  const { output: code } = await command(['reset-code', email.toUpperCase()], env);
  expect((await call(`${url}/auth/reset`, 'POST', { email, code, password: 'a new password' })).status).toBe(
    200,
  );
  expect(await command(['reset-code', 'nobody@example.com'], env)).toEqual({
    code: 1,
    output: 'No account has the address nobody@example.com.',
  });
});
