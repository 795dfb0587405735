import { daysBetween, firstDayOf, lastDayOf, monthOf, type Day, type Month } from '../common/calendar';
import { gapsIn } from '../common/coverage';
import type { Ledger } from '../ledger/ledger';
import type { Account, DayRange } from '../records/banking';
import type { ContextId } from '../records/fields';
import { MONTHS_IN_YEAR } from './periods';
import { monthTotals } from './totals';

/** From where the ledger is looked at. */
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
const MONTHS_SEARCHED = 12;

export function isHeld(month: Month, { wholeFrom }: Viewpoint): boolean {
  return !wholeFrom || month >= wholeFrom;
}

function elapsedPart(month: Month, today: Day): DayRange {
  const last = lastDayOf(month);
  return { from: firstDayOf(month), to: last < today ? last : today };
}

/** The days of a period for which an account that counts has no data. */
export function missingDays(account: Account, period: DayRange, today: Day): DayRange[] {
  if (!account.includeInRate || account.closed) return [];
  return gapsIn(account.coverage, period).filter(
    ({ from, to }) => to !== today || daysBetween(from, to) >= USUAL_DELAY_DAYS,
  );
}

export function missingDaysIn(account: Account, month: Month, today: Day): DayRange[] {
  return missingDays(account, elapsedPart(month, today), today);
}

export function isRunning(month: Month, today: Day): boolean {
  return month >= monthOf(today);
}

export function stateOf(ledger: Ledger, month: Month, today: Day): MonthState {
  if (isRunning(month, today)) return 'running';
  const lacksDays = ledger.all('account').some((account) => missingDaysIn(account, month, today).length > 0);
  return lacksDays ? 'partial' : 'whole';
}

/** False when no file or bank has told us anything about the month. */
export function hasData(ledger: Ledger, month: Month): boolean {
  const touches = ({ from, to }: DayRange): boolean => monthOf(from) <= month && month <= monthOf(to);
  return (
    ledger.month(month).length > 0 || ledger.all('account').some(({ coverage }) => coverage.some(touches))
  );
}

/** The months with transactions, up to the running one, newest first. */
export function monthsSoFar(ledger: Ledger, view: Viewpoint): Month[] {
  return ledger.months().filter((month) => month <= monthOf(view.today) && isHeld(month, view));
}

/** The latest months, up to twelve, that are over and for which no account lacks a day. Oldest first. */
export function wholeMonths(ledger: Ledger, view: Viewpoint): Month[] {
  return monthsSoFar(ledger, view)
    .filter((month) => stateOf(ledger, month, view.today) === 'whole')
    .slice(0, MONTHS_IN_YEAR)
    .reverse();
}

function findRatedMonth(ledger: Ledger, view: Viewpoint, fits: (month: Month) => boolean): Month | undefined {
  return ledger
    .months()
    .filter((month) => month <= monthOf(view.today) && isHeld(month, view))
    .slice(0, MONTHS_SEARCHED)
    .find((month) => fits(month) && monthTotals(ledger, month, view.context).rate !== null);
}

export function latestRatedMonth(ledger: Ledger, view: Viewpoint): Month | undefined {
  return findRatedMonth(ledger, view, () => true);
}

/** The month that an import ends on: the latest whole one with a rate, or else the nearest thing to it. */
export function latestFullMonth(ledger: Ledger, view: Viewpoint): Month | undefined {
  const inState = (state: MonthState): Month | undefined =>
    findRatedMonth(ledger, view, (month) => stateOf(ledger, month, view.today) === state);
  return inState('whole') ?? inState('partial') ?? inState('running');
}
