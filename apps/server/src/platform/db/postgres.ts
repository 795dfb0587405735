import { setTimeout as sleep } from 'node:timers/promises';
import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { KeyedLock } from '../keyedLock';
import { SetupError } from '../settings';
import { readTogether, type Database } from './database';
import { migrate } from './migrations';
import type { Tables } from './schema';

const CONNECTIONS = 10;
const CONNECT_TIMEOUT_MS = 30_000;
const LOCK_POLL_MS = 10;

// Instants and change numbers are big integers, which the driver would return as text.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

function openPool(config: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool({ ...config, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  // A lost connection fails the query that uses it. Unheard, its event would also end the process.
  const ignore = (): void => undefined;
  return pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
}

/** One connection holds every lock and never waits for one, so long work cannot use connections up. */
function advisoryLocks(connection: pg.Pool): Database['lock'] {
  // A connection may take its own lock again.
  const ownLocks = new KeyedLock();
  async function call(action: 'try_advisory_lock' | 'advisory_unlock', name: string): Promise<boolean> {
    const query = `select pg_${action}(hashtextextended($1, 0)) as done`;
    return (await connection.query<{ done: boolean }>(query, [name])).rows[0]?.done === true;
  }
  return (name, work) =>
    ownLocks.run(name, async () => {
      while (!(await call('try_advisory_lock', name))) await sleep(LOCK_POLL_MS);
      try {
        return await work();
      } finally {
        // A connection that fails is closed, which releases its locks.
        await call('advisory_unlock', name).catch(() => undefined);
      }
    });
}

export async function openPostgres(connectionString: string): Promise<Database> {
  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: openPool({ connectionString, max: CONNECTIONS }) }),
  });
  const locks = openPool({ connectionString, max: 1, idleTimeoutMillis: 0 });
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
    bytesType: 'bytea',
    lock: advisoryLocks(locks),
    snapshot: (work) => readTogether(db, work),
    freeBytes: () => Promise.resolve(Infinity),
    // Its files are its own vacuum's business.
    erase: () => Promise.resolve(true),
    close,
  };
}
