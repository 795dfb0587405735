import type { Connection, ProviderAccount } from '../../../import/providers/provider';
import { Documents } from '../../../platform/db/documents';
import type { LedgerWrite } from '../../../ledger/ledgers';
import type { Services } from '../../../services';

/** An account that the provider has listed. It stays here once unlinked, so that no sync brings it back. */
export interface KnownAccount extends Omit<ProviderAccount, 'balanceCents'> {
  accountId: string;
}

/** What the server alone knows of a provider's link. */
export interface LinkState {
  provider: string;
  connection: Connection;
  /** Counts the connections that the link has had. Each one gives all rows and accounts new ids. */
  era: number;
  cursor?: string;
  accounts: KnownAccount[];
}

export interface LinkAddress {
  userId: string;
  linkId: string;
}

const states = (services: Services): Documents<LinkState> => new Documents(services, 'link state');
const linkIds = (services: Services): Documents<string> => new Documents(services, 'link of item');

/** Undefined for a link that is gone, and for statement files. */
export async function stateOf(services: Services, link: LinkAddress): Promise<LinkState | undefined> {
  return (await states(services).find(`${link.userId} ${link.linkId}`))?.value;
}

export async function linkOfItem(
  services: Services,
  provider: string,
  itemId: string,
): Promise<LinkAddress | undefined> {
  const found = await linkIds(services).find(`${provider} ${itemId}`);
  return found && { userId: found.userId, linkId: found.value };
}

/** Stores the state together with the write's records, so that a cursor is never ahead of its rows. */
export function saveState(services: Services, write: LedgerWrite, linkId: string, state: LinkState): void {
  const { userId } = write;
  const options = { aboutId: linkId };
  write.alongside(async (db) => {
    await states(services).save(db, userId, `${userId} ${linkId}`, state, options);
    await linkIds(services).save(db, userId, `${state.provider} ${state.connection.itemId}`, linkId, options);
  });
}
