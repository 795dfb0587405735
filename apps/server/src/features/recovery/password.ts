import { refusal, type Refusal } from '@savings-rate/domain/common/refusal';
import type { FastifyRequest } from 'fastify';
import type { Services } from '../../services';
import { countAuthAttempt } from '../auth/attempts';
import { checkPassword, type PasswordProof } from '../auth/passwords';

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
