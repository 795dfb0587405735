import { addToGroup } from '@savings-rate/domain/common/grouping';
import { eachInTurns } from '../../../platform/turns';
import { type Entry } from '../entry';
import { findExpenseClaims } from './employers';
import { findHousedMonths, settleMoneyOut } from './habits';
import { settleMirrors } from './mirrors';
import { findCardRefunds, settleMoneyIn } from './senders';
import { doubtRepayments } from './unknownDebits';

/** Improves guesses by each payee's other rows. */
export async function learnFromHistory(entries: readonly Entry[]): Promise<void> {
  findCardRefunds(entries);
  const housed = findHousedMonths(entries);
  const byPayee = new Map<string | undefined, Entry[]>();
  await eachInTurns(entries, (entry) => {
    if (!entry.twin) addToGroup(byPayee, entry.payeeKey, entry);
  });
  await eachInTurns(byPayee, ([payeeKey, rows]) => {
    settleMoneyOut(rows, payeeKey !== undefined, housed);
    if (payeeKey !== undefined) settleMoneyIn(rows);
  });
  findExpenseClaims(entries);
  doubtRepayments(entries);
  settleMirrors(entries);
}
