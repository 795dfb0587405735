import { describe, expect, test } from 'vitest';
import { linkSample } from '../../apps/server/src/testing/sampleBank';
import { startTestServer } from '../../apps/server/src/testing/testServer';
import { succeeded } from '../../apps/server/src/testing/testUser';
import { checkOverlay, checkState } from '../support/axe';
import { openSignedIn, openTab } from '../support/browser';
import { halfYearUser } from '../support/halfYear';
import { choose, press } from '../support/press';

describe('axe finds nothing in either theme', () => {
  test('behind the rate', async () => {
    const server = await startTestServer();
    const page = await openSignedIn(server, await halfYearUser(server));
    await checkOverlay(page, /^Context/, 'Business');
    await choose(page, /^Context/, 'Personal');
    await press(page, /^How we got this number/);
    await checkOverlay(page, /^Month/, 'October 2026');
    await press(page, 'From myself');
    await checkState(page, 'Nothing left to check');
    await press(page, /^Groceries, .* less/);
    await checkState(page, 'Difference');
  });

  test('on the explanation and every tab in French', async () => {
    const server = await startTestServer();
    const user = await halfYearUser(server, { locale: 'fr-CA' });
    const page = await openSignedIn(server, user, { path: '/app/rate/2026-11', locale: 'fr-CA' });
    await checkState(page, 'De moi');
    await press(page, 'Retour');
    const tabs = await page.getByRole('tab').all();
    expect(tabs).toHaveLength(5);
    for (const tab of tabs) {
      await tab.click();
      await checkState(page);
    }
  });

  test('in Goals', async () => {
    const server = await startTestServer();
    const page = await openSignedIn(server, await halfYearUser(server), { path: '/app/goals' });
    await press(page, 'New goal');
    await page.getByLabel('Starting amount').fill('lots');
    await press(page, 'Save');
    await checkState(page, 'Enter an amount.');
    await press(page, 'Back');
    await checkState(page, 'Discard your changes?');
    await press(page, 'Discard');
    await press(page, /^Summer trip/);
    await checkOverlay(page, 'Delete', 'Delete this goal?');
    await press(page, 'Archive');
    await press(page, 'Back');
    await checkState(page, 'Archived');
    await press(page, /^Emergency fund/);
    await press(page, 'Add a contribution');
    await page.getByLabel('Amount').fill('3800');
    await press(page, 'Add');
    await checkState(page, 'Congratulations!');
    await page.mouse.click(5, 400);
    await checkOverlay(page, /^Remove \$3,800/, 'Remove this contribution?');
  });

  test('in Budget', async () => {
    const server = await startTestServer();
    const user = await halfYearUser(server);
    for (const [month, plannedCents] of Object.entries({ '2026-10': 60_000, '2026-11': 50_000 })) {
      succeeded(await user.edit('planCategory', { month, categoryId: 'groceries', plannedCents }));
    }
    const page = await openSignedIn(server, user, { path: '/app/budget' });
    await checkOverlay(page, /^Month/, 'October 2026');
    await checkOverlay(page, 'Copy last month’s plan', 'Replace planned amounts?');
  });

  test('in Accounts, also offline', async () => {
    const server = await startTestServer();
    const user = await server.signUp();
    await linkSample(server, user);
    const file = 'Date,Description,Amount\n2026-11-05,BEST BUY 00123,-10.00';
    await user.upload('travel.csv', file, { accountName: 'Travel card' });
    const page = await openSignedIn(server, user);
    await openTab(page, 'Accounts');
    await checkState(page, 'Statement files');
    await checkOverlay(page, 'Unlink Sample US Bank', 'Unlink Sample US Bank?');
    await press(page, /^Travel card/);
    await checkState(page, 'Include in savings rate');
    await checkOverlay(page, 'Remove travel.csv', 'Remove travel.csv?');
    await press(page, 'Edit this account');
    await checkState(page, 'Account name');
    await press(page, 'Close');
    await press(page, /^Travel card/);
    await page.context().setOffline(true);
    await press(page, 'Unlink this account');
    await checkState(page, 'Unlink Travel card?');
    await press(page, 'Unlink');
    await checkState(page, /^This needs a connection/);
    await press(page, 'Close');
    await checkState(page, /Last updated/);
  });
});
