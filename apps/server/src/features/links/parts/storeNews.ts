import { isSameValue } from '@savings-rate/domain/ledger/change';
import { mergeCoverage } from '@savings-rate/domain/common/coverage';
import { spanOf } from '../../../import/formats/statement';
import { ingest } from '../../../import/ingest';
import type { LedgerWrite } from '../../../ledger/ledgers';
import type { Services } from '../../../services';
import { adoptAccounts } from './accounts';
import type { News } from './ask';
import { saveState, type LinkState } from './linkState';
import { reconcile, type RowChanges } from './reconcile';

interface Sync {
  linkId: string;
  state: LinkState;
  news: News;
  /** When the provider was asked: anything later may be missing. */
  askedAt: number;
}

/** Puts a whole sync in one write: accounts, rows, coverage, the link's status and the cursor. */
export async function storeNews(services: Services, write: LedgerWrite, sync: Sync): Promise<void> {
  const { linkId, state, news, askedAt } = sync;
  const { draft } = write;
  const accounts = adoptAccounts(draft, linkId, state.accounts, news.accounts);
  const changes: RowChanges[] = [];
  const history = new Set<RowChanges['added'][number]>();
  let isCoverageNew = false;

  for (const { id, accountId, historyFrom } of accounts) {
    const account = draft.get('account', accountId);
    if (account?.linkId !== linkId || !news.accounts.some((listed) => listed.id === id)) continue;
    const rows = news.rows.filter((row) => row.accountId === id);
    const held = draft.all('transaction').filter((row) => row.accountId === accountId);
    const own = await reconcile({ account, held, rows, removedIds: news.removedIds, era: state.era });

    // A bank can deliver its older months late, and they are no more news than a first sync is.
    const coveredFrom = state.cursor === undefined ? undefined : account.coverage.at(-1)?.from;
    for (const row of own.added) if (!coveredFrom || row.date < coveredFrom) history.add(row);
    changes.push(own);

    // From the earliest day that this connection is known to cover, to the day of this sync.
    const to = draft.ledger.today(askedAt);
    const [from] = [historyFrom, coveredFrom, spanOf(rows)?.from].sort();
    const coverage = mergeCoverage([
      ...account.coverage,
      ...(from ? [{ from: from < to ? from : to, to }] : []),
    ]);
    isCoverageNew ||= !isSameValue(coverage, account.coverage);
    draft.put('account', { ...account, coverage, lastSyncAt: askedAt });
  }
  draft.put('link', { ...draft.require('link', linkId), status: 'active', lastSyncAt: askedAt });
  saveState(services, write, linkId, { ...state, accounts, cursor: news.cursor });

  const added = changes.flatMap((change) => change.added).filter((row) => !history.has(row));
  const revised = changes.flatMap((change) => change.revised);
  const removedIds = changes.flatMap((change) => change.removedIds);
  if (state.cursor === undefined) {
    await ingest(services, write, { added: [...history], revised, removedIds });
    return;
  }
  if (history.size > 0) await ingest(services, write, { added: [...history] });
  // Coverage alone can decide whether a card payment is a transfer.
  if (isCoverageNew || added.length + revised.length + removedIds.length > 0) {
    await ingest(services, write, { added, revised, removedIds, isNews: true });
  }
}
