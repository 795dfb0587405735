import { once } from 'node:events';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { BankRow } from '@savings-rate/domain/records/transaction';
import { startWorker } from '../../platform/workers';
import { matchRows, type Held } from './matching';

/** Matching this many, held and fresh together, stalls nobody. */
export const MOST_ROWS_MATCHED_IN_PLACE = 25_000;

/** Copying whole transactions to another thread would itself stall this one. */
function matchedFieldsOf(row: BankRow): BankRow {
  const { date, postedDate, amountCents, currency, description, pending, providerTxnId } = row;
  return { date, postedDate, amountCents, currency, description, pending, providerTxnId };
}

/** `matchRows`, without holding up other requests. */
export async function findDuplicates(held: Held, rows: readonly BankRow[]): Promise<(number | undefined)[]> {
  await nextTurn();
  if (held.rows.length === 0) return rows.map(() => undefined);
  if (held.rows.length + rows.length <= MOST_ROWS_MATCHED_IN_PLACE) return matchRows(held, rows);
  const workerData = [{ ...held, rows: held.rows.map(matchedFieldsOf) }, rows.map(matchedFieldsOf)];
  const [matches] = await once(startWorker('match', import.meta.url, { workerData }), 'message');
  return matches as (number | undefined)[];
}
