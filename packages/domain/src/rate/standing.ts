import {
  dayOfMonth,
  daysBetween,
  firstDayOf,
  monthOf,
  monthsEndingWith,
  type Day,
  type Month,
} from '../common/calendar';
import { sumOf, type Cents } from '../common/money';
import type { Ledger } from '../ledger/ledger';
import type { Account } from '../records/banking';
import { hasOnlyCards, mainAccounts } from './mainAccounts';
import { hasData, isLoaded, missingDays, type Viewpoint } from './months';
import { daysOf } from './periods';
import { expectedDays, regularsAround, rowsIn, type Regular } from './regular';
import type { Explanation, Outlook, Standing } from './schema';
import { monthTotals } from './totals';
import { usualIncome, usualMonth } from './usual';

const MOST_MISSING_DAYS = 7;
export const STALE_AFTER_DAYS = 14;
/** Most of the pay is in once no more than this is left: the last of four weekly cheques, a small benefit. */
const MOST_PAY_TO_COME = 0.25;
const IRREGULAR_EARLY_DAYS = 21;
export const EARLY_DAYS = 14;

interface Expected {
  regular: Regular;
  days: Day[];
}

/** How far a month's rate can be trusted. The dashboard, its trend and the explanation all go by it. */
export interface Progress {
  standing: Standing;
  /** The rest is about the running month alone. */
  outlook?: Outlook;
  /** The last day that any account has data for. */
  reached?: Day;
  expected?: Expected[];
}

/** The accounts without which the month's rate means little. */
function accountsInUse(ledger: Ledger, month: Month): Account[] {
  const months = monthsEndingWith(month, 2);
  const accounts = [...mainAccounts(ledger, months, 'income'), ...mainAccounts(ledger, months, 'spending')];
  return accounts.filter(({ closed }) => !closed);
}

function lacksManyDays(accounts: readonly Account[], from: Day, to: Day, today: Day): boolean {
  return accounts.some(
    (account) =>
      sumOf(missingDays(account, { from, to }, today), (gap) => daysBetween(gap.from, gap.to) + 1) >
      MOST_MISSING_DAYS,
  );
}

/** The days on which the accounts' data ends, earliest first. */
function endsOf(accounts: readonly Account[], today: Day): Day[] {
  const ends = accounts.flatMap(({ coverage }) => coverage.at(-1)?.to ?? []);
  return ends.map((day) => (day < today ? day : today)).sort();
}

const centsOf = (expected: readonly Expected[], kind: Regular['kind']): Cents =>
  sumOf(expected, ({ regular, days }) => (regular.kind === kind ? regular.usualCents * days.length : 0));

function isTooEarly(
  ledger: Ledger,
  view: Viewpoint,
  regulars: readonly Regular[],
  outlook: Outlook,
): boolean {
  const month = monthOf(view.today);
  const day = dayOfMonth(outlook.dataUpTo);
  const pay = regulars.filter(({ kind }) => kind === 'pay');
  const payCents = sumOf(pay, (some) => some.usualCents * rowsIn(some, month).length) + outlook.payCents;
  if (outlook.billsCents > 0 || outlook.payCents > payCents * MOST_PAY_TO_COME) return true;
  const usual = usualIncome(ledger, view);
  if (usual && payCents < usual.incomeCents / 2) return day <= IRREGULAR_EARLY_DAYS;
  // Pay and rent on the 1st leave the month's everyday spending still to come.
  const { spendingCents } = monthTotals(ledger, month, view.context);
  return day <= EARLY_DAYS && spendingCents < ((usualMonth(ledger, view)?.spendingCents ?? 0) * 3) / 4;
}

function runningProgress(ledger: Ledger, view: Viewpoint): Progress {
  const { today } = view;
  const month = monthOf(today);
  const from = firstDayOf(month);
  const accounts = accountsInUse(ledger, month);
  const counted = ledger.all('account').filter(({ includeInRate }) => includeInRate);
  const latest = endsOf(counted, today).at(-1) ?? today;
  const dataUpTo = endsOf(accounts, today)[0] ?? latest;

  const regulars = regularsAround(ledger, month, view);
  const due = regulars.flatMap((regular) => {
    const [end = dataUpTo] = endsOf(
      counted.filter(({ id }) => id === regular.accountId),
      today,
    );
    const days = expectedDays(regular, month, end);
    return days[0] ? [{ regular, days, isUnseen: end < days[0] && days[0] < today }] : [];
  });
  // Pay that fell due after the last file is not "to come": it is in the next file.
  const isStale =
    dataUpTo < from || daysBetween(dataUpTo, today) > STALE_AFTER_DAYS || due.some((some) => some.isUnseen);
  const expected = isStale ? [] : due;
  const outlook = {
    dataUpTo,
    isStale,
    payCents: centsOf(expected, 'pay'),
    billsCents: centsOf(expected, 'bill'),
  };

  function standing(): Standing {
    if (latest < from || (isStale && ledger.month(month).length === 0)) return 'no_data';
    if (hasOnlyCards(ledger)) return 'too_partial';
    if (isStale || isTooEarly(ledger, view, regulars, outlook)) return 'too_early';
    return lacksManyDays(accounts, from, dataUpTo, today) ? 'too_partial' : 'speaks';
  }
  return { standing: standing(), outlook, reached: latest, expected };
}

/** Before a month can speak, a rate below −100% only says how little has come in, so that is said in its place. */
export function isRateWithheld({ standing, rate }: Pick<Explanation, 'standing' | 'rate'>): boolean {
  return standing !== 'speaks' && rate !== null && rate < -100;
}

export function progressOf(ledger: Ledger, month: Month, view: Viewpoint): Progress {
  if (month === monthOf(view.today) && isLoaded(month, view)) return runningProgress(ledger, view);
  if (!isLoaded(month, view) || !hasData(ledger, month)) return { standing: 'no_data' };
  if (month > monthOf(view.today)) return { standing: 'too_early' };
  const { from, to } = daysOf(month);
  const isPartial = hasOnlyCards(ledger) || lacksManyDays(accountsInUse(ledger, month), from, to, view.today);
  return { standing: isPartial ? 'too_partial' : 'speaks' };
}
