import { batchesOf } from '../db/database';
import type { Db } from '../db/schema';
import type { Vault } from '../db/vault';

// All that stays of a deleted account is keyed hashes of its random id and tokens. They tell its other
// devices to erase their copy, and a restore to leave it out.

export function deletionHash(vault: Vault, userId: string): string {
  return vault.hash('deleted user', userId);
}

export async function recordDeletions(db: Db, hashes: readonly string[]): Promise<void> {
  for (const batch of batchesOf(hashes)) {
    await db
      .insertInto('deletions')
      .values(batch.map((hash) => ({ key_hash: hash })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

export async function allDeletions(db: Db): Promise<string[]> {
  return (await db.selectFrom('deletions').selectAll().execute()).map((row) => row.key_hash);
}

export async function isAnyDeleted(db: Db, hashes: readonly string[]): Promise<boolean> {
  return (await db.selectFrom('deletions').selectAll().where('key_hash', 'in', hashes).execute()).length > 0;
}
