import { convert, type RateTable } from '@savings-rate/domain/common/exchange';
import { addToGroup } from '@savings-rate/domain/common/grouping';
import type { Account } from '@savings-rate/domain/records/banking';
import type { WordedRow } from '../rules/wording';

export const MOST_DAYS_APART = 5;
const EXCHANGE_TOLERANCE = 0.04;
/** Keeps the work linear when thousands of rows share a day and an amount. */
const MOST_CANDIDATES = 12;

/** Each side of a pair, by the other. */
export type Twins = Map<WordedRow, WordedRow>;
type Fits = (sent: WordedRow, received: WordedRow) => boolean;

export interface Round {
  /** Both in the fixed order. */
  sent: readonly WordedRow[];
  received: readonly WordedRow[];
  /** Between equally near rows, those that pass an earlier test go first. */
  tests: readonly Fits[];
  /** How much less or more than was sent may arrive in the same currency, as a share. */
  tolerance?: number;
}

/** Money in, by account and day, each list from the smallest amount to the largest. */
type Arrivals = Map<Account, Map<number, WordedRow[]>>;

/** A list that holds an arrival of about the size that was sent. */
interface Lead {
  sent: WordedRow;
  list: WordedRow[];
  daysAfter: number;
  least: number;
  most: number;
}

function firstOfAtLeast(list: readonly WordedRow[], size: number): number {
  let [low, high] = [0, list.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((list[middle] as WordedRow).size < size) low = middle + 1;
    else high = middle;
  }
  return low;
}

function leadsOf(sent: WordedRow, arrivals: Arrivals, rates: RateTable, tolerance = 0): Lead[] {
  const leads: Lead[] = [];
  const { currency, date } = sent.bank;
  for (const [account, byDay] of arrivals) {
    const size = convert(sent.size, currency, account.currency, date, rates);
    if (account === sent.account || size === null) continue;
    const slack = size * (account.currency === currency ? tolerance : EXCHANGE_TOLERANCE);
    const [least, most] = [size - slack, size + slack];
    for (let daysAfter = -MOST_DAYS_APART; daysAfter <= MOST_DAYS_APART; daysAfter += 1) {
      const list = byDay.get(sent.day + daysAfter);
      const smallest = list?.[firstOfAtLeast(list, least)];
      if (smallest && smallest.size <= most) leads.push({ sent, list, daysAfter, least, most });
    }
  }
  return leads;
}

/** Pairs rows in different accounts, nearest date first, and adds them to the twins found so far. */
export function searchPairs(round: Round, twins: Twins, rates: RateTable): void {
  const arrivals: Arrivals = new Map();
  // Amounts in are negative, so the fixed order runs from the largest size down.
  for (const row of round.received.toReversed()) {
    if (row.isOut || twins.has(row)) continue;
    const byDay = arrivals.get(row.account) ?? new Map<number, WordedRow[]>();
    arrivals.set(row.account, byDay);
    addToGroup(byDay, row.day, row);
  }
  const waiting = round.sent.filter((row) => row.isOut && !twins.has(row));
  // An equal amount beats an exchanged one, and the later day the earlier: money mostly arrives after it leaves.
  const leads = waiting
    .flatMap((sent) => leadsOf(sent, arrivals, rates, round.tolerance))
    .sort((a, b) => Number(a.least < a.most) - Number(b.least < b.most) || b.daysAfter - a.daysAfter);
  for (let gap = 0; gap <= MOST_DAYS_APART; gap += 1) {
    const near = leads.filter(({ daysAfter }) => Math.abs(daysAfter) === gap);
    for (const fits of round.tests) {
      for (const { sent, list, least, most } of near) {
        if (twins.has(sent)) continue;
        const first = firstOfAtLeast(list, least);
        const at = list
          .slice(first, first + MOST_CANDIDATES)
          .findIndex((row) => row.size <= most && fits(sent, row));
        const [received] = at < 0 ? [] : list.splice(first + at, 1);
        if (received) twins.set(sent, received).set(received, sent);
      }
    }
  }
}
