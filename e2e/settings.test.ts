import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { startMailServer } from '../apps/server/src/testing/mailServer';
import { linkSample } from '../apps/server/src/testing/sampleBank';
import { startTestServer } from '../apps/server/src/testing/testServer';
import { call } from '../apps/server/src/testing/testUser';
import { openApp, openSignedIn, openTab, see, signIn, switchTheme, THEMES } from './support/browser';
import { press } from './support/press';

test('switching to French changes labels, categories, the advice card and numbers (acceptance check 10)', async () => {
  const server = await startTestServer();
  const user = await server.signUp();
  await server.addRows(user, [
    ['2026-11-02', 5000, 'NORTHWIND PAYROLL DIRECT DEP'],
    ['2026-11-20', -1234.56, 'SAFEWAY #1234'],
  ]);
  const page = await openSignedIn(server, user);
  await see(page, '75.3%');
  const advice = async () => (await user.sync()).get('advice', '2026-11-27');
  await expect.poll(advice).toMatchObject({ locale: 'en' });
  const english = (await advice())!;

  await press(page, 'Settings');
  await press(page, /^Language/);
  await page.getByRole('radio', { name: 'Français' }).click();
  await see(page, 'Devise principale');
  await press(page, 'Retour');
  await see(page, /^75,3\s%$/);
  await expect.poll(advice).toMatchObject({ locale: 'fr-CA' });
  const french = (await advice())!;
  expect(french.title).not.toBe(english.title);
  await see(page, french.title);

  await openTab(page, 'Transactions');
  await see(page, /Épicerie/);
  await see(page, /^1\s234,56\s\$$/);
  await see(page, /20 novembre/);
  expect(await page.locator('html').getAttribute('lang')).toBe('fr-CA');
});

test('the export downloads with its byte order mark and accents', async () => {
  const server = await startTestServer();
  const user = await server.signUp();
  await server.addRows(user, [['2026-11-20', -12.5, 'CAFÉ DÉPÔT']]);
  const page = await openSignedIn(server, user, { path: '/app/settings' });
  await press(page, 'Export your data');
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Transactions')]);
  expect(download.suggestedFilename()).toBe('savings-rate-transactions.csv');
  expect(await readFile(await download.path(), 'utf8')).toMatch(
    /^\ufeffdate,payee,.*\r\n2026-11-20,.*,CAFÉ DÉPÔT,,12\.50,USD,/,
  );
});

test('a forgotten password is reset by a mailed code', async () => {
  const mail = await startMailServer();
  const server = await startTestServer({ env: { SMTP_URL: mail.url } });
  server.services.runner.start();
  const user = await server.signUp();
  await user.edit('editProfile', { onboarded: true });
  const page = await openApp(server);
  await page.getByLabel('E-mail').fill(user.login.email);
  await press(page, 'Forgot your password?');
  await press(page, 'Get a code');
  await see(page, /a code is on its way/);
  await expect.poll(() => mail.received).toHaveLength(1);

  await page.getByLabel('Code').fill(/ is (\d{8})\./.exec(mail.received[0].text)![1]);
  await page.getByLabel('New password').fill('a brand new password');
  await press(page, 'Save and sign in');
  await page.getByRole('tab', { name: 'Home' }).waitFor();
  expect((await user.call('GET', '/sync')).status).toBe(401);
});

test('a changed password is the one that signs in after signing out', async () => {
  const server = await startTestServer();
  const user = await server.signUp();
  const page = await openSignedIn(server, user, { path: '/app/settings' });
  const login = { ...user.login, password: 'a brand new password' };
  await press(page, 'Change password');
  await page.getByLabel('Current password').fill(user.login.password);
  await page.getByLabel('New password').fill(login.password);
  await press(page, 'Save');
  await see(page, 'Your password is changed.');
  await press(page, /^Sign out/);
  await signIn(page, { login });
  await page.getByRole('tab', { name: 'Home', selected: true }).waitFor();
});

test('deleting the account asks for the password', async () => {
  const server = await startTestServer();
  const user = await server.signUp();
  await linkSample(server, user);
  const page = await openSignedIn(server, user, { path: '/app/settings' });
  await press(page, 'Delete account');
  await page.getByLabel('Your password').fill('not it');
  await press(page, 'Delete my account');
  await see(page, 'This password is wrong.');
  await page.getByLabel('Your password').fill(user.login.password);
  await press(page, 'Delete my account');
  await see(page, 'Your account and its data are deleted.');
  await see(page, 'Sign in');
  expect((await call(`${server.url}/auth/sign-in`, 'POST', user.login)).status).toBe(401);
});

test('the theme follows the system’s, even while the screen is being redrawn', async () => {
  const page = await openApp(await startTestServer());
  await see(page, 'Sign in');
  await page.evaluate(`setInterval(() => document.querySelector('[aria-label$="what I type"]').click())`);
  for (const theme of [...THEMES, ...THEMES, ...THEMES]) {
    await switchTheme(page, theme);
    expect(await page.evaluate('getComputedStyle(document.documentElement).colorScheme')).toBe(theme);
  }
});
