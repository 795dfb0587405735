import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { startTestServer } from '../apps/server/src/testing/testServer';
import { axeViolations, checkOverlay, checkState } from './support/axe';
import { openSignedIn, see, THEMES, type PageOptions } from './support/browser';
import { halfYearUser } from './support/halfYear';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

async function openNovember(options: PageOptions = {}) {
  const server = await startTestServer();
  const user = await halfYearUser(server);
  const page = await openSignedIn(server, user, { path: '/app/rate/2026-11', ...options });
  await see(page, 'You kept 23.4% of your income');
  return { user, page };
}

/** The last amount in a text, in cents, negative when it is marked as money in. */
function lastAmount(text: string) {
  const [, plus, digits = ''] = [...text.matchAll(/(\+?)\$([\d,]+\.\d\d)/g)].at(-1) ?? [];
  return Number(digits.replace(/\D/g, '')) * (plus ? -1 : 1);
}

test('every figure equals the sum of the rows that it opens', async () => {
  // Tall enough for each list to draw all of its rows.
  const { page } = await openNovember({ viewport: { width: 390, height: 2400 } });
  await button(page, /^2 more/).click();
  const figures = button(page, /^(?!Kept).*\$[\d,]+\.\d\d/);
  expect(await figures.count()).toBe(16);
  for (const figure of await figures.all()) {
    const label = await figure.innerText();
    await figure.click();
    await expect
      .poll(async () => {
        const rows = await page.getByTestId('transaction').allInnerTexts();
        return [label, Math.abs(rows.reduce((sum, row) => sum + lastAmount(row), 0))];
      })
      .toEqual([label, Math.abs(lastAmount(label))]);
    await button(page, 'Back').click();
  }
});

test('a cause of the change opens both months', async () => {
  const { page } = await openNovember();
  await see(page, 'Why it rose 3.2 points');
  await button(page, /^Groceries, \$1,080 less/).click();
  await see(page, '−$1,080.00');
  await expect
    .poll(async () => (await page.getByTestId('transaction').allInnerTexts()).map(lastAmount))
    .toEqual([62_000, 170_000]);
});

test('an answer moves the number to the promised rate at once, offline too, and can be undone', async () => {
  const { page, user } = await openNovember();
  await page.getByText('If it was your own money moving, your rate would be 20.5%.').waitFor();
  await page.context().setOffline(true);
  await button(page, 'From myself').click();
  await see(page, 'You kept 20.5% of your income');
  await page.context().setOffline(false);
  await expect
    .poll(async () => (await user.call('GET', '/rate')).body)
    .toMatchObject({ rate: 20.5, checks: [] });

  await button(page, 'Undo your answer about J. Rivera').click();
  await see(page, 'You kept 23.4% of your income');
  await see(page, 'One thing to check');
  await expect.poll(async () => (await user.call('GET', '/rate')).body.rate).toBe(23.4);
});

test('another month leaves out the parts that have nothing to say', async () => {
  const { page } = await openNovember();
  await button(page, 'Month: Nov 2026').click();
  await page.getByRole('radio', { name: 'June 2026' }).click();
  await see(page, 'You kept 15.0% of your income');
  await see(page, 'Where it went');
  expect(await page.getByRole('heading', { level: 2 }).allInnerTexts()).toEqual([
    'You kept 15.0% of your income',
    'Where it went',
  ]);
});

test.each(THEMES)('the explanation and a figure pass axe in the %s theme', async (colorScheme) => {
  const { page } = await openNovember({ colorScheme });
  expect(await axeViolations(page)).toEqual([]);
  await button(page, /^Income \$/).click();
  await button(page, 'Pay $4,820.00').waitFor();
  expect(await axeViolations(page)).toEqual([]);
});

test('the last months are one tap from Home, offline too, with their proof and what is saved at work', async () => {
  const server = await startTestServer();
  const user = await halfYearUser(server);
  const page = await openSignedIn(server, user);
  await button(page, 'Last 5 months 16.4%').waitFor();
  await page.context().setOffline(true);
  await page.getByTestId('recent').click();
  await checkState(page, 'You kept 16.4% of your income');
  await checkOverlay(page, /^Period/, 'Last 5 months');

  await button(page, /^This is take-home money/).click();
  await page.getByLabel('Northwind: saved from each pay').fill('1000');
  await checkState(page, 'Since');
  await button(page, /^Save$/).click();
  await button(page, /With the \$5,000 you saved at work, your rate is 30.4%/).waitFor();

  await button(page, /^Kept/).click();
  await checkState(page, 'You kept $4,110.00');
  await button(page, 'Back').click();
  await button(page, /^July 2026/).click();
  await see(page, 'You kept 10.0% of your income');

  await page.context().setOffline(false);
  await expect
    .poll(async () => (await user.call('GET', '/rate?from=2026-06&to=2026-10')).body)
    .toMatchObject({ rate: 16.4, savedAtWork: { rate: 30.4 } });
});
