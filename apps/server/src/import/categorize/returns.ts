import { kindOf } from '@savings-rate/domain/transactions/categories';
import { addToGroup } from '@savings-rate/domain/common/grouping';
import type { Verdict } from '@savings-rate/domain/records/transaction';
import { eachInTurns } from '../../platform/turns';
import { inFixedOrder, isAtShop, namesTrade, says, sizeOf, verdict, type Entry } from './entry';
import { firstGuess } from './place/firstGuess';

/** An e-Transfer that nobody accepts comes back after thirty days. */
const MOST_DAYS_TO_RETURN = 35;
const MOST_CANDIDATES = 24;

/** Whether a row says that it undoes an earlier one. The fee for a returned payment does not. */
export function isReturn(entry: Entry): boolean {
  if (entry.account.type === 'other' || says(entry, 'fee')) return false;
  if (!entry.isOut && says(entry, 'payroll', 'pension', 'government', 'benefit')) return false;
  if (!entry.isOut && entry.account.type === 'credit' && says(entry, 'thanks')) return false;
  // To a tax office, "Rev" is revenue.
  if (entry.isOut && says(entry, 'tax', 'government') && says(entry, 'payment')) return false;
  if (!says(entry, 'undone')) {
    // Some cards undo a payment by repeating its words with the other sign.
    if (entry.isOut && entry.account.type === 'credit')
      return says(entry, 'thanks') && entry.text.isGenericName;
    // "Return" alone is a shop's word, unless what comes back is a payment, a transfer or a deposit.
    return (
      says(entry, 'refund') &&
      !entry.isOut &&
      entry.text.isGenericName &&
      says(entry, 'payment', 'transfer', 'peer', 'cheque')
    );
  }
  return (
    !isAtShop(entry) &&
    (!entry.isOut || !namesTrade(entry.text) || says(entry, 'payroll', 'pay', 'deposit', 'directDeposit'))
  );
}

/** With the earlier row out of sight, a return has the place that its words would have the other way round. */
export function guessReturn(entry: Entry): Verdict {
  if (entry.isOut && entry.account.type === 'credit') {
    const isPayment = says(entry, 'payment', 'thanks', 'transfer', 'cheque');
    return verdict(isPayment ? 'transfer' : 'other', 'returned_payment');
  }
  const { categoryId, reason, doubt } = firstGuess({ ...entry, isOut: !entry.isOut }, false);
  const isUnknown = entry.isOut && (reason === 'unknown_sender' || reason === 'default');
  if (isUnknown && !says(entry, 'deposit', 'directDeposit'))
    return verdict('other', 'returned_payment', 'always');
  // In a name that we do not know, "Rev" or "Recall" may be just a word.
  const isUnsure = doubt === 'always' || (entry.text.hasOwnWords && reason === 'default');
  return verdict(categoryId, 'returned_payment', isUnsure ? 'always' : undefined);
}

const sharesName = (a: Entry, b: Entry): boolean =>
  a.text.nameKeys.some((key) => b.text.nameKeys.includes(key));

function findOriginal(entry: Entry, earlier: readonly Entry[]): Entry | undefined {
  const recent = earlier
    .slice(-MOST_CANDIDATES)
    .filter(({ day, isOut }) => isOut !== entry.isOut && entry.day - day <= MOST_DAYS_TO_RETURN);
  const namesNoOne = entry.text.isGenericName || !entry.text.isKnownName;
  const isAlike = (other: Entry): boolean => !isAtShop(other) && says(other, 'peer') === says(entry, 'peer');
  return (
    recent.findLast((other) => sharesName(entry, other)) ??
    (namesNoOne ? recent.findLast(isAlike) : undefined)
  );
}

function undo(entry: Entry, original: Entry): void {
  const { categoryId, reason } = original.guess;
  entry.guess = verdict(categoryId, 'returned_payment');
  entry.payeeKey = original.payeeKey;
  if (kindOf(categoryId) === 'transfer') entry.counterAccount = original.counterAccount;
  // The two cancel out, so there is nothing to ask.
  original.guess = verdict(categoryId, reason);
}

/** Puts each returned or cancelled payment in the same place as the payment that it undoes. */
export async function matchReturns(entries: readonly Entry[]): Promise<void> {
  const isUndoing = ({ guess }: Entry): boolean => guess.reason === 'returned_payment';
  const sizes = new Set(entries.filter(isUndoing).map(sizeOf));
  const involved = entries
    .filter((entry) => sizes.has(sizeOf(entry)) && !entry.row.pending)
    .sort((a, b) => a.day - b.day || Number(isUndoing(a)) - Number(isUndoing(b)) || inFixedOrder(a, b));
  const earlier = new Map<string, Entry[]>();
  await eachInTurns(involved, (entry) => {
    const key = `${entry.account.id} ${sizeOf(entry)}`;
    if (!isUndoing(entry)) return addToGroup(earlier, key, entry);
    const candidates = earlier.get(key) ?? [];
    const original = findOriginal(entry, candidates);
    if (!original) return;
    candidates.splice(candidates.lastIndexOf(original), 1);
    undo(entry, original);
  });
}
