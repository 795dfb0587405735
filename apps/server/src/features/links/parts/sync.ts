import { isSameValue } from '@savings-rate/domain/ledger/change';
import { localized } from '@savings-rate/domain/common/locale';
import { LoginExpired } from '../../../import/providers/provider';
import type { TaskKind } from '../../../feature';
import { addTask } from '../../../platform/jobs/tasks';
import type { LedgerWrite } from '../../../ledger/ledgers';
import type { Services } from '../../../services';
import { notify } from '../../notifier/notify';
import { fetchNews, type News } from './ask';
import { stateOf, type LinkAddress } from './linkState';
import { storeNews } from './storeNews';
import { withSyncLock } from './syncLock';

const FIRST_RETRY_MS = 10_000;

/** The provider failed, as opposed to this server or its database. */
class Unreachable extends Error {}

function askToReconnect(services: Services, write: LedgerWrite, linkId: string): void {
  const link = write.draft.get('link', linkId);
  if (link?.status !== 'active') return;
  write.draft.put('link', { ...link, status: 'needs_reauth' });
  notify(services, write, {
    topic: 'needs_reauth',
    title: localized(`Reconnect ${link.institutionName}`, `Reconnectez ${link.institutionName}`),
    body: localized(
      'This bank has stopped sending new transactions. Those you already have are kept.',
      'Cette banque n’envoie plus de nouvelles transactions. Celles que vous avez déjà sont conservées.',
    ),
    about: { kind: 'link', id: linkId },
  });
}

/** The provider is asked outside the user's lock, so a slow bank never holds up an edit. */
function syncOnce(services: Services, address: LinkAddress): Promise<void> {
  const { userId, linkId } = address;
  return withSyncLock(services, linkId, async () => {
    const state = await stateOf(services, address);
    if (!state) return;
    // While the bank is asked, the user can unlink it or link it anew.
    const writeUnlessChanged = (work: (write: LedgerWrite) => void | Promise<void>): Promise<void> =>
      services.ledgers.write(userId, async (write) => {
        const isRevoked = write.draft.get('link', linkId)?.status === 'revoked';
        if (!isRevoked && isSameValue(await stateOf(services, address), state)) await work(write);
      });
    const askedAt = services.clock();
    let news: News;
    try {
      news = await fetchNews(services, state);
    } catch (error) {
      if (error instanceof LoginExpired)
        return writeUnlessChanged((write) => askToReconnect(services, write, linkId));
      throw new Unreachable(`${state.provider} could not be read: ${String(error)}`);
    }
    await writeUnlessChanged((write) => storeNews(services, write, { linkId, state, news, askedAt }));
  });
}

/** Gets a link what its bank had at `since`, trying for about five minutes. */
export const syncTask: TaskKind<{ linkId: string; since: number }> = {
  name: 'sync link',
  attempts: 6,
  async run(services, { userId, payload: { linkId, since }, isLastAttempt }) {
    if (userId === null) return;
    const link = (await services.ledgers.read(userId)).get('link', linkId);
    if (!link || (link.lastSyncAt ?? 0) > since) return;
    try {
      await syncOnce(services, { userId, linkId });
    } catch (error) {
      if (isLastAttempt && error instanceof Unreachable) {
        await services.ledgers.write(userId, (write) => askToReconnect(services, write, linkId));
      }
      throw error;
    }
  },
};

/** Of the calls with one key, only the first counts. */
function syncLater(services: Services, { userId, linkId }: LinkAddress, key?: string): Promise<void> {
  const since = services.clock();
  const task = { userId, key, payload: { linkId, since }, runAt: since + FIRST_RETRY_MS };
  return addTask(services, services.db, syncTask, task);
}

/** Syncs a link, and leaves a failure to be retried. Never rejects, and need not be waited for. */
export function syncLink(services: Services, address: LinkAddress): Promise<void> {
  const retry = async (error: unknown): Promise<void> => {
    services.log.warn({ err: error }, 'A bank sync failed; will retry');
    const link = (await services.ledgers.read(address.userId)).get('link', address.linkId);
    // One series of retries for one outage, however often the user refreshes during it.
    if (link?.status === 'active') await syncLater(services, address, `${link.id} ${link.lastSyncAt}`);
  };
  return services.runner.inBackground(syncOnce(services, address).catch(retry));
}

/** Resolves once a sync is sure to happen even if this server stops, with the attempt that it started. */
export async function promiseSync(
  services: Services,
  address: LinkAddress,
): Promise<{ sync: Promise<void> }> {
  await syncLater(services, address);
  return { sync: services.runner.inBackground(syncOnce(services, address)) };
}
