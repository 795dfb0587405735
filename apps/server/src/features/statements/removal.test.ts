import { describe, expect, test } from 'vitest';
import { ofxOf } from '../../import/formats/testing';
import { succeeded } from '../../testing/testUser';
import { csv, NAMED, start } from './testing';

async function withFiles(...files) {
  const importer = await start();
  for (const [at, text] of files.entries()) await importer.add(new File([text], `${at}.csv`), NAMED);
  const [{ id, files: listed }] = await importer.accounts();
  const remove = (at, headers = {}) =>
    importer.user.call('DELETE', `/accounts/${id}/files/${listed[at].id}`, undefined, headers);
  const texts = async () =>
    (await importer.rows()).map(({ description, amountCents }) => `${description} ${amountCents}`);
  return { ...importer, id, listed, remove, texts };
}

const [ALDI, LIDL, SHELL] = ['2026-10-13,ALDI,-1.00', '2026-10-20,LIDL,-2.00', '2026-11-14,SHELL,-3.00'];

test('an account lists each file once, with its dates and rows', async () => {
  const { listed } = await withFiles(csv(ALDI, LIDL), csv(LIDL, SHELL), csv(ALDI, LIDL));
  expect(listed).toMatchObject([
    { name: '0.csv', dates: { from: '2026-10-13', to: '2026-10-20' }, rowCount: 2 },
    { name: '1.csv', dates: { from: '2026-10-20', to: '2026-11-14' }, rowCount: 2 },
  ]);
});

test('a row that another file also holds stays with its edits, and the last file takes the account', async () => {
  const { user, rows, remove, accounts } = await withFiles(csv(ALDI, LIDL), csv(LIDL, SHELL));
  const { id } = (await rows())[1];
  succeeded(await user.edit('editTransaction', { id, notes: 'Party' }));
  expect((await remove(0)).body).toEqual({ removedCount: 1, accountRemoved: false });
  expect(await rows()).toMatchObject([{ id, notes: 'Party' }, { description: 'SHELL' }]);
  expect((await remove(0)).status).toBe(404);
  expect((await remove(1)).body).toEqual({ removedCount: 2, accountRemoved: true });
  expect(await accounts()).toEqual([]);
});

test('a retry with the same key removes nothing more', async () => {
  const { user, id, remove, texts, add } = await withFiles(csv(ALDI), csv(LIDL), csv(SHELL));
  const key = { 'idempotency-key': 'once' };
  const undo = () => user.call('DELETE', `/accounts/${id}/last-import`, undefined, key);
  expect([(await remove(0, key)).status, (await remove(0, key)).status]).toEqual([200, 200]);
  await add(csv(SHELL), NAMED);
  expect([(await undo()).status, (await undo()).status]).toEqual([200, 200]);
  expect(await texts()).toEqual(['LIDL 200', 'SHELL 300']);
});

test('another user cannot remove a file', async () => {
  const { server, id, listed, texts } = await withFiles(csv(ALDI));
  expect((await (await server.signUp()).call('DELETE', `/accounts/${id}/files/${listed[0].id}`)).status).toBe(
    404,
  );
  expect(await texts()).toHaveLength(1);
});

describe('an OFX correction', () => {
  const wrong = ofxOf([['2026-11-16', -900, 'KROGER']], { to: '2026-11-20' });
  const correcting = ofxOf([['2026-11-23', -90, 'KROGER']], { from: '2026-11-21' }).replace(
    '<FITID>1',
    '<FITID>2<CORRECTFITID>1<CORRECTACTION>REPLACE',
  );

  test.each([
    ['after', [wrong, correcting]],
    ['before', [correcting, wrong]],
    ['between two copies of', [wrong, correcting, wrong, correcting]],
  ])('holds when it comes %s the file that it corrects', async (_, files) => {
    expect(await (await withFiles(...files)).texts()).toEqual(['KROGER 9000']);
  });

  test('goes with its file', async () => {
    const { remove, texts } = await withFiles(wrong, correcting);
    await remove(1);
    expect(await texts()).toEqual(['KROGER 90000']);
  });
});
