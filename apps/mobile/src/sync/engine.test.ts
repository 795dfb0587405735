import { requestFor } from '@savings-rate/domain/edits/edits';
import { put, remove } from '@savings-rate/domain/ledger/change';
import { Refusal } from '@savings-rate/domain/common/refusal';
import { aTransaction, changesFor, TEST_NOW } from '@savings-rate/domain/testing/builders';
import fc from 'fast-check';
import { FakeServer } from '../testing/FakeServer';
import { openTestDatabase } from '../testing/sqlite';
import { POLL_MS, SyncEngine } from './engine';
import { sqliteStore } from './sqliteStore';

const IDS = ['a', 'b', 'c'];
const note = (id, notes) => ({ name: 'editTransaction', input: { id, notes } });
const notesOn = ({ ledger }, id) => ledger.get('transaction', id)?.notes;
const plain = (value) => JSON.parse(JSON.stringify(value));
let keyCount = 0;

/** A server and one phone, on a network whose next faults a test can line up. */
function setUp() {
  const server = new FakeServer(changesFor({ transactions: IDS.map((id) => aTransaction({ id })) }));
  const store = sqliteStore({ copy: openTestDatabase(), queue: openTestDatabase() }, 'user');
  const world = {
    server,
    store,
    faults: [],
    refusals: [],
    unsaved: 0,
    fetches: 0,
    failsOn: () => false,
    start,
  };
  const transport = {
    troubleOf: () => 'offline',
    async send({ edit, key }) {
      const { method, url, body } = requestFor(edit);
      const fault = world.faults.shift();
      if (!server.reachable || fault === 'request lost') throw new Error('No answer');
      if (fault === 'busy') return { outcome: 'postponed' };
      if (world.failsOn(edit)) return { outcome: 'failed', message: 'Something went wrong.' };
      try {
        server.applyOnce({ route: `${method} ${url}`, body }, key);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        return { outcome: 'refused', message: error.message };
      }
      if (fault === 'reply lost') throw new Error('No answer');
      return { outcome: 'applied' };
    },
    async fetchPage(cursor) {
      const fault = world.faults.shift();
      world.fetches += 1;
      if (!server.reachable || fault?.endsWith('lost')) throw new Error('No answer');
      return server.page(fault === 'reset' ? undefined : cursor);
    },
  };
  function start() {
    return new SyncEngine({
      transport,
      store,
      deviceTime: () => 1000,
      newKey: () => `key${(keyCount += 1)}`,
      onDropped: (_entry, message) => world.refusals.push(message),
      onUnsaved: () => (world.unsaved += 1),
    });
  }
  return Object.assign(world, { transport });
}

async function synced() {
  const world = setUp();
  const engine = world.start();
  await engine.sync();
  return Object.assign(world, { engine });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

test('an edit shows at once, and at every moment until the server’s copy has it', async () => {
  const { engine, server } = await synced();
  const seen = [];
  engine.subscribe(() => seen.push(notesOn(engine, 'a')));
  engine.submit(note('a', 'gift'));
  expect(notesOn(engine, 'a')).toBe('gift');
  await engine.sync();
  expect(new Set(seen)).toEqual(new Set(['gift']));
  expect(notesOn(server, 'a')).toBe('gift');
  expect(engine.waitingCount).toBe(0);
});

test('an edit that the rules refuse is not queued', async () => {
  const { engine, store } = await synced();
  expect(() => engine.submit(note('missing', 'x'))).toThrow(Refusal);
  expect(store.readQueue()).toEqual([]);
});

test('an edit that the server refuses disappears with its message, and later ones still go', async () => {
  const { engine, server, refusals, store } = await synced();
  server.change([remove('transaction', 'a')]);
  engine.submit(note('a', 'too late'));
  engine.submit(note('b', 'fine'));
  await engine.sync();
  expect(refusals).toEqual(['This item no longer exists.']);
  expect(notesOn(server, 'b')).toBe('fine');
  expect(store.readQueue()).toEqual([]);
});

test('a lost reply is not applied twice, and does not undo a later change from elsewhere', async () => {
  const { engine, server, faults } = await synced();
  faults.push('reply lost');
  engine.submit(note('a', 'mine'));
  await engine.sync();
  server.change([put('transaction', { ...server.ledger.get('transaction', 'a'), notes: 'theirs' })]);
  await engine.sync();
  expect(server.appliedEdits).toHaveLength(1);
  expect(notesOn(engine, 'a')).toBe('theirs');
});

test('a restart while offline shows the copy with both waiting and acknowledged edits', async () => {
  const { engine, server, faults, start } = await synced();
  faults.push(undefined, 'request lost');
  engine.submit(note('a', 'acknowledged'));
  await engine.sync();
  server.reachable = false;
  engine.submit(note('b', 'waiting'));
  await engine.sync();

  const restarted = start();
  expect([notesOn(restarted, 'a'), notesOn(restarted, 'b')]).toEqual(['acknowledged', 'waiting']);
  expect(restarted).toMatchObject({ ready: true, waitingCount: 1, syncedAt: TEST_NOW });
  expect(restarted.now()).toBe(TEST_NOW);
});

test('retries after 1, 2, 4… seconds, at most 30, and polls again once it gets through', async () => {
  const world = await synced();
  world.server.reachable = false;
  await world.engine.sync();
  for (const wait of [1000, 2000, 4000, 8000, 16_000, 30_000, 30_000, POLL_MS]) {
    const before = world.fetches;
    await jest.advanceTimersByTimeAsync(wait - 1);
    expect(world.fetches).toBe(before);
    world.server.reachable = world.fetches >= 8;
    await jest.advanceTimersByTimeAsync(1);
    expect(world.fetches).toBe(before + 1);
  }
  expect(world.engine.trouble).toBeUndefined();
});

test('polls only while in sight, and a poll with no news changes nothing', async () => {
  const world = await synced();
  const { ledger } = world.engine;
  await jest.advanceTimersByTimeAsync(POLL_MS);
  expect(world.fetches).toBe(2);
  expect(world.engine.ledger).toBe(ledger);
  world.engine.setPaused(true);
  await jest.advanceTimersByTimeAsync(10 * POLL_MS);
  expect(world.fetches).toBe(2);
});

test('a server too busy for an edit still brings its news', async () => {
  const { engine, server, faults } = await synced();
  server.change([remove('transaction', 'c')]);
  faults.push('busy');
  engine.submit(note('a', 'later'));
  expect(await engine.sync()).toBe(false);
  expect(engine.ledger.get('transaction', 'c')).toBeUndefined();
  expect(engine).toMatchObject({ waitingCount: 1, trouble: 'server' });
});

test('an edit that always fails lets later ones pass, and is then dropped', async () => {
  const world = await synced();
  const { engine, server } = world;
  world.failsOn = ({ input }) => input.id === 'a';
  engine.submit(note('a', 'poison'));
  engine.submit(note('b', 'fine'));
  await engine.sync();
  expect(server.appliedEdits).toEqual([]);
  await jest.advanceTimersByTimeAsync(POLL_MS);
  expect([notesOn(server, 'b'), notesOn(engine, 'a')]).toEqual(['fine', undefined]);
  expect(world.refusals).toEqual(['Something went wrong.']);
  expect(engine).toMatchObject({ waitingCount: 0, trouble: undefined });
});

test('a server that fails on everything costs no edit', async () => {
  const world = await synced();
  const { engine, server } = world;
  world.failsOn = ({ name }) => name !== 'addContribution';
  engine.submit({ name: 'createGoal', input: { id: 'trip', name: 'Trip', targetCents: 9000 } });
  engine.submit({ name: 'addContribution', input: { id: 'first', goalId: 'trip', amountCents: 100 } });
  engine.submit(note('a', 'kept'));
  await jest.advanceTimersByTimeAsync(10 * 60_000);
  expect(engine.waitingCount).toBe(3);
  world.failsOn = () => false;
  await engine.sync();
  expect([server.appliedEdits.length, world.refusals]).toEqual([3, []]);
});

test('a first sync shows its first page, and goes on until the copy is whole', async () => {
  const { server, transport, start } = setUp();
  const older = put('transaction', aTransaction({ id: 'old', date: '2025-01-05' }));
  const pages = [
    { ...server.page(undefined), wholeFrom: '2026-10' },
    { ...server.page('0'), changes: [older] },
  ];
  transport.fetchPage = async () => pages.shift();
  const engine = start();
  const seen = [];
  engine.subscribe(() => seen.push([engine.wholeFrom, engine.ledger.count('transaction')]));
  await engine.sync();
  expect(seen.slice(0, 2)).toEqual([
    ['2026-10', 3],
    [null, 4],
  ]);
});

test.each([true, false])(
  'closing erases the copy and sends nothing more (keepQueue: %s)',
  async (keepQueue) => {
    const { engine, server, store } = await synced();
    engine.submit(note('a', 'unsent'));
    engine.close({ keepQueue });
    await engine.sync();
    expect(server.appliedEdits).toEqual([]);
    expect(store.readCopy()).toBeUndefined();
    expect(store.readQueue()).toHaveLength(keepQueue ? 1 : 0);
  },
);

test('an edit left by another tab goes out before later ones', async () => {
  const { engine, server, store } = await synced();
  store.saveEdit({ key: 'other tab', madeAt: TEST_NOW - 1, edit: note('a', 'first'), acknowledged: false });
  engine.submit(note('a', 'second'));
  await engine.sync();
  expect(server.appliedEdits.map(({ input }) => input.notes)).toEqual(['first', 'second']);
});

test('a full device warns, still syncs, and leaves no hole in the stored copy', async () => {
  const world = await synced();
  const { engine, server, store } = world;
  const full = () => {
    throw new Error('Disk full');
  };
  jest.spyOn(store, 'saveEdit').mockImplementationOnce(full);
  jest.spyOn(store, 'savePage').mockImplementationOnce(full);
  engine.submit(note('a', 'kept in memory'));
  await engine.sync();
  await engine.sync();
  expect(world.unsaved).toBe(1);
  expect(notesOn(server, 'a')).toBe('kept in memory');

  const restarted = world.start();
  await restarted.sync();
  expect(notesOn(restarted, 'a')).toBe('kept in memory');
});

test('whatever the network does, each edit is applied once, in order, and the copy ends as the server’s', async () => {
  const id = fc.constantFrom(...IDS);
  const step = fc.oneof(
    fc.record({ note: id }),
    fc.record({ recategorize: id, categoryId: fc.constantFrom('dining', 'transfer', null) }),
    fc.record({ excludeElsewhere: id }),
    fc.record({ fault: fc.constantFrom('request lost', 'reply lost', 'busy', 'reset', undefined) }),
    fc.record({ sync: fc.constant(true) }),
    fc.record({ restart: fc.constant(true) }),
  );
  const run = async (steps) => {
    const world = await synced();
    const { server, faults } = world;
    const made = [];
    const lastNotes = {};
    const submit = (edit) => made.push(edit) && world.engine.submit(edit);
    for (const next of steps) {
      if (next.note) submit(note(next.note, (lastNotes[next.note] = `note ${made.length}`)));
      if (next.recategorize)
        submit({ name: 'editTransaction', input: { id: next.recategorize, categoryId: next.categoryId } });
      if (next.excludeElsewhere) {
        server.change([
          put('transaction', {
            ...server.ledger.get('transaction', next.excludeElsewhere),
            excludedFromRate: true,
          }),
        ]);
      }
      if ('fault' in next) faults.push(next.fault);
      if (next.sync || next.restart) await world.engine.sync();
      if (next.restart) world.engine = world.start();
      for (const each of IDS) expect(notesOn(world.engine, each)).toBe(lastNotes[each]);
    }
    faults.length = 0;
    await world.engine.sync();

    expect(server.appliedEdits).toEqual(made);
    expect(world.store.readQueue()).toEqual([]);
    for (const { ledger } of [world.engine, world.start()]) {
      for (const kind of ['transaction', 'lesson']) {
        expect(new Set(plain(ledger.all(kind)))).toEqual(new Set(server.ledger.all(kind)));
      }
    }
    jest.clearAllTimers();
  };
  await fc.assert(fc.asyncProperty(fc.array(step, { maxLength: 40, size: 'max' }), run), {
    seed: 4,
    numRuns: 150,
  });
});
