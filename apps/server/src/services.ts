import type { Transaction } from '@savings-rate/domain/records/transaction';
import { ExchangeRates } from './platform/db/exchangeRates';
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

export function createServices(platform: Platform, features: readonly FeatureHooks[]): Services {
  const exchangeRates = new ExchangeRates(platform.db);
  const ledgers = new Ledgers({ ...platform, exchangeRates });
  const runner = new Runner(
    () => services,
    () => services.features.flatMap((feature) => feature.tasks ?? []),
  );
  const services: Services = { ...platform, exchangeRates, ledgers, runner, features };
  return services;
}
