import { expect, test } from 'vitest';
import { startTestServer } from '../apps/server/src/testing/testServer';
import { openSignedIn, openTab, see } from './support/browser';
import { halfYearUser } from './support/halfYear';
import { press } from './support/press';

async function openOnTab(name: string) {
  const server = await startTestServer();
  const page = await openSignedIn(server, await halfYearUser(server));
  await openTab(page, name);
  return page;
}

test('Back asks before it takes away a sheet with typed text', async () => {
  const page = await openOnTab('Goals');
  await press(page, /^Summer trip/);
  await press(page, 'Add a contribution');
  await page.getByLabel('Amount').fill('25');
  await page.evaluate('history.back()');
  await press(page, 'Keep editing');
  await press(page, 'Add');
  await see(page, '$6,225');
  expect(new URL(page.url()).pathname).toBe('/app/goals/goal2');
});

test('Back to another tab leaves the sheet on its own tab, with what was typed', async () => {
  const page = await openOnTab('Budget');
  await press(page, /^Groceries/);
  await page.getByLabel('Planned for November').fill('250');
  await page.goBack();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await openTab(page, 'Budget');
  expect(await page.getByLabel('Planned for November').inputValue()).toBe('250');
});

test('Back withdraws the question of the screen that it leaves', async () => {
  const page = await openOnTab('Goals');
  await press(page, /^Summer trip/);
  await press(page, 'Delete');
  await see(page, 'Delete this goal?');
  await page.goBack();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await see(page, 'Summer trip');
});
