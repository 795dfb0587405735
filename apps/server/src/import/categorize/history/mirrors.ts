import { kindOf } from '@savings-rate/domain/transactions/categories';
import { addToGroup } from '@savings-rate/domain/common/grouping';
import type { Reason } from '@savings-rate/domain/records/transaction';
import { inFixedOrder, isAtShop, isUnrecognised, sizeOf, verdict, type Entry } from '../entry';
import { isOddSum } from '../place/sums';

/*
 * Some moves between linked accounts cannot pair: spouses show a different name on each side, and a cheque to
 * oneself reads like any other. An equal sum that reaches another account unexplained is reason to ask.
 */

const UNEXPLAINED = new Set<Reason>([
  'from_person',
  'deposit',
  'unknown_sender',
  'bank_transfer',
  'card_payment_received',
]);
const MOST_DAYS_APART = 3;
/** Keeps the work linear when thousands of rows share an amount. */
const MOST_CANDIDATES = 12;
const FEWEST_FOR_HABIT = 2;

function couldBeOneMove(sent: Entry, arrived: Entry): boolean {
  if (sent.account === arrived.account) return false;
  const { reason } = arrived.guess;
  // A card may be paid under its shop's name.
  if (reason === 'card_payment_received') return isOddSum(sent) || isUnrecognised(sent);
  switch (sent.guess.reason) {
    case 'to_person':
      return reason !== 'deposit' && arrived.day >= sent.day && arrived.day - sent.day <= 1;
    case 'cheque':
    case 'cash':
      return reason === 'deposit' || reason === 'unknown_sender';
    default:
      return isUnrecognised(sent) && reason !== 'from_person';
  }
}

function findMirrors(entries: readonly Entry[]): [sent: Entry, arrived: Entry][] {
  // By amount, then by day.
  const arrivals = new Map<number, Map<number, Entry[]>>();
  const isArrival = ({ isOut, twin, guess }: Entry): boolean =>
    !isOut && !twin && UNEXPLAINED.has(guess.reason);
  for (const entry of entries.filter(isArrival).sort(inFixedOrder)) {
    const byDay = arrivals.get(sizeOf(entry)) ?? new Map<number, Entry[]>();
    arrivals.set(sizeOf(entry), byDay);
    addToGroup(byDay, entry.day, entry);
  }
  const isSpent = (entry: Entry): boolean =>
    entry.isOut && !entry.twin && kindOf(entry.guess.categoryId) === 'expense' && !isAtShop(entry);
  return entries
    .filter((entry) => arrivals.has(sizeOf(entry)) && isSpent(entry))
    .flatMap((sent) => {
      for (let gap = -MOST_DAYS_APART; gap <= MOST_DAYS_APART; gap += 1) {
        const sameDay = arrivals
          .get(sizeOf(sent))
          ?.get(sent.day + gap)
          ?.slice(0, MOST_CANDIDATES);
        const arrived = sameDay?.find((other) => couldBeOneMove(sent, other));
        if (arrived) return [[sent, arrived] as [Entry, Entry]];
      }
      return [];
    });
}

/** Doubts spending that may have stayed in the household, and assumes that it did when two names recur. */
export function settleMirrors(entries: readonly Entry[]): void {
  const byNames = new Map<string, [Entry, Entry][]>();
  for (const mirror of findMirrors(entries)) {
    const [sent, arrived] = mirror;
    sent.guess = { ...sent.guess, doubt: 'always' };
    const areNamed = sent.payeeKey !== undefined && arrived.payeeKey !== undefined;
    if (areNamed && sent.guess.reason === 'to_person' && arrived.guess.reason === 'from_person')
      addToGroup(byNames, `${sent.payeeKey} ${arrived.payeeKey}`, mirror);
  }
  for (const mirrors of byNames.values()) {
    const days = new Set(mirrors.map(([, arrived]) => arrived.day)).size;
    if (days < FEWEST_FOR_HABIT) continue;
    for (const entry of mirrors.flat()) entry.guess = verdict('transfer', 'pair', 'always');
  }
}
