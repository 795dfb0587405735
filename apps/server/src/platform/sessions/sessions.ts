import { DAY_MS } from '@savings-rate/domain/common/calendar';
import type { SignedIn } from '@savings-rate/domain/account/credentials';
import { refusal, type Refusal } from '@savings-rate/domain/common/refusal';
import type { Db, Tables } from '../db/schema';
import { newToken } from '../ids';
import type { Platform } from '../platform';
import { deletionHash, isAnyDeleted, recordDeletions } from './deletions';

/** A token ends this long after its last use. */
const SESSION_MS = 30 * DAY_MS;

function signedOut(): Refusal {
  return refusal('signed_out', 'Please sign in again.', 'Veuillez vous reconnecter.', 401);
}

export function accountDeleted(): Refusal {
  return refusal('account_deleted', 'This account has been deleted.', 'Ce compte a été supprimé.', 401);
}

export function sessionHash({ vault }: Platform, token: string): string {
  return vault.hash('session', token);
}

/** The token starts with its user's id, so that it can be traced to a deleted account after it has ended. */
export async function startSession(platform: Platform, userId: string, db = platform.db): Promise<SignedIn> {
  const token = `${userId}.${newToken()}`;
  await db
    .insertInto('sessions')
    .values({
      token_hash: sessionHash(platform, token),
      user_id: userId,
      expires_at: platform.clock() + SESSION_MS,
    })
    .execute();
  return { token, userId };
}

export function findSession({ db, clock }: Platform, hash: string): Promise<Tables['sessions'] | undefined> {
  const session = db.selectFrom('sessions').selectAll().where('token_hash', '=', hash);
  return session.where('expires_at', '>', clock()).executeTakeFirst();
}

/** Refuses a token that has ended, and tells a device whose account is gone to erase what it holds. */
export async function userOfToken(platform: Platform, token: string): Promise<string> {
  const { db, vault, clock } = platform;
  const hash = sessionHash(platform, token);
  const session = await findSession(platform, hash);
  if (!session) {
    const [userId = ''] = token.split('.');
    throw (await isAnyDeleted(db, [hash, deletionHash(vault, userId)])) ? accountDeleted() : signedOut();
  }
  const renewed = clock() + SESSION_MS;
  // Once a day, so that reading seldom writes.
  if (renewed - session.expires_at > DAY_MS) {
    await db.updateTable('sessions').set({ expires_at: renewed }).where('token_hash', '=', hash).execute();
  }
  return session.user_id;
}

export async function endSession(platform: Platform, token: string): Promise<void> {
  await platform.db.deleteFrom('sessions').where('token_hash', '=', sessionHash(platform, token)).execute();
}

/** Signs a user out everywhere, except where the given token is used. */
export async function endOtherSessions(
  platform: Platform,
  db: Db,
  userId: string,
  keptToken = '',
): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('user_id', '=', userId)
    .where('token_hash', '!=', sessionHash(platform, keptToken))
    .execute();
}

/** Notes that the user is deleted. Their tokens are noted too, as those of release 0.1 name no user. */
export async function endSessionsOfDeleted({ vault }: Platform, db: Db, userId: string): Promise<void> {
  const ended = await db
    .deleteFrom('sessions')
    .where('user_id', '=', userId)
    .returning('token_hash')
    .execute();
  await recordDeletions(db, [deletionHash(vault, userId), ...ended.map((row) => row.token_hash)]);
}
