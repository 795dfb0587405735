import { addDays, addMonths, daysBetween, monthOf, monthsEndingWith, type Day } from '../common/calendar';
import type { Ledger } from '../ledger/ledger';
import { medianOf } from '../common/median';
import { roundedRatio, sumOf, type Cents } from '../common/money';
import { basisOf, linesOf, type CountedLine } from '../rate/lines';
import { missingDays, stateOf, USUAL_DELAY_DAYS } from '../rate/months';
import { monthTotals, totalsOf, type Totals } from '../rate/totals';
import type { DayRange } from '../records/banking';

const PERIOD_DAYS = 30;
const USUAL_MONTHS = 3;
const LEAST_INCOME_SHARE = 0.2;
/** Statements come once a month, so their users' data is often weeks old. Past this, it says little about today. */
const OLDEST_USEFUL_DAYS = 62;

/** Thirty days of counted transactions, by their dates. */
export interface Period extends DayRange, Totals {
  spent: CountedLine[];
  /** No account lacks any of its days. */
  isWhole: boolean;
}

export interface UsualMonth {
  incomeCents: Cents;
  keptCents: Cents;
}

export interface Periods {
  recent: Period;
  earlier: Period;
  /** What points are measured against. Absent when too little comes in for them to mean anything. */
  usual: UsualMonth | undefined;
}

function periodEnding(ledger: Ledger, to: Day, today: Day): Period {
  const from = addDays(to, 1 - PERIOD_DAYS);
  // A row can count in the month before or after its date.
  const rows = ledger
    .months()
    .filter((month) => month >= addMonths(monthOf(from), -1) && month <= addMonths(monthOf(to), 1))
    .flatMap((month) => ledger.month(month).filter(({ date }) => from <= date && date <= to));
  const basis = basisOf(ledger);
  return {
    from,
    to,
    ...totalsOf(rows, basis),
    spent: rows.flatMap((row) => linesOf(row, basis)).filter(({ place }) => place === 'spending'),
    isWhole: ledger.all('account').every((account) => missingDays(account, { from, to }, today).length === 0),
  };
}

/** The last day that the accounts in daily use all reach. */
function lastDayWithData(ledger: Ledger, today: Day): Day | undefined {
  const [end] = ledger
    .all('account')
    .filter(({ includeInRate, closed, type }) => includeInRate && !closed && type !== 'savings')
    .flatMap(({ coverage }) => coverage.at(-1)?.to ?? [])
    .filter((day) => daysBetween(day, today) <= OLDEST_USEFUL_DAYS)
    .sort();
  return end !== undefined && daysBetween(end, today) <= USUAL_DELAY_DAYS ? today : end;
}

/** Thirty days can hold a payday too few or too many, so the last whole months stand in where there are any. */
function usualMonth(ledger: Ledger, recent: Period, today: Day): UsualMonth | undefined {
  const whole = monthsEndingWith(monthOf(recent.to), USUAL_MONTHS + 1)
    .filter((month) => ledger.month(month).length > 0 && stateOf(ledger, month, today) === 'whole')
    .slice(-USUAL_MONTHS)
    .map((month) => monthTotals(ledger, month));
  const samples: Totals[] = whole.length > 0 ? whole : [recent];
  const incomeCents = medianOf(samples.map((totals) => totals.incomeCents));
  const keptCents = sumOf(samples, (totals) => totals.incomeCents - totals.spendingCents);
  return incomeCents > Math.max(0, recent.spendingCents * LEAST_INCOME_SHARE)
    ? { incomeCents, keptCents: roundedRatio(keptCents, samples.length) }
    : undefined;
}

/** The last 30 days for which there is data, and the 30 before them. */
export function periodsOf(ledger: Ledger, today: Day): Periods {
  const recent = periodEnding(ledger, lastDayWithData(ledger, today) ?? today, today);
  return {
    recent,
    earlier: periodEnding(ledger, addDays(recent.from, -1), today),
    usual: usualMonth(ledger, recent, today),
  };
}
