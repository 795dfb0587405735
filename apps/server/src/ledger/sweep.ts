import { setImmediate as nextTurn } from 'node:timers/promises';
import { batchesOf } from '../platform/db/database';
import type { Db } from '../platform/db/schema';
import { DELETED_HEAD } from './rows';

// Deleting many rows in one transaction would stall every other user, so they go a chunk at a time, while
// no reader sees them: staged rows are past the user's head, and superseded ones are listed.

export const ROWS_A_CHUNK = 2000;

export async function deleteRows(db: Db, userId: string, numbers: readonly number[]): Promise<void> {
  const ownRows = db.deleteFrom('records').where('user_id', '=', userId);
  for (const batch of batchesOf(numbers)) await ownRows.where('change', 'in', batch).execute();
}

export async function listSuperseded(db: Db, userId: string, numbers: readonly number[]): Promise<void> {
  const lists = [...batchesOf(numbers, ROWS_A_CHUNK)].map((chunk) => ({
    user_id: userId,
    first_change: chunk[0] as number,
    changes: JSON.stringify(chunk),
  }));
  await db.insertInto('superseded').values(lists).execute();
}

/** The rows that a reader must skip. Ask before reading them, or in the same transaction. */
export async function supersededRows(db: Db, userId: string): Promise<Set<number>> {
  const lists = await db.selectFrom('superseded').select('changes').where('user_id', '=', userId).execute();
  return new Set(lists.flatMap(({ changes }) => JSON.parse(changes) as number[]));
}

export async function sweepSuperseded(database: Db, userId: string): Promise<void> {
  for (let isDone = false; !isDone;) {
    await nextTurn();
    isDone = await database.transaction().execute(async (db) => {
      const lists = db.selectFrom('superseded').selectAll().where('user_id', '=', userId);
      const list = await lists.limit(1).executeTakeFirst();
      if (!list) return true;
      await deleteRows(db, userId, JSON.parse(list.changes) as number[]);
      const ownLists = db.deleteFrom('superseded').where('user_id', '=', userId);
      await ownLists.where('first_change', '=', list.first_change).execute();
      return false;
    });
  }
}

/** Deletes what one write staged and never published. Call it under the user's lock. */
export async function sweepStaged(database: Db, userId: string, stager: string): Promise<void> {
  const ownRows = database.selectFrom('records').select('change').where('user_id', '=', userId);
  for (let isDone = false; !isDone;) {
    await nextTurn();
    isDone = await database.transaction().execute(async (db) => {
      const user = db.updateTable('users').where('id', '=', userId).where('stager', '=', stager);
      // Holds the user's row, so that the head cannot move over the rows meanwhile.
      const held = await user.set({ stager }).returning('head').executeTakeFirst();
      if (!held) return true;
      const chunk = ownRows.where('change', '>', held.head).orderBy('change').limit(ROWS_A_CHUNK);
      const deletion = db.deleteFrom('records').where('user_id', '=', userId).where('change', 'in', chunk);
      if ((await deletion.executeTakeFirst()).numDeletedRows > 0n) return false;
      await (held.head === DELETED_HEAD
        ? db.deleteFrom('users').where('id', '=', userId).execute()
        : user.set({ stager: null }).execute());
      return true;
    });
  }
}
