import type { Change } from '@savings-rate/domain/ledger/change';
import { batchesOf } from '../platform/db/database';
import type { Db } from '../platform/db/schema';
import type { Platform } from '../platform/platform';
import { eachInTurns, mapInTurns } from '../platform/turns';
import { blocksOf, sealBlock, TOMBSTONE } from './blocks';
import type { OpenLedger } from './openLedger';
import { LONGEST_CATCH_UP } from './position';

export type Step = (db: Db) => Promise<unknown>;

/** Stores the changes and runs the steps in one transaction, then applies the changes to the open ledger. */
export async function commit(
  { db, vault }: Platform,
  userId: string,
  open: OpenLedger,
  { changes, steps }: { changes: readonly Change[]; steps: readonly Step[] },
): Promise<void> {
  const from = open.position;
  const head = from.head + changes.length;
  const oldestReader = head - LONGEST_CATCH_UP;
  const added = blocksOf(changes, from.head);
  const rewritten = open.blocksLeftBy(changes);
  const stored = [
    ...rewritten.filter((block) => block.changes.length > 0),
    ...added.filter(({ month, number }) => month !== TOMBSTONE || number > oldestReader),
  ];
  const rows = await mapInTurns(stored, (block) => sealBlock(vault, userId, block));

  await db.transaction().execute(async (db) => {
    const user = db.updateTable('users').where('id', '=', userId);
    const unmoved = user.where('epoch', '=', from.epoch).where('head', '=', from.head);
    const { numUpdatedRows } = await unmoved.set({ head }).executeTakeFirstOrThrow();
    // Another writer can get in only after a lost lock or a restore.
    if (numUpdatedRows === 0n) throw new Error('The ledger changed during a write');

    const deletion = db.deleteFrom('records').where('user_id', '=', userId);
    for (const numbers of batchesOf(rewritten.map(({ number }) => number)))
      await deletion.where('change', 'in', numbers).execute();
    if (added.some(({ month }) => month === TOMBSTONE))
      await deletion.where('month', '=', TOMBSTONE).where('change', '<=', oldestReader).execute();
    for (const batch of batchesOf(rows)) await db.insertInto('records').values(batch).execute();
    for (const step of steps) await step(db);
  });
  await eachInTurns(added, (block) => open.apply(block));
  open.position = { ...from, head };
}
