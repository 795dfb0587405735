import { dayAt, type Day } from '@savings-rate/domain/common/calendar';
import type { Tables } from '../db/schema';
import type { Platform } from '../platform';
import { addTask, FINISHED_TASK_KEPT_MS, PermanentFailure, taskPlace, type TaskDefinition } from './tasks';

type TaskRow = Tables['tasks'];

const POLL_MS = 5000;
const WAKE_MS = 20;
/** A running task is held this long and the hold is renewed, so another server takes over after a crash. */
const HOLD_MS = 60_000;
const FIRST_RETRY_MS = 10_000;
const LONGEST_RETRY_MS = 3_600_000;
const MOST_AT_ONCE = 8;

/** Runs the tasks that are due, and work that a request leaves behind. */
export class Runner<Context extends Platform> {
  private readonly running = new Map<string, Promise<void>>();
  private readonly background = new Set<Promise<void>>();
  private timer: NodeJS.Timeout | undefined;
  private isStarted = false;
  private scheduledDay: Day | undefined;

  constructor(
    private readonly context: () => Context,
    private readonly kinds: () => readonly TaskDefinition<Context>[],
  ) {}

  start(): void {
    this.isStarted = true;
    this.wake();
  }

  wake(): void {
    this.pollIn(WAKE_MS);
  }

  /** Lets work go on after its request is answered. A failure is logged, and shutdown waits for it. */
  inBackground(work: Promise<unknown>): Promise<void> {
    const tracked: Promise<void> = work
      .catch((error: unknown) => this.context().log.error({ err: error }, 'Background work failed'))
      .then(() => void this.background.delete(tracked));
    this.background.add(tracked);
    return tracked;
  }

  /** Resolves once nothing is due or running. */
  async runDue(): Promise<void> {
    do await Promise.all(this.background);
    while ((await this.startDue()) > 0 || this.background.size > 0);
  }

  async stop(): Promise<void> {
    this.isStarted = false;
    clearTimeout(this.timer);
    while (this.background.size > 0) await Promise.all(this.background);
  }

  private pollIn(delay: number): void {
    if (!this.isStarted) return;
    clearTimeout(this.timer);
    this.timer = setTimeout(() => {
      this.pollIn(POLL_MS);
      void this.inBackground(this.startDue());
    }, delay);
  }

  private async startDue(): Promise<number> {
    const context = this.context();
    const { db, clock } = context;
    const kinds = this.kinds();
    const today = dayAt(clock(), 'UTC');
    if (this.scheduledDay !== today) {
      for (const kind of kinds)
        if (kind.daily) await addTask({ ...context, runner: this }, db, kind, { key: today, payload: null });
      this.scheduledDay = today;
    }
    const due = await db
      .selectFrom('tasks')
      .selectAll()
      .where('run_at', '<=', clock())
      .orderBy('run_at')
      .limit(2 * MOST_AT_ONCE)
      .execute();
    let started = 0;
    for (const row of due) {
      const kind = kinds.find(({ name }) => name === row.kind);
      if (!kind || this.running.has(row.key_hash) || this.running.size >= MOST_AT_ONCE) continue;
      const run = this.attempt(kind, row).finally(() => this.running.delete(row.key_hash));
      this.running.set(row.key_hash, this.inBackground(run));
      started += 1;
    }
    return started;
  }

  private async attempt(kind: TaskDefinition<Context>, row: TaskRow): Promise<void> {
    const context = this.context();
    const { db, vault, clock, log } = context;
    const attempts = row.attempts + 1;
    // Counting the attempt claims it: of several servers, only one finds the old count.
    const update = async (expected: number, values: Partial<TaskRow>): Promise<boolean> => {
      const query = db.updateTable('tasks').set(values).where('key_hash', '=', row.key_hash);
      const result = await query.where('attempts', '=', expected).where('run_at', 'is not', null).execute();
      return result[0]?.numUpdatedRows === 1n;
    };
    if (!(await update(row.attempts, { attempts, run_at: clock() + HOLD_MS }))) return;

    const renewal = setInterval(
      () => void this.inBackground(update(attempts, { run_at: clock() + HOLD_MS })),
      HOLD_MS / 3,
    );
    const isLastAttempt = attempts >= kind.attempts;
    let retryAt: number | undefined;
    try {
      const { payload } = vault.open(row.sealed, taskPlace(row.key_hash, row.user_id)) as {
        payload: unknown;
      };
      await kind.run(context, { payload, userId: row.user_id, isLastAttempt });
    } catch (error) {
      const pause = Math.min(FIRST_RETRY_MS * 2 ** row.attempts, LONGEST_RETRY_MS);
      const isGivenUp = isLastAttempt || error instanceof PermanentFailure;
      retryAt = isGivenUp ? undefined : clock() + pause;
      log.warn({ err: error, task: kind.name }, isGivenUp ? 'Task given up' : 'Task failed; will retry');
    }
    clearInterval(renewal);
    const finished = { run_at: null, expires_at: clock() + FINISHED_TASK_KEPT_MS, sealed: Buffer.alloc(0) };
    await update(attempts, retryAt === undefined ? finished : { run_at: retryAt });
    this.wake();
  }
}
