import { DAY_MS } from '@savings-rate/domain/common/calendar';
import type { SignedIn } from '@savings-rate/domain/account/credentials';
import type { Db } from '../db/schema';
import { newToken } from '../ids';
import type { Services } from '../../services';

/** A token ends this long after its last use. */
const SESSION_MS = 30 * DAY_MS;

function hashOf({ vault }: Services, token: string): string {
  return vault.hash('session', token);
}

export async function startSession(services: Services, userId: string): Promise<SignedIn> {
  const token = newToken();
  await services.db
    .insertInto('sessions')
    .values({
      token_hash: hashOf(services, token),
      user_id: userId,
      expires_at: services.clock() + SESSION_MS,
    })
    .execute();
  return { token, userId };
}

export async function userOfToken(services: Services, token: string): Promise<string | undefined> {
  const { db, clock } = services;
  const tokenHash = hashOf(services, token);
  const session = await db
    .selectFrom('sessions')
    .selectAll()
    .where('token_hash', '=', tokenHash)
    .executeTakeFirst();
  if (!session || session.expires_at <= clock()) return undefined;
  const renewed = clock() + SESSION_MS;
  // Once a day, so that reading seldom writes.
  if (renewed - session.expires_at > DAY_MS) {
    await db
      .updateTable('sessions')
      .set({ expires_at: renewed })
      .where('token_hash', '=', tokenHash)
      .execute();
  }
  return session.user_id;
}

export async function endSession(services: Services, token: string): Promise<void> {
  await services.db.deleteFrom('sessions').where('token_hash', '=', hashOf(services, token)).execute();
}

/** Signs a user out everywhere, except where the given token is used. */
export async function endOtherSessions(
  services: Services,
  db: Db,
  userId: string,
  keptToken = '',
): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('user_id', '=', userId)
    .where('token_hash', '!=', hashOf(services, keptToken))
    .execute();
}
