import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { startMailServer } from './testing/mailServer';
import { linkSample } from './testing/sampleBank';
import { startTestServer, type BriefRow } from './testing/testServer';
import { call, succeeded, TestUser } from './testing/testUser';

async function twoServers(env = {}) {
  const first = await startTestServer({ env });
  return [first, await startTestServer({ env: first.env })];
}

const deviceOn = (url: string, { id, token, login }: TestUser) => new TestUser(url, id, token, login);
const rowsOf = async (user: TestUser) =>
  (await user.sync()).all('transaction').toSorted((a, b) => a.id.localeCompare(b.id));

describe.runIf(process.env.TEST_ON_POSTGRES)('two servers on one PostgreSQL', () => {
  test('clients that edit, import and sync at once all end with the servers’ state', async () => {
    const servers = await twoServers();
    const user = await servers[0].signUp();
    const purchases = (count: number): BriefRow[] =>
      Array.from({ length: count }, (_, i) => ['2026-11-10', -1 - i, `SHOP ${i}`]);
    const rows = await servers[0].addRows(user, purchases(30));
    const fields = [
      { notes: 'seen' },
      { excludedFromRate: true },
      { contextId: 'joint' },
      { monthShift: -1 },
    ] as const;
    const devices = fields.map(() => deviceOn(servers[0].url, user));

    const editing = devices.map(async (device, index) => {
      for (const [turn, { id }] of rows.entries()) {
        device.serverUrl = servers[(index + turn) % 2].url;
        succeeded(await device.edit('editTransaction', { id, ...fields[index] }));
        await device.sync();
      }
    });
    const importing = servers.map((server, index) =>
      server.addRows(user, purchases(3000), { id: `extra${index}` }),
    );
    await Promise.all([...editing, ...importing]);

    const expected = await rowsOf(deviceOn(servers[1].url, user));
    expect(expected).toHaveLength(6030);
    expect(expected.filter(({ accountId }) => accountId === 'checking')).toMatchObject(
      rows.map(() => Object.assign({}, ...fields)),
    );
    for (const device of devices) expect(await rowsOf(device)).toEqual(expected);
    const [one, other] = await Promise.all(
      servers.map(({ url }) => deviceOn(url, user).call('GET', '/export.csv')),
    );
    expect(one.text).toBe(other.text);
  });

  test('each alert, backup and bank sync happens once', async () => {
    const mail = await startMailServer();
    const servers = await twoServers({ SMTP_URL: mail.url });
    const [alerted, linked] = [await servers[0].signUp(), await servers[1].signUp()];
    succeeded(
      await alerted.edit('setAlertRule', { id: 'amount_over', thresholdCents: 10_000, channels: ['email'] }),
    );
    for (let i = 0; i < 6; i += 1)
      await servers[i % 2].addRows(alerted, [['2026-11-27', -200 - i, `SHOP ${i}`]], {}, true);
    await Promise.all(servers.map(({ services }) => services.runner.runDue()));
    expect(mail.received).toHaveLength(6);
    expect(readdirSync(join(servers[0].env.DATA_DIR, 'backups'))).toHaveLength(1);

    await linkSample(servers[0], linked);
    const before = (await rowsOf(linked)).length;
    for (const { clock } of servers) clock.now += 5 * 86_400_000;
    await Promise.all(servers.map(({ url }) => deviceOn(url, linked).call('POST', '/links/refresh', {})));
    await Promise.all(servers.map(({ services }) => services.runner.runDue()));
    const bankIds = (await rowsOf(linked)).map(({ providerTxnId }) => providerTxnId);
    expect(bankIds.length).toBeGreaterThan(before);
    expect(new Set(bankIds).size).toBe(bankIds.length);
  });

  test('sign-in limits and link tickets hold across them', async () => {
    const servers = await twoServers({ AUTH_RATE_LIMIT: '3' });
    const user = await servers[0].signUp();
    const statuses = [];
    for (const turn of [1, 0, 1])
      statuses.push((await call(`${servers[turn].url}/auth/sign-in`, 'POST', user.login)).status);
    expect(statuses).toEqual([200, 200, 429]);

    const { pathname } = new URL((await user.call('POST', '/links/start', {})).body.url);
    expect((await call(servers[1].url + pathname, 'GET')).status).toBe(200);
  });
});
