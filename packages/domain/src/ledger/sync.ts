import type { Month } from '../common/calendar';
import type { Change } from './change';
import type { RateTable } from '../common/exchange';

/** The answer of `GET /sync?cursor=`. */
export interface SyncPage {
  /** Opaque; sent back with the next request. */
  cursor: string;
  /** The device drops its copy, though not its queue, before it applies this page. */
  reset: boolean;
  /** To apply in order. */
  changes: Change[];
  /**
   * While a first sync has pages left: months from this one on are whole, and earlier ones must not be
   * shown yet. Null once the copy is complete.
   */
  wholeFrom: Month | null;
  /** The whole table, when it differs from the one that the cursor knows. */
  rates?: RateTable;
  /** The server's time, which decides "today" and the tier. */
  now: number;
}
