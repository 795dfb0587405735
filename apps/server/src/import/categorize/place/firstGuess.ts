import type { Verdict } from '@savings-rate/domain/records/transaction';
import { isAtShop, namesTrade, says, verdict, type Entry } from '../entry';
import { weighed } from './evidence';
import { guessMoneyIn } from './moneyIn';
import { guessMoneyOut, loanPayment, paymentToSomeone } from './moneyOut';
import { isBankCharge, isBankTransfer, isBetweenPeople, isCardPayment } from './signs';
import { moneyBack, spendingOn } from './spending';

const PAYMENT_RECEIVED = verdict('transfer', 'card_payment_received');

function guessCardCharge(entry: Entry): Verdict {
  const { text } = entry;
  if (isBankCharge(entry) && !text.looksLikeShop) return verdict('bills', 'fee');

  if (says(entry, 'broker') && !says(entry, 'insurance') && !text.isAmbiguousName)
    return verdict('transfer', 'own_savings');
  if (isBetweenPeople(entry) && (text.isPerson || says(entry, 'peer', 'remitter')))
    return paymentToSomeone(entry);
  if (isAtShop(entry) || namesTrade(text)) return spendingOn(entry);
  if (text.looksLikeShop && !text.hasDirection && !says(entry, 'lineOfCredit', 'cash'))
    return spendingOn(entry);
  // A line of credit can pay a card.
  const namesCard = says(entry, 'card', 'creditCard', 'issuer') && !says(entry, 'lineOfCredit', 'cash');
  if (namesCard && (!text.hasOwnWords || says(entry, 'payment', 'bank')) && isCardPayment(entry))
    return verdict('debt', 'unlinked_card');
  // An overpaid card sends the balance back.
  if (says(entry, 'overpaid')) return verdict('transfer', 'bank_transfer');
  if (
    says(entry, 'lineOfCredit') ||
    text.leadsWithTransfer ||
    (says(entry, 'transfer', 'proceeds') && text.isGenericName)
  ) {
    return verdict('transfer', 'borrowing');
  }
  if (says(entry, 'cash', 'withdrawal') && !text.trade) return verdict('other', 'cash');
  if (says(entry, 'cheque') && text.isGenericName) return verdict('other', 'cheque');
  return says(entry, 'loan', 'mortgage') ? loanPayment(says(entry, 'mortgage')) : spendingOn(entry);
}

function guessCardCredit(entry: Entry): Verdict {
  const { text } = entry;
  const isUndone = says(entry, 'refund', 'undone');
  const isPaid = says(entry, 'thanks')
    ? !isUndone || text.isGenericName
    : text.leadsWithTransfer && !isUndone;
  if (isPaid && !says(entry, 'redeemed')) return PAYMENT_RECEIVED;
  const isShop = (text.looksLikeShop || isUndone) && namesTrade(text);
  if (says(entry, 'reward', 'redeemed') && !isShop && !says(entry, 'fee'))
    return verdict('other_income', 'reward');
  if (isBankCharge(entry)) return verdict('bills', 'refund');
  if (isUndone || says(entry, 'purchase')) return moneyBack(entry, 'refund');
  if (entry.typeCue === 'payment' || isBankTransfer(entry)) return PAYMENT_RECEIVED;

  const isMerchant = namesTrade(text) || says(entry, 'insurance', 'payLater', 'wallet', 'healthPlan');
  const isPayment = says(
    entry,
    'payment',
    'deposit',
    'bank',
    'lineOfCredit',
    'cash',
    'cheque',
    'peer',
    'account',
    'payroll',
  );
  if (isPayment && (!isMerchant || says(entry, 'issuer', 'creditCard', 'storeCard'))) {
    if (!text.looksLikeShop || text.isGenericName || says(entry, 'bank')) return PAYMENT_RECEIVED;
  }
  if (text.isGenericName && says(entry, 'noise') && !text.looksLikeShop) return PAYMENT_RECEIVED;
  const isKnown = isMerchant || text.looksLikeShop;
  return isKnown ? moneyBack(entry, 'refund') : verdict(spendingOn(entry).categoryId, 'default', 'always');
}

/** Inside a loan or an investment account, nearly everything is the user's own money moving. */
function guessInOtherAccount(entry: Entry, isLoanAccount: boolean): Verdict {
  if (isLoanAccount) return verdict('transfer', 'loan_side');
  if (entry.isOut && isBankCharge(entry)) return verdict('bills', 'fee');
  if (entry.isOut && isAtShop(entry) && entry.text.trade) return spendingOn(entry);
  if (!entry.isOut && says(entry, 'interest')) return verdict('other_income', 'interest');
  return verdict('transfer', 'own_savings');
}

/** What a row is by its own words, direction and account, before any other row is looked at. */
export function firstGuess(entry: Entry, isLoanAccount: boolean): Verdict {
  const { account, isOut } = entry;
  if (account.type === 'other') return guessInOtherAccount(entry, isLoanAccount);
  if (account.type === 'credit') return isOut ? guessCardCharge(entry) : guessCardCredit(entry);
  return weighed(entry, isOut || entry.row.amountCents === 0 ? guessMoneyOut(entry) : guessMoneyIn(entry));
}
