// A payee's context is noted on each of its rows, and not under its key, so it holds however payees are cleaned.
import { copyWith } from '../ledger/change';
import type { Draft } from '../ledger/draft';
import { newestFirst, type Ledger } from '../ledger/ledger';
import type { ContextId } from '../records/fields';
import type { Transaction } from '../records/transaction';
import { counterpartyOf } from './counterparty';

/** The payee's rows that are in another context. */
export function countOutsideContext(ledger: Ledger, row: Transaction, contextId: ContextId): number {
  return ledger
    .ofCounterparty(counterpartyOf(row))
    .filter((other) => (other.contextId ?? 'personal') !== contextId).length;
}

/** Keeps a context, or none, for a payee's new rows. The chosen row takes it; with `wholePayee`, every row does. */
export function keepContext(
  draft: Draft,
  chosen: Transaction,
  payeeContextId: ContextId | undefined,
  wholePayee: boolean,
): void {
  const counterparty = counterpartyOf(chosen);
  if (!draft.claim(`context ${counterparty}`)) return;
  for (const row of draft.ledger.ofCounterparty(counterparty)) {
    const isMoved =
      payeeContextId &&
      (wholePayee || row.id === chosen.id) &&
      draft.claim(`/transactions/${row.id} contextId`);
    draft.put(
      'transaction',
      copyWith(row, { payeeContextId, contextId: isMoved ? payeeContextId : row.contextId }),
    );
  }
}

/** Gives new rows the context kept for their payee. Where two payees have become one, the newest row's holds. */
export function applyKeptContexts(draft: Draft): void {
  const changes = draft.changesOf('transaction');
  const added = changes.flatMap(({ id, record }) =>
    draft.ledger.get('transaction', id) ? [] : (record ?? []),
  );
  if (added.length === 0) return;
  // A row that this very change removes still counts, and one that it reads again counts under its new payee.
  const noted = [
    ...[...new Set(added.map(counterpartyOf))].map((payee) => draft.ledger.ofCounterparty(payee)),
    changes.flatMap(({ id }) => draft.ledger.get('transaction', id) ?? []),
  ].flatMap((rows) => rows.filter(({ payeeContextId }) => payeeContextId));
  if (noted.length === 0) return;
  const oldestFirst = noted
    .map((row) => draft.get('transaction', row.id) ?? row)
    .sort((a, b) => newestFirst(b, a));
  const kept = new Map(oldestFirst.map((row) => [counterpartyOf(row), row.payeeContextId]));
  for (const record of added) {
    const payeeContextId = kept.get(counterpartyOf(record));
    if (payeeContextId)
      draft.put('transaction', { ...record, payeeContextId, contextId: record.contextId ?? payeeContextId });
  }
}
