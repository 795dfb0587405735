import { refusal } from '@savings-rate/domain/common/refusal';
import type { FastifyRequest } from 'fastify';
import type { Services } from '../../services';
import { countAuthAttempt } from '../auth/attempts';
import { isPasswordOf } from '../auth/users';

/** Has a signed-in user prove who they are. It is a 403, as a 401 would sign them out for a typo. */
export async function requirePassword(
  services: Services,
  request: FastifyRequest,
  password: string,
): Promise<void> {
  await countAuthAttempt(services, request, request.userId);
  if (await isPasswordOf(services, request.userId, password)) return;
  throw refusal('wrong_password', 'This password is wrong.', 'Ce mot de passe est incorrect.', 403);
}
