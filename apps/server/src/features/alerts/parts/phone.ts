import { dropPhone } from '@savings-rate/domain/alerts/settings';
import { DAY_MS } from '@savings-rate/domain/common/calendar';
import {
  codeSentSchema,
  phoneCheckSchema,
  phoneSchema,
  type CodeSent,
} from '@savings-rate/domain/account/phone';
import { wrongCode } from '@savings-rate/domain/account/recovery';
import { requirePro } from '@savings-rate/domain/account/tiers';
import { Documents } from '../../../platform/db/documents';
import type { App } from '../../../platform/http/app';
import { countAttempt, MINUTE_MS } from '../../../platform/http/limits';
import { doneSchema } from '../../../platform/http/openApi';
import type { Services } from '../../../services';
import { notifierOf } from '../../notifier/notify';

const CODE_MS = 10 * MINUTE_MS;
const MOST_CODES_A_DAY = 5;
const MOST_GUESSES = 5;
const SHOWN_DIGITS = 4;

/** The number is sealed on the server. Devices learn only its last digits. */
export function phoneRoutes(app: App, services: Services): void {
  const { ledgers, clock, db } = services;
  const notifier = notifierOf(services);
  const awaited = new Documents<string>(services, 'phone awaiting its code');
  const verified = new Documents<string>(services, 'phone');
  const response = { 200: doneSchema };

  app.post(
    '/phone/code',
    {
      schema: {
        summary: 'Send a code to a phone (Pro)',
        body: phoneSchema,
        response: { 200: codeSentSchema },
      },
    },
    async ({ userId, body: { phone } }): Promise<CodeSent> => {
      requirePro(await ledgers.read(userId), clock());
      await countAttempt(services, { key: `sms from ${userId}`, most: MOST_CODES_A_DAY, windowMs: DAY_MS });
      await awaited.save(db, userId, userId, phone, { expiresAt: clock() + CODE_MS });
      await notifier.sendCode(phone);
      return { delivery: notifier.delivers('sms') ? 'sms' : 'none' };
    },
  );

  app.put(
    '/phone',
    { schema: { summary: 'Verify a phone by its code (Pro)', body: phoneCheckSchema, response } },
    async ({ userId, body: { phone, code } }) => {
      requirePro(await ledgers.read(userId), clock());
      await countAttempt(services, { key: `sms guess ${userId}`, most: MOST_GUESSES, windowMs: CODE_MS });
      if ((await awaited.find(userId))?.value !== phone || !(await notifier.checkCode(phone, code))) {
        throw wrongCode();
      }
      await ledgers.write(userId, ({ draft, alongside }) => {
        draft.put('profile', { ...draft.ledger.profile, phoneEnding: phone.slice(-SHOWN_DIGITS) });
        alongside((inWrite) => awaited.delete(inWrite, userId));
        alongside((inWrite) => verified.save(inWrite, userId, userId, phone));
      });
      return {};
    },
  );

  app.delete('/phone', { schema: { summary: 'Forget the phone number', response } }, async ({ userId }) => {
    await ledgers.write(userId, ({ draft, alongside }) => {
      dropPhone(draft);
      alongside((inWrite) => verified.delete(inWrite, userId));
    });
    return {};
  });
}
