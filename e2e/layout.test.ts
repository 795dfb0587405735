import type { Locator } from 'playwright-core';
import { expect, test } from 'vitest';
import { startTestServer } from '../apps/server/src/testing/testServer';
import { openApp, openTab } from './support/browser';
import { openHousehold, rowsOn } from './support/transactions';

const WIDE = { width: 1280, height: 800 };
const COLUMN = { left: 336, right: 944 };

async function edgesOf(locator: Locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { left: x, right: x + width, bottom: y + height };
}

test('a desktop’s scroll bar takes nothing from the column', async () => {
  const { page } = await openHousehold({ viewport: WIDE, bypassCSP: true });
  // A headless browser draws no scroll bars, but can keep their room.
  await page.addStyleTag({ content: '[role=main] * { scrollbar-gutter: stable }' });
  await page.getByRole('textbox').or(page.getByRole('searchbox')).fill('starbucks');
  await expect.poll(() => rowsOn(page).count()).toBe(2);
  expect.soft(await edgesOf(rowsOn(page).first())).toMatchObject(COLUMN);
  await openTab(page, 'Goals');
  await expect.poll(() => edgesOf(page.getByTestId('goal'))).toMatchObject(COLUMN);
});

test('a desktop’s scroll bar does not shift the link page', async () => {
  const server = await startTestServer();
  const { url } = (await (await server.signUp()).call('POST', '/links/start', {})).body;
  const page = await openApp(server, { path: url, viewport: WIDE, bypassCSP: true });
  await page.addStyleTag({ content: 'html { scrollbar-gutter: stable }' });
  expect(await edgesOf(page.locator('.card').first())).toMatchObject(COLUMN);
});

test('on a wide screen, the choice of language is above the sign-in form', async () => {
  const page = await openApp(await startTestServer(), { viewport: WIDE });
  expect((await edgesOf(page.getByRole('radio', { name: 'Français' }))).right).toBeLessThan(COLUMN.right);
});

test('a notice with no button keeps its text clear of its border', async () => {
  const { page } = await openHousehold({ daysOn: 15 });
  const notice = page.getByRole('region', { name: 'Notice' });
  const text = await edgesOf(notice.getByText(/^You are on Standard/));
  expect((await edgesOf(notice)).bottom - text.bottom).toBeGreaterThanOrEqual(12);
});
