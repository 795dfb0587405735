import { isSameValue } from '@savings-rate/domain/ledger/change';
import { STATEMENTS_PROVIDER } from '@savings-rate/domain/records/providers';
import type { LedgerWrite } from '../ledger/ledgers';
import type { Services } from '../services';
import type { AccountImport } from './accounts/accountImport';
import { describeAccount } from './accounts/describeAccount';
import { saveHistory } from './accounts/importHistory';
import { ingest } from './ingest';

const MOST_DROPPED_ROWS = 200;

/** Puts the account in the draft. True when that can change how rows are placed, as its coverage can. */
function putAccount({ draft, now }: LedgerWrite, target: AccountImport): boolean {
  const account = { ...describeAccount(target), lastSyncAt: now };
  const institutionName = target.history.files[0]?.source ?? account.name;
  const newLink = { id: account.linkId, provider: STATEMENTS_PROVIDER, institutionName };
  draft.put('link', { ...newLink, status: 'active', ...draft.get('link', account.linkId), lastSyncAt: now });
  draft.put('account', account);
  return account.mask !== target.account.mask || !isSameValue(account.coverage, target.account.coverage);
}

/** Stores accounts as their files have left them. `lostIds` are their transactions that no file holds now. */
export async function storeImports(
  services: Services,
  write: LedgerWrite,
  targets: readonly AccountImport[],
  isNews: boolean,
  lostIds: readonly string[] = [],
): Promise<void> {
  const changedAccounts = targets.filter((target) => putAccount(write, target));
  const changed = targets.flatMap(({ rows }) => rows.changed());
  const removedIds = [...lostIds, ...targets.flatMap(({ rows }) => rows.dropped.map(({ id }) => id))];
  // With the same rows and accounts, categorising again would find nothing new.
  if (changed.length + removedIds.length + changedAccounts.length > 0) {
    const fresh = changed.filter(({ stored }) => !stored);
    const added = fresh.map(({ accountId, row }) => ({ accountId, ...row }));
    const revised = changed.flatMap(({ stored, row }) => (stored ? { id: stored.id, row } : []));
    const arrival = await ingest(services, write, { added, revised, removedIds, isNews });
    fresh.forEach((held, at) => (held.stored = arrival.added[at]));
  }
  for (const { account, history, added, rows } of targets) {
    history.dropped = [...history.dropped, ...rows.dropped].slice(-MOST_DROPPED_ROWS);
    const files = [...added].map(({ facts, rows, held }) => ({
      id: facts.id,
      rows,
      transactionIds: held.map((own) => own?.stored?.id ?? null),
    }));
    saveHistory(services, write, account.id, history, files);
  }
}
