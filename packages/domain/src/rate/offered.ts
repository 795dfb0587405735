import { addMonths, monthOf, monthsEndingWith, type Month } from '../common/calendar';
import { groupBy } from '../common/grouping';
import type { Ledger } from '../ledger/ledger';
import { coveredMonths } from './mainAccounts';
import { isLoaded, isRunning, monthsSoFar, stateOf, type Viewpoint } from './months';
import { MONTHS_IN_YEAR, periodOf, yearOf, type Period } from './periods';
import type { Standing } from './schema';
import { progressOf } from './standing';

// Which months and periods the app leads with, and offers.

/** A whole month that is further back than this says less than a later one that lacks a few days. */
const MONTHS_SEARCHED = 3;

/** The latest whole month, or else the nearest thing to it. */
function latestFullMonth(ledger: Ledger, view: Viewpoint): Month | undefined {
  const months = monthsSoFar(ledger, view).slice(0, MONTHS_SEARCHED);
  return (
    months.find((month) => stateOf(ledger, month, view.today) === 'whole') ??
    months.find(
      (month) => month < monthOf(view.today) && progressOf(ledger, month, view).standing === 'speaks',
    ) ??
    months[0]
  );
}

/** The month on the dashboard, given how the running one stands. Statements arrive after their month. */
export function leadingMonth(ledger: Ledger, view: Viewpoint, standing: Standing): Month {
  return (standing === 'no_data' ? latestFullMonth(ledger, view) : undefined) ?? monthOf(view.today);
}

/** The last twelve finished months, less those at either end whose income is not all known. At least two. */
export function recentPeriod(ledger: Ledger, view: Viewpoint): Period | undefined {
  const months = monthsEndingWith(addMonths(monthOf(view.today), -1), MONTHS_IN_YEAR);
  // During a first sync the figure would change with each page.
  if (!months.every((month) => isLoaded(month, view))) return undefined;
  const covered = coveredMonths(ledger, months, view).filter((month) => ledger.month(month).length > 0);
  const [from] = covered;
  const to = covered.at(-1);
  return from && to && from < to ? periodOf(from, to) : undefined;
}

/** Each calendar year's months with data, where there are several. Newest first. */
export function calendarYears(ledger: Ledger, view: Viewpoint): Period[] {
  return [...groupBy(monthsSoFar(ledger, view), yearOf)]
    .filter(([year, months]) => months.length > 1 && isLoaded(`${year}-01`, view))
    .map(([, months]) => periodOf(months.at(-1) ?? '', months[0] ?? ''));
}

/** Where an import ends. A first one opens the period, so that its questions are the ones that matter most. */
export function periodAfterImport(ledger: Ledger, view: Viewpoint, isFirst: boolean): Period | undefined {
  const finishedYear = calendarYears(ledger, view).find((year) => !isRunning(year, view.today));
  const longest = isFirst ? (recentPeriod(ledger, view) ?? finishedYear) : undefined;
  return longest ?? latestFullMonth(ledger, view);
}
