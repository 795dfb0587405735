import type { Formatter } from '@savings-rate/domain/common/format';
import type { GoalProgress } from '@savings-rate/domain/goals/progress';
import type { Cents } from '@savings-rate/domain/common/money';

/** Without cents when there are none. Rounding could show $999.60 as the $1,000 target. */
export function goalAmounts(
  format: Formatter,
  { goal, savedCents, leftCents }: GoalProgress,
): Record<'saved' | 'target' | 'left', string> {
  const money = (cents: Cents): string =>
    format.money(cents, { currency: goal.currency, whole: cents % 100 === 0 });
  return { saved: money(savedCents), target: money(goal.targetCents), left: money(leftCents) };
}
