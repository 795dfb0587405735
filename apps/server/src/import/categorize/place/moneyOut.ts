import type { Verdict } from '@savings-rate/domain/records/transaction';
import { isAtShop, namesTrade, says, verdict, type Entry } from '../entry';
import {
  isBankCharge,
  isBankTransfer,
  isBetweenPeople,
  isCardPayment,
  isLoan,
  isOwnSavings,
  isRevolving,
  namesAccount,
} from './signs';
import { providerCategoryOf, spendingOn } from './spending';
import { isChosenSum, isOddSum } from './sums';

export const BANK_TRANSFER = verdict('transfer', 'bank_transfer', 'always');

export function loanPayment(isMortgage: boolean): Verdict {
  return verdict(isMortgage ? 'housing' : 'debt', 'loan_payment');
}

export function paymentToSomeone(entry: Entry): Verdict {
  const spending = spendingOn(entry);
  const isKnownBusiness = namesTrade(entry.text) || says(entry, 'insurance', 'government');
  return isKnownBusiness ? spending : verdict('other', 'to_person', 'if_large');
}

function transferOut(entry: Entry): Verdict {
  const { text } = entry;
  if (namesAccount(entry)) return BANK_TRANSFER;
  if (text.isPerson) return paymentToSomeone(entry);
  // A bank transfer can pay a business, but "Transfer to Vacation" only names a pot of savings.
  const isBill = text.isKnownName
    ? namesTrade(text) || says(entry, 'insurance', 'government')
    : says(entry, 'company');
  if (
    isBill ||
    (namesTrade(text) && text.trade?.categoryId === 'housing' && !says(entry, 'tax', 'insurance'))
  ) {
    return { ...spendingOn(entry), ...(!text.isKnownName && { doubt: 'if_large' }) };
  }
  return BANK_TRANSFER;
}

/** A broker's name beside a trade, or with more words and an odd sum, is most likely a namesake's. */
function saving(entry: Entry): Verdict {
  const { text } = entry;
  const isSaid = says(entry, 'savings', 'investments', 'retirement', 'transfer');
  const isNamesake =
    text.hasOwnWords && (namesTrade(text) || (text.trade ? !isChosenSum(entry) : isOddSum(entry)));
  return !isSaid && isNamesake && says(entry, 'broker')
    ? { ...spendingOn(entry), doubt: 'always' }
    : verdict('transfer', 'own_savings');
}

/** Money out of a checking or savings account. The first rule that fits decides. */
export function guessMoneyOut(entry: Entry): Verdict {
  const { text } = entry;
  if (isBankCharge(entry) && !says(entry, 'mortgage')) return verdict('bills', 'fee');
  if (isCardPayment(entry)) return verdict('debt', 'unlinked_card');
  if (isRevolving(entry) && !says(entry, 'mortgage')) return verdict('transfer', 'borrowing');
  if (isLoan(entry)) return loanPayment(says(entry, 'mortgage'));
  if (isOwnSavings(entry)) return saving(entry);
  if (isBetweenPeople(entry)) return paymentToSomeone(entry);
  if (says(entry, 'wallet', 'payLater')) return spendingOn(entry);
  if (isBankTransfer(entry)) return transferOut(entry);
  if (says(entry, 'cash') && !says(entry, 'purchase')) return verdict('other', 'cash');
  if (isAtShop(entry)) return spendingOn(entry);
  if (says(entry, 'likelySavings') && !text.isPerson && !says(entry, 'tax', 'government'))
    return namesTrade(text)
      ? { ...spendingOn(entry), doubt: 'always' }
      : verdict('transfer', 'own_savings', 'always');
  if (namesTrade(text)) return spendingOn(entry);
  if (says(entry, 'cheque') && text.isGenericName) return verdict('other', 'cheque');
  if (says(entry, 'insurance', 'government', 'tax', 'healthPlan')) return spendingOn(entry);
  if (namesAccount(entry) || providerCategoryOf(entry) === 'transfer') return BANK_TRANSFER;
  if (says(entry, 'maybeSavings')) return { ...spendingOn(entry), doubt: 'always' };
  if (text.isPerson) return paymentToSomeone(entry);
  if (says(entry, 'withdrawal') && text.name === '') return verdict('other', 'cash');
  return spendingOn(entry);
}
