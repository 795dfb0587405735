import type { FrameLocator, Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { linkSample } from '../apps/server/src/testing/sampleBank';
import { startTestServer } from '../apps/server/src/testing/testServer';
import { openSignedIn, openTab, see } from './support/browser';
import { CARD_FILE, CHECKING_FILE, chooseFiles } from './support/linkPage';
import { press } from './support/press';

const linkPageIn = (page: Page): FrameLocator => page.frameLocator('iframe');

test('four actions lead from an empty dashboard to a rate that leaves out the card payment', async () => {
  const server = await startTestServer();
  const user = await server.signUp();
  const page = await openSignedIn(server, user);
  await press(page, 'Link');
  await chooseFiles(page, [CHECKING_FILE, CARD_FILE], linkPageIn(page));
  await press(linkPageIn(page), 'Add 6 transactions');
  await see(page, 'You kept 20.0% of your income');
  expect((await user.call('GET', '/rate?month=2026-10')).body).toMatchObject({
    rate: 20,
    spendingCents: 400_000,
  });
});

test('next month’s file goes to the account that it was added from', async () => {
  const server = await startTestServer();
  const user = await server.signUp();
  await user.upload('a.csv', CHECKING_FILE.text, { accountName: 'Everyday' });
  const page = await openSignedIn(server, user, { path: '/app/accounts' });
  await press(page, 'Add a file to Everyday');
  const next = {
    name: 'b.csv',
    text: 'Date,Description,Amount\n11/16/2026,LARKSPUR PAYROLL,5000\n11/17/2026,SAFEWAY,-90',
  };
  await chooseFiles(page, [next], linkPageIn(page));
  await press(linkPageIn(page), 'Add 2 transactions');
  await page.locator('iframe').waitFor({ state: 'detached' });
  const ledger = await user.sync();
  expect([ledger.count('account'), ledger.count('transaction')]).toEqual([1, 5]);
});

test('a French user is offered account names in French', async () => {
  const server = await startTestServer();
  const user = await server.signUp({ locale: 'fr-CA' });
  const page = await openSignedIn(server, user, { path: '/app/link' });
  await chooseFiles(page, [CHECKING_FILE, CARD_FILE], linkPageIn(page));
  await press(linkPageIn(page), /^Ajouter 6/);
  await expect
    .poll(async () =>
      (await user.sync())
        .all('account')
        .map(({ name }) => name)
        .sort(),
    )
    .toEqual([expect.stringMatching(/^Carte/), expect.stringMatching(/^Compte chèques/)]);
});

test('a sample bank is linked in one tap, and a real statement replaces it', async () => {
  const server = await startTestServer();
  const user = await server.signUp();
  const page = await openSignedIn(server, user);
  await press(page, 'Link');
  // It guards against a double tap, and Playwright does not see it from inside the frame.
  await page.getByTestId('tap-shield').waitFor({ state: 'detached' });
  await press(linkPageIn(page), /^Sample US Bank/);
  await see(page, /^You kept \d+\.\d% of your income$/);
  await press(page, 'Back');

  await openTab(page, 'Accounts');
  await press(page, 'Link an account');
  await chooseFiles(page, [CHECKING_FILE], linkPageIn(page));
  expect(await linkPageIn(page).getByLabel('Remove the sample bank').isChecked()).toBe(true);
  await press(linkPageIn(page), 'Add 3 transactions');
  await page.locator('iframe').waitFor({ state: 'detached' });
  expect((await user.sync()).count('transaction')).toBe(3);
});

test('an expired login shows on Accounts with the data kept, and Reconnect clears it', async () => {
  const server = await startTestServer();
  const user = await server.signUp();
  const linkId = await linkSample(server, user);
  const page = await openSignedIn(server, user, { path: '/app/accounts' });
  await press(page, /^Simulate/);
  await press(linkPageIn(page), /^Expire the login/);
  await press(linkPageIn(page), 'Not now');
  await see(page, 'This bank has stopped syncing. Your data is still here.');
  await see(page, /^Sample checking/);
  await press(page, /^Reconnect/);
  await press(linkPageIn(page), 'Reconnect');
  await page.getByRole('button', { name: /^Simulate/ }).waitFor();
  expect((await user.sync()).require('link', linkId).status).toBe('active');
});
