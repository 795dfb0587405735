import type { Cue } from './text/lexicon';
import type { Text } from './text/read';
import { STRENGTH } from './text/trade';
import { keyOf } from './text/words';

/** A row as its bank gives it. The payee depends on nothing that is guessed about it. */
interface Said {
  description: string;
  isOut: boolean;
  /** The text's cues and those of the bank's type of row. */
  cues: readonly Cue[];
}

export interface Payee {
  /** The counterparty for people to read, or else what the bank calls the row. */
  payee: string;
  /** The same from row to row. Wording that names no one has none. */
  payeeKey: string | undefined;
}

/** One institution can hold the user's card, loan and savings, and a lesson on one says nothing of the others. */
const PRODUCTS: readonly [string, Cue[]][] = [
  ['loan', ['loan', 'mortgage']],
  ['line', ['lineOfCredit']],
  ['savings', ['savings', 'investments', 'retirement']],
  ['card', ['creditCard', 'card', 'payment']],
];

export function findPayee(text: Text, { description, isOut, cues }: Said): Payee {
  const says = (...wanted: Cue[]): boolean => wanted.some((cue) => cues.includes(cue));
  const { label, isKnownName, isGenericName } = text;

  const namesFirm =
    isKnownName ||
    (text.trade?.strength ?? 0) >= STRENGTH.laterTrade ||
    (text.hasOwnWords && says('payroll', 'bonus', 'peer'));
  const isWithTheBank =
    !namesFirm && (says('fee') || (says('interest', 'reward') && !says('purchase') && !text.looksLikeShop));
  // Emptying a wallet is one thing each time, but each payment from it goes to someone else.
  const isFromWallet = !isOut && !text.name && says('wallet');
  if (isWithTheBank || isFromWallet) return { payee: label, payeeKey: keyOf(label).toLowerCase() };

  // The other words of a row of cash are a branch or a street.
  if (says('cash') && !says('purchase', 'transfer', 'payroll')) {
    const machine = /\bA[TB]M\b/i.exec(description)?.[0].toUpperCase();
    return { payee: machine ? `${machine} ${isOut ? 'Withdrawal' : 'Deposit'}` : label, payeeKey: undefined };
  }
  if (isGenericName && says('cheque', 'thanks')) {
    const number = isOut ? /(?<!\/)\b\d{1,6}\b(?!\/)/.exec(description) : null;
    return { payee: [label, number].join(' ').trim(), payeeKey: undefined };
  }

  const isInstitution = isKnownName && says('bank', 'issuer', 'storeCard') && !says('purchase');
  const product = isInstitution ? PRODUCTS.find(([, words]) => says(...words))?.[0] : undefined;
  // Beside a name, a masked number is as likely a reference that changes each time.
  const namesAccount = isGenericName ? !says('wallet', 'peer', 'deposit') || says('transfer') : says('bank');
  const digits = namesAccount ? text.accountDigits : [];
  // "Canada" alone does not say which benefit it is.
  const saysTooLittle = isGenericName || (text.name === 'Canada' && says('government'));
  return {
    payee: saysTooLittle ? label : text.name,
    payeeKey: [text.nameKey, product, ...digits].filter(Boolean).join(' ') || undefined,
  };
}
