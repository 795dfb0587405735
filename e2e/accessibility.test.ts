// The states, sheets and dialogs that no feature's own test takes through axe.
import { DAY_MS } from '@savings-rate/domain/calendar';
import type { Page } from 'playwright-core';
import { describe, expect, test } from 'vitest';
import { startTestServer } from '../apps/server/src/testing/testServer';
import { axeViolations, openApp, openSignedIn, openTab, see, signIn, THEMES } from './support/browser';
import { halfYearUser } from './support/halfYear';
import { press, rowsOn } from './support/transactions';

async function check(page: Page, landmark: string | RegExp): Promise<void> {
  await see(page, landmark);
  expect(await axeViolations(page), String(landmark)).toEqual([]);
}

async function checkOverlay(page: Page, button: string | RegExp, landmark: string | RegExp): Promise<void> {
  await press(page, button);
  await page.getByRole('dialog').waitFor();
  await check(page, landmark);
  await page.keyboard.press('Escape');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

describe.each(THEMES)('axe finds nothing in the %s theme', (colorScheme) => {
  test('on a newcomer’s screens', async () => {
    const server = await startTestServer();
    const page = await openApp(server, { colorScheme });
    await press(page, 'New here? Sign up');
    await press(page, 'Create account');
    await check(page, 'Home currency');
    await press(page, 'I already have an account');
    await signIn(page, await server.signUp());
    await press(page, 'Continue');
    await press(page, 'Not now');
    await check(page, 'Step 3 of 3');
    await press(page, 'Not now');
    await check(page, 'Link an account to see your rate');
    for (const [tab, landmark] of [
      ['Transactions', 'No transactions yet'],
      ['Goals', 'What are you saving for?'],
      ['Budget', 'No spending this month.'],
      ['Accounts', 'No accounts yet'],
    ]) {
      await openTab(page, tab);
      await check(page, landmark);
    }
    await press(page, 'Link an account');
    await page.frameLocator('iframe').getByRole('button', { name: 'Choose files' }).waitFor();
    await check(page, 'Link an account');
  });

  test('in the pickers and dialogs of the tabs', async () => {
    const server = await startTestServer();
    const page = await openSignedIn(server, await halfYearUser(server), { colorScheme });
    await checkOverlay(page, /^Context/, 'Business');
    await openTab(page, 'Budget');
    await checkOverlay(page, /^Month/, 'October 2026');
    await openTab(page, 'Transactions');
    await checkOverlay(page, 'More', 'Select several');
    await checkOverlay(page, 'Account', 'All accounts');
    await rowsOn(page)
      .nth(1)
      .click({ modifiers: ['Control'] });
    await checkOverlay(page, 'Goal', 'Allocate to a goal');
    await press(page, 'Stop selecting');
    await openTab(page, 'Goals');
    await press(page, /^Emergency fund/);
    await checkOverlay(page, 'Delete', 'Delete this goal?');
    await press(page, 'Add a contribution');
    await page.getByLabel('Amount').fill('3800');
    await press(page, 'Add');
    await check(page, 'Congratulations!');
  });

  test('in the sheets of Settings', async () => {
    const server = await startTestServer();
    const page = await openSignedIn(server, await server.signUp(), { colorScheme, path: '/app/settings' });
    await checkOverlay(page, /^Home currency/, 'Canadian dollar');
    await press(page, 'Alerts');
    await page.getByRole('switch', { name: 'Large transactions' }).click();
    await check(page, 'Alert amount');
    await page.getByLabel('Tell me about transactions over').fill('200');
    await press(page, 'Save');
    await page.getByRole('checkbox', { name: 'Text' }).click();
    await check(page, 'Verify your phone');
    await page.getByLabel('Phone number').fill('(514) 555-0123');
    await press(page, 'Send a code');
    await check(page, 'Start again');
  });

  test('after the trial, and on a screen whose item is gone', async () => {
    const server = await startTestServer();
    const user = await halfYearUser(server);
    server.clock.now += 15 * DAY_MS;
    const page = await openSignedIn(server, user, { colorScheme, path: '/app/goals/gone' });
    await check(page, 'Go to Home');
    await press(page, 'Go to Home');
    await check(page, 'No income recorded this month');
    await openTab(page, 'Transactions');
    await rowsOn(page).first().click();
    await check(page, 'Across several categories');
    await press(page, /^Split/);
    await check(page, 'Get Pro');
  });
});
