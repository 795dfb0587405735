import { copyOffsite, writeBackup } from '../features/backups/backup';
import { restoreBackup } from '../features/backups/restore';
import { lockDatabaseFile } from '../platform/db/open';
import { SetupError, type Settings } from '../platform/settings';
import { withServerData } from './serverData';

export function backup(settings: Settings): Promise<void> {
  return withServerData(settings, async (platform) => {
    const path = await writeBackup(platform, 'manual');
    console.log(path);
    await copyOffsite(platform, path).catch(({ message }: Error) => {
      throw new SetupError(`The backup was made, but its offsite copy failed: ${message}`);
    });
  });
}

export async function restore(settings: Settings, path: string, overwrite: boolean): Promise<void> {
  lockDatabaseFile(settings);
  const userCount = await restoreBackup(settings, path, overwrite);
  console.log(`Restored the data of ${userCount} ${userCount === 1 ? 'user' : 'users'}.`);
}
