import { randomBytes } from 'node:crypto';

/** An id that cannot collide within a user's records. It has no `-`, which an export would guard as a formula's start. */
export function newId(): string {
  return randomBytes(9).toString('base64url').replaceAll('-', '_');
}

/** A secret that cannot be guessed. */
export function newToken(): string {
  return randomBytes(32).toString('base64url');
}
