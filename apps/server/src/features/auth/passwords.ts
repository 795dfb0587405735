import { hash, verify } from '@node-rs/argon2';
import type { SignedIn } from '@savings-rate/domain/account/credentials';
import type { Db } from '../../platform/db/schema';
import type { Platform } from '../../platform/platform';
import { endOtherSessions, startSession } from '../../platform/sessions/sessions';
import { revokeTickets } from '../../platform/sessions/tickets';

/** The library's default algorithm is argon2id; the costs are OWASP's. */
const ARGON2_COSTS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

interface Secrets {
  passwordHash: string;
}

/** A password that was found right. Checking takes time, so it counts only if it is still the stored one. */
export interface PasswordProof {
  userId: string;
  sealed: Buffer;
}

const placeOf = (userId: string): string => `users ${userId}`;

// The same password can reach us in composed or decomposed letters, depending on the keyboard.
const hashPassword = (password: string): Promise<string> => hash(password.normalize('NFKC'), ARGON2_COSTS);

export async function sealPassword({ vault }: Platform, userId: string, password: string): Promise<Buffer> {
  const secrets: Secrets = { passwordHash: await hashPassword(password) };
  return vault.seal(secrets, placeOf(userId));
}

export async function checkPassword(
  { db, vault }: Platform,
  userId: string | undefined,
  password: string,
): Promise<PasswordProof | undefined> {
  const user = await db
    .selectFrom('users')
    .select(['id as userId', 'sealed'])
    .where('id', '=', userId ?? '')
    .executeTakeFirst();
  if (!user) {
    // The same work as for a real user, so that the time taken does not tell who has an account.
    await hashPassword(password);
    return undefined;
  }
  const { passwordHash } = vault.open(user.sealed, placeOf(user.userId)) as Secrets;
  return (await verify(passwordHash, password.normalize('NFKC'))) ? user : undefined;
}

/** False when the proof is out of date. Otherwise the user's row is held until the transaction ends. */
async function replaceProven(db: Db, { userId, sealed }: PasswordProof, next: Buffer): Promise<boolean> {
  const user = db.updateTable('users').where('id', '=', userId).where('sealed', '=', sealed);
  return (await user.set({ sealed: next }).executeTakeFirstOrThrow()).numUpdatedRows > 0n;
}

export function signInWith(platform: Platform, proof: PasswordProof): Promise<SignedIn | undefined> {
  return platform.db.transaction().execute(async (db) => {
    const isCurrent = await replaceProven(db, proof, proof.sealed);
    return isCurrent ? startSession(platform, proof.userId, db) : undefined;
  });
}

/** Ends every link page and every sign-in but the one with the given token. False if the proof is out of date. */
export async function changePassword(
  platform: Platform,
  proof: PasswordProof,
  password: string,
  keptToken: string,
): Promise<boolean> {
  const sealed = await sealPassword(platform, proof.userId, password);
  return platform.db.transaction().execute(async (db) => {
    if (!(await replaceProven(db, proof, sealed))) return false;
    await endOtherSessions(platform, db, proof.userId, keptToken);
    await revokeTickets(db, proof.userId);
    return true;
  });
}

/** Ends every sign-in, and starts one. */
export async function resetPassword(platform: Platform, userId: string, password: string): Promise<SignedIn> {
  const sealed = await sealPassword(platform, userId, password);
  return platform.db.transaction().execute(async (db) => {
    await db.updateTable('users').set({ sealed }).where('id', '=', userId).execute();
    await endOtherSessions(platform, db, userId);
    return startSession(platform, userId, db);
  });
}
