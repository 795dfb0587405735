import type { App } from './platform/http/app';
import type { TaskDefinition } from './platform/jobs/tasks';
import type { FeatureHooks, Services } from './services';
import type { Settings } from './platform/settings';

export type TaskKind<Payload = unknown> = TaskDefinition<Services, Payload>;

/** What one feature adds to the server. */
export interface Feature extends FeatureHooks {
  /** Throws a SetupError for a bad setting, which stops the start. */
  checkSettings?(settings: Settings): void;
  /** Runs before the server listens. */
  onStart?(services: Services): Promise<void>;
  /** Registered in a scope of its own. A route needs a bearer token unless its `config.access` says not. */
  routes?(app: App, services: Services): void | Promise<void>;
}
