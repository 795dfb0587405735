import { addMonths, firstDayOf, isMonth, lastDayOf, type Month } from '../common/calendar';
import type { DayRange } from '../records/banking';

/** Months in a row: `2026-11` alone, or `2026-01--2026-12`. As text it suits an address and a cache key. */
export type Period = string;

export const MONTHS_IN_YEAR = 12;
export const MOST_PERIOD_MONTHS = 60;

export function periodOf(from: Month, to: Month): Period {
  return from === to ? from : `${from}--${to}`;
}

export function firstMonthOf(period: Period): Month {
  return period.slice(0, 7);
}

export function lastMonthOf(period: Period): Month {
  return period.slice(-7);
}

/** The year in which it starts. */
export function yearOf(period: Period): string {
  return period.slice(0, 4);
}

export function isOneMonth(period: Period): boolean {
  return firstMonthOf(period) === lastMonthOf(period);
}

export function includesMonth(period: Period, month: Month): boolean {
  return firstMonthOf(period) <= month && month <= lastMonthOf(period);
}

/** Whether it runs forwards, and for no more than the longest period. */
export function isPeriod(period: Period): boolean {
  const [from, to] = [firstMonthOf(period), lastMonthOf(period)];
  return isMonth(from) && isMonth(to) && from <= to && to < addMonths(from, MOST_PERIOD_MONTHS);
}

/** Oldest first. */
export function monthsOf(period: Period): Month[] {
  const months: Month[] = [];
  for (let month = firstMonthOf(period); month <= lastMonthOf(period); month = addMonths(month, 1)) {
    months.push(month);
  }
  return months;
}

export function daysOf(period: Period): DayRange {
  return { from: firstDayOf(firstMonthOf(period)), to: lastDayOf(lastMonthOf(period)) };
}

/** What a period is compared with: last month, or the same months a year earlier. */
export function periodBefore(period: Period): Period {
  const back = isOneMonth(period) ? -1 : -MONTHS_IN_YEAR;
  return periodOf(addMonths(firstMonthOf(period), back), addMonths(lastMonthOf(period), back));
}
