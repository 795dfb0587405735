import { RESET_CODE_MINUTES } from '@savings-rate/domain/account/recovery';
import { localized } from '@savings-rate/domain/common/locale';
import type { TaskKind } from '../../../feature';
import { countAttempt } from '../../../platform/http/limits';
import { newId } from '../../../platform/ids';
import { addTask } from '../../../platform/jobs/tasks';
import type { Services } from '../../../services';
import { userWithEmail } from '../../auth/users';
import { notifierOf } from '../../notifier/notify';
import { CODE_MS, endCode, issueCode } from '../codes';

const MOST_REQUESTS = 3;

/** Each attempt makes a new code, so one that was held up never arrives expired. */
export const codeSending: TaskKind<{ email: string }> = {
  name: 'reset code',
  attempts: 8,
  async run(services, { payload: { email } }) {
    const userId = await userWithEmail(services, email);
    if (!userId) return;
    const notifier = notifierOf(services);
    if (!notifier.delivers('email')) {
      const advice = 'Someone asked to reset a password. Print a code with: savings-rate reset-code EMAIL';
      return services.log.warn({ userId }, advice);
    }

    const { locale } = (await services.ledgers.read(userId)).profile;
    const code = await issueCode(services, userId, email);
    const title = localized('Your Savings Rate code', 'Votre code Taux d’épargne');
    const body = localized(
      `The code to reset the password of ${email} is ${code}. It works once, for ${RESET_CODE_MINUTES} minutes. If you did not ask for it, ignore this message.`,
      `Le code pour réinitialiser le mot de passe de ${email} est ${code}. Il sert une seule fois, pendant ${RESET_CODE_MINUTES} minutes. Si vous ne l’avez pas demandé, ignorez ce message.`,
    );
    const message = { id: newId(), topic: 'reset_code', title: title[locale], body: body[locale] };
    await notifier.send('email', userId, message).catch(async (error: unknown) => {
      // Codes that pile up during an outage would be easier to guess.
      await endCode(services, email, code);
      throw error;
    });
  },
};

/** The account is looked up later, by the task, so neither the reply nor its timing depends on it. */
export async function requestCode(services: Services, email: string): Promise<void> {
  await countAttempt(services, { key: `reset request ${email}`, most: MOST_REQUESTS, windowMs: CODE_MS });
  await addTask(services, services.db, codeSending, { payload: { email } });
}
