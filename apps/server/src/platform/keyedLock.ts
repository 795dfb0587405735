/** Runs work one piece at a time for each key, in order of arrival, within this process. */
export class KeyedLock {
  private readonly lines = new Map<string, { last: Promise<unknown>; count: number }>();

  /** How many pieces are running or waiting. */
  countFor(key: string): number {
    return this.lines.get(key)?.count ?? 0;
  }

  async run<Result>(key: string, work: () => Promise<Result>): Promise<Result> {
    const line = this.lines.get(key) ?? { last: Promise.resolve(), count: 0 };
    const turn = line.last.then(work, work);
    line.last = turn;
    line.count += 1;
    this.lines.set(key, line);
    try {
      return await turn;
    } finally {
      line.count -= 1;
      if (line.count === 0) this.lines.delete(key);
    }
  }
}
