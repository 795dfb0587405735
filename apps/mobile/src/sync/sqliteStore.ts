import type { Change } from '@savings-rate/domain/ledger/change';
import type { RateTable } from '@savings-rate/domain/common/exchange';
import type { DeviceStore, Progress, QueuedEdit } from './store';

/** The part of expo-sqlite that we use. */
export interface Database {
  execSync(sql: string): void;
  runSync(sql: string, values: string[]): unknown;
  getAllSync<Row>(sql: string, values: string[]): Row[];
  withTransactionSync(task: () => void): void;
}

// Deleted rows are overwritten, so that signing out leaves nothing to recover from the files.
const COPY_TABLES = `
  pragma secure_delete = on;
  create table if not exists records (kind text, id text, change text not null, primary key (kind, id));
  create table if not exists facts (name text primary key, json text not null);`;

const QUEUE_TABLES = `
  pragma secure_delete = on;
  create table if not exists edits (user_id text, key text, json text not null, primary key (user_id, key));`;

// A page crosses to SQLite as one JSON value: a call for each row would hold up the screen.
const PUT_RECORDS = `
  insert or replace into records
  select value ->> 'kind', value ->> 'id', value from json_each(?)`;
const DELETE_RECORDS = `
  delete from records where (kind, id) in (select value ->> 'kind', value ->> 'id' from json_each(?))`;

function lastOfEachRecord(changes: Change[]): Change[] {
  return [...new Map(changes.map((change) => [`${change.kind} ${change.id}`, change])).values()];
}

/** The copy belongs to one user at a time and can be fetched again. The queue cannot, and is kept by user. */
export function sqliteStore(
  { copy, queue }: Record<'copy' | 'queue', Database>,
  userId: string,
): DeviceStore {
  copy.execSync(COPY_TABLES);
  queue.execSync(QUEUE_TABLES);

  const read = <Value>(database: Database, sql: string, values: string[] = []): Value[] =>
    database.getAllSync<{ json: string }>(sql, values).map(({ json }) => JSON.parse(json) as Value);
  const fact = <Value>(name: string): Value | undefined =>
    read<Value>(copy, 'select json from facts where name = ?', [name])[0];
  const setFact = (name: string, value: unknown): unknown =>
    copy.runSync('insert or replace into facts values (?, ?)', [name, JSON.stringify(value)]);
  const eraseCopy = (): void => copy.execSync('delete from facts; delete from records;');

  return {
    eraseCopy,

    readCopy() {
      const progress = fact<Progress>('progress');
      if (!progress || fact('userId') !== userId) return undefined;
      const [changes = []] = read<Change[]>(
        copy,
        `select '[' || coalesce(group_concat(change), '') || ']' as json from records`,
      );
      return { progress, changes, rates: fact<RateTable>('rates') };
    },

    savePage({ reset, changes, rates }, progress) {
      const latest = lastOfEachRecord(changes);
      copy.withTransactionSync(() => {
        if (reset) eraseCopy();
        copy.runSync(PUT_RECORDS, [JSON.stringify(latest.filter(({ record }) => record))]);
        copy.runSync(DELETE_RECORDS, [JSON.stringify(latest.filter(({ record }) => !record))]);
        if (rates) setFact('rates', rates);
        setFact('userId', userId);
        setFact('progress', progress);
      });
    },

    readQueue: () => read<QueuedEdit>(queue, 'select json from edits where user_id = ?', [userId]),

    saveEdit(entry) {
      queue.runSync('insert or replace into edits values (?, ?, ?)', [
        userId,
        entry.key,
        JSON.stringify(entry),
      ]);
    },

    removeEdits(keys) {
      const sql = 'delete from edits where user_id = ? and key in (select value from json_each(?))';
      queue.runSync(sql, [userId, JSON.stringify(keys)]);
    },
  };
}
