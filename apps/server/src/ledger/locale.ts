import { localeFor, type Locale } from '@savings-rate/domain/common/locale';
import type { FastifyRequest } from 'fastify';
import type { Ledgers } from './ledgers';

/** The user's own language, or the request's when nobody is signed in. */
export async function localeOf({ ledgers }: { ledgers: Ledgers }, request: FastifyRequest): Promise<Locale> {
  const asked = localeFor(request.headers['accept-language']);
  if (!request.userId) return asked;
  return ledgers.readAtOnce(request.userId).then(
    ({ profile }) => profile.locale,
    () => asked,
  );
}
