import { DAY_MS } from '@savings-rate/domain/common/calendar';
import { OWN_ID } from '@savings-rate/domain/records/fields';
import { TEST_NOW } from '@savings-rate/domain/testing/builders';
import { expect, test } from 'vitest';
import { startTestServer } from '../../testing/testServer';
import type { TestUser } from '../../testing/testUser';

const stateOf = async (user: TestUser) => (await user.call('GET', '/billing')).body;
const start = (user: TestUser) => user.call('POST', '/billing/checkout', { plan: 'pro' });
const finish = (user: TestUser, id: string, outcome: string) =>
  user.call('POST', `/billing/checkout/${id}`, { outcome });
const checkOut = async (user: TestUser, outcome = 'approved') =>
  finish(user, (await start(user)).body.id, outcome);

async function standardUser() {
  const server = await startTestServer();
  const user = await server.signUp();
  server.clock.now += 14 * DAY_MS;
  /** In steps, as a sign-in ends after 30 idle days. */
  async function waitUntil(instant: number) {
    while (server.clock.now < instant) {
      server.clock.now = Math.min(instant, server.clock.now + 20 * DAY_MS);
      await user.sync();
    }
  }
  return { server, user, waitUntil };
}

test('the trial lasts 14 days, and its end reaches the record', async () => {
  const server = await startTestServer();
  const user = await server.signUp();
  server.clock.now += 14 * DAY_MS - 1;
  expect(await stateOf(user)).toEqual({ status: 'trialing', plan: 'pro', periodEnd: TEST_NOW + 14 * DAY_MS });
  server.clock.now += 1;
  await user.sync();
  await server.services.runner.runDue();
  expect((await user.sync()).get('subscription', OWN_ID)).toMatchObject({ status: 'none', plan: 'standard' });
});

test('a checkout takes no payment, gives Pro, and outlives a restart', async () => {
  const { server, user } = await standardUser();
  const { body: checkout } = await start(user);
  expect(checkout.takesPayment).toBe(false);
  expect((await stateOf(user)).plan).toBe('standard');
  expect((await finish(user, checkout.id, 'approved')).body).toMatchObject({ status: 'active', plan: 'pro' });
  const paid = await stateOf(user);
  for (const outcome of ['approved', 'canceled'])
    expect((await finish(user, checkout.id, outcome)).body).toEqual(paid);
  expect((await start(user)).body.code).toBe('already_subscribed');

  await server.close();
  user.serverUrl = (await startTestServer({ env: server.env, now: server.clock.now })).url;
  expect((await user.call('POST', '/billing/restore')).body.status).toBe('active');
  expect((await user.edit('setAlertRule', { id: 'new_subscription' })).status).toBe(200);
});

test('a checkout that is declined, cancelled, stale or another user’s changes nothing', async () => {
  const { server, user } = await standardUser();
  const before = await stateOf(user);
  expect((await checkOut(user, 'declined')).status).toBe(402);
  expect((await checkOut(user, 'canceled')).body).toEqual(before);
  expect((await finish(user, (await start(await server.signUp())).body.id, 'approved')).status).toBe(410);
  const { id } = (await start(user)).body;
  server.clock.now += DAY_MS;
  expect((await finish(user, id, 'approved')).status).toBe(410);
  expect(await stateOf(user)).toEqual(before);
});

test('it renews at the period’s end, and a cancelled one keeps Pro until then', async () => {
  const { user, waitUntil } = await standardUser();
  await waitUntil((await checkOut(user)).body.periodEnd);
  const periodEnd = Date.UTC(2027, 1, 11, 17);
  expect(await stateOf(user)).toEqual({ status: 'active', plan: 'pro', periodEnd });
  const manage = async (action: string) => (await user.call('POST', '/billing/manage', { action })).body;
  expect(await manage('cancel')).toEqual({ status: 'canceled', plan: 'pro', periodEnd });
  expect((await manage('resume')).status).toBe('active');
  await manage('cancel');
  await waitUntil(periodEnd);
  expect(await stateOf(user)).toEqual({ status: 'none', plan: 'standard', periodEnd });
  expect((await manage('resume')).code).toBe('not_subscribed');
});

test('a declined renewal is past due until a new checkout', async () => {
  const { user, waitUntil } = await standardUser();
  await waitUntil((await checkOut(user, 'renewal_declined')).body.periodEnd);
  expect(await stateOf(user)).toMatchObject({ status: 'past_due', plan: 'pro' });
  await waitUntil((await checkOut(user)).body.periodEnd);
  expect((await stateOf(user)).status).toBe('active');
});

test('a checkout after cancelling resumes the period that was paid for', async () => {
  const { user } = await standardUser();
  const paid = (await checkOut(user)).body;
  await user.call('POST', '/billing/manage', { action: 'cancel' });
  expect((await checkOut(user)).body).toEqual(paid);
});

test('one notice tells of the trial’s end, and one of a declined renewal', async () => {
  const { user, waitUntil } = await standardUser();
  const notices = async () => (await stateOf(user), await user.sync()).all('notice');
  const [ended] = await notices();
  expect(ended.title).toBe('Your Pro trial has ended');
  await user.edit('dismissNotice', { id: ended.id });
  expect(await notices()).toEqual([]);

  await waitUntil((await checkOut(user, 'renewal_declined')).body.periodEnd);
  expect(await notices()).toMatchObject([{ title: 'Your Pro renewal was declined' }]);
  await checkOut(user);
  expect(await notices()).toEqual([]);
});
