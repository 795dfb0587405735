import { expect, onTestFinished, test, vi } from 'vitest';
import * as reader from '../../import/formats/readFiles';
import { MOST_TRANSACTIONS } from '../../ledger/limits';
import { startTestServer } from '../../testing/testServer';
import type { TestUser } from '../../testing/testUser';
import { MOST_UPLOADS_OF_A_USER } from './parts/uploadQueue';
import { csv, NAMED } from './testing';

const FILE = csv('2026-11-16,PEETS,-4.50', '2026-11-17,ALDI,-9.00');
const LARGE = FILE + ' '.repeat(600_000);

/** A server whose reading of each large upload waits until the test lets it go on. Its name is its user's id. */
async function setUp(userCount: number) {
  const server = await startTestServer();
  const users = await Promise.all(Array.from({ length: userCount }, () => server.signUp()));
  const started: { who: number; signal: AbortSignal; goOn(): void }[] = [];
  let isHeld = true;
  const read = reader.readFiles;
  const spy = vi.spyOn(reader, 'readFiles').mockImplementation(async ([{ name, bytes }], signal) => {
    if (bytes.length === LARGE.length) {
      const who = users.findIndex(({ id }) => id === name);
      await new Promise<void>((goOn) => (started.push({ who, signal, goOn }), isHeld || goOn()));
    }
    return read([{ name: 'a.csv', bytes: Buffer.from(FILE) }], signal);
  });
  function finishAll() {
    isHeld = false;
    for (const { goOn } of started) goOn();
  }
  onTestFinished(() => (finishAll(), spy.mockRestore()));

  const arrivals = vi.spyOn(server.services.ledgers, 'readAtOnce');
  /** Resolves once the upload is in line. */
  async function enqueue(user: TestUser, signal?: AbortSignal) {
    const before = arrivals.mock.calls.length;
    const reply = user.upload(user.id, LARGE, NAMED, signal);
    await expect.poll(() => arrivals.mock.calls.length).toBeGreaterThan(before);
    return { reply };
  }
  return { server, users, started, finishAll, enqueue };
}

test('large uploads run one at a time, users take turns, and a small one waits for none', async () => {
  const { users, started, finishAll, enqueue } = await setUp(3);
  const many = Array.from({ length: MOST_UPLOADS_OF_A_USER + 1 }, () =>
    users[0].upload(users[0].id, LARGE, NAMED),
  );
  const refused = await Promise.race(many);
  expect([refused.status, refused.body.code]).toEqual([429, 'too_many_uploads']);
  await expect.poll(() => started.length).toBe(1);
  const { reply } = await enqueue(users[1]);

  expect((await users[2].upload('a.csv', FILE, NAMED)).status).toBe(200);
  expect(started).toHaveLength(1);
  finishAll();
  await Promise.all([...many, reply]);
  expect(started.slice(0, 3).map(({ who }) => who)).toEqual([0, 1, 0]);
});

test('a server that is full of uploads refuses the next at once, and takes it later', async () => {
  const { users, finishAll } = await setUp(18);
  const uploads = users.map((user) => user.upload(user.id, LARGE, NAMED));
  const [refused, user] = await Promise.race(
    uploads.map(async (upload, at) => [await upload, users[at]] as const),
  );
  expect(refused.body.message).toBe('The server is busy with other files. Try again in 30 seconds.');
  expect(refused.headers.get('retry-after')).toBe('30');
  finishAll();
  expect((await Promise.all(uploads)).filter(({ status }) => status === 200)).toHaveLength(17);
  expect((await user.upload(user.id, LARGE, NAMED)).status).toBe(200);
});

test('hanging up cancels an upload that is being read and one that waits', async () => {
  const { users, started, finishAll, enqueue } = await setUp(3);
  const hangUp = new AbortController();
  const cancelled = [await enqueue(users[0], hangUp.signal)];
  await expect.poll(() => started.length).toBe(1);
  cancelled.push(await enqueue(users[1], hangUp.signal));
  hangUp.abort();
  await Promise.allSettled(cancelled.map(({ reply }) => reply));
  await expect.poll(() => started[0].signal.aborted).toBe(true);
  const { reply } = await enqueue(users[2]);
  finishAll();
  expect((await reply).status).toBe(200);
  expect(started.map(({ who }) => who)).toEqual([0, 2]);
  expect((await users[0].sync()).count('transaction')).toBe(0);
});

test('an upload that is still in line at sign-out imports nothing', async () => {
  const { users, started, finishAll, enqueue } = await setUp(2);
  await enqueue(users[0]);
  await expect.poll(() => started.length).toBe(1);
  const { reply } = await enqueue(users[1]);
  await users[1].call('POST', '/auth/sign-out');
  finishAll();
  expect((await reply).body.code).toBe('ticket_expired');
});

test('a file that would pass the storage limit is refused, in its preview too', async () => {
  const { server, users } = await setUp(1);
  vi.spyOn(await server.services.ledgers.read(users[0].id), 'count').mockReturnValue(MOST_TRANSACTIONS - 1);
  for (const preview of ['true', 'false'])
    expect((await users[0].upload('a.csv', FILE, { ...NAMED, preview })).body.code).toBe('storage_limit');
});
