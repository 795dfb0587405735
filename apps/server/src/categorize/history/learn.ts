import { addToGroup } from '@savings-rate/domain/grouping';
import { eachInTurns } from '../../turns';
import { type Entry } from '../entry';
import { doubtLookalikes, settleMoneyOut } from './habits';
import { findCardRefunds, settleMoneyIn } from './senders';

/** Improves guesses by each payee's other rows. */
export async function learnFromHistory(entries: readonly Entry[]): Promise<void> {
  findCardRefunds(entries);
  const byPayee = new Map<string | undefined, Entry[]>();
  await eachInTurns(entries, (entry) => {
    if (!entry.twin) addToGroup(byPayee, entry.payeeKey, entry);
  });
  await eachInTurns(byPayee, ([payeeKey, rows]) => {
    settleMoneyOut(rows, payeeKey !== undefined);
    if (payeeKey !== undefined) settleMoneyIn(rows);
  });
  doubtLookalikes(entries);
}
