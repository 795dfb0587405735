import { kindOf } from '@savings-rate/domain/categories';
import type { Account } from '@savings-rate/domain/records/banking';
import type { Verdict } from '@savings-rate/domain/records/transaction';
import { eachInTurns } from '../turns';
import { addTo, inFixedOrder, isAtShop, namesTrade, says, sizeOf, verdict, type Entry } from './entry';
import { moneyBack } from './place/spending';

/** Days between deposits that are weekly, every two weeks or twice a month, and monthly. */
const PAY_GAPS = [
  [6, 8],
  [12, 18],
  [27, 34],
] as const;
const FEWEST_REGULAR_DEPOSITS = 3;
const LEAST_REGULAR_SHARE = 0.6;
const SMALLEST_PAY_CENTS = 150_00;
/** Amounts within this ratio of each other are the same habit. */
const HABIT_RATIO = 1.25;
const PAY_RATIO = 2;

function isRegular(deposits: readonly Entry[], fewest: number): boolean {
  if (deposits.length < fewest) return false;
  const steps = deposits.slice(1).map((entry, index) => {
    const previous = deposits[index] ?? entry;
    const sizes = [sizeOf(entry), sizeOf(previous)];
    const isAlike =
      Math.max(...sizes) <= Math.min(...sizes) * PAY_RATIO && Math.min(...sizes) >= SMALLEST_PAY_CENTS;
    return isAlike ? entry.day - previous.day : 0;
  });
  return PAY_GAPS.some(
    ([least, most]) =>
      steps.filter((gap) => least <= gap && gap <= most).length >= steps.length * LEAST_REGULAR_SHARE,
  );
}

/** What one payee has been paid. */
interface Purchases {
  latest: Entry;
  sizes: Set<number>;
  count: number;
  largestCents: number;
  totalCents: number;
}

function purchasesAmong(entries: readonly Entry[]): Purchases | undefined {
  let purchases: Purchases | undefined;
  for (const entry of entries) {
    if (!entry.isOut || kindOf(entry.guess.categoryId) !== 'expense') continue;
    purchases ??= { latest: entry, sizes: new Set(), count: 0, largestCents: 0, totalCents: 0 };
    if (inFixedOrder(entry, purchases.latest) > 0) purchases.latest = entry;
    purchases.sizes.add(sizeOf(entry));
    purchases.count += 1;
    purchases.largestCents = Math.max(purchases.largestCents, sizeOf(entry));
    purchases.totalCents += sizeOf(entry);
  }
  return purchases;
}

function guessUnknownSender(entry: Entry, purchases: Purchases | undefined, isPaid: boolean): Verdict {
  const { text } = entry;
  const isDeposit = says(entry, 'directDeposit', 'deposit', 'cashOut') && !says(entry, 'purchase');
  if (purchases) {
    const fits = isDeposit ? purchases.sizes.has(sizeOf(entry)) : sizeOf(entry) <= purchases.totalCents;
    if (isPaid && !fits) return entry.guess;
    return verdict(purchases.latest.guess.categoryId, 'refund', fits && !isPaid ? undefined : 'always');
  }
  if (says(entry, 'directDeposit')) return verdict('pay', 'pay', isPaid ? undefined : 'always');
  const isShop =
    isAtShop(entry) || (text.isKnownName && namesTrade(text) && text.trade?.categoryId !== 'housing');
  return isShop && !isDeposit && !isPaid ? moneyBack(entry, 'refund', 'always') : entry.guess;
}

function settleMoneyIn(arrivals: readonly Entry[], purchases: Purchases | undefined): void {
  const unknown = arrivals.filter(({ guess }) => guess.reason === 'unknown_sender').sort(inFixedOrder);
  const isDirect = unknown.every((entry) => says(entry, 'directDeposit'));
  const isRegularPay = isRegular(unknown, isDirect ? 2 : FEWEST_REGULAR_DEPOSITS);
  const isPaid =
    arrivals.some(({ guess }) => guess.reason === 'pay') ||
    (isDirect && unknown.length >= FEWEST_REGULAR_DEPOSITS);
  const repaid = arrivals.filter(
    (entry) => entry.guess.reason === 'reimbursement' && !says(entry, 'reimbursement', 'claim'),
  );
  // An insurer that sends the same sum again and again is paying an annuity or a benefit.
  const isAnnuity = new Set(repaid.map(sizeOf)).size === 1 && isRegular(repaid.sort(inFixedOrder), 2);

  for (const entry of arrivals) {
    const { reason } = entry.guess;
    if (reason === 'unknown_sender') {
      entry.guess = isRegularPay
        ? verdict('pay', 'regular_deposit')
        : guessUnknownSender(entry, purchases, isPaid);
    } else if (reason === 'reimbursement' && isAnnuity && !says(entry, 'reimbursement', 'claim')) {
      entry.guess = verdict('other_income', 'benefit', 'always');
    } else if (purchases && isRefundOf(entry, purchases, arrivals.length)) {
      const doubt = reason === 'refund' ? entry.guess.doubt : undefined;
      entry.guess = verdict(purchases.latest.guess.categoryId, 'refund', doubt);
    }
  }
}

function isRefundOf(entry: Entry, purchases: Purchases, arrivalCount: number): boolean {
  const { reason } = entry.guess;
  if (reason === 'refund' || reason === 'default') return true;
  // A platform both sells and pays out.
  if (
    reason !== 'pay' ||
    !says(entry, 'platform') ||
    says(entry, 'cashOut', 'payroll', 'directDeposit', 'transfer')
  )
    return false;
  const isCustomer = arrivalCount < purchases.count && sizeOf(entry) <= purchases.largestCents;
  return purchases.sizes.has(sizeOf(entry)) || (isCustomer && !says(entry, 'deposit', 'payment'));
}

/** A payment to a person is no longer one-off once that person has had another like it. */
function settleHabits(payments: readonly Entry[], ratio: number): void {
  const bySize = payments.toSorted((a, b) => sizeOf(a) - sizeOf(b));
  for (const [index, entry] of bySize.entries()) {
    const previous = bySize[index - 1];
    if (!previous || sizeOf(entry) > sizeOf(previous) * ratio) continue;
    for (const habit of [entry, previous]) habit.guess = verdict(habit.guess.categoryId, habit.guess.reason);
  }
}

/**
 * Spouses who send each other money show a different name on each side, so their rows do not pair. The same
 * sum reaching another linked account that very day is reason to ask.
 */
function doubtLookalikes(entries: readonly Entry[]): void {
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

/** Improves guesses by each payee's other rows: its rhythm, and what was bought there. */
export async function learnFromHistory(entries: readonly Entry[]): Promise<void> {
  const byPayee = new Map<string | undefined, Entry[]>();
  await eachInTurns(entries, (entry) => {
    if (!entry.twin) addTo(byPayee, entry.payeeKey, entry);
  });
  await eachInTurns(byPayee, ([payeeKey, rows]) => {
    const payments = rows.filter(({ guess }) => guess.doubt === 'if_large');
    // With no name to go by, only the very same amount shows a habit.
    if (payments.length > 1) settleHabits(payments, payeeKey === undefined ? 1 : HABIT_RATIO);
    const arrivals = rows.filter(({ isOut }) => !isOut);
    if (payeeKey !== undefined && arrivals.length > 0) settleMoneyIn(arrivals, purchasesAmong(rows));
  });
  doubtLookalikes(entries);
}
