// npm run overload: starts a server of its own on loopback, with the heap that Node takes in 1 GB, and loads it
// past every limit while another user edits. It is timed, so it is no test.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';
import { addDays } from '@savings-rate/domain/common/calendar';
import { TestUser, type Reply } from '../../apps/server/src/testing/testUser';
import { build } from '../../scripts/lib/build.mjs';
import { startPostgres } from '../../scripts/lib/services.mjs';
import { spawnServer } from '../support/serverProcess';

const MOST_MEMORY_MB = 1000;
const SLOWEST_EDIT_MS = 1000;
const LONGEST_RUN_MS = 30 * 60_000;
const PREVIEW = { preview: 'true' };

const letters = (number: number) =>
  number.toString(26).replace(/\d/g, (digit) => 'qrstuvwxyz'[Number(digit)]);

/** Every fourth row is one payee's, and the others have 5,000 payees. */
function statement(rowCount: number, megabytes = 0): Blob {
  const memo = ''.padEnd((megabytes * 2 ** 20) / rowCount - 55, 'ORDER DETAILS ');
  const rows = Array.from({ length: rowCount }, (_, at) => {
    const payee = at % 4 === 0 ? 'CORNER KIOSK' : `SHOP ${letters(1000 + (at % 5000)).toUpperCase()}`;
    return `${addDays('2021-01-01', at % 1800)},${payee} #${at},${1 + (at % 397)}.${10 + (at % 89)},,${memo}`;
  });
  return new Blob([['Date,Description,Withdrawals,Deposits,Memo', ...rows].join('\n')]);
}

/** One month of payments to people, each of which the app could ask about. */
function doubtfulMonth(rowCount: number): Blob {
  const rows = Array.from(
    { length: rowCount },
    (_, at) =>
      `${addDays('2026-03-01', at % 28)},ZELLE TO ANN ${letters(1000 + at).toUpperCase()},${600 + at}.00,`,
  );
  return new Blob([
    ['Date,Description,Withdrawals,Deposits', '2026-03-01,ACME PAYROLL,,5000.00', ...rows].join('\n'),
  ]);
}

let accountCount = 0;
function upload(user: TestUser, file: Blob, fields = {}, signal?: AbortSignal): Promise<Reply> {
  const account = { accountName: `Account ${++accountCount}`, accountType: 'checking', currency: 'USD' };
  return user.upload('statement.csv', file, { ...account, ...fields }, signal);
}

/** Says what came back, and when the last of each kind did. The first allowed outcome must be among it. */
async function outcomesOf(allowed: string[], replies: Promise<Reply>[]): Promise<string> {
  const start = performance.now();
  const found = new Map<string, number[]>();
  const note = (outcome: string) =>
    found.set(outcome, [...(found.get(outcome) ?? []), performance.now() - start]);
  await Promise.all(
    replies.map((reply) =>
      reply.then(
        ({ status, body }) => note(status === 200 ? 'ok' : body.code),
        (error) => note(error.name === 'TimeoutError' ? 'hung up' : String(error.cause ?? error)),
      ),
    ),
  );
  const isExpected = found.has(allowed[0]) && [...found.keys()].every((name) => allowed.includes(name));
  assert.ok(isExpected, `Expected ${allowed}, and got ${[...found.keys()]}`);
  return [...found]
    .map(([name, times]) => `${times.length} ${name} in ${Math.round(times.at(-1)!)} ms`)
    .join('; ');
}

function casesFor(users: TestUser[]): Record<string, () => Promise<string>> {
  const [small, medium, full] = [statement(100), statement(20_000), statement(100_000)];
  const [tooLong, wide, tooWide] = [statement(250_000), statement(100_000, 24), statement(100_000, 49)];
  // Not one whose reading the server has kept.
  const otherWide = statement(99_000, 24);
  const [hoarder, ...others] = users;
  const each = (count: number, send: (user: TestUser) => Promise<Reply>) => others.slice(-count).map(send);
  let accountId = '';

  return {
    'Ten previews of 49 MB': () =>
      outcomesOf(
        ['file_too_large'],
        each(10, (user) => upload(user, tooWide, PREVIEW)),
      ),
    'Three files of 250,000 rows': () =>
      outcomesOf(
        ['too_many_rows'],
        each(3, (user) => upload(user, tooLong)),
      ),
    'Three files of 100,000 rows': () =>
      outcomesOf(['ok'], [upload(hoarder, full), ...each(2, (user) => upload(user, full))]),
    'Ten users’ previews of 24 MB': () =>
      outcomesOf(
        ['server_busy', 'ok'],
        others.slice(0, 10).map((user) => upload(user, wide, PREVIEW)),
      ),
    'One user’s ten previews, hung up after 2 s': () =>
      outcomesOf(
        ['too_many_uploads', 'hung up', 'ok'],
        each(10, () => upload(others[2], otherWide, PREVIEW, AbortSignal.timeout(2000))),
      ),
    'Then another user’s 20,000 rows': () => outcomesOf(['ok'], [upload(others[3], medium)]),
    'Twelve imports of 20,000 rows': () =>
      outcomesOf(
        ['ok'],
        each(12, (user) => upload(user, medium)),
      ),
    'Filling one user to 149,950 rows': () => outcomesOf(['ok'], [upload(hoarder, statement(49_950))]),
    'Then 100 rows more, and 50': async () =>
      `${await outcomesOf(['storage_limit'], [upload(hoarder, small)])}; ${await outcomesOf(['ok'], [upload(hoarder, statement(50))])}`,
    'Importing a month of 32,000 doubtful rows': () =>
      outcomesOf(['ok'], [upload(others[0], doubtfulMonth(32_000))]),
    'That month’s rate': () => outcomesOf(['ok'], [others[0].call('GET', '/rate?month=2026-03')]),
    'Thirteen users’ rates, 640,000 rows in all': () =>
      outcomesOf(
        ['ok'],
        users.map((user) => user.call('GET', '/rate')),
      ),
    'Teaching a payee with 37,000 rows': async () => {
      const rows = (await hoarder.sync()).month('2021-01');
      const row = rows.find(({ description }) => description.startsWith('CORNER KIOSK'))!;
      accountId = row.accountId;
      const input = { id: row.id, categoryId: 'leisure', wholePayee: true } as const;
      return outcomesOf(['ok'], [hoarder.edit('editTransaction', input)]);
    },
    'Unlinking an account of that user’s': () =>
      outcomesOf(['ok'], [hoarder.call('DELETE', `/accounts/${accountId}`)]),
    'Deleting a user with 120,000 rows': () =>
      outcomesOf(['ok'], [others[11].call('DELETE', '/account', { password: others[11].login.password })]),
  };
}

/** Some work's result, and the slowest of the edits that another user makes meanwhile. */
async function besideEdits(editor: TestUser, work: () => Promise<string>) {
  const workerData = { url: editor.serverUrl, token: editor.token };
  const edits = new Worker(new URL('keepEditing.mjs', import.meta.url), { workerData, execArgv: [] });
  await once(edits, 'message');
  const working = work().finally(() => edits.postMessage('stop'));
  const [outcome, [slowest]] = await Promise.all([working, once(edits, 'message')]);
  return { outcome, editMs: Math.round(slowest) };
}

async function overload(name: string, env: Record<string, string>): Promise<void> {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'savings-rate-overload-'));
  const server = await spawnServer({ ...env, DATA_DIR, NODE_OPTIONS: '--max-old-space-size=512' });
  process.once('exit', () => {
    server.child.kill('SIGKILL');
    rmSync(DATA_DIR, { recursive: true, force: true, maxRetries: 10 });
  });
  const peakMb = () =>
    Math.round(
      Number(/VmHWM:\s+(\d+)/.exec(readFileSync(`/proc/${server.child.pid}/status`, 'utf8'))![1]) / 1024,
    );
  const [editor, ...users] = await Promise.all(Array.from({ length: 14 }, () => TestUser.signUp(server.url)));

  console.log(`\n${name}`);
  for (const [title, work] of Object.entries(casesFor(users))) {
    const { outcome, editMs } = await besideEdits(editor, work).catch((error) => {
      console.error(server.output());
      throw error;
    });
    const isMet = editMs < SLOWEST_EDIT_MS && peakMb() < MOST_MEMORY_MB;
    if (!isMet) process.exitCode = 1;
    console.log(
      `${isMet ? 'met ' : 'MISS'}  ${title}: ${outcome}. Slowest edit ${editMs} ms, peak ${peakMb()} MB`,
    );
  }
  await server.stop();
}

// Exiting is what stops the servers and deletes their folders.
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit(1));
setTimeout(() => assert.fail('The run took too long'), LONGEST_RUN_MS).unref();
await build(['server']);
await overload('SQLite', {});
const postgres = await startPostgres();
if (postgres) await overload('PostgreSQL', { DATABASE_URL: postgres.TEST_POSTGRES_URL });
else console.log('Skipped PostgreSQL, which is not installed.');
