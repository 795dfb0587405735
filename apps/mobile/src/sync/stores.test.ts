import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { put, remove } from '@savings-rate/domain/ledger/change';
import { aTransaction, changesFor } from '@savings-rate/domain/testing/builders';
import { openTestDatabase } from '../testing/sqlite';
import { browserStore } from './browserStore';
import { sqliteStore } from './sqliteStore';
import { WorkingCopy } from './workingCopy';

const fixture = (name) => readFileSync(join(__dirname, 'fixtures', name), 'utf8');
const entry = (key) => ({ key, madeAt: 1, acknowledged: false, edit: { name: 'editProfile', input: {} } });
const progress = { cursor: 'c', wholeFrom: null, syncedAt: 1, clockOffset: 0 };
const newDatabases = () => ({ copy: openTestDatabase(), queue: openTestDatabase() });

function newStorage(items = {}) {
  const methods = {
    setItem: (key, value) => (storage[key] = value),
    removeItem: (key) => Reflect.deleteProperty(storage, key),
  };
  const storage = Object.assign(Object.create(methods), items);
  return () => storage;
}

describe.each([
  ['a phone', newDatabases, sqliteStore],
  ['a browser', newStorage, browserStore],
])('the queue on %s', (_, newPlace, open) => {
  test('keeps each user’s edits apart, and loses none of another writer’s', () => {
    const place = newPlace();
    const [first, second, stranger] = [open(place, 'ann'), open(place, 'ann'), open(place, 'bob')];
    first.saveEdit(entry('1'));
    second.saveEdit(entry('2'));
    stranger.saveEdit(entry('3'));
    first.removeEdits(['1', '3']);
    expect(first.readQueue()).toEqual([entry('2')]);
    expect(stranger.readQueue()).toEqual([entry('3')]);
  });
});

test('a phone’s copy holds the last state of each record, for its own user only', () => {
  const databases = newDatabases();
  const store = sqliteStore(databases, 'ann');
  const [kept, gone] = [aTransaction({ payee: `L'Épi "doré" 🥖 \\` }), aTransaction()];
  const rates = [['2026-11-02', 13_600]];
  store.savePage({ reset: true, changes: [put('transaction', gone)], rates }, progress);
  const changes = [remove('transaction', kept.id), put('transaction', kept), remove('transaction', gone.id)];
  store.savePage({ reset: false, changes }, progress);

  expect(store.readCopy()).toEqual({ progress, rates, changes: [put('transaction', kept)] });
  expect(sqliteStore(databases, 'bob').readCopy()).toBeUndefined();
  store.savePage({ reset: true, changes: [] }, progress);
  expect(store.readCopy().changes).toEqual([]);
});

const browserQueue = (name) => browserStore(newStorage(JSON.parse(fixture(name))), 'user');

function applied(store) {
  const copy = new WorkingCopy();
  const changes = changesFor({ transactions: [aTransaction({ id: 't1' })] });
  copy.rebase(store.readQueue(), { reset: true, changes });
  return copy;
}

describe('a queue written by release 0.1', () => {
  const onPhone = () => {
    const databases = newDatabases();
    databases.queue.execSync(fixture('queue-0.1.sql'));
    return sqliteStore(databases, 'user');
  };
  const inBrowser = () => browserQueue('queue-0.1.json');

  test.each([onPhone, inBrowser])('opens and applies %p', (open) => {
    const copy = applied(open());
    expect(copy.queue.map(({ acknowledged }) => acknowledged)).toEqual([true, false, false]);
    expect(copy.ledger.profile.locale).toBe('fr-CA');
    expect(copy.ledger.get('account', 'checking').includeInRate).toBe(false);
    expect(copy.ledger.get('transaction', 't1')).toMatchObject({
      categoryId: 'dining',
      notes: 'Déjeuner d’équipe',
    });
  });
});

test('a queue written by release 0.2 opens and applies', () => {
  const { ledger } = applied(browserQueue('queue-0.2.json'));
  expect(ledger.get('account', 'checking')).toMatchObject({ name: 'Chèques', type: 'savings' });
  expect(ledger.profile.savedAtWork).toMatchObject([{ perPayCents: 25_000 }]);
  expect(ledger.get('transaction', 't1')).toMatchObject({
    contextId: 'joint',
    allocations: [{ contextId: 'business', amountCents: 400 }],
  });
  expect(ledger.get('notice', 'dropped').body).toBe('Texte');
});
