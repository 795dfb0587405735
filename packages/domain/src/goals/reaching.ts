import type { Change } from '../ledger/change';
import type { Draft } from '../ledger/draft';
import type { Goal } from '../records/planning';
import { progressIn } from './progress';

/** Marks a goal in the very change that first reaches its target. It is never unmarked. */
export function congratulateReachedGoals(draft: Draft): void {
  if (draft.changesOf('goal').length === 0 && draft.changesOf('contribution').length === 0) return;
  const progressOf = progressIn(draft);
  for (const goal of draft.all('goal')) {
    if (goal.congratulated || progressOf(goal).status !== 'reached') continue;
    const reachedWith = draft.changesOf('contribution').find(({ record }) => record?.goalId === goal.id)?.id;
    draft.put('goal', { ...goal, congratulated: true, reachedWith });
  }
}

/** The goals that an edit's changes reach for the first time. Only the device that made it celebrates. */
export function goalsReachedBy(changes: readonly Change[], goalsBefore: readonly Goal[]): Goal[] {
  const wasCongratulated = (id: string): boolean =>
    goalsBefore.some((goal) => goal.id === id && goal.congratulated);
  return changes.flatMap(({ kind, id, record }) =>
    kind === 'goal' && record?.congratulated && !wasCongratulated(id) ? [record] : [],
  );
}
