import { signedInSchema } from '@savings-rate/domain/account/credentials';
import {
  passwordChangeSchema,
  resetRequestedSchema,
  resetRequestSchema,
  resetSchema,
  type ResetRequested,
} from '@savings-rate/domain/account/recovery';
import type { Feature } from '../../feature';
import { doneSchema } from '../../platform/http/openApi';
import { countAuthAttempt } from '../auth/attempts';
import { startSession } from '../../platform/sessions/sessions';
import { setPassword } from '../auth/users';
import { notifierOf } from '../notifier/notifier';
import { codeSending, redeemCode, requestCode, revokeCodes } from './parts/codes';
import { requirePassword } from './password';

export const recoveryFeature: Feature = {
  tasks: [codeSending],
  routes(app, services) {
    const config = { access: 'public' } as const;

    app.post(
      '/auth/reset-code',
      {
        config,
        schema: {
          summary: 'Send a reset code, if the address has an account',
          body: resetRequestSchema,
          response: { 200: resetRequestedSchema },
        },
      },
      async (request): Promise<ResetRequested> => {
        await countAuthAttempt(services, request, request.body.email);
        await requestCode(services, request.body.email);
        return { delivery: notifierOf(services).delivers('email') ? 'email' : 'log' };
      },
    );

    app.post(
      '/auth/reset',
      {
        config,
        schema: {
          summary: 'Set a new password with a code, end every sign-in and start one',
          body: resetSchema,
          response: { 200: signedInSchema },
        },
      },
      async (request) => {
        const { email, code, password } = request.body;
        await countAuthAttempt(services, request, email);
        const userId = await redeemCode(services, email, code);
        await setPassword(services, userId, password);
        return startSession(services, userId);
      },
    );

    app.post(
      '/auth/password',
      {
        schema: {
          summary: 'Change the password, and end every other sign-in',
          body: passwordChangeSchema,
          response: { 200: doneSchema },
        },
      },
      async (request) => {
        const { userId, body, bearerToken } = request;
        await requirePassword(services, request, body.password);
        await revokeCodes(services.db, userId);
        await setPassword(services, userId, body.newPassword, bearerToken);
        return {};
      },
    );
  },
};
