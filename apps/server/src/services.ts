import { randomBytes } from 'node:crypto';
import type { FastifyBaseLogger } from 'fastify';
import type { Clock } from './platform/clock';
import type { Database } from './platform/db/database';
import { ExchangeRates } from './platform/db/exchangeRates';
import { unlock } from './platform/db/key';
import { openDatabase } from './platform/db/open';
import type { Db } from './platform/db/schema';
import { KEY_BYTES, Vault } from './platform/db/vault';
import type { Feature } from './feature';
import { Runner } from './platform/jobs/runner';
import { Ledgers } from './ledger/ledgers';
import type { Settings } from './platform/settings';

/** What features are built from. */
export interface Services {
  settings: Settings;
  clock: Clock;
  log: FastifyBaseLogger;
  database: Database;
  /** Inside a transaction use that transaction instead: on SQLite this one would wait for it forever. */
  db: Db;
  vault: Vault;
  exchangeRates: ExchangeRates;
  ledgers: Ledgers;
  runner: Runner;
  features: readonly Feature[];
}

type Given = Pick<Services, 'settings' | 'clock' | 'log' | 'features'>;

export async function openServices(given: Given, onNewKey: () => void): Promise<Services> {
  const { settings, clock } = given;
  const database = await openDatabase(settings);
  const { db } = database;
  try {
    const vault = settings.demo
      ? new Vault(randomBytes(KEY_BYTES))
      : await unlock(db, settings.KEY_FILE, onNewKey);
    const exchangeRates = new ExchangeRates(db);
    const ledgers = new Ledgers({ database, vault, clock, exchangeRates });
    const runner = new Runner(() => services);
    const services: Services = { ...given, database, db, vault, exchangeRates, ledgers, runner };
    return services;
  } catch (error) {
    await database.close();
    throw error;
  }
}
