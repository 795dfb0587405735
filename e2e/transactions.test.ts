import { expect, test } from 'vitest';
import { see } from './support/browser';
import { choose, press } from './support/press';
import { openHousehold, rowOf, rowsOn } from './support/transactions';

test('search finds words without their accents, and amounts however they are typed', async () => {
  const { page } = await openHousehold();
  for (const [text, found] of [
    ['depot', /Dépôt/],
    ['82,16', /Trader Joe/],
    ['$5,000', /Northwind/],
  ] as const) {
    await page.getByRole('textbox', { name: 'Search' }).fill(text);
    await expect.poll(() => rowsOn(page).allInnerTexts()).toEqual([expect.stringMatching(found)]);
  }
  await page.getByRole('textbox', { name: 'Search' }).fill('zebra');
  await see(page, 'Nothing matches');
  await press(page, 'Show all transactions');
  await expect.poll(() => rowsOn(page).count()).toBe(6);
});

test('filters for category, month, account and context narrow the list together', async () => {
  const { page } = await openHousehold();
  const steps = [
    ['Category', 'Coffee', 3],
    ['Month', 'November 2026', 2],
    ['Account', /^Visa/, 1],
    ['Context', 'Business', 0],
    ['Context: Business', 'All contexts', 1],
    ['Category: Coffee', 'All categories', 2],
  ] as const;
  for (const [pill, choice, count] of steps) {
    await choose(page, pill, choice);
    await expect.poll(() => rowsOn(page).count(), { message: pill }).toBe(count);
  }
});

test('a coffee payee changed to Dining is Dining the next time it syncs (acceptance check 6)', async () => {
  const { server, user, page, saved } = await openHousehold();
  await rowOf(page, '$4.85').click();
  await choose(page, /^Category/, 'Dining');
  await see(page, 'Counts as spending in November: you put it in Dining.');
  await expect.poll(() => saved(485)).toMatchObject({ categoryId: 'dining', categorySource: 'user' });

  await server.addRows(user, [['2026-11-27', -6.25, 'STARBUCKS STORE 0977']]);
  await press(page, 'Back');
  await press(page, 'Refresh');
  expect(await rowOf(page, '$6.25').innerText()).toContain('Dining');
  expect(await rowOf(page, '$5.10').innerText()).toContain('Coffee');
});

test('a category can be spread to the payee’s other rows, and taken back', async () => {
  const { page, saved } = await openHousehold();
  await rowOf(page, '$4.85').click();
  await choose(page, /^Category/, 'Dining');
  await press(page, 'Change the other one');
  await expect.poll(() => saved(510)).toMatchObject({ categoryId: 'dining' });
  await press(page, 'Undo');
  await expect.poll(() => saved(510)).toMatchObject({ categoryId: 'coffee' });
  expect(await saved(485)).toMatchObject({ categoryId: 'coffee', categorySource: 'ai' });
});

test('the month, an exclusion and a note typed just before leaving are all kept', async () => {
  const { page, saved } = await openHousehold();
  await rowOf(page, '$82.16').click();
  await choose(page, /^Counts in/, 'December 2026');
  await see(page, /^Counts as spending in December/);
  await page.getByRole('switch', { name: 'Exclude from savings rate' }).click();
  await see(page, 'Not counted: you excluded it from your rate.');
  await page.getByRole('textbox', { name: 'Notes' }).fill('Party for <b>Zoé</b>');
  await page.goBack();
  await expect
    .poll(() => saved(8216))
    .toMatchObject({ monthShift: 1, excludedFromRate: true, notes: 'Party for <b>Zoé</b>' });
  expect(await rowOf(page, '$82.16').innerText()).toContain('Groceries · Excluded · Counts in December');
});

test('the keyboard walks down a long list in order, which goes on to its oldest row, and a search shortens it', async () => {
  const { server, user, page } = await openHousehold();
  await server.addRows(
    user,
    Array.from({ length: 250 }, (_, index) => ['2025-06-15', -(1001 + index), 'HARDWARE BARN']),
  );
  await press(page, 'Refresh');
  await rowOf(page, '$1,250.00').focus();
  for (let dollars = 1249; dollars > 1215; dollars -= 1) {
    await rowOf(page, `$${dollars.toLocaleString('en-US')}.00`).waitFor();
    await page.keyboard.press('Tab');
    expect(await page.locator(':focus').innerText()).toContain(dollars.toLocaleString('en-US'));
  }
  await page.mouse.move(200, 400);
  await expect
    .poll(async () => {
      await page.mouse.wheel(0, 20_000);
      return rowOf(page, '$1,001.00').count();
    })
    .toBe(1);

  await page.getByLabel('Search', { exact: true }).fill('trader');
  await rowOf(page, '$82.16').waitFor();
  await expect.poll(() => rowOf(page, 'Hardware').count()).toBe(0);
});

test('the page holds the rows in the order on screen, after a search and after scrolling', async () => {
  const { server, user, page } = await openHousehold();
  await server.addRows(
    user,
    Array.from({ length: 80 }, (_, index) => [`2025-06-${10 + (index % 9)}`, -(1 + index), 'HARDWARE BARN']),
  );
  await press(page, 'Refresh');
  async function expectOrder(text: string) {
    await rowOf(page, text).first().waitFor();
    const tops = await rowsOn(page).evaluateAll((rows) => rows.map((row) => row.getBoundingClientRect().top));
    expect(tops).toEqual([...tops].sort((a, b) => a - b));
  }
  const search = page.getByRole('textbox', { name: 'Search' });
  await search.fill('target');
  await expect.poll(() => rowsOn(page).count()).toBe(1);
  await search.fill('');
  await expectOrder('$4.85');
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 2500);
  await rowOf(page, '$4.85').waitFor({ state: 'detached' });
  await expectOrder('Hardware');
  await page.mouse.wheel(0, -2500);
  await expectOrder('$4.85');

  await rowOf(page, '$4.85').press('ArrowDown');
  expect(await page.locator(':focus').innerText()).toContain('$3.50');
});
