import { randomBytes } from 'node:crypto';
import type { Transaction } from '@savings-rate/domain/records/transaction';
import { ExchangeRates } from './platform/db/exchangeRates';
import { unlock } from './platform/db/key';
import { openDatabase } from './platform/db/open';
import { KEY_BYTES, Vault } from './platform/db/vault';
import { Runner } from './platform/jobs/runner';
import type { TaskDefinition } from './platform/jobs/tasks';
import { Ledgers, type LedgerWrite } from './ledger/ledgers';
import type { Platform } from './platform/platform';

/** The bank rows that have just gone into a draft. */
export interface Arrival {
  added: readonly Transaction[];
  revised: readonly Transaction[];
  removedIds: readonly string[];
  isNews: boolean;
}

/** The parts of a feature that the running server calls. */
export interface FeatureHooks {
  tasks?: readonly TaskDefinition<Services>[];
  /** Runs inside the write that added, changed or removed bank rows, once they are categorised. */
  onBankData?(services: Services, write: LedgerWrite, arrival: Arrival): void | Promise<void>;
  /** Runs inside an edit's write, for what only the server can work out from it. */
  onEdit?(services: Services, write: LedgerWrite): void | Promise<void>;
  /** Runs when a device syncs. The sync waits a moment for it, and no longer. */
  onSync?(services: Services, userId: string): Promise<void>;
}

/** What features are built from. */
export interface Services extends Platform {
  exchangeRates: ExchangeRates;
  ledgers: Ledgers;
  runner: Runner<Services>;
  features: readonly FeatureHooks[];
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
