import type { Month } from '@savings-rate/domain/common/calendar';
import type { Change } from '@savings-rate/domain/ledger/change';
import type { Edit } from '@savings-rate/domain/edits/edits';
import type { RateTable } from '@savings-rate/domain/common/exchange';
import type { SyncPage } from '@savings-rate/domain/ledger/sync';

export interface QueuedEdit {
  /** Its Idempotency-Key. */
  key: string;
  /** By the server's clock, and later than any edit before it: the queue's order. */
  madeAt: number;
  edit: Edit;
  /** The server has applied it. It stays on top of the copy until a sync brings its result. */
  acknowledged: boolean;
}

/** How far the copy has come. */
export interface Progress {
  cursor: string;
  wholeFrom: Month | null;
  syncedAt: number;
  /** The server's clock less the device's. */
  clockOffset: number;
}

export interface SavedCopy {
  progress: Progress;
  changes: Change[];
  rates: RateTable | undefined;
}

/** What a device keeps for one user between runs. */
export interface DeviceStore {
  readCopy(): SavedCopy | undefined;
  /** All or nothing. */
  savePage(page: SyncPage, progress: Progress): void;
  eraseCopy(): void;
  /** In any order. In a browser this includes other tabs' edits. */
  readQueue(): QueuedEdit[];
  saveEdit(entry: QueuedEdit): void;
  removeEdits(keys: string[]): void;
}
