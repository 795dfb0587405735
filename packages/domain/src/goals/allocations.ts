import type { Draft } from '../ledger/draft';
import { convertRow } from '../common/exchange';
import type { Cents } from '../common/money';
import type { Transaction } from '../records/transaction';

function centsByGoal(transaction: Transaction | null | undefined): Map<string, Cents> {
  const byGoal = new Map<string, Cents>();
  for (const { goalId, amountCents } of transaction?.allocations ?? []) {
    if (goalId !== undefined) byGoal.set(goalId, amountCents);
  }
  return byGoal;
}

function contribute(draft: Draft, id: string, transaction: Transaction, goalId: string, cents: Cents): void {
  const { date } = transaction;
  const goal = draft.get('goal', goalId);
  const amountCents = goal && convertRow(cents, transaction, goal.currency, draft.ledger.rates);
  if (amountCents)
    draft.put('contribution', { id, goalId, amountCents, date, transactionId: transaction.id });
  else draft.remove('contribution', id);
}

/**
 * Keeps one contribution for each goal that a transaction is allocated to. Its id is made of theirs, so a
 * changed row finds its contributions without a search.
 */
export function contributeAllocations(draft: Draft): void {
  for (const { id: transactionId, record: after } of draft.changesOf('transaction')) {
    const before = draft.ledger.get('transaction', transactionId);
    if (!before?.allocations && !after?.allocations) continue;
    const [was, is] = [centsByGoal(before), centsByGoal(after)];
    const convertsAlike = before?.date === after?.date && before?.currency === after?.currency;
    for (const goalId of new Set([...was.keys(), ...is.keys()])) {
      const id = `${transactionId}:${goalId}`;
      const cents = is.get(goalId);
      if (!after || cents === undefined) draft.remove('contribution', id);
      else if (cents !== was.get(goalId) || !convertsAlike) contribute(draft, id, after, goalId, cents);
    }
  }
}

/** Takes a goal out of a transaction's allocations. */
export function unallocate(draft: Draft, transaction: Transaction, goalId: string): void {
  if (!transaction.allocations?.some((allocation) => allocation.goalId === goalId)) return;
  const kept = transaction.allocations.filter((allocation) => allocation.goalId !== goalId);
  draft.put('transaction', { ...transaction, allocations: kept.length > 0 ? kept : undefined });
}
