import { EXPENSE_CATEGORY_IDS } from '../transactions/categories';
import { sumOf } from '../common/money';
import type { Cause, Explanation } from './schema';
import { pointsBetween, pointsOf, type Totals } from './totals';

const CAUSES_NAMED = 3;
const MOST_CANCELLING_POINTS = 60;

/** Why the rate changed, in points that add up to the change shown. */
export function causesOf(before: Totals, after: Totals, hadExtraPayday: boolean): Cause[] {
  if (before.rate === null || after.rate === null) return [];
  const incomeDifference = after.incomeCents - before.incomeCents;
  // Each weight, divided by this month's income, is that cause's exact share of the change.
  const differences = [
    {
      of: 'income' as const,
      differenceCents: incomeDifference,
      weight: (before.spendingCents * incomeDifference) / before.incomeCents,
    },
    ...EXPENSE_CATEGORY_IDS.map((of) => {
      const differenceCents = after.byCategory[of] - before.byCategory[of];
      return { of, differenceCents, weight: -differenceCents };
    }),
  ]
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

/** Against a fraction of a month's income, each difference is worth dozens of points that say nothing yet. */
export function isTooEarlyToCompare({ state, awaitsPay, causes, change }: Explanation): boolean {
  const incomeLags = causes.some(({ of, differenceCents = 0 }) => of === 'income' && differenceCents < 0);
  const cancelling = sumOf(causes, ({ points }) => Math.abs(points)) - Math.abs(change ?? 0);
  return state === 'running' && incomeLags && (awaitsPay || cancelling > MOST_CANCELLING_POINTS);
}
