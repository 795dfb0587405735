// Each folder in fixtures/ was written by a release, under a key made for it alone. Every later one must open it.
import { copyFileSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DAY_MS } from '@savings-rate/domain/common/calendar';
import { put } from '@savings-rate/domain/ledger/change';
import { Ledger } from '@savings-rate/domain/ledger/ledger';
import { explain } from '@savings-rate/domain/rate/explain';
import { RECORD_SCHEMAS } from '@savings-rate/domain/records/kinds';
import { TEST_NOW } from '@savings-rate/domain/testing/builders';
import { describe, expect, test } from 'vitest';
import { DATABASE_FILE } from './platform/db/open';
import { STORED_FORMAT } from './platform/db/schema';
import { restoreBackup } from './features/backups/restore';
import { readSettings } from './platform/settings';
import { scratchFolder } from './testing/scratch';
import { emptyStorage, startTestServer } from './testing/testServer';
import { succeeded, TestUser } from './testing/testUser';

const FIXTURES = join(import.meta.dirname, 'fixtures');
const expectedOf = (name: string) => JSON.parse(readFileSync(join(FIXTURES, name, 'expected.json'), 'utf8'));

/** An upgrade reads the rows again, so only the bank's facts and the user's choices must stay as they were. */
function withoutReadings(records) {
  return records
    .filter(([kind, { status }]) => kind !== 'recurringCharge' || status !== 'detected')
    .map(([kind, record]) => {
      if (kind !== 'transaction') return [kind, record];
      const { guess, payee, payeeKey, doubt, categoryId, reason, categorySource, ...facts } = record;
      return [kind, categorySource === 'user' ? { ...facts, categoryId, reason, categorySource } : facts];
    });
}

describe.each(readdirSync(FIXTURES))('%s', (name) => {
  const KEY_FILE = join(FIXTURES, name, 'secret.key');
  const expected = expectedOf(name);

  async function expectWhole(env: Record<string, string>, isRestored = false) {
    // A day later, since today's advice card is rewritten whenever it would read differently.
    const server = await startTestServer({ env, now: TEST_NOW + DAY_MS });
    const formats = await server.services.db.selectFrom('users').select('format').distinct().execute();
    expect(formats).toEqual([{ format: STORED_FORMAT }]);
    const [saver, linked] = expected.users.map(
      ({ id, token, login }) => new TestUser(server.url, id, token, login),
    );
    for (const user of isRestored ? [saver, linked] : []) {
      expect((await user.call('GET', '/sync')).body.code).toBe('signed_out');
      await user.signIn();
    }
    succeeded(await saver.edit('editTransaction', expected.edit, 'replayed'));
    for (const [index, user] of [saver, linked].entries()) {
      const { records, rate } = expected.users[index];
      const copy = await user.sync();
      for (const [kind, record] of withoutReadings(records))
        expect(RECORD_SCHEMAS[kind].parse(copy.get(kind, record.id))).toMatchObject(record);
      expect((await user.call('GET', '/rate?month=2026-11')).body.rate).toBe(rate);
      succeeded(await user.call('POST', '/auth/sign-in', user.login));
    }

    // What stays on the server: an import's undo, and a link's token and cursor.
    succeeded(
      await saver.call('DELETE', `/accounts/${(await saver.sync()).all('account')[0].id}/last-import`),
    );
    expect((await saver.sync()).count('transaction')).toBe(0);
    const before = (await linked.sync()).count('transaction');
    server.clock.now += 20 * DAY_MS;
    succeeded(await linked.call('POST', '/links/refresh', {}));
    await expect.poll(async () => (await linked.sync()).count('transaction')).toBeGreaterThan(before);
  }

  test('its database opens whole', async () => {
    const DATA_DIR = scratchFolder();
    copyFileSync(join(FIXTURES, name, DATABASE_FILE), join(DATA_DIR, DATABASE_FILE));
    await expectWhole({ DATA_DIR, KEY_FILE });
  });

  test('a phone’s copy of it gives the same rate before it syncs', () => {
    for (const { records, rate } of expected.users) {
      const copy = new Ledger(records.map(([kind, record]) => put(kind, record)));
      expect(explain(copy, '2026-11', { today: copy.today(TEST_NOW) }).rate).toBe(rate);
    }
  });

  test('its backup restores whole', async () => {
    const env = { ...(await emptyStorage()), KEY_FILE };
    await restoreBackup(readSettings(env), join(FIXTURES, name, 'data.backup'), false);
    await expectWhole(env, true);
  });
});

test('the fixtures hold every kind of record', () => {
  const users = readdirSync(FIXTURES).flatMap((name) => expectedOf(name).users);
  const kinds = new Set(users.flatMap(({ records }) => records.map(([kind]) => kind)));
  expect([...kinds].sort()).toEqual(Object.keys(RECORD_SCHEMAS).sort());
});
