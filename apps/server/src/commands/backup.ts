import { existsSync } from 'node:fs';
import { systemClock } from '../platform/clock';
import { unlock } from '../platform/db/key';
import { openDatabase } from '../platform/db/open';
import { copyOffsite, writeBackup } from '../features/backups/backup';
import { restoreBackup } from '../features/backups/restore';
import { SetupError, type Settings } from '../platform/settings';

export async function backup(settings: Settings): Promise<void> {
  if (!existsSync(settings.KEY_FILE)) {
    throw new SetupError(`There is no key at ${settings.KEY_FILE}. Use the server’s DATA_DIR and KEY_FILE.`);
  }
  const database = await openDatabase(settings);
  try {
    const vault = await unlock(database.db, settings.KEY_FILE, () => undefined);
    const parts = { settings, database, vault, clock: systemClock };
    const path = await writeBackup(parts, 'manual');
    console.log(path);
    await copyOffsite(parts, path).catch(({ message }: Error) => {
      throw new SetupError(`The backup was made, but its offsite copy failed: ${message}`);
    });
  } finally {
    await database.close();
  }
}

export async function restore(settings: Settings, path: string, overwrite: boolean): Promise<void> {
  const userCount = await restoreBackup(settings, path, overwrite);
  console.log(`Restored the data of ${userCount} ${userCount === 1 ? 'user' : 'users'}.`);
}
