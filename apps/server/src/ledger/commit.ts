import { setImmediate as nextTurn } from 'node:timers/promises';
import { refusal } from '@savings-rate/domain/common/refusal';
import type { Change } from '@savings-rate/domain/ledger/change';
import { batchesOf, type Database } from '../platform/db/database';
import type { Db, Tables } from '../platform/db/schema';
import type { Vault } from '../platform/db/vault';
import { newId } from '../platform/ids';
import { mapInTurns } from '../platform/turns';
import { LONGEST_CATCH_UP, sealChange, TOMBSTONE, type Position, type RecordRow } from './rows';
import { deleteRows, listSuperseded, ROWS_A_CHUNK, sweepStaged } from './sweep';

export type Step = (db: Db) => Promise<unknown>;

export interface Commit {
  userId: string;
  /** Where the ledger stood when the changes were worked out. They are numbered from its head. */
  from: Position;
  changes: readonly Change[];
  /** The numbers of the rows that the changes replace. More than a chunk are left for `sweepSuperseded`. */
  superseded: readonly number[];
  steps: readonly Step[];
}

/** A write that adds more rows than this must leave room on the disk for everyone's sign-ins and edits. */
const MOST_ROWS_OF_AN_EDIT = 100;
const BYTES_A_ROW = 1000;
const RESERVED_BYTES = 16 * 1024 * 1024;

async function requireDiskSpace(database: Database, rowCount: number): Promise<void> {
  if ((await database.freeBytes()) >= rowCount * BYTES_A_ROW + RESERVED_BYTES) return;
  throw refusal(
    'disk_full',
    'The server’s disk is too full for this, so nothing was stored. Tell the person who runs it.',
    'Le disque du serveur est trop plein; rien n’a été enregistré. Avisez la personne qui le gère.',
    507,
  );
}

async function insertRows(db: Db, rows: readonly RecordRow[]): Promise<void> {
  for (const batch of batchesOf(rows)) await db.insertInto('records').values(batch).execute();
}

/**
 * Stores changes whole or not at all. A large write is staged past the user's head in short transactions,
 * between which others run, and becomes visible when the last one moves the head.
 */
export async function commit(database: Database, vault: Vault, write: Commit): Promise<void> {
  const { userId, changes, superseded } = write;
  if (changes.length - superseded.length > MOST_ROWS_OF_AN_EDIT)
    await requireDiskSpace(database, changes.length);
  const stager = newId();
  try {
    await stageAndPublish(database.db, vault, write, stager);
  } catch (error) {
    // If this fails too, the user's next write or the nightly clean-up does it.
    await sweepStaged(database.db, userId, stager).catch(() => undefined);
    throw error;
  }
}

async function stageAndPublish(database: Db, vault: Vault, write: Commit, stager: string): Promise<void> {
  const { userId, from, changes, superseded } = write;
  const head = from.head + changes.length;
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
    await (superseded.length > ROWS_A_CHUNK ? listSuperseded : deleteRows)(db, userId, superseded);
    if (changes.some(({ record }) => record === null)) {
      await db
        .deleteFrom('records')
        .where('user_id', '=', userId)
        .where('month', '=', TOMBSTONE)
        .where('change', '<=', head - LONGEST_CATCH_UP)
        .execute();
    }
    for (const step of write.steps) await step(db);
  });
}
