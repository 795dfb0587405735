import { DAY_MS } from '@savings-rate/domain/common/calendar';
import { expect, test } from 'vitest';
import { MINUTE_MS } from '../../platform/http/limits';
import { ingest } from '../../import/ingest';
import { startMailServer } from '../../testing/mailServer';
import { startTestServer, type BriefRow, type TestServerOptions } from '../../testing/testServer';
import { linkSample } from '../../testing/sampleBank';
import { call, succeeded } from '../../testing/testUser';

const OVER_100 = { id: 'amount_over', thresholdCents: 10_000 } as const;
const PURCHASE: BriefRow = ['2026-11-26', -250.37, 'HARBOUR BIKES'];
const MONTHLY = ['09', '10', '11'].map((month): BriefRow => [`2026-${month}-05`, -15.99, 'NETFLIX.COM']);
const PHONE = { phone: '(514) 555-0123' };

async function setUp(options?: TestServerOptions) {
  const server = await startTestServer(options);
  const user = await server.signUp({ timeZone: 'America/Vancouver' });
  const news = (rows: BriefRow[]) => server.addRows(user, rows, {}, true);
  async function notices() {
    await user.sync();
    await server.services.runner.runDue();
    return (await user.sync()).all('notice').map(({ title, body }) => `${title}. ${body}`);
  }
  return { server, user, news, notices };
}

test('a large purchase is one notice over all channels, pending or posted, and stays out of the log', async () => {
  const { server, user, news, notices } = await setUp();
  succeeded(await user.edit('setAlertRule', { ...OVER_100, channels: ['push', 'email'] }));
  const [pending] = await news([
    ['2026-11-26', -250.37, 'HARBOUR BIKES', { pending: true }],
    ['2026-11-26', -5, 'TEA'],
  ]);
  const { date, amountCents, currency, description } = pending;
  const revised = [{ id: pending.id, row: { date, amountCents, currency, description } }];
  await server.services.ledgers.write(user.id, (write) =>
    ingest(server.services, write, { revised, isNews: true }),
  );

  expect(await notices()).toEqual([
    `A transaction over $100.00. ${pending.payee}: $250.37 went out on November 26.`,
  ]);
  expect(server.logLines.filter((line) => line.includes('"topic":"amount_over"'))).toHaveLength(2);
  expect(server.logLines.join('')).not.toMatch(/harbour|\$250/i);

  const [{ id }] = (await user.sync()).all('notice');
  for (let device = 0; device < 2; device += 1) succeeded(await user.edit('dismissNotice', { id }));
  expect(await notices()).toEqual([]);
});

test('linking a bank sends nothing, and its pending purchase is not told again when it posts', async () => {
  const { server, user, notices } = await setUp();
  await user.edit('setAlertRule', { id: 'amount_over', thresholdCents: 1 });
  await user.edit('setAlertRule', { id: 'new_subscription' });
  const linkId = await linkSample(server, user);
  const { url } = (await user.call('POST', '/links/start', {})).body;
  const alerts = async () => (await notices()).filter((text) => !text.startsWith('A charge is coming'));
  expect(await alerts()).toEqual([]);
  for (const simulation of ['activity', 'posting']) {
    succeeded(await call(`${url}/simulate`, 'POST', { linkId, simulation }));
    expect(await alerts(), simulation).toEqual([expect.stringMatching(/^2 transactions over/)]);
  }
});

test('history sends nothing', async () => {
  const { server, user, notices } = await setUp();
  await user.edit('setAlertRule', OVER_100);
  await user.edit('setAlertRule', { id: 'new_subscription' });
  await server.addRows(user, [PURCHASE, ...MONTHLY]);
  expect(await notices()).toEqual([]);
});

test('a subscription that the user has called a transfer gets no reminder', async () => {
  const { server, user, notices } = await setUp();
  await user.edit('setAlertRule', { id: 'new_subscription' });
  const [, , last] = await server.addRows(user, MONTHLY);
  await user.edit('editTransaction', { id: last.id, categoryId: 'transfer' });
  server.clock.now += 6 * DAY_MS;
  expect(await notices()).toEqual([]);
});

test('an alert waits for a mail server that is down, outlives a restart, and is sent once', async () => {
  const mail = await startMailServer();
  await mail.stop();
  const { server, user, news, notices } = await setUp({ env: { SMTP_URL: mail.url } });
  await user.edit('setAlertRule', { ...OVER_100, channels: ['email'] });
  await news([PURCHASE]);
  expect(await notices()).toEqual([]);
  expect(server.logLines.join('')).toContain('will retry');
  await server.close();

  await mail.start();
  const restarted = await startTestServer({ env: server.env });
  for (let round = 0; round < 2; round += 1) {
    restarted.clock.now += 120 * MINUTE_MS;
    await restarted.services.runner.runDue();
  }
  expect(mail.received).toMatchObject([
    { to: [user.login.email], text: expect.stringContaining('$250.37 went out') },
  ]);
});

test('a new subscription is told once, and a reminder shows from 9 a.m. three days ahead to the day', async () => {
  const { server, user, news, notices } = await setUp();
  await user.edit('setAlertRule', { id: 'new_subscription' });
  await news(MONTHLY);
  await news([PURCHASE]);
  expect(await notices()).toEqual([expect.stringMatching(/^A new subscription.*\$15\.99 a month/)]);

  server.clock.now = Date.parse('2026-12-02T08:00-08:00') - 1;
  expect(await notices()).toHaveLength(1);
  server.clock.now = Date.parse('2026-12-02T09:00-08:00');
  expect((await notices())[1]).toMatch(/^A charge is coming.*\$15\.99 is expected on December 5/);
  server.clock.now += DAY_MS;
  await news([PURCHASE]);
  expect(await notices()).toHaveLength(2);

  server.clock.now = Date.parse('2026-12-05T23:00-08:00');
  expect(await notices()).toHaveLength(2);
  server.clock.now = Date.parse('2026-12-06T00:00-08:00');
  await expect.poll(notices).toEqual([expect.stringMatching(/^A new subscription/)]);
});

test.each([
  ['confirmed', 1],
  ['ignored', 0],
] as const)('a rule turned on later reminds of a subscription that is %s %i times', async (status, count) => {
  const { server, user, news, notices } = await setUp();
  await news(MONTHLY);
  await user.edit('setAlertRule', { id: 'new_subscription' });
  expect(await notices()).toEqual([]);
  const [{ id }] = (await user.sync()).all('recurringCharge');
  succeeded(await user.edit('reviewRecurringCharge', { id, status }));
  server.clock.now += 6 * DAY_MS;
  expect(await notices()).toHaveLength(count);
});

test('after the trial, rules are kept but paused, and each Pro route refuses', async () => {
  const { server, user, news, notices } = await setUp({ now: Date.parse('2026-11-13T12:00Z') });
  await user.edit('setAlertRule', OVER_100);
  await user.edit('setAlertRule', { id: 'new_subscription' });
  server.clock.now += 15 * DAY_MS;
  await news([PURCHASE, ...MONTHLY]);
  server.clock.now += 5 * DAY_MS;
  expect(await notices()).toEqual([expect.stringMatching(/^Your Pro trial has ended/)]);

  for (const reply of [
    await user.edit('setAlertRule', OVER_100),
    await user.edit('removeAlertRule', { id: 'amount_over' }),
    await user.call('POST', '/phone/code', PHONE),
    await user.call('PUT', '/phone', { ...PHONE, code: '123456' }),
  ]) {
    expect(reply).toMatchObject({ status: 403, body: { code: 'pro_required' } });
  }
  expect((await user.sync()).count('alertRule')).toBe(2);
  expect((await user.call('DELETE', '/phone')).status).toBe(200);
});

test('text messages need a verified phone, of which devices learn the last digits', async () => {
  const { server, user } = await setUp();
  const bySms = () => user.edit('setAlertRule', { ...OVER_100, channels: ['sms'] });
  const verify = async (code: string, phone = PHONE.phone) =>
    (await user.call('PUT', '/phone', { phone, code })).status;
  expect((await bySms()).body.code).toBe('phone_unverified');
  expect(await verify('123456')).toBe(422);
  expect((await user.call('POST', '/phone/code', PHONE)).body).toEqual({ delivery: 'none' });
  expect([await verify('654321'), await verify('123456', '4165550123'), await verify('123456')]).toEqual([
    422, 422, 200,
  ]);
  succeeded(await bySms());

  expect((await user.sync()).profile.phoneEnding).toBe('0123');
  expect((await user.call('GET', '/sync')).text + server.logLines.join('')).not.toContain('5145550123');
  await user.call('DELETE', '/phone');
  expect((await user.sync()).all('alertRule')).toEqual([
    { ...OVER_100, currency: 'USD', channels: ['push'] },
  ]);
});

test('codes and guesses are limited', async () => {
  const { user } = await setUp();
  const statuses = [];
  for (let i = 0; i < 6; i += 1) statuses.push((await user.call('POST', '/phone/code', PHONE)).status);
  for (let i = 0; i < 6; i += 1)
    statuses.push((await user.call('PUT', '/phone', { ...PHONE, code: '000000' })).status);
  expect(statuses.join(' ')).toBe('200 200 200 200 200 429 422 422 422 422 422 429');
});

test.each([
  [{ id: 'amount_over' }, 'no_threshold'],
  [{ ...OVER_100, thresholdCents: 0 }, 'amount_not_positive'],
  [{ ...OVER_100, channels: [] }, 'no_channel'],
] as const)('the rule %j is refused', async (rule, code) => {
  const { user } = await setUp();
  const { id, ...body } = rule;
  expect((await user.call('PATCH', `/alert-rules/${id}`, body)).body.code).toBe(code);
});
