import type { RateTable } from '@savings-rate/domain/common/exchange';
import type { Account } from '@savings-rate/domain/records/banking';
import type { WordedRow } from '../rules/wording';
import type { Purchase } from './payeeHistory';

/** All of one user's bank data. Nothing that the user chose takes part. */
export interface Statements {
  accounts: readonly Account[];
  /** The rows to place. */
  rows: readonly WordedRow[];
  /** The other rows, which keep their reading. */
  settled: readonly Purchase[];
  rates: RateTable;
}
