import type { Cents } from '@savings-rate/domain/common/money';

export interface Step {
  cents: Cents;
  balance?: Cents;
}

/** How a running balance follows from the amounts. */
export interface Chain {
  newestFirst: boolean;
  /** −1 when a positive amount lowers the balance. */
  effect: 1 | -1;
  /** The share of the rows that it explains. */
  fit: number;
}

const LEAST_FIT = 0.5;

export function chainOf(allSteps: readonly Step[]): Chain | undefined {
  const steps = allSteps.filter((step): step is Required<Step> => step.balance !== undefined);
  const chains = [false, true].flatMap((newestFirst) =>
    ([1, -1] as const).map((effect): Chain => {
      let hits = 0;
      steps.forEach((step, at) => {
        const earlier = steps[newestFirst ? at + 1 : at - 1];
        if (earlier && step.cents !== 0 && step.balance - earlier.balance === effect * step.cents) hits += 1;
      });
      return { newestFirst, effect, fit: hits / Math.max(steps.length - 1, 1) };
    }),
  );
  const [best, second] = chains.sort((a, b) => b.fit - a.fit);
  return best && best.fit >= LEAST_FIT && best.fit !== second?.fit ? best : undefined;
}
