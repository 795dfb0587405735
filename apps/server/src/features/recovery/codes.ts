import { randomInt } from 'node:crypto';
import { RESET_CODE_DIGITS, RESET_CODE_MINUTES, wrongCode } from '@savings-rate/domain/account/recovery';
import { deleteDocumentsAbout, Documents } from '../../platform/db/documents';
import type { Db } from '../../platform/db/schema';
import { countAttempt, MINUTE_MS } from '../../platform/http/limits';
import type { Platform } from '../../platform/platform';

export const CODE_MS = RESET_CODE_MINUTES * MINUTE_MS;
const ABOUT_CODES = 'reset codes';
const MOST_GUESSES = 5;

type Parts = Pick<Platform, 'db' | 'vault' | 'clock'>;

/** Named by address and code together, so checking a guess is the same work with or without an account. */
function codes(parts: Parts): Documents<null> {
  return new Documents(parts, 'reset code');
}

/** Earlier codes stay good, so neither a retry nor a stranger's request ends one that the owner holds. */
export async function issueCode(parts: Parts, userId: string, email: string): Promise<string> {
  const code = String(randomInt(10 ** RESET_CODE_DIGITS)).padStart(RESET_CODE_DIGITS, '0');
  const options = { aboutId: ABOUT_CODES, expiresAt: parts.clock() + CODE_MS };
  await codes(parts).save(parts.db, userId, `${email} ${code}`, null, options);
  return code;
}

/** False when it had ended already. */
export function endCode(parts: Parts, email: string, code: string): Promise<boolean> {
  return codes(parts).delete(parts.db, `${email} ${code}`);
}

export function revokeCodes(db: Db, userId: string): Promise<void> {
  return deleteDocumentsAbout(db, userId, [ABOUT_CODES]);
}

/** Uses up a code, and returns whose it was. */
export async function redeemCode(
  platform: Platform,
  { email, code, ip }: { email: string; code: string; ip: string },
): Promise<string> {
  await countAttempt(platform, { key: `reset guess ${ip} ${email}`, most: MOST_GUESSES, windowMs: CODE_MS });
  // Twice as many, so that one address cannot lock the owner out.
  await countAttempt(platform, { key: `reset guess ${email}`, most: 2 * MOST_GUESSES, windowMs: CODE_MS });
  const found = await codes(platform).find(`${email} ${code}`);
  if (found && (await endCode(platform, email, code))) return found.userId;
  throw wrongCode();
}
