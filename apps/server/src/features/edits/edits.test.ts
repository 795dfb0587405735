import { expect, test } from 'vitest';
import { startTestServer } from '../../testing/testServer';

async function withPurchase(locale: 'en' | 'fr-CA' = 'en') {
  const server = await startTestServer();
  const user = await server.signUp({ locale });
  const [{ id }] = await server.addRows(user, [['2026-11-03', -12, 'CORNER SHOP']]);
  return { user, id, row: async () => (await user.sync()).require('transaction', id) };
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
