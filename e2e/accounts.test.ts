import { expect, test } from 'vitest';
import { linkSample } from '../apps/server/src/testing/sampleBank';
import { startTestServer } from '../apps/server/src/testing/testServer';
import { openSignedIn, openTab, see } from './support/browser';
import { press } from './support/press';

/** Pay of 5,000 and rent of 3,000 in one account, and 1,000 spent on a card from elsewhere. */
async function openWithTwoAccounts(options = {}) {
  const server = await startTestServer();
  const user = await server.signUp();
  await server.addRows(user, [
    ['2026-11-02', 5000, 'NORTHWIND PAYROLL'],
    ['2026-11-03', -3000, 'MAPLE COURT RENT'],
  ]);
  const card = { id: 'card', linkId: 'cards', name: 'Travel card', type: 'credit', mask: '4242' } as const;
  await server.addRows(user, [['2026-11-05', -1000, 'BEST BUY 00123']], card);
  return { user, page: await openSignedIn(server, user, options) };
}

test('unlinking a bank removes its accounts and transactions, and the rate with them (acceptance check 11)', async () => {
  const server = await startTestServer();
  const user = await server.signUp();
  await linkSample(server, user, 'us');
  const page = await openSignedIn(server, user);
  await see(page, /^−?\d+\.\d%$/);

  await openTab(page, 'Accounts');
  await press(page, /^Unlink /);
  await page.getByRole('dialog').getByRole('button', { name: 'Unlink' }).click();
  await see(page, 'No accounts yet');
  await openTab(page, 'Home');
  await see(page, 'Link an account to see your rate');
  const ledger = await user.sync();
  expect([ledger.count('link'), ledger.count('account'), ledger.count('transaction')]).toEqual([0, 0, 0]);
});

test('unlinking one account works the rate out from the rest', async () => {
  const { page } = await openWithTwoAccounts();
  await see(page, '20.0%');
  await openTab(page, 'Accounts');
  await press(page, /^Travel card/);
  await press(page, 'Unlink this account');
  await page.getByRole('button', { name: 'Unlink', exact: true }).click();
  await page.getByRole('heading', { name: 'Travel card', exact: true }).waitFor({ state: 'detached' });
  await openTab(page, 'Home');
  await see(page, '40.0%');
});

test('an account is left out of the rate by keyboard alone', async () => {
  const { page, user } = await openWithTwoAccounts({ path: '/app/accounts' });
  await page.getByRole('button', { name: /^Travel card/ }).press('Enter');
  await page.getByRole('switch', { name: 'Include in savings rate' }).press('Space');
  await page.keyboard.press('Escape');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await page.getByRole('tab', { name: 'Home' }).press('Enter');
  await see(page, '40.0%');
  await expect.poll(async () => (await user.sync()).require('account', 'card').includeInRate).toBe(false);
});

test('linking says that it needs a connection', async () => {
  const { page } = await openWithTwoAccounts({ path: '/app/accounts' });
  await see(page, 'Travel card');
  await page.context().setOffline(true);
  await press(page, 'Link an account');
  await see(page, 'Linking needs a connection');
});

test('an account is renamed, and its type changed', async () => {
  const { page, user } = await openWithTwoAccounts({ path: '/app/accounts' });
  await press(page, /^Travel card/);
  await press(page, 'Edit this account');
  await page.getByLabel('Account name').fill('Holidays');
  await page.getByRole('radio', { name: 'Savings' }).click();
  await press(page, 'Save');
  await see(page, 'Savings ••4242');
  await expect
    .poll(async () => (await user.sync()).require('account', 'card'))
    .toMatchObject({ name: 'Holidays', type: 'savings' });
});
