import { useRef, useState } from 'react';
import { problemOf, type Problem } from './api';

export interface RequestState {
  busy: boolean;
  /** Why the last run failed. */
  problem: Problem | undefined;
  /** Does work that needs the server, one run at a time. It never throws: see `problem`. */
  run(work: () => Promise<unknown>): void;
  clearProblem(): void;
}

export function useRequest(onProblem?: (problem: Problem) => void): RequestState {
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<Problem>();
  const running = useRef(false);

  async function attempt(work: () => Promise<unknown>): Promise<void> {
    running.current = true;
    setBusy(true);
    setProblem(undefined);
    try {
      await work();
    } catch (error) {
      const found = problemOf(error);
      setProblem(found);
      onProblem?.(found);
    }
    running.current = false;
    setBusy(false);
  }

  return {
    busy,
    problem,
    run: (work) => void (running.current || attempt(work)),
    clearProblem: () => setProblem(undefined),
  };
}
