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
export type Fits = (sent: WordedRow, received: WordedRow) => boolean;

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

function leadsOf(sent: WordedRow, arrivals: Arrivals, rates: RateTable, tolerance: number): Lead[] {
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

/**
 * Makes a search that pairs rows in different accounts, nearest date first, and adds them to the twins found so
 * far. Its rows come in the fixed order. `tolerance` is the share by which sums in one currency may differ.
 */
export const pairSearch =
  (twins: Twins, rates: RateTable) =>
  (from: readonly WordedRow[], to: readonly WordedRow[], fits: Fits, tolerance = 0): void => {
    const arrivals: Arrivals = new Map();
    // Amounts in are negative, so the fixed order runs from the largest size down.
    for (const row of to.filter((row) => !row.isOut && !twins.has(row)).reverse()) {
      const byDay = arrivals.get(row.account) ?? new Map<number, WordedRow[]>();
      arrivals.set(row.account, byDay);
      addToGroup(byDay, row.day, row);
    }
    // Then an equal amount beats an exchanged one, and the later day the earlier: money mostly arrives after it leaves.
    const rankOf = ({ daysAfter, least, most }: Lead): number =>
      4 * Math.abs(daysAfter) + 2 * Number(least < most) + Number(daysAfter < 0);
    const leads = from.flatMap((sent) => (sent.isOut ? leadsOf(sent, arrivals, rates, tolerance) : []));
    for (const { sent, list, least, most } of leads.sort((a, b) => rankOf(a) - rankOf(b))) {
      if (twins.has(sent)) continue;
      const first = firstOfAtLeast(list, least);
      const at = list
        .slice(first, first + MOST_CANDIDATES)
        .findIndex((row) => row.size <= most && fits(sent, row));
      const [received] = at < 0 ? [] : list.splice(first + at, 1);
      if (received) twins.set(sent, received).set(received, sent);
    }
  };
