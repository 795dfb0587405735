import type { Locator } from 'playwright-core';
import { describe, expect, test } from 'vitest';
import { startTestServer, type BriefRow } from '../apps/server/src/testing/testServer';
import { openSignedIn, see } from './support/browser';
import { choose, press } from './support/press';
import { openHousehold, rowOf } from './support/transactions';

describe.each(['mouse', 'finger'])('a double tap by %s', (pointer) => {
  const hasTouch = pointer === 'finger';

  /** Two taps on one spot, whatever is there by the second. */
  async function tapTwice(control: Locator) {
    const page = control.page();
    await page.getByTestId('tap-shield').first().waitFor({ state: 'detached' });
    await control.hover();
    const box = await control.boundingBox();
    const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 30_000);
    for (let tap = 0; tap < 2; tap += 1) {
      await (hasTouch ? page.touchscreen.tap(x, y) : page.mouse.click(x, y));
      await page.clock.runFor(150);
    }
    await page.clock.resume();
  }

  test('confirms a subscription, and does not go on to ignore it', async () => {
    const server = await startTestServer();
    const user = await server.signUp();
    const rows = ['09', '10', '11'].map((month): BriefRow => [`2026-${month}-14`, -15.99, 'NETFLIX.COM']);
    await server.addRows(user, rows);
    const page = await openSignedIn(server, user, { path: '/app/subscriptions', hasTouch });
    await tapTwice(page.getByRole('button', { name: /^Confirm Netflix/ }));
    expect(await page.getByRole('heading', { level: 2 }).allInnerTexts()).toEqual(['Confirmed']);
    await press(page, /^Ignore Netflix/);
    await see(page, 'Ignored');
  });

  test('opens nothing behind Split’s Save', async () => {
    // On a screen this short, a row of the transaction lies under Save.
    const { page } = await openHousehold({ hasTouch, viewport: { width: 390, height: 700 } });
    await rowOf(page, '$120.00').click();
    await press(page, /^Split/);
    await choose(page, /^Category, line 2/, 'Health');
    await page.getByRole('textbox', { name: 'Amount, line 1' }).fill('80');
    await tapTwice(page.getByRole('button', { name: 'Save' }));
    await see(page, /Health · \$40\.00/);
    expect(await page.getByRole('dialog').count()).toBe(0);
    expect(page.url()).toMatch(/transactions\/[\w-]+$/);
  });

  test('neither dismisses the sheet that it opened, nor opens anything behind its Add', async () => {
    const { page } = await openHousehold({ hasTouch });
    await page.getByRole('tab', { name: 'Goals' }).click();
    await press(page, /^Summer trip/);
    await tapTwice(page.getByRole('button', { name: 'Add a contribution' }));
    expect(await page.getByRole('dialog').count()).toBe(1);
    await page.keyboard.type('25');
    await tapTwice(page.getByRole('button', { name: 'Add', exact: true }));
    await see(page, '$25');
    expect(await page.getByRole('dialog').count()).toBe(0);
  });

  test('copies last month’s plan, and opens no category', async () => {
    const { page, user } = await openHousehold({ hasTouch });
    await user.edit('planCategory', { month: '2026-10', categoryId: 'groceries', plannedCents: 25_000 });
    await press(page, 'Refresh');
    await page.getByRole('tab', { name: 'Budget' }).click();
    await tapTwice(page.getByRole('button', { name: 'Copy last month’s plan' }));
    await see(page, /left$/);
    expect(await page.getByRole('dialog').count()).toBe(0);
  });
});
