import { DAY_MS } from '@savings-rate/domain/common/calendar';
import { describe, test } from 'vitest';
import { startTestServer } from '../../apps/server/src/testing/testServer';
import { succeeded } from '../../apps/server/src/testing/testUser';
import { checkOverlay, checkState } from '../support/axe';
import { openSignedIn, openTab, see } from '../support/browser';
import { halfYearUser } from '../support/halfYear';
import { choose, press } from '../support/press';
import { rowsOn } from '../support/transactions';

describe('axe finds nothing in either theme', () => {
  async function openSettings() {
    const server = await startTestServer();
    return openSignedIn(server, await server.signUp(), { path: '/app/settings' });
  }

  test('in Settings and the account’s forms', async () => {
    const page = await openSettings();
    await checkState(page, 'Theme');
    await checkOverlay(page, /^Home currency/, 'Canadian dollar');
    await checkOverlay(page, 'Export your data', 'Contributions');
    await press(page, 'Change password');
    await press(page, 'Save');
    await checkState(page, 'Current password');
    await press(page, 'Back');
    await press(page, 'Delete account');
    await checkState(page, 'Your password');
    await press(page, 'Back');
    await page.context().setOffline(true);
    await choose(page, /^Home currency/, 'Canadian dollar');
    await see(page, /1 edit waiting/);
    await checkOverlay(page, /^Sign out/, 'Sign out now?');
  });

  test('in Alerts', async () => {
    const page = await openSettings();
    await press(page, 'Alerts');
    await page.getByRole('switch', { name: 'Large transactions' }).click();
    await checkState(page, 'Alert amount');
    await page.getByLabel('Tell me about transactions over').fill('200');
    await press(page, 'Save');
    await page.getByRole('checkbox', { name: 'Text' }).click();
    await checkState(page, 'Verify your phone');
    await page.getByLabel('Phone number').fill('(514) 555-0123');
    await press(page, 'Send a code');
    await checkState(page, 'Start again');
    await page.getByLabel('Code').fill('123456');
    await press(page, 'Verify');
    await page.getByRole('dialog').waitFor({ state: 'detached' });
    await checkState(page, 'Verified, ending in 0123');
    await checkOverlay(page, 'Remove phone number', 'Remove this number?');
  });

  test('from the trial to a cancelled subscription', async () => {
    const page = await openSettings();
    await press(page, /^Manage subscription/);
    await checkState(page, 'Restore a purchase');
    await press(page, 'Keep Pro');
    await checkState(page, 'No payment is taken');
    await press(page, 'Confirm');
    await checkState(page, 'You have Pro.');
    await press(page, 'Cancel subscription');
    await checkState(page, 'Cancel Pro?');
    await press(page, 'Cancel subscription');
    await checkState(page, 'Keep Pro');
  });

  test('behind the locks, after the trial', async () => {
    const server = await startTestServer();
    const user = await halfYearUser(server);
    succeeded(await user.edit('setAlertRule', { id: 'amount_over', thresholdCents: 10_000 }));
    server.clock.now += 15 * DAY_MS;
    const page = await openSignedIn(server, user, { path: '/app/subscriptions' });
    await checkState(page, 'Find your subscriptions with Pro');
    await press(page, 'See plans');
    await checkState(page, 'Get Pro');
    await press(page, 'Back');
    await press(page, 'Back');
    await checkState(page, 'Emergency fund');
    await openTab(page, 'Transactions');
    await checkState(page, 'Context');
    await rowsOn(page).first().click();
    await checkState(page, 'Across several categories');
    await press(page, 'Back');
    await press(page, 'Settings');
    await press(page, /^Alerts/);
    await checkState(page, /^Your alerts are paused/);
  });

  test('with a payment past due', async () => {
    const server = await startTestServer();
    const user = await server.signUp();
    const periodEnd = server.clock.now + 20 * DAY_MS;
    await server.services.ledgers.write(user.id, ({ draft }) =>
      draft.put('subscription', { id: 'own', status: 'past_due', plan: 'pro', periodEnd }),
    );
    const page = await openSignedIn(server, user, { path: '/app/settings/subscription' });
    await checkState(page, 'Pro, payment due');
  });
});
