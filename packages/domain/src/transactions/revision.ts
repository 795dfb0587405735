import { monthOf, type Day } from '../common/calendar';
import { sumOf, type Cents } from '../common/money';
import { isSameValue } from '../ledger/change';
import {
  bankRowSchema,
  countedMonth,
  type Allocation,
  type BankRow,
  type SplitLine,
  type Transaction,
} from '../records/transaction';
import { allocationKindOf } from './parts';

const BANK_FIELDS = Object.keys(bankRowSchema.shape) as (keyof BankRow)[];

/** Only what the bank said of a row. */
export function bankRowOf(row: BankRow): BankRow {
  return Object.fromEntries(BANK_FIELDS.map((field) => [field, row[field]])) as BankRow;
}

export function isSameBankRow(a: BankRow, b: BankRow): boolean {
  return a === b || BANK_FIELDS.every((field) => isSameValue(a[field], b[field]));
}

/**
 * The largest line takes the difference. Where that would wipe it out (a $100 hold split 60/40 that posts
 * as $30), the lines shrink in proportion first, so that none turns into a refund that never was.
 */
function refitSplits(splits: readonly SplitLine[], before: Cents, after: Cents): SplitLine[] {
  const largest = splits.reduce((a, b) => (Math.abs(b.amountCents) > Math.abs(a.amountCents) ? b : a));
  const isWipedOut = Math.sign(largest.amountCents + after - before) !== Math.sign(largest.amountCents);
  const scale = isWipedOut && before !== 0 ? after / before : 1;
  const scaled = ({ amountCents }: SplitLine): Cents => Math.trunc(amountCents * scale) || 0;
  const difference = after - sumOf(splits, scaled);
  return splits.map((line) => ({ ...line, amountCents: scaled(line) + (line === largest ? difference : 0) }));
}

/** The last allocations give way first. */
function refitAllocations(allocations: readonly Allocation[], amountCents: Cents): Allocation[] | undefined {
  const room = { goal: Math.abs(amountCents), context: Math.abs(amountCents) };
  const kept = allocations.flatMap((allocation) => {
    const kind = allocationKindOf(allocation);
    const fitting = Math.min(allocation.amountCents, room[kind]);
    room[kind] -= fitting;
    return fitting > 0 ? [{ ...allocation, amountCents: fitting }] : [];
  });
  return kept.length > 0 ? kept : undefined;
}

/** The month that the user chose holds when the date crosses into another: pay of the 31st posts on the 1st. */
function refitMonthShift(transaction: Transaction, date: Day): Transaction['monthShift'] {
  if (!transaction.monthShift) return undefined;
  const chosen = countedMonth(transaction);
  if (chosen === monthOf(date)) return undefined;
  return chosen > monthOf(date) ? 1 : -1;
}

/** A transaction after its bank changed or posted it: the id and all of the user's edits stay. */
export function reviseRow(transaction: Transaction, row: BankRow): Transaction {
  if (isSameBankRow(transaction, row)) return transaction;
  const { splits, allocations } = transaction;
  return {
    ...transaction,
    ...bankRowOf(row),
    monthShift: refitMonthShift(transaction, row.date),
    splits: splits && refitSplits(splits, transaction.amountCents, row.amountCents),
    allocations: allocations && refitAllocations(allocations, row.amountCents),
  };
}
