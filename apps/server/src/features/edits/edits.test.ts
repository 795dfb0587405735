import { TRIAL_MS } from '@savings-rate/domain/account/tiers';
import { DAY_MS } from '@savings-rate/domain/common/calendar';
import { expect, test } from 'vitest';
import { startTestServer } from '../../testing/testServer';

async function withPurchase(locale: 'en' | 'fr-CA' = 'en') {
  const server = await startTestServer();
  const user = await server.signUp({ locale });
  const [{ id }] = await server.addRows(user, [['2026-11-03', -12, 'CORNER SHOP']]);
  /** Sends an edit that a device made when the test began, and has kept since. */
  const headers = { 'edit-made-at': String(server.clock.now) };
  const sendOld = (method: string, path: string, body?: object) => user.call(method, path, body, headers);
  return { server, sendOld, user, id, row: async () => (await user.sync()).require('transaction', id) };
}

test('an edit sent again with its key changes nothing, even after a later edit', async () => {
  const { user, id, row } = await withPurchase();
  await user.edit('editTransaction', { id, notes: 'first' }, 'key-1');
  await user.edit('editTransaction', { id, notes: 'second' }, 'key-2');
  expect((await user.edit('editTransaction', { id, notes: 'first' }, 'key-1')).status).toBe(200);
  expect((await row()).notes).toBe('second');
});

test('a different edit is applied though it reuses a key, or has none', async () => {
  const { user, id, row } = await withPurchase();
  await user.edit('editTransaction', { id, notes: 'first' }, 'key');
  await user.edit('editTransaction', { id, excludedFromRate: true }, 'key');
  await user.call('PATCH', `/transactions/${id}`, { categoryId: 'dining' });
  expect(await row()).toMatchObject({
    notes: 'first',
    excludedFromRate: true,
    categoryId: 'dining',
    categorySource: 'user',
  });
});

test('edits of different fields that arrive together all stay', async () => {
  const { user, id, row } = await withPurchase();
  const fields = [{ notes: 'milk' }, { monthShift: 1 }, { categoryId: 'health' }] as const;
  await Promise.all(fields.map((field) => user.edit('editTransaction', { id, ...field })));
  expect(await row()).toMatchObject(Object.assign({}, ...fields));
});

test('a refusal names its cause in the user’s language, and changes nothing', async () => {
  const { user, id, row } = await withPurchase('fr-CA');
  const before = await row();
  const refused = async (body: unknown, target = id) =>
    (await user.call('PATCH', `/transactions/${target}`, body)).body.message;
  expect(await refused({ notes: 'x', categoryId: 'yachts' })).toMatch(/categoryId.*non valide/);
  expect(await refused({ amountCents: 1 })).toMatch(/amountCents.*inconnu/);
  expect(await refused({ notes: 'x'.repeat(1001) })).toMatch(/1.?000 caractères/);
  expect(await refused({ notes: 'x' }, 'gone')).toBe('Cet élément n’existe plus.');
  expect(await row()).toEqual(before);
});

test('a replay with its fields in another order changes nothing', async () => {
  const { user, id, row } = await withPurchase();
  await user.edit('editTransaction', { id, notes: 'first', monthShift: 1 }, 'key');
  await user.edit('editTransaction', { id, notes: 'second' });
  await user.edit('editTransaction', { id, monthShift: 1, notes: 'first' }, 'key');
  expect((await row()).notes).toBe('second');
});

test('for each field the edit made later wins, whichever arrives first', async () => {
  const { server, sendOld, user, id, row } = await withPurchase();
  server.clock.now += DAY_MS;
  await user.edit('editTransaction', { id, notes: 'newer', excludedFromRate: false, categoryId: 'health' });
  await sendOld('PATCH', `/transactions/${id}`, { notes: 'older', categoryId: 'dining', monthShift: 1 });
  await sendOld('PATCH', '/transactions', { ids: [id], excludedFromRate: true, contextId: 'joint' });
  expect(await row()).toMatchObject({
    notes: 'newer',
    categoryId: 'health',
    monthShift: 1,
    contextId: 'joint',
  });
  expect((await row()).excludedFromRate).toBeUndefined();
});

test('an older split, plan or copy of a plan leaves a newer one alone', async () => {
  const { server, sendOld, user, id, row } = await withPurchase();
  for (const categoryId of ['dining', 'coffee'] as const)
    await user.edit('planCategory', { month: '2026-10', categoryId, plannedCents: 100 });
  server.clock.now += DAY_MS;
  await user.edit('removeSplit', { id });
  await user.edit('planCategory', { month: '2026-11', categoryId: 'dining', plannedCents: 900 });
  const lines = ['dining', 'health'].map((categoryId) => ({ categoryId, amountCents: 600 }));
  expect((await sendOld('PUT', `/transactions/${id}/split`, { lines })).status).toBe(200);
  await sendOld('PUT', '/budget/2026-11/dining', { plannedCents: 500 });
  await sendOld('POST', '/budget/2026-11/copy', {});

  expect((await row()).splits).toBeUndefined();
  const planned = (await user.sync()).all('budgetLine').filter(({ month }) => month === '2026-11');
  expect(Object.fromEntries(planned.map((line) => [line.categoryId, line.plannedCents]))).toEqual({
    dining: 900,
    coffee: 100,
  });
});

test('an older edit turns an alert rule neither on nor off against a newer one', async () => {
  const { server, sendOld, user } = await withPurchase();
  server.clock.now += DAY_MS;
  await user.edit('setAlertRule', { id: 'amount_over', thresholdCents: 5000 });
  await user.edit('removeAlertRule', { id: 'new_subscription' });
  await sendOld('DELETE', '/alert-rules/amount_over');
  await sendOld('PATCH', '/alert-rules/new_subscription', { channels: ['email'] });
  expect((await user.sync()).all('alertRule').map(({ id }) => id)).toEqual(['amount_over']);
});

test('an older amount saved at work gives way only to its own employer’s', async () => {
  const { server, sendOld, user } = await withPurchase();
  server.clock.now += DAY_MS;
  const from = '2026-01-01';
  await user.edit('setSavedAtWork', { from, employer: 'acme', perPayCents: 900 });
  for (const employer of ['acme', 'fernhill'])
    await sendOld('PUT', '/saved-at-work', { from, employer, perPayCents: 100 });
  expect((await user.sync()).profile.savedAtWork).toMatchObject([
    { employer: 'acme', perPayCents: 900 },
    { employer: 'fernhill', perPayCents: 100 },
  ]);
});

test('an edit made while the clock ran ahead does not hold off later ones', async () => {
  const { server, user, id, row } = await withPurchase();
  server.clock.now += DAY_MS;
  await user.edit('editTransaction', { id, notes: 'first' });
  server.clock.now -= DAY_MS;
  await user.edit('editTransaction', { id, notes: 'second' });
  expect((await row()).notes).toBe('second');
});

test('a split made in the trial is honoured after it', async () => {
  const { server, sendOld, user, id, row } = await withPurchase();
  server.clock.now += TRIAL_MS + DAY_MS;
  const lines = ['dining', 'health'].map((categoryId) => ({ categoryId, amountCents: 600 }));
  expect((await user.call('PUT', `/transactions/${id}/split`, { lines })).status).toBe(403);
  expect((await sendOld('PUT', `/transactions/${id}/split`, { lines })).status).toBe(200);
  expect((await row()).splits).toEqual(lines);
});

test('a batch changes the rows that remain, and a notice tells of the others', async () => {
  const { user, id, row } = await withPurchase();
  await user.edit('editTransactions', { ids: ['gone', id], excludedFromRate: true });
  expect((await row()).excludedFromRate).toBe(true);
  expect((await user.sync()).all('notice')).toMatchObject([
    { title: 'Your change did not reach 1 of 2 transactions', body: 'This item no longer exists.' },
  ]);
  expect((await user.edit('editTransactions', { ids: ['gone'], excludedFromRate: true })).status).toBe(404);
});
