import { isAtShop, namesTrade, says, type RowFacts } from './facts/row';
import type { Cue } from './text/lexicon';
import { keyOf } from './text/words';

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

const BARE_CUES: readonly Cue[] = ['bank', 'account', 'transfer', 'deposit', 'withdrawal', 'noise'];

/** The payee depends on the row's words alone, and on nothing that is guessed about it. */
export function findPayee(row: RowFacts): Payee {
  const { text, isOut, bank } = row;
  const { label, isKnownName, isGenericName } = text;

  const namesFirm =
    isKnownName || namesTrade(row) || (text.hasOwnWords && says(row, 'payroll', 'bonus', 'peer'));
  const isWithTheBank =
    !namesFirm && (says(row, 'fee') || (says(row, 'interest', 'reward') && !isAtShop(row)));
  // Emptying a wallet is one thing each time, but each payment from it goes to someone else.
  const isFromWallet = !isOut && !text.name && says(row, 'wallet');
  if (isWithTheBank || isFromWallet) return { payee: label, payeeKey: keyOf(label).toLowerCase() };

  // The other words of a row of cash are a branch or a street.
  if (says(row, 'cash') && !says(row, 'purchase', 'transfer', 'payroll')) {
    const machine = /\bA[TB]M\b/i.exec(bank.description)?.[0].toUpperCase();
    return { payee: machine ? `${machine} ${isOut ? 'Withdrawal' : 'Deposit'}` : label, payeeKey: undefined };
  }
  if (isGenericName && says(row, 'cheque', 'thanks')) {
    const number = isOut ? /(?<!\/)\b\d{1,6}\b(?!\/)/.exec(bank.description) : null;
    return { payee: [label, number].join(' ').trim(), payeeKey: undefined };
  }

  const isInstitution = isKnownName && says(row, 'bank', 'issuer', 'storeCard') && !says(row, 'purchase');
  const product = isInstitution ? PRODUCTS.find(([, words]) => says(row, ...words))?.[0] : undefined;
  // Beside a name, a masked number is as likely a reference that changes each time.
  const namesAccount = isGenericName
    ? !says(row, 'wallet', 'peer', 'deposit') || says(row, 'transfer')
    : says(row, 'bank');
  const name = text.nameKeys.join('').toLowerCase();
  const key = [name, product, ...(namesAccount ? text.accountDigits : [])].filter(Boolean).join(' ');
  // In "USAA Funds Transfer" the name is only the bank that carried it, to anyone.
  const isBare =
    !text.hasOwnWords &&
    !text.hasDirection &&
    !text.accountDigits[0] &&
    row.cues.every((cue) => BARE_CUES.includes(cue));
  // "Canada" alone does not say which benefit it is.
  const saysTooLittle = isGenericName || text.name === 'Canada';
  return { payee: saysTooLittle ? label : text.name, payeeKey: key && !isBare ? key : undefined };
}
