import type { BankProvider, ProviderAccount, ProviderRow } from '../../../import/providers/provider';
import { providersOf } from '../../../import/providers/providers';
import type { Services } from '../../../services';
import type { LinkState } from './linkState';

const LONGEST_CALL_MS = 30_000;
const MOST_PAGES = 2000;

/** All pages of one sync, as one change. */
export interface News {
  accounts: readonly ProviderAccount[];
  /** The latest word on each row that was added or modified. */
  rows: ProviderRow[];
  removedIds: Set<string>;
  cursor: string;
}

export type BankCall<Answer> = (provider: BankProvider, signal: AbortSignal) => Promise<Answer>;

/** Calls a provider, and gives up on one that takes too long even if it ignores the signal. */
export async function ask<Answer>(services: Services, name: string, call: BankCall<Answer>): Promise<Answer> {
  const provider = providersOf(services).get(name);
  if (!provider) throw new Error(`There is no bank provider named ${name}`);
  const signal = AbortSignal.timeout(LONGEST_CALL_MS);
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error(`${name} did not answer in time`)));
    call(provider, signal).then(resolve, reject);
  });
}

/** Reads to the last page before anything is stored: a row's removal and its posting can be pages apart. */
export async function fetchNews(services: Services, state: LinkState): Promise<News> {
  const { provider: name, connection } = state;
  const rows = new Map<string, ProviderRow>();
  const removedIds = new Set<string>();
  let { cursor } = state;
  for (let count = 0; count < MOST_PAGES; count += 1) {
    const page = await ask(services, name, (bank, signal) => bank.changes(connection, cursor, signal));
    for (const row of [...page.added, ...page.modified]) {
      rows.set(row.id, { ...row, pendingId: row.pendingId ?? rows.get(row.id)?.pendingId ?? null });
      removedIds.delete(row.id);
    }
    for (const id of page.removedIds) {
      rows.delete(id);
      removedIds.add(id);
    }
    cursor = page.cursor;
    if (page.hasMore) continue;
    // Asked last, so that the list has the account of every row.
    const accounts = await ask(services, name, (bank, signal) => bank.accounts(connection, signal));
    return { accounts, rows: [...rows.values()], removedIds, cursor };
  }
  throw new Error(`${name} sent pages without end`);
}
