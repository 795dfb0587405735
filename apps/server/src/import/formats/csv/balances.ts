import type { Day } from '@savings-rate/domain/common/calendar';
import { sumOf, type Cents } from '@savings-rate/domain/common/money';
import type { Statement } from '../statement';

interface Step {
  cents: Cents;
  balance?: Cents;
}

type DatedStep = Step & { day: Day };
type Balances = Pick<Statement, 'balance' | 'openingCents' | 'balanceShows' | 'jumps'>;

/** How a running balance follows from the amounts. */
interface Chain {
  newestFirst: boolean;
  /** −1 when a positive amount lowers the balance. */
  effect: 1 | -1;
  /** The share of the rows that it explains. */
  fit: number;
}

const LEAST_FIT = 0.5;
/** With more jumps for each row than this, the balances are not to be trusted. */
const MOST_JUMPS = 0.1;

/** Equal amounts add up both ways, and then only `isNewestFirst`, from the rows' days, can decide. */
export function chainOf(allSteps: readonly Step[], isNewestFirst?: boolean): Chain | undefined {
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
  const bestFit = Math.max(LEAST_FIT, ...chains.map(({ fit }) => fit));
  const best = chains.filter(({ fit }) => fit === bestFit);
  const [chain, other] =
    best.length > 1 ? best.filter(({ newestFirst }) => newestFirst === isNewestFirst) : best;
  return other ? undefined : chain;
}

/** The balance after each row. Some files give it on a day's last row only, and the others follow from it. */
function balancesAfter(oldestFirst: readonly Step[], effect: number): Cents[] {
  const first = oldestFirst.findIndex(({ balance }) => balance !== undefined);
  let held =
    effect * (oldestFirst[first]?.balance ?? 0) -
    sumOf(oldestFirst.slice(0, first + 1), (step) => step.cents);
  return oldestFirst.map(
    ({ cents, balance }) => (held = (balance === undefined ? held + cents : effect * balance) || 0),
  );
}

/** A balance, on the day of the row before or after which it stood. */
interface Edge {
  day: Day;
  cents: Cents;
}

/** The edges of one list that no edge of the other joins, in order of their days. */
function unjoined(edges: readonly Edge[], others: readonly Edge[]): Edge[] {
  const free = new Map<Cents, number>();
  for (const { cents } of others) free.set(cents, (free.get(cents) ?? 0) + 1);
  return edges.filter(({ cents }) => {
    const count = free.get(cents) ?? 0;
    free.set(cents, count - 1);
    return count <= 0;
  });
}

/**
 * What the posted rows' running balance says, turned so that money owed is negative. Money in is positive.
 * `isWhole` is false where the file has other rows that may have moved the balance.
 */
export function balancesOf(steps: readonly DatedStep[], isCard: boolean, isWhole: boolean): Balances {
  const [firstDay = '', lastDay = ''] = [steps[0]?.day, steps.at(-1)?.day];
  const chain = chainOf(steps, firstDay === lastDay ? undefined : firstDay > lastDay);
  if (!chain && (steps.length > 1 || steps[0]?.balance === undefined)) return {};
  const effect = chain?.effect ?? (isCard ? -1 : 1);
  const oldestFirst = chain?.newestFirst ? steps.toReversed() : steps;
  const balanceShows = chain && (effect === 1 ? 'held' : 'owed');
  const held = balancesAfter(oldestFirst, effect);
  const after = oldestFirst
    .map(({ day, cents }, at) => ({ day, cents: held[at] ?? 0, moved: cents }))
    .sort((a, b) => (a.day < b.day ? -1 : Number(a.day > b.day)));
  const before = after.map(({ day, cents, moved }) => ({ day, cents: cents - moved }));
  // Each row starts from the balance that some other row left, so the order of one day's rows does not matter.
  const closings = unjoined(after, before);
  const [opening = before[0], ...reopenings] = unjoined(before.toReversed(), after).reverse();
  const jumps = reopenings.map(({ day, cents }, at) => {
    const closing = closings[at] as Edge;
    return { from: closing.day, to: day, cents: closing.cents - cents };
  });
  const isSure =
    isWhole &&
    steps.every(({ balance }) => balance !== undefined) &&
    jumps.length <= Math.max(1, MOST_JUMPS * steps.length) &&
    jumps.every(({ from, to }) => from <= to);
  const lastCents = held.at(-1) ?? 0;
  if (jumps.length > 0 && !isSure) return { balance: { cents: lastCents }, balanceShows };
  return {
    balance: { cents: closings.at(-1)?.cents ?? lastCents },
    balanceShows,
    openingCents: opening?.cents,
    jumps: jumps.length > 0 ? jumps : undefined,
  };
}
