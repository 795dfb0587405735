import { Paths } from 'expo-file-system';
import { openDatabaseSync } from 'expo-sqlite';
import type * as contract from './openStore';
import { sqliteStore } from './sqliteStore';

let databases: Parameters<typeof sqliteStore>[0] | undefined;

export const openStore: typeof contract.openStore = (userId) => {
  databases ??= {
    // Device backups leave out the cache folder. The system may empty it, so the queue lives elsewhere.
    copy: openDatabaseSync('copy.db', {}, decodeURI(Paths.cache.uri).replace('file://', '')),
    queue: openDatabaseSync('queue.db'),
  };
  return sqliteStore(databases, userId);
};
