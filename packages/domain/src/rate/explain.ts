import { monthsEndingWith, type Month } from '../common/calendar';
import type { Ledger } from '../ledger/ledger';
import { questionsOf } from '../questions/questions';
import type { CategoryId } from '../transactions/categories';
import { causesOf, comparisonOf } from './causes';
import type { CountedLine, Place } from './lines';
import { periodLines } from './monthly';
import { hasData, isLoaded, stateOf, type Viewpoint } from './months';
import { notCountedGroups } from './notCounted';
import { notesOf } from './notes';
import { firstMonthOf, isOneMonth, lastMonthOf, monthsOf, periodBefore, type Period } from './periods';
import { regularsAround, surplusIn } from './regular';
import { savedAtWorkIn } from './savedAtWork';
import type { CategoryTotal, Explanation, TrendPoint } from './schema';
import { progressOf, type Progress } from './standing';
import { keptOf, periodTotals, pointsBetween, rateOf, sumOfTotals, type Totals } from './totals';

const TREND_MONTHS = 6;
const NOTHING = sumOfTotals([]);

function categoryTotals(lines: readonly CountedLine[], totals: Totals, place: Place): CategoryTotal[] {
  const found = new Map<CategoryId, CategoryTotal>();
  for (const line of lines) {
    if (line.place !== place) continue;
    const { categoryId } = line;
    let total = found.get(categoryId);
    if (!total) {
      const cents = totals.byCategory[categoryId];
      total = { categoryId, cents, reversedCents: 0, reversedCount: 0, figure: categoryId };
      found.set(categoryId, total);
    }
    const reversedCents = (line.homeCents ?? 0) * (place === 'income' ? 1 : -1);
    if (reversedCents <= 0) continue;
    total.reversedCents += reversedCents;
    total.reversedCount += 1;
  }
  return [...found.values()].sort((a, b) => b.cents - a.cents || a.categoryId.localeCompare(b.categoryId));
}

function totalsIn(ledger: Ledger, period: Period, view: Viewpoint): Totals {
  return isLoaded(period, view) ? periodTotals(ledger, period, view.context) : NOTHING;
}

function awaitsPay({ incomeCents, spendingCents, rate }: Totals, { outlook }: Progress): boolean {
  const withPay = rateOf(incomeCents + (outlook?.payCents ?? 0), spendingCents);
  return (rate === null || rate < 0) && withPay !== null && withPay >= 0;
}

function sixMonthsTo(ledger: Ledger, month: Month, view: Viewpoint): Explanation['sixMonths'] {
  const active = monthsEndingWith(month, TREND_MONTHS)
    .map((some) => totalsIn(ledger, some, view))
    .filter(({ incomeCents, spendingCents }) => incomeCents !== 0 || spendingCents !== 0);
  return { rate: sumOfTotals(active).rate, months: active.length };
}

/** A period's savings rate with all that explains it. Whatever shows or uses the rate reads this. */
export function explain(ledger: Ledger, period: Period, view: Viewpoint): Explanation {
  const { today, context } = view;
  const { homeCurrency } = ledger.profile;
  const isMonth = isOneMonth(period);
  const isShown = isLoaded(period, view);
  const isKnown = isShown && monthsOf(period).some((month) => hasData(ledger, month));
  const progress: Progress = isMonth
    ? progressOf(ledger, period, view)
    : { standing: isKnown ? 'speaks' : 'no_data' };
  const totals = totalsIn(ledger, period, view);
  const { rate, incomeCents, spendingCents } = totals;
  const lines = isShown ? periodLines(ledger, period, context) : [];
  const comparison = comparisonOf(ledger, period, view, progress);
  const before = isMonth || comparison ? totalsIn(ledger, periodBefore(period), view) : NOTHING;
  const regulars = isMonth ? regularsAround(ledger, period, view) : [];
  const hadExtraPayday = regulars.some(
    (one) => one.kind === 'pay' && surplusIn(one, periodBefore(period)) > 0,
  );
  // Pay stubs are not divided by context.
  const atWork = isShown && !context ? savedAtWorkIn(ledger, period) : 0;

  function trendPoint(month: Month): TrendPoint {
    const own = totalsIn(ledger, month, view);
    const { standing } = month === period ? progress : progressOf(ledger, month, view);
    return { month, rate: own.rate, keptCents: keptOf(own), state: stateOf(ledger, month, today), standing };
  }

  return {
    month: lastMonthOf(period),
    from: firstMonthOf(period),
    to: lastMonthOf(period),
    context,
    currency: homeCurrency,
    state: stateOf(ledger, period, today),
    standing: progress.standing,
    outlook: progress.outlook,
    hasData: isKnown,
    rate,
    incomeCents,
    spendingCents,
    keptCents: keptOf(totals),
    savedAtWork: atWork ? { cents: atWork, rate: rateOf(incomeCents + atWork, spendingCents) } : undefined,
    comparison,
    lastMonthRate: before.rate,
    change: rate === null || before.rate === null ? null : pointsBetween(before.rate, rate),
    awaitsPay: awaitsPay(totals, progress),
    trend: (isMonth ? monthsEndingWith(period, TREND_MONTHS) : monthsOf(period)).map(trendPoint),
    sixMonths: sixMonthsTo(ledger, lastMonthOf(period), view),
    notes: isShown ? notesOf(ledger, period, view, progress, regulars) : [],
    checks: isShown ? questionsOf(ledger, monthsOf(period), context) : [],
    causes: causesOf(before, totals, hadExtraPayday),
    spending: categoryTotals(lines, totals, 'spending'),
    income: categoryTotals(lines, totals, 'income'),
    notCounted: notCountedGroups(lines, homeCurrency).map(({ lines: _, ...total }) => total),
  };
}
