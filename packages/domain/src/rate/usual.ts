import { addMonths, type Month } from '../common/calendar';
import { medianOf } from '../common/median';
import { roundedRatio, sumOf, type Cents } from '../common/money';
import type { Ledger } from '../ledger/ledger';
import { countedMonth, type Transaction } from '../records/transaction';
import { CATEGORY_IDS, type CategoryId } from '../transactions/categories';
import { basisOf } from './lines';
import { coveredMonths } from './mainAccounts';
import { isFinished, lacksDays, monthsSoFar, wholeMonths, type Viewpoint } from './months';
import { movementsIn, partyOf, standsForPurchases, type Movement } from './movements';
import { MONTHS_IN_YEAR } from './periods';
import { monthTotals, totalsOf, type Totals } from './totals';

const UNUSUAL_SHARE_OF_INCOME = 0.25;
/** A payment is monthly when half of the nearest months have one like it. Fewer than two cannot tell. */
const NEIGHBOURS_SEARCHED = 4;
const NEAREST_MONTHS = [-1, 1, -2, 2, -3, 3, -4, 4];
const FEWEST_NEIGHBOURS = 2;
const STEADY_SHARE_OF_MONTHS = 2 / 3;

export const isAlike = (cents: Cents, other: Cents): boolean => other >= cents / 2 && other <= cents * 2;

export interface UsualIncome {
  incomeCents: Cents;
  /** Most months bring about the same. */
  isSteady: boolean;
}

/** The median; but income that comes in lumps has no middle month, so there it is the mean. */
function usualIncomeIn(ledger: Ledger, months: readonly Month[], { context }: Viewpoint): UsualIncome {
  const incomes = months.map((month) => monthTotals(ledger, month, context).incomeCents);
  const median = medianOf(incomes);
  const isSteady =
    incomes.filter((cents) => isAlike(median, cents)).length >= incomes.length * STEADY_SHARE_OF_MONTHS;
  const total = sumOf(incomes, (cents) => cents);
  return { isSteady, incomeCents: isSteady ? median : roundedRatio(total, incomes.length) };
}

/** What "large" is measured against. It needs only the accounts that receive income, and is absent without them. */
export function usualIncome(ledger: Ledger, view: Viewpoint): UsualIncome | undefined {
  const months = coveredMonths(ledger, monthsSoFar(ledger, view).slice(0, MONTHS_IN_YEAR + 1), view);
  const usual = usualIncomeIn(ledger, months.slice(0, MONTHS_IN_YEAR), view);
  return usual.incomeCents > 0 ? usual : undefined;
}

export interface UnusualPayment extends Movement {
  /** The payment like it of about a year earlier. */
  yearBefore: Movement | undefined;
}

/** Payments of a quarter of a usual month's income or more that are not monthly, largest first. */
export function unusualPayments(ledger: Ledger, months: readonly Month[], view: Viewpoint): UnusualPayment[] {
  const least = (usualIncome(ledger, view)?.incomeCents ?? Infinity) * UNUSUAL_SHARE_OF_INCOME;

  function unusual({ transaction, cents }: Movement): UnusualPayment[] {
    const month = countedMonth(transaction);
    const account = ledger.get('account', transaction.accountId);
    const likeItIn = (some: Month, sign = 1): Movement | undefined =>
      movementsIn(ledger, some, view.context).find(
        (other) => partyOf(other.transaction) === partyOf(transaction) && isAlike(cents, other.cents * sign),
      );
    const neighbours = NEAREST_MONTHS.map((step) => addMonths(month, step))
      .filter((some) => isFinished(ledger, some, view) && account && !lacksDays(account, some, view.today))
      .slice(0, NEIGHBOURS_SEARCHED);
    const isMonthly = neighbours.filter((some) => likeItIn(some)).length * 2 >= neighbours.length;
    const cameBack = likeItIn(month, -1) !== undefined;
    if (neighbours.length < FEWEST_NEIGHBOURS || isMonthly || cameBack) return [];
    // Two cheques of a like size a year apart need not be for the same thing.
    const yearEarlier = transaction.payeeKey ? [-12, -11, -13] : [];
    const [yearBefore] = yearEarlier.flatMap((step) => likeItIn(addMonths(month, step)) ?? []);
    return [{ transaction, cents, yearBefore }];
  }

  return months
    .flatMap((month) => movementsIn(ledger, month, view.context))
    .filter(({ cents, transaction }) => cents >= least && !standsForPurchases(transaction))
    .flatMap(unusual)
    .sort((a, b) => b.cents - a.cents);
}

export interface UsualMonth extends UsualIncome {
  /** The whole months that it is drawn from, oldest first. */
  months: Month[];
  /** Their unusual payments, which are left aside. */
  unusual: Transaction[];
  spendingCents: Cents;
  keptCents: Cents;
  /** Each category's own median, so they need not add up to the spending. */
  byCategory: Readonly<Record<CategoryId, Cents>>;
}

/** The median of up to twelve whole months, net of refunds and with unusual payments aside. */
export function usualMonth(ledger: Ledger, view: Viewpoint): UsualMonth | undefined {
  const months = wholeMonths(ledger, view);
  if (months.length === 0) return undefined;
  const basis = basisOf(ledger, view.context);
  const unusual = unusualPayments(ledger, months, view).map(({ transaction }) => transaction);
  const samples = months.map((month) => {
    const oneOffs = unusual.filter((row) => countedMonth(row) === month);
    return { all: monthTotals(ledger, month, view.context), aside: totalsOf(oneOffs, basis) };
  });
  const medianBy = (centsOf: (totals: Totals) => Cents): Cents =>
    medianOf(samples.map(({ all, aside }) => centsOf(all) - centsOf(aside)));
  const income = usualIncomeIn(ledger, months, view);
  const spendingCents = medianBy((totals) => totals.spendingCents);
  const byCategory = {} as Record<CategoryId, Cents>;
  for (const id of CATEGORY_IDS) byCategory[id] = medianBy((totals) => totals.byCategory[id]);
  return {
    ...income,
    months,
    unusual,
    spendingCents,
    keptCents: income.incomeCents - spendingCents,
    byCategory,
  };
}
