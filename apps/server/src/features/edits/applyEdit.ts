import { DAY_MS } from '@savings-rate/domain/common/calendar';
import { draftEdit, type EditName } from '@savings-rate/domain/edits/edits';
import type { Services } from '../../services';

/** Longer than a device is likely to stay offline with an edit whose reply it never got. */
const KEY_MEMORY_MS = 365 * DAY_MS;

interface SentEdit {
  name: EditName;
  input: unknown;
  idempotencyKey?: string;
}

/** Applies an edit. Sent again with the same key, it changes nothing. */
export function applyEdit(services: Services, userId: string, edit: SentEdit): Promise<void> {
  return services.ledgers.write(userId, async (write) => {
    if (edit.idempotencyKey !== undefined) {
      // The whole edit is hashed, so a key that a client reuses cannot swallow a different one.
      const row = { user_id: userId, key_hash: services.vault.hash('edit', JSON.stringify(edit)) };
      const query = services.db.selectFrom('applied_edits').select('user_id');
      if (await query.where((where) => where.and(row)).executeTakeFirst()) return;
      const expiring = { ...row, expires_at: write.now + KEY_MEMORY_MS };
      write.alongside((db) => db.insertInto('applied_edits').values(expiring).execute());
    }
    draftEdit(write.draft, edit.name, edit.input, write.now);
  });
}
