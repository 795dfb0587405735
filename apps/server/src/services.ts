import { randomBytes } from 'node:crypto';
import type { FastifyBaseLogger } from 'fastify';
import type { Clock } from './clock';
import type { Database } from './db/database';
import { ExchangeRates } from './db/exchangeRates';
import { unlock } from './db/key';
import { openDatabase } from './db/open';
import type { Db } from './db/schema';
import { KEY_BYTES, Vault } from './db/vault';
import type { Feature } from './feature';
import { Runner } from './jobs/runner';
import { Ledgers } from './ledger/ledgers';
import type { Settings } from './settings';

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
