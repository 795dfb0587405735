import { daysBetween, type Day } from '../common/calendar';
import { convert } from '../common/exchange';
import type { Cents } from '../common/money';
import type { Ledger } from '../ledger/ledger';
import type { UsualMonth } from '../rate/usual';
import type { GoalProgress } from './progress';

const DAYS_IN_MONTH = 365.25 / 12;

/** In the goal's currency. */
export interface Pace {
  /** Rounded up to the dollar, so that it gets there. */
  monthlyCents: Cents;
  /** What a usual month keeps. Absent until a month is whole. */
  keptCents: Cents | undefined;
}

/** What an active goal takes a month to be met by its date. With under a month to go, that is all of it. */
export function paceOf(
  ledger: Ledger,
  progress: GoalProgress,
  today: Day,
  usual: UsualMonth | undefined,
): Pace | undefined {
  const { goal, status, leftCents } = progress;
  if (status !== 'active' || !goal.targetDate || goal.targetDate < today) return undefined;
  const months = Math.max(1, Math.round(daysBetween(today, goal.targetDate) / DAYS_IN_MONTH));
  const { profile, rates } = ledger;
  // Without the account where the pay arrives, a month seems to keep less than nothing.
  const isKnown = usual !== undefined && usual.incomeCents > 0;
  const keptCents = isKnown
    ? convert(usual.keptCents, profile.homeCurrency, goal.currency, today, rates)
    : null;
  return { monthlyCents: Math.ceil(leftCents / months / 100) * 100, keptCents: keptCents ?? undefined };
}
