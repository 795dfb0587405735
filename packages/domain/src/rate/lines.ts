import { kindOf, type CategoryId } from '../transactions/categories';
import { convertRow, type RateTable } from '../common/exchange';
import type { Ledger } from '../ledger/ledger';
import { roundedRatio, sumOf, type Cents } from '../common/money';
import { CONTEXT_IDS, type ContextId } from '../records/fields';
import type { Transaction } from '../records/transaction';

export const PLACES = ['income', 'spending', 'not_counted'] as const;
export type Place = (typeof PLACES)[number];

/** Where several apply, the first one is the reason. */
export const NOT_COUNTED_REASONS = [
  'account_left_out',
  'pending',
  'excluded',
  'transfer',
  'no_exchange_rate',
] as const;
export type NotCountedReason = (typeof NOT_COUNTED_REASONS)[number];

/** How a transaction, or one line of its split, counts. Both amounts are positive for money out. */
export interface CountedLine {
  transaction: Transaction;
  categoryId: CategoryId;
  place: Place;
  notCounted: NotCountedReason | undefined;
  /** In the transaction's own currency. */
  amountCents: Cents;
  /** In the home currency; null when there is no exchange rate. */
  homeCents: Cents | null;
}

/** All that counting depends on beside the transaction. */
export interface Basis {
  leftOutAccountIds: ReadonlySet<string>;
  homeCurrency: string;
  rates: RateTable;
  /** Counts only this context's part of each transaction. */
  context: ContextId | undefined;
}

export function basisOf(ledger: Ledger, context?: ContextId): Basis {
  const leftOut = ledger.all('account').filter((account) => !account.includeInRate);
  return {
    leftOutAccountIds: new Set(leftOut.map(({ id }) => id)),
    homeCurrency: ledger.profile.homeCurrency,
    rates: ledger.rates,
    context,
  };
}

export function placeOfCategory(categoryId: CategoryId): Place {
  const kind = kindOf(categoryId);
  if (kind === 'transfer') return 'not_counted';
  return kind === 'income' ? 'income' : 'spending';
}

function whyNotCounted(
  transaction: Transaction,
  categoryId: CategoryId,
  homeCents: Cents | null,
  { leftOutAccountIds }: Basis,
): NotCountedReason | undefined {
  if (leftOutAccountIds.size > 0 && leftOutAccountIds.has(transaction.accountId)) return 'account_left_out';
  if (transaction.pending) return 'pending';
  if (transaction.excludedFromRate) return 'excluded';
  if (categoryId === 'transfer') return 'transfer';
  return homeCents === null ? 'no_exchange_rate' : undefined;
}

/** Each context's part of a transaction's size. What is not allocated has the transaction's own context. */
export function contextPartsOf(transaction: Transaction): Record<ContextId, Cents> {
  const parts = { personal: 0, joint: 0, business: 0 };
  let left = Math.abs(transaction.amountCents);
  for (const { contextId, amountCents } of transaction.allocations ?? []) {
    if (contextId === undefined) continue;
    const taken = Math.min(amountCents, left);
    parts[contextId] += taken;
    left -= taken;
  }
  parts[transaction.contextId ?? 'personal'] += left;
  return parts;
}

type Share = (cents: Cents) => Cents;
const WHOLE: Share = (cents) => cents;

/** Takes a context's share of an amount. Undefined when the context has no part in the transaction. */
function shareFor(transaction: Transaction, context: ContextId | undefined): Share | undefined {
  if (context === undefined) return WHOLE;
  const size = Math.abs(transaction.amountCents);
  if (!transaction.allocations || size === 0) {
    return (transaction.contextId ?? 'personal') === context ? WHOLE : undefined;
  }
  const parts = contextPartsOf(transaction);
  if (parts[context] === 0) return undefined;
  const start = CONTEXT_IDS.slice(0, CONTEXT_IDS.indexOf(context)).reduce((sum, id) => sum + parts[id], 0);
  // Rounding the boundaries between the shares, and not the shares, makes them add up to the cent.
  const upTo = (cents: Cents, boundary: Cents): Cents =>
    boundary === size ? cents : roundedRatio(cents * boundary, size);
  return (cents) => upTo(cents, start + parts[context]) - upTo(cents, start);
}

export type LineVisitor = (
  categoryId: CategoryId,
  notCounted: NotCountedReason | undefined,
  homeCents: Cents | null,
  amountCents: Cents,
) => void;

/** The counting rule itself. It makes no object for a plain row, so that totals stay fast. */
export function visitLines(transaction: Transaction, basis: Basis, visit: LineVisitor): void {
  const share = shareFor(transaction, basis.context);
  if (!share) return;
  const { splits } = transaction;
  // Lines are differences of running totals, so that they sum to the converted total.
  let running = 0;
  let amountBefore = 0;
  let homeBefore = 0;
  for (let index = 0; index < (splits?.length ?? 1); index += 1) {
    const { categoryId, amountCents } = splits?.[index] ?? transaction;
    running += amountCents;
    const converted = convertRow(running, transaction, basis.homeCurrency, basis.rates);
    const amountSoFar = share(running);
    const homeSoFar = share(converted ?? 0);
    const homeCents = converted === null ? null : homeSoFar - homeBefore;
    const notCounted = whyNotCounted(transaction, categoryId, homeCents, basis);
    visit(categoryId, notCounted, homeCents, amountSoFar - amountBefore);
    amountBefore = amountSoFar;
    homeBefore = homeSoFar;
  }
}

export const centsOf = ({ homeCents }: CountedLine): Cents => homeCents ?? 0;
/** Money out, less money in. */
export const totalOf = (lines: readonly CountedLine[]): Cents => sumOf(lines, centsOf);

/** One line for a plain transaction, and one for each line of a split, in order. */
export function linesOf(transaction: Transaction, basis: Basis): CountedLine[] {
  const lines: CountedLine[] = [];
  visitLines(transaction, basis, (categoryId, notCounted, homeCents, amountCents) => {
    const place = notCounted ? 'not_counted' : placeOfCategory(categoryId);
    lines.push({ transaction, categoryId, place, notCounted, amountCents, homeCents });
  });
  return lines;
}
