import { randomBytes } from 'node:crypto';
import { ExchangeRates } from './platform/db/exchangeRates';
import { unlock } from './platform/db/key';
import { openDatabase } from './platform/db/open';
import { KEY_BYTES, Vault } from './platform/db/vault';
import type { Feature } from './feature';
import { Runner } from './platform/jobs/runner';
import { Ledgers } from './ledger/ledgers';
import type { Platform } from './platform/platform';

/** What features are built from. */
export interface Services extends Platform {
  exchangeRates: ExchangeRates;
  ledgers: Ledgers;
  runner: Runner<Services>;
  features: readonly Feature[];
}

type Given = Pick<Services, 'settings' | 'clock' | 'log' | 'features'>;

export async function openServices(given: Given, onNewKey: () => void): Promise<Services> {
  const { settings } = given;
  const database = await openDatabase(settings);
  const { db } = database;
  try {
    const vault = settings.demo
      ? new Vault(randomBytes(KEY_BYTES))
      : await unlock(db, settings.KEY_FILE, onNewKey);
    const exchangeRates = new ExchangeRates(db);
    const ledgers = new Ledgers({ ...given, database, db, vault, exchangeRates });
    const runner = new Runner(
      () => services,
      () => services.features.flatMap((feature) => feature.tasks ?? []),
    );
    const services: Services = { ...given, database, db, vault, exchangeRates, ledgers, runner };
    return services;
  } catch (error) {
    await database.close();
    throw error;
  }
}
