import { addToGroup } from '@savings-rate/domain/common/grouping';
import { medianOf } from '@savings-rate/domain/common/median';
import { isAtShop, says, sizeOf, type Entry } from '../entry';
import { moneyBack } from '../place/spending';
import { isChosenSum } from '../place/sums';

const LARGEST_SHARE_OF_PAY = 0.75;

/** Every run of a name's words, since a bank adds its own before or after: "Acme Labs AP". */
function runsOf(words: readonly string[]): string[] {
  return words.flatMap((_, from) =>
    words.slice(from).map((_, more) => words.slice(from, from + more + 1).join('')),
  );
}

/** An employer that marks its wages as such repays expenses in smaller sums that are not round. */
export function findExpenseClaims(entries: readonly Entry[]): void {
  const wages = new Map<string, number[]>();
  for (const entry of entries) {
    if (entry.guess.reason === 'pay' && says(entry, 'payroll', 'pay'))
      addToGroup(wages, entry.text.nameKeys.join(''), sizeOf(entry));
  }
  const usualPay = new Map([...wages].map(([name, sizes]) => [name, medianOf(sizes)]));
  for (const entry of entries) {
    if (entry.guess.reason !== 'unknown_sender' || isChosenSum(entry)) continue;
    if (isAtShop(entry) || says(entry, 'directDeposit')) continue;
    const isSmallBeside = (name: string): boolean =>
      sizeOf(entry) < (usualPay.get(name) ?? 0) * LARGEST_SHARE_OF_PAY;
    if (runsOf(entry.text.nameKeys).some(isSmallBeside))
      entry.guess = moneyBack(entry, 'reimbursement', 'always');
  }
}
