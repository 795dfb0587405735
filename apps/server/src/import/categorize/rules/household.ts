import { dayOfMonth } from '@savings-rate/domain/common/calendar';
import { covers } from '@savings-rate/domain/common/coverage';
import type { Reason } from '@savings-rate/domain/records/transaction';
import { isLoanKind } from '../facts/accountKinds';
import { isRepeated, type Facts } from '../facts/facts';
import { coversSomeOfMonth, isInTransit, type OtherEnd } from '../facts/otherEnd';
import { isAtShop, isOddSum, says } from '../facts/row';
import { namesAccount } from '../facts/signs';
import { STRENGTH } from '../text/trade';
import { BORROWING, FROM_PERSON, TO_PERSON, TRANSFER, UNLINKED_CARD, WALLET } from './placings';
import { guessed, proven, read, type Placing, type Rules } from './rule';

const SMALLEST_RENT_CENTS = 600_00;
const RENT_DAYS = { from: 28, until: 3 };
/** Above these, "interest" may be a deposit come to term, a "reward" a fund redeemed, and "cash" a bank draft. */
const LARGEST_USUAL_CENTS: Partial<Record<Reason, number>> = {
  interest: 1000_00,
  reward: 500_00,
  cash: 1000_00,
  fee: 1000_00,
  refund: 500_00,
  reimbursement: 1000_00,
  to_person: 2500_00,
};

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

/** A platform both sells and pays out. */
const fitsPlatformRefund = (row: Facts): boolean =>
  says(row, 'platform') && !says(row, 'cashOut', 'payroll', 'transfer') && fitsPurchase(row);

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
  'paired with a loan': proven(BORROWING, (row) => isLoanKind(row.twinKind)),
  'paired with a card': proven(['transfer', 'card_payment'], (row) => row.isOut && row.twinKind === 'card'),
  'paired on a card': proven(
    ['transfer', 'card_payment_received'],
    (row) => !row.isOut && row.twin !== undefined && row.kind === 'card',
  ),
  'funds a wallet': proven(
    WALLET,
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
    UNLINKED_CARD,
    toCard(() => true),
  ),
  'credit at the other end': read(
    BORROWING,
    ({ otherEnd }) =>
      otherEnd?.account.type === 'credit' || isLoanKind(otherEnd?.kind) || otherEnd?.kind === 'lineOfCredit',
  ),
  'account named by its digits': read(
    TRANSFER,
    (row) => row.otherEnd?.shownBy === 'its digits' && readsAs(row, 'bank_transfer'),
  ),
  'own name': guessed(TRANSFER, (row) => {
    const isOwn = row.namesHolder || row.otherEnd?.shownBy === 'earlier pairs';
    return isOwn && readsAs(row, 'to_person', 'from_person', 'bank_transfer');
  }),
  'equal sum elsewhere': guessed(asWorded, (row) => row.isOut && row.possibleTwin !== undefined),

  // These wait until no twin is found, since issuers hold savings too and no list holds every given name.
  'transfer to an issuer': guessed(
    UNLINKED_CARD,
    (row) => row.isOut && readsAs(row, 'bank_transfer') && says(row, 'issuer'),
  ),
  'transfer with a stranger': guessed(
    (row) => (row.isOut ? TO_PERSON : FROM_PERSON),
    (row) => readsAs(row, 'bank_transfer') && row.text.couldBePerson && !namesAccount(row),
  ),
  'move in a wallet': read(WALLET, (row) => {
    const isMove = says(row, 'cashOut', 'transfer', 'withdrawal') && !says(row, 'peer', 'cash', 'fee');
    return row.kind === 'wallet' && row.text.isGenericName && isMove;
  }),

  'pay taken back': read(['pay', 'returned_payment'], (row) => {
    const isToEmployer = row.isOut && row.history?.paysWages === true;
    return isToEmployer && says(row, 'payroll', 'directDeposit', 'undone', 'claim');
  }),
  'charge credited back': proven(
    refund,
    (row) => row.kind === 'card' && !row.isOut && row.history?.hasBought(row.bank.description) === true,
  ),
  'platform’s refund': read(
    refund,
    (row) => fitsPlatformRefund(row) && (isAtShop(row) || !!row.history?.hasBought(row.size)),
  ),
  'platform’s payout or refund': guessed(asWorded, (row) => fitsPlatformRefund(row) && readsAs(row, 'pay')),
  'regular deposit': guessed(['pay', 'regular_deposit'], (row) => {
    const isUnsaidRefund = readsAs(row, 'refund') && !isAtShop(row) && !says(row, 'refund');
    return row.history?.sendsRegularly === true && (readsAs(row, 'unknown_sender') || isUnsaidRefund);
  }),
  'refund of a purchase': read(refund, (row) => {
    const isSure = fitsPurchase(row) && !row.history?.largestPurchase?.guess.doubt;
    const isAtTill = row.kind === 'card' || isAtShop(row);
    return isSure && readsAs(row, 'refund', 'default') && (isAtTill || row.wording.strength === 'read');
  }),
  'perhaps a purchase refunded': guessed(refund, (row) => {
    const couldBePay = row.history?.paysWages || says(row, 'cashOut');
    return readsAs(row, 'refund', 'default', 'unknown_sender') && fitsPurchase(row) && !couldBePay;
  }),
  // An instalment is the same each time. A bare "loan payment" of any other sum may repay a line of credit.
  'loan payment of no set sum': guessed(asWorded, (row) => {
    const isInstalment = says(row, 'mortgage') || (isOddSum(row) && isRepeated(row));
    return readsAs(row, 'loan_payment') && row.text.isGenericName && !isInstalment;
  }),
  rent: guessed(
    ({ wording }) => ['housing', wording.reason],
    (row) => {
      const day = dayOfMonth(row.bank.date);
      const isDue = row.size >= SMALLEST_RENT_CENTS && (day >= RENT_DAYS.from || day <= RENT_DAYS.until);
      return readsAs(row, 'to_person', 'cheque') && isDue && isRepeated(row);
    },
  ),
  // The user's own memo may say anything: "Transfer from Savings - bonus".
  'memo on a transfer': guessed(asWorded, (row) => {
    const isMove = row.text.leadsWithTransfer && row.text.hasDirection && says(row, 'savings', 'account');
    return isMove && row.wording.categoryId !== 'transfer' && !readsAs(row, 'unlinked_card');
  }),
  'memo to or from a person': guessed(asWorded, (row) => {
    const isInMemo = row.text.trade?.strength === STRENGTH.laterTrade;
    return says(row, 'peer') && row.wording.strength === 'read' && (isInMemo || readsAs(row, 'pay'));
  }),
  // A town takes "tax instalments" too.
  'tax to an unknown name': guessed(
    asWorded,
    (row) => readsAs(row, 'income_tax') && row.text.hasOwnWords && !says(row, 'taxOffice'),
  ),
  'unusually large': guessed(
    asWorded,
    ({ wording, size }) =>
      wording.strength === 'read' && size > (LARGEST_USUAL_CENTS[wording.reason] ?? size),
  ),
};
