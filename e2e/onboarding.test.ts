import { expect, test } from 'vitest';
import { startTestServer } from '../apps/server/src/testing/testServer';
import { axeViolations } from './support/axe';
import { openApp, see, signIn, THEMES } from './support/browser';
import { press } from './support/press';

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

    await press(page, 'Continue');
    await press(page, 'Link an account');
    await page.locator('iframe').waitFor();
    await press(page, 'Back');
    await see(page, 'Step 2 of 3');
    expect(await axeViolations(page)).toEqual([]);

    await press(page, 'Not now');
    await press(page, 'Create a goal');
    await page.getByLabel('Name').fill('Emergency fund');
    await page.getByLabel('Target amount').fill('10,000');
    await press(page, 'Save');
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
  await press(page, 'Skip');
  await see(page, 'Link an account to see your rate');
  await expect.poll(async () => (await user.sync()).profile.onboarded).toBe(true);

  await page.reload();
  await signIn(page, user);
  await see(page, 'Link an account to see your rate');
});
