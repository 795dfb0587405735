import { randomBytes } from 'node:crypto';

/** An id that cannot collide within a user's records. */
export function newId(): string {
  return randomBytes(9).toString('base64url');
}

/** A secret that cannot be guessed. */
export function newToken(): string {
  return randomBytes(32).toString('base64url');
}
