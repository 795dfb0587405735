import { dayNumber } from '../common/calendar';
import { kindOf } from '../transactions/categories';
import type { Cents } from '../common/money';
import type { Reason, Transaction } from '../records/transaction';

export interface Charge {
  transaction: Transaction;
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

export function isCharge({ payeeKey, amountCents, pending, categoryId, guess }: Transaction): boolean {
  const isSpent = amountCents > 0 && !pending && kindOf(categoryId) === 'expense';
  return isSpent && payeeKey !== undefined && !OWN_MONEY.has(guess.reason);
}

/** Oldest first. */
export function chargesOf(transactions: readonly Transaction[]): Charge[] {
  return transactions
    .map((transaction) => ({ transaction, day: dayNumber(transaction.date), cents: transaction.amountCents }))
    .sort((a, b) => a.day - b.day || a.cents - b.cents || (a.transaction.id < b.transaction.id ? -1 : 1));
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
