import { addMonths, dayInMonth, dayOfMonth, firstDayOf, monthOf, type Day } from '../common/calendar';
import { sumOf } from '../common/money';
import type { Ledger } from '../ledger/ledger';
import { EXPENSE_CATEGORY_IDS } from '../transactions/categories';
import { basisOf } from './lines';
import { coveredMonths } from './mainAccounts';
import { isLoaded, isRunning, missingDays, stateOf, type Viewpoint } from './months';
import { firstMonthOf, isOneMonth, lastMonthOf, monthsOf, periodBefore, type Period } from './periods';
import type { Cause, Comparison, Difference } from './schema';
import { progressOf, type Progress } from './standing';
import { isAbsurd, keptOf, periodTotals, pointsBetween, pointsOf, totalsOf, type Totals } from './totals';

const CAUSES_NAMED = 3;

/** Income and each category, this period less the one before. */
function differencesOf(before: Totals, after: Totals): { of: Cause['of']; differenceCents: number }[] {
  return [
    { of: 'income' as const, differenceCents: after.incomeCents - before.incomeCents },
    ...EXPENSE_CATEGORY_IDS.map((of) => ({
      of,
      differenceCents: after.byCategory[of] - before.byCategory[of],
    })),
  ];
}

/** Why the rate changed, in points that add up to the change shown. */
export function causesOf(before: Totals, after: Totals, hadExtraPayday: boolean): Cause[] {
  if (before.rate === null || after.rate === null) return [];
  // Each weight, divided by this period's income, is that cause's exact share of the change.
  const differences = differencesOf(before, after)
    .map(({ of, differenceCents }) => ({
      of,
      differenceCents,
      weight:
        of === 'income' ? (before.spendingCents * differenceCents) / before.incomeCents : -differenceCents,
    }))
    .filter(({ weight }) => weight !== 0)
    .sort((a, b) => Math.abs(b.weight) - Math.abs(a.weight));

  const named: Cause[] = differences
    .slice(0, CAUSES_NAMED)
    .map(({ of, differenceCents, weight }) => ({
      of,
      differenceCents,
      points: pointsOf(weight, after.incomeCents),
      followsExtraPayday: (hadExtraPayday && of === 'income' && differenceCents < 0) || undefined,
      figure: `change.${of}`,
    }))
    .filter(({ points }) => points !== 0);

  const explained = sumOf(named, ({ points }) => points);
  const rest = pointsBetween(explained, pointsBetween(before.rate, after.rate));
  const [largest, ...others] = named;
  if (rest === 0) return named;
  if (!largest || named.length < differences.length) return [...named, { of: 'rest', points: rest }];
  // Nothing else differs, so what is left is rounding.
  return [{ ...largest, points: pointsBetween(-rest, largest.points) }, ...others];
}

/** Why more or less was kept, in amounts that add up to the difference. */
function dollarCauses(before: Totals, after: Totals, upTo?: Day): Difference[] {
  const named = differencesOf(before, after)
    .filter(({ differenceCents }) => differenceCents !== 0)
    .sort((a, b) => Math.abs(b.differenceCents) - Math.abs(a.differenceCents))
    .slice(0, CAUSES_NAMED)
    .map(({ of, differenceCents }) => ({
      of,
      differenceCents,
      keptCents: of === 'income' ? differenceCents : -differenceCents,
      figure: upTo ? `change.${of}.${upTo}` : `change.${of}`,
    }));
  const rest = keptOf(after) - keptOf(before) - sumOf(named, ({ keptCents }) => keptCents);
  return rest === 0 ? named : [...named, { of: 'rest', keptCents: rest }];
}

/** Last month up to the day that this month's data has reached, if no account lacks any of those days. */
export function sameDayLastMonth(
  ledger: Ledger,
  reached: Day,
  view: Viewpoint,
): { day: Day; totals: Totals } | undefined {
  const month = addMonths(monthOf(view.today), -1);
  const day = dayInMonth(month, dayOfMonth(reached));
  const days = { from: firstDayOf(month), to: day };
  const isComparable =
    monthOf(reached) > month &&
    isLoaded(month, view) &&
    ledger.month(month).length > 0 &&
    ledger.all('account').every((account) => missingDays(account, days, view.today).length === 0);
  if (!isComparable) return undefined;
  const rows = ledger.month(month).filter(({ date }) => date <= day);
  return { day, totals: totalsOf(rows, basisOf(ledger, view.context)) };
}

function isComparable(ledger: Ledger, period: Period, view: Viewpoint, { standing }: Progress): boolean {
  const before = periodBefore(period);
  if (monthsOf(before).every((month) => ledger.month(month).length === 0)) return false;
  if (isOneMonth(period))
    return standing === 'speaks' && progressOf(ledger, before, view).standing === 'speaks';
  const isCovered = (some: Period): boolean =>
    coveredMonths(ledger, monthsOf(some), view).length === monthsOf(some).length;
  return !isRunning(period, view.today) && isCovered(period) && isCovered(before);
}

/** What a period can fairly be held against, and in which unit. */
export function comparisonOf(
  ledger: Ledger,
  period: Period,
  view: Viewpoint,
  progress: Progress,
): Comparison | undefined {
  const earlier = periodBefore(period);
  const { standing, reached } = progress;
  const sameDay = standing === 'too_early' && reached ? sameDayLastMonth(ledger, reached, view) : undefined;
  if (!sameDay && !isComparable(ledger, period, view, progress)) return undefined;
  const before = sameDay?.totals ?? periodTotals(ledger, earlier, view.context);
  const after = periodTotals(ledger, period, view.context);
  return {
    from: firstMonthOf(earlier),
    to: lastMonthOf(earlier),
    upTo: sameDay?.day,
    isWhole: !sameDay && [earlier, period].every((some) => stateOf(ledger, some, view.today) !== 'partial'),
    unit: sameDay || isAbsurd(before.rate) || isAbsurd(after.rate) ? 'dollars' : 'points',
    keptDifferenceCents: keptOf(after) - keptOf(before),
    differences: dollarCauses(before, after, sameDay?.day),
  };
}
