import { readFileSync } from 'node:fs';
import { DAY_MS } from '@savings-rate/domain/common/calendar';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { startTestServer } from '../apps/server/src/testing/testServer';
import { succeeded } from '../apps/server/src/testing/testUser';
import { axeViolations } from './support/axe';
import { openSignedIn, openTab, see, THEMES } from './support/browser';
import { halfYearRows, halfYearUser } from './support/halfYear';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const shownRate = (page: Page) => page.getByTestId('rate').textContent();

/** The dashboard's cards from top to bottom. */
async function cardOrder(page: Page) {
  const cards = {
    rate: page.getByTestId('rate'),
    advice: page.getByTestId('advice'),
    goals: page.getByText('See all'),
  };
  const found: [key: string, top: number][] = [];
  for (const [key, card] of Object.entries(cards)) {
    if (await card.isVisible()) found.push([key, (await card.boundingBox())!.y]);
  }
  return found.sort(([, a], [, b]) => a - b).map(([key]) => key);
}

test('a new user sees the empty state with a Link button, and no numbers (acceptance check 1)', async () => {
  const server = await startTestServer();
  const page = await openSignedIn(server, await server.signUp());
  await see(page, 'Link an account to see your rate');
  expect(await page.getByRole('main').innerText()).not.toMatch(/[\d%$—]/);
  expect(await axeViolations(page)).toEqual([]);
  await button(page, 'Link').click();
  await page.waitForURL('**/app/link');
});

test('5,000 in and 4,000 out is 20.0%, and 30.0% once a 500 expense is excluded (acceptance checks 2 and 3)', async () => {
  const server = await startTestServer();
  const user = await server.signUp();
  await server.addRows(user, [
    ['2026-11-02', 5000, 'NORTHWIND LLC PAYROLL'],
    ['2026-11-03', -3500, 'MAPLE COURT APTS RENT'],
    ['2026-11-12', -500, 'BEST BUY 00123'],
  ]);
  const page = await openSignedIn(server, user);
  await see(page, 'You kept $1,000 of the $5,000 that came in.');
  expect(await shownRate(page)).toBe('20.0%');

  await openTab(page, 'Transactions');
  await button(page, /^Best Buy/).click();
  await page.getByRole('switch', { name: 'Exclude from savings rate' }).click();
  await button(page, 'Back').click();
  await openTab(page, 'Home');
  await expect.poll(() => shownRate(page)).toBe('30.0%');
  await expect.poll(async () => (await user.call('GET', '/rate')).body.rate).toBe(30);
});

test('two statements put November in the trend, with the card payment on neither side', async () => {
  const server = await startTestServer({ now: Date.UTC(2027, 0, 6, 17) });
  const user = await server.signUp();
  for (const [name, accountType] of Object.entries({
    'chase-checking.csv': 'checking',
    'chase-card.csv': 'credit',
  })) {
    const file = readFileSync(new URL(`fixtures/${name}`, import.meta.url));
    succeeded(await user.upload(name, file, { accountName: name, accountType }));
  }
  const page = await openSignedIn(server, user);
  await see(page, 'No income recorded in January.');
  expect(await shownRate(page)).toBe('51.1%');
  await button(page, 'Add statements').waitFor();

  await button(page, /^November 2026, 51.1%/).click();
  await see(page, '$2,472.39 ÷ $4,835.66 = 51.1%');
  await button(page, /^Between your own accounts/).click();
  await page.getByTestId('transaction').filter({ hasText: '$842.19' }).waitFor();
  const { body } = await user.call('GET', '/rate?month=2026-11');
  expect(body).toMatchObject({ rate: 51.1, incomeCents: 483_566, spendingCents: 236_327 });
});

test('before payday, one line says so in place of the change', async () => {
  const server = await startTestServer({ now: Date.UTC(2026, 10, 1, 17) });
  const rows = halfYearRows().filter(({ date }) => date <= '2026-11-01');
  const page = await openSignedIn(server, await halfYearUser(server, {}, rows));
  await see(page, 'Early days: about $5,000 of pay is still to come.');
  expect(await shownRate(page)).toBe('—');
});

test('the context chip filters the rate, and its explanation names the context', async () => {
  const server = await startTestServer();
  const page = await openSignedIn(server, await halfYearUser(server));
  await button(page, 'Context: All').click();
  await page.getByRole('radio', { name: 'Personal' }).click();
  await expect.poll(() => shownRate(page)).toBe('29.6%');
  await button(page, 'Context: Personal').click();
  await page.getByRole('radio', { name: 'Business' }).click();
  await see(page, 'No income recorded this month. You spent $310.');
  await button(page, 'How we got this number').click();
  await see(page, 'Context: Business only');
  await button(page, 'Spending − $310.00').waitFor();
});

test('the layout changes by drag, arrows and switches, and stays read-only after the trial', async () => {
  const server = await startTestServer();
  const user = await halfYearUser(server);
  const page = await openSignedIn(server, user);
  await button(page, 'Edit layout').click();
  expect(await page.getByRole('switch').count()).toBe(2);
  expect(await axeViolations(page)).toEqual([]);

  await page.getByTestId('drag-goals').hover();
  const top = (await page.getByTestId('drag-rate').boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(top.x + 20, top.y + 10, { steps: 12 });
  await page.mouse.up();
  await expect.poll(() => cardOrder(page)).toEqual(['goals', 'rate', 'advice']);
  await button(page, 'Move Today’s advice up').press('Enter');
  await expect.poll(() => cardOrder(page)).toEqual(['goals', 'advice', 'rate']);
  await page.getByRole('switch', { name: 'Today’s advice' }).click();
  await expect.poll(async () => (await user.sync()).all('layout')[0]?.widgets[1]?.visible).toBe(false);

  server.clock.now += 15 * DAY_MS;
  const later = await openSignedIn(server, user);
  await expect.poll(() => cardOrder(later)).toEqual(['goals', 'advice', 'rate']);
  expect(await button(later, /^Context/).count()).toBe(0);
  await button(later, 'Edit layout').click();
  await later.waitForURL('**/app/plans');
});

test.each([
  ['en', 'light', 0],
  ['fr-CA', 'dark', 0],
  ['fr-CA', 'light', 40],
] as const)(
  'Pro’s dashboard fits a phone and passes axe: %s, %s, %i days on',
  async (locale, colorScheme, days) => {
    const server = await startTestServer();
    server.clock.now += days * DAY_MS;
    const user = await halfYearUser(server, { locale });
    const page = await openSignedIn(server, user, { colorScheme });
    await page.getByTestId('advice').waitFor();
    await see(page, 'Summer trip');
    const scrolls = await page.evaluate(
      `[...document.querySelectorAll('*')].some((box) => getComputedStyle(box).overflowY === 'auto' && box.scrollHeight > box.clientHeight)`,
    );
    expect(scrolls).toBe(false);
    expect(await axeViolations(page)).toEqual([]);
  },
);

test.each(THEMES)('a dismissed card leaves the dashboard and stays in Insights (%s)', async (colorScheme) => {
  const server = await startTestServer();
  const user = await halfYearUser(server);
  const page = await openSignedIn(server, user, { colorScheme });
  await page.getByTestId('advice').click();
  await page.getByRole('checkbox', { name: 'Dismiss' }).click();
  await page.getByRole('checkbox', { name: 'Dismissed', checked: true }).waitFor();
  expect(await axeViolations(page)).toEqual([]);
  await button(page, 'Back').click();
  await button(page, 'Past advice').waitFor();
  await expect.poll(async () => (await user.sync()).all('advice')[0]?.feedback).toBe('dismissed');
});
