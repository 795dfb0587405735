import { expect, test } from 'vitest';
import { linkSample } from '../apps/server/src/testing/sampleBank';
import { startTestServer } from '../apps/server/src/testing/testServer';
import { call, succeeded } from '../apps/server/src/testing/testUser';
import { axeViolations } from './support/axe';
import { openSignedIn, THEMES } from './support/browser';

test.each(THEMES)('an expired login shows a badge and a notice until Reconnect (%s)', async (colorScheme) => {
  const server = await startTestServer();
  const user = await server.signUp();
  const linkId = await linkSample(server, user);
  const { url } = (await user.call('POST', '/links/start', {})).body;
  succeeded(await call(`${url}/simulate`, 'POST', { linkId, simulation: 'expiry' }));

  const page = await openSignedIn(server, user, { colorScheme, path: '/app/goals' });
  const notice = page.getByRole('region', { name: 'Notice' });
  await page.getByRole('tab', { name: 'Accounts: a bank needs reconnecting' }).waitFor();
  await notice.waitFor();
  expect(await axeViolations(page)).toEqual([]);

  await notice.getByRole('button', { name: 'Reconnect' }).click();
  await page.frameLocator('iframe').getByRole('button', { name: 'Reconnect' }).click();
  await page.locator('iframe').waitFor({ state: 'detached' });
  await page.getByRole('tab', { name: 'Accounts', exact: true }).waitFor();
  await notice.waitFor({ state: 'detached' });
  const copy = await user.sync();
  expect([copy.require('link', linkId).status, copy.count('notice')]).toEqual(['active', 0]);
});
