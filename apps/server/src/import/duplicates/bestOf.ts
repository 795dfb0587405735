import type { BankRow } from '@savings-rate/domain/records/transaction';
import { bankRowOf } from '@savings-rate/domain/transactions/revision';
import { completes } from '../formats/descriptions';

/** The held row with what the other file knows better, so that the order of imports does not matter. */
export function bestOf(held: BankRow, fresh: BankRow): BankRow {
  if (fresh.pending) return held;
  if (held.pending || held.amountCents !== fresh.amountCents) return fresh;
  const isCutShort =
    fresh.description.length > held.description.length &&
    completes(fresh.description, held.description) &&
    !completes(held.description, fresh.description);
  const hasBothDates = held.postedDate !== undefined && held.postedDate !== held.date;
  const gainsDate = fresh.date !== held.date && !hasBothDates;
  // A later correction names the row by its id.
  const gainsId = fresh.providerTxnId !== undefined && held.providerTxnId === undefined;
  if (!isCutShort && !gainsDate && !gainsId) return held;
  const [date = held.date, postedDate] = [held.date, fresh.date].sort();
  return {
    ...bankRowOf(held),
    ...(gainsDate && { date, postedDate }),
    ...(isCutShort && { description: fresh.description }),
    ...(gainsId && { providerTxnId: fresh.providerTxnId }),
  };
}
