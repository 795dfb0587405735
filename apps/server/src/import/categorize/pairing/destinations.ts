import { dayNumber, monthOf } from '@savings-rate/domain/common/calendar';
import { covers } from '@savings-rate/domain/common/coverage';
import type { Account } from '@savings-rate/domain/records/banking';
import type { Verdict } from '@savings-rate/domain/records/transaction';
import { eachInTurns } from '../../../platform/turns';
import { hasDigits, isLoanKind, type AccountKinds } from '../accountKinds';
import { anyDigitsOf, says, verdict, type Entry } from '../entry';
import { namesHolder, type Holders } from './holders';
import type { PairContext } from './pairRules';
import { FROM_PERSON } from '../place/moneyIn';
import { loanPayment } from '../place/moneyOut';
import { namesAccount } from '../place/signs';
import { isOddSum } from '../place/sums';

const DAYS_IN_TRANSIT = 5;
/** A bill-pay service may mail a cheque, which reaches the card too late to pair. */
const MOST_DAYS_BY_MAIL = 12;

function pairedGuess(entry: Entry, twin: Entry, kinds: AccountKinds): Verdict {
  const { guess, isOut } = entry;
  const kind = kinds.get(entry.account);
  const otherKind = kinds.get(twin.account);
  if (isLoanKind(kind)) return guess;
  if (!isOut) {
    if (guess.reason === 'retirement_withdrawal') return guess;
    if (kind === 'card') return verdict('transfer', 'card_payment_received');
    if (twin.guess.reason === 'loan_payment' && entry.account.type === 'other')
      return verdict('transfer', 'loan_side');
    return verdict('transfer', isLoanKind(otherKind) ? 'borrowing' : 'pair');
  }
  const isLoanPayment =
    guess.reason === 'loan_payment' && otherKind !== 'lineOfCredit' && otherKind !== 'card';
  if (isLoanKind(otherKind) || isLoanPayment)
    return loanPayment(otherKind === 'mortgage' || says(entry, 'mortgage'));
  return verdict('transfer', otherKind === 'card' ? 'card_payment' : 'pair');
}

interface Household extends PairContext {
  /** For each account and payee, the accounts that its rows have paired with. */
  pairedWith: Map<string, Set<Account>>;
  /** Payments that reached a card and have no twin, by account, day and amount. */
  strayPayments: Set<string>;
  /** The months in which each card shows a payment. */
  paidMonths: Set<string>;
}

const habitKey = ({ payeeKey, isOut }: Entry): string => `${isOut} ${payeeKey}`;
const paymentKey = (account: Account, day: number, cents: number): string =>
  `${account.id} ${day} ${Math.abs(cents)}`;

const monthKey = (card: Account, { row }: Entry): string => `${card.id} ${monthOf(row.date)}`;

function isInTransit({ day }: Entry, card: Account): boolean {
  const lastDay = card.coverage.at(-1)?.to;
  return lastDay !== undefined && Math.abs(day - dayNumber(lastDay)) <= DAYS_IN_TRANSIT;
}

function arrivedLate({ day, row }: Entry, card: Account, { strayPayments }: Household): boolean {
  for (let late = DAYS_IN_TRANSIT + 1; late <= MOST_DAYS_BY_MAIL; late += 1) {
    if (strayPayments.has(paymentKey(card, day + late, row.amountCents))) return true;
  }
  return false;
}

/** A payment with no twin, to one of these linked cards or to another of the same issuer. */
function placeCardPayment(
  entry: Entry,
  cards: readonly Account[],
  isNamed: boolean,
  household: Household,
): void {
  const isCovered = (card: Account): boolean => covers(card.coverage, entry.row.date);
  const awaited = cards.find((card) => isInTransit(entry, card));
  const reached = cards.find((card) => (isNamed && isCovered(card)) || arrivedLate(entry, card, household));
  entry.counterAccount = awaited ?? reached;
  if (entry.counterAccount)
    entry.guess = verdict('transfer', awaited ? 'card_payment_in_transit' : 'card_payment');
  else if (!cards.every(isCovered)) entry.guess = verdict('debt', 'card_not_covered');
  else {
    // A card is paid every month, so one that shows no payment may have lost this one in a closed gap.
    const isMissed = cards.some((card) => !household.paidMonths.has(monthKey(card, entry)));
    entry.guess = verdict('debt', 'unlinked_card', isMissed ? 'always' : undefined);
  }
}

/** No list holds every given name. With no twin to say otherwise, a name that means nothing is a person's. */
function namesSomeoneElse(entry: Entry, holders: Holders): boolean {
  return entry.text.couldBePerson && !namesAccount(entry) && !namesHolder(entry, holders);
}

/**
 * Issuers and banks hold savings too, so these wait until no twin is found: a transfer to a card's issuer, and
 * a bank's own debit of a sum that nobody chose.
 */
function couldPayIssuer(entry: Entry): boolean {
  if (!entry.isOut || entry.guess.reason !== 'bank_transfer') return false;
  const isBanksDebit = says(entry, 'bank') && !says(entry, 'transfer', 'account') && !entry.text.hasDirection;
  return says(entry, 'issuer') || (isBanksDebit && isOddSum(entry));
}

/** A transfer or card payment with no twin may still show which linked account is at its other end. */
function placeUnpaired(entry: Entry, household: Household): void {
  const { kinds, pairedWith, holders } = household;
  const { guess, text, account, isOut } = entry;
  if (guess.reason === 'to_person' || guess.reason === 'from_person') {
    if (namesHolder(entry, holders)) entry.guess = verdict('transfer', 'bank_transfer', 'always');
    return;
  }
  if (guess.reason !== 'unlinked_card' && guess.reason !== 'bank_transfer' && guess.reason !== 'default')
    return;
  const isToIssuer = couldPayIssuer(entry);
  if (isToIssuer) {
    const isSure = says(entry, 'issuer') && isOddSum(entry);
    entry.guess = verdict('debt', 'unlinked_card', isSure ? undefined : 'always');
  }
  const isCardPayment = guess.reason === 'unlinked_card' || isToIssuer;
  const usual = [...(pairedWith.get(habitKey(entry)) ?? [])].filter((other) => other !== account);
  if (guess.reason === 'default' && usual.length === 0) return;

  const digits = [...text.accountDigits, ...anyDigitsOf(entry)];
  const named = [...kinds.keys()].filter((other) => other !== account && hasDigits(other, digits));
  // An odd sum that reached a card too late to pair shows which card it was for.
  const isReached = (other: Account): boolean => arrivedLate(entry, other, household);
  const reached = isCardPayment && isOddSum(entry) ? [...kinds.keys()].filter(isReached) : [];
  const candidates = [named, reached].find((accounts) => accounts.length > 0) ?? usual;
  if (candidates.length === 0 && guess.reason === 'bank_transfer' && namesSomeoneElse(entry, holders)) {
    entry.guess = isOut ? verdict('other', 'to_person', 'always') : FROM_PERSON;
    return;
  }
  const cards = candidates.filter((other) => kinds.get(other) === 'card');
  if (isOut && cards.length > 0 && (isCardPayment || cards.length === candidates.length)) {
    placeCardPayment(entry, cards, named.length > 0, household);
    return;
  }
  const [other] = candidates;
  const kind = other && kinds.get(other);
  if (isToIssuer && (kind === 'savings' || kind === 'checking')) entry.guess = guess;
  if (!other || candidates.length > 1 || (isCardPayment && kind === 'checking')) return;
  if (isLoanKind(kind))
    entry.guess = isOut ? loanPayment(kind === 'mortgage') : verdict('transfer', 'borrowing');
  else if (kind === 'lineOfCredit' || kind === 'card') entry.guess = verdict('transfer', 'borrowing');
  else if (named.length > 0 && !isCardPayment) {
    entry.guess = verdict('transfer', kind === 'checking' ? 'bank_transfer' : 'own_savings');
    entry.counterAccount = other;
  }
}

/** Settles each row that moves money by the account at its other end. */
export async function placeByDestination(entries: readonly Entry[], context: PairContext): Promise<void> {
  const household: Household = {
    ...context,
    pairedWith: new Map(),
    strayPayments: new Set(),
    paidMonths: new Set(),
  };
  const pairGuesses = new Map<Entry, Verdict>();
  const accounts = [...context.kinds.keys()];
  await eachInTurns(entries, (entry) => {
    const { twin, guess, account, day, row } = entry;
    if (guess.reason === 'card_payment_received') household.paidMonths.add(monthKey(account, entry));
    if (!twin) {
      if (guess.reason === 'card_payment_received')
        household.strayPayments.add(paymentKey(account, day, row.amountCents));
      return;
    }
    pairGuesses.set(entry, pairedGuess(entry, twin, context.kinds));
    const known = household.pairedWith.get(habitKey(entry));
    if (entry.payeeKey === undefined || known?.has(twin.account)) return;
    // Kept in the accounts' order, so that the order of rows plays no part.
    household.pairedWith.set(
      habitKey(entry),
      new Set(accounts.filter((other) => other === twin.account || known?.has(other))),
    );
  });
  await eachInTurns(entries, (entry) => {
    const guess = pairGuesses.get(entry);
    if (!guess) return placeUnpaired(entry, household);
    entry.guess = guess;
    entry.counterAccount = entry.twin?.account;
  });
}
