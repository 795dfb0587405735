import { addDays } from '@savings-rate/domain/common/calendar';
import { expect, test } from 'vitest';
import { unlink } from '../../import/ingest';
import { startTestServer, type BriefRow } from '../../testing/testServer';
import { TestUser } from '../../testing/testUser';

const years = (count: number): BriefRow[] =>
  Array.from({ length: count }, (_, i) => [
    addDays('2026-11-27', -(i % 1500)),
    -(1 + i / 100),
    `SHOP ${i % 50}`,
  ]);
const secondDevice = ({ serverUrl, id, token, login }: TestUser) => new TestUser(serverUrl, id, token, login);

test('a first sync brings the profile and the rates, and the next one nothing', async () => {
  const user = await (await startTestServer()).signUp({ locale: 'fr-CA', homeCurrency: 'CAD' });
  const first = await user.syncPage();
  expect(first).toMatchObject({ reset: true, wholeFrom: null });
  expect(first.rates?.at(-1)).toEqual(['2026-11-25', 14219]);
  expect((await user.sync()).profile).toMatchObject({ email: user.login.email, homeCurrency: 'CAD' });
  const next = await user.syncPage();
  expect(next).toMatchObject({ reset: false, changes: [] });
  expect(next.rates).toBeUndefined();
});

test('an edit arrives as one change, and a deletion as a tombstone', async () => {
  const server = await startTestServer();
  const user = await server.signUp();
  const [row] = await server.addRows(user, [['2026-11-03', -12, 'CORNER SHOP']]);
  await user.sync();
  await user.edit('editTransaction', { id: row.id, notes: 'milk' });
  const edited = (await user.syncPage()).changes.filter(({ kind }) => kind === 'transaction');
  expect(edited).toMatchObject([{ id: row.id, record: { notes: 'milk' } }]);

  await server.services.ledgers.write(user.id, (write) => unlink(server.services, write, ['checking']));
  expect((await user.syncPage()).changes).toContainEqual({ kind: 'transaction', id: row.id, record: null });
  expect((await user.sync()).all('link')).toEqual([]);
});

test('a long first sync brings whole months, newest first, and misses no edit made meanwhile', async () => {
  const server = await startTestServer();
  const user = await server.signUp();
  const rows = await server.addRows(user, years(12_000));
  const first = await user.syncPage();
  const sent = first.changes.filter(({ kind }) => kind === 'transaction');
  expect(sent.length).toBe(rows.filter(({ date }) => date >= first.wholeFrom!).length);
  expect(first.wholeFrom).toBe('2025-11');

  await user.edit('editTransaction', { id: rows[1499].id, notes: 'old' });
  await user.edit('editTransaction', { id: rows[0].id, monthShift: -1 });
  const copy = await user.sync();
  expect(copy.count('transaction')).toBe(12_000);
  expect(copy.require('transaction', rows[1499].id).notes).toBe('old');
  expect(copy.month('2026-10').map(({ id }) => id)).toContain(rows[0].id);
});

test('a device far behind starts over, so a large deletion needs few tombstones', async () => {
  const server = await startTestServer();
  const user = await server.signUp();
  await server.addRows(user, years(7000));
  await user.sync();
  await server.services.ledgers.write(user.id, (write) => unlink(server.services, write, ['checking']));
  expect((await user.syncPage()).reset).toBe(true);
  expect((await user.sync()).count('transaction')).toBe(0);
  expect((await secondDevice(user).sync()).count('transaction')).toBe(0);
  const stored = await server.services.db.selectFrom('records').select('change').execute();
  expect(stored.length).toBeLessThan(5100);
});

test('a cursor that is damaged or another user’s starts over', async () => {
  const server = await startTestServer();
  const [user, other] = [await server.signUp(), await server.signUp()];
  for (const cursor of ['nonsense', (await other.syncPage()).cursor]) {
    expect((await user.call('GET', `/sync?cursor=${cursor}`)).body.reset).toBe(true);
  }
});
