import { addToGroup } from '@savings-rate/domain/common/grouping';
import type { Transaction } from '@savings-rate/domain/records/transaction';
import { PURCHASE_REASONS } from '../rules/spending';
import type { WordedRow } from '../rules/wording';
import { lazily } from '../text/words';
import { compareText, isAtShop } from './row';

/** Days between deposits that are weekly, every two weeks or twice a month, and monthly. */
const PAY_GAPS = [
  [6, 8],
  [12, 18],
  [27, 34],
] as const;
const FEWEST_REGULAR_DEPOSITS = 3;
const LEAST_REGULAR_SHARE = 0.6;
const SMALLEST_PAY_CENTS = 150_00;

/** A row of spending. One that an earlier import settled need not be read again to serve as this. */
export type Purchase = Pick<
  Transaction,
  'accountId' | 'date' | 'amountCents' | 'description' | 'payeeKey' | 'guess'
>;

/** What all of one payee's rows show together. */
export interface PayeeHistory {
  readonly paysWages: boolean;
  readonly sendsRegularly: boolean;
  /** Other than as a refund at a till. */
  readonly sendsMoney: boolean;
  /** How often each sum was sent to it. */
  readonly timesSent: ReadonlyMap<number, number>;
  /** What was bought there, for a payee that has sent money too. */
  readonly largestPurchase: Purchase | undefined;
  /** Whether a purchase there had this amount, or this very text. */
  readonly hasBought: (amountOrText: number | string) => boolean;
}

function isRegular(deposits: readonly WordedRow[]): boolean {
  const days = deposits
    .flatMap(({ day, size }) => (size >= SMALLEST_PAY_CENTS ? day : []))
    .sort((a, b) => a - b);
  const gaps = days.slice(1).map((day, index) => day - (days[index] as number));
  const isRhythm = ([least, most]: (typeof PAY_GAPS)[number]): boolean =>
    gaps.filter((gap) => least <= gap && gap <= most).length >= gaps.length * LEAST_REGULAR_SHARE;
  return days.length >= FEWEST_REGULAR_DEPOSITS && PAY_GAPS.some(isRhythm);
}

const larger = (a: Purchase | undefined, b: Purchase): Purchase =>
  a && (a.amountCents - b.amountCents || compareText(a.description, b.description)) > 0 ? a : b;

function historyOf(rows: readonly WordedRow[], purchases: readonly Purchase[] = []): PayeeHistory {
  const arrivals = rows.filter(({ isOut }) => !isOut);
  const timesSent = new Map<number, number>();
  for (const { size, isOut } of rows) if (isOut) timesSent.set(size, (timesSent.get(size) ?? 0) + 1);
  const bought = lazily(
    () => new Set(purchases.flatMap(({ amountCents, description }) => [amountCents, description])),
  );
  return {
    paysWages: arrivals.some(({ wording }) => wording.categoryId === 'pay'),
    sendsRegularly: isRegular(arrivals.filter(({ wording }) => wording.strength === 'guessed')),
    sendsMoney: !arrivals.every(isAtShop),
    timesSent,
    largestPurchase: purchases.reduce<Purchase | undefined>(larger, undefined),
    hasBought: (amountOrText) => bought().has(amountOrText),
  };
}

/** With no name to go by, only the very same sum, sent the same way, shows a habit. */
export const historyKeyOf = ({ payeeKey, bank, wording }: WordedRow): string =>
  payeeKey ?? `~${wording.reason} ${bank.amountCents}`;

/** By `historyKeyOf`. */
export function payeeHistories(
  rows: readonly WordedRow[],
  settled: readonly Purchase[],
): Map<string, PayeeHistory> {
  const byPayee = new Map<string, WordedRow[]>();
  const bought = new Map<string | undefined, Purchase[]>();
  for (const { isOut, payeeKey } of rows) if (!isOut && payeeKey) bought.set(payeeKey, []);
  for (const purchase of settled) bought.get(purchase.payeeKey)?.push(purchase);
  for (const row of rows) {
    const { strength, categoryId, reason } = row.wording;
    const doubt = strength === 'guessed' ? 'always' : undefined;
    if (strength !== 'proven') addToGroup(byPayee, historyKeyOf(row), row);
    if (row.isOut && PURCHASE_REASONS.has(reason))
      bought.get(row.payeeKey)?.push({ guess: { categoryId, reason, doubt }, ...row.bank });
  }
  return new Map([...byPayee].map(([key, own]) => [key, historyOf(own, bought.get(key))]));
}
