import { DAY_MS } from '@savings-rate/domain/common/calendar';
import { expect, test, vi } from 'vitest';
import { startTestServer } from '../../testing/testServer';
import type { TaskKind } from '../../feature';
import { addTask } from './tasks';

async function serverRunning(kind: TaskKind, env?: Record<string, string>) {
  const server = await startTestServer({ env });
  server.services.features = [{ tasks: [kind] }];
  const add = (key?: string) => addTask(server.services, server.services.db, kind, { payload: 'hello', key });
  const runAfter = (ms: number) => ((server.clock.now += ms), server.services.runner.runDue());
  return { ...server, add, runAfter };
}

test('a task runs once for its key, even when added again after it finished', async () => {
  const run = vi.fn(async () => undefined);
  const { add, runAfter } = await serverRunning({ name: 'greet', attempts: 1, run });
  for (const key of ['a', 'a', 'b', 'a']) await add(key).then(() => runAfter(0));
  expect(run.mock.calls.map((call) => call[1].payload)).toEqual(['hello', 'hello']);
});

test('a failing task is retried after growing pauses, then given up', async () => {
  const run = vi.fn(() => Promise.reject(new Error('down')));
  const { add, runAfter } = await serverRunning({ name: 'flaky', attempts: 3, run });
  await add();
  const counts = [];
  for (const pause of [0, 9000, 1000, 19_000, 1000, DAY_MS]) {
    await runAfter(pause);
    counts.push(run.mock.calls.length);
  }
  expect(counts).toEqual([1, 1, 2, 2, 3, 3]);
  expect(run.mock.calls.map((call) => call[1].isLastAttempt)).toEqual([false, false, true]);
});

test('another server takes over a task whose server stopped answering', async () => {
  let release = () => undefined;
  const stuck = vi.fn(() => new Promise<void>((resolve) => (release = resolve)));
  const run = vi.fn(async () => undefined);
  const first = await serverRunning({ name: 'work', attempts: 3, run: stuck });
  const second = await serverRunning({ name: 'work', attempts: 3, run }, first.env);
  await first.add();
  const hanging = first.runAfter(0);
  await expect.poll(() => stuck.mock.calls.length).toBe(1);
  await second.runAfter(59_000);
  expect(run).not.toHaveBeenCalled();
  await second.runAfter(1000);
  release();
  await hanging;
  expect(run).toHaveBeenCalledOnce();
});

test('the daily clean-up deletes what has expired', async () => {
  const server = await startTestServer();
  await (await server.signUp()).call('POST', '/links/start', {});
  server.clock.now += 31 * DAY_MS;
  await server.services.runner.runDue();
  for (const table of ['sessions', 'documents', 'rate_limits'] as const) {
    expect(await server.services.db.selectFrom(table).selectAll().execute()).toEqual([]);
  }
});
