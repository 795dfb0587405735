import { Semaphore } from 'async-mutex';
import { KeyedLock } from '../../../platform/keyedLock';
import type { Services } from '../../../services';

/**
 * On PostgreSQL a turn holds one of the ten lock connections and its write needs another, so turns must
 * never be able to take them all.
 */
const MOST_AT_ONCE = 5;

/** Lets a link have one sync at a time, on this server and across servers. */
class SyncLock {
  private readonly here = new KeyedLock();
  private readonly slots = new Semaphore(MOST_AT_ONCE);
  private readonly waiting = new Map<string, Promise<void>>();

  constructor(private readonly services: Services) {}

  private take<Result>(linkId: string, work: () => Promise<Result>): Promise<Result> {
    return this.here.run(linkId, () =>
      this.slots.runExclusive(() => this.services.database.lock(`link ${linkId}`, work)),
    );
  }

  /** Callers that arrive before the work has begun share one turn. */
  share(linkId: string, work: () => Promise<void>): Promise<void> {
    const waiting = this.waiting.get(linkId);
    if (waiting) return waiting;
    const close = (): void => void (this.waiting.get(linkId) === turn && this.waiting.delete(linkId));
    const turn: Promise<void> = this.take(linkId, () => {
      close();
      return work();
    }).finally(close);
    this.waiting.set(linkId, turn);
    return turn;
  }
}

const locksByServer = new WeakMap<Services, SyncLock>();

export function syncLockOf(services: Services): SyncLock {
  const turns = locksByServer.get(services) ?? new SyncLock(services);
  locksByServer.set(services, turns);
  return turns;
}
