import { expect, test } from 'vitest';
import { startTestServer } from '../apps/server/src/testing/testServer';
import { axeViolations } from './support/axe';
import { openSignedIn, see, THEMES } from './support/browser';
import { press } from './support/press';

test.each(THEMES)(
  'a plan is made and copied to next month, passing axe in the %s theme',
  async (colorScheme) => {
    const server = await startTestServer();
    const user = await server.signUp();
    await server.addRows(user, [
      ['2026-11-03', -300, 'SAFEWAY #1234'],
      ['2026-11-04', -100, 'CHIPOTLE 0042'],
      ['2026-11-07', 64, 'TARGET REFUND'],
    ]);
    const page = await openSignedIn(server, user, { path: '/app/budget', colorScheme });
    await page.getByRole('img', { name: 'Spending by category: Groceries 75%, Dining 25%' }).waitFor();
    await see(page, '$336.00');
    await see(page, '−$64.00');

    await press(page, /^Groceries/);
    await page.getByLabel('Planned for November').fill('$250');
    expect(await axeViolations(page)).toEqual([]);
    await page.keyboard.press('Enter');
    await see(page, '$50.00 over');
    expect(await axeViolations(page)).toEqual([]);

    await press(page, /^Month/);
    await page.getByRole('radio', { name: 'December 2026' }).click();
    await press(page, 'Copy last month’s plan');
    await see(page, '$250.00 left');
    await expect
      .poll(async () => (await user.sync()).get('budgetLine', '2026-12:groceries')?.plannedCents)
      .toBe(25_000);
  },
);
