import { addDays, isDay, makeDay, type Day } from '@savings-rate/domain/common/calendar';
import { fold } from '@savings-rate/domain/common/locale';

/** What a written date would be in each order. A date that is clear by itself is the same in all. */
export interface DateReadings {
  mdy?: Day;
  dmy?: Day;
  /** Differs from both only for dates such as 26-11-02. */
  ymd?: Day;
}

const LONGEST_DATE = 60;
const FIRST_YEAR = 1970;
const SPREADSHEET_DAY_ZERO = '1899-12-30';
const MONTH_NAMES = [
  'jan(?:uary|v|vier)?',
  'feb(?:ruary)?|fev(?:r|rier)?',
  'mar(?:ch|s)?',
  'apr(?:il)?|avr(?:il)?',
  'ma[yi]',
  'june?|juin',
  'july?|juil(?:l|let)?',
  'aug(?:ust)?|aout?',
  'sep(?:t|tember|tembre)?',
  'oct(?:ober|obre)?',
  'nov(?:ember|embre)?',
  'dec(?:ember|embre)?',
].map((names) => new RegExp(`^(?:${names})$`));

const WEEKDAY = '(?:mon|tue|wed|thu|fri|sat|sun|lun|mer|jeu|ven|sam|dim)[a-z]*|mardi';
/** `mar` is Tuesday in French, and March. */
const WEEKDAY_BEFORE = new RegExp(String.raw`^(?:${WEEKDAY}|mar(?=\.? \d+ [a-z]))\.?,? `);
const WEEKDAY_AFTER = new RegExp(
  String.raw`(?<=\d),? (?:- )?\(?(?:${WEEKDAY}|mar$|mar(?=[.)]+$))\.?\)?(?= |$)`,
);
const TIME = /(?:t|,? (?:at |a |- )?)\d{1,2}(?::| ?h ?)\d\d.*$/;
const COMPACT = /^(\d{4})(\d\d)(\d\d)(?:t?\d{4,6})?(?:[.:]\d+)?(?: ?(?:\[.*|z|[a-z]{3}|[-+]\d.*))?$/;
const THREE_PARTS =
  /^(\d{1,4}|[a-z]{3,9})([-/., ]{0,3})(?<!\d(?=\d))(\d{1,2}|[a-z]{3,9})([-/., ]{0,3})(?<!\d(?=\d))(\d{4}|\d{1,2})$/;

function dayFrom(year: string, month: string | number, day: string): Day | undefined {
  if (year.length % 2 !== 0 || day.length > 2) return undefined;
  const fullYear = year.length === 4 ? Number(year) : FIRST_YEAR + ((Number(year) + 30) % 100);
  const text = makeDay(fullYear, Number(month), Number(day));
  return fullYear >= FIRST_YEAR && fullYear < FIRST_YEAR + 100 && isDay(text) ? text : undefined;
}

function clear(day: Day | undefined): DateReadings | undefined {
  return day === undefined ? undefined : { mdy: day, dmy: day, ymd: day };
}

function either(readings: DateReadings): DateReadings | undefined {
  return (readings.mdy ?? readings.dmy ?? readings.ymd) ? readings : undefined;
}

function monthNamed(name: string): number {
  return MONTH_NAMES.findIndex((names) => names.test(name)) + 1;
}

/** The day as written. A time and its zone are ignored. */
export function readDate(written: string): DateReadings | undefined {
  if (written.length < 6 || written.length > LONGEST_DATE) return undefined;
  const text = fold(written)
    .replace(/\s+/g, ' ')
    .replace(/ as of .*/, '')
    .replace(WEEKDAY_BEFORE, '')
    .replace(WEEKDAY_AFTER, '')
    .replace(TIME, '')
    .replace(/(?<=\d)(?:st|nd|rd|th|er)\b/, '');
  const [, year, month = '', day = ''] = COMPACT.exec(text) ?? [];
  if (year) {
    const [first, second, lastYear] = [year.slice(0, 2), year.slice(2), month + day];
    return (
      clear(dayFrom(year, month, day)) ??
      either({ mdy: dayFrom(lastYear, first, second), dmy: dayFrom(lastYear, second, first) })
    );
  }
  const [, a, gap, b = '', otherGap, c = ''] = THREE_PARTS.exec(text) ?? [];
  if (!a) return undefined;
  if (monthNamed(a)) return clear(dayFrom(c, monthNamed(a), b));
  if (monthNamed(b))
    return clear(a.length === 4 ? dayFrom(a, monthNamed(b), c) : dayFrom(c, monthNamed(b), a));
  if (gap !== otherGap || gap?.includes(',')) return undefined;
  if (a.length === 4) return clear(dayFrom(a, b, c));
  return either({ mdy: dayFrom(c, a, b), dmy: dayFrom(c, b, a), ymd: dayFrom(a, b, c) });
}

/** Also takes the day count that a spreadsheet leaves when a date loses its format. */
export function readDateCell(written: string): DateReadings | undefined {
  const isDayCount = /^[345]\d{4}(?:[.,]\d+)?$/.test(written);
  return isDayCount ? clear(addDays(SPREADSHEET_DAY_ZERO, parseInt(written))) : readDate(written);
}

export function swapDayAndMonth(day: Day): Day {
  return `${day.slice(0, 4)}-${day.slice(8)}-${day.slice(5, 7)}`;
}
