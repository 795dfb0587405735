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

/** The balance before a run of rows, or after it. Some files give one on a day's last row only. */
function balanceAtEdge(fromEdge: readonly Step[], effect: number, isOpening: boolean): Cents {
  const at = fromEdge.findIndex(({ balance }) => balance !== undefined);
  const moved = sumOf(fromEdge.slice(0, isOpening ? at + 1 : at), ({ cents }) => cents);
  return effect * (fromEdge[at]?.balance ?? 0) + (isOpening ? -moved : moved) || 0;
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
 * Where each unbroken run of balances opens and closes. A row starts from the balance that another left, so
 * the order of one day's rows does not matter.
 */
function runsOf(oldestFirst: readonly DatedStep[], effect: number): { opening: Edge; closing: Edge }[] {
  const steps = oldestFirst.toSorted((a, b) => (a.day < b.day ? -1 : Number(a.day > b.day)));
  const after = steps.map(({ day, balance = 0 }) => ({ day, cents: effect * balance || 0 }));
  const before = steps.map(({ day, balance = 0, cents }) => ({ day, cents: effect * balance - cents || 0 }));
  const closings = unjoined(after, before);
  return unjoined(before.toReversed(), after)
    .reverse()
    .map((opening, at) => ({ opening, closing: closings[at] ?? opening }));
}

/**
 * What the posted rows' running balance says, turned so that money owed is negative. Money in is positive.
 * `isWhole` is false where the file has other rows that may have moved the balance.
 */
export function balancesOf(steps: readonly DatedStep[], isCard: boolean, isWhole: boolean): Balances {
  const chain = chainOf(steps);
  if (!chain && (steps.length > 1 || steps[0]?.balance === undefined)) return {};
  const effect = chain?.effect ?? (isCard ? -1 : 1);
  const oldestFirst = chain?.newestFirst ? steps.toReversed() : steps;
  const balanceShows = chain && (effect === 1 ? 'held' : 'owed');
  const balance = { cents: balanceAtEdge(oldestFirst.toReversed(), effect, false) };
  const runs = steps.every((step) => step.balance !== undefined) ? runsOf(oldestFirst, effect) : [];
  const [first, last] = [runs[0], runs.at(-1)];
  if (!first || !last) {
    const openingCents = balanceAtEdge(oldestFirst, effect, true);
    const addsUp = openingCents + sumOf(steps, ({ cents }) => cents) === balance.cents;
    return { balance, balanceShows, openingCents: addsUp ? openingCents : undefined };
  }
  const jumps = runs.slice(1).map(({ opening }, at) => {
    const { closing } = runs[at] ?? first;
    return { from: closing.day, to: opening.day, cents: closing.cents - opening.cents };
  });
  const isSure =
    isWhole &&
    jumps.length <= Math.max(1, MOST_JUMPS * steps.length) &&
    jumps.every(({ from, to }) => from <= to);
  if (jumps.length > 0 && !isSure) return { balance, balanceShows };
  return {
    balance: { cents: last.closing.cents },
    balanceShows,
    openingCents: first.opening.cents,
    jumps: jumps.length > 0 ? jumps : undefined,
  };
}
