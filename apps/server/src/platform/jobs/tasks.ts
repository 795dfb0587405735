import { DAY_MS } from '@savings-rate/domain/common/calendar';
import type { Db } from '../db/schema';
import { newId } from '../ids';
import type { Platform } from '../platform';

export interface TaskRun<Payload> {
  payload: Payload;
  userId: string | null;
  /** After a failure of this attempt the task is given up. */
  isLastAttempt: boolean;
}

/** Work that waits in the database, runs on one server, and is retried with growing pauses if it throws. */
export interface TaskDefinition<Context, Payload = unknown> {
  name: string;
  attempts: number;
  /** Is added by itself once a day (UTC); a day's run that was missed happens at the next start. */
  daily?: boolean;
  run(context: Context, task: TaskRun<Payload>): Promise<void>;
}

/** Thrown by a task that no retry could help. */
export class PermanentFailure extends Error {}

export interface NewTask<Payload> {
  payload: Payload;
  userId?: string;
  /** A task whose key was added before, finished or not, is dropped. */
  key?: string;
  runAt?: number;
}

/** How long a finished task's key keeps it from being added again. */
export const FINISHED_TASK_KEPT_MS = 60 * DAY_MS;

export function taskPlace(keyHash: string, userId: string | null): string {
  return `tasks ${keyHash} ${userId ?? ''}`;
}

/** Pass the transaction of `LedgerWrite.alongside` as `db` to add the task together with records. */
export async function addTask<Payload>(
  { vault, clock, runner }: Platform & { runner: { wake(): void } },
  db: Db,
  kind: TaskDefinition<never, Payload>,
  { payload, userId, key = newId(), runAt = clock() }: NewTask<Payload>,
): Promise<void> {
  const keyHash = vault.hash(`task ${kind.name}`, `${userId ?? ''} ${key}`);
  await db
    .insertInto('tasks')
    .values({
      key_hash: keyHash,
      kind: kind.name,
      user_id: userId ?? null,
      run_at: runAt,
      attempts: 0,
      expires_at: null,
      sealed: vault.seal({ payload }, taskPlace(keyHash, userId ?? null)),
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  runner.wake();
}
