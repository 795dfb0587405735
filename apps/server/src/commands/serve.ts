import { existsSync } from 'node:fs';
import { keepReaderReady } from '../import/formats/readFiles';
import { createServer } from '../server';
import { lockDatabaseFile } from '../platform/db/open';
import { SetupError, type Settings } from '../platform/settings';

const LONGEST_SHUTDOWN_MS = 30_000;

export async function serve(settings: Settings): Promise<void> {
  const { HOST, PORT, KEY_FILE, DATA_DIR, demo } = settings;
  const hadKey = existsSync(KEY_FILE);
  lockDatabaseFile(settings);
  const { app, services } = await createServer({ settings });
  if (!hadKey && !demo) {
    console.log(`Made the encryption key ${KEY_FILE}`);
    console.log(
      'Keep a copy of it somewhere safe: without it, neither the data nor its backups can be read.',
    );
  }

  // Fastify would log the address once for each interface.
  app.log.level = 'warn';
  const address = await app.listen({ host: HOST, port: PORT }).catch(async (error: NodeJS.ErrnoException) => {
    await app.close();
    if (error.code === 'EADDRINUSE') throw new SetupError(`Port ${PORT} is in use. Set PORT to another one.`);
    throw new SetupError(`Cannot listen on HOST ${HOST} and PORT ${PORT} (${error.code}).`);
  });
  app.log.level = settings.LOG_LEVEL;
  services.runner.start();
  keepReaderReady();
  console.log(demo ? 'This is a demo: nothing is kept once it stops.' : `Data folder: ${DATA_DIR}`);
  console.log(`Savings Rate Tracker is running at ${address}`);

  let isStopping = false;
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    // npm forwards the terminal's signal, so one Ctrl-C can arrive twice.
    process.on(signal, () => {
      if (isStopping) return;
      isStopping = true;
      setTimeout(() => process.exit(1), LONGEST_SHUTDOWN_MS).unref();
      // A kept-alive connection would hold the shutdown up once its last request is answered.
      setInterval(() => app.server.closeIdleConnections(), 100);
      void app.close().then(() => process.exit(0));
    });
  }
}
