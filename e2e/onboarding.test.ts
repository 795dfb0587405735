import { expect, test } from 'vitest';
import { startTestServer } from '../apps/server/src/testing/testServer';
import { axeViolations, openApp, see, signIn, THEMES } from './support/browser';

test.each(THEMES)(
  'onboarding explains the rate and ends with a first goal (%s theme)',
  async (colorScheme) => {
    const server = await startTestServer();
    const user = await server.signUp();
    const page = await openApp(server, { colorScheme });
    await signIn(page, user);
    await see(page, 'Step 1 of 3');
    await see(page, '$1,000 ÷ $5,000 = 20%');
    expect(await axeViolations(page)).toEqual([]);

    await page.getByRole('button', { name: 'Continue' }).click();
    await page.getByRole('button', { name: 'Link an account' }).click();
    await page.locator('iframe').waitFor();
    await page.getByRole('button', { name: 'Back' }).click();
    await see(page, 'Step 2 of 3');
    expect(await axeViolations(page)).toEqual([]);

    await page.getByRole('button', { name: 'Not now' }).click();
    await page.getByRole('button', { name: 'Create a goal' }).click();
    await page.getByLabel('Name').fill('Emergency fund');
    await page.getByLabel('Target amount').fill('10,000');
    await page.getByRole('button', { name: 'Save' }).click();
    await see(page, 'Link an account to see your rate');
    await expect
      .poll(async () => (await user.sync()).all('goal'))
      .toMatchObject([{ targetCents: 1_000_000 }]);
  },
);

test('one tap skips to the dashboard, and the next sign-in starts there', async () => {
  const server = await startTestServer();
  const user = await server.signUp();
  const page = await openApp(server);
  await signIn(page, user);
  await page.getByRole('button', { name: 'Skip' }).click();
  await see(page, 'Link an account to see your rate');
  await expect.poll(async () => (await user.sync()).profile.onboarded).toBe(true);

  await page.reload();
  await signIn(page, user);
  await see(page, 'Link an account to see your rate');
});
