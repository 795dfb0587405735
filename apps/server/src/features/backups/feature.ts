import type { Feature } from '../../feature';
import { backUpToday } from './backup';
import { offsiteShelf } from './parts/shelves';

export const backupsFeature: Feature = {
  checkSettings: offsiteShelf,
  // The attempts span most of a day, until the next backup takes over.
  tasks: [{ name: 'backup', daily: true, attempts: 28, run: backUpToday }],
};
