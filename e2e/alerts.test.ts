import { expect, test } from 'vitest';
import type { BriefRow } from '../apps/server/src/testing/testServer';
import { checkState } from './support/axe';
import { see } from './support/browser';
import { choose, press } from './support/press';
import { openHousehold, rowsOn } from './support/transactions';

const OVER_500 = { id: 'amount_over', thresholdCents: 50_000 } as const;

test('several large rows are one notice, which covers no row and opens just those', async () => {
  const { server, user, page } = await openHousehold();
  await user.edit('setAlertRule', OVER_500);
  const small = [1, 2, 3, 4, 5, 6].map((day): BriefRow => [`2026-11-0${day}`, -day, 'CORNER SHOP']);
  await server.addRows(
    user,
    [['2026-11-02', -1899, 'BEST BUY'], ['2026-11-25', -640, 'IKEA'], ...small],
    {},
    true,
  );
  await press(page, 'Refresh');
  const notice = page.getByRole('region', { name: 'Notice' });
  await notice.waitFor();
  await page.mouse.move(195, 300);
  async function hiddenOfLastRow() {
    await page.mouse.wheel(0, 5000);
    const { y, height } = await rowsOn(page).last().boundingBox();
    return y + height - (await notice.boundingBox()).y;
  }
  await expect.poll(hiddenOfLastRow, { timeout: 10_000 }).toBeLessThanOrEqual(0);

  await see(page, '2 transactions over $500.00');
  await press(page, 'View');
  await expect
    .poll(() => rowsOn(page).allInnerTexts())
    .toEqual([expect.stringContaining('$640.00'), expect.stringContaining('$1,899.00')]);
  await checkState(page);
  await press(page, 'Back');
  await expect.poll(async () => (await user.sync()).count('notice')).toBe(0);
});

test('a rule keeps its amount and channels when switched off and on, and its worth in another currency', async () => {
  const { user, page } = await openHousehold();
  await user.edit('setAlertRule', { ...OVER_500, channels: ['email'] });
  await press(page, 'Refresh');
  await press(page, 'Settings');
  await press(page, 'Alerts');
  await see(page, '$500.00');
  for (const checked of [true, false])
    await page.getByRole('switch', { name: 'Large transactions', checked }).click();
  expect(await page.getByRole('dialog').count()).toBe(0);
  await see(page, '$500.00');
  expect(await page.getByRole('checkbox', { checked: true }).allInnerTexts()).toEqual([
    expect.stringContaining('E-mail'),
  ]);

  await press(page, 'Back');
  await choose(page, /^Home currency/, /CAD|Canadian/);
  await press(page, 'Alerts');
  await see(page, 'US$500.00');
  await press(page, /^Over/);
  expect(await page.getByLabel('Tell me about transactions over').inputValue()).toBe('710.95');
});
