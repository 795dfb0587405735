import { DAY_MS } from '@savings-rate/domain/common/calendar';
import { expect, test } from 'vitest';
import { startTestServer } from '../apps/server/src/testing/testServer';
import { openSignedIn, see } from './support/browser';
import { press } from './support/press';

test('after the trial, a locked control leads through checkout to Pro, which can be cancelled', async () => {
  const server = await startTestServer();
  const user = await server.signUp();
  server.clock.now += 15 * DAY_MS;
  const status = async () => (await user.call('GET', '/billing')).body.status;
  const page = await openSignedIn(server, user, { path: '/app/settings' });
  await press(page, 'Alerts Needs Pro');
  await see(page, /Your Pro access has ended/);
  await press(page, 'Get Pro');
  await press(page, 'Close');
  expect(await status()).toBe('none');

  await press(page, 'Get Pro');
  await see(page, 'No payment is taken');
  await press(page, 'Confirm');
  await press(page, /^Manage subscription/);
  await see(page, 'Renews on January 12.');
  await press(page, 'Cancel subscription');
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel subscription' }).click();
  await see(page, 'Pro stays on until January 12.');
  expect(await status()).toBe('canceled');
  await press(page, 'Back');
  await press(page, /^Alerts$/);
  await see(page, 'Large transactions');
});

test('an amount rule with a verified phone raises a notice that opens its transaction', async () => {
  const server = await startTestServer();
  const user = await server.signUp();
  const page = await openSignedIn(server, user, { path: '/app/settings/alerts' });
  await page.getByRole('switch', { name: 'Large transactions' }).click();
  await page.getByLabel('Tell me about transactions over').fill('$200');
  await press(page, 'Save');
  await page.getByRole('checkbox', { name: 'Text' }).click();
  await page.getByLabel('Phone number').fill('(514) 555-0123');
  await press(page, 'Send a code');
  await page.getByLabel('Code').fill('111111');
  await press(page, 'Verify');
  await see(page, 'This code is wrong or has expired.');
  await page.getByLabel('Code').fill('123456');
  await press(page, 'Verify');
  await see(page, 'Verified, ending in 0123');
  await expect
    .poll(async () => (await user.sync()).all('alertRule'))
    .toEqual([{ id: 'amount_over', thresholdCents: 20_000, currency: 'USD', channels: ['push', 'sms'] }]);

  const [row] = await server.addRows(user, [['2026-11-27', -250, 'HARBOUR BIKES']], {}, true);
  await press(page, 'Back');
  await press(page, 'Refresh');
  await see(page, 'A transaction over $200.00');
  await press(page, /^View$/);
  await page.waitForURL(`**/transactions/${row.id}`);
  await expect.poll(async () => (await user.sync()).count('notice')).toBe(0);
});
