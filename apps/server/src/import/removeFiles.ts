import { setImmediate as nextTurn } from 'node:timers/promises';
import { notFound, refusal } from '@savings-rate/domain/common/refusal';
import type { Draft } from '@savings-rate/domain/ledger/draft';
import type { RemovalReply } from '@savings-rate/domain/linking/statements';
import type { Transaction } from '@savings-rate/domain/records/transaction';
import type { LedgerWrite } from '../ledger/ledgers';
import { isReplay } from '../ledger/replays';
import type { Services } from '../services';
import { AccountImport } from './accounts/accountImport';
import type { HeldRow } from './accounts/heldRows';
import { documentName, fileRows, historyOf, type ImportHistory } from './accounts/importHistory';
import { unlink } from './ingest';
import { storeImports } from './storeImports';

interface Removal {
  accountId: string;
  /** Without one, the files of the last import. */
  fileId?: string;
  idempotencyKey?: string;
}

function restoreRow(draft: Draft, row: Transaction): void {
  const allocations = row.allocations?.filter(({ goalId }) => !goalId || draft.get('goal', goalId));
  draft.put('transaction', { ...row, allocations: allocations?.length ? allocations : undefined });
}

/** Adds the history's files again to an empty account. Each row goes back into the transaction that it had. */
async function replay(
  services: Services,
  write: LedgerWrite,
  accountId: string,
  history: ImportHistory,
): Promise<RemovalReply> {
  const { draft, userId } = write;
  const stored = draft.all('transaction').filter((row) => row.accountId === accountId);
  if (history.files.length === 0) {
    await unlink(services, write, [accountId]);
    return { removedCount: stored.length, accountRemoved: true };
  }
  const account = draft.require('account', accountId);
  const target = new AccountImport(account, { ...history, files: [], dropped: [] });
  const dropped = new Map(history.dropped.map((row) => [row.id, row]));
  const claimedBy = new Map<Transaction | undefined, HeldRow>();
  for (const facts of history.files) {
    const document = await fileRows(services).find(documentName(userId, facts.id));
    if (!document) throw new Error('A listed file has no rows');
    await nextTurn();
    const { rows, transactionIds } = document.value;
    const had = transactionIds.map((id) =>
      id ? (draft.get('transaction', id) ?? dropped.get(id)) : undefined,
    );
    // Version 0.1.0 kept only the rows that a file changed, which is too little to match them again.
    const known = facts.name === undefined ? had.map((row) => claimedBy.get(row)) : undefined;
    const file = await target.add(facts, rows, known);
    file.held.forEach((held, at) => {
      if (!held || held.stored || !had[at] || claimedBy.has(had[at])) return;
      held.stored = had[at];
      claimedBy.set(held.stored, held);
    });
    if (file.held.every((held, at) => held?.stored && held.stored === had[at])) target.added.delete(file);
  }
  // A row that only a removed file had outdated comes back with its edits.
  for (const row of history.dropped)
    if (claimedBy.has(row) && !target.rows.dropped.includes(row)) restoreRow(draft, row);
  const lostIds = stored.filter((row) => !claimedBy.has(row)).map(({ id }) => id);
  await storeImports(services, write, [target], false, lostIds);
  return { removedCount: lostIds.length, accountRemoved: false };
}

function nothingToUndo(): Error {
  const french = 'Ce compte n’a aucune importation à annuler.';
  return refusal('nothing_to_undo', 'This account has no import to undo.', french, 404);
}

/** Leaves an account as if it had never had a file. A row that another file also holds stays, with its edits. */
export function removeFiles(services: Services, userId: string, removal: Removal): Promise<RemovalReply> {
  const { accountId, fileId, idempotencyKey } = removal;
  return services.ledgers.write(userId, async (write) => {
    if (await isReplay(services, write, idempotencyKey, { name: 'removeFiles', accountId, fileId })) {
      return { removedCount: 0, accountRemoved: !write.draft.get('account', accountId) };
    }
    write.draft.require('account', accountId);
    const history = await historyOf(services, userId, accountId);
    if (fileId !== undefined && !history.files.some(({ id }) => id === fileId)) throw notFound();
    const ids = fileId === undefined ? history.undoable.at(-1) : [fileId];
    if (!ids) throw nothingToUndo();
    const undoable = history.undoable.flatMap((upload) => {
      const left = upload.filter((id) => !ids.includes(id));
      return upload === ids || (left.length === 0 && upload.length > 0) ? [] : [left];
    });
    for (const id of ids) write.alongside((db) => fileRows(services).delete(db, documentName(userId, id)));
    const files = history.files.filter(({ id }) => !ids.includes(id));
    return replay(services, write, accountId, { ...history, files, undoable });
  });
}
