import { Migrator, sql, type CreateTableBuilder, type Kysely } from 'kysely';
import { SetupError } from '../settings';
import { markErasingDue } from './erasing';
import type { BytesType, Db } from './schema';

/** A table whose rows go when their user does. */
function ownedTable(
  db: Kysely<unknown>,
  name: string,
  optional = false,
): CreateTableBuilder<string, 'user_id'> {
  return db.schema
    .createTable(name)
    .addColumn('user_id', 'text', (column) =>
      (optional ? column : column.notNull()).references('users.id').onDelete('cascade'),
    );
}

async function addIndex(db: Kysely<unknown>, table: string, ...columns: string[]): Promise<void> {
  await db.schema
    .createIndex(`${table}_by_${columns.join('_')}`)
    .on(table)
    .columns(columns)
    .execute();
}

async function createTables(db: Kysely<unknown>, bytes: BytesType): Promise<void> {
  await db.schema
    .createTable('server_state')
    .addColumn('name', 'text', (column) => column.primaryKey())
    .addColumn('value', 'text', (column) => column.notNull())
    .execute();
  await db.schema
    .createTable('users')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('email_hash', 'text', (column) => column.notNull().unique())
    .addColumn('epoch', 'text', (column) => column.notNull())
    .addColumn('head', 'bigint', (column) => column.notNull())
    .addColumn('stager', 'text')
    .addColumn('sealed', bytes, (column) => column.notNull())
    .execute();
  await ownedTable(db, 'sessions')
    .addColumn('token_hash', 'text', (column) => column.primaryKey())
    .addColumn('expires_at', 'bigint', (column) => column.notNull())
    .execute();
  await ownedTable(db, 'records')
    .addColumn('change', 'bigint', (column) => column.notNull())
    .addColumn('month', 'integer', (column) => column.notNull())
    .addColumn('sealed', bytes, (column) => column.notNull())
    .addPrimaryKeyConstraint('records_key', ['user_id', 'change'])
    .execute();
  await ownedTable(db, 'documents')
    .addColumn('name_hash', 'text', (column) => column.primaryKey())
    .addColumn('about_id', 'text')
    .addColumn('expires_at', 'bigint')
    .addColumn('sealed', bytes, (column) => column.notNull())
    .execute();
  await ownedTable(db, 'applied_edits')
    .addColumn('key_hash', 'text', (column) => column.notNull())
    .addColumn('expires_at', 'bigint', (column) => column.notNull())
    .addPrimaryKeyConstraint('applied_edits_key', ['user_id', 'key_hash'])
    .execute();
  await ownedTable(db, 'tasks', true)
    .addColumn('key_hash', 'text', (column) => column.primaryKey())
    .addColumn('kind', 'text', (column) => column.notNull())
    .addColumn('run_at', 'bigint')
    .addColumn('attempts', 'integer', (column) => column.notNull())
    .addColumn('expires_at', 'bigint')
    .addColumn('sealed', bytes, (column) => column.notNull())
    .execute();
  await db.schema
    .createTable('rate_limits')
    .addColumn('key_hash', 'text', (column) => column.primaryKey())
    .addColumn('count', 'integer', (column) => column.notNull())
    .addColumn('expires_at', 'bigint', (column) => column.notNull())
    .execute();

  await addIndex(db, 'sessions', 'user_id');
  await addIndex(db, 'records', 'user_id', 'month', 'change');
  await addIndex(db, 'documents', 'user_id', 'about_id');
  await addIndex(db, 'tasks', 'run_at');
  await addIndex(db, 'tasks', 'user_id');
}

async function upgradeToFormat2(db: Kysely<unknown>): Promise<void> {
  // Release 0.1 wrote a large import in stages, past the user's head, and a crash left those rows behind.
  await sql`delete from records where change > (select head from users where id = user_id)`.execute(db);
  await db.schema.alterTable('users').dropColumn('stager').execute();
  await db.schema
    .alterTable('records')
    .addColumn('count', 'integer', (column) => column.notNull().defaultTo(1))
    .execute();
  await db.schema
    .alterTable('users')
    .addColumn('format', 'integer', (column) => column.notNull().defaultTo(1))
    .execute();
  await ownedTable(db, 'edited_fields')
    .addColumn('field_hash', 'text', (column) => column.notNull())
    .addColumn('made_at', 'bigint', (column) => column.notNull())
    .addColumn('expires_at', 'bigint', (column) => column.notNull())
    .addPrimaryKeyConstraint('edited_fields_key', ['user_id', 'field_hash'])
    .execute();
  await addIndex(db, 'edited_fields', 'user_id', 'made_at');
  await db.schema
    .createTable('deletions')
    .addColumn('key_hash', 'text', (column) => column.primaryKey())
    .execute();
  // Release 0.1 left deleted rows in the file.
  await markErasingDue(db as Db);
}

/** In order. A released migration never changes: add another. */
const MIGRATIONS: [name: string, up: (db: Kysely<unknown>, bytes: BytesType) => Promise<void>][] = [
  ['001-tables', createTables],
  ['002-format-2', upgradeToFormat2],
];

export const MIGRATION_NAMES = MIGRATIONS.map(([name]) => name);

/** Makes the tables as one migration left them, has them filled, and takes them through the later ones. */
export async function rebuildTables(
  db: Db,
  bytes: BytesType,
  filledAt: string,
  fill: () => Promise<void>,
): Promise<void> {
  for (const [name, up] of MIGRATIONS) {
    await up(db as Kysely<unknown>, bytes);
    if (name === filledAt) await fill();
  }
}

export async function migrate(db: Db, bytes: BytesType): Promise<void> {
  const migrations = MIGRATIONS.map(
    ([name, up]) => [name, { up: (on: Kysely<unknown>) => up(on, bytes) }] as const,
  );
  const provider = { getMigrations: () => Promise.resolve(Object.fromEntries(migrations)) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error instanceof Error && error.message.startsWith('corrupted migrations')) {
    throw new SetupError('The database was written by a newer release. Upgrade this server to open it.');
  }
  if (error) throw error;
}
