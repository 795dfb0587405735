import { signedInSchema, signInSchema, signUpSchema } from '@savings-rate/domain/account/credentials';
import { refusal } from '@savings-rate/domain/common/refusal';
import type { Feature } from '../../feature';
import { doneSchema } from '../../platform/http/openApi';
import { countAuthAttempt } from './attempts';
import { endSession, startSession } from '../../platform/sessions/sessions';
import { checkPassword, signInWith } from './passwords';
import { createUser, userWithEmail } from './users';

export const authFeature: Feature = {
  routes(app, services) {
    const config = { access: 'public' } as const;
    const response = { 200: signedInSchema };

    app.post(
      '/auth/sign-up',
      { config, schema: { summary: 'Make an account and sign in', body: signUpSchema, response } },
      async (request) => {
        if (services.settings.SIGN_UP === 'closed') {
          throw refusal(
            'sign_up_closed',
            'This server takes no new accounts. Ask the person who runs it.',
            'Ce serveur n’accepte pas de nouveaux comptes. Adressez-vous à la personne qui le gère.',
            403,
          );
        }
        await countAuthAttempt(services, request, request.body.email);
        return startSession(services, await createUser(services, request.body));
      },
    );

    app.post(
      '/auth/sign-in',
      { config, schema: { summary: 'Sign in', body: signInSchema, response } },
      async (request) => {
        const { email, password } = request.body;
        await countAuthAttempt(services, request, email);
        const proof = await checkPassword(services, await userWithEmail(services, email), password);
        const signedIn = proof && (await signInWith(services, proof));
        if (signedIn) return signedIn;
        throw refusal(
          'wrong_credentials',
          'The e-mail address or the password is wrong.',
          'Le courriel ou le mot de passe est incorrect.',
          401,
        );
      },
    );

    app.post(
      '/auth/sign-out',
      { schema: { summary: 'End this token', response: { 200: doneSchema } } },
      async ({ bearerToken }) => {
        await endSession(services, bearerToken);
        return {};
      },
    );
  },
};
