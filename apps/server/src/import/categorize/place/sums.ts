import { dayOfMonth } from '@savings-rate/domain/common/calendar';
import { sizeOf, type Entry } from '../entry';

/* What an amount tells in any bank's wording: people choose round sums, and bills and pay come to the cent. */

const ROUND_CENTS = 25_00;
const YEARLY_LIMIT_STEP_CENTS = 500_00;
const MONTHS = 12;
const SMALLEST_RENT_CENTS = 600_00;
const RENT_DAYS = { from: 28, until: 3 };

/** A multiple of $25, or a twelfth of a plan's yearly limit, such as $583.33. */
export function isChosenSum(entry: Entry): boolean {
  const size = sizeOf(entry);
  const yearly = size * MONTHS;
  const limit = Math.round(yearly / YEARLY_LIMIT_STEP_CENTS) * YEARLY_LIMIT_STEP_CENTS;
  return size % ROUND_CENTS === 0 || (limit > 0 && Math.abs(yearly - limit) < MONTHS);
}

/** Has cents that nobody chose, so that two such sums are seldom equal by chance. */
export function isOddSum(entry: Entry): boolean {
  return sizeOf(entry) % 100 !== 0 && !isChosenSum(entry);
}

/** A large sum at the turn of the month. */
export function couldBeRent(entry: Entry): boolean {
  if (sizeOf(entry) < SMALLEST_RENT_CENTS) return false;
  const day = dayOfMonth(entry.row.date);
  return day >= RENT_DAYS.from || day <= RENT_DAYS.until;
}
