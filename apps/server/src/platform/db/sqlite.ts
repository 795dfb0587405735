import { statfs } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  Kysely,
  sql,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type DialectAdapter,
  type Driver,
  type TransactionSettings,
} from 'kysely';
import { makePrivateFile } from '../fileLock';
import { readTogether, type Database } from './database';
import { migrate } from './migrations';
import type { Db, Tables } from './schema';

export const IN_MEMORY = ':memory:';
/** How long a write waits for another process's. */
const LOCK_WAIT_MS = 5000;
/** Rewriting a file of this size holds other requests up for about half a second. */
const MOST_BYTES_REWRITTEN_AT_ONCE = 50 * 1024 * 1024;
const LOG_EMPTYING = { tries: 50, pauseMs: 200 };

class ImmediateDriver extends SqliteDriver {
  constructor(private readonly file: Sqlite.Database) {
    super({ database: file });
  }

  // A plain `begin` fails without waiting when it later needs the write lock that another process holds.
  override async beginTransaction(
    connection: DatabaseConnection,
    settings?: TransactionSettings,
  ): Promise<void> {
    const statement = settings?.accessMode === 'read only' ? 'begin' : 'begin immediate';
    await connection.executeQuery(CompiledQuery.raw(statement));
  }

  // SQLite rolls back by itself on a full disk, and a second rollback would hide that error.
  override async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
    if (this.file.inTransaction) await super.rollbackTransaction(connection);
  }
}

class TransactionalAdapter extends SqliteAdapter {
  // Otherwise Kysely leaves a failed migration half applied.
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

function connect(file: Sqlite.Database): Db {
  const dialect = new SqliteDialect({ database: file });
  dialect.createDriver = (): Driver => new ImmediateDriver(file);
  dialect.createAdapter = (): DialectAdapter => new TransactionalAdapter();
  return new Kysely<Tables>({ dialect });
}

function bytesIn(file: Sqlite.Database, pages: 'page_count' | 'freelist_count'): number {
  return Number(file.pragma(pages, { simple: true })) * Number(file.pragma('page_size', { simple: true }));
}

/** Fails while a backup reads. SQLite's own waiting would stop every other request, so this sleeps instead. */
async function emptyLog(db: Db, file: Sqlite.Database): Promise<boolean> {
  for (let tries = 0; tries < LOG_EMPTYING.tries; tries += 1) {
    // Holding the connection keeps this out of any transaction.
    const isBusy = await db.connection().execute(async () => {
      try {
        file.pragma('busy_timeout = 0');
        return file.pragma('wal_checkpoint(truncate)', { simple: true });
      } finally {
        file.pragma(`busy_timeout = ${LOCK_WAIT_MS}`);
      }
    });
    if (!isBusy) return true;
    await sleep(LOG_EMPTYING.pauseMs);
  }
  return false;
}

/** `secure_delete` overwrites a deleted row, but not the stray copy left where SQLite once moved it from. */
async function erase(db: Db, file: Sqlite.Database, mayPause: boolean): Promise<boolean> {
  const usedBytes = bytesIn(file, 'page_count') - bytesIn(file, 'freelist_count');
  const mayRewrite = mayPause || usedBytes <= MOST_BYTES_REWRITTEN_AT_ONCE;
  try {
    if (mayRewrite) await sql`vacuum`.execute(db);
  } catch (error) {
    await emptyLog(db, file);
    throw error;
  }
  return (await emptyLog(db, file)) && mayRewrite;
}

export async function openSqlite(path: string): Promise<Database> {
  if (path !== IN_MEMORY) makePrivateFile(path);
  const file = new Sqlite(path, { timeout: LOCK_WAIT_MS });
  for (const pragma of [
    'journal_mode = WAL',
    'synchronous = FULL',
    'foreign_keys = ON',
    'secure_delete = ON',
  ]) {
    file.pragma(pragma);
  }
  const db = connect(file);
  await migrate(db, 'blob');
  return {
    db,
    bytesType: 'blob',
    lock: (_name, work) => work(),
    async snapshot(work) {
      const reader = connect(new Sqlite(path, { readonly: true }));
      try {
        return await readTogether(reader, work);
      } finally {
        await reader.destroy();
      }
    },
    async freeBytes() {
      if (file.memory) return Infinity;
      const { bavail, bsize } = await statfs(path);
      return bavail * bsize + bytesIn(file, 'freelist_count');
    },
    erase: ({ mayPause }) => erase(db, file, mayPause),
    close: () => db.destroy(),
  };
}
