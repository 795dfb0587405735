import type { Verdict } from '@savings-rate/domain/records/transaction';
import { says, sizeOf, type Entry } from '../entry';
import { isBankTransfer } from './signs';
import { isOddSum } from './sums';

const LARGEST_USUAL_REWARD_CENTS = 500_00;
const LARGEST_USUAL_INTEREST_CENTS = 1000_00;

/** A word among unknown ones may be only part of a name: "Oak Investments", "Vanguard Lawns". */
function restsOnOneWord(entry: Entry): boolean {
  const { hasLoneMoneyWord, hasDirection, accountDigits } = entry.text;
  const isToAccount = (hasDirection && accountDigits.length > 0) || says(entry, 'bank');
  return hasLoneMoneyWord && !isToAccount && !isBankTransfer(entry);
}

function isWeakSaving(entry: Entry): boolean {
  // Brokers issue cards and loans too, whose payments have cents.
  const couldBeBill = entry.isOut && says(entry, 'broker') && says(entry, 'payment') && isOddSum(entry);
  return couldBeBill || (restsOnOneWord(entry) && !says(entry, 'redeemed'));
}

function isWeakBorrowing(entry: Entry): boolean {
  if (says(entry, 'proceeds', 'advance', 'cashAdvance') || isBankTransfer(entry)) return false;
  // Lenders also pay wages and send back overpayments, which have cents.
  return restsOnOneWord(entry) || (!entry.isOut && isOddSum(entry) && entry.text.isKnownName);
}

function isWeak(entry: Entry, { reason }: Verdict): boolean {
  switch (reason) {
    case 'own_savings':
      return isWeakSaving(entry);
    case 'borrowing':
      return isWeakBorrowing(entry);
    // A deposit that comes to term may be worded like its interest, and a fund's redemption like points.
    case 'interest':
      return sizeOf(entry) > LARGEST_USUAL_INTEREST_CENTS;
    case 'reward':
      return sizeOf(entry) > LARGEST_USUAL_REWARD_CENTS;
    default:
      return false;
  }
}

/** Makes a guess doubtful when it rests on one word that the rest of the row does not bear out. */
export function weighed(entry: Entry, guess: Verdict): Verdict {
  return isWeak(entry, guess) ? { ...guess, doubt: 'always' } : guess;
}
