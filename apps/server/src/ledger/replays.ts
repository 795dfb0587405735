import { DAY_MS } from '@savings-rate/domain/common/calendar';
import stringify from 'safe-stable-stringify';
import type { Services } from '../services';
import type { LedgerWrite } from './ledgers';

/** Longer than a device is likely to stay offline with an edit in its queue. */
export const EDIT_HISTORY_MS = 365 * DAY_MS;

/**
 * Whether a request was applied before under this Idempotency-Key. If not, it is noted with the write. The
 * whole request is hashed, so a key that a client reuses cannot swallow a different one.
 */
export async function isReplay(
  { db, vault }: Pick<Services, 'db' | 'vault'>,
  write: LedgerWrite,
  idempotencyKey: string | undefined,
  request: object,
): Promise<boolean> {
  if (idempotencyKey === undefined) return false;
  const sent = { ...request, idempotencyKey };
  const key_hash = vault.hash('edit', stringify(sent));
  // Format 1 hashed the fields in the order that they came.
  const hashes = [key_hash, vault.hash('edit', JSON.stringify(sent))];
  const applied = db.selectFrom('applied_edits').select('user_id').where('user_id', '=', write.userId);
  if (await applied.where('key_hash', 'in', hashes).executeTakeFirst()) return true;
  const row = { user_id: write.userId, key_hash, expires_at: write.now + EDIT_HISTORY_MS };
  write.alongside((db) => db.insertInto('applied_edits').values(row).execute());
  return false;
}
