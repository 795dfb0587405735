import { join } from 'node:path';
import { dayAt } from '@savings-rate/domain/common/calendar';
import type { Db } from '../../platform/db/schema';
import type { Services } from '../../services';
import { sealArchive } from './parts/archive';
import { FolderShelf, offsiteShelf, PARTIAL, type Shelf } from './parts/shelves';
import { readTables } from './parts/tables';

const DAILY_BACKUPS_KEPT = 30;
const DAILY_NAME = /^daily-[\dTZ-]+\.backup$/;

type Parts = Pick<Services, 'settings' | 'database' | 'vault' | 'clock'>;

function localShelf({ settings }: Parts): FolderShelf {
  return new FolderShelf(join(settings.DATA_DIR, 'backups'));
}

export async function hasUsers(db: Db): Promise<boolean> {
  return (await db.selectFrom('users').select('id').limit(1).execute()).length > 0;
}

/** Writes a backup of one moment's state to the data folder, and returns its path. */
export async function writeBackup(parts: Parts, kind: 'daily' | 'manual'): Promise<string> {
  const shelf = localShelf(parts);
  const name = `${kind}-${new Date(parts.clock()).toISOString().replace(/:|\.\d+/g, '')}.backup`;
  await parts.database.snapshot((db) => shelf.write(name, sealArchive(parts.vault, readTables(db))));
  return join(shelf.folder, name);
}

/** Keeps the newest daily backups, and deletes what a crash left half written. Manual ones stay. */
async function thinOut(shelf: Shelf): Promise<void> {
  const names = await shelf.names();
  const old = names
    .filter((name) => DAILY_NAME.test(name))
    .sort()
    .slice(0, -DAILY_BACKUPS_KEPT);
  const partial = names.filter(
    (name) => name.endsWith(PARTIAL) && DAILY_NAME.test(name.slice(0, -PARTIAL.length)),
  );
  for (const name of [...old, ...partial]) await shelf.delete(name);
}

export async function copyOffsite({ settings }: Parts, path: string): Promise<void> {
  const shelf = offsiteShelf(settings);
  if (!shelf) return;
  await shelf.copyFrom(path);
  await thinOut(shelf);
}

/** A retry after a failed offsite copy finds today's file, and only copies. */
export async function backUpToday(parts: Parts): Promise<void> {
  // An empty server, perhaps one waiting for its restore, must not push real backups off the shelf.
  if (parts.settings.demo || !(await hasUsers(parts.database.db))) return;
  const shelf = localShelf(parts);
  const today = `daily-${dayAt(parts.clock(), 'UTC')}`;
  const made = (await shelf.names()).find((name) => DAILY_NAME.test(name) && name.startsWith(today));
  const path = made ? join(shelf.folder, made) : await writeBackup(parts, 'daily');
  await thinOut(shelf);
  await copyOffsite(parts, path);
}
