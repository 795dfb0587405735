/** Runs work one piece at a time for each key, in order of arrival, within this process. */
export class KeyedLock {
  private readonly queues = new Map<string, { last: Promise<unknown>; count: number }>();

  /** How many pieces are running or waiting. */
  countFor(key: string): number {
    return this.queues.get(key)?.count ?? 0;
  }

  async run<Result>(key: string, work: () => Promise<Result>): Promise<Result> {
    const queue = this.queues.get(key) ?? { last: Promise.resolve(), count: 0 };
    const result = queue.last.then(work, work);
    queue.last = result;
    queue.count += 1;
    this.queues.set(key, queue);
    try {
      return await result;
    } finally {
      queue.count -= 1;
      if (queue.count === 0) this.queues.delete(key);
    }
  }
}
