import { DAY_MS } from '@savings-rate/domain/common/calendar';
import { draftEdit, type EditName } from '@savings-rate/domain/edits/edits';
import { isReplay } from '../../ledger/replays';
import type { Services } from '../../services';
import { claimsAt } from './claims';

/** The client says when it made an edit, so this bounds how long an ended Pro can be claimed. */
const LONGEST_BACKDATING_MS = 90 * DAY_MS;

interface SentEdit {
  name: EditName;
  input: unknown;
  idempotencyKey?: string;
  madeAt?: number;
}

/** Applies an edit as of when it was made. Sent again with the same key, it changes nothing. */
export function applyEdit(services: Services, userId: string, edit: SentEdit): Promise<void> {
  const { name, input, idempotencyKey } = edit;
  return services.ledgers.write(userId, async (write) => {
    const { draft, now } = write;
    if (await isReplay(services, write, idempotencyKey, { name, input })) return;
    const madeAt = Math.min(edit.madeAt ?? now, now);
    draft.claim = await claimsAt(services, write, madeAt);
    draftEdit(draft, name, input, Math.max(madeAt, now - LONGEST_BACKDATING_MS));
    for (const feature of services.features) await feature.onEdit?.(services, write);
  });
}
