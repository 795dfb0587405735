import type { Goal } from '@savings-rate/domain/records/planning';
import { useCallback, useEffect, useState } from 'react';
import { newId } from '../../../core/ids';
import { submit } from '../../../sync/actions';
import { useSynced } from '../../../sync/hooks';

/** The reached goals whose one congratulation the server gave to this device, one at a time. */
export function useReachedGoals(): [current: Goal | undefined, showNext: () => void] {
  const goals = useSynced(({ ledger }) => ledger.all('goal'));
  // Until then the claim has only won on this device's own copy.
  const isSettled = useSynced((engine) => engine.isSettled);
  const [claims] = useState(() => new Set<Goal['celebratedBy']>());
  const [waiting, setWaiting] = useState<readonly Goal[]>([]);
  useEffect(() => {
    for (const goal of goals) {
      if (goal.celebratedBy === null) {
        const claim = newId();
        claims.add(claim);
        submit('claimCongratulation', { id: goal.id, claim });
      } else if (isSettled && claims.delete(goal.celebratedBy)) {
        setWaiting((earlier) => [...earlier, goal]);
      }
    }
  }, [goals, isSettled, claims]);
  return [waiting[0], useCallback(() => setWaiting(([, ...later]) => later), [])];
}
