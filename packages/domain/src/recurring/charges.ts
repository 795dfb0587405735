import { dayNumber, type Day } from '../common/calendar';
import { kindOf } from '../transactions/categories';
import type { Cents } from '../common/money';
import type { Reason, Transaction } from '../records/transaction';

export interface Charge {
  transaction: Transaction;
  date: Day;
  /** The date as a number, for arithmetic. */
  day: number;
  cents: Cents;
}

/** They count as spending, yet they only move the user's own money. */
const OWN_MONEY: ReadonlySet<Reason> = new Set([
  'unlinked_card',
  'card_not_covered',
  'left_out_account',
  'cash',
]);

const PRICE_TOLERANCE = 0.1;

/** The same for all the charges of one payee, on any account. Undefined for a row that is no charge. */
export function chargeGroupOf(transaction: Transaction): string | undefined {
  const { payeeKey, currency, amountCents, pending, categoryId, guess } = transaction;
  const isCharge = amountCents > 0 && !pending && kindOf(categoryId) === 'expense';
  return isCharge && payeeKey && !OWN_MONEY.has(guess.reason) ? currency + payeeKey : undefined;
}

/** Oldest first. */
export function chargesOf(transactions: readonly Transaction[]): Charge[] {
  return transactions
    .map((transaction): Charge => {
      const { date, amountCents } = transaction;
      return { transaction, date, day: dayNumber(date), cents: amountCents };
    })
    .sort((a, b) => a.day - b.day || (a.transaction.id < b.transaction.id ? -1 : 1));
}

function firstOnOrAfter(charges: readonly Charge[], day: number): number {
  let low = 0;
  let high = charges.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((charges[middle] as Charge).day < day) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The charges from one day to another, both included, out of a list that is oldest first. */
export function chargesBetween(charges: readonly Charge[], from: number, to: number): Charge[] {
  return charges.slice(firstOnOrAfter(charges, from), firstOnOrAfter(charges, to + 1));
}

/** Each amount is within 10% of their average. */
export function areSteady(amounts: readonly Cents[]): boolean {
  const total = amounts.reduce((sum, cents) => sum + cents, 0);
  return amounts.every((cents) => Math.abs(cents * amounts.length - total) <= total * PRICE_TOLERANCE);
}
