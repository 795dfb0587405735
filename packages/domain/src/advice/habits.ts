import type { CategoryId } from '../transactions/categories';
import { sumOf, type Cents } from '../common/money';
import type { CountedLine } from '../rate/lines';
import type { Period, Periods } from './periods';

// One-off purchases and refunds move a category's total, and say nothing about a habit.

const LEAST_LARGE_CENTS = 20_000;
const LARGE_SHARE_OF_INCOME = 0.05;

export const centsOf = ({ homeCents }: CountedLine): Cents => homeCents ?? 0;

/** A period's large purchases from payees that have no other of that size. */
export function oneOffsOf({ recent, earlier, usual }: Periods, period: Period): CountedLine[] {
  const least = Math.max(LEAST_LARGE_CENTS, (usual?.incomeCents ?? 0) * LARGE_SHARE_OF_INCOME);
  const sizeable = [...recent.spent, ...earlier.spent].filter((line) => Math.abs(centsOf(line)) >= least / 2);
  // Another sizeable transaction of the same payee is a habit, an instalment or the refund of this one.
  const isOneOff = ({ transaction: { id, payee } }: CountedLine): boolean =>
    !sizeable.some(({ transaction }) => transaction.id !== id && transaction.payee === payee);
  return period.spent.filter((line) => centsOf(line) >= least && isOneOff(line));
}

/** What a period's everyday purchases came to, by category. */
export function habitsOf(periods: Periods, period: Period): (categoryId: CategoryId) => Cents {
  const oneOffs = new Set(oneOffsOf(periods, period));
  const everyday = period.spent.filter((line) => centsOf(line) > 0 && !oneOffs.has(line));
  return (categoryId) => sumOf(everyday, (line) => (line.categoryId === categoryId ? centsOf(line) : 0));
}
