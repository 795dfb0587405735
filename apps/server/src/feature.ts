import type { App } from './platform/http/app';
import type { TaskDefinition } from './platform/jobs/tasks';
import type { Arrival } from './import/ingest';
import type { LedgerWrite } from './ledger/ledgers';
import type { Services } from './services';
import type { Settings } from './platform/settings';

export type TaskKind<Payload = unknown> = TaskDefinition<Services, Payload>;

/** What one feature adds to the server. */
export interface Feature {
  /** Throws a SetupError for a bad setting, which stops the start. */
  checkSettings?(settings: Settings): void;
  /** Runs before the server listens. */
  onStart?(services: Services): Promise<void>;
  /** Registered in a scope of its own. A route needs a bearer token unless its `config.access` says not. */
  routes?(app: App, services: Services): void | Promise<void>;
  tasks?: readonly TaskKind[];
  /** Runs inside the write that added, changed or removed bank rows, once they are categorised. */
  onBankData?(services: Services, write: LedgerWrite, arrival: Arrival): void | Promise<void>;
  /** Runs inside an edit's write, for what only the server can work out from it. */
  onEdit?(services: Services, write: LedgerWrite): void | Promise<void>;
  /** Runs when a device syncs. The sync waits a moment for it, and no longer. */
  onSync?(services: Services, userId: string): Promise<void>;
}
