import { aTransaction } from '@savings-rate/domain/testing/builders';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { startTestServer } from '../apps/server/src/testing/testServer';
import { axeViolations } from './support/axe';
import { openSignedIn, see, THEMES } from './support/browser';
import { halfYearRows, halfYearUser } from './support/halfYear';
import { press } from './support/press';
import { rowsOn } from './support/transactions';

const feast = () =>
  ['05', '15', '20', '25'].map((day) =>
    aTransaction({ date: `2026-10-${day}`, amountCents: 20_000, payee: 'Bistro', categoryId: 'dining' }),
  );

async function listedDollars(page: Page): Promise<number[]> {
  return (await rowsOn(page).allInnerTexts()).map((text) => Number(/\$([\d.]+)/.exec(text)![1]));
}

test.each(THEMES)('a card opens the rows behind each of its amounts (%s)', async (colorScheme) => {
  const server = await startTestServer();
  const user = await halfYearUser(server, {}, [...halfYearRows(), ...feast()]);
  const page = await openSignedIn(server, user, { colorScheme });
  await see(page, /^\$1,340 in October, against a usual \$540\./);
  await page.getByTestId('advice').click();
  await see(page, '$1,340.00');
  await expect.poll(() => listedDollars(page)).toEqual([200, 200, 200, 540, 200]);
  await press(page, /^The middle month/);
  await expect.poll(() => listedDollars(page)).toEqual([540]);
  expect(await axeViolations(page)).toEqual([]);

  await press(page, 'See all');
  await see(page, 'Insights');
  expect(await axeViolations(page)).toEqual([]);
});

test('a card of format 1, which has no figures, is listed and opens', async () => {
  const server = await startTestServer();
  const user = await halfYearUser(server);
  const id = '2026-11-20';
  const words = { title: 'One large purchase', body: 'You paid Target $354 on November 7.' };
  await server.services.ledgers.write(user.id, ({ draft }) =>
    draft.put('advice', {
      id,
      date: id,
      locale: 'en',
      kind: 'large_purchase',
      feedback: 'helpful',
      ...words,
    }),
  );
  for (const path of ['/app/insights', `/app/insights/${id}`]) {
    const page = await openSignedIn(server, user, { path });
    await see(page, words.body);
    await page.getByRole('checkbox', { name: 'Helpful', checked: true }).waitFor();
  }
});

test('a long French card is whole, on a dashboard that fits a phone', async () => {
  const server = await startTestServer();
  const payee = 'Commission scolaire de la Pointe-de-l’Île';
  const bills = ['2025-01-20', '2026-01-20'].map((date) =>
    aTransaction({ date, amountCents: 1_234_500, payee, categoryId: 'housing' }),
  );
  const user = await halfYearUser(server, { locale: 'fr-CA' }, [...halfYearRows(), ...bills]);
  const page = await openSignedIn(server, user);
  await see(page, new RegExp(`^${payee}`));
  await see(page, 'Summer trip');
  const overflowing = await page.evaluate(
    `[...document.querySelectorAll('*')].filter((box) =>
      (getComputedStyle(box).overflowY === 'auto' || box.closest('[data-testid=advice]')) && box.scrollHeight > box.clientHeight + 1,
    ).length`,
  );
  expect(overflowing).toBe(0);
});

test('a goal with a date says what it takes a month, and whether Kept covers that', async () => {
  const server = await startTestServer();
  const user = await halfYearUser(server);
  await user.edit('editGoal', { id: 'goal0', targetDate: '2027-09-27' });
  await user.edit('editGoal', { id: 'goal1', targetDate: '2027-09-27' });
  const page = await openSignedIn(server, user, { path: '/app/goals' });
  await see(page, 'It takes $380 a month. The $900 that you usually keep covers that.');
  await see(page, 'It takes $1,380 a month. You usually keep only $900.');
});
