import { expect, test } from 'vitest';
import { startTestServer } from '../apps/server/src/testing/testServer';
import { axeViolations, openApp, openSignedIn, see, THEMES } from './support/browser';

test.each(THEMES)('the Welcome screen passes axe in the %s theme', async (colorScheme) => {
  const page = await openApp(await startTestServer(), { colorScheme });
  await see(page, 'Sign in');
  expect(await axeViolations(page)).toEqual([]);
});

test('signing in leads to the screen whose address was opened', async () => {
  const server = await startTestServer();
  const page = await openSignedIn(server, await server.signUp(), { path: '/app/goals' });
  await page.getByRole('tab', { name: 'Goals', selected: true }).waitFor();
  expect(page.url()).toBe(`${server.url}/app/goals`);
});
