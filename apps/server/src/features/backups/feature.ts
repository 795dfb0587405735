import type { Feature } from '../../feature';
import { backUpToday, deleteKilledBackups } from './backup';
import { offsiteStore } from './parts/backupStores';

export const backupsFeature: Feature = {
  checkSettings: offsiteStore,
  onStart: deleteKilledBackups,
  // The attempts span most of a day, until the next backup takes over.
  tasks: [{ name: 'backup', daily: true, attempts: 28, run: backUpToday }],
};
