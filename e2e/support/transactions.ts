import { DAY_MS } from '@savings-rate/domain/common/calendar';
import type { Locator, Page } from 'playwright-core';
import { startTestServer } from '../../apps/server/src/testing/testServer';
import { succeeded } from '../../apps/server/src/testing/testUser';
import { openSignedIn, type PageOptions } from './browser';

export function rowsOn(page: Page): Locator {
  return page.getByTestId('transaction').filter({ visible: true });
}

export function rowOf(page: Page, text: string): Locator {
  return rowsOn(page).filter({ hasText: text });
}

/** The Transactions tab of a user with two accounts, six rows and a goal, `daysOn` days after signing up. */
export async function openHousehold({ daysOn = 0, ...options }: PageOptions & { daysOn?: number } = {}) {
  const server = await startTestServer();
  const user = await server.signUp();
  await server.addRows(user, [
    ['2026-10-20', -5.1, 'STARBUCKS STORE 0412'],
    ['2026-11-13', 5000, 'NORTHWIND PAYROLL'],
    ['2026-11-18', -120, 'TARGET 00012'],
    ['2026-11-24', -4.85, 'STARBUCKS STORE 0412'],
  ]);
  await server.addRows(
    user,
    [
      ['2026-11-20', -82.16, 'TRADER JOE S #552'],
      ['2026-11-21', -3.5, 'CAFÉ DÉPÔT'],
    ],
    { id: 'visa', name: 'Visa', mask: '4242', type: 'credit' },
  );
  succeeded(await user.edit('createGoal', { id: 'trip', name: 'Summer trip', targetCents: 100_000 }));
  server.clock.now += daysOn * DAY_MS;
  const page = await openSignedIn(server, user, { path: '/app/transactions', ...options });
  await rowsOn(page).first().waitFor();

  /** The server's copy of the row with this amount. */
  const saved = async (cents: number) =>
    (await user.sync()).all('transaction').find(({ amountCents }) => amountCents === cents);
  return { server, user, page, saved };
}
