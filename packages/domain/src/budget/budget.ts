import { addMonths, firstDayOf, monthOf, type Day, type Month } from '../common/calendar';
import { EXPENSE_CATEGORY_IDS, type CategoryId } from '../transactions/categories';
import { convert } from '../common/exchange';
import type { Ledger } from '../ledger/ledger';
import { sumOf, type Cents } from '../common/money';
import { monthTotals } from '../rate/totals';
import type { BudgetLine } from '../records/planning';

/** Amounts are in the home currency. */
export interface BudgetRow {
  categoryId: CategoryId;
  /** Null when there is no plan; 0 is a plan to spend nothing. */
  plannedCents: Cents | null;
  /** The explanation's figure. Refunds can make it negative. */
  actualCents: Cents;
  /** Its part of the chart, from 0 to 1. A negative category has none. */
  share: number;
}

export interface Budget {
  /** Every expense category, the largest spending first. */
  rows: BudgetRow[];
  spendingCents: Cents;
  plannedCents: Cents | null;
}

export function budgetLineId(month: Month, categoryId: CategoryId): string {
  return `${month}:${categoryId}`;
}

export function planOf(ledger: Ledger, month: Month): BudgetLine[] {
  return EXPENSE_CATEGORY_IDS.flatMap((id) => ledger.get('budgetLine', budgetLineId(month, id)) ?? []);
}

export function budgetOf(ledger: Ledger, month: Month): Budget {
  const { byCategory, spendingCents } = monthTotals(ledger, month);
  const { homeCurrency } = ledger.profile;
  // A line stays in the currency that it was typed in, so changing the home currency back loses nothing.
  const planned = new Map(
    planOf(ledger, month).map(({ categoryId, plannedCents, currency }) => [
      categoryId,
      convert(plannedCents, currency, homeCurrency, firstDayOf(month), ledger.rates),
    ]),
  );
  const chartedCents = sumOf(EXPENSE_CATEGORY_IDS, (id) => Math.max(0, byCategory[id]));
  const rows = EXPENSE_CATEGORY_IDS.map((categoryId): BudgetRow => {
    const actualCents = byCategory[categoryId];
    const share = actualCents > 0 ? actualCents / chartedCents : 0;
    return { categoryId, plannedCents: planned.get(categoryId) ?? null, actualCents, share };
  }).sort((a, b) => b.actualCents - a.actualCents);
  const plannedCents = planned.size > 0 ? sumOf(planned.values(), (cents) => cents ?? 0) : null;
  return { rows, spendingCents, plannedCents };
}

/** What copying last month's plan would do to a month's. */
export function effectOfCopying(ledger: Ledger, month: Month): 'nothing' | 'adds' | 'replaces' {
  const differing = planOf(ledger, addMonths(month, -1))
    .map((last) => ({ last, own: ledger.get('budgetLine', budgetLineId(month, last.categoryId)) }))
    .filter(({ last, own }) => own?.plannedCents !== last.plannedCents || own.currency !== last.currency);
  if (differing.length === 0) return 'nothing';
  return differing.some(({ own }) => own) ? 'replaces' : 'adds';
}

/** Newest first: next month, to plan ahead, this one, the last, and any other with spending or a plan. */
export function budgetMonths(ledger: Ledger, today: Day): Month[] {
  const around = [1, 0, -1].map((offset) => addMonths(monthOf(today), offset));
  const withPlans = ledger.all('budgetLine').map(({ month }) => month);
  return [...new Set([...around, ...ledger.months(), ...withPlans])].sort().reverse();
}
