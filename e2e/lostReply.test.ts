import { expect, test } from 'vitest';
import { startTestServer } from '../apps/server/src/testing/testServer';
import { call } from '../apps/server/src/testing/testUser';
import { openSignedIn, see } from './support/browser';
import { press } from './support/press';

test('a password change that is stored while its replies are lost is never reported as failed', async () => {
  const server = await startTestServer();
  const user = await server.signUp();
  const page = await openSignedIn(server, user, { path: '/app/settings/password' });
  await page.route('**/auth/password', (route) => route.fetch().then(() => route.abort()), { times: 2 });
  await page.getByLabel('Current password', { exact: true }).fill(user.login.password);
  await page.getByLabel('New password', { exact: true }).fill('a brand new password');
  await press(page, 'Save');
  await see(page, /may already be the new one/);
  await press(page, 'Save');
  await see(page, 'Your password is changed.');
  const login = { ...user.login, password: 'a brand new password' };
  expect((await call(`${server.url}/auth/sign-in`, 'POST', login)).status).toBe(200);
});
