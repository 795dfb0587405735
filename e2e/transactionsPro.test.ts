import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { openTab, see } from './support/browser';
import { choose, press } from './support/press';
import { openHousehold, rowOf } from './support/transactions';

const LONG_PRESS = { delay: 900 };
const amount = (page: Page, line: number) => page.getByRole('textbox', { name: `Amount, line ${line}` });
const save = (page: Page) => page.getByRole('button', { name: 'Save' });

test('a split of 120 is refused as 80/30 and saves as 80/40 (acceptance check 4)', async () => {
  const { page, saved } = await openHousehold();
  await rowOf(page, '$120.00').click();
  await press(page, /^Split/);
  await choose(page, /^Category, line 2/, 'Health');
  await amount(page, 1).fill('80');
  expect(await amount(page, 2).inputValue()).toBe('40');
  await amount(page, 2).fill('30');
  await see(page, 'The lines must total $120.00.');
  expect(await save(page).isDisabled()).toBe(true);

  await amount(page, 2).fill('40');
  await save(page).click();
  await see(page, /Health · \$40\.00/);
  await expect
    .poll(() => saved(12_000))
    .toMatchObject({ splits: [{ amountCents: 8000 }, { categoryId: 'health', amountCents: 4000 }] });

  await press(page, /^Split/);
  await press(page, 'Remove the split');
  await press(page, 'Remove');
  await expect.poll(async () => (await saved(12_000))?.splits).toBeUndefined();
});

test('allocations stay within the amount, and reach the goal and the context', async () => {
  const { page } = await openHousehold();
  await rowOf(page, '$120.00').click();
  await press(page, /^Allocations/);
  await amount(page, 1).fill('70');
  await press(page, 'Add a line');
  await choose(page, /^Goal or context, line 2/, 'Business');
  expect(await amount(page, 2).inputValue()).toBe('120');
  await amount(page, 2).fill('120.01');
  await see(page, 'Allocations cannot exceed $120.00.');
  expect(await save(page).isDisabled()).toBe(true);
  await amount(page, 2).fill('20');
  await save(page).click();
  await see(page, /Business · \$20\.00/);

  await press(page, 'Back');
  await choose(page, 'Context', 'Business');
  await expect
    .poll(() => page.getByTestId('transaction').filter({ visible: true }).allInnerTexts())
    .toEqual([expect.stringContaining('Target')]);
  await openTab(page, 'Goals');
  await see(page, '$70');
});

test('a long press selects, and each action changes the selected rows in one request', async () => {
  const { page, saved } = await openHousehold();
  const requests: string[] = [];
  page.on(
    'request',
    (request) => request.method() === 'PATCH' && requests.push(new URL(request.url()).pathname),
  );
  const actions = [
    [() => choose(page, 'Category', 'Bills'), { categoryId: 'bills' }],
    [() => choose(page, 'Context', 'Joint'), { contextId: 'joint' }],
    [() => choose(page, 'Goal', 'Summer trip'), { allocations: [{ goalId: 'trip' }] }],
    [() => press(page, 'Exclude'), { excludedFromRate: true }],
  ] as const;
  for (const [act, change] of actions) {
    await rowOf(page, '$4.85').click(LONG_PRESS);
    await rowOf(page, '$82.16').click();
    await see(page, '2 selected');
    await act();
    await expect.poll(() => Promise.all([saved(485), saved(8216)])).toMatchObject([change, change]);
  }
  expect(await saved(350)).toMatchObject({ categoryId: 'coffee' });
  expect(requests).toEqual(actions.map(() => '/transactions'));
});

test('rows can be selected by keyboard, and in a range by mouse', async () => {
  const { page } = await openHousehold();
  await press(page, 'More');
  await page.getByRole('button', { name: 'Select several' }).press('Enter');
  await rowOf(page, '$4.85').press('Space');
  await see(page, '1 selected');
  await rowOf(page, '$120.00').click({ modifiers: ['Shift'] });
  await see(page, '4 selected');
  await page.keyboard.press('Escape');
  await expect.poll(() => page.getByRole('checkbox').count()).toBe(0);
});

test('on day 15 a long press opens the paywall and selects nothing (acceptance check 7)', async () => {
  const { page } = await openHousehold({ daysOn: 14 });
  await rowOf(page, '$4.85').click(LONG_PRESS);
  await page.waitForURL('**/app/plans');
  await press(page, 'Back');
  await page.getByRole('button', { name: 'Context Needs Pro' }).waitFor();
  expect(await page.getByRole('checkbox').count()).toBe(0);
});
