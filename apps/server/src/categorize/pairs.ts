import { convert, type RateTable } from '@savings-rate/domain/exchange';
import type { Account } from '@savings-rate/domain/records/banking';
import { eachInTurns } from '../turns';
import { addTo, inFixedOrder, sizeOf, type Entry } from './entry';
import { canPair, isEvident, isMoving, isVague, type PairContext } from './pair-rules';

const MOST_DAYS_APART = 5;
const EXCHANGE_TOLERANCE = 0.04;
/** Keeps the work linear when thousands of rows share a day and an amount. */
const MOST_CANDIDATES = 24;

/** Unpaired money in, by day and account, each list from the smallest amount to the largest. */
type Arrivals = Map<number, Map<Account, Entry[]>>;

function indexArrivals(entries: readonly Entry[]): Arrivals {
  const arrivals: Arrivals = new Map();
  // Amounts in are negative, so the fixed order runs from the largest size down.
  for (const entry of entries.toReversed()) {
    if (entry.isOut || entry.twin) continue;
    const ofDay = arrivals.get(entry.day) ?? new Map<Account, Entry[]>();
    arrivals.set(entry.day, ofDay);
    addTo(ofDay, entry.account, entry);
  }
  return arrivals;
}

function firstOfAtLeast(list: readonly Entry[], size: number): number {
  let low = 0;
  let high = list.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    const entry = list[middle];
    if (entry && sizeOf(entry) < size) low = middle + 1;
    else high = middle;
  }
  return low;
}

interface Round {
  sent: readonly Entry[];
  received: readonly Entry[];
  acrossCurrencies: boolean;
}

/** Takes the arrival of a day that fits a row, if there is one. */
function take(
  sent: Entry,
  ofDay: Map<Account, Entry[]> | undefined,
  round: Round,
  rates: RateTable,
  fits: (received: Entry) => boolean,
): Entry | undefined {
  const { amountCents, currency, date } = sent.row;
  for (const [account, list] of ofDay ?? []) {
    if (account === sent.account || (account.currency !== currency) !== round.acrossCurrencies) continue;
    const size = convert(amountCents, currency, account.currency, date, rates);
    if (size === null) continue;
    const slack = round.acrossCurrencies ? size * EXCHANGE_TOLERANCE : 0;
    const first = firstOfAtLeast(list, size - slack);
    for (let at = first; at < first + MOST_CANDIDATES; at += 1) {
      const received = list[at];
      if (!received || sizeOf(received) > size + slack) break;
      if (received.row.currency === account.currency && fits(received)) return list.splice(at, 1)[0];
    }
  }
  return undefined;
}

async function pairRound(round: Round, rates: RateTable, context: PairContext): Promise<void> {
  const arrivals = indexArrivals(round.received);
  let waiting = arrivals.size > 0 ? round.sent : [];
  for (let gap = 0; gap <= MOST_DAYS_APART; gap += 1) {
    for (const needsEvidence of [true, false]) {
      waiting = waiting.filter(({ isOut, twin }) => isOut && !twin);
      await eachInTurns(waiting, (sent) => {
        const fits = (received: Entry): boolean =>
          (!needsEvidence || isEvident(sent, received)) && canPair(sent, received, context);
        // Money mostly arrives after it leaves.
        const received =
          take(sent, arrivals.get(sent.day + gap), round, rates, fits) ??
          (gap > 0 ? take(sent, arrivals.get(sent.day - gap), round, rates, fits) : undefined);
        if (!received) return;
        sent.twin = received;
        received.twin = sent;
      });
    }
  }
}

/** Gives each side of a transfer its twin, nearest date first. Surer kinds of match go before weaker ones. */
export async function findPairs(
  entries: readonly Entry[],
  rates: RateTable,
  context: PairContext,
): Promise<void> {
  const posted = entries.filter(({ row }) => !row.pending && row.amountCents !== 0);
  const moving = posted.filter(isMoving).sort(inFixedOrder);
  const vague = posted.filter(isVague).sort(inFixedOrder);
  const hasCurrencies = new Set([...context.kinds.keys()].map(({ currency }) => currency)).size > 1;
  const rounds: Round[] = [
    { sent: moving, received: moving, acrossCurrencies: false },
    { sent: moving, received: vague, acrossCurrencies: false },
    { sent: vague, received: moving, acrossCurrencies: false },
    { sent: hasCurrencies ? moving : [], received: moving, acrossCurrencies: true },
  ];
  for (const round of rounds) await pairRound(round, rates, context);
}
