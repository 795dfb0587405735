import type { RateTable } from '@savings-rate/domain/common/exchange';
import type { Account } from '@savings-rate/domain/records/banking';
import type { Reason } from '@savings-rate/domain/records/transaction';
import { kindOf } from '@savings-rate/domain/transactions/categories';
import { PURCHASE_REASONS } from '../rules/spending';
import type { WordedRow } from '../rules/wording';
import { hasDigits, isLoanKind, type AccountKinds } from './accountKinds';
import { searchPairs, type Twins } from './pairSearch';
import { inFixedOrder, isAtShop, isOddSum, namesTrade, says } from './row';

const MOVING = new Set<Reason>([
  'bank_transfer',
  'own_savings',
  'retirement_withdrawal',
  'borrowing',
  'unlinked_card',
  'card_payment_received',
  'loan_payment',
  'to_person',
  'from_person',
  'wallet',
]);
const SHORTEST_NAME_PART = 3;
/** What a wallet keeps of an instant cash-out. */
const LARGEST_WALLET_FEE = 0.02;

export interface PairFacts {
  kinds: AccountKinds;
  /** The words of the holders' names, which banks print on direct deposits. */
  holders: ReadonlySet<string>;
}

export function namesHolder({ text }: WordedRow, holders: ReadonlySet<string>): boolean {
  const words = text.nameKeys.filter((key) => key.length > 1);
  return words.length >= 2 && words.every((key) => holders.has(key));
}

export const isPersonal = ({ wording }: WordedRow): boolean =>
  wording.reason === 'to_person' || wording.reason === 'from_person';
const isMoving = ({ wording }: WordedRow): boolean => MOVING.has(wording.reason);
const paysCard = ({ wording }: WordedRow): boolean => wording.reason === 'card_payment_received';

/** A shop that is paid like a bill may have a card of its own. */
const isStoreBill = (row: WordedRow): boolean =>
  row.wording.categoryId === 'shopping' &&
  row.isOut &&
  row.account.type !== 'credit' &&
  says(row, 'payment', 'card');

/** Says so little that a transfer on the other side explains it: a bare "Deposit", a bill paid to an unknown name. */
function isVague(row: WordedRow): boolean {
  const { reason, strength } = row.wording;
  if (isAtShop(row)) return false;
  if (isStoreBill(row) || says(row, 'overpaid')) return true;
  if (reason === 'cash') return row.account.type === 'credit' || strength === 'guessed';
  return (
    (reason === 'unknown_sender' || PURCHASE_REASONS.has(reason)) && !namesTrade(row) && !row.text.isKnownName
  );
}

/** "J DOE" and "Jo Doe", or a name that one bank cut short; not "Jo Doe" and "Sam Doe". */
function isSameName(a: readonly string[], b: readonly string[]): boolean {
  const [shorter, longer] = a.length <= b.length ? [a, b] : [b, a];
  const shared = shorter.filter((word) =>
    longer.some((other) => word.startsWith(other) || other.startsWith(word)),
  );
  return (
    shared.length >= Math.min(shorter.length, 2) && shared.some((word) => word.length >= SHORTEST_NAME_PART)
  );
}

function peopleAgree(sent: WordedRow, received: WordedRow, { holders }: PairFacts): boolean {
  const namesOther = (row: WordedRow): boolean =>
    row.text.hasOwnWords && !says(row, 'bank') && !namesHolder(row, holders);
  if (isPersonal(sent) && isPersonal(received)) {
    if (says(sent, 'wallet') !== says(received, 'wallet')) return false;
    return (
      !namesOther(sent) || !namesOther(received) || isSameName(sent.text.nameKeys, received.text.nameKeys)
    );
  }
  const [personal, other] = isPersonal(sent) ? [sent, received] : [received, sent];
  if (says(other, 'peer') || hasDigits(personal.account, other.text.accountDigits))
    return !namesOther(personal) || !says(personal, 'peer') || says(other, 'peer');
  // A wallet or a remitter pays out as a plain transfer, but Zelle and Interac say so on both sides.
  const isPlain =
    other.text.isGenericName && !says(other, 'savings', 'account') && other.text.accountDigits.length === 0;
  const isBank = other.account.type !== 'credit' && other.wording.reason !== 'borrowing';
  return isPlain && isBank && !(namesOther(personal) && says(personal, 'peer', 'wallet'));
}

/** Whether a row gives the last digits of a linked account that is neither its own nor this one. */
function namesAnother({ text, account }: WordedRow, expected: Account, kinds: AccountKinds): boolean {
  if (hasDigits(expected, text.accountDigits)) return false;
  return [...kinds.keys()].some((other) => other !== account && hasDigits(other, text.accountDigits));
}

/** "Payment to card ending in 1234" is for no card with other digits. */
export function isToAnotherCard(sent: WordedRow, card: Account): boolean {
  return (
    says(sent, 'ending') &&
    card.mask !== undefined &&
    !hasDigits(card, sent.text.accountDigits) &&
    !hasDigits(sent.account, sent.text.accountDigits)
  );
}

/** Whether two rows of matching size and date can be the two sides of one movement. */
function canPair(sent: WordedRow, received: WordedRow, facts: PairFacts): boolean {
  const { kinds } = facts;
  const kind = kinds.get(received.account);
  const isDebt = kind === 'card' || kind === 'lineOfCredit' || isLoanKind(kind);
  if (namesAnother(sent, received.account, kinds) || namesAnother(received, sent.account, kinds))
    return false;
  // A replaced card, or a second holder's, has other digits.
  if (kind === 'card' && isToAnotherCard(sent, received.account)) return isOddSum(sent);
  if (says(received, 'overpaid')) return says(sent, 'overpaid');
  if (sent.wording.reason === 'wallet')
    return says(received, 'wallet', 'remitter') || !received.text.hasOwnWords;
  if (received.wording.reason === 'wallet') return says(sent, 'wallet', 'remitter') || !sent.text.hasOwnWords;
  // One bank prints a word that we do not know alike on both sides.
  if (!isMoving(sent) && !isMoving(received)) return sent.bank.description === received.bank.description;
  if (isPersonal(sent) || isPersonal(received)) return peopleAgree(sent, received, facts);
  if (isStoreBill(sent)) return paysCard(received);
  if (!isMoving(sent) && sent.text.hasOwnWords) {
    // An unknown name is a card's issuer if it is paid like a bill, and else the user's other bank.
    if (isDebt) return isOddSum(sent) || (says(sent, 'payment') && sent.account.type !== 'credit');
    return sent.account.type !== 'credit' && (kind === 'investments' || !says(sent, 'payment'));
  }
  switch (sent.wording.reason) {
    case 'unlinked_card':
      return isDebt;
    case 'loan_payment':
      return isDebt && !(kind === 'card' && sent.text.isKnownName);
    case 'own_savings':
      // "Transfer from Savings" on the savings account itself names where the money left.
      return !isDebt || sent.account.type !== 'checking';
    default:
      return true;
  }
}

/** Whether the rows point at each other, which decides between equally near candidates. */
function isEvident(sent: WordedRow, received: WordedRow): boolean {
  const names = ({ text }: WordedRow, { account }: WordedRow): boolean =>
    hasDigits(account, text.accountDigits);
  return (
    names(sent, received) ||
    names(received, sent) ||
    (sent.wording.reason === 'unlinked_card' && paysCard(received))
  );
}

/** Spouses show a different name on each side, and a cheque to oneself reads like any other. */
function couldBeOneMove(sent: WordedRow, received: WordedRow): boolean {
  if (sent.size !== received.size) return false;
  // A card may be paid under its shop's name.
  if (paysCard(received)) return isOddSum(sent) || sent.wording.strength === 'guessed';
  if (sent.wording.reason === 'cash')
    return sent.account.type === 'credit' || received.wording.reason === 'deposit';
  return sent.wording.strength === 'guessed' && isPersonal(sent) === isPersonal(received);
}

/** Finds the sure pairs, surer kinds first, and then among the rest those worth a question. */
export function findPairs(
  rows: readonly WordedRow[],
  facts: PairFacts,
  rates: RateTable,
): { sure: Twins; possible: Twins } {
  const posted = rows.filter(
    (row) => !row.bank.pending && row.size > 0 && row.bank.currency === row.account.currency,
  );
  const sorted = (fits: (row: WordedRow) => boolean): WordedRow[] => posted.filter(fits).sort(inFixedOrder);
  const [moving, vague] = [sorted(isMoving), sorted(isVague)];
  const isPossible = (sent: WordedRow, received: WordedRow): boolean => canPair(sent, received, facts);
  const tests = [
    (sent: WordedRow, received: WordedRow) => isEvident(sent, received) && isPossible(sent, received),
    isPossible,
  ];
  // An amount that is only near proves little, so across currencies neither row may name a stranger.
  const isNear = (sent: WordedRow, received: WordedRow): boolean =>
    (sent.account.currency === received.account.currency ||
      !(sent.text.hasOwnWords || received.text.hasOwnWords)) &&
    isPossible(sent, received);
  const sure: Twins = new Map();
  searchPairs({ sent: moving, received: moving, tests }, sure, rates);
  searchPairs({ sent: moving, received: vague, tests: [isNear] }, sure, rates);
  searchPairs({ sent: vague, received: moving, tests: [isNear] }, sure, rates);
  searchPairs({ sent: vague, received: vague, tests: [isNear] }, sure, rates);
  const cashOuts = moving.filter(({ wording }) => wording.reason === 'wallet');
  const fromWallets = sorted((row) => says(row, 'wallet'));
  searchPairs(
    { sent: cashOuts, received: fromWallets, tests: [() => true], tolerance: LARGEST_WALLET_FEE },
    sure,
    rates,
  );
  searchPairs({ sent: fromWallets, received: cashOuts, tests: [(a, b) => a.size === b.size] }, sure, rates);

  const possible: Twins = new Map();
  const received = sorted(
    (row) => !sure.has(row) && !row.isOut && (isMoving(row) || row.wording.strength === 'guessed'),
  );
  const sizes = new Set(received.map(({ size }) => size));
  const sent = sorted(
    (row) =>
      sizes.has(row.size) && !sure.has(row) && kindOf(row.wording.categoryId) === 'expense' && !isAtShop(row),
  );
  searchPairs({ sent, received, tests: [couldBeOneMove] }, possible, rates);
  return { sure, possible };
}
