import { KeyedLock } from '../../../platform/keyedLock';
import type { Services } from '../../../services';

const inThisProcess = new KeyedLock();
const waiting = new Map<string, Promise<void>>();

/** One sync at a time for a link, across servers too. Callers that arrive before a sync has begun share it. */
export function withSyncLock(services: Services, linkId: string, sync: () => Promise<void>): Promise<void> {
  const stopSharing = (): void => void (waiting.get(linkId) === shared && waiting.delete(linkId));
  const begin = (): Promise<void> => {
    stopSharing();
    return sync();
  };
  const shared: Promise<void> =
    waiting.get(linkId) ??
    inThisProcess.run(linkId, () => services.database.lock(`link ${linkId}`, begin)).finally(stopSharing);
  waiting.set(linkId, shared);
  return shared;
}
