import type { Ledger } from '../ledger/ledger';
import type { Cents } from '../common/money';
import type { Contribution, Goal } from '../records/planning';

export type GoalStatus = 'active' | 'reached' | 'archived';

/** Amounts are in the goal's currency. */
export interface GoalProgress {
  goal: Goal;
  savedCents: Cents;
  leftCents: Cents;
  /** From 0 to 1. */
  share: number;
  status: GoalStatus;
}

/** A ledger, or a draft on top of one. */
interface HoldsContributions {
  all(kind: 'contribution'): readonly Contribution[];
}

/** Adds up the contributions once, to give the progress of any number of goals. */
export function progressIn(records: HoldsContributions): (goal: Goal) => GoalProgress {
  const contributed = new Map<string, Cents>();
  for (const { goalId, amountCents } of records.all('contribution')) {
    contributed.set(goalId, (contributed.get(goalId) ?? 0) + amountCents);
  }
  return (goal) => {
    const savedCents = goal.startingCents + (contributed.get(goal.id) ?? 0);
    const leftCents = Math.max(0, goal.targetCents - savedCents);
    const unlessArchived = leftCents === 0 ? 'reached' : 'active';
    const share = Math.max(0, Math.min(1, savedCents / goal.targetCents));
    return { goal, savedCents, leftCents, share, status: goal.archived ? 'archived' : unlessArchived };
  };
}

const NO_DATE = '9999';

function byPriority({ goal: a }: GoalProgress, { goal: b }: GoalProgress): number {
  return (
    a.priority - b.priority ||
    (a.targetDate ?? NO_DATE).localeCompare(b.targetDate ?? NO_DATE) ||
    a.createdAt - b.createdAt ||
    a.id.localeCompare(b.id)
  );
}

/** Every goal, archived ones included: by priority, then by the nearest target date, then the oldest. */
export function goalsByPriority(ledger: Ledger): GoalProgress[] {
  return ledger.all('goal').map(progressIn(ledger)).sort(byPriority);
}

/** The goals that are not archived, by priority, with the reached ones last. */
export function openGoals(ledger: Ledger): GoalProgress[] {
  const goals = goalsByPriority(ledger);
  return ['active', 'reached'].flatMap((wanted) => goals.filter(({ status }) => status === wanted));
}

/** Newest first. */
export function contributionsTo(ledger: Ledger, goalId: string): Contribution[] {
  return ledger
    .all('contribution')
    .filter((contribution) => contribution.goalId === goalId)
    .sort(
      (a, b) =>
        b.date.localeCompare(a.date) || (b.createdAt ?? 0) - (a.createdAt ?? 0) || b.id.localeCompare(a.id),
    );
}
