import { isSameValue } from '../ledger/change';
import type { Ledger } from '../ledger/ledger';
import { contextPartsOf } from '../rate/lines';
import type { ContextId } from '../records/fields';
import type { Transaction } from '../records/transaction';
import { targetOf } from './parts';

export interface BatchOutcome {
  changedCount: number;
  /** Rows that an allocation keeps, in whole or in part, out of the context that was chosen. */
  heldCount: number;
}

/** What a batch can change that the user would see. */
function looksOf(row: Transaction): unknown {
  const { categoryId, splits, excludedFromRate, allocations = [] } = row;
  const parts = Object.fromEntries(allocations.map((each) => [targetOf(each), each.amountCents]));
  return { categoryId, splits, excludedFromRate, parts, contexts: contextPartsOf(row) };
}

/** Compares the rows as they were before a batch with the ledger after it. */
export function outcomeOfBatch(
  before: readonly Transaction[],
  after: Ledger,
  contextId?: ContextId,
): BatchOutcome {
  const outcome = { changedCount: 0, heldCount: 0 };
  for (const was of before) {
    const row = after.get('transaction', was.id) ?? was;
    if (contextId && contextPartsOf(row)[contextId] < Math.abs(row.amountCents)) outcome.heldCount += 1;
    else if (!isSameValue(looksOf(was), looksOf(row))) outcome.changedCount += 1;
  }
  return outcome;
}
