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

/** Uploads of one size. They hold `room` bytes in all, and `workers` of them are worked on at once. */
class Lane {
  private readonly workers: Semaphore;

  constructor(
    private room: number,
    /** Each upload counts for at least this, which keeps the line short. */
    private readonly leastBytes: number,
    workers: number,
  ) {
    this.workers = new Semaphore(workers);
  }

  async hold<Result>(bytes: number, work: () => Promise<Result>): Promise<Result> {
    const held = Math.max(bytes, this.leastBytes);
    if (held > this.room) {
      const cause = localized('The server is busy with other files.', 'Le serveur traite d’autres fichiers.');
      throw new TryLater('server_busy', cause, RETRY_SECONDS);
    }
    this.room -= held;
    return work().finally(() => (this.room += held));
  }

  /** One that is cancelled leaves the line at once, and its turn is passed on when it comes. */
  async inTurn<Result>(signal: AbortSignal, work: () => Promise<Result>): Promise<Result> {
    signal.throwIfAborted();
    const turn = this.workers.acquire();
    try {
      await Promise.race([turn, once(signal, 'abort')]);
      signal.throwIfAborted();
      return await work();
    } finally {
      void turn.then(([, release]) => release());
    }
  }
}

export interface QueuedUpload<Received, Result> {
  userId: string;
  /** What the request says that it holds. */
  bytes: number;
  signal: AbortSignal;
  /** Reads the body, and says what the work on it will weigh, in bytes of a statement. */
  receive(): Promise<{ received: Received; weight: number }>;
  work(received: Received): Promise<Result>;
}

/**
 * Bounds the memory that uploads take. Only one of a user's is in line, with the bodies of their others left
 * unread, so users take turns. Small uploads have a lane of their own, and never wait for large ones.
 */
export class UploadQueue {
  private readonly small = new Lane(32 * MB, MOST_SMALL_BYTES, 2);
  private readonly large = new Lane(51 * MB, 3 * MB, 1);
  private readonly users = new KeyedLock();

  async run<Received, Result>(upload: QueuedUpload<Received, Result>): Promise<Result> {
    const { userId, bytes, signal } = upload;
    if (this.users.countFor(userId) >= MOST_UPLOADS_OF_A_USER) {
      const cause = localized(
        'Your other files are still being read.',
        'Vos autres fichiers sont en cours de lecture.',
      );
      throw new TryLater('too_many_uploads', cause, RETRY_SECONDS);
    }
    return this.users.run(userId, () =>
      this.laneFor(bytes).hold(bytes, async () => {
        signal.throwIfAborted();
        const { received, weight } = await upload.receive();
        return this.laneFor(weight).inTurn(signal, () => upload.work(received));
      }),
    );
  }

  private laneFor(bytes: number): Lane {
    return bytes <= MOST_SMALL_BYTES ? this.small : this.large;
  }
}
