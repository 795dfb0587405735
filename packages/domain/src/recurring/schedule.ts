import {
  addDays,
  addMonths,
  dayInMonth,
  dayOfMonth,
  daysBetween,
  lastDayOf,
  monthOf,
  type Day,
} from '../common/calendar';
import type { Cadence, RecurringCharge } from '../records/alerts';

/** How long after its expected day a charge can still be on its way: statements come monthly. */
const GRACE_DAYS: Readonly<Record<Cadence, number>> = { weekly: 35, monthly: 40, yearly: 60 };

/**
 * The day that is some periods after the last of the given ones, by the calendar. A short month only
 * borrows its last day: January 31 and February 28 are followed by March 31.
 */
export function dayAfter(recent: readonly Day[], cadence: Cadence, periods = 1): Day {
  const last = recent.at(-1) as Day;
  if (cadence === 'weekly') return addDays(last, 7 * periods);
  const isMonthEnd = dayOfMonth(last) >= 28 && last === lastDayOf(monthOf(last));
  const wanted = isMonthEnd ? Math.max(...recent.map(dayOfMonth)) : dayOfMonth(last);
  return dayInMonth(addMonths(monthOf(last), periods * (cadence === 'yearly' ? 12 : 1)), wanted);
}

/** False once its next charge is so late that it has likely ended. */
export function isOngoing({ cadence, nextExpected }: RecurringCharge, today: Day): boolean {
  return daysBetween(nextExpected, today) <= GRACE_DAYS[cadence];
}
