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
import { countAuthAttempt, provePassword, wrongPassword } from '../auth/attempts';
import { changePassword, resetPassword } from '../auth/passwords';
import { notifierOf } from '../notifier/notify';
import { redeemCode, revokeCodes } from './codes';
import { codeSending, requestCode } from './parts/codeSending';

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
        const userId = await redeemCode(services, { email, code, ip: request.ip });
        await revokeCodes(services.db, userId);
        return resetPassword(services, userId, password);
      },
    );

    app.post(
      '/auth/password',
      {
        schema: {
          summary: 'Change the password, and end every other sign-in. It is safe to repeat',
          body: passwordChangeSchema,
          response: { 200: doneSchema },
        },
      },
      async (request) => {
        const { userId, body, bearerToken } = request;
        // A change that is sent again, after its reply was lost, finds the new password in place.
        for (const password of [body.password, body.newPassword]) {
          const proof = await provePassword(services, request, password);
          if (!proof) continue;
          await revokeCodes(services.db, userId);
          if (await changePassword(services, proof, body.newPassword, bearerToken)) return {};
        }
        throw wrongPassword();
      },
    );
  },
};
