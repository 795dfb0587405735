import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { put } from '@savings-rate/domain/ledger/change';
import type { SignUpInput } from '@savings-rate/domain/account/credentials';
import { OWN_ID } from '@savings-rate/domain/records/fields';
import { refusal } from '@savings-rate/domain/common/refusal';
import { TRIAL_MS } from '@savings-rate/domain/account/tiers';
import { STORED_FORMAT } from '../../platform/db/schema';
import { newId } from '../../platform/ids';
import { sealChange } from '../../ledger/rows';
import type { Services } from '../../services';
import { endOtherSessions, recordUserDeletion } from '../../platform/sessions/sessions';
import { revokeTickets } from '../../platform/sessions/tickets';

/** Where most users in both countries live. The app sends the device's own zone. */
const DEFAULT_TIME_ZONE = 'America/New_York';
/** The library's default algorithm is argon2id; the costs are OWASP's. */
const ARGON2_COSTS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

interface Secrets {
  passwordHash: string;
}

const placeOf = (userId: string): string => `users ${userId}`;

// The same password can reach us in composed or decomposed letters, depending on the keyboard.
const hashPassword = (password: string): Promise<string> => hash(password.normalize('NFKC'), ARGON2_COSTS);

async function sealPassword({ vault }: Services, userId: string, password: string): Promise<Buffer> {
  const secrets: Secrets = { passwordHash: await hashPassword(password) };
  return vault.seal(secrets, placeOf(userId));
}

/** Makes a user, whose trial starts now, and returns the id. */
export async function createUser(services: Services, input: SignUpInput): Promise<string> {
  const { email, password, locale, homeCurrency, timeZone = DEFAULT_TIME_ZONE } = input;
  const { vault } = services;
  const userId = randomUUID();
  const createdAt = services.clock();
  const trialEndsAt = createdAt + TRIAL_MS;
  const settings = { locale, homeCurrency, timeZone, biometricEnabled: false, onboarded: false };
  const rows = [
    put('profile', { id: OWN_ID, email, ...settings, trialEndsAt, createdAt }),
    put('subscription', { id: OWN_ID, status: 'trialing', plan: 'pro', periodEnd: trialEndsAt }),
  ].map((change, index) => sealChange(vault, userId, index + 1, change));
  const sealed = await sealPassword(services, userId, password);

  await services.db.transaction().execute(async (db) => {
    const { numInsertedOrUpdatedRows } = await db
      .insertInto('users')
      .values({
        id: userId,
        email_hash: vault.hash('email', email),
        format: STORED_FORMAT,
        epoch: newId(),
        head: rows.length,
        sealed,
      })
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirstOrThrow();
    if (numInsertedOrUpdatedRows === 0n) {
      throw refusal(
        'email_taken',
        'This e-mail address already has an account. Sign in instead.',
        'Ce courriel est déjà associé à un compte. Connectez-vous plutôt.',
        409,
      );
    }
    await db.insertInto('records').values(rows).execute();
  });
  return userId;
}

export async function userWithEmail({ db, vault }: Services, email: string): Promise<string | undefined> {
  const query = db.selectFrom('users').select('id').where('email_hash', '=', vault.hash('email', email));
  return (await query.executeTakeFirst())?.id;
}

export async function isPasswordOf(
  { db, vault }: Services,
  userId: string | undefined,
  password: string,
): Promise<boolean> {
  const user = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId ?? '')
    .executeTakeFirst();
  if (!user) {
    // The same work as for a real user, so that the time taken does not tell who has an account.
    await hashPassword(password);
    return false;
  }
  const { passwordHash } = vault.open(user.sealed, placeOf(user.id)) as Secrets;
  return verify(passwordHash, password.normalize('NFKC'));
}

/** Sets a new password, and ends every link page and every sign-in but the one with the given token. */
export async function setPassword(
  services: Services,
  userId: string,
  password: string,
  keptToken?: string,
): Promise<void> {
  const sealed = await sealPassword(services, userId, password);
  await services.db.transaction().execute(async (db) => {
    await db.updateTable('users').set({ sealed }).where('id', '=', userId).execute();
    await endOtherSessions(services, db, userId, keptToken);
    await revokeTickets(db, userId);
  });
}

/** Deletes a user and, through the tables' foreign keys, every row of theirs. */
export async function deleteUser(services: Services, userId: string): Promise<void> {
  const { ledgers } = services;
  await ledgers.write(userId, (write) => {
    write.alongside((db) => recordUserDeletion(services, db, userId));
    write.alongside((db) => db.deleteFrom('users').where('id', '=', userId).execute());
  });
  ledgers.forget(userId);
}
