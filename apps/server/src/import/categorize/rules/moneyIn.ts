import { isAtShop, isOddSum, namesTrade, says, type RowFacts } from '../facts/row';
import {
  isBankTransfer,
  isWithPerson,
  isLoan,
  isOwnSavings,
  isRevolving,
  namesAccount,
  couldBeAnothers,
} from '../facts/signs';
import { BORROWING, FROM_PERSON, PAY, SAVINGS, TRANSFER } from './placings';
import { always, guessed, read, type Placing, type Rules } from './rule';
import { providerCategoryOf, refundOf, spendingOn } from './spending';

const LARGEST_USUAL_REFUND_CENTS = 500_00;
const BENEFIT: Placing = ['other_income', 'benefit'];
const INTEREST: Placing = ['other_income', 'interest'];

/** An employer's name says nothing of what it repays. */
const reimbursementOf = (row: RowFacts): Placing => [
  says(row, 'insurance', 'healthPlan') ? spendingOn(row)[0] : 'other',
  'reimbursement',
];

const isFromGovernment = (row: RowFacts): boolean =>
  says(row, 'government', 'tax') &&
  !says(row, 'purchase', 'loan', 'mortgage', 'retirement', 'transfer', 'pay');
const isDeposit = (row: RowFacts): boolean =>
  says(row, 'cashOut') || (says(row, 'deposit', 'directDeposit') && !says(row, 'purchase'));

/** Money into a checking or savings account, or a wallet. */
export const MONEY_IN: Rules<RowFacts> = {
  // Its staff and its retirees get the same wording.
  'broker’s direct deposit': guessed(PAY, (row) => says(row, 'payroll') && says(row, 'broker', 'retirement')),
  payroll: read(PAY, (row) => {
    const isAdvance = says(row, 'advance') && row.text.isKnownName;
    const isMoved = row.text.isPerson || (row.text.leadsWithTransfer && namesAccount(row));
    const isOther =
      says(row, 'reimbursement', 'purchase', 'benefit') || (says(row, 'tax') && !row.text.hasOwnWords);
    return says(row, 'payroll') && !isAdvance && !isMoved && !isOther;
  }),
  'fee given back': read(
    ['bills', 'refund'],
    (row) => says(row, 'fee') && (row.text.isGenericName || says(row, 'refund', 'undone', 'reward')),
  ),
  'from a person': guessed(FROM_PERSON, (row) => {
    const isRefund = says(row, 'wallet') && says(row, 'refund');
    return isWithPerson(row) && !isRefund && !says(row, 'broker', 'advance');
  }),
  pension: read(PAY, (row) => says(row, 'pension')),
  'expenses repaid': read(
    reimbursementOf,
    (row) => says(row, 'reimbursement', 'expensePlan') && !row.text.leadsWithTransfer,
  ),
  // A government also lends, and repays its staff's expenses.
  'government’s unknown payment': guessed(
    BENEFIT,
    (row) => isFromGovernment(row) && row.text.hasOwnWords && !says(row, 'benefit', 'tax', 'refund'),
  ),
  'government or tax refund': read(BENEFIT, isFromGovernment),
  'health claim': read(
    reimbursementOf,
    (row) => says(row, 'healthPlan', 'claim') && !(says(row, 'benefit') && row.text.isGenericName),
  ),
  // An insurer's "benefit" may repay a bill or replace pay.
  'perhaps a benefit': guessed(BENEFIT, (row) =>
    says(row, 'benefit') ? says(row, 'insurance', 'claim') : says(row, 'state') && says(row, 'refund'),
  ),
  benefit: read(BENEFIT, (row) => says(row, 'benefit') && !isLoan(row) && !isAtShop(row)),
  'pay or bonus': read(PAY, (row) => {
    if (says(row, 'bonus')) return !row.text.isGenericName && !says(row, 'bank', 'issuer', 'broker');
    const isOtherMoney = says(row, 'payLater', 'advance', 'refund') || row.text.leadsWithTransfer;
    return says(row, 'pay') && !isOtherMoney && !isAtShop(row);
  }),
  interest: read(INTEREST, (row) => {
    const isAccountsName = says(row, 'transfer') && says(row, 'savings', 'account');
    return says(row, 'interest') && !isAtShop(row) && !isAccountsName;
  }),
  'perhaps interest': guessed(INTEREST, (row) => says(row, 'maybeInterest') && isOwnSavings(row)),
  reward: read(['other_income', 'reward'], (row) => {
    const isPoints = says(row, 'redeemed') && !isOwnSavings(row);
    return (says(row, 'reward') || isPoints) && (row.text.isGenericName || !isAtShop(row));
  }),
  // A school's "refund" is often a loan or a grant passed on, and a betting site's may be winnings.
  'perhaps a refund': guessed(refundOf, (row) => {
    const isSeller = (row.text.isKnownName || namesTrade(row)) && !says(row, 'school');
    return says(row, 'wager') || (says(row, 'refund') && !isAtShop(row) && !isSeller);
  }),
  refund: read(refundOf, (row) => says(row, 'refund', 'payLater') && !isOwnSavings(row)),
  'cheque or cash deposited': guessed(
    ['other_income', 'deposit'],
    (row) => says(row, 'cash', 'cheque') && !says(row, 'cashAdvance', 'broker') && !isBankTransfer(row),
  ),
  'drawn on credit': read(BORROWING, (row) => {
    const isFromCard = says(row, 'creditCard', 'card') && isBankTransfer(row);
    return isRevolving(row) || isFromCard || says(row, 'cashAdvance');
  }),
  'loan paid out': read(
    BORROWING,
    (row) => isLoan(row) && (says(row, 'proceeds') || !(isOddSum(row) || couldBeAnothers(row))),
  ),
  // Lenders also pay wages and send back overpayments.
  'from a lender': guessed(BORROWING, isLoan),
  'from a retirement plan': guessed(
    ['transfer', 'retirement_withdrawal'],
    (row) => isOwnSavings(row) && says(row, 'retirement'),
  ),
  // A retiree may live on it.
  'from a broker or another’s savings': guessed(
    SAVINGS,
    (row) => isOwnSavings(row) && (says(row, 'broker', 'investments') || couldBeAnothers(row)),
  ),
  'from savings': read(SAVINGS, isOwnSavings),
  'platform’s payout': read(
    PAY,
    (row) => says(row, 'platform') && (says(row, 'cashOut') || !says(row, 'purchase', 'wallet')),
  ),
  // Insurers also pay out annuities and plans.
  'from an insurer': guessed(reimbursementOf, (row) => says(row, 'insurance')),
  'refund at a till': read(
    refundOf,
    (row) =>
      (isAtShop(row) || says(row, 'wallet')) && (namesTrade(row) || says(row, 'undone')) && !isDeposit(row),
  ),
  'transfer in': guessed(TRANSFER, (row) =>
    isBankTransfer(row)
      ? !says(row, 'company')
      : namesAccount(row) && !namesTrade(row) && !says(row, 'directDeposit', 'purchase'),
  ),
  // A shop refunds to the card, and pays its staff through the clearing house.
  'from a shop': guessed(refundOf, (row) => {
    const isLikeRefund = row.size <= LARGEST_USUAL_REFUND_CENTS && !says(row, 'noise', 'payment');
    return !isDeposit(row) && (isAtShop(row) || (namesTrade(row) && isLikeRefund));
  }),
  'direct deposit': guessed(PAY, (row) => says(row, 'directDeposit') || providerCategoryOf(row) === 'pay'),
  'unknown sender': guessed(['other_income', 'unknown_sender'], always),
};
