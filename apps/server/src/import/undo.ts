import type { Draft } from '@savings-rate/domain/ledger/draft';
import type { Account } from '@savings-rate/domain/records/banking';
import type { Transaction } from '@savings-rate/domain/records/transaction';
import { refusal } from '@savings-rate/domain/common/refusal';
import { ingest, unlink } from './ingest';
import type { Services } from '../services';
import type { UndoReply } from '@savings-rate/domain/linking/statements';
import { accountDocuments, documentName, lastImports, type LastImport } from './accounts/importHistory';

/** What the import set goes back. What the user has set since stays. */
function restoreAccount(draft: Draft, before: Account): void {
  const { id, mask, formerMasks, coverage, balanceCents, lastSyncAt } = before;
  draft.put('account', {
    ...draft.require('account', id),
    mask,
    formerMasks,
    coverage,
    balanceCents,
    lastSyncAt,
  });
  draft.put('link', { ...draft.require('link', before.linkId), lastSyncAt });
}

function restoreRow(draft: Draft, row: Transaction): void {
  const allocations = row.allocations?.filter(({ goalId }) => !goalId || draft.get('goal', goalId));
  draft.put('transaction', { ...row, allocations: allocations?.length ? allocations : undefined });
}

/** Takes back the last import into an account, with the answers that it made us remember. */
export function undoLastImport(services: Services, userId: string, accountId: string): Promise<UndoReply> {
  return services.ledgers.write(userId, async (write) => {
    const { draft } = write;
    draft.require('account', accountId);
    const name = documentName(userId, accountId);
    const idle = (await accountDocuments(services).find(name))?.value.beforeIdleImport;
    const last: LastImport | undefined = idle
      ? { before: idle, addedIds: [], revised: [], removed: [] }
      : (await lastImports(services).find(name))?.value;
    if (!last) {
      const french = 'Ce compte n’a aucune importation à annuler.';
      throw refusal('nothing_to_undo', 'This account has no import to undo.', french, 404);
    }

    const { before, addedIds, revised, removed } = last;
    if (!before) {
      await unlink(services, write, [accountId]);
      return { removedCount: addedIds.length, accountRemoved: true };
    }
    restoreAccount(draft, before.account);
    for (const row of removed) restoreRow(draft, row);
    await ingest(services, write, { revised, removedIds: addedIds });
    write.alongside(async (db) => {
      await accountDocuments(services).save(
        db,
        userId,
        name,
        { memory: before.memory },
        { aboutId: accountId },
      );
      if (!idle) await lastImports(services).delete(db, name);
    });
    return { removedCount: addedIds.length, accountRemoved: false };
  });
}
