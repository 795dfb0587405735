import type { CategoryId } from '@savings-rate/domain/transactions/categories';
import { isAtShop, isOddSum, isRoundSum, namesTrade, says, type RowFacts } from '../facts/row';
import {
  isBankCharge,
  isBankTransfer,
  isWithPerson,
  isCardPayment,
  isLoan,
  isOwnSavings,
  isRevolving,
  namesAccount,
  couldBeAnothers,
} from '../facts/signs';
import { BORROWING, FEE, SAVINGS, TO_PERSON, TRANSFER, UNLINKED_CARD } from './placings';
import { always, guessed, proven, read, type Rule, type Rules } from './rule';
import { loanPayment, providerCategoryOf, spendingOn } from './spending';

/** Other trades seldom bill a round sum, so their word may be just part of a firm's name. */
const BILLED = new Set<CategoryId | undefined>(['housing', 'bills', 'health', 'other']);

const namesBiller = (row: RowFacts): boolean =>
  namesTrade(row) || says(row, 'insurance', 'healthPlan', 'government');

export const INCOME_TAX: Rule<RowFacts> = read(['other_income', 'income_tax'], (row) => {
  // A tax office also collects support payments, student loans, and fees for licences and vehicles.
  if (says(row, 'benefit', 'loan', 'savings')) return false;
  // Those who prepare returns have the tax in their name.
  if (says(row, 'incomeTax'))
    return !namesTrade(row) && (says(row, 'taxOffice') || !row.text.hasOwnWords || !isAtShop(row));
  return (
    says(row, 'taxOffice') &&
    !isAtShop(row) &&
    !(namesTrade(row) && row.text.trade?.categoryId === 'transport')
  );
});

/** Money out of a checking or savings account, or a wallet. */
export const MONEY_OUT: Rules<RowFacts> = {
  'bank charge': read(FEE, (row) => isBankCharge(row) && !says(row, 'mortgage')),
  'income tax': INCOME_TAX,
  // Such a "card" may be prepaid, or a line of credit.
  'round transfer to a card': guessed(
    UNLINKED_CARD,
    (row) => isCardPayment(row) && isBankTransfer(row) && isRoundSum(row) && !says(row, 'creditCard'),
  ),
  'card payment': read(UNLINKED_CARD, isCardPayment),
  'line of credit repaid': read(BORROWING, (row) => isRevolving(row) && !says(row, 'mortgage')),
  'loan payment': read(loanPayment, isLoan),
  'broker’s namesake': guessed(
    spendingOn,
    (row) => row.text.isNamesake && !isBankTransfer(row) && (namesTrade(row) || !isRoundSum(row)),
  ),
  // Brokers issue cards and loans too, whose payments have cents.
  'perhaps saved': guessed(
    SAVINGS,
    (row) => isOwnSavings(row) && (couldBeAnothers(row) || (says(row, 'payment') && isOddSum(row))),
  ),
  saved: read(SAVINGS, isOwnSavings),
  'sent to a business': read(spendingOn, (row) => says(row, 'peer', 'wallet') && namesBiller(row)),
  // Like a payment to a card that is not linked, it stands in for what we cannot see.
  'paid through a wallet': read(
    TO_PERSON,
    (row) => says(row, 'wallet') && says(row, 'payment', 'purchase') && !row.text.name,
  ),
  'sent to a person': guessed(TO_PERSON, isWithPerson),
  // "Transfer to Vacation" only names a pot of savings.
  'bill paid by transfer': guessed(spendingOn, (row) => {
    const isRent = row.text.trade?.categoryId === 'housing';
    const isBill = row.text.isKnownName ? namesBiller(row) : isRent || says(row, 'company');
    return isBankTransfer(row) && !namesAccount(row) && isBill;
  }),
  'transfer out': guessed(TRANSFER, isBankTransfer),
  'cash withdrawal': read(['other', 'cash'], (row) => says(row, 'cash') && !says(row, 'purchase')),
  // One also "purchases" a bank draft, and fills an online account by debit card.
  'money bought': guessed(
    spendingOn,
    (row) => isAtShop(row) && says(row, 'cheque', 'bank') && !row.text.hasOwnWords && !namesTrade(row),
  ),
  'purchase at a till': proven(spendingOn, isAtShop),
  'investor’s word': guessed(SAVINGS, (row) => says(row, 'likelySavings') && !namesTrade(row)),
  'round sum to a trade’s word': guessed(
    spendingOn,
    (row) =>
      namesTrade(row) && !row.text.isKnownName && isRoundSum(row) && !BILLED.has(row.text.trade?.categoryId),
  ),
  // Insurers sell funds too, for round sums.
  'merchant or biller': read(spendingOn, (row) => {
    const isBill =
      says(row, 'premium', 'healthPlan', 'payLater') || (says(row, 'insurance') && !isRoundSum(row));
    return (isBill || namesTrade(row)) && !says(row, 'savings', 'likelySavings');
  }),
  cheque: guessed(['other', 'cheque'], (row) => says(row, 'cheque') && row.text.isGenericName),
  'sent to an account': guessed(
    TRANSFER,
    (row) => !namesBiller(row) && (namesAccount(row) || providerCategoryOf(row) === 'transfer'),
  ),
  'bare withdrawal': guessed(['other', 'cash'], (row) => says(row, 'withdrawal') && row.text.name === ''),
  'unknown debit': guessed(spendingOn, always),
};
