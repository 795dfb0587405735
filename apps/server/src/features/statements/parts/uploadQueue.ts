import { once } from 'node:events';
import { localized } from '@savings-rate/domain/common/locale';
import { Semaphore } from 'async-mutex';
import { TryLater } from '../../../platform/http/limits';
import { KeyedLock } from '../../../platform/keyedLock';

const MB = 1024 * 1024;
export const MOST_UPLOADS_OF_A_USER = 8;
/** Above any statement of a few years. */
const MOST_SMALL_BYTES = MB / 2;
const RETRY_SECONDS = 30;
const SERVER_BUSY = localized('The server is busy with other files.', 'Le serveur traite d’autres fichiers.');
const USER_BUSY = localized(
  'Your other files are still being read.',
  'Vos autres fichiers sont en cours de lecture.',
);

/** The line for uploads of one size. */
interface Lane {
  /** How much more its uploads may hold in memory. */
  freeBytes: number;
  /** Each upload counts for at least this, which keeps the line short. */
  leastBytes: number;
  turns: Semaphore;
}

/**
 * Bounds the memory that uploads take. Only one of a user's is in line, with the bodies of their others left
 * unread, so users take turns. Small uploads have a lane of their own, and never wait for large ones.
 */
export class UploadQueue {
  private readonly small: Lane = {
    freeBytes: 32 * MB,
    leastBytes: MOST_SMALL_BYTES,
    turns: new Semaphore(2),
  };
  private readonly large: Lane = { freeBytes: 51 * MB, leastBytes: 3 * MB, turns: new Semaphore(1) };
  private readonly users = new KeyedLock();

  /** Keeps room for an upload's bytes while it is received and worked on, or refuses it. */
  admit<Result>(userId: string, bytes: number, work: () => Promise<Result>): Promise<Result> {
    if (this.users.countFor(userId) >= MOST_UPLOADS_OF_A_USER)
      throw new TryLater('too_many_uploads', USER_BUSY, RETRY_SECONDS);
    return this.users.run(userId, () => {
      const lane = this.laneFor(bytes);
      const held = Math.max(bytes, lane.leastBytes);
      if (held > lane.freeBytes) throw new TryLater('server_busy', SERVER_BUSY, RETRY_SECONDS);
      lane.freeBytes -= held;
      return work().finally(() => (lane.freeBytes += held));
    });
  }

  /** Runs work that weighs as much as a statement of `bytes`. If cancelled, it leaves the line at once. */
  async inTurn<Result>(bytes: number, signal: AbortSignal, work: () => Promise<Result>): Promise<Result> {
    signal.throwIfAborted();
    const turn = this.laneFor(bytes).turns.acquire();
    try {
      await Promise.race([turn, once(signal, 'abort')]);
      signal.throwIfAborted();
      return await work();
    } finally {
      void turn.then(([, release]) => release());
    }
  }

  private laneFor(bytes: number): Lane {
    return bytes <= MOST_SMALL_BYTES ? this.small : this.large;
  }
}
