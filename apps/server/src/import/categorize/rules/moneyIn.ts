import { isAtShop, isOddSum, isRoundSum, namesTrade, says, type RowFacts } from '../facts/row';
import {
  isBankCharge,
  isBankTransfer,
  isBetweenPeople,
  isLoan,
  isOwnSavings,
  isRevolving,
  namesAccount,
  couldBeAnothers,
} from '../facts/signs';
import { always, guessed, read, type Placing, type Rules } from './rule';
import { providerCategoryOf, refundOf, spendingOn } from './spending';

const LARGEST_USUAL_REWARD_CENTS = 500_00;
const LARGEST_USUAL_INTEREST_CENTS = 1000_00;
const LARGEST_USUAL_REFUND_CENTS = 500_00;
const PAY: Placing = ['pay', 'pay'];
const BENEFIT: Placing = ['other_income', 'benefit'];
const BORROWING: Placing = ['transfer', 'borrowing'];

/** An employer's name says nothing of what it repays. */
const reimbursementOf = (row: RowFacts): Placing => [
  says(row, 'insurance', 'healthPlan') ? spendingOn(row)[0] : 'other',
  'reimbursement',
];

const isFromGovernment = (row: RowFacts): boolean =>
  says(row, 'government', 'tax') &&
  !says(row, 'purchase', 'loan', 'mortgage', 'retirement', 'transfer', 'pay');
const isInterest = (row: RowFacts): boolean =>
  says(row, 'interest') && !isAtShop(row) && !(says(row, 'transfer') && says(row, 'savings', 'account'));
const isReward = (row: RowFacts): boolean =>
  !isAtShop(row) && (says(row, 'reward') || (says(row, 'redeemed') && !isOwnSavings(row)));
const isDeposit = (row: RowFacts): boolean =>
  says(row, 'cashOut') || (says(row, 'deposit', 'directDeposit') && !says(row, 'purchase'));

/** Money into a checking or savings account, or a wallet. */
export const MONEY_IN: Rules<RowFacts> = {
  // Its staff and its retirees get the same wording.
  'broker’s direct deposit': guessed(PAY, (row) => says(row, 'payroll') && says(row, 'broker', 'retirement')),
  payroll: read(PAY, (row) => {
    const isOtherMoney =
      says(row, 'reimbursement', 'purchase', 'benefit') || (says(row, 'advance') && row.text.isKnownName);
    return (
      says(row, 'payroll') &&
      !isOtherMoney &&
      !row.text.isPerson &&
      !(says(row, 'tax') && !row.text.hasOwnWords) &&
      !(row.text.leadsWithTransfer && namesAccount(row))
    );
  }),
  'fee given back': read(
    ['bills', 'refund'],
    (row) =>
      isBankCharge(row) &&
      says(row, 'fee') &&
      (row.text.isGenericName || says(row, 'refund', 'undone', 'reward')),
  ),
  'from a person': guessed(['other_income', 'from_person'], (row) => {
    const isRefund = says(row, 'wallet') && says(row, 'refund');
    return isBetweenPeople(row)
      ? !isRefund && !says(row, 'broker', 'advance')
      : row.text.isPerson && !namesAccount(row);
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
    (row) =>
      says(row, 'healthPlan') || (says(row, 'claim') && !(says(row, 'benefit') && row.text.isGenericName)),
  ),
  // An insurer's "benefit" may repay a bill or replace pay.
  'perhaps a benefit': guessed(
    BENEFIT,
    (row) =>
      (says(row, 'benefit') && says(row, 'insurance', 'claim')) ||
      (says(row, 'state') && says(row, 'refund')),
  ),
  benefit: read(BENEFIT, (row) => says(row, 'benefit') && !isLoan(row) && !isAtShop(row)),
  'pay or bonus': read(PAY, (row) => {
    if (says(row, 'bonus')) return !row.text.isGenericName && !says(row, 'bank', 'issuer', 'broker');
    return (
      says(row, 'pay') &&
      !says(row, 'payLater', 'advance', 'refund') &&
      !row.text.leadsWithTransfer &&
      !isAtShop(row)
    );
  }),
  // A deposit that comes to term may be worded like its interest, and a fund's redemption like points.
  'large interest': guessed(['other_income', 'interest'], (row) =>
    isInterest(row)
      ? row.size > LARGEST_USUAL_INTEREST_CENTS
      : says(row, 'maybeInterest') && isOwnSavings(row),
  ),
  interest: read(['other_income', 'interest'], isInterest),
  'fund redeemed': read(
    ['transfer', 'own_savings'],
    (row) => says(row, 'redeemed') && says(row, 'maybeSavings', 'likelySavings'),
  ),
  'large reward': guessed(
    ['other_income', 'reward'],
    (row) => isReward(row) && row.size > LARGEST_USUAL_REWARD_CENTS,
  ),
  reward: read(['other_income', 'reward'], isReward),
  // A school's "refund" is often a loan or a grant passed on, and a betting site's may be winnings.
  'perhaps a refund': guessed(
    refundOf,
    (row) =>
      says(row, 'wager') ||
      (says(row, 'refund') &&
        !isAtShop(row) &&
        (says(row, 'school') || !(row.text.isKnownName || namesTrade(row)))),
  ),
  refund: read(refundOf, (row) => says(row, 'refund', 'payLater') && !isOwnSavings(row)),
  'cheque or cash deposited': guessed(
    ['other_income', 'deposit'],
    (row) => says(row, 'cash', 'cheque') && !says(row, 'cashAdvance', 'broker') && !isBankTransfer(row),
  ),
  'drawn on credit': read(
    BORROWING,
    (row) =>
      isRevolving(row) ||
      says(row, 'cashAdvance') ||
      (says(row, 'creditCard', 'card') && isBankTransfer(row)),
  ),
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
    ['transfer', 'own_savings'],
    (row) => isOwnSavings(row) && (says(row, 'broker', 'investments') || couldBeAnothers(row)),
  ),
  'from savings': read(['transfer', 'own_savings'], isOwnSavings),
  'platform’s payout': read(
    PAY,
    (row) => says(row, 'platform') && (says(row, 'cashOut') || !says(row, 'purchase', 'wallet')),
  ),
  'round advance': guessed(BORROWING, (row) => says(row, 'proceeds') && isRoundSum(row) && !namesTrade(row)),
  // Insurers also pay out annuities and plans.
  'from an insurer': guessed(reimbursementOf, (row) => says(row, 'insurance')),
  'refund at a till': read(
    refundOf,
    (row) =>
      (isAtShop(row) || says(row, 'wallet')) && (namesTrade(row) || says(row, 'undone')) && !isDeposit(row),
  ),
  'transfer in': guessed(['transfer', 'bank_transfer'], (row) => {
    if (isBankTransfer(row)) return namesAccount(row) || !says(row, 'company');
    return (
      (namesAccount(row) || says(row, 'issuer')) &&
      !namesTrade(row) &&
      !says(row, 'directDeposit', 'purchase')
    );
  }),
  // A shop refunds to the card, and pays its staff through the clearing house.
  'from a shop': guessed(
    refundOf,
    (row) =>
      !isDeposit(row) &&
      (isAtShop(row) ||
        (namesTrade(row) && row.size <= LARGEST_USUAL_REFUND_CENTS && !says(row, 'noise', 'payment'))),
  ),
  'direct deposit': guessed(PAY, (row) => says(row, 'directDeposit') || providerCategoryOf(row) === 'pay'),
  'unknown sender': guessed(['other_income', 'unknown_sender'], always),
};
