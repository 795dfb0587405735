import type { DeviceStore, QueuedEdit } from './store';

/** Keeps only the queue. Each edit has a key of its own, so two tabs never overwrite each other's. */
export function browserStore(storage: () => Storage, userId: string): DeviceStore {
  const prefix = `savings-rate.queue.${userId}.`;
  return {
    readCopy: () => undefined,
    savePage: () => undefined,
    eraseCopy: () => undefined,
    readQueue: () =>
      Object.entries(storage())
        .filter(([name]) => name.startsWith(prefix))
        .map(([, json]) => JSON.parse(json as string) as QueuedEdit),
    saveEdit: (entry) => storage().setItem(prefix + entry.key, JSON.stringify(entry)),
    removeEdits: (keys) => keys.forEach((key) => storage().removeItem(prefix + key)),
  };
}
