import type { Reason } from '@savings-rate/domain/records/transaction';
import { says, type Entry } from './entry';
import { fold } from './text/words';

/** Rows whose other words are a branch, a place or a number, and never a counterparty. */
const NAMELESS = new Set<Reason>(['cash', 'cheque', 'deposit']);
/** Rows between the user and the bank, which the bank's wording names best. */
const WITH_THE_BANK = new Set<Reason>(['fee', 'interest', 'reward', 'card_payment_received']);
/** One institution can hold the user's card, loan and savings, and a lesson on one says nothing of the others. */
const PRODUCTS: Partial<Record<Reason, string>> = {
  unlinked_card: 'card',
  loan_payment: 'loan',
  own_savings: 'savings',
};
/** The rest of such a row is the machine's number and street. */
const MACHINE = /\bA[TB]M\b/i;
const NAMES_ACCOUNT = new Set<Reason>([
  'unlinked_card',
  'loan_payment',
  'bank_transfer',
  'own_savings',
  'borrowing',
]);

function isWithTheBank(entry: Entry): boolean {
  const { guess, text } = entry;
  if (text.isKnownName && !text.trade && guess.reason !== 'card_payment_received') return false;
  return (
    WITH_THE_BANK.has(guess.reason) ||
    (guess.reason === 'refund' && guess.categoryId === 'bills' && says(entry, 'fee'))
  );
}

/** The counterparty in a form that stays the same from row to row. Call it on the first guess. */
export function payeeKeyOf(entry: Entry): string | undefined {
  const { text, guess, isOut } = entry;
  if (NAMELESS.has(guess.reason)) return undefined;
  if (isWithTheBank(entry)) return fold(text.label).toLowerCase() || undefined;

  const name = text.nameKey;
  if (NAMES_ACCOUNT.has(guess.reason)) {
    // Beside a name, a masked number is as likely a reference that changes each time.
    const digits = text.isKnownName && !says(entry, 'bank') ? [] : text.accountDigits;
    return [name, PRODUCTS[guess.reason], ...digits].filter(Boolean).join(' ') || undefined;
  }
  if (name) return name;
  // Emptying a wallet is one thing each time, but each payment from it goes to someone else.
  const isOneSource = guess.reason === 'pay' || (!isOut && says(entry, 'wallet'));
  return isOneSource ? fold(text.label).toLowerCase() : undefined;
}

/** The counterparty for people to read. Call it on the first guess. */
export function payeeOf(entry: Entry): string {
  const { text, guess } = entry;
  if (guess.reason === 'cheque')
    return [text.label, /\d{1,6}\b/.exec(entry.row.description)].join(' ').trim();
  const machine = NAMELESS.has(guess.reason) ? MACHINE.exec(entry.row.description)?.[0] : undefined;
  if (machine) return `${machine.toUpperCase()} ${entry.isOut ? 'Withdrawal' : 'Deposit'}`;
  if (NAMELESS.has(guess.reason) || isWithTheBank(entry)) return text.label;
  // "Canada" alone does not say which benefit it is.
  const saysTooLittle = text.isGenericName || (text.isAmbiguousName && says(entry, 'government'));
  return saysTooLittle ? text.label : text.name;
}
