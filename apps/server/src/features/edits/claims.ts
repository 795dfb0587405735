import type { Draft } from '@savings-rate/domain/ledger/draft';
import type { LedgerWrite } from '../../ledger/ledgers';
import { EDIT_HISTORY_MS } from '../../ledger/replays';
import { batchesOf } from '../../platform/db/database';
import type { Services } from '../../services';

/** Grants an edit the fields that no later one has set, and notes them with the write. */
export async function claimsAt(
  { db, vault }: Services,
  write: LedgerWrite,
  madeAt: number,
): Promise<Draft['claim']> {
  const { userId, now } = write;
  const later = await db
    .selectFrom('edited_fields')
    .select('field_hash')
    .where('user_id', '=', userId)
    .where('made_at', '>', madeAt)
    // What a clock that ran ahead has noted must not hold off today's edits.
    .where('made_at', '<=', now)
    .execute();
  const taken = new Set(later.map(({ field_hash }) => field_hash));
  const granted = new Set<string>();

  write.alongside(async (db) => {
    const times = { made_at: madeAt, expires_at: now + EDIT_HISTORY_MS };
    for (const batch of batchesOf([...granted])) {
      await db
        .insertInto('edited_fields')
        .values(batch.map((field_hash) => ({ user_id: userId, field_hash, ...times })))
        .onConflict((conflict) => conflict.columns(['user_id', 'field_hash']).doUpdateSet(times))
        .execute();
    }
  });
  return (field) => {
    const hash = vault.hash('edited field', `${userId} ${field}`);
    if (!taken.has(hash)) granted.add(hash);
    return granted.has(hash);
  };
}
