import { localeFor, type Locale } from '@savings-rate/domain/common/locale';
import { Refusal, refusal } from '@savings-rate/domain/common/refusal';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { TryLater } from './limits';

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
export function answerErrors(
  app: FastifyInstance,
  localeOf: (request: FastifyRequest) => Promise<Locale>,
): void {
  app.setErrorHandler<FastifyError | Refusal>(async (error, request, reply) => {
    const { code, text, status } = error instanceof Refusal ? error : refusalFor(error);
    if (status >= 500) request.log.error({ err: error, route: request.routeOptions.url }, 'Request failed');
    const message = text[await localeOf(request)];
    if (error instanceof TryLater) void reply.header('retry-after', error.seconds);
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
