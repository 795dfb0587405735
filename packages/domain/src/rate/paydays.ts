import {
  addDays,
  addMonths,
  dayInMonth,
  dayOfMonth,
  daysBetween,
  monthOf,
  monthsEndingWith,
  type Day,
  type Month,
} from '../common/calendar';
import { addToGroup } from '../common/grouping';
import type { Ledger } from '../ledger/ledger';
import { medianOf } from '../common/median';
import { sumOf, type Cents } from '../common/money';
import { countedMonth, type Transaction } from '../records/transaction';
import { linesOf, netIn } from './lines';
import { monthly } from './monthly';
import { isHeld, type Viewpoint } from './months';

const MONTHS_OF_HISTORY = 4;
/** Weekends and holidays move pay by a few days. */
const SLACK_DAYS = 4;
const REGULAR_SHARE = 2 / 3;

interface Cadence {
  perMonth: number;
  shortestGap: number;
  longestGap: number;
  /** Set when pay follows the weeks and not the calendar month. */
  everyDays?: number;
}

const WEEKLY: Cadence = { perMonth: 4, shortestGap: 5, longestGap: 9, everyDays: 7 };
const TWICE_A_MONTH: Cadence = { perMonth: 2, shortestGap: 11, longestGap: 19 };
const EVERY_TWO_WEEKS: Cadence = { ...TWICE_A_MONTH, everyDays: 14 };
const MONTHLY: Cadence = { perMonth: 1, shortestGap: 25, longestGap: 36 };
/** Between 14 days and half a month. */
const LONGEST_MEAN_FORTNIGHT = 14.5;

interface Payday {
  row: Transaction;
  cents: Cents;
}

/** One payer's regular pay, pension or benefit. */
export interface PayStream {
  payee: string;
  accountId: string;
  cadence: Cadence;
  usualCents: Cents;
  /** Oldest first, one a day. */
  rows: Transaction[];
}

const paydaysIn = monthly((rows, basis): Payday[] =>
  rows
    .filter(({ categoryId, reason }) => categoryId === 'pay' || reason === 'benefit')
    .map((row) => ({ row, cents: -netIn('income', linesOf(row, basis)) }))
    .filter(({ cents }) => cents > 0),
);

function cadenceOf(days: readonly Day[]): Cadence | undefined {
  const gaps = days.slice(1).map((day, index) => daysBetween(days[index] ?? day, day));
  for (const cadence of [WEEKLY, TWICE_A_MONTH, MONTHLY]) {
    const fitting = gaps.filter((gap) => gap >= cadence.shortestGap && gap <= cadence.longestGap);
    if (fitting.length === 0 || fitting.length < gaps.length * REGULAR_SHARE) continue;
    const meanGap = sumOf(fitting, (gap) => gap) / fitting.length;
    return cadence === TWICE_A_MONTH && meanGap < LONGEST_MEAN_FORTNIGHT ? EVERY_TWO_WEEKS : cadence;
  }
  return undefined;
}

const usualOf = (paydays: readonly Payday[]): Cents => medianOf(paydays.map(({ cents }) => cents));

function streamOf(paydays: readonly Payday[]): PayStream | undefined {
  // A bonus or a small top-up is no payday, and pay divided between two accounts is one.
  const median = usualOf(paydays);
  const byDay = new Map<Day, Payday>();
  for (const { row, cents } of paydays) {
    byDay.set(row.date, { row, cents: cents + (byDay.get(row.date)?.cents ?? 0) });
  }
  const regular = [...byDay.values()]
    .filter(({ cents }) => cents >= median / 3)
    .sort((a, b) => a.row.date.localeCompare(b.row.date));
  const rows = regular.map(({ row }) => row);
  const cadence = cadenceOf(rows.map(({ date }) => date));
  const latest = rows.at(-1);
  if (!cadence || !latest) return undefined;
  const { payee, accountId } = latest;
  return { payee, accountId, cadence, rows, usualCents: usualOf(regular.slice(-3)) };
}

/** The regular pay seen in a month and the three before it, largest first. */
export function payStreams(ledger: Ledger, month: Month, view: Viewpoint): PayStream[] {
  const byPayer = new Map<string, Payday[]>();
  for (const earlier of monthsEndingWith(month, MONTHS_OF_HISTORY)) {
    for (const payday of isHeld(earlier, view) ? paydaysIn(ledger, earlier, view.context) : []) {
      addToGroup(byPayer, payday.row.payeeKey ?? payday.row.payee, payday);
    }
  }
  return [...byPayer.values()]
    .flatMap((paydays) => streamOf(paydays) ?? [])
    .sort((a, b) => b.usualCents - a.usualCents);
}

export function paydaysOf({ rows }: PayStream, month: Month): number {
  return rows.filter((row) => countedMonth(row) === month).length;
}

export function hasExtraPayday(stream: PayStream, month: Month): boolean {
  return paydaysOf(stream, month) > stream.cadence.perMonth;
}

const monthsAfter = (day: Day, count: number): Day =>
  dayInMonth(addMonths(monthOf(day), count), dayOfMonth(day));

function nextPayday(days: readonly Day[], { everyDays, perMonth }: Cadence): Day {
  const [first = ''] = days;
  if (everyDays) return addDays(days.at(-1) ?? first, everyDays);
  // Pay that falls on a weekend comes early, so the latest of the past months' days is the usual one.
  const next = monthsAfter(days.at(-perMonth) ?? first, 1);
  return [2, 3]
    .map((back) => monthsAfter(days.at(-perMonth * back) ?? first, back))
    .filter((day) => daysBetween(next, day) <= SLACK_DAYS)
    .reduce((latest, day) => (day > latest ? day : latest), next);
}

/** The paydays still to come this month. Pay that is overdue by more than a few days is no longer expected. */
export function expectedPaydays({ rows, cadence }: PayStream, today: Day): Day[] {
  const days = rows.map(({ date }) => date);
  const expected: Day[] = [];
  for (;;) {
    const next = nextPayday(days, cadence);
    const isBackwards = next <= (days.at(-1) ?? '');
    if (isBackwards || monthOf(next) > monthOf(today)) return expected;
    if (daysBetween(next, today) > SLACK_DAYS) return [];
    days.push(next);
    if (monthOf(next) === monthOf(today)) expected.push(next);
  }
}
