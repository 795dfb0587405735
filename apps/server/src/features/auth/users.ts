import { randomUUID } from 'node:crypto';
import { put } from '@savings-rate/domain/ledger/change';
import type { SignUpInput } from '@savings-rate/domain/account/credentials';
import { OWN_ID } from '@savings-rate/domain/records/fields';
import { refusal } from '@savings-rate/domain/common/refusal';
import { TRIAL_MS } from '@savings-rate/domain/account/tiers';
import { STORED_FORMAT } from '../../platform/db/schema';
import { newId } from '../../platform/ids';
import { EVERY_MONTH, sealBlock } from '../../ledger/blocks';
import type { Services } from '../../services';
import { endSessionsOfDeleted } from '../../platform/sessions/sessions';
import { sealPassword } from './passwords';

/** Where most users in both countries live. The app sends the device's own zone. */
const DEFAULT_TIME_ZONE = 'America/New_York';

/** Makes a user, whose trial starts now, and returns the id. */
export async function createUser(services: Services, input: SignUpInput): Promise<string> {
  const { email, password, locale, homeCurrency, timeZone = DEFAULT_TIME_ZONE } = input;
  const { vault } = services;
  const userId = randomUUID();
  const createdAt = services.clock();
  const trialEndsAt = createdAt + TRIAL_MS;
  const settings = { locale, homeCurrency, timeZone, biometricEnabled: false, onboarded: false };
  const changes = [
    put('profile', { id: OWN_ID, email, ...settings, trialEndsAt, createdAt }),
    put('subscription', { id: OWN_ID, status: 'trialing', plan: 'pro', periodEnd: trialEndsAt }),
  ];
  const block = { number: changes.length, month: EVERY_MONTH, changes };
  const sealed = await sealPassword(services, userId, password);

  await services.db.transaction().execute(async (db) => {
    const { numInsertedOrUpdatedRows } = await db
      .insertInto('users')
      .values({
        id: userId,
        email_hash: vault.hash('email', email),
        format: STORED_FORMAT,
        epoch: newId(),
        head: block.number,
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
    await db
      .insertInto('records')
      .values(sealBlock(vault, userId, block))
      .execute();
  });
  return userId;
}

export async function userWithEmail(
  { db, vault }: Pick<Services, 'db' | 'vault'>,
  email: string,
): Promise<string | undefined> {
  const query = db.selectFrom('users').select('id').where('email_hash', '=', vault.hash('email', email));
  return (await query.executeTakeFirst())?.id;
}

export function deleteUser(services: Services, userId: string): Promise<void> {
  return services.ledgers.delete(userId, (db) => endSessionsOfDeleted(services, db, userId));
}
