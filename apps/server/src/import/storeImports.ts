import { isSameValue } from '@savings-rate/domain/ledger/change';
import { STATEMENTS_PROVIDER } from '@savings-rate/domain/records/providers';
import { bankRowOf } from '@savings-rate/domain/transactions/revision';
import type { LedgerWrite } from '../ledger/ledgers';
import { eachInTurns } from '../platform/turns';
import type { Services } from '../services';
import type { AccountImport } from './accounts/accountImport';
import type { HeldRow } from './accounts/heldRows';
import { documentName, fileRows, importHistories } from './accounts/importHistory';
import { ingest } from './ingest';

const MOST_DROPPED_ROWS = 200;

/** Puts the account in the draft. True when that can change how rows are placed, as its coverage can. */
function putAccount({ draft, now }: LedgerWrite, target: AccountImport): boolean {
  const account = { ...target.described(), lastSyncAt: now };
  const { id, linkId, name, coverage, mask } = account;
  const before = draft.get('account', id);
  const institutionName = target.history.files[0]?.source ?? name;
  const link = draft.get('link', linkId) ?? {
    id: linkId,
    provider: STATEMENTS_PROVIDER,
    institutionName,
    status: 'active',
  };
  draft.put('link', { ...link, lastSyncAt: now });
  draft.put('account', account);
  return mask !== before?.mask || !isSameValue(coverage, before?.coverage);
}

function saveDocuments(services: Services, write: LedgerWrite, target: AccountImport): void {
  const { userId } = write;
  const { account, history, added, rows } = target;
  const options = { aboutId: account.id };
  const dropped = [...history.dropped, ...rows.dropped].slice(-MOST_DROPPED_ROWS);
  write.alongside(async (db) => {
    await importHistories(services).save(
      db,
      userId,
      documentName(userId, account.id),
      { ...history, dropped },
      options,
    );
    for (const file of added.filter(({ facts }) => history.files.includes(facts))) {
      const value = { rows: file.rows, transactionIds: file.held.map((held) => held?.stored?.id ?? null) };
      await fileRows(services).save(db, userId, documentName(userId, file.facts.id), value, options);
    }
  });
}

/** Stores accounts as their files have left them. */
export async function storeImports(
  services: Services,
  write: LedgerWrite,
  targets: readonly AccountImport[],
  options: { isNews?: boolean; removedIds?: readonly string[] } = {},
): Promise<void> {
  const fresh: (readonly [HeldRow, accountId: string])[] = [];
  const revised: { id: string; row: HeldRow['row'] }[] = [];
  const removedIds = [
    ...(options.removedIds ?? []),
    ...targets.flatMap(({ rows }) => rows.dropped.map(({ id }) => id)),
  ];
  const changedAccounts = targets.filter((target) => putAccount(write, target));
  for (const { account, rows } of targets) {
    await eachInTurns(rows.opened, (held) => {
      const { row, stored } = held;
      if (!stored) fresh.push([held, account.id]);
      else if (row !== stored && !isSameValue(bankRowOf(row), bankRowOf(stored)))
        revised.push({ id: stored.id, row });
    });
  }
  // With the same rows and accounts, categorising again would find nothing new.
  if (fresh.length + revised.length + removedIds.length + changedAccounts.length > 0) {
    const added = fresh.map(([{ row }, accountId]) => ({ accountId, ...row }));
    const arrival = await ingest(services, write, { added, revised, removedIds, isNews: options.isNews });
    fresh.forEach(([held], at) => (held.stored = arrival.added[at]));
  }
  for (const target of targets) saveDocuments(services, write, target);
}
