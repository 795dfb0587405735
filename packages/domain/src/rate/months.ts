import { daysBetween, monthOf, type Day, type Month } from '../common/calendar';
import { gapsIn } from '../common/coverage';
import type { Ledger } from '../ledger/ledger';
import type { Account, DayRange } from '../records/banking';
import type { ContextId } from '../records/fields';
import { daysOf, firstMonthOf, lastMonthOf, MONTHS_IN_YEAR, type Period } from './periods';

/** What a figure depends on beside the ledger. */
export interface Viewpoint {
  today: Day;
  context?: ContextId;
  /** During a first sync: earlier months are not all here yet, and are left out. */
  wholeFrom?: Month | null;
}

export const MONTH_STATES = ['whole', 'partial', 'running'] as const;
type MonthState = (typeof MONTH_STATES)[number];

/** A bank is often a weekend behind, which is not worth a warning. */
export const USUAL_DELAY_DAYS = 3;

export function isLoaded(period: Period, { wholeFrom }: Viewpoint): boolean {
  return !wholeFrom || firstMonthOf(period) >= wholeFrom;
}

/** The days of a range for which an account that counts has no data. */
export function missingDays(account: Account, range: DayRange, today: Day): DayRange[] {
  if (!account.includeInRate || account.closed) return [];
  return gapsIn(account.coverage, range).filter(
    ({ from, to }) => to !== today || daysBetween(from, to) >= USUAL_DELAY_DAYS,
  );
}

export function missingDaysIn(account: Account, period: Period, today: Day): DayRange[] {
  const { from, to } = daysOf(period);
  return missingDays(account, { from, to: to < today ? to : today }, today);
}

export function lacksDays(account: Account, period: Period, today: Day): boolean {
  return missingDaysIn(account, period, today).length > 0;
}

export function isRunning(period: Period, today: Day): boolean {
  return lastMonthOf(period) >= monthOf(today);
}

export function stateOf(ledger: Ledger, period: Period, today: Day): MonthState {
  if (isRunning(period, today)) return 'running';
  return ledger.all('account').some((account) => lacksDays(account, period, today)) ? 'partial' : 'whole';
}

/** False when no file or bank has told us anything about the month. */
export function hasData(ledger: Ledger, month: Month): boolean {
  const touches = ({ from, to }: DayRange): boolean => monthOf(from) <= month && month <= monthOf(to);
  return (
    ledger.month(month).length > 0 || ledger.all('account').some(({ coverage }) => coverage.some(touches))
  );
}

/** Whether a month is over, and what is known of it is all here. */
export function isFinished(ledger: Ledger, month: Month, view: Viewpoint): boolean {
  return !isRunning(month, view.today) && isLoaded(month, view) && hasData(ledger, month);
}

/** The months with transactions, up to the running one, newest first. */
export function monthsSoFar(ledger: Ledger, view: Viewpoint): Month[] {
  return ledger.months().filter((month) => month <= monthOf(view.today) && isLoaded(month, view));
}

/** The latest months, up to twelve, that are over and for which no account lacks a day. Oldest first. */
export function wholeMonths(ledger: Ledger, view: Viewpoint): Month[] {
  return monthsSoFar(ledger, view)
    .filter((month) => stateOf(ledger, month, view.today) === 'whole')
    .slice(0, MONTHS_IN_YEAR)
    .reverse();
}
