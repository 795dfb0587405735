import { daysBetween, type Day } from '@savings-rate/domain/calendar';
import type { DateReadings } from '../dates';
import { badDate, mixedDates } from '../refusals';
import { spanOf } from '../statement';
import type { Entry } from './entries';

type Order = keyof DateReadings;

const ORDERS: readonly Order[] = ['mdy', 'dmy', 'ymd'];
const YEAR_DAYS = 366;
const DAYS_TO_DOUBT_A_LAYOUT = 3;

function daysIn(dates: ReadonlySet<DateReadings>, order: Order): Day[] {
  return [...dates].flatMap((readings) => readings[order] ?? []);
}

function lengthOf(days: readonly Day[]): number {
  const span = spanOf(days.map((date) => ({ date })));
  return span ? daysBetween(span.from, span.to) : 0;
}

/** The order of a file's dates. When it is in doubt, they read either month first or day first. */
export function dateOrderOf(
  entries: readonly Entry[],
  isBankMonthFirst: boolean,
): { order: Order; isInDoubt: boolean } {
  const dates = new Set<DateReadings>();
  let possible = ORDERS;
  for (const entry of entries) {
    for (const readings of [entry.date, entry.postedDate]) {
      if (!readings || dates.has(readings)) continue;
      dates.add(readings);
      possible = possible.filter((order) => readings[order]);
      if (possible.length === 0) throw mixedDates(entry.line, entry.writtenDate);
    }
  }
  const [order = 'mdy'] = possible;
  const days = daysIn(dates, order);
  // Read the wrong way, 26-11-02 and 26-11-09 are seven years apart.
  if (possible.includes('ymd')) {
    const length = lengthOf(daysIn(dates, 'ymd'));
    if (lengthOf(days) > length + YEAR_DAYS) return { order: 'ymd', isInDoubt: false };
    // With slashes and a year that is far off, an impossible date such as 11/31/26 is no year-first one.
    const odd = order === 'ymd' && entries.find(({ date }) => date && !date.mdy && !date.dmy);
    if (odd && length > YEAR_DAYS) throw badDate(odd.line, odd.writtenDate);
  }
  const differs = [...dates].some(({ mdy, dmy }) => mdy !== dmy);
  if (order !== 'mdy' || !possible.includes('dmy') || !differs) return { order, isInDoubt: false };
  const clear = entries.find(({ writtenDate }) => /^\d{4}\D|[a-z]{3}/i.test(writtenDate));
  if (clear) throw mixedDates(clear.line, clear.writtenDate);

  // A spreadsheet may have turned the bank's dates around: then every row falls on one day of the month.
  const isOneDay =
    days.length >= DAYS_TO_DOUBT_A_LAYOUT && new Set(days.map((day) => day.slice(8))).size === 1;
  const isAsTheBankWrote = entries.every(({ date, writtenDate }) => !date || writtenDate.includes('/'));
  return { order, isInDoubt: !(isBankMonthFirst && isAsTheBankWrote && !isOneDay) };
}
