import type { Account } from '@savings-rate/domain/records/banking';
import type { Reason } from '@savings-rate/domain/records/transaction';
import { hasDigits, isLoanKind, type AccountKinds } from '../accountKinds';
import { isAtShop, isUnrecognised, namesTrade, says, type Entry } from '../entry';
import { isOddSum } from '../place/sums';
import { namesHolder, type Holders } from './holders';

const MOVING = new Set<Reason>([
  'bank_transfer',
  'own_savings',
  'retirement_withdrawal',
  'borrowing',
  'unlinked_card',
  'card_payment_received',
  'loan_payment',
  'loan_side',
  'to_person',
  'from_person',
]);
const SHORTEST_NAME_PART = 3;

/** Reads as a transfer or a card payment. */
export function isMoving(entry: Entry): boolean {
  return (
    MOVING.has(entry.guess.reason) &&
    !(entry.account.type === 'other' && says(entry, 'interest', 'fee') && !says(entry, 'payment'))
  );
}

/** A shop that is paid like a bill may have a card of its own. */
function isStoreBill(entry: Entry): boolean {
  const { guess, account } = entry;
  const isShop = guess.categoryId === 'shopping' && entry.isOut && account.type !== 'credit';
  return isShop && says(entry, 'payment', 'card') && !says(entry, 'wallet', 'payLater', 'peer');
}

function isWordedAsDebit(entry: Entry): boolean {
  const { account, text } = entry;
  return account.type !== 'credit' && (text.isGenericName || says(entry, 'payment', 'withdrawal', 'noise'));
}

/** Says so little that a transfer on the other side explains it: a bare "Deposit", a bill paid to an unknown name. */
export function isVague(entry: Entry): boolean {
  const { guess, text, account } = entry;
  if (isAtShop(entry)) return false;
  if (guess.reason === 'cash') return account.type === 'credit' || !says(entry, 'cash');
  if (guess.reason === 'unknown_sender') return !namesTrade(text);
  if (isStoreBill(entry)) return true;
  if (guess.reason === 'refund') return says(entry, 'overpaid');
  if (!isUnrecognised(entry)) return false;
  return !entry.isOut || isWordedAsDebit(entry) || isOddSum(entry);
}

const isPersonal = ({ guess }: Entry): boolean =>
  guess.reason === 'to_person' || guess.reason === 'from_person';

/** "J DOE" and "Jo Doe", or a name that one bank cut short; not "Jo Doe" and "Sam Doe". */
function isSameName(a: readonly string[], b: readonly string[]): boolean {
  const [shorter, longer] = a.length <= b.length ? [a, b] : [b, a];
  const isPartOf = (x: string, y: string): boolean => x.startsWith(y) || y.startsWith(x);
  if (isPartOf(a.join(''), b.join(''))) return true;
  const shared = shorter.filter((word) => longer.some((other) => isPartOf(word, other)));
  return (
    shared.length >= Math.min(shorter.length, 2) &&
    shared.some((word) => word.length >= SHORTEST_NAME_PART && longer.includes(word))
  );
}

export interface PairContext {
  kinds: AccountKinds;
  holders: Holders;
}

function peopleAgree(sent: Entry, received: Entry, { holders }: PairContext): boolean {
  const isNamed = (entry: Entry): boolean => !entry.text.isGenericName && !says(entry, 'bank', 'broker');
  if (isPersonal(sent) && isPersonal(received)) {
    if (says(sent, 'wallet') !== says(received, 'wallet')) return false;
    if (!isNamed(sent) || !isNamed(received)) return true;
    const areHolders = namesHolder(sent, holders) && namesHolder(received, holders);
    return areHolders || isSameName(sent.text.nameKeys, received.text.nameKeys);
  }
  const [personal, other] = isPersonal(sent) ? [sent, received] : [received, sent];
  if (says(other, 'peer')) return true;
  // A wallet or a remitter pays out as a plain transfer, but Zelle and Interac say so on both sides.
  if (isStranger(other)) return false;
  if (!says(personal, 'peer', 'wallet') && hasDigits(personal.account, other.text.accountDigits)) return true;
  const isPlain =
    !(other.text.hasDirection && other.text.accountDigits.length > 0) &&
    other.guess.reason !== 'borrowing' &&
    !says(other, 'savings', 'broker', 'account', 'investments');
  if (other.guess.reason === 'card_payment_received') return !isNamed(personal) && says(other, 'transfer');
  const isMovingMoney =
    isVague(other) || other.guess.reason === 'bank_transfer' || other.account.type === 'other';
  return (
    isPlain &&
    isMovingMoney &&
    (!says(personal, 'peer') || !isNamed(personal) || namesHolder(personal, holders)) &&
    !(personal.text.isPerson && says(personal, 'wallet'))
  );
}

/** Whether a row gives the last digits of a linked account that is neither its own nor this one. */
function namesAnother({ text, account }: Entry, expected: Account, kinds: AccountKinds): boolean {
  if (text.accountDigits.length === 0 || hasDigits(expected, text.accountDigits)) return false;
  return [...kinds.keys()].some((other) => other !== account && hasDigits(other, text.accountDigits));
}

/** "Payment to card ending in 1234" is for no card with other digits. */
function isToAnotherCard(sent: Entry, card: Account): boolean {
  const { accountDigits } = sent.text;
  const namesCard = sent.guess.reason === 'unlinked_card' && says(sent, 'ending') && accountDigits.length > 0;
  return (
    namesCard &&
    card.mask !== undefined &&
    !hasDigits(card, accountDigits) &&
    !hasDigits(sent.account, accountDigits)
  );
}

function isStranger(entry: Entry): boolean {
  const { guess, text, account } = entry;
  const isUnplaced = guess.reason === 'unknown_sender' || isUnrecognised(entry);
  return isUnplaced && !says(entry, 'bank') && !text.isGenericName && account.type !== 'credit';
}

function isPlainTransfer(entry: Entry): boolean {
  const { guess, account } = entry;
  return guess.reason === 'bank_transfer' || (account.type === 'other' && guess.reason === 'own_savings');
}

/** Whether two rows of matching size and date can be the two sides of one movement. */
export function canPair(sent: Entry, received: Entry, context: PairContext): boolean {
  const { kinds } = context;
  if (namesAnother(sent, received.account, kinds) || namesAnother(received, sent.account, kinds))
    return false;
  // A replaced card, or a second holder's, has other digits.
  if (isToAnotherCard(sent, received.account) && !isOddSum(sent)) return false;
  // One bank prints a word that we do not know alike on both sides.
  if (!isMoving(sent) && !isMoving(received)) return sent.row.description === received.row.description;
  const paysCard = received.guess.reason === 'card_payment_received';
  if (isStoreBill(sent)) return paysCard;
  // Only a sum that matches to the cent ties a charge that says nothing to a card's payment.
  if (isUnrecognised(sent) && !isWordedAsDebit(sent)) return paysCard;
  if (says(received, 'overpaid')) return sent.account.type === 'credit';
  // An unknown name is the user's other bank only when the row across has no better explanation.
  if (isStranger(received)) return isPlainTransfer(sent);
  if (
    isStranger(sent) &&
    isPlainTransfer(received) &&
    (received.account.type === 'other' || !says(sent, 'payment'))
  )
    return true;
  if (isStranger(sent) && !says(sent, 'payment')) return paysCard && isOddSum(sent);
  if (isPersonal(sent) || isPersonal(received)) return peopleAgree(sent, received, context);

  const kind = kinds.get(received.account);
  const isDebt = kind === 'card' || kind === 'lineOfCredit' || isLoanKind(kind);
  switch (sent.guess.reason) {
    case 'unlinked_card':
      return isDebt;
    case 'loan_payment':
      return kind === 'card'
        ? !says(sent, 'mortgage') && !sent.text.isKnownName
        : isDebt || kind === 'investments';
    case 'own_savings':
      return !isDebt || sent.account.type === 'other' || namesOwnSide(sent);
    case 'default':
    case 'wording':
      return isDebt || sent.text.isGenericName;
    default:
      return true;
  }
}

/** "Transfer from Savings" on the savings account itself names where the money left, not where it went. */
function namesOwnSide(sent: Entry): boolean {
  return sent.account.type === 'savings' && !says(sent, 'broker');
}

/** Whether the rows point at each other, which decides between equally near candidates. */
export function isEvident(sent: Entry, received: Entry): boolean {
  const names = ({ text }: Entry, { account }: Entry): boolean => hasDigits(account, text.accountDigits);
  const isCardPayment = sent.guess.reason === 'unlinked_card' && received.account.type === 'credit';
  return (
    names(sent, received) ||
    names(received, sent) ||
    isCardPayment ||
    (isPersonal(sent) && sent.payeeKey === received.payeeKey)
  );
}
