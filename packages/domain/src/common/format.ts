import { dayNumber, DAY_MS, firstDayOf, type Day, type Month } from './calendar';
import type { Locale } from './locale';
import { roundedRatio, type Cents } from './money';

const MINUS = '−';
const NO_BREAK_SPACE = '\u00a0';
const LEAST_ROUNDED_CENTS = 1000;
export const LARGEST_RATE_SHOWN = 999;
const DOLLAR_COUNTRY: Readonly<Record<string, string>> = { USD: 'US', CAD: 'CA' };

const DATE_STYLES = {
  /** November */
  monthName: { month: 'long' },
  /** Nov */
  monthShort: { month: 'short' },
  /** November 2026 */
  monthYear: { month: 'long', year: 'numeric' },
  /** Nov 2026 */
  monthYearShort: { month: 'short', year: 'numeric' },
  /** November 27 */
  day: { month: 'long', day: 'numeric' },
  /** Nov 27, 2026 */
  dayYear: { month: 'short', day: 'numeric', year: 'numeric' },
  /** Friday, November 27 */
  weekday: { weekday: 'long', month: 'long', day: 'numeric' },
  /** Friday, November 27, 2026 */
  weekdayYear: { weekday: 'long', month: 'long', day: 'numeric', year: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;
export type MonthStyle = Extract<DateStyle, `month${string}`>;
export type DayStyle = Exclude<DateStyle, MonthStyle>;

export interface MoneyOptions {
  /** Another currency than the home one is named: US$12.00. */
  currency?: string;
  /** Rounds to the dollar, for sentences. */
  whole?: boolean;
  /** Writes + before a positive amount. */
  signed?: boolean;
}

/** Numbers and dates as one user reads them. */
export interface Formatter {
  number(value: number, decimals?: number, signed?: boolean): string;
  money(cents: Cents, options?: MoneyOptions): string;
  /** An amount in a sentence: whole dollars, unless it is small. */
  dollars: (cents: Cents) => string;
  /** A savings rate, with "—" for none and "below −999%" for one that would not fit. */
  percent(rate: number | null, decimals?: number): string;
  /** The size of a change in a rate: "3.2 points". */
  points(change: number): string;
  month(month: Month, style?: MonthStyle): string;
  day(day: Day, style?: DayStyle): string;
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function isOffScale(rate: number): boolean {
  return Math.abs(rate) > LARGEST_RATE_SHOWN;
}

// Signs and symbols are placed here because phones' JavaScript lacks parts of Intl.NumberFormat.
function makeFormatter(locale: Locale, homeCurrency: string): Formatter {
  const isFrench = locale === 'fr-CA';
  const numberFormats: Intl.NumberFormat[] = [];
  const dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

  function digits(value: number, decimals: number): string {
    const format = (numberFormats[decimals] ??= new Intl.NumberFormat(locale, {
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    }));
    return format.format(Math.abs(value)).replace(/\s/g, NO_BREAK_SPACE);
  }

  function sign(value: number, shown: string, signed = false): string {
    if (!/[1-9]/.test(shown)) return '';
    if (value < 0) return MINUS;
    return signed ? '+' : '';
  }

  function number(value: number, decimals = 0, signed = false): string {
    const shown = digits(value, decimals);
    return sign(value, shown, signed) + shown;
  }

  function withSymbol(shown: string, currency: string): string {
    const country = currency === homeCurrency ? '' : DOLLAR_COUNTRY[currency];
    if (isFrench) {
      const symbol = country === undefined ? [currency] : ['$', country];
      return [shown, ...symbol].filter(Boolean).join(NO_BREAK_SPACE);
    }
    return country === undefined ? currency + NO_BREAK_SPACE + shown : `${country}$${shown}`;
  }

  function date(day: Day, style: DateStyle): string {
    const format = (dateFormats[style] ??= new Intl.DateTimeFormat(locale, {
      ...DATE_STYLES[style],
      timeZone: 'UTC',
    }));
    const text = format.format(dayNumber(day) * DAY_MS);
    return isFrench ? text.replace(/(^|\s)1(?=\s)/, '$11er') : text;
  }

  function money(cents: Cents, options: MoneyOptions = {}): string {
    const { currency = homeCurrency, whole = false, signed = false } = options;
    const shown = whole ? digits(roundedRatio(cents, 100), 0) : digits(cents / 100, 2);
    return sign(cents, shown, signed) + withSymbol(shown, currency);
  }

  function percent(rate: number | null, decimals = 1): string {
    if (rate === null) return '—';
    if (!isOffScale(rate)) return `${number(rate, decimals)}${isFrench ? NO_BREAK_SPACE : ''}%`;
    const [below, above] = isFrench ? ['moins de', 'plus de'] : ['below', 'above'];
    return `${rate < 0 ? below : above} ${percent(Math.sign(rate) * LARGEST_RATE_SHOWN, 0)}`;
  }

  return {
    number,
    money,
    dollars: (cents) => money(cents, { whole: cents === 0 || Math.abs(cents) >= LEAST_ROUNDED_CENTS }),
    percent,
    points: (change) => `${digits(change, 1)}\u00a0${isFrench && Math.abs(change) < 2 ? 'point' : 'points'}`,
    month: (month, style = 'monthName') => date(firstDayOf(month), style),
    day: (day, style = 'day') => date(day, style),
  };
}

const formatters = new Map<string, Formatter>();

export function formatterFor(locale: Locale, homeCurrency: string): Formatter {
  const key = `${locale} ${homeCurrency}`;
  const formatter = formatters.get(key) ?? makeFormatter(locale, homeCurrency);
  formatters.set(key, formatter);
  return formatter;
}
