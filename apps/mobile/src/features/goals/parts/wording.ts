import type { Day } from '@savings-rate/domain/calendar';
import type { Formatter } from '@savings-rate/domain/format';
import type { GoalProgress } from '@savings-rate/domain/goals/progress';
import type { Cents } from '@savings-rate/domain/money';
import type { Goal } from '@savings-rate/domain/records/planning';
import type { Translate } from '../../../i18n/texts';
import type { goalTexts } from '../texts';

/** Without cents when there are none. Rounding could show $999.60 as the $1,000 target. */
export function goalMoney(format: Formatter, { currency }: Goal, cents: Cents): string {
  return format.money(cents, { currency, whole: cents % 100 === 0 });
}

/** "High priority · by Jun 30, 2027" */
export function goalTerms(
  { goal: { priority, targetDate }, status }: GoalProgress,
  today: Day,
  t: Translate<typeof goalTexts.entries>,
  format: Formatter,
): string {
  if (status !== 'active') return t(status);
  const rank = t(`priorityIs${priority}`);
  if (targetDate === undefined) return rank;
  return `${rank} · ${t(targetDate < today ? 'wasDue' : 'byDate', { date: format.day(targetDate, 'dayYear') })}`;
}
