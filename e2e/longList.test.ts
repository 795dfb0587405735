import { addDays } from '@savings-rate/domain/common/calendar';
import { expect, test } from 'vitest';
import { startTestServer, type BriefRow } from '../apps/server/src/testing/testServer';
import { openSignedIn, openTab, see } from './support/browser';
import { choose, press } from './support/press';
import { openHousehold, rowOf, rowsOn } from './support/transactions';

async function openLongList(length: number) {
  const server = await startTestServer();
  const user = await server.signUp();
  const rows = Array.from({ length }, (_, index): BriefRow => {
    const text = index % 2 ? 'BEST BUY #0042' : 'SAFEWAY #1234';
    return [addDays('2026-11-26', -Math.floor(index / 5)), -(index + 1), text];
  });
  await server.addRows(user, rows);
  const page = await openSignedIn(server, user, { path: '/app/transactions' });
  await rowsOn(page).first().waitFor();
  return { user, page };
}

test('the list keeps its place under a transaction and under another tab, and draws no more rows', async () => {
  const { page } = await openLongList(600);
  const row = rowOf(page, '$300.00');
  await page.mouse.move(195, 500);
  while ((await row.count()) === 0) await page.mouse.wheel(0, 600);
  await row.hover();
  const place = await row.boundingBox();
  await row.click();
  await see(page, 'Exclude from savings rate');
  expect(await page.getByTestId('transaction').count()).toBeLessThan(60);
  expect(await page.getByRole('tab').count()).toBe(0);
  await press(page, 'Back');
  await expect.poll(() => row.boundingBox(), { timeout: 10_000 }).toEqual(place);

  await openTab(page, 'Goals');
  await openTab(page, 'Transactions');
  await expect.poll(() => row.boundingBox()).toEqual(place);
});

test('a selection takes all that a search found, past what is drawn and what a batch holds', async () => {
  const { page, user } = await openLongList(1100);
  await page.getByRole('textbox', { name: 'Search' }).fill('bestbuy');
  await rowOf(page, 'Best Buy')
    .first()
    .click({ modifiers: ['Control'], timeout: 10_000 });
  await press(page, 'Select all');
  await see(page, '550 selected');
  await press(page, 'Exclude');
  await see(page, /^550 transactions/);
  const excluded = async () => (await user.sync()).all('transaction').filter((row) => row.excludedFromRate);
  await expect
    .poll(async () => (await excluded()).map(({ payee }) => payee))
    .toEqual(Array(550).fill('Best Buy'));
});

test('search finds a category by its name', async () => {
  const { page } = await openHousehold();
  await page.getByRole('textbox', { name: 'Search' }).fill('groceries');
  await expect
    .poll(() => rowsOn(page).allInnerTexts(), { timeout: 10_000 })
    .toEqual([expect.stringContaining('Trader Joe')]);
});

test('a month’s pill still names it once its last row has left', async () => {
  const { page, user, saved } = await openHousehold();
  await choose(page, 'Month', 'October 2026');
  await user.edit('editTransaction', { id: (await saved(510)).id, monthShift: 1 });
  await press(page, 'Refresh');
  await see(page, 'Nothing matches');
  expect(await page.getByRole('button', { name: 'Month: October 2026' }).allInnerTexts()).toEqual([
    'October 2026',
  ]);
});

test('the selection bar holds its French words whole at twice their size', async () => {
  const { page, user } = await openHousehold({ viewport: { width: 320, height: 640 } });
  await user.edit('editProfile', { locale: 'fr-CA' });
  await press(page, /^(Refresh|Actualiser)$/);
  await rowsOn(page)
    .first()
    .click({ modifiers: ['Control'] });
  await see(page, '1 sélectionnée');
  const spilling = await page.getByRole('toolbar').evaluate((bar) => {
    const words = [...bar.querySelectorAll<HTMLElement>('[dir=auto]')].filter((word) =>
      /\p{L}/u.test(word.innerText),
    );
    for (const word of words)
      word.style.font = `${2 * parseFloat(getComputedStyle(word).fontSize)}px/1.3 InterSemiBold`;
    return words.flatMap((word) => {
      const range = document.createRange();
      range.selectNodeContents(word);
      const frame = (word.closest('button') ?? bar).getBoundingClientRect();
      const lines = [...range.getClientRects()];
      const isOutside = lines.some(({ left, right }) => left < frame.left - 1 || right > frame.right + 1);
      const isBroken = new Set(lines.map(({ top }) => top)).size > word.innerText.split(' ').length;
      return isOutside || isBroken ? word.innerText : [];
    });
  });
  expect(spilling).toEqual([]);
});
