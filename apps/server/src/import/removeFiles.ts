import { notFound, refusal } from '@savings-rate/domain/common/refusal';
import type { Draft } from '@savings-rate/domain/ledger/draft';
import type { RemovalReply } from '@savings-rate/domain/linking/statements';
import type { Transaction } from '@savings-rate/domain/records/transaction';
import type { LedgerWrite } from '../ledger/ledgers';
import { isReplay } from '../ledger/replays';
import type { Services } from '../services';
import { AccountImport } from './accounts/accountImport';
import type { HeldRow } from './accounts/heldRows';
import {
  documentName,
  fileRows,
  historyOf,
  type FileFacts,
  type ImportHistory,
} from './accounts/importHistory';
import { unlink } from './ingest';
import { storeImports } from './storeImports';

export interface Removal {
  accountId: string;
  /** Without one, the files of the last import. */
  fileId?: string;
  idempotencyKey?: string;
}

function restoreRow(draft: Draft, row: Transaction): void {
  const allocations = row.allocations?.filter(({ goalId }) => !goalId || draft.get('goal', goalId));
  draft.put('transaction', { ...row, allocations: allocations?.length ? allocations : undefined });
}

/** Adds files again from nothing. Each row goes back into its transaction, which leaves `unclaimed`. */
async function replay(
  services: Services,
  userId: string,
  target: AccountImport,
  files: readonly FileFacts[],
  unclaimed: Map<string, Transaction>,
): Promise<void> {
  const heldById = new Map<string | null | undefined, HeldRow>();
  for (const facts of files) {
    const document = await fileRows(services).find(documentName(userId, facts.id));
    if (!document) throw new Error('A listed file has no rows');
    const { rows, transactionIds } = document.value;
    // Format 1 kept only the rows that a file changed, which is too little to match them again.
    const twins = facts.name === undefined ? transactionIds.map((id) => heldById.get(id)) : undefined;
    const file = await target.add(facts, rows, twins);
    file.held.forEach((held, at) => {
      const id = transactionIds[at];
      if (!held || !id) return;
      heldById.set(id, held);
      if (held.stored) return;
      held.stored = unclaimed.get(id);
      unclaimed.delete(id);
    });
  }
}

async function keepOnly(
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
  const target = new AccountImport(draft.require('account', accountId), {
    ...history,
    files: [],
    dropped: [],
  });
  const unclaimed = new Map([...history.dropped, ...stored].map((row) => [row.id, row]));
  await replay(services, userId, target, history.files, unclaimed);
  // A row that only a removed file had outdated comes back with its edits.
  const outdated = new Set(target.rows.dropped);
  for (const row of history.dropped) if (!unclaimed.has(row.id) && !outdated.has(row)) restoreRow(draft, row);
  const removedIds = stored.filter(({ id }) => unclaimed.has(id)).map(({ id }) => id);
  await storeImports(services, write, [target], { removedIds });
  return { removedCount: removedIds.length, accountRemoved: false };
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
    return keepOnly(services, write, accountId, { ...history, files, undoable });
  });
}
