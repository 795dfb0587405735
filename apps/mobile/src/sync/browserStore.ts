import type { DeviceStore, QueuedEdit } from './store';

/** Keeps only the queue. Each edit has a key of its own, so two tabs never overwrite each other's. */
export function browserStore(storage: () => Storage, userId: string): DeviceStore {
  const prefix = `savings-rate.queue.${userId}.`;
  const removeEdits = (keys: string[]): void => keys.forEach((key) => storage().removeItem(prefix + key));
  return {
    readCopy: () => undefined,
    savePage: (_page, _progress, settledKeys) => removeEdits(settledKeys),
    eraseCopy: () => undefined,
    readQueue: () =>
      Object.entries(storage())
        .filter(([name]) => name.startsWith(prefix))
        .map(([, json]) => JSON.parse(json as string) as QueuedEdit),
    saveEdit: (entry) => storage().setItem(prefix + entry.key, JSON.stringify(entry)),
    removeEdits,
  };
}
