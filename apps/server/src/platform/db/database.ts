import type { BytesType, Db } from './schema';

/** What differs between SQLite and PostgreSQL. The queries and migrations are the same on both. */
export interface Database {
  db: Db;
  bytesType: BytesType;
  /** Keeps other servers from running under the same name until the work ends. */
  lock<Result>(name: string, work: () => Promise<Result>): Promise<Result>;
  /** Reads one moment's state for as long as it takes, while writes go on. */
  snapshot<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
  /** How much more it can hold. Infinity when that cannot be seen from here. */
  freeBytes(): Promise<number>;
  /** Leaves nothing of deleted rows in its files. False when that must wait, for a time when it may pause. */
  erase(options: { mayPause: boolean }): Promise<boolean>;
  close(): Promise<void>;
}

/** Runs a few quick queries that must see one moment's state. */
export function readTogether<Result>(db: Db, work: (db: Db) => Promise<Result>): Promise<Result> {
  return db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only').execute(work);
}

/** Splits rows or ids into statements that stay within both databases' limits on parameters. */
export function* batchesOf<Item>(items: readonly Item[], size = 1000): Generator<Item[]> {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}
