import type { Draft } from '../ledger/draft';
import { convertRow } from '../common/exchange';
import type { Cents } from '../common/money';
import type { Account } from '../records/banking';
import type { Transaction } from '../records/transaction';

/** A ledger, or a draft on top of one. */
type Records = Pick<Draft, 'get'>;

const holdsSavings = ({ type }: Account): boolean => type === 'savings' || type === 'other';

/** A transfer from savings or investments to an everyday account, whichever side of it this row is. */
export function isWithdrawal(records: Records, transaction: Transaction): boolean {
  const { accountId, counterAccountId = '', categoryId, amountCents } = transaction;
  const account = records.get('account', accountId);
  if (!account || categoryId !== 'transfer') return false;
  const counterAccount = records.get('account', counterAccountId);
  // An end that we cannot see is savings for a checking account, and a checking account for the others.
  const isOtherSavings = counterAccount ? holdsSavings(counterAccount) : account.type === 'checking';
  const isOwnSavings = holdsSavings(account);
  return isOwnSavings !== isOtherSavings && isOwnSavings === amountCents > 0;
}

export function goalIdsOf(transaction: Transaction | null | undefined): string[] {
  return transaction?.allocations?.flatMap(({ goalId }) => goalId ?? []) ?? [];
}

export function twinOf(records: Records, transaction: Transaction | undefined): Transaction | undefined {
  return transaction?.twinId === undefined ? undefined : records.get('transaction', transaction.twinId);
}

/** What a row gives a goal, in its own currency. Sides that were allocated before they paired give once. */
function centsGiven(records: Records, transaction: Transaction | undefined, goalId: string): Cents {
  const allocation = transaction?.allocations?.find((each) => each.goalId === goalId);
  if (!transaction || !allocation) return 0;
  if (transaction.amountCents < 0 && goalIdsOf(twinOf(records, transaction)).includes(goalId)) return 0;
  return isWithdrawal(records, transaction) ? -allocation.amountCents : allocation.amountCents;
}

/** A contribution's id is made of its row's and its goal's, so a changed row finds it without a search. */
export function contribute(draft: Draft, transactionId: string, goalId: string): void {
  const id = `${transactionId}:${goalId}`;
  const [row, goal] = [draft.get('transaction', transactionId), draft.get('goal', goalId)];
  const cents = centsGiven(draft, row, goalId);
  const amountCents = row && goal && convertRow(cents, row, goal.currency, draft.ledger.rates);
  if (amountCents) draft.put('contribution', { id, goalId, amountCents, date: row.date, transactionId });
  else draft.remove('contribution', id);
}

function followRow(draft: Draft, id: string): void {
  const [before, after] = [draft.ledger.get('transaction', id), draft.get('transaction', id)];
  const convertsAlike = before?.date === after?.date && before?.currency === after?.currency;
  for (const goalId of new Set([...goalIdsOf(before), ...goalIdsOf(after)])) {
    const isSame = centsGiven(draft.ledger, before, goalId) === centsGiven(draft, after, goalId);
    if (!isSame || !convertsAlike) contribute(draft, id, goalId);
  }
}

/** Keeps one contribution for each goal that a transaction is allocated to. */
export function contributeAllocations(draft: Draft): void {
  for (const { id, record } of draft.changesOf('transaction')) {
    if (!record?.allocations && !draft.ledger.get('transaction', id)?.allocations) continue;
    followRow(draft, id);
    if (record?.twinId) followRow(draft, record.twinId);
  }
}

/** Takes a goal out of a transaction's allocations. */
export function unallocate(draft: Draft, transaction: Transaction, goalId: string): void {
  if (!transaction.allocations?.some((allocation) => allocation.goalId === goalId)) return;
  const kept = transaction.allocations.filter((allocation) => allocation.goalId !== goalId);
  draft.put('transaction', { ...transaction, allocations: kept.length > 0 ? kept : undefined });
}
