import type { CategoryId } from '@savings-rate/domain/transactions/categories';
import type { Verdict } from '@savings-rate/domain/records/transaction';
import { isDirectDebit, isUnrecognised, namesTrade, says, type Entry } from '../entry';
import { isChosenSum, isOddSum } from '../place/sums';

/** Other trades seldom take a fixed sum each month, so their word may be just part of a firm's name. */
const BILLED = new Set<CategoryId>(['housing', 'bills', 'health', 'other']);

/** No list holds every fund company or every bank's short word for saving, and insurers sell funds too. */
export function couldBeSaving(entry: Entry): boolean {
  const isInsurer = entry.guess.reason === 'merchant' && says(entry, 'insurance') && !says(entry, 'premium');
  const isOddTrade = entry.guess.reason === 'wording' && !BILLED.has(entry.guess.categoryId);
  return (isUnrecognised(entry) || isInsurer || isOddTrade) && !says(entry, 'benefit');
}

/** Bills come to the cent, so the rounder and the more often a sum is paid, the likelier it is saved. */
export function doubtOfDebit(entry: Entry, repeats: boolean): Verdict['doubt'] {
  const { text } = entry;
  const isChosen = isChosenSum(entry);
  if (isChosen && repeats) return 'always';
  if (isOddSum(entry) || (namesTrade(text) && !says(entry, 'insurance'))) return undefined;
  const isFirm = says(entry, 'company', 'insurance');
  if (!isChosen) return repeats && !isFirm && !says(entry, 'payment') ? 'always' : undefined;
  return isFirm || (text.trade && BILLED.has(text.trade.categoryId)) ? 'if_large' : 'always';
}

/** What goes back to an unknown name that sent a round sum may repay an advance. */
export function doubtRepayments(entries: readonly Entry[]): void {
  const couldBeLent = (entry: Entry): boolean =>
    (entry.guess.reason === 'unknown_sender' || entry.guess.reason === 'borrowing') &&
    entry.guess.doubt !== undefined &&
    entry.text.hasOwnWords &&
    !entry.isOut &&
    isChosenSum(entry);
  const lenders = new Set(entries.filter(couldBeLent).map(({ text }) => text.nameKeys[0]));
  for (const entry of lenders.size > 0 ? entries : []) {
    if (entry.isOut && lenders.has(entry.text.nameKeys[0]) && isUnrecognised(entry) && isDirectDebit(entry))
      entry.guess = { ...entry.guess, doubt: 'always' };
  }
}
