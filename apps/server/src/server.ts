import { join } from 'node:path';
import { FEATURES } from './features/features';
import { localeOf } from './ledger/locale';
import { systemClock, type Clock } from './platform/clock';
import { openStorage } from './platform/db/open';
import { guardRoutes } from './platform/http/access';
import { createApp, type App, type LogStream } from './platform/http/app';
import { answerErrors } from './platform/http/errors';
import { setHeaders } from './platform/http/headers';
import { serveHealth } from './platform/http/health';
import { dropSlowRequests } from './platform/http/limits';
import { documentRoutes } from './platform/http/openApi';
import { serveWebApp } from './platform/http/webApp';
import { createServices, type Services } from './services';
import type { Settings } from './platform/settings';
import { upgradeUsers } from './upgrades/upgrades';

export interface ServerOptions {
  settings: Settings;
  /** The folder that holds the built web app. */
  webRoot?: string;
  clock?: Clock;
  logStream?: LogStream;
}

export interface Server {
  app: App;
  services: Services;
}

/** The server, ready to listen. Its tasks run once `services.runner` is started. */
export async function createServer(options: ServerOptions): Promise<Server> {
  const { settings, clock = systemClock } = options;
  for (const feature of FEATURES) feature.checkSettings?.(settings);
  const app = createApp(settings, options.logStream);
  const storage = await openStorage(settings);
  const services = createServices({ ...storage, settings, clock, log: app.log }, FEATURES);
  app.addHook('onClose', async () => {
    await services.runner.stop();
    await services.database.close();
  });

  for (const feature of FEATURES) await feature.onStart?.(services);
  await upgradeUsers(services);

  answerErrors(app, (request) => localeOf(services, request));
  dropSlowRequests(app);
  await setHeaders(app, settings);
  await documentRoutes(app);
  await serveWebApp(app, options.webRoot ?? join(import.meta.dirname, '../web'));
  await app.register(async (api: App) => {
    guardRoutes(api, services);
    serveHealth(api, services);
    for (const feature of FEATURES)
      await api.register(async (scope: App) => feature.routes?.(scope, services));
  });
  return { app, services };
}
