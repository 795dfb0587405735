import { dayNumber } from '@savings-rate/domain/common/calendar';
import { addToGroup } from '@savings-rate/domain/common/grouping';
import type { DayRange } from '@savings-rate/domain/records/banking';
import type { BankRow } from '@savings-rate/domain/records/transaction';
import { stemsOf } from '../duplicates/likeness';
import { isPay } from '../formats/wording';
import type { HeldRows } from './heldRows';

/** How far around unlisted days to look for what comes regularly. */
const RHYTHM_DAYS = 100;
const LEAST_CENTS = 30_000;
const MONTH_DAYS = 30.4;
const STEPS_IN_DAYS = [MONTH_DAYS, MONTH_DAYS / 2, 14, 7];
/** A weekend or a holiday moves a payment this far. */
const SLACK_DAYS = 3;
const RENT = /\b(?:rent|loyer|mortgage|hypoth)/i;

/** Pay varies and comes from one payer. Rent is one payee's same sum. */
function seriesKeyOf({ amountCents, description }: BankRow): string {
  return `${amountCents < 0 ? 'in' : amountCents} ${stemsOf(description)[0]}`;
}

/** The days from one row of a series to the next, though some may be missing. */
function stepOf(days: readonly number[], { description }: BankRow): number | undefined {
  const intervals = days.slice(1).map((day, at) => day - (days[at] ?? day));
  if (intervals.length === 0) return isPay(description) || RENT.test(description) ? MONTH_DAYS : undefined;
  const errorOf = (step: number): number =>
    Math.max(...intervals.map((days) => Math.abs(days - Math.max(Math.round(days / step), 1) * step)));
  // Two months' rent on either side of a gap shows its step. A shorter step must have been seen.
  const isSeen = (step: number): boolean =>
    Math.min(...intervals) <= (step === MONTH_DAYS ? 2 * step : step) + SLACK_DAYS;
  return STEPS_IN_DAYS.find((step) => isSeen(step) && errorOf(step) <= Math.min(step / 5, SLACK_DAYS + 1));
}

/** Whether regular pay or rent among an account's rows should have come on days that no file lists. */
export function wasAnythingDue(rows: HeldRows, unlisted: DayRange): boolean {
  const [from, to] = [dayNumber(unlisted.from), dayNumber(unlisted.to)];
  const series = new Map<string, BankRow[]>();
  for (const { row } of rows.near(unlisted, RHYTHM_DAYS))
    if (Math.abs(row.amountCents) >= LEAST_CENTS) addToGroup(series, seriesKeyOf(row), row);
  return [...series.values()].some((own) => {
    const days = [...new Set(own.map(({ date }) => dayNumber(date)))].sort((a, b) => a - b);
    const step = own[0] && stepOf(days, own[0]);
    if (!step) return false;
    const [before, after] = [days.findLast((day) => day < from), days.find((day) => day > to)];
    // On one side only, a payment may be late or early rather than missing.
    if (before === undefined || after === undefined) {
      const due = Math.round(before === undefined ? (after ?? 0) - step : before + step);
      return due >= from - (before === undefined ? 1 : 0) && due <= to;
    }
    return (
      after - before > 1.5 * step && before + step <= to + SLACK_DAYS && after - step >= from - SLACK_DAYS
    );
  });
}
