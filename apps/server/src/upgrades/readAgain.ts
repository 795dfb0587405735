import { ingest } from '../import/ingest';
import type { LedgerWrite } from '../ledger/ledgers';
import type { Services } from '../services';

/** Places every stored row by today's rules. Edits stay on their rows, and lessons follow them to new payees. */
export async function readAgain(services: Services, write: LedgerWrite): Promise<void> {
  await ingest(services, write, { readsAll: true });
}
