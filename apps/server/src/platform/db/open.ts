import { randomBytes } from 'node:crypto';
import { join } from 'node:path';
import { tryFileLock } from '../fileLock';
import type { Platform } from '../platform';
import { SetupError, type Settings } from '../settings';
import type { Database } from './database';
import { unlock } from './key';
import { openPostgres } from './postgres';
import { IN_MEMORY, openSqlite } from './sqlite';
import { KEY_BYTES, Vault } from './vault';

export const DATABASE_FILE = 'savings-rate.sqlite';

/** The database that the settings name, migrated to this release. */
export function openDatabase({ demo, DATABASE_URL, DATA_DIR }: Settings): Promise<Database> {
  if (demo) return openSqlite(IN_MEMORY);
  return DATABASE_URL ? openPostgres(DATABASE_URL) : openSqlite(join(DATA_DIR, DATABASE_FILE));
}

/** The database with its key. */
export async function openStorage(settings: Settings): Promise<Pick<Platform, 'database' | 'db' | 'vault'>> {
  const database = await openDatabase(settings);
  const { db } = database;
  try {
    const vault = settings.demo ? new Vault(randomBytes(KEY_BYTES)) : await unlock(db, settings.KEY_FILE);
    return { database, db, vault };
  } catch (error) {
    await database.close();
    throw error;
  }
}

/** Keeps any other server or restore away from the SQLite file, until this process ends. */
export function lockDatabaseFile({ demo, DATABASE_URL, DATA_DIR }: Settings): void {
  if (demo || DATABASE_URL) return;
  const release = tryFileLock(join(DATA_DIR, 'server.lock'));
  if (!release) {
    throw new SetupError(
      `A server or a restore is using ${DATA_DIR}. Stop it first, or set another DATA_DIR.`,
    );
  }
  process.once('exit', release);
}
