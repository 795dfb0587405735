import { contribute } from '@savings-rate/domain/goals/allocations';
import { progressIn } from '@savings-rate/domain/goals/progress';
import type { LedgerWrite } from '../ledger/ledgers';
import type { Services } from '../services';

/** Format 1 added withdrawals to a goal, took a transfer from both sides, and kept a mistaken congratulation. */
export function upgradeGoals(_services: Services, { draft }: LedgerWrite): void {
  for (const { transactionId, goalId } of draft.all('contribution')) {
    if (transactionId !== undefined) contribute(draft, transactionId, goalId);
  }
  const progressOf = progressIn(draft);
  for (const goal of draft.all('goal')) {
    if (goal.congratulated && progressOf(goal).leftCents > 0)
      draft.put('goal', { ...goal, congratulated: false });
  }
}
