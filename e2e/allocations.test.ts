import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { startTestServer } from '../apps/server/src/testing/testServer';
import { succeeded } from '../apps/server/src/testing/testUser';
import { axeViolations } from './support/axe';
import { openSignedIn, openTab, see } from './support/browser';
import { choose, press } from './support/press';
import { openHousehold, rowOf } from './support/transactions';

async function select(page: Page, first: string, ...others: string[]): Promise<void> {
  await rowOf(page, first).click({ modifiers: ['Control'] });
  for (const text of others) await rowOf(page, text).click();
}

test('transfers into and out of savings give a goal their difference, once', async () => {
  const server = await startTestServer();
  const user = await server.signUp();
  await server.addRows(user, [
    ['2026-11-10', -800, 'ONLINE TRANSFER TO SAVINGS'],
    ['2026-11-20', 300, 'ONLINE TRANSFER FROM SAVINGS'],
  ]);
  await server.addRows(
    user,
    [
      ['2026-11-10', 800, 'ONLINE TRANSFER FROM CHECKING'],
      ['2026-11-20', -300, 'ONLINE TRANSFER TO CHECKING'],
    ],
    { id: 'savings', name: 'Savings', mask: '7777', type: 'savings' },
  );
  succeeded(await user.edit('createGoal', { id: 'trip', name: 'Summer trip', targetCents: 100_000 }));
  const page = await openSignedIn(server, user, { path: '/app/transactions' });
  await select(page, '+$800.00', '+$300.00');
  await choose(page, 'Goal', 'Summer trip');
  await see(page, '2 transactions allocated to Summer trip.');

  await rowOf(page, '$800.00')
    .filter({ hasNotText: '+' })
    .click({ modifiers: ['Control'] });
  await choose(page, 'Goal', 'Summer trip');
  await see(page, 'Nothing needed changing.');
  await openTab(page, 'Goals');
  await see(page, '$500');
  await expect.poll(async () => (await user.sync()).count('contribution')).toBe(2);
});

test('a batch says what changed, and a row allocated to a context can still go to a goal', async () => {
  const { page, user, saved } = await openHousehold();
  const business = { contextId: 'business', amountCents: 12_000 } as const;
  await select(page, '$4.85');
  await choose(page, 'Context', 'Joint');
  succeeded(await user.edit('setAllocations', { id: (await saved(12_000))!.id, allocations: [business] }));
  await press(page, 'Refresh');

  await select(page, '$4.85', '$82.16', '$120.00');
  await choose(page, 'Context', 'Joint');
  await see(page, '1 transaction moved to Joint. 1 transaction keeps its allocation to another context.');
  await select(page, '$120.00');
  await choose(page, 'Goal', 'Summer trip');
  await expect
    .poll(async () => (await saved(12_000))?.allocations)
    .toEqual([business, { goalId: 'trip', amountCents: 12_000 }]);
});

test('an allocation made offline leaves the one that another device made meanwhile', async () => {
  const { page, user, saved } = await openHousehold();
  await rowOf(page, '$120.00').click();
  await press(page, /^Allocations/);
  await choose(page, /^Goal or context, line 1/, 'Business');
  await page.context().setOffline(true);
  await press(page, 'Save');
  const trip = { goalId: 'trip', amountCents: 7000 };
  succeeded(await user.edit('setAllocations', { id: (await saved(12_000))!.id, allocations: [trip] }));
  await page.context().setOffline(false);
  await expect
    .poll(async () => (await saved(12_000))?.allocations)
    .toEqual([trip, { contextId: 'business', amountCents: 12_000 }]);
});

test('a context kept for a payee reaches its next row, and its earlier one on request', async () => {
  const { server, user, page, saved } = await openHousehold();
  await rowOf(page, '$4.85').click();
  await choose(page, /^Context/, 'Business');
  await page.getByRole('switch', { name: 'Business for new ones from Starbucks' }).click();
  await expect.poll(() => saved(485)).toMatchObject({ payeeContextId: 'business' });
  expect(await axeViolations(page)).toEqual([]);
  await server.addRows(user, [['2026-11-26', -6.25, 'STARBUCKS STORE 0977']]);
  expect([(await saved(625))?.contextId, (await saved(510))?.contextId]).toEqual(['business', undefined]);
  await press(page, 'Change the other one');
  await expect.poll(async () => (await saved(510))?.contextId).toBe('business');
});
