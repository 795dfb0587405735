import { STRENGTH } from '../text/trade';
import { isAtShop, namesTrade, says, type RowFacts } from './row';

/* What a row's cues add up to, for money in and money out alike. */

/** Zelle, an e-Transfer, a wire or a person's name; or a wallet, unless it only carried a purchase. */
export function isWithPerson(row: RowFacts): boolean {
  if (says(row, 'peer', 'remitter') || (says(row, 'wallet') && !row.text.isKnownName)) return true;
  return row.text.isPerson && !namesTrade(row) && !namesAccount(row);
}

/** A bank's fee or interest, where "Condo Fees" is a merchant's. */
export function isBankCharge(row: RowFacts): boolean {
  if (namesTrade(row) || row.text.isPerson) return false;
  return says(row, 'fee') || (says(row, 'interest') && !says(row, 'transfer'));
}

/** A transfer by the bank, where "Acme Transfer & Storage" is a mover. */
export function isBankTransfer(row: RowFacts): boolean {
  const { leadsWithTransfer, looksLikeShop, hasDirection, accountDigits, isKnownName } = row.text;
  if (says(row, 'purchase')) return false;
  // People name an account for what it is to buy: "Withdrawal to Vacation XXXX1234".
  if (!says(row, 'transfer'))
    return says(row, 'withdrawal') && hasDirection && !!accountDigits[0] && !isKnownName;
  if (leadsWithTransfer) return hasDirection || !(looksLikeShop && namesTrade(row));
  return !looksLikeShop && !namesTrade(row);
}

/** The user's own savings or investments, where "Savings Mart" is a shop and "Fidelity Life" an insurer. */
export function isOwnSavings(row: RowFacts): boolean {
  const { text } = row;
  const isInvested = says(row, 'investments', 'retirement');
  if (says(row, 'insurance') && !isInvested) return false;
  if (says(row, 'broker')) return !(says(row, 'purchase') && namesTrade(row));
  // "Zelle to Oak Investments LLC" pays a landlord.
  if (says(row, 'peer', 'wallet')) return (isInvested || says(row, 'savings')) && !text.hasOwnWords;
  if (!isInvested && !says(row, 'savings')) {
    const isPot = says(row, 'maybeSavings', 'likelySavings') || (says(row, 'share') && !text.hasOwnWords);
    const isMoved = text.leadsWithTransfer || text.hasDirection || says(row, 'redeemed');
    return isPot && !isAtShop(row) && (isMoved || text.isGenericName);
  }
  if (isBankTransfer(row) || (says(row, 'product') && !namesTrade(row))) return true;
  // With cash or a cheque, "savings" is the account that the row is in.
  if (says(row, 'cash', 'cheque') && !isInvested) return false;
  // One "purchases" a term deposit or a fund too, but not in a town.
  if (says(row, 'purchase'))
    return !text.looksLikeShop && !namesTrade(row) && (text.isGenericName || says(row, 'investments'));
  const isTrade = namesTrade(row) || (text.trade?.strength === STRENGTH.leaning && !isInvested);
  return (!text.looksLikeShop || says(row, 'investments')) && (!isTrade || says(row, 'school'));
}

/** A word of money may be only part of a name, as in "Oak Investments", or name another's account: "Doe J Savings". */
export function couldBeAnothers(row: RowFacts): boolean {
  const { hasLoneMoneyWord, isPerson, nameKeys } = row.text;
  const hasInitial = nameKeys.slice(1).some(({ length }) => length === 1);
  return isBankTransfer(row) ? isPerson || hasInitial : hasLoneMoneyWord;
}

/** A loan or a mortgage, where "Pret A Manger" is lunch and "Zelle to Jo for car loan" a friend. */
export function isLoan(row: RowFacts): boolean {
  return (
    says(row, 'loan', 'mortgage') && (row.text.isKnownName || !(says(row, 'peer', 'wallet') || isAtShop(row)))
  );
}

/** A line of credit or a pay advance: what it buys is counted, so drawing and repaying it are not. */
export function isRevolving(row: RowFacts): boolean {
  // "Loc" is also a union's local, or a location.
  const isName = row.text.hasLoneMoneyWord && !says(row, 'payment', 'transfer', 'proceeds');
  return (
    says(row, 'advance') || (says(row, 'lineOfCredit') && !isName && !isAtShop(row) && !says(row, 'peer'))
  );
}

/** A payment to a credit card, where "Visa Debit Purchase" and "Visa Photo Studio" are not. */
export function isCardPayment(row: RowFacts): boolean {
  const isPayment = says(row, 'payment', 'thanks');
  if (says(row, 'peer', 'cash')) return false;
  // Some issuers take payment by debit card.
  if (says(row, 'purchase') || (isAtShop(row) && !isPayment))
    return row.text.isKnownName && says(row, 'issuer', 'creditCard') && !row.text.trade;
  if (says(row, 'wallet') && !says(row, 'creditCard', 'issuer')) return false;
  if (says(row, 'creditCard', 'card'))
    return isPayment || isBankTransfer(row) || says(row, 'storeCard') || !namesTrade(row);
  if (says(row, 'loan', 'mortgage', 'lineOfCredit', 'savings', 'investments', 'retirement', 'broker'))
    return false;
  if (says(row, 'issuer')) return isPayment || !says(row, 'transfer');
  if (!isPayment || says(row, 'insurance', 'transfer', 'account')) return false;
  return says(row, 'storeCard') || (says(row, 'bank') && !namesTrade(row));
}

/** Names an account or a bank as the other end: "Withdrawal to XXXX1234", "Transfer from Checking". */
export function namesAccount(row: RowFacts): boolean {
  const { accountDigits, hasDirection, isGenericName } = row.text;
  // A biller's row may have the word "account" too.
  const isAddressed = hasDirection && !says(row, 'payment');
  if (says(row, 'account')) return isGenericName || isAddressed || says(row, 'transfer');
  return says(row, 'bank') || (isAddressed && accountDigits.length > 0);
}

/** Says that it undoes an earlier row. The fee for a returned payment does not, and "Rev" may be revenue. */
export function isUndoing(row: RowFacts): boolean {
  if (row.account.type === 'other' || says(row, 'fee', 'taxOffice') || isAtShop(row)) return false;
  if (!row.isOut && says(row, 'payroll', 'pension', 'benefit', 'thanks')) return false;
  if (says(row, 'undone')) return !row.isOut || !namesTrade(row) || says(row, 'payroll', 'pay', 'deposit');
  // "Return" alone is a shop's word. Some cards undo a payment by repeating its words with the other sign.
  const saysSo = row.isOut ? row.account.type === 'credit' && says(row, 'thanks') : says(row, 'refund');
  return saysSo && row.text.isGenericName && says(row, 'thanks', 'payment', 'transfer', 'peer', 'cheque');
}
