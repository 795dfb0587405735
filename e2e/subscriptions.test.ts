import { expect, test } from 'vitest';
import { startTestServer, type BriefRow } from '../apps/server/src/testing/testServer';
import { checkState } from './support/axe';
import { openSignedIn, see } from './support/browser';
import { press } from './support/press';

test('three monthly charges become a subscription (acceptance check 8)', async () => {
  const server = await startTestServer();
  const user = await server.signUp();
  const page = await openSignedIn(server, user, { path: '/app/subscriptions' });
  await see(page, 'No subscriptions found');

  const dates = ['2026-09-14', '2026-10-14', '2026-11-14'];
  await server.addRows(
    user,
    dates.map((date): BriefRow => [date, -15.99, 'NETFLIX.COM']),
  );
  await press(page, 'Refresh');
  await see(page, 'To review');
  expect(await page.getByTestId('subscription').innerText()).toMatch(
    /Netflix\s+Monthly\s+\$15\.99\s+Next on Dec\s14,\s2026/,
  );
  await checkState(page);

  await press(page, /^Confirm Netflix/);
  await checkState(page, 'Confirmed');
  await expect
    .poll(async () => (await user.sync()).all('recurringCharge'))
    .toMatchObject([{ status: 'confirmed' }]);
});
