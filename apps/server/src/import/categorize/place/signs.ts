import { isAtShop, namesTrade, says, type Entry } from '../entry';

/* Readings of a row's cues that hold for money in and money out alike. */

/** Zelle, an e-Transfer, a wire or a wallet, unless the wallet only carried a purchase. */
export function isBetweenPeople(entry: Entry): boolean {
  if (says(entry, 'peer', 'remitter')) return true;
  if (!says(entry, 'wallet') || says(entry, 'payLater', 'creditCard', 'issuer')) return false;
  return entry.text.isPerson || !(entry.text.isKnownName || namesTrade(entry.text));
}

/** A bank's fee or interest, where "Condo Fees" is a merchant's. */
export function isBankCharge(entry: Entry): boolean {
  if (!says(entry, 'fee', 'interest') || namesTrade(entry.text)) return false;
  if (says(entry, 'peer', 'wallet'))
    return (
      entry.text.isGenericName || (says(entry, 'fee') && !entry.text.hasDirection && !entry.text.isPerson)
    );
  return !says(entry, 'transfer') || says(entry, 'fee');
}

/** A transfer by the bank, where "Acme Transfer & Storage" is a mover. */
export function isBankTransfer(entry: Entry): boolean {
  if (!says(entry, 'transfer') || says(entry, 'purchase')) return false;
  const { text } = entry;
  if (!text.leadsWithTransfer) return !text.looksLikeShop && !namesTrade(text);
  return text.hasDirection || !text.looksLikeShop || !namesTrade(text);
}

/** The user's own savings or investments, where "Savings Mart" is a shop and "Fidelity Life" an insurer. */
export function isOwnSavings(entry: Entry): boolean {
  const { text } = entry;
  const isInvested = says(entry, 'investments', 'retirement');
  if (says(entry, 'insurance') && !isInvested) return false;
  if (says(entry, 'tax') && !says(entry, 'transfer', 'savings')) return false;
  if (says(entry, 'share') && text.isGenericName && isBankTransfer(entry)) return !says(entry, 'cheque');
  if (says(entry, 'broker')) return !(says(entry, 'purchase') && namesTrade(text));
  if (!isInvested && !says(entry, 'savings'))
    return says(entry, 'maybeSavings', 'likelySavings') && isBetweenOwnPots(entry);
  if (isBankTransfer(entry)) return true;
  // With cash or a cheque, "savings" is the account that the row is in.
  if (!isInvested && (says(entry, 'cash') || (says(entry, 'cheque') && entry.account.type === 'savings')))
    return false;
  // One "purchases" a certificate or a fund too, but not in a town.
  const isProduct = text.isGenericName || says(entry, 'investments');
  if (says(entry, 'purchase') && isProduct && !text.looksLikeShop && !text.trade) return true;
  if (isAtShop(entry) || namesTrade(text)) return says(entry, 'school') && !isAtShop(entry);
  // "Zelle to Oak Investments LLC" pays a landlord, and Ira may be a friend.
  if (says(entry, 'peer', 'wallet')) return text.isGenericName || (!text.hasLoneMoneyWord && !text.isPerson);
  return !text.trade || isInvested || text.isGenericName || text.hasDirection;
}

function isBetweenOwnPots(entry: Entry): boolean {
  if (isAtShop(entry) || says(entry, 'peer', 'wallet', 'fee', 'undone', 'refund')) return false;
  const { leadsWithTransfer, isGenericName, hasDirection } = entry.text;
  const isBare = hasDirection && !says(entry, 'payment', 'withdrawal', 'deposit', 'directDeposit', 'noise');
  return leadsWithTransfer || isGenericName || isBare || says(entry, 'bank');
}

/** A loan or a mortgage, where "Pret A Manger" is lunch. */
export function isLoan(entry: Entry): boolean {
  if (!says(entry, 'loan', 'mortgage')) return false;
  if (says(entry, 'peer', 'wallet')) return entry.text.isKnownName;
  return entry.text.isKnownName || !isAtShop(entry) || !entry.text.trade;
}

/** A line of credit or a pay advance: what it buys is counted, so drawing and repaying it are not. */
export function isRevolving(entry: Entry): boolean {
  if (says(entry, 'advance'))
    return !says(entry, 'peer') || entry.text.isKnownName || entry.text.isGenericName;
  const isShop =
    isAtShop(entry) || (namesTrade(entry.text) && !says(entry, 'payment', 'transfer', 'proceeds'));
  // "Loc" is also a union's local, or a location.
  const isName = entry.text.hasLoneMoneyWord && !says(entry, 'payment', 'transfer', 'proceeds', 'bank');
  return says(entry, 'lineOfCredit') && !isShop && !isName && !says(entry, 'peer');
}

/** A payment to a credit card, where "Visa Debit Purchase" and "Visa Photo Studio" are not. */
export function isCardPayment(entry: Entry): boolean {
  const { text } = entry;
  const isPayment = says(entry, 'payment', 'thanks');
  if (says(entry, 'issuer')) {
    const isDeposit = says(entry, 'savings', 'transfer') && !says(entry, 'card', 'creditCard') && !isPayment;
    const isInvested = says(entry, 'broker') && !says(entry, 'card', 'creditCard');
    return !isDeposit && !isInvested && !says(entry, 'loan', 'mortgage') && (isPayment || !isAtShop(entry));
  }
  const isIssuersTown = isPayment && says(entry, 'bank', 'creditCard') && !says(entry, 'purchase');
  if ((isAtShop(entry) && !isIssuersTown) || says(entry, 'peer', 'cash')) return false;
  const hasOwnCard = says(entry, 'storeCard', 'bank', 'broker');
  if (says(entry, 'creditCard', 'card')) {
    if (hasOwnCard || isBankTransfer(entry)) return true;
    if (says(entry, 'insurance', 'wallet', 'government')) return false;
    return isPayment || says(entry, 'creditCard') || !namesTrade(text);
  }
  if (!isPayment || says(entry, 'loan', 'mortgage', 'lineOfCredit', 'insurance', 'transfer')) return false;
  if (says(entry, 'savings', 'investments', 'retirement', 'broker', 'account')) return false;
  return says(entry, 'storeCard') || (says(entry, 'bank') && !namesTrade(text));
}

/** Names an account or a bank as the other end: "Withdrawal to XXXX1234", "Transfer from Checking". */
export function namesAccount(entry: Entry): boolean {
  const { accountDigits, hasDirection, isGenericName } = entry.text;
  if (says(entry, 'bank') || (hasDirection && accountDigits.length > 0 && !says(entry, 'payment', 'company')))
    return true;
  // A biller's row may have the word "account" too.
  return (
    says(entry, 'account') &&
    (isGenericName || says(entry, 'transfer') || (hasDirection && !says(entry, 'payment')))
  );
}
