import { randomInt } from 'node:crypto';
import { DAY_MS } from '@savings-rate/domain/common/calendar';
import { localized } from '@savings-rate/domain/common/locale';
import { RESET_CODE_DIGITS, RESET_CODE_MINUTES, wrongCode } from '@savings-rate/domain/account/recovery';
import { deleteDocumentsAbout, Documents } from '../../../platform/db/documents';
import type { Db } from '../../../platform/db/schema';
import { countAttempt, MINUTE_MS } from '../../../platform/http/limits';
import { newId } from '../../../platform/ids';
import type { TaskKind } from '../../../feature';
import { addTask } from '../../../platform/jobs/tasks';
import type { Services } from '../../../services';
import { userWithEmail } from '../../auth/users';
import { notifierOf } from '../../notifier/notifier';

const CODE_MS = RESET_CODE_MINUTES * MINUTE_MS;
const ABOUT_CODES = 'reset codes';
const MOST_REQUESTS = 3;
const MOST_GUESSES = 5;
const MOST_GUESSES_A_DAY = 20;

/** Named by address and code together, so checking a guess is the same work with or without an account. */
function codes(services: Services): Documents<null> {
  return new Documents(services, 'reset code');
}

export function revokeCodes(db: Db, userId: string): Promise<void> {
  return deleteDocumentsAbout(db, userId, [ABOUT_CODES]);
}

/** Each attempt makes a new code, so one that was held up never arrives expired. */
export const codeSending: TaskKind<{ email: string }> = {
  name: 'reset code',
  attempts: 8,
  async run(services, { payload: { email } }) {
    const userId = await userWithEmail(services, email);
    if (!userId) return;
    const code = String(randomInt(10 ** RESET_CODE_DIGITS)).padStart(RESET_CODE_DIGITS, '0');
    const options = { aboutId: ABOUT_CODES, expiresAt: services.clock() + CODE_MS };
    await services.db.transaction().execute(async (db) => {
      await revokeCodes(db, userId);
      await codes(services).save(db, userId, `${email} ${code}`, null, options);
    });

    const { locale } = (await services.ledgers.read(userId)).profile;
    const title = localized('Your Savings Rate code', 'Votre code Taux d’épargne');
    const body = localized(
      `The code to reset the password of ${email} is ${code}. It works once, for ${RESET_CODE_MINUTES} minutes. If you did not ask for it, ignore this message.`,
      `Le code pour réinitialiser le mot de passe de ${email} est ${code}. Il sert une seule fois, pendant ${RESET_CODE_MINUTES} minutes. Si vous ne l’avez pas demandé, ignorez ce message.`,
    );
    const message = { id: newId(), topic: 'reset_code', title: title[locale], body: body[locale] };
    await notifierOf(services).send('email', userId, { ...message, isSecret: true });
  },
};

/** The account is looked up later, by the task, so neither the reply nor its timing depends on it. */
export async function requestCode(services: Services, email: string): Promise<void> {
  await countAttempt(services, { key: `reset request ${email}`, most: MOST_REQUESTS, windowMs: CODE_MS });
  await addTask(services, services.db, codeSending, { payload: { email } });
}

/** Uses up a code, and returns whose it was. */
export async function redeemCode(services: Services, email: string, code: string): Promise<string> {
  await countAttempt(services, { key: `reset guess ${email}`, most: MOST_GUESSES, windowMs: CODE_MS });
  await countAttempt(services, { key: `reset day ${email}`, most: MOST_GUESSES_A_DAY, windowMs: DAY_MS });
  const found = await codes(services).find(`${email} ${code}`);
  if (found && (await codes(services).delete(services.db, `${email} ${code}`))) return found.userId;
  throw wrongCode();
}
