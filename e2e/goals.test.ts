import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { startTestServer } from '../apps/server/src/testing/testServer';
import { axeViolations } from './support/axe';
import { openSignedIn, see, THEMES } from './support/browser';
import { press } from './support/press';

async function withTrip() {
  const server = await startTestServer();
  const user = await server.signUp();
  await user.edit('createGoal', { id: 'trip', name: 'Trip', targetCents: 100_000, startingCents: 90_000 });
  return { server, user };
}

/** Counts every congratulation that the page shows from now on, however briefly. */
async function countCongratulations(page: Page): Promise<() => Promise<number>> {
  await page.evaluate(`{
    window.congratulations = 0;
    new MutationObserver((records) => {
      const added = records.flatMap(({ addedNodes }) => [...addedNodes]);
      window.congratulations += added.filter((node) => node.textContent.includes('Congratulations!')).length;
    }).observe(document.body, { childList: true, subtree: true });
  }`);
  return () => page.evaluate('window.congratulations');
}

async function contribute(page: Page, amount: string): Promise<void> {
  await press(page, 'Add a contribution');
  await page.getByLabel('Amount').fill(amount);
  await press(page, 'Add');
}

test('a contribution reaches the goal, with one congratulation across two browsers (acceptance check 5)', async () => {
  const { server, user } = await withTrip();
  const page = await openSignedIn(server, user, { path: '/app/goals/trip' });
  const other = await openSignedIn(server, user, { path: '/app/goals' });
  await see(other, '$900');
  const counts = [await countCongratulations(page), await countCongratulations(other)];

  await contribute(page, '100');
  await see(page, 'Reached');
  await expect.poll(async () => (await user.sync()).get('goal', 'trip')?.congratulated).toBe(true);
  await see(page, 'Congratulations!');
  await press(other, 'Refresh');
  await see(other, 'Reached');
  await press(other, /^Trip/);
  await contribute(other, '5');
  await see(other, '$1,005');
  expect(await Promise.all(counts.map((count) => count()))).toEqual([1, 0]);
});

test('two browsers that each reach the goal offline congratulate once between them', async () => {
  const { server, user } = await withTrip();
  const pages = [
    await openSignedIn(server, user, { path: '/app/goals/trip' }),
    await openSignedIn(server, user, { path: '/app/goals/trip' }),
  ];
  const counts = [];
  for (const page of pages) {
    await see(page, '$900');
    counts.push(await countCongratulations(page));
    await page.context().setOffline(true);
    await contribute(page, '100');
    await see(page, 'Reached');
  }
  await pages[0].context().setOffline(false);
  await see(pages[0], 'Congratulations!');
  await pages[1].context().setOffline(false);
  await see(pages[1], '$1,100');
  expect(await Promise.all(counts.map((count) => count()))).toEqual([1, 0]);
});

test('a typo that is removed does not use up the congratulation', async () => {
  const { server, user } = await withTrip();
  const page = await openSignedIn(server, user, { path: '/app/goals/trip' });
  await contribute(page, '1000');
  await page.getByText('Congratulations!').click();
  await press(page, /^Remove \$1,000/);
  await press(page, 'Remove');
  await see(page, '$100 to go');
  await contribute(page, '100');
  await see(page, 'Congratulations!');
  expect((await user.sync()).all('contribution')).toMatchObject([{ amountCents: 10_000 }]);
});

test('reached goals leave Home to the active ones', async () => {
  const { server, user } = await withTrip();
  await server.addRows(user, [['2026-11-13', 5000, 'NORTHWIND PAYROLL']]);
  for (const id of ['Car', 'Desk', 'Sofa']) {
    await user.edit('createGoal', { id, name: id, priority: 1, targetCents: 100, startingCents: 100 });
    await user.edit('claimCongratulation', { id, claim: 'elsewhere' });
  }
  const page = await openSignedIn(server, user);
  await see(page, '$900 of $1,000');
  expect(await page.getByText('$1 of $1').count()).toBe(2);
});

test('a goal renamed offline shows at once, and syncs when back online (acceptance check 9)', async () => {
  const { server, user } = await withTrip();
  const page = await openSignedIn(server, user, { path: '/app/goals/trip' });
  await see(page, 'Trip');
  await page.context().setOffline(true);
  await press(page, 'Edit goal');
  await page.getByLabel('Name').fill('Lisbon');
  await user.edit('editGoal', { id: 'trip', targetCents: 150_000 });
  await press(page, 'Save');
  await see(page, 'Lisbon');
  await see(page, /Last updated/);
  expect((await user.sync()).get('goal', 'trip')?.name).toBe('Trip');

  await page.context().setOffline(false);
  await see(page, 'of $1,500');
  await expect
    .poll(async () => (await user.sync()).get('goal', 'trip'))
    .toMatchObject({ name: 'Lisbon', targetCents: 150_000 });
});

test('in French, the form explains an unclear amount and reads either spelling', async () => {
  const server = await startTestServer();
  const user = await server.signUp({ locale: 'fr-CA', homeCurrency: 'CAD' });
  const page = await openSignedIn(server, user, { path: '/app/goals' });
  await press(page, 'Nouvel objectif');
  await page.getByLabel('Nom').fill('Voyage d’été');
  await page.getByLabel('Montant visé').fill('2,400');
  await page.getByLabel('Montant de départ').fill('1 234,56');
  await page.getByLabel('Date visée').fill('2026-11-27');
  await press(page, 'Enregistrer');
  await see(page, /Écrivez 2400 ou 2,40/);
  await see(page, 'Choisissez une date après aujourd’hui.');

  await page.getByLabel('Montant visé').fill('$2,400.00');
  await page.getByLabel('Date visée').fill('2027-06-30');
  await press(page, 'Enregistrer');
  await see(page, 'sur 2 400 $');
  await expect
    .poll(async () => (await user.sync()).all('goal'))
    .toMatchObject([
      { targetCents: 240_000, startingCents: 123_456, currency: 'CAD', targetDate: '2027-06-30' },
    ]);
});

test.each(THEMES)('the goal screens pass axe in the %s theme, up to deleting', async (colorScheme) => {
  const { server, user } = await withTrip();
  const page = await openSignedIn(server, user, { path: '/app/goals', colorScheme });
  await see(page, 'Trip');
  expect(await axeViolations(page)).toEqual([]);
  await press(page, /^Trip/);
  await contribute(page, '');
  await see(page, 'Enter an amount.');
  expect(await axeViolations(page)).toEqual([]);
  await page.getByLabel('Amount').fill('20');
  await press(page, 'Add');
  await see(page, '$920');
  expect(await axeViolations(page)).toEqual([]);
  await press(page, 'Edit goal');
  await see(page, 'Target amount');
  expect(await axeViolations(page)).toEqual([]);

  await press(page, 'Back');
  await press(page, 'Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await see(page, 'What are you saving for?');
  await expect.poll(async () => (await user.sync()).count('goal')).toBe(0);
});

test('a half-typed date is pointed out, not dropped', async () => {
  const { server, user } = await withTrip();
  const page = await openSignedIn(server, user, { path: '/app/goal-form/trip' });
  const date = page.getByLabel('Target date');
  await date.pressSequentially('0630');
  await press(page, 'Save');
  await see(page, 'Enter a day, a month and a four-digit year.');
  await date.fill('2027-06-30');
  await press(page, 'Save');
  await expect.poll(async () => (await user.sync()).get('goal', 'trip')?.targetDate).toBe('2027-06-30');
});
