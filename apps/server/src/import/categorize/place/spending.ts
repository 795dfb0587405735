import { kindOf, type CategoryId } from '@savings-rate/domain/transactions/categories';
import type { Verdict } from '@savings-rate/domain/records/transaction';
import { says, verdict, type Entry } from '../entry';
import { categoryOfMerchantCode, categoryOfProvider } from '../text/bankFields';
import { STRENGTH } from '../text/trade';

function categoryOfCues(entry: Entry): CategoryId | undefined {
  if (says(entry, 'healthPlan')) return 'health';
  if (says(entry, 'insurance')) return 'bills';
  if (says(entry, 'payLater')) return 'shopping';
  if (says(entry, 'government')) return 'other';
  if (!says(entry, 'tax')) return undefined;
  // The tax that a town collects is on property.
  return entry.text.trade?.categoryId === 'bills' ? 'housing' : 'other';
}

export function providerCategoryOf({ row }: Entry): CategoryId | undefined {
  return row.providerCategory === undefined ? undefined : categoryOfProvider(row.providerCategory);
}

/** What a row that is known to be spending was spent on. */
export function spendingOn(entry: Entry): Verdict {
  const { row, text } = entry;
  const { trade } = text;
  if (trade && trade.strength >= STRENGTH.laterBrand && !says(entry, 'insurance')) {
    return verdict(trade.categoryId, 'merchant');
  }
  const isHomeTax = trade?.categoryId === 'housing' && says(entry, 'tax');
  const worded = isHomeTax ? 'housing' : categoryOfCues(entry);
  if (worded) return verdict(worded, text.isKnownName ? 'merchant' : 'wording');
  if (trade && trade.strength >= STRENGTH.laterTrade) return verdict(trade.categoryId, 'wording');

  const coded = row.merchantCode === undefined ? undefined : categoryOfMerchantCode(row.merchantCode);
  if (coded) return verdict(coded, 'merchant_code');
  const provided = providerCategoryOf(entry);
  if (provided && kindOf(provided) === 'expense') return verdict(provided, 'provider');
  return trade ? verdict(trade.categoryId, 'wording') : verdict('other', 'default');
}

/** Money back from where it was spent, which lowers that category. */
export function moneyBack(
  entry: Entry,
  reason: 'refund' | 'reimbursement',
  doubt?: Verdict['doubt'],
): Verdict {
  // An employer's name says nothing of what it repays.
  const isUnsaid = reason === 'reimbursement' && !says(entry, 'insurance', 'healthPlan');
  return verdict(isUnsaid ? 'other' : spendingOn(entry).categoryId, reason, doubt);
}
