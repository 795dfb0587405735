import type { Account } from '@savings-rate/domain/records/banking';
import type { BankRow, Transaction } from '@savings-rate/domain/records/transaction';
import { maskAccountNumbers } from '../../../import/formats/accountNumbers';
import type { ProviderRow } from '../../../import/providers/provider';
import { findDuplicates } from '../../../import/duplicates/findDuplicates';
import type { News } from './ask';

/** What one sync does to one account's rows. */
export interface RowChanges {
  added: (BankRow & { accountId: string })[];
  revised: { id: string; row: BankRow }[];
  removedIds: string[];
}

interface AccountSync {
  account: Account;
  held: readonly Transaction[];
  rows: readonly ProviderRow[];
  removedIds: News['removedIds'];
  era: number;
}

/** Settles which of a provider's rows we already hold: by id, by pending id, or from before a relinking. */
export async function reconcile({ account, held, rows, removedIds, era }: AccountSync): Promise<RowChanges> {
  const prefix = `${era}:`;
  const unclaimed = new Map(held.map((transaction) => [transaction.providerTxnId, transaction]));
  const changes: RowChanges = { added: [], revised: [], removedIds: [] };
  function claim(id: string | null): Transaction | undefined {
    if (id === null) return undefined;
    const transaction = unclaimed.get(prefix + id);
    unclaimed.delete(prefix + id);
    return transaction;
  }

  const replacedIds = new Set(rows.map(({ id, pendingId }) => (pendingId === id ? null : pendingId)));
  const unknown: BankRow[] = [];
  for (const { id, pendingId, accountId: _, ...fields } of rows) {
    if (replacedIds.has(id)) continue;
    const row = {
      ...fields,
      description: maskAccountNumbers(fields.description),
      providerTxnId: prefix + id,
    };
    const [same, hold] = [claim(id), claim(pendingId)];
    const before = same ?? hold;
    if (before) changes.revised.push({ id: before.id, row });
    else unknown.push(row);
    if (same && hold) changes.removedIds.push(hold.id);
  }
  for (const id of removedIds) {
    const removed = claim(id);
    if (removed) changes.removedIds.push(removed.id);
  }

  const earlier = held.filter(({ providerTxnId }) => !providerTxnId?.startsWith(prefix));
  const { coverage } = account;
  const matches = await findDuplicates({ rows: earlier, coverage, spans: coverage }, unknown);
  for (const [at, row] of unknown.entries()) {
    const before = earlier[matches[at] ?? -1];
    if (before) changes.revised.push({ id: before.id, row });
    else changes.added.push({ ...row, accountId: account.id });
  }
  // Nobody is left to post or remove a hold of an earlier connection.
  const abandoned = earlier.filter((row, at) => row.pending && !matches.includes(at));
  if (rows.length > 0) changes.removedIds.push(...abandoned.map(({ id }) => id));
  return changes;
}
