import type { Connection } from '../../import/providers/provider';
import type { Db } from '../../platform/db/schema';
import type { TaskKind } from '../../feature';
import { addTask } from '../../platform/jobs/tasks';
import type { LedgerWrite } from '../../ledger/ledgers';
import type { Services } from '../../services';
import { ask } from './parts/ask';
import { stateOf } from './parts/linkState';

interface Access {
  provider: string;
  connection: Connection;
}

/** Tries for about a day. */
export const revokeTask: TaskKind<Access> = {
  name: 'revoke link',
  attempts: 32,
  run: (services, { payload: { provider, connection } }) =>
    ask(services, provider, (bank, signal) => bank.revoke(connection, signal)),
};

/** The task belongs to no user, so that it outlives a deleted account. */
export function revokeAccess(services: Services, db: Db, { provider, connection }: Access): Promise<void> {
  const key = `${provider} ${connection.itemId}`;
  return addTask(services, db, revokeTask, { key, payload: { provider, connection } });
}

/** Revokes the access of every link that a write has removed or marked as revoked so far. */
export async function revokeEndedLinks(services: Services, write: LedgerWrite): Promise<void> {
  for (const { id, record } of write.draft.changesOf('link')) {
    if (record && record.status !== 'revoked') continue;
    const state = await stateOf(services, { userId: write.userId, linkId: id });
    if (state) write.alongside((db) => revokeAccess(services, db, state));
  }
}

/** Ends all of a user's access to banks. Call it before deleting the user; no provider can hold it up. */
export function revokeLinks(services: Services, userId: string): Promise<void> {
  return services.ledgers.write(userId, (write) => {
    for (const link of write.draft.all('link')) write.draft.put('link', { ...link, status: 'revoked' });
    return revokeEndedLinks(services, write);
  });
}
