import type { FastifyRequest } from 'fastify';
import { countAttempt, MINUTE_MS } from '../../platform/http/limits';
import type { Services } from '../../services';

/** Limits guessing: from one address, and at one account from many addresses. */
export async function countAuthAttempt(
  services: Services,
  request: FastifyRequest,
  account: string,
): Promise<void> {
  const most = services.settings.AUTH_RATE_LIMIT;
  await countAttempt(services, { key: `auth from ${request.ip}`, most, windowMs: MINUTE_MS });
  // Twice as many, so that one address cannot lock somebody else out.
  await countAttempt(services, { key: `auth at ${account}`, most: 2 * most, windowMs: MINUTE_MS });
}
