import { refusal, type Refusal } from '@savings-rate/domain/common/refusal';
import type { FastifyRequest } from 'fastify';
import { countAttempt, MINUTE_MS } from '../../platform/http/limits';
import type { Services } from '../../services';
import { checkPassword, type PasswordProof } from './passwords';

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

/** A 403, as a 401 would sign the user out for a typo. */
export function wrongPassword(): Refusal {
  return refusal('wrong_password', 'This password is wrong.', 'Ce mot de passe est incorrect.', 403);
}

/** Has a signed-in user prove who they are. */
export async function provePassword(
  services: Services,
  request: FastifyRequest,
  password: string,
): Promise<PasswordProof | undefined> {
  await countAuthAttempt(services, request, request.userId);
  return checkPassword(services, request.userId, password);
}
