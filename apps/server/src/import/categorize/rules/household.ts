import { dayOfMonth } from '@savings-rate/domain/common/calendar';
import { covers } from '@savings-rate/domain/common/coverage';
import type { Reason } from '@savings-rate/domain/records/transaction';
import { isLoanKind } from '../facts/accountKinds';
import { isRepeated, type Facts } from '../facts/facts';
import { coversSomeOfMonth, isInTransit, type OtherEnd } from '../facts/otherEnd';
import { isPersonal } from '../facts/pairs';
import { isAtShop, isOddSum, says } from '../facts/row';
import { namesAccount } from '../facts/signs';
import { guessed, proven, read, type Placing, type Rules } from './rule';

const SMALLEST_RENT_CENTS = 600_00;
const RENT_DAYS = { from: 28, until: 3 };

const readsAs = ({ wording }: Facts, ...reasons: Reason[]): boolean => reasons.includes(wording.reason);
const asWorded = ({ wording }: Facts): Placing => [wording.categoryId, wording.reason];
const refund = (row: Facts): Placing => [row.history?.largestPurchase?.guess.categoryId ?? 'other', 'refund'];

const toCard =
  (fits: (row: Facts, end: OtherEnd) => boolean) =>
  (row: Facts): boolean =>
    row.isOut && row.otherEnd?.kind === 'card' && fits(row, row.otherEnd);

/** Money in that is no more than was once paid there. */
const fitsPurchase = ({ isOut, size, history }: Facts): boolean =>
  !isOut && size <= (history?.largestPurchase?.amountCents ?? 0);

/** The table's first part: the rules that see other rows, and so outrank a row's own words. */
export const BY_HOUSEHOLD: Rules<Facts> = {
  'loan’s own side': proven(['transfer', 'loan_side'], (row) => isLoanKind(row.kind)),
  'paid into a loan': proven(
    (row) => [
      (row.twinKind ?? row.otherEnd?.kind) === 'mortgage' || says(row, 'mortgage') ? 'housing' : 'debt',
      'loan_payment',
    ],
    (row) => row.isOut && isLoanKind(row.twinKind ?? row.otherEnd?.kind),
  ),
  'paired with a retirement plan': guessed(
    asWorded,
    (row) => !!row.twin && readsAs(row, 'retirement_withdrawal'),
  ),
  'paired with a loan': proven(['transfer', 'borrowing'], (row) => isLoanKind(row.twinKind)),
  'paired with a card': proven(['transfer', 'card_payment'], (row) => row.isOut && row.twinKind === 'card'),
  'paired on a card': proven(
    ['transfer', 'card_payment_received'],
    (row) => !row.isOut && row.twin !== undefined && row.kind === 'card',
  ),
  'funds a wallet': proven(
    ['transfer', 'wallet'],
    (row) => row.funded !== undefined || row.twin?.wording.reason === 'wallet',
  ),
  paired: proven(['transfer', 'pair'], (row) => row.twin !== undefined),

  'payment that the card shows': proven(
    ['transfer', 'card_payment'],
    toCard((_, { shownBy }) => shownBy === 'its rows'),
  ),
  'payment on its way': read(
    ['transfer', 'card_payment_in_transit'],
    toCard((row, { account, shownBy }) => shownBy !== 'nothing better' && isInTransit(row, account)),
  ),
  'card without that month': read(
    ['debt', 'card_not_covered'],
    toCard((row, { account }) => !coversSomeOfMonth(account, row)),
  ),
  'card without that day': guessed(
    ['debt', 'card_not_covered'],
    toCard((row, { account }) => !covers(account.coverage, row.bank.date)),
  ),
  'card named by its digits': read(
    ['transfer', 'card_payment'],
    toCard((_, { shownBy }) => shownBy === 'its digits'),
  ),
  'issuer’s other card': guessed(
    ['debt', 'unlinked_card'],
    toCard(() => true),
  ),
  'credit at the other end': read(
    ['transfer', 'borrowing'],
    ({ otherEnd }) =>
      otherEnd?.account.type === 'credit' || isLoanKind(otherEnd?.kind) || otherEnd?.kind === 'lineOfCredit',
  ),
  'account named by its digits': read(
    ['transfer', 'bank_transfer'],
    (row) => row.otherEnd?.shownBy === 'its digits' && readsAs(row, 'bank_transfer'),
  ),
  'own name': guessed(
    ['transfer', 'bank_transfer'],
    (row) => isPersonal(row) && (row.namesHolder || row.otherEnd?.shownBy === 'earlier pairs'),
  ),
  'equal sum elsewhere': guessed(asWorded, (row) => row.isOut && row.possibleTwin !== undefined),

  // These wait until no twin is found, since issuers hold savings too and no list holds every given name.
  'transfer to an issuer': guessed(['debt', 'unlinked_card'], (row) => {
    const isBanksDebit = says(row, 'bank') && !says(row, 'transfer') && isOddSum(row);
    return row.isOut && readsAs(row, 'bank_transfer') && (says(row, 'issuer') || isBanksDebit);
  }),
  'transfer with a stranger': guessed(
    ({ isOut }) => (isOut ? ['other', 'to_person'] : ['other_income', 'from_person']),
    (row) =>
      readsAs(row, 'bank_transfer') &&
      row.text.couldBePerson &&
      !namesAccount(row) &&
      !row.namesHolder &&
      !row.otherEnd,
  ),
  'move in a wallet': read(
    ['transfer', 'wallet'],
    (row) =>
      row.kind === 'wallet' &&
      row.text.isGenericName &&
      says(row, 'cashOut', 'transfer', 'withdrawal') &&
      !says(row, 'peer', 'cash', 'fee'),
  ),

  'pay taken back': read(
    ['pay', 'returned_payment'],
    (row) =>
      row.isOut &&
      row.history?.paysWages === true &&
      says(row, 'payroll', 'directDeposit', 'undone', 'claim') &&
      !isAtShop(row),
  ),
  'charge credited back': proven(
    refund,
    (row) =>
      !row.isOut &&
      row.kind === 'card' &&
      !readsAs(row, 'refund') &&
      row.history?.hasBought(row.bank.description) === true,
  ),
  // A platform both sells and pays out.
  'platform’s refund': read(
    refund,
    (row) =>
      fitsPurchase(row) &&
      says(row, 'platform') &&
      !says(row, 'cashOut', 'payroll', 'transfer') &&
      (isAtShop(row) || row.history?.hasBought(row.size) === true),
  ),
  'regular deposit': guessed(['pay', 'regular_deposit'], (row) => {
    const isOwnWords =
      readsAs(row, 'own_savings', 'borrowing', 'bank_transfer') &&
      row.wording.strength === 'guessed' &&
      row.text.hasOwnWords &&
      isOddSum(row) &&
      !namesAccount(row);
    const isUnknown =
      readsAs(row, 'unknown_sender') || (readsAs(row, 'refund') && !isAtShop(row) && !says(row, 'refund'));
    return row.history?.sendsRegularly === true && !row.isOut && (isUnknown || isOwnWords);
  }),
  'refund of a purchase': read(
    refund,
    (row) =>
      readsAs(row, 'refund', 'default') &&
      !row.history?.largestPurchase?.guess.doubt &&
      fitsPurchase(row) &&
      (row.wording.strength === 'read' || row.kind === 'card' || isAtShop(row)),
  ),
  'perhaps a purchase refunded': guessed(
    refund,
    (row) =>
      readsAs(row, 'refund', 'default', 'unknown_sender') &&
      fitsPurchase(row) &&
      !row.history?.paysWages &&
      !says(row, 'cashOut'),
  ),
  // An instalment is the same each time. A bare "loan payment" of any other sum may repay a line of credit.
  'loan payment of no set sum': guessed(
    asWorded,
    (row) =>
      readsAs(row, 'loan_payment') &&
      row.text.isGenericName &&
      !says(row, 'mortgage') &&
      !(isOddSum(row) && isRepeated(row)),
  ),
  rent: guessed(
    ({ wording }) => ['housing', wording.reason],
    (row) => {
      const day = dayOfMonth(row.bank.date);
      const isDue = row.size >= SMALLEST_RENT_CENTS && (day >= RENT_DAYS.from || day <= RENT_DAYS.until);
      return readsAs(row, 'to_person', 'cheque') && isDue && isRepeated(row);
    },
  ),
};
