import type { RateTable } from '@savings-rate/domain/common/exchange';
import { addToGroup } from '@savings-rate/domain/common/grouping';
import type { Account } from '@savings-rate/domain/records/banking';
import type { Reading } from '@savings-rate/domain/records/transaction';
import { mapInTurns } from '../../platform/turns';
import { isLoanKind, kindOfAccount } from './accountKinds';
import { placeByDestination } from './pairing/destinations';
import { entryOf, type AccountRow, type Entry } from './entry';
import { learnFromHistory } from './history/learn';
import { findHolders } from './pairing/holders';
import { findPairs } from './pairing/pairs';
import { payeeKeyOf, payeeOf } from './payees';
import { firstGuess } from './place/firstGuess';
import { guessReturn, isReturn, matchReturns } from './returns';
import { lexicon } from './text/lexicon';

export type { AccountRow };

/** All of one user's bank data. Nothing that the user chose takes part. */
export interface Household {
  accounts: readonly Account[];
  rows: readonly AccountRow[];
  rates: RateTable;
}

const sortKey = ({ type, mask, name, id }: Account): string => [type, mask, name, id].join('\n');

function readingOf({ guess, payeeKey, twin, counterAccount }: Entry, payee: string): Reading {
  const reading: Reading = { payee, guess };
  if (payeeKey !== undefined) reading.payeeKey = payeeKey;
  if (twin) reading.twinId = twin.row.id;
  if (counterAccount) reading.counterAccountId = counterAccount.id;
  return reading;
}

/** Builds the phrase index now, for a caller that would otherwise wait idle before it has rows. */
export function prepareCategorizer(): void {
  lexicon();
}

/** A reading for each row, in the rows' order. */
export async function categorize({ accounts, rows, rates }: Household): Promise<Reading[]> {
  const accountsById = new Map(accounts.map((account) => [account.id, account]));
  const byAccount = new Map<Account, Entry[]>();
  const entries = await mapInTurns(rows, (row) => {
    const account = accountsById.get(row.accountId);
    if (!account) throw new Error(`Row ${row.id} belongs to no account`);
    const entry = entryOf(row, account);
    addToGroup(byAccount, account, entry);
    return entry;
  });
  const kinds = new Map(
    accounts
      .toSorted((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1))
      .map((account) => [account, kindOfAccount(account, byAccount.get(account) ?? [])]),
  );

  const payees = await mapInTurns(entries, (entry) => {
    entry.guess = isReturn(entry)
      ? guessReturn(entry)
      : firstGuess(entry, isLoanKind(kinds.get(entry.account)));
    entry.payeeKey = payeeKeyOf(entry);
    return payeeOf(entry);
  });
  const context = { kinds, holders: findHolders(entries) };
  await findPairs(entries, rates, context);
  await placeByDestination(entries, context);
  await learnFromHistory(entries);
  await matchReturns(entries);
  return mapInTurns(entries.entries(), ([index, entry]) => readingOf(entry, payees[index] ?? ''));
}
