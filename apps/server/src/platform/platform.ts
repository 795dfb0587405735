import type { FastifyBaseLogger } from 'fastify';
import type { Clock } from './clock';
import type { Database } from './db/database';
import type { Db } from './db/schema';
import type { Vault } from './db/vault';
import type { Settings } from './settings';

/** What the server's plumbing works with. It knows no ledger and no feature. */
export interface Platform {
  settings: Settings;
  clock: Clock;
  log: FastifyBaseLogger;
  database: Database;
  /** Inside a transaction use that transaction instead: on SQLite this one would wait for it forever. */
  db: Db;
  vault: Vault;
}
