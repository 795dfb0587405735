import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Change } from '@savings-rate/domain/ledger/change';
import { batchesOf } from '../platform/db/database';
import type { Db, Tables } from '../platform/db/schema';
import type { Vault } from '../platform/db/vault';
import { newId } from '../platform/ids';
import { mapInTurns } from '../platform/turns';
import { LONGEST_CATCH_UP, sealChange, TOMBSTONE, type Position, type RecordRow } from './rows';

export type Step = (db: Db) => Promise<unknown>;

export interface Commit {
  userId: string;
  /** Where the ledger stood when the changes were worked out. They are numbered from its head. */
  from: Position;
  changes: readonly Change[];
  /** The numbers of the rows that the changes replace. */
  superseded: readonly number[];
  steps: readonly Step[];
}

const ROWS_A_CHUNK = 2000;

async function insertRows(db: Db, rows: readonly RecordRow[]): Promise<void> {
  for (const batch of batchesOf(rows)) await db.insertInto('records').values(batch).execute();
}

/**
 * Stores changes whole or not at all. A large write is staged past the user's head in short transactions,
 * between which others run, and becomes visible when the last one moves the head.
 */
export async function commit(database: Db, vault: Vault, write: Commit): Promise<void> {
  const { userId, from, changes } = write;
  const head = from.head + changes.length;
  const stager = newId();
  let hasStaged = false;

  // Fails if another writer got in, which takes a lost lock or a restore.
  async function claim(db: Db, update: Partial<Tables['users']>): Promise<void> {
    const { numUpdatedRows } = await db
      .updateTable('users')
      .set(update)
      .where('id', '=', userId)
      .where('epoch', '=', from.epoch)
      .where('head', '=', from.head)
      .$if(hasStaged, (query) => query.where('stager', '=', stager))
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) throw new Error('The ledger changed during a write');
    // What a write that crashed had staged.
    if (!hasStaged) {
      await db.deleteFrom('records').where('user_id', '=', userId).where('change', '>', from.head).execute();
    }
  }

  const needed = changes
    .map((change, index) => ({ change, number: from.head + 1 + index }))
    .filter(({ change, number }) => change.record !== null || number > head - LONGEST_CATCH_UP);
  const sealAll = (chunk: typeof needed): Promise<RecordRow[]> =>
    mapInTurns(chunk, ({ change, number }) => sealChange(vault, userId, number, change));
  const chunks = [...batchesOf(needed, ROWS_A_CHUNK)];
  const lastChunk = chunks.pop() ?? [];

  for (const chunk of chunks) {
    const rows = await sealAll(chunk);
    await database.transaction().execute(async (db) => {
      await claim(db, { stager });
      await insertRows(db, rows);
    });
    hasStaged = true;
    await nextTurn();
  }

  const rows = await sealAll(lastChunk);
  await database.transaction().execute(async (db) => {
    await claim(db, { head, stager: null });
    await insertRows(db, rows);
    const ownRows = db.deleteFrom('records').where('user_id', '=', userId);
    for (const batch of batchesOf(write.superseded)) await ownRows.where('change', 'in', batch).execute();
    if (changes.some(({ record }) => record === null)) {
      await ownRows
        .where('month', '=', TOMBSTONE)
        .where('change', '<=', head - LONGEST_CATCH_UP)
        .execute();
    }
    for (const step of write.steps) await step(db);
  });
}
