import { localeFor, type Locale } from '@savings-rate/domain/common/locale';
import { Refusal, refusal } from '@savings-rate/domain/common/refusal';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { Services } from '../../services';
import type { App } from './app';

/** The user's own language, or the request's when nobody is signed in. */
export async function localeOf({ ledgers }: Services, request: FastifyRequest): Promise<Locale> {
  const asked = localeFor(request.headers['accept-language']);
  if (!request.userId) return asked;
  return ledgers.read(request.userId).then(
    ({ profile }) => profile.locale,
    () => asked,
  );
}

function refusalFor({ statusCode = 500 }: FastifyError): Refusal {
  if (statusCode === 413) {
    return refusal('too_large', 'This request is too large.', 'Cette requête est trop volumineuse.', 413);
  }
  if (statusCode === 415) {
    const french = 'Ce type de contenu n’est pas accepté ici.';
    return refusal('unsupported_type', 'This content type is not accepted here.', french, 415);
  }
  if (statusCode < 500) {
    return refusal('bad_request', 'This request is malformed.', 'Cette requête est mal formée.', statusCode);
  }
  return refusal(
    'server_error',
    'The server could not finish this. Try again in a moment.',
    'Le serveur n’a pas pu terminer. Réessayez dans un instant.',
    500,
  );
}

/** For an address that the router cannot read. Fastify's own answer would repeat it, in English. */
export function answerBadAddress(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, text, status } = refusalFor(error);
  void reply.status(status).send({ code, message: text[localeFor(request.headers['accept-language'])] });
}

/** Every error is answered as `{code, message}`, in the user's language. */
export function answerErrors(app: App, services: Services): void {
  app.setErrorHandler<FastifyError | Refusal>(async (error, request, reply) => {
    const { code, text, status } = error instanceof Refusal ? error : refusalFor(error);
    if (status >= 500) request.log.error({ err: error, route: request.routeOptions.url }, 'Request failed');
    const message = text[await localeOf(services, request)];
    return reply.status(status).type('application/json').send({ code, message });
  });
  app.setNotFoundHandler(() => {
    throw refusal(
      'no_such_route',
      'There is nothing at this address.',
      'Il n’y a rien à cette adresse.',
      404,
    );
  });
}
