import { convert, type RateTable } from '@savings-rate/domain/common/exchange';
import { addToGroup } from '@savings-rate/domain/common/grouping';
import type { Account } from '@savings-rate/domain/records/banking';
import { eachInTurns, mapInTurns } from '../../../platform/turns';
import { inFixedOrder, sizeOf, type Entry } from '../entry';
import { canPair, isEvident, isMoving, isVague, type PairContext } from './pairRules';

const MOST_DAYS_APART = 5;
const EXCHANGE_TOLERANCE = 0.04;
/** Keeps the work linear when thousands of rows share a day and an amount. */
const MOST_CANDIDATES = 12;

/** Unpaired money in, by account and day, each list from the smallest amount to the largest. */
type Arrivals = Map<Account, Map<number, Entry[]>>;

function indexArrivals(entries: readonly Entry[]): Arrivals {
  const arrivals: Arrivals = new Map();
  // Amounts in are negative, so the fixed order runs from the largest size down.
  for (const entry of entries.toReversed()) {
    if (entry.isOut || entry.twin) continue;
    const byDay = arrivals.get(entry.account) ?? new Map<number, Entry[]>();
    arrivals.set(entry.account, byDay);
    addToGroup(byDay, entry.day, entry);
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

type Match = 'equal' | 'exchanged';

interface Round {
  sent: readonly Entry[];
  received: readonly Entry[];
  /** In order of preference between equally near rows. */
  matches: readonly Match[];
}

/** A row that left, and the lists that hold an arrival of about its size. */
interface Search {
  sent: Entry;
  places: { list: Entry[]; daysAfter: number; least: number; most: number }[];
}

function searchFor(sent: Entry, arrivals: Arrivals, match: Match, rates: RateTable): Search {
  const acrossCurrencies = match === 'exchanged';
  const { amountCents, currency, date } = sent.row;
  const places: Search['places'] = [];
  for (const [account, byDay] of arrivals) {
    if (account === sent.account || (account.currency !== currency) !== acrossCurrencies) continue;
    const size = convert(amountCents, currency, account.currency, date, rates);
    if (size === null) continue;
    const slack = acrossCurrencies ? size * EXCHANGE_TOLERANCE : 0;
    for (let daysAfter = -MOST_DAYS_APART; daysAfter <= MOST_DAYS_APART; daysAfter += 1) {
      const list = byDay.get(sent.day + daysAfter);
      const smallest = list?.[firstOfAtLeast(list, size - slack)];
      if (smallest && sizeOf(smallest) <= size + slack)
        places.push({ list, daysAfter, least: size - slack, most: size + slack });
    }
  }
  // Of two days equally near, the later: money mostly arrives after it leaves.
  return { sent, places: places.sort((a, b) => b.daysAfter - a.daysAfter) };
}

/** Pairs a row with the first fitting arrival that is so many days from it. */
function pairAt(
  gap: number,
  { sent, places }: Search,
  fits: (sent: Entry, received: Entry) => boolean,
): void {
  for (const { list, daysAfter, least, most } of places) {
    if (sent.twin || Math.abs(daysAfter) !== gap) continue;
    const first = firstOfAtLeast(list, least);
    const candidates = list.slice(first, first + MOST_CANDIDATES);
    const at = candidates.findIndex((received) => sizeOf(received) <= most && fits(sent, received));
    const [received] = at < 0 ? [] : list.splice(first + at, 1);
    if (!received) continue;
    sent.twin = received;
    received.twin = sent;
  }
}

async function pairRound(round: Round, rates: RateTable, context: PairContext): Promise<void> {
  const arrivals = indexArrivals(round.received);
  if (arrivals.size === 0) return;
  const waiting = round.sent.filter(({ isOut, twin }) => isOut && !twin);
  let searches: Search[] = [];
  for (const match of round.matches) {
    searches = searches.concat(await mapInTurns(waiting, (sent) => searchFor(sent, arrivals, match, rates)));
  }
  const isPossible = (sent: Entry, received: Entry): boolean => canPair(sent, received, context);
  const isLikely = (sent: Entry, received: Entry): boolean =>
    isEvident(sent, received) && isPossible(sent, received);
  for (let gap = 0; gap <= MOST_DAYS_APART; gap += 1) {
    for (const fits of [isLikely, isPossible]) {
      searches = searches.filter(({ sent, places }) => !sent.twin && places.length > 0);
      await eachInTurns(searches, (search) => pairAt(gap, search, fits));
    }
  }
}

/** Gives each side of a transfer its twin, nearest date first. Surer kinds of match go before weaker ones. */
export async function findPairs(
  entries: readonly Entry[],
  rates: RateTable,
  context: PairContext,
): Promise<void> {
  if (context.kinds.size < 2) return;
  const posted = entries.filter(
    ({ row, account }) => !row.pending && row.amountCents !== 0 && row.currency === account.currency,
  );
  const moving = posted.filter(isMoving).sort(inFixedOrder);
  const vague = posted.filter(isVague).sort(inFixedOrder);
  const hasCurrencies = new Set([...context.kinds.keys()].map(({ currency }) => currency)).size > 1;
  const exchanges = hasCurrencies ? moving.filter(({ guess }) => guess.reason === 'bank_transfer') : [];
  const bare = hasCurrencies ? vague.filter(({ text }) => text.isGenericName) : [];
  const rounds: Round[] = [
    { sent: moving, received: moving, matches: hasCurrencies ? ['equal', 'exchanged'] : ['equal'] },
    { sent: moving, received: vague, matches: ['equal'] },
    { sent: vague, received: moving, matches: ['equal'] },
    { sent: vague, received: vague, matches: ['equal'] },
    { sent: exchanges, received: bare, matches: ['exchanged'] },
    { sent: bare, received: exchanges, matches: ['exchanged'] },
  ];
  for (const round of rounds) await pairRound(round, rates, context);
}
