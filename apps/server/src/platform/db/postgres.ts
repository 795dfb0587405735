import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { SetupError } from '../settings';
import { readTogether, type Database } from './database';
import { migrate } from './migrations';
import type { Tables } from './schema';

const CONNECTIONS = 10;
const CONNECT_TIMEOUT_MS = 30_000;

// Instants and change numbers are big integers, which the driver would return as text.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

function openPool(connectionString: string): pg.Pool {
  const pool = new pg.Pool({
    connectionString,
    max: CONNECTIONS,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  // A lost connection fails the query that uses it. Unheard, its event would also end the process.
  const ignore = (): void => undefined;
  return pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
}

export async function openPostgres(url: string): Promise<Database> {
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool: openPool(url) }) });
  // Locks have their own connections, so that their holders can never use up those that the work needs.
  const locks = openPool(url);
  const close = async (): Promise<void> => void (await Promise.all([db.destroy(), locks.end()]));
  try {
    await migrate(db, 'bytea');
  } catch (error) {
    await close();
    if (error instanceof SetupError) throw error;
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SetupError(`The database at DATABASE_URL cannot be used: ${message || code}.`);
  }
  return {
    db,
    async lock(name, work) {
      const client = await locks.connect();
      try {
        await client.query('select pg_advisory_lock(hashtextextended($1, 0))', [name]);
        return await work();
      } finally {
        await client.query('select pg_advisory_unlock_all()').then(
          () => client.release(),
          () => client.release(true),
        );
      }
    },
    snapshot: (work) => readTogether(db, work),
    close,
  };
}
