import { dayOfMonth, daysBetween, type Day } from '@savings-rate/domain/common/calendar';
import type { DateReadings } from '../dates';
import { badDate, mixedDates } from '../refusals';
import { spanOf, type DateOrder } from '../statement';
import type { CsvRow } from './csvRows';

type Order = keyof DateReadings;

export interface FileDates {
  order: Order;
  /** The dates read either month first or day first. */
  isInDoubt: boolean;
  /** The order that a day above 12 proves. */
  shown?: DateOrder;
}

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

/** A day-first spreadsheet rewrites 11/02/2026 as 2026-02-11 and leaves 11/13/2026 alone. */
function refuseHalfConverted(rows: readonly CsvRow[]): void {
  const dated = rows.filter(({ date }) => date);
  const rewritten = dated.filter(({ date }) => date?.ymd && date.ymd === date.mdy && date.ymd === date.dmy);
  const [first] = rewritten.filter(({ writtenDate }) => !/^\d\d?\D\d\d?\D/.test(writtenDate));
  if (!first || rewritten.length === dated.length) return;
  if (rewritten.every(({ date }) => dayOfMonth(date?.ymd ?? '') <= 12))
    throw mixedDates(first.line, first.writtenDate);
}

/** The order of a file's dates. */
export function dateOrderOf(rows: readonly CsvRow[], isBankMonthFirst: boolean): FileDates {
  const dates = new Set<DateReadings>();
  let possible = ORDERS;
  for (const row of rows) {
    for (const readings of [row.date, row.postedDate]) {
      if (!readings || dates.has(readings)) continue;
      dates.add(readings);
      possible = possible.filter((order) => readings[order]);
      if (possible.length === 0) throw mixedDates(row.line, row.writtenDate);
    }
  }
  refuseHalfConverted(rows);
  const [order = 'mdy'] = possible;
  const days = daysIn(dates, order);
  // Read the wrong way, 26-11-02 and 26-11-09 are seven years apart.
  if (possible.includes('ymd')) {
    const length = lengthOf(daysIn(dates, 'ymd'));
    if (lengthOf(days) > length + YEAR_DAYS) return { order: 'ymd', isInDoubt: false };
    // Nor does one impossible date, such as 31/04/26, make the whole file year first.
    const odd = order === 'ymd' && rows.find(({ date }) => date && !date.mdy && !date.dmy);
    if (odd && length > YEAR_DAYS) throw badDate(odd.line, odd.writtenDate);
  }
  const differs = [...dates].some(({ mdy, dmy }) => mdy !== dmy);
  if (order === 'ymd' || !differs) return { order, isInDoubt: false };
  if (!(possible.includes('mdy') && possible.includes('dmy')))
    return { order, isInDoubt: false, shown: order };

  // A spreadsheet may have turned the bank's dates around: then every row falls on one day of the month.
  const isOneDay =
    days.length >= DAYS_TO_DOUBT_A_LAYOUT && new Set(days.map((day) => day.slice(8))).size === 1;
  const isAsTheBankWrote = rows.every(({ date, writtenDate }) => !date || writtenDate.includes('/'));
  return { order, isInDoubt: !(isBankMonthFirst && isAsTheBankWrote && !isOneDay) };
}
