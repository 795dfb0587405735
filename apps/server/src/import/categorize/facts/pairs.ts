import { convert, type RateTable } from '@savings-rate/domain/common/exchange';
import type { Account } from '@savings-rate/domain/records/banking';
import type { Reason } from '@savings-rate/domain/records/transaction';
import { PURCHASE_REASONS } from '../rules/spending';
import type { WordedRow } from '../rules/wording';
import { hasDigits, isLoanKind, type AccountKinds } from './accountKinds';
import { poolOf, range, type Fits } from './pool';
import { isOddSum, namesTrade, postedInOrder, says } from './row';
import { isBankTransfer } from './signs';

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

export const MOST_DAYS_APART = 5;
const EXCHANGE_TOLERANCE = 0.04;
/** What a wallet keeps of an instant cash-out. */
const LARGEST_WALLET_FEE = 0.02;

/** Each side of a pair, by the other. */
export type Twins = Map<WordedRow, WordedRow>;

interface PairFacts {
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
const movesWallet = ({ wording }: WordedRow): boolean => wording.reason === 'wallet';
export const paysCard = ({ wording }: WordedRow): boolean => wording.reason === 'card_payment_received';

/** A shop that is paid like a bill may have a card of its own. */
const isStoreBill = (row: WordedRow): boolean =>
  row.wording.categoryId === 'shopping' && says(row, 'payment', 'card');

/** Says so little that a transfer on the other side explains it: a bare "Deposit", a bill paid to an unknown name. */
function isVague(row: WordedRow): boolean {
  const { reason, strength } = row.wording;
  if (strength === 'proven') return false;
  if (isStoreBill(row) || says(row, 'overpaid')) return true;
  if (reason === 'cash') return row.account.type === 'credit' || strength === 'guessed';
  return (
    (reason === 'unknown_sender' || PURCHASE_REASONS.has(reason)) && !namesTrade(row) && !row.text.isKnownName
  );
}

/** "J DOE" and "Jo Doe", or a name that one bank cut short; not "Jo Doe" and "Sam Doe". */
function isSameName(a: readonly string[], b: readonly string[]): boolean {
  const shared = a.filter((word) => b.some((other) => word.startsWith(other) || other.startsWith(word)));
  return shared.length >= Math.min(a.length, b.length, 2);
}

function peopleAgree(sent: WordedRow, received: WordedRow, { holders }: PairFacts): boolean {
  const namesOther = (row: WordedRow): boolean =>
    row.text.hasOwnWords && !says(row, 'bank') && !namesHolder(row, holders);
  const [personal, other] = isPersonal(sent) ? [sent, received] : [received, sent];
  if (isPersonal(other)) {
    const isOneName =
      !namesOther(sent) || !namesOther(received) || isSameName(sent.text.nameKeys, received.text.nameKeys);
    return isOneName && says(sent, 'wallet') === says(received, 'wallet');
  }
  // A wallet or a remitter pays out as a plain transfer, but Zelle and Interac say so on both sides.
  if (says(other, 'peer')) return true;
  const isPlain =
    hasDigits(personal.account, other.text.accountDigits) ||
    (other.text.name === '' &&
      !other.text.accountDigits[0] &&
      other.account.type !== 'credit' &&
      other.wording.reason !== 'borrowing');
  return isPlain && !(namesOther(personal) && says(personal, 'peer', 'wallet'));
}

/** Whether a row gives the last digits of a linked account that is neither its own nor this one. */
function namesAnother({ text, account }: WordedRow, expected: Account, kinds: AccountKinds): boolean {
  if (hasDigits(expected, text.accountDigits)) return false;
  return [...kinds.keys()].some((other) => other !== account && hasDigits(other, text.accountDigits));
}

/** "Payment to card ending in 1234" is for no card with other digits. */
export function isToAnotherCard(sent: WordedRow, card: Account): boolean {
  const isNamed = [card, sent.account].some((account) => hasDigits(account, sent.text.accountDigits));
  return says(sent, 'ending') && card.mask !== undefined && !isNamed;
}

/** Whether two rows of matching size and date can be the two sides of one movement. */
function canPair(sent: WordedRow, received: WordedRow, facts: PairFacts): boolean {
  const { kinds } = facts;
  const kind = kinds.get(received.account);
  const isDebt = kind === 'card' || kind === 'lineOfCredit' || isLoanKind(kind);
  if (namesAnother(sent, received.account, kinds) || namesAnother(received, sent.account, kinds))
    return false;
  // A replaced card, or a second holder's, has other digits.
  if (isDebt && isToAnotherCard(sent, received.account)) return isOddSum(sent);
  if (says(received, 'overpaid')) return says(sent, 'overpaid');
  if ([sent, received].some(movesWallet)) return !sent.text.hasOwnWords && !received.text.hasOwnWords;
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

/** Spouses show a different name on each side, and a cheque to oneself reads like any other. */
function couldBeOneMove(sent: WordedRow, received: WordedRow): boolean {
  if (sent.size !== received.size) return false;
  // A card may be paid under its shop's name.
  if (paysCard(received)) return isOddSum(sent) || sent.wording.strength === 'guessed';
  if (sent.wording.reason === 'cash')
    return sent.account.type === 'credit' || received.wording.reason === 'deposit';
  // A transfer that reads as a loan's or a card's payment may only have that for its memo.
  return (
    (sent.wording.strength === 'guessed' || isBankTransfer(sent)) && isPersonal(sent) === isPersonal(received)
  );
}

/** Pairs rows in different accounts, nearest date first. `fee` is the share by which their sums may differ. */
const pairSearch =
  (twins: Twins, rates: RateTable) =>
  (from: readonly WordedRow[], to: readonly WordedRow[], fits: Fits, fee = 0): void => {
    const arrivals = to.filter((row) => !row.isOut && !twins.has(row));
    const isPair: Fits = (sent, received) => {
      const { currency, date } = sent.bank;
      const size = convert(sent.size, currency, received.bank.currency, date, rates) ?? 0;
      const slack = size * (currency === received.bank.currency ? fee : EXCHANGE_TOLERANCE);
      const isFree = received.account !== sent.account && !twins.has(received);
      return isFree && Math.abs(received.size - size) <= slack && fits(sent, received);
    };
    // An equal sum beats one that is only near, which is looked for among all of a day's arrivals.
    const canDiffer = fee > 0 || new Set([...from, ...to].map(({ bank }) => bank.currency)).size > 1;
    const pools = canDiffer ? [poolOf(arrivals), poolOf(arrivals, () => 0)] : [poolOf(arrivals)];
    for (const days of range(0, MOST_DAYS_APART))
      for (const take of pools)
        for (const sent of from) {
          const received = sent.isOut && !twins.has(sent) && take(sent, [days, -days], isPair);
          if (received) twins.set(sent, received).set(received, sent);
        }
  };

/** Leaves out the money out that no arrival can match in size, which is most of a ledger. */
function withoutUnmatched(rows: readonly WordedRow[]): WordedRow[] {
  const arrivals = rows.filter(({ isOut }) => !isOut);
  const sizes = new Set(arrivals.map(({ size }) => size));
  const currencies = [...new Set(arrivals.map(({ bank }) => bank.currency))];
  return rows.filter(
    (row) => sizes.has(row.size) || movesWallet(row) || currencies.some((code) => code !== row.bank.currency),
  );
}

/** Finds the sure pairs, surer kinds first, and then among the rest those worth a question. */
export function findPairs(
  all: readonly WordedRow[],
  facts: PairFacts,
  rates: RateTable,
): Record<'sure' | 'possible', Twins> {
  const rows = postedInOrder(
    withoutUnmatched(all),
    ({ bank, account }) => bank.currency === account.currency,
  );
  const [moving, vague, inWallets] = [rows.filter(isMoving), rows.filter(isVague), rows.filter(movesWallet)];
  const withWallets = rows.filter((row) => says(row, 'wallet', 'remitter'));
  // Of two rows as near to a card's payment, the one that says it pays a card has it.
  const cardsFirst = [...rows.filter(({ wording }) => wording.reason === 'unlinked_card'), ...moving];
  const isPossible: Fits = (sent, received) => canPair(sent, received, facts);
  // An amount that is only near proves little, so across currencies neither row may name a stranger.
  const isPlain: Fits = (sent, received) =>
    isPossible(sent, received) &&
    (sent.size === received.size || ![sent, received].some(({ text }) => text.hasOwnWords));
  const [sure, possible]: [Twins, Twins] = [new Map(), new Map()];
  const search = pairSearch(sure, rates);
  search(withWallets, inWallets, () => true);
  search(inWallets, withWallets, () => true, LARGEST_WALLET_FEE);
  search(
    rows.filter((row) => says(row, 'overpaid')),
    rows.filter((row) => says(row, 'refund') && says(row, 'issuer', 'creditCard')),
    () => true,
  );
  search(cardsFirst, moving, isPossible);
  search(moving, vague, isPlain);
  search(vague, [...moving, ...vague], isPlain);

  const rest = rows.filter((row) => !sure.has(row));
  const sent = rest.filter(({ wording }) => wording.categoryId !== 'transfer');
  const received = rest.filter((row) => isMoving(row) || row.wording.strength === 'guessed');
  pairSearch(possible, rates)(sent, received, couldBeOneMove);
  return { sure, possible };
}
