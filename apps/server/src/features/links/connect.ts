import type { Draft } from '@savings-rate/domain/ledger/draft';
import type { Ledger } from '@savings-rate/domain/ledger/ledger';
import { SAMPLE_PROVIDER } from '@savings-rate/domain/records/providers';
import { Refusal, refusal } from '@savings-rate/domain/common/refusal';
import type { Connection, ProviderAccount } from '../../import/providers/provider';
import { newId } from '../../platform/ids';
import type { LedgerWrite } from '../../ledger/ledgers';
import type { Services } from '../../services';
import { adoptAccounts, isSameAccount } from './parts/accounts';
import { ask, type BankCall } from './parts/ask';
import { saveState, stateOf, type KnownAccount, type LinkState } from './parts/linkState';
import { promiseSync } from './parts/sync';
import { revokeAccess } from './revoke';

interface LinkRequest {
  userId: string;
  provider: string;
  handoff: string;
  /** The link to reconnect. */
  linkId?: string;
}

/** A request, with what the provider answered. */
interface Login extends LinkRequest {
  connection: Connection;
  listed: readonly ProviderAccount[];
}

/** A link to the same institution, with the accounts that the user still has of it. */
interface Sibling {
  linkId: string;
  state: LinkState;
  kept: KnownAccount[];
}

export function hasRealAccounts(records: Ledger | Draft): boolean {
  return records.all('link').some(({ provider }) => provider !== SAMPLE_PROVIDER);
}

async function siblingsOf(services: Services, write: LedgerWrite, login: Login): Promise<Sibling[]> {
  const { provider, connection } = login;
  const siblings: Sibling[] = [];
  for (const { id: linkId } of write.draft.all('link')) {
    const state = await stateOf(services, { userId: write.userId, linkId });
    if (state?.provider !== provider || state.connection.institutionId !== connection.institutionId) continue;
    const kept = state.accounts.filter(
      ({ accountId }) => write.draft.get('account', accountId)?.linkId === linkId,
    );
    siblings.push({ linkId, state, kept });
  }
  return siblings;
}

async function storeLogin(services: Services, write: LedgerWrite, login: Login): Promise<string> {
  const { draft } = write;
  const { provider, connection, listed } = login;
  const isListed = (account: KnownAccount): boolean => listed.some((other) => isSameAccount(account, other));
  const siblings = await siblingsOf(services, write, login);
  const renewed = siblings.find(({ linkId, kept }) => linkId === login.linkId && kept.some(isListed));
  const same = renewed ?? siblings.find(({ kept }) => kept.every(isListed));
  if (!same && provider === SAMPLE_PROVIDER && hasRealAccounts(draft)) {
    throw refusal(
      'sample_beside_real',
      'A sample bank cannot be added beside your own accounts: its made-up money would change your rate.',
      'Une banque fictive ne peut pas s’ajouter à vos comptes : son argent inventé fausserait votre taux.',
      409,
    );
  }

  // Linking again brings back the accounts that were unlinked, and reconnecting does not. A joint account
  // that another login already brings is known too, so that it is not counted twice.
  const joint = siblings.flatMap((sibling) => (sibling === same ? [] : sibling.kept.filter(isListed)));
  const known = renewed ? renewed.state.accounts : [...(same?.kept ?? []), ...joint];
  const linkId = same?.linkId ?? newId();
  const accounts = adoptAccounts(draft, linkId, known, listed);
  if (!draft.all('account').some((account) => account.linkId === linkId)) {
    const french = 'Cet accès n’a aucun compte qui ne soit pas déjà lié.';
    throw refusal('nothing_to_link', 'This login has no account that is not linked already.', french, 409);
  }
  const link = { id: linkId, provider, institutionName: connection.institutionName };
  draft.put('link', { ...draft.get('link', linkId), ...link, status: 'active' });

  const before = same?.state;
  const isSameItem = before?.connection.itemId === connection.itemId;
  if (before && !isSameItem) write.alongside((db) => revokeAccess(services, db, before));
  const era = isSameItem ? before.era : (before?.era ?? 0) + 1;
  const cursor = isSameItem && renewed ? before.cursor : undefined;
  saveState(services, write, linkId, { provider, connection, era, cursor, accounts });
  return linkId;
}

/** Makes or renews a link from what the link page reports, and starts its sync. */
export async function connectBank(
  services: Services,
  request: LinkRequest,
): Promise<{ linkId: string; sync: Promise<void> }> {
  const { userId, provider, handoff } = request;
  const state = await stateOf(services, { userId, linkId: request.linkId ?? '' });
  const renewing = state?.provider === provider ? state.connection : undefined;
  const askBank = <Answer>(call: BankCall<Answer>): Promise<Answer> =>
    ask(services, provider, call).catch((error: unknown) => {
      if (error instanceof Refusal) throw error;
      services.log.warn({ err: error }, 'A bank could not be linked');
      const french = 'La banque n’a pas répondu. Réessayez dans un instant.';
      throw refusal('bank_unreachable', 'The bank did not answer. Try again in a moment.', french, 424);
    });
  const connection = await askBank((bank, signal) => bank.connect({ userId, handoff, renewing }, signal));
  let linkId: string;
  try {
    const listed = await askBank((bank, signal) => bank.accounts(connection, signal));
    const login = { ...request, connection, listed };
    linkId = await services.ledgers.write(userId, (write) => storeLogin(services, write, login));
  } catch (error) {
    if (connection.itemId !== renewing?.itemId)
      await revokeAccess(services, services.db, { provider, connection });
    throw error;
  }
  return { linkId, ...(await promiseSync(services, { userId, linkId })) };
}
