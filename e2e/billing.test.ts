import type { Route } from 'playwright-core';
import { expect, test } from 'vitest';
import { TRIAL_MS } from '@savings-rate/domain/account/tiers';
import { WIDGET_KEYS } from '@savings-rate/domain/records/layout';
import { startTestServer } from '../apps/server/src/testing/testServer';
import { succeeded } from '../apps/server/src/testing/testUser';
import { openSignedIn, see } from './support/browser';
import { halfYearUser } from './support/halfYear';
import { press } from './support/press';

/** A Standard user at the checkout, whose first confirmation meets the given stand-in. */
async function confirmThrough(standIn: (route: Route) => Promise<unknown>) {
  const server = await startTestServer();
  const user = await server.signUp();
  server.clock.now += TRIAL_MS;
  const page = await openSignedIn(server, user, { path: '/app/settings/subscription' });
  await page.route('**/billing/checkout/*', standIn, { times: 1 });
  await press(page, 'Get Pro');
  await press(page, 'Confirm');
  return { page, state: async () => (await user.call('GET', '/billing')).body };
}

test('a payment that is refused changes nothing, and can be tried again', async () => {
  const { page, state } = await confirmThrough((route) =>
    route.continue({ postData: { outcome: 'declined' } }),
  );
  await see(page, /The payment was declined/);
  expect((await state()).plan).toBe('standard');
  await press(page, 'Confirm');
  await see(page, 'You have Pro.');
});

test('a payment that hangs ends in a message, and changes nothing', async () => {
  const { page, state } = await confirmThrough(async () => undefined);
  await see(page, /needs a connection/);
  expect((await state()).plan).toBe('standard');
});

test('a payment whose reply is lost reads as paid, and keeping Pro after cancelling resumes it', async () => {
  const { page, state } = await confirmThrough((route) => route.fetch().then(() => route.abort()));
  await see(page, 'You have Pro.');
  const paid = await state();
  expect(paid.status).toBe('active');

  await press(page, 'Cancel subscription');
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel subscription' }).click();
  await see(page, /^Pro stays on until/);
  await press(page, 'Compare Standard and Pro');
  await press(page, 'Keep Pro');
  await expect.poll(state).toEqual(paid);
});

test('when the trial ends, one notice says so, and advice that was hidden leads to Insights again', async () => {
  const server = await startTestServer();
  const user = await halfYearUser(server);
  const widgets = WIDGET_KEYS.map((key) => ({ key, visible: key === 'rate' }));
  succeeded(await user.edit('setLayout', { widgets }));
  server.clock.now += TRIAL_MS;
  await user.sync();
  await server.services.runner.runDue();
  const page = await openSignedIn(server, user);
  await see(page, 'Your Pro trial has ended');
  await press(page, 'Dismiss notice');
  await page.getByRole('region', { name: 'Notice' }).waitFor({ state: 'detached' });
  await see(page, 'Emergency fund');
  await page.getByTestId('advice').click();
  await press(page, 'See all');
  await page.waitForURL('**/app/insights');
});
