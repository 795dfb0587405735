import { sql } from 'kysely';
import type { Db, Tables } from '../../../platform/db/schema';

/** Each table's key, owners first. Rate limits last a minute, and are not kept. */
const KEYS = {
  server_state: ['name'],
  users: ['id'],
  sessions: ['token_hash'],
  deletions: ['key_hash'],
  records: ['user_id', 'change'],
  documents: ['name_hash'],
  applied_edits: ['user_id', 'key_hash'],
  edited_fields: ['user_id', 'field_hash'],
  tasks: ['key_hash'],
} satisfies Record<Exclude<keyof Tables, 'rate_limits'>, string[]>;

type TableName = keyof typeof KEYS;
type Row = Record<string, unknown>;

const TABLE_NAMES = Object.keys(KEYS) as TableName[];
const ROWS_A_BATCH = 500;

/** Rows of one table as JSON, the same from both databases. `sealed` is in base64. */
export interface TableBatch {
  table: TableName;
  rows: Row[];
}

function withSealed(row: Row, convert: (sealed: never) => unknown): Row {
  return 'sealed' in row ? { ...row, sealed: convert(row.sealed as never) } : row;
}

async function rowsAfter(db: Db, table: TableName, last: Row | undefined): Promise<Row[]> {
  const key = sql.join(KEYS[table].map((column) => sql.ref(column)));
  const after = last ? sql`where (${key}) > (${sql.join(KEYS[table].map((column) => last[column]))})` : sql``;
  // One document can hold all of a file's rows, and a batch of those would not fit in memory.
  const limit = table === 'documents' ? 1 : ROWS_A_BATCH;
  const query = sql<Row>`select * from ${sql.table(table)} ${after} order by ${key} limit ${limit}`;
  return (await query.execute(db)).rows;
}

export async function* readTables(db: Db): AsyncGenerator<TableBatch> {
  for (const table of TABLE_NAMES) {
    let rows = await rowsAfter(db, table, undefined);
    while (rows.length > 0) {
      yield {
        table,
        rows: rows.map((row) => withSealed(row, (sealed: Buffer) => sealed.toString('base64'))),
      };
      rows = await rowsAfter(db, table, rows.at(-1));
    }
  }
}

export async function dropTables(db: Db): Promise<void> {
  for (const table of ['rate_limits', ...TABLE_NAMES.toReversed()])
    await db.schema.dropTable(table).execute();
}

export async function fillTables(db: Db, batches: AsyncIterable<TableBatch>): Promise<void> {
  // Migrations may have written to it.
  await db.deleteFrom('server_state').execute();
  for await (const { table, rows } of batches) {
    const values = rows.map((row) => withSealed(row, (sealed: string) => Buffer.from(sealed, 'base64')));
    await db.insertInto(table).values(values).execute();
  }
}
