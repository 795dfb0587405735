import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';

/** Makes an empty file that only its owner can read, unless there is one. */
export function makePrivateFile(path: string): void {
  mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
  // Closing a file drops all of the process's locks on it, so one that exists is left unopened.
  if (!existsSync(path)) writeFileSync(path, '', { flag: 'a', mode: 0o600 });
}

/**
 * Takes a lock that the system lets go of when the process ends, however it ends. Node has no such lock
 * and SQLite does. Returns how to release it, or nothing when it is held.
 */
export function tryFileLock(path: string): (() => void) | undefined {
  makePrivateFile(path);
  const file = new Sqlite(path, { timeout: 0 });
  try {
    file.exec('pragma journal_mode = memory; begin exclusive');
    return () => void file.close();
  } catch (error) {
    file.close();
    if (error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY') return undefined;
    throw error;
  }
}
