import { kindOf } from '@savings-rate/domain/transactions/categories';
import type { Verdict } from '@savings-rate/domain/records/transaction';
import { addToGroup } from '@savings-rate/domain/common/grouping';
import {
  inFixedOrder,
  isAtShop,
  isDirectDebit,
  namesTrade,
  says,
  sizeOf,
  verdict,
  type Entry,
} from '../entry';
import { namesAccount } from '../place/signs';
import { moneyBack } from '../place/spending';
import { isChosenSum, isOddSum } from '../place/sums';

/** Days between deposits that are weekly, every two weeks or twice a month, and monthly. */
const PAY_GAPS = [
  [6, 8],
  [12, 18],
  [27, 34],
] as const;
const FEWEST_REGULAR_DEPOSITS = 3;
const LEAST_REGULAR_SHARE = 0.6;
const SMALLEST_PAY_CENTS = 150_00;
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
  // A shop refunds to the card, and pays its staff through the clearing house.
  const couldBePay =
    says(entry, 'noise', 'payment') &&
    sizeOf(entry) >= SMALLEST_PAY_CENTS &&
    text.trade?.categoryId !== 'bills';
  const isShop =
    isAtShop(entry) ||
    (!couldBePay && text.isKnownName && namesTrade(text) && text.trade?.categoryId !== 'housing');
  // A dentist or a health plan pays back more often than it employs without saying so.
  const isHealth = namesTrade(text) && text.trade?.categoryId === 'health' && !text.isKnownName;
  return ((isShop && !isDeposit) || isHealth) && !isPaid ? moneyBack(entry, 'refund', 'always') : entry.guess;
}

/** An employer may be called like a broker or a lender, and a platform may call its payouts transfers. */
function couldBeWages(entry: Entry): boolean {
  const { reason, doubt } = entry.guess;
  if (reason === 'unknown_sender') return true;
  const isOwnMoney = reason === 'own_savings' || reason === 'borrowing' || reason === 'bank_transfer';
  return (
    isOwnMoney && doubt !== undefined && entry.text.hasOwnWords && isOddSum(entry) && !namesAccount(entry)
  );
}

/** Money that an employer takes out again lowers pay, unless it went over the employer's till. */
function takePayBack(rows: readonly Entry[]): void {
  for (const entry of rows) {
    const isTaken = isDirectDebit(entry) && !says(entry, 'fee');
    if (isTaken && says(entry, 'payroll', 'directDeposit', 'undone', 'claim'))
      entry.guess = verdict('pay', 'returned_payment');
  }
}

/** Settles the money in among one payee's rows, by its rhythm and by what was bought there. */
export function settleMoneyIn(rows: readonly Entry[]): void {
  const arrivals = rows.filter(({ isOut }) => !isOut);
  if (arrivals.length === 0) return;
  if (arrivals.some(({ guess }) => guess.reason === 'pay')) takePayBack(rows);
  const purchases = purchasesAmong(rows);
  const unknown = arrivals.filter(couldBeWages).sort(inFixedOrder);
  const isDirect = unknown.every((entry) => says(entry, 'directDeposit'));
  const isRegularPay = isRegular(unknown, isDirect ? 2 : FEWEST_REGULAR_DEPOSITS);
  // Pay comes to the cent; round sums may be the user's own, from a bank or a fund that we do not know.
  const isRound = unknown.every(isChosenSum);
  const isPaid =
    arrivals.some(({ guess }) => guess.reason === 'pay') ||
    (isDirect && unknown.length >= FEWEST_REGULAR_DEPOSITS);
  const repaid = arrivals.filter(
    (entry) => entry.guess.reason === 'reimbursement' && !says(entry, 'reimbursement', 'claim', 'healthPlan'),
  );
  // An insurer that sends the same sum again and again is paying an annuity or a benefit.
  const isAnnuity = new Set(repaid.map(sizeOf)).size === 1 && isRegular(repaid.sort(inFixedOrder), 2);

  for (const entry of arrivals) {
    const { reason } = entry.guess;
    if (reason === 'unknown_sender') {
      if (isRegularPay) entry.guess = verdict('pay', 'regular_deposit', isRound ? 'always' : undefined);
      else entry.guess = guessUnknownSender(entry, purchases, isPaid);
    } else if (isRegularPay && couldBeWages(entry)) {
      entry.guess = verdict('pay', 'regular_deposit', 'always');
    } else if (reason === 'reimbursement' && isAnnuity && !says(entry, 'reimbursement', 'claim')) {
      entry.guess = verdict('other_income', 'benefit', 'always');
    } else if (purchases && isRefundOf(entry, purchases, arrivals.length)) {
      const doubt = reason === 'refund' ? entry.guess.doubt : undefined;
      entry.guess = verdict(purchases.latest.guess.categoryId, 'refund', doubt);
    } else if (reason === 'refund' && isFromStranger(entry))
      entry.guess = { doubt: 'if_large', ...entry.guess };
  }
}

/** With no purchase in sight, an unknown name's "refund" may be of tax, or a loan passed on by a school. */
function isFromStranger(entry: Entry): boolean {
  const { account, text } = entry;
  const isNamed = text.hasOwnWords && !text.isKnownName && !namesTrade(text);
  return (
    isNamed && account.type !== 'credit' && !isAtShop(entry) && !says(entry, 'fee', 'insurance', 'mortgage')
  );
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
  const isCustomer =
    (arrivalCount < purchases.count || isAtShop(entry)) && sizeOf(entry) <= purchases.largestCents;
  return purchases.sizes.has(sizeOf(entry)) || (isCustomer && !says(entry, 'deposit', 'payment'));
}

/** A credit worded just like a charge on the same card is its refund, whatever the merchant is called. */
export function findCardRefunds(entries: readonly Entry[]): void {
  const isNamedOnCard = ({ account, text, twin }: Entry): boolean =>
    account.type === 'credit' && !text.isGenericName && !twin;
  const onCards = entries.filter(isNamedOnCard);
  const keyOf = ({ account, row }: Entry): string => `${account.id} ${row.description}`;
  const credits = new Map<string, Entry[]>();
  for (const entry of onCards) {
    const { reason } = entry.guess;
    if (reason === 'card_payment_received' || reason === 'reward') addToGroup(credits, keyOf(entry), entry);
  }
  for (const charge of credits.size > 0 ? onCards : []) {
    if (!charge.isOut || kindOf(charge.guess.categoryId) !== 'expense' || says(charge, 'bank')) continue;
    for (const credit of credits.get(keyOf(charge)) ?? []) {
      credit.guess = verdict(charge.guess.categoryId, 'refund');
      credit.payeeKey = charge.payeeKey;
    }
    credits.delete(keyOf(charge));
  }
}
