import { existsSync } from 'node:fs';
import { systemClock } from '../platform/clock';
import { unlock } from '../platform/db/key';
import { openDatabase } from '../platform/db/open';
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
  const database = await openDatabase(settings);
  try {
    const { db } = database;
    const vault = await unlock(db, settings.KEY_FILE, () => undefined);
    await work({ settings, database, db, vault, clock: systemClock });
  } finally {
    await database.close();
  }
}
