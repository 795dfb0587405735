import { addMonths, monthsEndingWith, type Month } from '../common/calendar';
import type { CategoryId } from '../transactions/categories';
import type { Ledger } from '../ledger/ledger';
import { sumOf } from '../common/money';
import { causesOf } from './causes';
import { questionsOf } from '../questions/questions';
import { basisOf, type CountedLine, type Place } from './lines';
import { monthLines } from './monthly';
import { hasData, isHeld, stateOf, type Viewpoint } from './months';
import { notCountedGroups } from './notCounted';
import { notesOf } from './notes';
import { hasExtraPayday, payStreams } from './paydays';
import type { CategoryTotal, Explanation, Note } from './schema';
import { monthTotals, pointsBetween, rateOf, totalsOf, type Totals } from './totals';

const TREND_MONTHS = 6;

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

function awaitsPay({ incomeCents, spendingCents, rate }: Totals, notes: readonly Note[]): boolean {
  const expectedCents = sumOf(notes, (note) =>
    note.kind === 'pay_expected' ? note.eachCents * note.dates.length : 0,
  );
  const withPay = rateOf(incomeCents + expectedCents, spendingCents);
  return (rate === null || rate < 0) && withPay !== null && withPay >= 0;
}

/** A month's savings rate with all that explains it. Whatever shows or uses the rate reads this. */
export function explain(ledger: Ledger, month: Month, view: Viewpoint): Explanation {
  const { today, context } = view;
  const { homeCurrency } = ledger.profile;
  const totalsIn = (some: Month): Totals =>
    isHeld(some, view) ? monthTotals(ledger, some, context) : totalsOf([], basisOf(ledger));

  const isShown = isHeld(month, view);
  const totals = totalsIn(month);
  const { rate, incomeCents, spendingCents } = totals;
  const lastMonth = totalsIn(addMonths(month, -1));
  const months = monthsEndingWith(month, TREND_MONTHS);
  const active = months.map(totalsIn).filter((some) => some.incomeCents !== 0 || some.spendingCents !== 0);
  const lines = isShown ? monthLines(ledger, month, context) : [];
  const streams = payStreams(ledger, month, view);
  const notes = isShown ? notesOf(ledger, month, view, streams) : [];
  const hadExtraPayday = streams.some((stream) => hasExtraPayday(stream, addMonths(month, -1)));

  return {
    month,
    context,
    currency: homeCurrency,
    state: stateOf(ledger, month, today),
    hasData: isShown && hasData(ledger, month),
    rate,
    incomeCents,
    spendingCents,
    keptCents: incomeCents - spendingCents,
    lastMonthRate: lastMonth.rate,
    change: rate === null || lastMonth.rate === null ? null : pointsBetween(lastMonth.rate, rate),
    awaitsPay: awaitsPay(totals, notes),
    trend: months.map((some) => ({
      month: some,
      rate: totalsIn(some).rate,
      state: stateOf(ledger, some, today),
    })),
    sixMonths: {
      rate: rateOf(
        sumOf(active, (some) => some.incomeCents),
        sumOf(active, (some) => some.spendingCents),
      ),
      months: active.length,
    },
    notes,
    checks: isShown ? questionsOf(ledger, [month], context) : [],
    causes: causesOf(lastMonth, totals, hadExtraPayday),
    spending: categoryTotals(lines, totals, 'spending'),
    income: categoryTotals(lines, totals, 'income'),
    notCounted: notCountedGroups(lines, homeCurrency).map(({ lines: _, ...total }) => total),
  };
}
