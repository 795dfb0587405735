import { copyFileSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { basename, dirname, extname, join } from 'node:path';
import { DAY_MS } from '@savings-rate/domain/common/calendar';
import { describe, expect, test } from 'vitest';
import { rebuildTables } from '../../platform/db/migrations';
import { readSettings } from '../../platform/settings';
import { scratchFolder, scratchPostgres } from '../../testing/scratch';
import { emptyStorage, startTestServer, type BriefRow, type TestServer } from '../../testing/testServer';
import type { TestUser } from '../../testing/testUser';
import { writeBackup } from './backup';
import { dropTables } from './parts/tables';
import { restoreBackup } from './restore';

const { TEST_POSTGRES_URL, TEST_S3_URL } = process.env;

const shopping = (count: number): BriefRow[] =>
  Array.from({ length: count }, (_, i) => ['2026-11-10', -(1 + i / 100), `ÉPICERIE DU COIN ${i}`]);
const backupsOf = ({ env }: TestServer) => readdirSync(join(env.DATA_DIR, 'backups'));
const figuresOf = async (user: TestUser) => ({
  rate: (await user.call('GET', '/rate?month=2026-11')).body,
  csv: (await user.call('GET', '/export.csv')).text,
});

async function household(env = {}) {
  const server = await startTestServer({ env });
  const user = await server.signUp();
  const rows = await server.addRows(user, [['2026-11-02', 50_000, 'ACME PAYROLL'], ...shopping(1200)]);
  await user.edit('editTransaction', { id: rows[1].id, notes: 'kept', excludedFromRate: true });
  return { server, user, rows };
}

async function expectSameAfterRestore(from: Record<string, string>, to: Record<string, string>) {
  const { server, user } = await household(from);
  const before = await figuresOf(user);
  expect(before.rate.incomeCents).toBe(5_000_000);
  const path = await writeBackup(server.services, 'manual');
  copyFileSync(server.services.settings.KEY_FILE, join(to.DATA_DIR, 'secret.key'));
  expect(await restoreBackup(readSettings(to), path, false)).toBe(1);
  user.serverUrl = (await startTestServer({ env: to })).url;
  await user.signIn();
  expect(await figuresOf(user)).toEqual(before);
}

describe('restore', () => {
  test('into an empty database gives the same export and rate', async () => {
    await expectSameAfterRestore({}, await emptyStorage());
  });

  test.skipIf(!TEST_POSTGRES_URL)('moves data from SQLite to PostgreSQL', async () => {
    const DATABASE_URL = await scratchPostgres(TEST_POSTGRES_URL!);
    await expectSameAfterRestore({ DATA_DIR: scratchFolder() }, { DATA_DIR: scratchFolder(), DATABASE_URL });
  });

  test('overwrites only when asked, and then devices and the running server recover by themselves', async () => {
    const { server, user, rows } = await household();
    const path = await writeBackup(server.services, 'manual');
    await user.edit('editTransaction', { id: rows[1].id, notes: 'later' });
    await expect(restoreBackup(server.services.settings, path, false)).rejects.toThrow(/--overwrite/);
    expect((await user.sync()).require('transaction', rows[1].id).notes).toBe('later');

    await restoreBackup(server.services.settings, path, true);
    await user.signIn();
    // The counter reaches the same number again, so only the epoch tells the two histories apart.
    await user.edit('editTransaction', { id: rows[2].id, notes: 'after' });
    const copy = await user.sync();
    expect(rows.slice(1, 3).map(({ id }) => copy.require('transaction', id).notes)).toEqual([
      'kept',
      'after',
    ]);
  });

  test('ends every sign-in and link page, and brings back no account that was deleted since', async () => {
    const { server, user } = await household();
    const [leaver, lateLeaver] = [await server.signUp(), await server.signUp()];
    const { url: page } = (await user.call('POST', '/links/start', {})).body;
    const path = await writeBackup(server.services, 'manual');
    const leave = (who: TestUser) => who.call('DELETE', '/account', { password: who.login.password });
    const codeFor = async (who: TestUser) => (await who.call('GET', '/sync')).body.code;
    await leave(leaver);

    expect(await restoreBackup(server.services.settings, path, true)).toBe(2);
    expect([await codeFor(user), await codeFor(leaver)]).toEqual(['signed_out', 'account_deleted']);
    expect((await fetch(page)).status).toBe(410);
    await expect(leaver.signIn()).rejects.toThrow('wrong_credentials');

    const awayDevice = lateLeaver.token;
    await lateLeaver.signIn();
    await leave(lateLeaver);
    expect(await restoreBackup(server.services.settings, path, true)).toBe(1);
    lateLeaver.token = awayDevice;
    expect([await codeFor(leaver), await codeFor(lateLeaver)]).toEqual([
      'account_deleted',
      'account_deleted',
    ]);
  });

  test('fills the tables as the backup’s release had them, then migrates them', async () => {
    const { db, database } = (await startTestServer()).services;
    await dropTables(db);
    const columnsOfUsers = async () =>
      (await db.introspection.getTables())
        .find(({ name }) => name === 'users')!
        .columns.map(({ name }) => name);
    let whenFilled;
    await rebuildTables(
      db,
      database.bytesType,
      '001-tables',
      async () => void (whenFilled = await columnsOfUsers()),
    );
    expect(whenFilled).not.toContain('format');
    expect(await columnsOfUsers()).toContain('format');
  });

  test('refuses a damaged file or a wrong key, and changes nothing', async () => {
    const { server, user } = await household();
    const { settings } = server.services;
    const path = await writeBackup(server.services, 'manual');
    const bytes = readFileSync(path);
    const before = await figuresOf(user);
    const flipped = (at: number) => Buffer.from(bytes).fill(bytes.at(at)! ^ 1, at, at + 1);
    const lastFrame = 4 + 28 + 'null'.length;
    const damaged = [
      flipped(45),
      flipped(Math.floor(bytes.length / 2)),
      flipped(bytes.length - 1),
      bytes.subarray(0, -lastFrame),
      bytes.subarray(0, 5000),
      Buffer.concat([bytes, Buffer.from('more')]),
    ];
    const copy = join(scratchFolder(), 'copy.backup');
    for (const content of damaged) {
      writeFileSync(copy, content);
      await expect(restoreBackup(settings, copy, true)).rejects.toThrow(/damaged or incomplete/);
    }
    writeFileSync(copy, 'date,amount\n');
    await expect(restoreBackup(settings, copy, true)).rejects.toThrow(/not a Savings Rate Tracker backup/);
    writeFileSync(copy, 'ab'.repeat(32));
    await expect(restoreBackup({ ...settings, KEY_FILE: copy }, path, true)).rejects.toThrow(
      /another encryption key/,
    );
    expect(await figuresOf(user)).toEqual(before);
  });
});

describe('a backup', () => {
  test('holds neither the key nor anything readable', async () => {
    const { server, user } = await household();
    const text = readFileSync(await writeBackup(server.services, 'manual'), 'latin1');
    const key = readFileSync(server.services.settings.KEY_FILE, 'utf8').trim();
    for (const secret of [key, Buffer.from(key, 'hex').toString('latin1'), user.id, 'ACME', 'records']) {
      expect(text.includes(secret)).toBe(false);
    }
  });

  test('that was killed leaves no partial file past the next start or backup', async () => {
    const offsite = scratchFolder();
    const first = await startTestServer({ env: { BACKUP_OFFSITE: offsite } });
    await first.signUp();
    const path = await writeBackup(first.services, 'manual');
    const killed = 'manual-2026-01-01T000000Z.backup.partial';
    for (const folder of [offsite, dirname(path)]) writeFileSync(join(folder, killed), 'half');
    await first.close();
    const next = await startTestServer({ env: first.env });
    expect(backupsOf(next)).toEqual([basename(path)]);

    writeFileSync(join(dirname(path), killed), 'half');
    await Promise.all([next.services.runner.runDue(), writeBackup(next.services, 'manual')]);
    expect([...backupsOf(next), ...readdirSync(offsite)].map(extname)).toEqual(Array(3).fill('.backup'));
  });

  test('is of one moment, though writes go on', async () => {
    const { server, user } = await household();
    let isDone = false;
    const writing = writeBackup(server.services, 'manual').finally(() => (isDone = true));
    for (let round = 0; !isDone && round < 50; round += 1) await server.addRows(user, shopping(100));
    await restoreBackup(server.services.settings, await writing, true);
    await user.signIn();
    const copy = await user.sync();
    expect(copy.count('transaction')).toBeGreaterThan(1200);
    expect(copy.count('transaction') % 100).toBe(1);
  });
});

describe('the daily backup', () => {
  test('runs once a day, runs at the next start when missed, and keeps thirty', async () => {
    const offsite = scratchFolder();
    const first = await startTestServer({ env: { BACKUP_OFFSITE: offsite } });
    await first.signUp();
    await writeBackup(first.services, 'manual');
    for (let day = 0; day < 32; day += 1) {
      await first.services.runner.runDue();
      await first.services.runner.runDue();
      first.clock.now += DAY_MS;
    }
    await first.close();
    expect(backupsOf(first)).toHaveLength(31);

    const next = await startTestServer({ env: first.env, now: first.clock.now + 3 * DAY_MS });
    await next.services.runner.runDue();
    const daily = backupsOf(next).filter((name) => name.startsWith('daily'));
    expect([daily.length, daily[0], daily[29]]).toEqual([
      30,
      'daily-2026-11-30T170000Z.backup',
      'daily-2027-01-01T170000Z.backup',
    ]);
    expect(readdirSync(offsite)).toEqual(daily);
  });

  test('retries its offsite copy until the place is back', async () => {
    const mount = join(scratchFolder(), 'mount');
    writeFileSync(mount, 'not a folder');
    const server = await startTestServer({ env: { BACKUP_OFFSITE: join(mount, 'backups') } });
    await server.signUp();
    await server.services.runner.runDue();
    rmSync(mount);
    mkdirSync(mount);
    server.clock.now += 60_000;
    await server.services.runner.runDue();
    expect(backupsOf(server)).toHaveLength(1);
    expect(readdirSync(join(mount, 'backups'))).toEqual(backupsOf(server));
  });

  test.skipIf(!TEST_S3_URL)('is copied to an S3-compatible bucket, which keeps thirty', async () => {
    const folder = `offsite-${crypto.randomUUID()}`;
    const stored = join(process.env.TEST_S3_FOLDER!, folder);
    const env = {
      BACKUP_OFFSITE: `${TEST_S3_URL}/${folder}`,
      S3_ACCESS_KEY_ID: 'test',
      S3_SECRET_ACCESS_KEY: 'secret',
    };
    const { server } = await household(env);
    for (let day = 0; day < 31; day += 1) {
      await server.services.runner.runDue();
      server.clock.now += DAY_MS;
    }
    expect(readdirSync(stored)).toEqual(backupsOf(server));
    expect(backupsOf(server)).toHaveLength(30);
    expect(await restoreBackup(server.services.settings, join(stored, backupsOf(server)[0]), true)).toBe(1);
  });

  test('stops the start when the bucket has no keys', async () => {
    const env = { BACKUP_OFFSITE: 'http://127.0.0.1/bucket' };
    await expect(startTestServer({ env })).rejects.toThrow(/S3_ACCESS_KEY_ID/);
  });
});
