import { join } from 'node:path';
import { dayAt } from '@savings-rate/domain/common/calendar';
import type { Db } from '../../platform/db/schema';
import type { Services } from '../../services';
import { sealArchive } from './parts/archive';
import { FolderStore, offsiteStore, PARTIAL, type BackupStore } from './parts/backupStores';
import { readTables } from './parts/tables';

const DAILY_BACKUPS_KEPT = 30;
const DAILY_NAME = /^daily-[\dTZ-]+\.backup$/;

type Parts = Pick<Services, 'settings' | 'database' | 'vault' | 'clock'>;

function localStore({ settings }: Parts): FolderStore {
  return new FolderStore(join(settings.DATA_DIR, 'backups'));
}

export async function hasUsers(db: Db): Promise<boolean> {
  return (await db.selectFrom('users').select('id').limit(1).execute()).length > 0;
}

/** Writes a backup of one moment's state to the data folder, and returns its path. */
export async function writeBackup(parts: Parts, kind: 'daily' | 'manual'): Promise<string> {
  const store = localStore(parts);
  const name = `${kind}-${new Date(parts.clock()).toISOString().replace(/:|\.\d+/g, '')}.backup`;
  await parts.database.snapshot((db) => store.write(name, sealArchive(parts.vault, readTables(db))));
  return join(store.folder, name);
}

/** Keeps the newest daily backups, and deletes what a crash left half written. Manual ones stay. */
async function thinOut(store: BackupStore): Promise<void> {
  const names = await store.names();
  const old = names
    .filter((name) => DAILY_NAME.test(name))
    .sort()
    .slice(0, -DAILY_BACKUPS_KEPT);
  const partial = names.filter(
    (name) => name.endsWith(PARTIAL) && DAILY_NAME.test(name.slice(0, -PARTIAL.length)),
  );
  for (const name of [...old, ...partial]) await store.delete(name);
}

export async function copyOffsite({ settings }: Parts, path: string): Promise<void> {
  const store = offsiteStore(settings);
  if (!store) return;
  await store.copyFrom(path);
  await thinOut(store);
}

/** A retry after a failed offsite copy finds today's file, and only copies. */
export async function backUpToday(parts: Parts): Promise<void> {
  // An empty server, perhaps one waiting for its restore, must not push real backups off the store.
  if (parts.settings.demo || !(await hasUsers(parts.database.db))) return;
  const store = localStore(parts);
  const today = `daily-${dayAt(parts.clock(), 'UTC')}`;
  const made = (await store.names()).find((name) => DAILY_NAME.test(name) && name.startsWith(today));
  const path = made ? join(store.folder, made) : await writeBackup(parts, 'daily');
  await thinOut(store);
  await copyOffsite(parts, path);
}
