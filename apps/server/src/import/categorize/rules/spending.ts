import type { Reason } from '@savings-rate/domain/records/transaction';
import { kindOf, type CategoryId } from '@savings-rate/domain/transactions/categories';
import { namesTrade, says, type RowFacts } from '../facts/row';
import { categoryOfMerchantCode, categoryOfProvider } from '../text/bankFields';
import { STRENGTH } from '../text/trade';
import type { Placing } from './rule';

/** The reasons that `spendingOn` gives. */
export const PURCHASE_REASONS: ReadonlySet<Reason> = new Set([
  'merchant',
  'wording',
  'merchant_code',
  'provider',
  'default',
]);

function categoryOfCues(row: RowFacts): CategoryId | undefined {
  const traded = row.text.trade?.categoryId;
  if (says(row, 'healthPlan')) return 'health';
  if (says(row, 'insurance')) return 'bills';
  if (says(row, 'payLater')) return 'shopping';
  // The tax that a town collects is on property.
  if (says(row, 'tax') && (traded === 'bills' || traded === 'housing')) return 'housing';
  return says(row, 'government', 'tax') ? 'other' : undefined;
}

export const providerCategoryOf = ({ bank }: RowFacts): CategoryId | undefined =>
  categoryOfProvider(bank.providerCategory ?? '');

/** What a row that is taken for spending was spent on. */
export function spendingOn(row: RowFacts): Placing {
  const { trade, isKnownName } = row.text;
  if (trade && trade.strength >= STRENGTH.laterBrand && !says(row, 'insurance'))
    return [trade.categoryId, 'merchant'];
  const worded = categoryOfCues(row);
  if (worded) return [worded, isKnownName ? 'merchant' : 'wording'];
  if (trade && namesTrade(row)) return [trade.categoryId, 'wording'];

  const coded = categoryOfMerchantCode(row.bank.merchantCode ?? '');
  if (coded) return [coded, 'merchant_code'];
  const provided = providerCategoryOf(row);
  if (provided && kindOf(provided) === 'expense') return [provided, 'provider'];
  return trade ? [trade.categoryId, 'wording'] : ['other', 'default'];
}

export const refundOf = (row: RowFacts): Placing => [spendingOn(row)[0], 'refund'];

export const loanPayment = (row: RowFacts): Placing => [
  says(row, 'mortgage') ? 'housing' : 'debt',
  'loan_payment',
];
