import { expect, test } from 'vitest';
import { startTestServer } from '../apps/server/src/testing/testServer';
import { TestUser } from '../apps/server/src/testing/testUser';
import { openApp, openSignedIn, see, signIn } from './support/browser';
import { press } from './support/press';

test('signing in leads to the screen whose address was opened', async () => {
  const server = await startTestServer();
  const page = await openSignedIn(server, await server.signUp(), { path: '/app/goals' });
  await page.getByRole('tab', { name: 'Goals', selected: true }).waitFor();
  expect(page.url()).toBe(`${server.url}/app/goals`);
});

test('signing up in French stores the language, the currency and the browser’s time zone', async () => {
  const server = await startTestServer();
  const login = { email: 'epargne@example.ca', password: 'un cheval correct' };
  const page = await openApp(server, { timezoneId: 'America/Vancouver' });
  await page.getByRole('radio', { name: 'Français' }).click();
  await page.getByRole('button', { name: 'Inscrivez-vous' }).click();
  await page.getByLabel('Courriel').fill(login.email);
  await page.getByLabel('Mot de passe').fill(login.password);
  const signedUp = page.waitForResponse('**/auth/sign-up');
  await page.keyboard.press('Enter');

  const { userId, token } = await (await signedUp).json();
  const { profile } = await new TestUser(server.url, userId, token, login).sync();
  expect(profile).toMatchObject({ locale: 'fr-CA', homeCurrency: 'CAD', timeZone: 'America/Vancouver' });
  expect(await page.getAttribute('html', 'lang')).toBe('fr-CA');
  await page.getByLabel('Courriel').waitFor({ state: 'detached' });
  expect(await page.evaluate('JSON.stringify([localStorage, sessionStorage])')).not.toContain(token);
});

test('Français chosen at sign-in holds for an English account', async () => {
  const server = await startTestServer();
  const user = await server.signUp();
  const page = await openApp(server);
  await page.getByRole('radio', { name: 'Français' }).click();
  await signIn(page, user);
  await expect.poll(async () => (await user.sync()).profile.locale).toBe('fr-CA');
  await see(page, 'Étape 1 sur 3');
});

test('the demo’s sample household is one click away', async () => {
  const page = await openApp(await startTestServer({ demo: true }));
  await press(page, 'Try the sample household');
  await see(page, 'November so far');
  await see(page, /^\d+\.\d%$/);
  await see(page, 'Emergency fund');
});

test('the sign-in screen needs less than 600 KB, fonts included', async () => {
  const page = await openApp(await startTestServer());
  await see(page, 'Sign in');
  const bytes = await page.evaluate(`document.fonts.ready.then(() => performance.getEntries()
    .filter(({ name }) => !name.includes('SignedInApp'))
    .reduce((total, { transferSize = 0 }) => total + transferSize, 0))`);
  expect(bytes).toBeGreaterThan(100_000);
  expect(bytes).toBeLessThan(600_000);
});
