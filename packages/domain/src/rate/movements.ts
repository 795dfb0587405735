import type { Cents } from '../common/money';
import type { Transaction } from '../records/transaction';
import { visitLines } from './lines';
import { monthly, type Monthly } from './monthly';

/** Anything smaller, pay aside, is neither a large bill nor an unusual payment in any household. */
const LEAST_NOTABLE_CENTS = 5000;

/** The counted part of one transaction. */
export interface Movement {
  transaction: Transaction;
  /** In the home currency, positive for money out. */
  cents: Cents;
}

/** Who paid or was paid. Rows that name no one go by their wording. */
export function partyOf({ payeeKey, payee }: Transaction): string {
  return payeeKey ?? payee;
}

/** A payment that counts in place of the purchases that we cannot see. */
export function standsForPurchases({ reason }: Transaction): boolean {
  return reason === 'unlinked_card' || reason === 'card_not_covered' || reason === 'left_out_account';
}

export function isPay({ transaction: { categoryId, reason }, cents }: Movement): boolean {
  return cents < 0 && (categoryId === 'pay' || reason === 'benefit');
}

/** A month's pay and its larger rows, newest first: all that regular and unusual rows are found among. */
export const movementsIn: Monthly<readonly Movement[]> = monthly((rows, basis) => {
  const movements: Movement[] = [];
  for (const transaction of rows) {
    if (transaction.amountCents > 0 && transaction.amountCents < LEAST_NOTABLE_CENTS) continue;
    const movement = { transaction, cents: 0 };
    visitLines(transaction, basis, (_, notCounted, homeCents) => {
      if (!notCounted) movement.cents += homeCents ?? 0;
    });
    if (Math.abs(movement.cents) >= LEAST_NOTABLE_CENTS || isPay(movement)) movements.push(movement);
  }
  return movements;
});
