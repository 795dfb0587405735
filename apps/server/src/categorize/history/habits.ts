import { dayOfMonth, monthOf } from '@savings-rate/domain/calendar';
import { addToGroup } from '@savings-rate/domain/grouping';
import type { Account } from '@savings-rate/domain/records/banking';
import { isAtShop, isUnrecognised, says, sizeOf, verdict, type Entry } from '../entry';

/** Amounts to one person within this ratio of each other are the same habit. */
const HABIT_RATIO = 1.25;
const SMALLEST_RENT_CENTS = 600_00;
const RENT_DAYS = { from: 28, until: 3 };

/** A payment to a person is no longer one-off once that person has had another like it. */
function clearHabits(payments: readonly Entry[], ratio: number): void {
  const bySize = payments.toSorted((a, b) => sizeOf(a) - sizeOf(b));
  for (const [index, entry] of bySize.entries()) {
    const previous = bySize[index - 1];
    if (!previous || sizeOf(entry) > sizeOf(previous) * ratio) continue;
    for (const habit of [entry, previous]) habit.guess = verdict(habit.guess.categoryId, habit.guess.reason);
  }
}

function isUnexplained(entry: Entry): boolean {
  const { guess, account, isOut } = entry;
  const isUnknown = isUnrecognised(entry) || guess.reason === 'to_person' || guess.reason === 'cheque';
  return isOut && isUnknown && account.type !== 'credit' && !isAtShop(entry);
}

/** The same large sum at the turn of every month. */
function isRent(series: readonly Entry[]): boolean {
  const isDue = (entry: Entry): boolean => {
    const day = dayOfMonth(entry.row.date);
    return sizeOf(entry) >= SMALLEST_RENT_CENTS && (day >= RENT_DAYS.from || day <= RENT_DAYS.until);
  };
  return series.every(isDue) && new Set(series.map(({ row }) => monthOf(row.date))).size > 1;
}

/** Whole dollars, again and again, to a name that we do not know: banks have many short words for saving. */
function couldBeSaving(entry: Entry): boolean {
  return isUnrecognised(entry) && sizeOf(entry) % 100 === 0 && !says(entry, 'payment', 'company', 'benefit');
}

/** Settles the money out among one payee's rows, or among all the rows that name no one. */
export function settleMoneyOut(rows: readonly Entry[], isNamed: boolean): void {
  if (rows.length < 2) return;
  // With no name to go by, only the very same amount shows a habit.
  clearHabits(
    rows.filter(({ guess, isOut }) => isOut && guess.doubt === 'if_large'),
    isNamed ? HABIT_RATIO : 1,
  );

  const bySize = new Map<number, Entry[]>();
  for (const entry of rows) if (isUnexplained(entry)) addToGroup(bySize, sizeOf(entry), entry);
  for (const series of bySize.values()) {
    if (series.length < 2) continue;
    const isHousing = isRent(series);
    for (const entry of series) {
      if (!isHousing && couldBeSaving(entry)) entry.guess = { ...entry.guess, doubt: 'always' };
      if (isHousing && !isUnrecognised(entry)) entry.guess = { ...entry.guess, categoryId: 'housing' };
    }
  }
}

/**
 * Spouses who send each other money show a different name on each side, so their rows do not pair. The same
 * sum reaching another linked account that very day is reason to ask.
 */
export function doubtLookalikes(entries: readonly Entry[]): void {
  const arrivedIn = new Map<string, Set<Account>>();
  const keyOf = (entry: Entry): string => `${entry.day} ${sizeOf(entry)}`;
  for (const entry of entries) {
    if (entry.guess.reason !== 'from_person') continue;
    arrivedIn.set(keyOf(entry), (arrivedIn.get(keyOf(entry)) ?? new Set<Account>()).add(entry.account));
  }
  for (const entry of arrivedIn.size > 0 ? entries : []) {
    if (entry.guess.reason !== 'to_person') continue;
    const isMirrored = [...(arrivedIn.get(keyOf(entry)) ?? [])].some((account) => account !== entry.account);
    if (isMirrored) entry.guess = { ...entry.guess, doubt: 'always' };
  }
}
