import { CATEGORY_IDS, type CategoryId } from '../transactions/categories';
import { roundedRatio, sumOf, type Cents } from '../common/money';
import type { Ledger } from '../ledger/ledger';
import type { ContextId } from '../records/fields';
import type { Transaction } from '../records/transaction';
import { placeOfCategory, visitLines, type Basis, type LineVisitor } from './lines';
import { monthly, type Monthly } from './monthly';
import { monthsOf, type Period } from './periods';

/** In the home currency. */
export interface Totals {
  incomeCents: Cents;
  spendingCents: Cents;
  /** In percent, with one decimal. Null without income. */
  rate: number | null;
  /** What came in, for an income category, and what went out, for the others. Refunds can make it negative. */
  byCategory: Readonly<Record<CategoryId, Cents>>;
}

/** A share of an income in percent, or a change in points: rounded once, to one decimal. */
export function pointsOf(cents: Cents, incomeCents: Cents): number {
  return roundedRatio(cents * 1000, incomeCents) / 10;
}

export function rateOf(incomeCents: Cents, spendingCents: Cents): number | null {
  return incomeCents > 0 ? pointsOf(incomeCents - spendingCents, incomeCents) : null;
}

/** Past ±100%, a rate says more about how little came in than about what was kept. Speak in dollars. */
export function isAbsurd(rate: number | null): boolean {
  return rate === null || Math.abs(rate) > 100;
}

/** The difference between two figures as they are shown, without a float's noise. */
export function pointsBetween(from: number, to: number): number {
  return Math.round((to - from) * 10) / 10 || 0;
}

const SLOT_OF = new Map(CATEGORY_IDS.map((id, slot) => [id, slot]));

function totalsFrom(centsOf: (categoryId: CategoryId, slot: number) => Cents): Totals {
  const byCategory = {} as Record<CategoryId, Cents>;
  let incomeCents = 0;
  let spendingCents = 0;
  for (const [id, slot] of SLOT_OF) {
    byCategory[id] = centsOf(id, slot);
    if (placeOfCategory(id) === 'income') incomeCents += byCategory[id];
    else spendingCents += byCategory[id];
  }
  return { incomeCents, spendingCents, rate: rateOf(incomeCents, spendingCents), byCategory };
}

export function totalsOf(rows: Iterable<Transaction>, basis: Basis): Totals {
  const moneyOut = new Float64Array(CATEGORY_IDS.length);
  const add: LineVisitor = (categoryId, notCounted, homeCents) => {
    if (notCounted) return;
    const slot = SLOT_OF.get(categoryId) ?? 0;
    moneyOut[slot] = (moneyOut[slot] ?? 0) + (homeCents ?? 0);
  };
  for (const row of rows) visitLines(row, basis, add);
  return totalsFrom((id, slot) => {
    const cents = moneyOut[slot] ?? 0;
    return placeOfCategory(id) === 'income' ? 0 - cents : cents;
  });
}

export const monthTotals: Monthly<Totals> = monthly(totalsOf);

/** Several months divide their sums. Their rates are never averaged. */
export function sumOfTotals(all: readonly Totals[]): Totals {
  return totalsFrom((id) => sumOf(all, ({ byCategory }) => byCategory[id]));
}

export function periodTotals(ledger: Ledger, period: Period, context?: ContextId): Totals {
  return sumOfTotals(monthsOf(period).map((month) => monthTotals(ledger, month, context)));
}

export function keptOf({ incomeCents, spendingCents }: Totals): Cents {
  return incomeCents - spendingCents;
}
