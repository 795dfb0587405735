/** A calendar day as the bank gave it, `YYYY-MM-DD`. It is never an instant, so no time zone moves it. */
export type Day = string;
/** `YYYY-MM`. Days and months sort as text. */
export type Month = string;

export const DAY_MS = 86_400_000;

const pad = (value: number, width = 2): string => String(value).padStart(width, '0');

export function makeDay(year: number, month: number, dayOfMonth: number): Day {
  return `${pad(year, 4)}-${pad(month)}-${pad(dayOfMonth)}`;
}

export function monthOf(day: Day): Month {
  return day.slice(0, 7);
}

export function dayOfMonth(day: Day): number {
  return Number(day.slice(8));
}

export function addMonths(month: Month, count: number): Month {
  const index = Number(month.slice(0, 4)) * 12 + Number(month.slice(5, 7)) - 1 + count;
  return `${pad(Math.floor(index / 12), 4)}-${pad((index % 12) + 1)}`;
}

/** The `count` months that end with `last`, oldest first. */
export function monthsEndingWith(last: Month, count: number): Month[] {
  return Array.from({ length: count }, (_, index) => addMonths(last, index + 1 - count));
}

export function daysInMonth(month: Month): number {
  return new Date(Date.UTC(Number(month.slice(0, 4)), Number(month.slice(5, 7)), 0)).getUTCDate();
}

/** The given day of a month, or its last day when the month is shorter. */
export function dayInMonth(month: Month, wanted: number): Day {
  return `${month}-${pad(Math.min(wanted, daysInMonth(month)))}`;
}

export function firstDayOf(month: Month): Day {
  return `${month}-01`;
}

export function lastDayOf(month: Month): Day {
  return dayInMonth(month, 31);
}

/** Days since 1970-01-01, for arithmetic on many rows. */
export function dayNumber(day: Day): number {
  return Date.UTC(Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, dayOfMonth(day)) / DAY_MS;
}

export function addDays(day: Day, count: number): Day {
  return new Date((dayNumber(day) + count) * DAY_MS).toISOString().slice(0, 10);
}

/** Positive when `to` is later. */
export function daysBetween(from: Day, to: Day): number {
  return dayNumber(to) - dayNumber(from);
}

export function isDay(text: string): boolean {
  return (
    /^\d{4}-\d\d-\d\d$/.test(text) &&
    isMonth(monthOf(text)) &&
    dayOfMonth(text) >= 1 &&
    dayOfMonth(text) <= daysInMonth(monthOf(text))
  );
}

export function isMonth(text: string): boolean {
  return /^[12]\d{3}-(0[1-9]|1[0-2])$/.test(text);
}

// Making a formatter takes far longer than using one.
const dayFormatters = new Map<string, Intl.DateTimeFormat>();

/** The day that it is in a time zone at an instant. Throws a RangeError for an unknown zone. */
export function dayAt(instant: number, timeZone: string): Day {
  let formatter = dayFormatters.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
    });
    dayFormatters.set(timeZone, formatter);
  }
  const [month = 0, day = 0, year = 0] = formatter.format(instant).split('/').map(Number);
  return makeDay(year, month, day);
}

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone: name }).format(0);
    return true;
  } catch {
    return false;
  }
}
