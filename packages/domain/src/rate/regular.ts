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
import { groupBy } from '../common/grouping';
import { medianOf } from '../common/median';
import { sumOf, type Cents } from '../common/money';
import type { Ledger } from '../ledger/ledger';
import { countedMonth, type Transaction } from '../records/transaction';
import type { CategoryId } from '../transactions/categories';
import { counterpartyOf } from '../transactions/counterparty';
import type { Viewpoint } from './months';
import { isPay, movementsIn, partyOf, type Movement } from './movements';
import { usualIncome } from './usual';

/** A month, the three before it, and the next, into which a row may have slipped. */
const MONTHS_SEARCHED = 5;
/** Weekends and holidays move a payment by a few days. */
export const SLACK_DAYS = 4;
const REGULAR_SHARE = 2 / 3;
const LARGE_SHARE_OF_INCOME = 0.1;
/** Pay and a card's balance vary far more than a bill does. Two rows alone must be nearly equal. */
const WIDE_SPREAD = 0.4;
const BILL_SPREAD = 0.15;
const PAIR_SPREAD = 0.1;
/** A shop is no bill, however evenly it is visited. */
const SHOPS: readonly CategoryId[] = ['groceries', 'dining', 'coffee', 'shopping'];

interface Cadence {
  perMonth: number;
  shortestGap: number;
  longestGap: number;
  /** Set when it follows the weeks and not the calendar month. */
  everyDays?: number;
}

const WEEKLY: Cadence = { perMonth: 4, shortestGap: 5, longestGap: 9, everyDays: 7 };
const TWICE_A_MONTH: Cadence = { perMonth: 2, shortestGap: 11, longestGap: 19 };
const EVERY_TWO_WEEKS: Cadence = { ...TWICE_A_MONTH, everyDays: 14 };
const MONTHLY: Cadence = { perMonth: 1, shortestGap: 25, longestGap: 36 };
/** Between 14 days and half a month. */
const LONGEST_MEAN_FORTNIGHT = 14.5;

/** `pay` is also a pension or a benefit; `deposit` is other large money in, such as a roommate's share. */
type RegularKind = 'pay' | 'deposit' | 'bill';

/** One party's rows that come on a rhythm. */
export interface Regular {
  kind: RegularKind;
  payee: string;
  accountId: string;
  cadence: Cadence;
  /** The size of one, in the home currency. */
  usualCents: Cents;
  /** Oldest first, one a day. */
  rows: Transaction[];
}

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

const usualOf = (movements: readonly Movement[]): Cents =>
  medianOf(movements.map(({ cents }) => Math.abs(cents)));

/** One party's days, oldest first. Pay divided between two accounts is one; a bonus or a top-up is none. */
export function ordinaryDays(movements: readonly Movement[]): Movement[] {
  const byDay = groupBy(movements, ({ transaction }) => transaction.date);
  const totalOf = (day: readonly Movement[]): Cents => Math.abs(sumOf(day, ({ cents }) => cents));
  const median = medianOf([...byDay.values()].map(totalOf));
  return [...byDay.values()]
    .flatMap((all) => {
      const day = all.filter(({ cents }) => Math.abs(cents) <= median * 2.5);
      return day[0] && totalOf(day) >= median / 3 ? [{ ...day[0], cents: totalOf(day) }] : [];
    })
    .sort((a, b) => a.transaction.date.localeCompare(b.transaction.date));
}

function kindOf(movement: Movement): RegularKind {
  if (movement.cents > 0) return 'bill';
  return isPay(movement) ? 'pay' : 'deposit';
}

function regularOf(movements: readonly Movement[]): Regular[] {
  const days = ordinaryDays(movements);
  const rows = days.map(({ transaction }) => transaction);
  const cadence = cadenceOf(rows.map(({ date }) => date));
  const [first] = movements;
  const latest = rows.at(-1);
  if (!cadence || !first || !latest) return [];
  const kind = kindOf(first);
  const median = usualOf(days);
  const varies = kind === 'pay' || latest.reason === 'unlinked_card';
  const spread = days.length === 2 ? PAIR_SPREAD : varies ? WIDE_SPREAD : BILL_SPREAD;
  const alike = days.filter(({ cents }) => Math.abs(cents - median) <= median * spread);
  if (alike.length < days.length * REGULAR_SHARE) return [];
  const { payee, accountId } = latest;
  return [{ kind, payee, accountId, cadence, rows, usualCents: usualOf(days.slice(-3)) }];
}

/** The regular pay around a month, and the regular rows of a tenth of a usual income or more. Largest first. */
export function regularsAround(ledger: Ledger, month: Month, view: Viewpoint): Regular[] {
  const least = (usualIncome(ledger, view)?.incomeCents ?? Infinity) * LARGE_SHARE_OF_INCOME;
  const isLarge = ({ cents, transaction }: Movement): boolean =>
    Math.abs(cents) >= least &&
    !SHOPS.includes(transaction.categoryId) &&
    transaction.reason !== 'card_not_covered';
  const candidates = monthsEndingWith(addMonths(month, 1), MONTHS_SEARCHED)
    .flatMap((some) => movementsIn(ledger, some, view.context))
    .filter((movement) => isPay(movement) || isLarge(movement));
  // Pay varies, so it goes by its wording. Rent by cheque is told from other cheques by its sum.
  const byParty = groupBy(
    candidates,
    (one) => kindOf(one) + (isPay(one) ? partyOf : counterpartyOf)(one.transaction),
  );
  return [...byParty.values()].flatMap(regularOf).sort((a, b) => b.usualCents - a.usualCents);
}

export function rowsIn({ rows }: Regular, month: Month): Transaction[] {
  return rows.filter((row) => countedMonth(row) === month);
}

/** How many more than usual a month has; negative for fewer. */
export function surplusIn(regular: Regular, month: Month): number {
  return rowsIn(regular, month).length - regular.cadence.perMonth;
}

const monthsAfter = (day: Day, count: number): Day =>
  dayInMonth(addMonths(monthOf(day), count), dayOfMonth(day));

function nextDay(days: readonly Day[], { everyDays, perMonth }: Cadence): Day {
  const [first = ''] = days;
  if (everyDays) return addDays(days.at(-1) ?? first, everyDays);
  // Pay that falls on a weekend comes early, so the latest of the past months' days is the usual one.
  const next = monthsAfter(days.at(-perMonth) ?? first, 1);
  return [2, 3]
    .map((back) => monthsAfter(days.at(-perMonth * back) ?? first, back))
    .filter((day) => daysBetween(next, day) <= SLACK_DAYS)
    .reduce((latest, day) => (day > latest ? day : latest), next);
}

/** The days of a month on which it is still due. One that the data shows to be days overdue has stopped. */
export function expectedDays({ rows, cadence }: Regular, month: Month, dataUpTo: Day): Day[] {
  const days = rows.map(({ date }) => date);
  const expected: Day[] = [];
  for (;;) {
    const next = nextDay(days, cadence);
    const isBackwards = next <= (days.at(-1) ?? '');
    if (isBackwards || monthOf(next) > month) return expected;
    if (daysBetween(next, dataUpTo) > SLACK_DAYS) return [];
    days.push(next);
    if (monthOf(next) === month) expected.push(next);
  }
}
