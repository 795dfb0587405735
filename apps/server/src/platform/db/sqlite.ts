import { closeSync, mkdirSync, openSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  Kysely,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type DialectAdapter,
  type Driver,
  type TransactionSettings,
} from 'kysely';
import { readTogether, type Database } from './database';
import { migrate } from './migrations';
import type { Db, Tables } from './schema';

export const IN_MEMORY = ':memory:';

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

export async function openSqlite(path: string): Promise<Database> {
  if (path !== IN_MEMORY) {
    mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
    closeSync(openSync(path, 'a', 0o600));
  }
  const file = new Sqlite(path);
  for (const pragma of [
    'journal_mode = WAL',
    'synchronous = FULL',
    'foreign_keys = ON',
    'secure_delete = FAST',
  ]) {
    file.pragma(pragma);
  }
  const db = connect(file);
  await migrate(db, 'blob');
  return {
    db,
    lock: (_name, work) => work(),
    async snapshot(work) {
      const reader = connect(new Sqlite(path, { readonly: true }));
      try {
        return await readTogether(reader, work);
      } finally {
        await reader.destroy();
      }
    },
    close: () => db.destroy(),
  };
}
