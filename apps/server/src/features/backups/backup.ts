import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { dayAt } from '@savings-rate/domain/common/calendar';
import type { Db } from '../../platform/db/schema';
import { tryFileLock } from '../../platform/fileLock';
import type { Services } from '../../services';
import { sealArchive } from './parts/archive';
import { FolderStore, offsiteStore, PARTIAL, type BackupStore } from './parts/backupStores';
import { readTables } from './parts/tables';

const DAILY_BACKUPS_KEPT = 30;
const DAILY_NAME = /^daily-[\dTZ-]+\.backup$/;
const LOCK_POLL_MS = 200;

type Parts = Pick<Services, 'settings' | 'database' | 'vault' | 'clock'>;

function localStore({ settings }: Parts): FolderStore {
  return new FolderStore(join(settings.DATA_DIR, 'backups'));
}

function tryBackupLock({ settings }: Parts): (() => void) | undefined {
  return tryFileLock(join(settings.DATA_DIR, 'backup.lock'));
}

async function deletePartial(store: BackupStore): Promise<void> {
  for (const name of await store.names()) if (name.endsWith(`.backup${PARTIAL}`)) await store.delete(name);
}

/** One backup is written at a time, by server or command, so a partial file found now is a killed one's. */
async function writeAlone(parts: Parts, store: BackupStore, write: () => Promise<void>): Promise<void> {
  let release = tryBackupLock(parts);
  while (!release) release = await sleep(LOCK_POLL_MS).then(() => tryBackupLock(parts));
  await deletePartial(store).then(write).finally(release);
}

export async function deleteKilledBackups(parts: Parts): Promise<void> {
  const store = localStore(parts);
  const release = !parts.settings.demo && existsSync(store.folder) && tryBackupLock(parts);
  if (release) await deletePartial(store).finally(release);
}

export async function hasUsers(db: Db): Promise<boolean> {
  return (await db.selectFrom('users').select('id').limit(1).execute()).length > 0;
}

/** Writes a backup of one moment's state to the data folder, and returns its path. */
export async function writeBackup(parts: Parts, kind: 'daily' | 'manual'): Promise<string> {
  const store = localStore(parts);
  const name = `${kind}-${new Date(parts.clock()).toISOString().replace(/:|\.\d+/g, '')}.backup`;
  await writeAlone(parts, store, () =>
    parts.database.snapshot((db) => store.write(name, sealArchive(parts.vault, readTables(db)))),
  );
  return join(store.folder, name);
}

/** Keeps the newest daily backups. Manual ones stay. */
async function deleteOldest(store: BackupStore): Promise<void> {
  const daily = (await store.names()).filter((name) => DAILY_NAME.test(name)).sort();
  for (const name of daily.slice(0, -DAILY_BACKUPS_KEPT)) await store.delete(name);
}

export async function copyOffsite(parts: Parts, path: string): Promise<void> {
  const store = offsiteStore(parts.settings);
  if (!store) return;
  await writeAlone(parts, store, () => store.copyFrom(path));
  await deleteOldest(store);
}

/** A retry after a failed offsite copy finds today's file, and only copies. */
export async function backUpToday(parts: Parts): Promise<void> {
  // An empty server, perhaps one waiting for its restore, must not push real backups off the store.
  if (parts.settings.demo || !(await hasUsers(parts.database.db))) return;
  const store = localStore(parts);
  const today = `daily-${dayAt(parts.clock(), 'UTC')}`;
  const made = (await store.names()).find((name) => DAILY_NAME.test(name) && name.startsWith(today));
  const path = made ? join(store.folder, made) : await writeBackup(parts, 'daily');
  await deleteOldest(store);
  await copyOffsite(parts, path);
}
