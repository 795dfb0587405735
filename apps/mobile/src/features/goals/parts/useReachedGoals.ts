import { goalsReachedBy } from '@savings-rate/domain/goals/reaching';
import type { Goal } from '@savings-rate/domain/records/planning';
import { useCallback, useEffect, useState } from 'react';
import { observeOwnEdits } from '../../../sync/actions';
import { useEngine, useSynced } from '../../../sync/hooks';

/** The goals that this device's edits have reached, one at a time. */
export function useReachedGoals(): [current: Goal | undefined, showNext: () => void] {
  const engine = useEngine();
  const goals = useSynced(({ ledger }) => ledger.all('goal'));
  const [waiting, setWaiting] = useState<readonly Goal[]>([]);
  const [ownContributionIds] = useState(() => new Set<string | undefined>());
  const [celebratedIds] = useState(() => new Set<string>());
  useEffect(() => {
    // Unlinking a sample bank takes back the congratulation that its money earned.
    for (const { id, congratulated } of goals) if (!congratulated) celebratedIds.delete(id);
    function celebrate(reached: Goal[]): void {
      const news = reached.filter(({ id }) => !celebratedIds.has(id));
      for (const { id } of news) celebratedIds.add(id);
      if (news.length > 0) setWaiting((earlier) => [...earlier, ...news]);
    }
    // Added to another device's money, a contribution can turn out to have reached its goal only after a sync.
    const wasReachedFromHere = ({ congratulated, reachedWith }: Goal): boolean =>
      congratulated && ownContributionIds.has(reachedWith);
    const stops = [
      observeOwnEdits(({ changes }) => {
        for (const { kind, id } of changes) if (kind === 'contribution') ownContributionIds.add(id);
        celebrate(goalsReachedBy(changes, goals));
      }),
      engine.subscribe(() => celebrate(engine.ledger.all('goal').filter(wasReachedFromHere))),
    ];
    return () => stops.forEach((stop) => stop());
  }, [engine, goals, ownContributionIds, celebratedIds]);
  return [waiting[0], useCallback(() => setWaiting(([, ...later]) => later), [])];
}
