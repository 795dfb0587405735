import { join } from 'node:path';
import type { Settings } from '../settings';
import type { Database } from './database';
import { openPostgres } from './postgres';
import { IN_MEMORY, openSqlite } from './sqlite';

export const DATABASE_FILE = 'savings-rate.sqlite';

/** The database that the settings name, migrated to this release. */
export function openDatabase({ demo, DATABASE_URL, DATA_DIR }: Settings): Promise<Database> {
  if (demo) return openSqlite(IN_MEMORY);
  return DATABASE_URL ? openPostgres(DATABASE_URL) : openSqlite(join(DATA_DIR, DATABASE_FILE));
}
