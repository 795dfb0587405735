import type { Draft } from '../ledger/draft';
import { progressIn } from './progress';

/**
 * A goal earns its congratulation in the change that reaches its target. A correction that takes it back
 * under the target returns the congratulation; a withdrawal does not, since the goal was really reached.
 */
export function congratulateReachedGoals(draft: Draft): void {
  const contributions = draft.changesOf('contribution');
  if (draft.changesOf('goal').length === 0 && contributions.length === 0) return;
  const [progressBefore, progressOf] = [progressIn(draft.ledger), progressIn(draft)];
  const drawnOn = new Set(
    contributions.map(({ record }) => record && record.amountCents < 0 && record.goalId),
  );
  for (const goal of draft.all('goal')) {
    const { status, leftCents } = progressOf(goal);
    const before = draft.ledger.get('goal', goal.id);
    const fellShort = leftCents > 0 && before && progressBefore(before).leftCents === 0;
    if (status === 'reached' && !goal.congratulated) {
      draft.put('goal', { ...goal, congratulated: true, celebratedBy: null });
    } else if (fellShort && !drawnOn.has(goal.id)) {
      draft.put('goal', { ...goal, congratulated: false, celebratedBy: undefined });
    }
  }
}
