import type { Transaction } from '../records/transaction';

const SMALL_SUM_CENTS = 100_00;
/** So classes of like sums start near $126, $158, $200, $251 and so on, each a quarter above the last. */
const CLASSES_PER_TENFOLD = 10;
const NOT_A_LETTER = /[\s\d!-@]/g;

/**
 * Who is at the other end, as far as a row shows. Wording that names no one may stand for rent one day and
 * savings the next, so only like sums under it, in one account, count as one counterparty.
 */
export function counterpartyOf({ payeeKey, payee, amountCents, accountId }: Transaction): string {
  if (payeeKey !== undefined) return payeeKey;
  // The half cent keeps $1,000 on the same side of its boundary on every device.
  const times = (Math.max(Math.abs(amountCents), SMALL_SUM_CENTS) + 0.5) / SMALL_SUM_CENTS;
  const sumClass = Math.floor(Math.log10(times) * CLASSES_PER_TENFOLD);
  return `~${payee.toLowerCase().replace(NOT_A_LETTER, '')} ${sumClass} ${accountId}`;
}
