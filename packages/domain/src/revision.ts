import { sumOf, type Cents } from './money';
import {
  bankRowSchema,
  type Allocation,
  type BankRow,
  type SplitLine,
  type Transaction,
} from './records/transaction';

const BANK_FIELDS = Object.keys(bankRowSchema.shape) as (keyof BankRow)[];

/** Only what the bank said of a row. */
export function bankRowOf(row: BankRow): BankRow {
  return Object.fromEntries(BANK_FIELDS.map((field) => [field, row[field]])) as BankRow;
}

function refitSplits(splits: readonly SplitLine[], amountCents: Cents): SplitLine[] {
  const difference = amountCents - sumOf(splits, (line) => line.amountCents);
  const largest = splits.reduce((a, b) => (Math.abs(b.amountCents) > Math.abs(a.amountCents) ? b : a));
  return splits.map((line) =>
    line === largest ? { ...line, amountCents: line.amountCents + difference } : line,
  );
}

/** The last allocations give way first. */
function refitAllocations(allocations: readonly Allocation[], amountCents: Cents): Allocation[] | undefined {
  let room = Math.abs(amountCents);
  const kept = allocations.flatMap((allocation) => {
    const fitting = Math.min(allocation.amountCents, room);
    room -= fitting;
    return fitting > 0 ? [{ ...allocation, amountCents: fitting }] : [];
  });
  return kept.length > 0 ? kept : undefined;
}

/** A transaction after its bank changed or posted it: the id and all of the user's edits stay. */
export function reviseRow(transaction: Transaction, row: BankRow): Transaction {
  const { splits, allocations } = transaction;
  return {
    ...transaction,
    ...bankRowOf(row),
    splits: splits && refitSplits(splits, row.amountCents),
    allocations: allocations && refitAllocations(allocations, row.amountCents),
  };
}
