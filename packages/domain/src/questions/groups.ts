import type { Month } from '../common/calendar';
import { medianOf } from '../common/median';
import type { Cents } from '../common/money';
import type { Ledger } from '../ledger/ledger';
import { linesOf, type Basis, type CountedLine } from '../rate/lines';
import { monthly } from '../rate/monthly';
import { monthTotals } from '../rate/totals';
import type { ContextId } from '../records/fields';
import type { Transaction } from '../records/transaction';
import { lessonKeyOf } from '../transactions/lessons';

/** A guess is worth a question once it could move a month's rate by a point. */
const POINT = 0.01;
/** One that is most likely spending is, only from this share of a usual month's income. */
const LARGE_SHARE = 0.05;
const USUAL_MONTHS = 12;

/** Guessed lines that one answer settles. */
export interface Group {
  /** The question is asked about this one. */
  largest: CountedLine;
  /** By month. */
  lines: (readonly CountedLine[])[];
  totalCents: Cents;
  isWorthAsking: boolean;
}

export const sizeOf = ({ homeCents }: CountedLine): Cents => Math.abs(homeCents ?? 0);

/** A split is the user's own word, and no answer could make a pending or excluded row count. */
export function openLineOf(transaction: Transaction, basis: Basis): CountedLine | undefined {
  if (!transaction.doubt || transaction.splits) return undefined;
  const [line] = linesOf(transaction, basis);
  return line && line.homeCents !== null && (line.notCounted ?? 'transfer') === 'transfer' ? line : undefined;
}

/** No lesson reaches a row that stays a transfer because of its pair, so it is asked about alone. */
export function groupKeyOf(transaction: Transaction): string {
  return transaction.reason === 'twin_recategorized' ? transaction.id : lessonKeyOf(transaction);
}

interface MonthGroup {
  largest: CountedLine;
  lines: CountedLine[];
  totalCents: Cents;
  isLikelySpent: boolean;
}

const monthGroups = monthly((rows, basis) => {
  const groups = new Map<string, MonthGroup>();
  for (const row of rows) {
    const line = openLineOf(row, basis);
    if (!line) continue;
    const key = groupKeyOf(row);
    let group = groups.get(key);
    if (!group) groups.set(key, (group = { largest: line, lines: [], totalCents: 0, isLikelySpent: true }));
    if (sizeOf(line) > sizeOf(group.largest)) group.largest = line;
    group.lines.push(line);
    group.totalCents += sizeOf(line);
    group.isLikelySpent &&= row.doubt === 'if_large';
  }
  return groups;
});

/** The median of the year that ends with a month, or early in a history, of its first year. */
function usualIncomeAt(ledger: Ledger, last: Month, context: ContextId | undefined): Cents {
  const months = ledger.months();
  const earlier = months.filter((month) => month <= last);
  const year = earlier.length >= USUAL_MONTHS ? earlier.slice(0, USUAL_MONTHS) : months.slice(-USUAL_MONTHS);
  const incomes = year.map((month) => monthTotals(ledger, month, context).incomeCents);
  return medianOf(incomes.filter((cents) => cents > 0));
}

/** An answer about what a person sent has also told that they are not the user, so what they get is spent. */
function isToSomeoneElse(ledger: Ledger, { reason, payeeKey, twinId }: Transaction): boolean {
  const lesson = reason === 'to_person' && !twinId ? ledger.get('lesson', `in ${payeeKey}`) : undefined;
  return lesson !== undefined && lesson.categoryId !== 'transfer';
}

/** The guessed lines of some months, which come oldest first, by `groupKeyOf`. */
export function groupsIn(ledger: Ledger, months: readonly Month[], context?: ContextId): Map<string, Group> {
  const usualIncome = usualIncomeAt(ledger, months[months.length - 1] ?? '', context);
  const groups = new Map<string, Group>();
  for (const month of months) {
    // A lean month's rate moves more easily, but one whose pay is still to come must not ask about cents.
    const { incomeCents } = monthTotals(ledger, month, context);
    const income = Math.min(Math.max(incomeCents, usualIncome / 2), usualIncome);
    for (const [key, { largest, lines, totalCents, isLikelySpent }] of monthGroups(ledger, month, context)) {
      let group = groups.get(key);
      if (!group) groups.set(key, (group = { largest, lines: [], totalCents: 0, isWorthAsking: false }));
      if (sizeOf(largest) > sizeOf(group.largest)) group.largest = largest;
      group.lines.push(lines);
      group.totalCents += totalCents;
      const leastCents = Math.max(isLikelySpent ? usualIncome * LARGE_SHARE : income * POINT, 1);
      group.isWorthAsking ||= totalCents >= leastCents && !isToSomeoneElse(ledger, largest.transaction);
    }
  }
  return groups;
}
