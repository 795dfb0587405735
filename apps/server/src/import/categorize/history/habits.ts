import { monthOf, type Month } from '@savings-rate/domain/common/calendar';
import { addToGroup } from '@savings-rate/domain/common/grouping';
import { isDirectDebit, isUnrecognised, says, sizeOf, verdict, type Entry } from '../entry';
import { couldBeRent, isChosenSum, isOddSum } from '../place/sums';
import { couldBeSaving, doubtOfDebit } from './unknownDebits';

/** Amounts to one person within this ratio of each other are the same habit. */
const HABIT_RATIO = 1.25;

/** A payment to a person is no longer one-off once that person has had another like it. */
function clearHabits(payments: readonly Entry[], ratio: number): void {
  const bySize = payments.toSorted((a, b) => sizeOf(a) - sizeOf(b));
  for (const [index, entry] of bySize.entries()) {
    const previous = bySize[index - 1];
    if (!previous || sizeOf(entry) > sizeOf(previous) * ratio) continue;
    for (const habit of [entry, previous]) habit.guess = verdict(habit.guess.categoryId, habit.guess.reason);
  }
}

const monthsOf = (rows: readonly Entry[]): Set<Month> => new Set(rows.map(({ row }) => monthOf(row.date)));

/** The months in which a row says that it pays the rent or the mortgage. */
export function findHousedMonths(entries: readonly Entry[]): Set<Month> {
  const isHome = (entry: Entry): boolean =>
    entry.isOut && entry.guess.categoryId === 'housing' && !isUnrecognised(entry);
  const isLarge = (entry: Entry): boolean => says(entry, 'mortgage') || couldBeRent(entry);
  return monthsOf(entries.filter((entry) => isHome(entry) && isLarge(entry)));
}

/** The same large sum at the turn of each month, when nothing else pays for a home. */
function isRent(series: readonly Entry[], housed: ReadonlySet<Month>): boolean {
  if (!series.every(couldBeRent)) return false;
  const months = [...monthsOf(series)];
  return months.length > 1 && !months.every((month) => housed.has(month));
}

function isUnexplained(entry: Entry): boolean {
  const { reason } = entry.guess;
  return isDirectDebit(entry) && (reason === 'to_person' || reason === 'cheque' || couldBeSaving(entry));
}

/** Card bills differ each month and come to the cent; money put aside does neither. */
function isCardSeries(transfers: readonly Entry[]): boolean {
  const isBill = (entry: Entry): boolean =>
    entry.isOut && entry.guess.doubt !== undefined && entry.text.accountDigits.length > 0 && isOddSum(entry);
  return (
    transfers.length > 1 &&
    transfers.every(isBill) &&
    new Set(transfers.map(sizeOf)).size > 1 &&
    monthsOf(transfers).size === transfers.length &&
    !transfers.some((entry) => says(entry, 'account'))
  );
}

/** Settles the money out among one payee's rows, or among all the rows that name no one. */
export function settleMoneyOut(rows: readonly Entry[], isNamed: boolean, housed: ReadonlySet<Month>): void {
  // With no name to go by, only the very same amount shows a habit.
  clearHabits(
    rows.filter(({ guess, isOut }) => isOut && guess.doubt === 'if_large'),
    isNamed ? HABIT_RATIO : 1,
  );

  const transfers = rows.filter(({ guess }) => guess.reason === 'bank_transfer');
  if (isNamed && isCardSeries(transfers))
    for (const entry of transfers) entry.guess = verdict('debt', 'unlinked_card', 'always');

  const debits = rows.filter(isUnexplained);
  const isBilled = isNamed && debits.some(isOddSum);
  const isHabit = isNamed && debits.length > 1 && debits.every(isChosenSum);
  const bySize = new Map<number, Entry[]>();
  for (const entry of debits) addToGroup(bySize, sizeOf(entry), entry);
  for (const series of bySize.values()) {
    const isHousing = isRent(series, housed);
    for (const entry of series) {
      const { guess } = entry;
      if (guess.reason === 'to_person' || guess.reason === 'cheque') {
        if (isHousing) entry.guess = { ...guess, categoryId: 'housing' };
      } else if (!isHousing && (!isBilled || series.length > 1) && !guess.doubt) {
        const doubt = doubtOfDebit(entry, isHabit || series.length > 1);
        entry.guess = verdict(guess.categoryId, guess.reason, doubt);
      }
    }
  }
}
