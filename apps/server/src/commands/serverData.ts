import { existsSync } from 'node:fs';
import { systemClock } from '../platform/clock';
import { openStorage } from '../platform/db/open';
import type { Platform } from '../platform/platform';
import { SetupError, type Settings } from '../platform/settings';

/** Does a command's work on the data of a server, which may be running. */
export async function withServerData(
  settings: Settings,
  work: (platform: Omit<Platform, 'log'>) => Promise<void>,
): Promise<void> {
  if (!existsSync(settings.KEY_FILE)) {
    throw new SetupError(`There is no key at ${settings.KEY_FILE}. Use the server’s DATA_DIR and KEY_FILE.`);
  }
  const storage = await openStorage(settings);
  await work({ ...storage, settings, clock: systemClock }).finally(() => storage.database.close());
}
