import type { Month } from '../common/calendar';
import type { CategoryId } from './categories';
import { newestFirst, type Ledger } from '../ledger/ledger';
import { fold } from '../common/locale';
import type { Cents } from '../common/money';
import { contextPartsOf } from '../rate/lines';
import type { ContextId } from '../records/fields';
import type { Transaction } from '../records/transaction';

export interface Filters {
  /** Every word must be in the payee, the bank's text or the notes, or be the amount. */
  text?: string;
  /** The month that a row counts in. */
  month?: Month;
  accountId?: string;
  categoryId?: CategoryId;
  contextId?: ContextId;
}

interface Term {
  /** Absent for "$82", which can only mean an amount. */
  word?: string;
  /** The sizes that start with what was typed: "82.1" is 82.10 to 82.19. */
  cents?: { from: Cents; below: Cents };
}

/** Dollars, with or without separators of thousands, then cents after a point or a comma. */
const AMOUNT = /[-+−]?(\$ ?)?(\d{1,3}(?:[ ,.]\d{3})+|\d+)(?:[.,](\d{0,2}))?( ?\$)?(?= |$)/;
const TERMS = new RegExp(`${AMOUNT.source}|[^ ]+`, 'g');

/** People leave out apostrophes, and so do banks. */
const plain = (text: string): string => fold(text).replace(/['’]/g, '');

function termsOf(text: string): Term[] {
  const typed = plain(text).replace(/\s+/g, ' ');
  return [...typed.matchAll(TERMS)].flatMap(([word, before, dollars, decimals = '', after]): Term[] => {
    // A lone sign is an amount still being typed.
    if (dollars === undefined) return /^[-+−]?\$?$/.test(word) ? [] : [{ word }];
    const from = Number(dollars.replace(/\D/g, '') + decimals.padEnd(2, '0'));
    const cents = { from, below: from + 10 ** (2 - decimals.length) };
    return [{ cents, word: (before ?? after) ? undefined : word }];
  });
}

function hasAmount(transaction: Transaction, { from, below }: NonNullable<Term['cents']>): boolean {
  const fits = ({ amountCents }: { amountCents: Cents }): boolean =>
    Math.abs(amountCents) >= from && Math.abs(amountCents) < below;
  return fits(transaction) || (transaction.splits?.some(fits) ?? false);
}

function hasCategory({ splits, categoryId }: Transaction, wanted: CategoryId): boolean {
  return splits ? splits.some((line) => line.categoryId === wanted) : categoryId === wanted;
}

function hasContext(transaction: Transaction, wanted: ContextId): boolean {
  if (transaction.allocations) return contextPartsOf(transaction)[wanted] > 0;
  return (transaction.contextId ?? 'personal') === wanted;
}

// A month's list keeps its identity until one of its rows changes, so an edit costs one month's texts.
const textsByMonth = new WeakMap<readonly Transaction[], string[]>();

function textsOf(rows: readonly Transaction[]): string[] {
  const texts =
    textsByMonth.get(rows) ??
    rows.map(({ payee, description, notes = '' }) => plain(`${payee}\n${description}\n${notes}`));
  textsByMonth.set(rows, texts);
  return texts;
}

function matchesIn(rows: readonly Transaction[], filters: Filters, terms: readonly Term[]): Transaction[] {
  const { accountId, categoryId, contextId } = filters;
  const texts = terms.some(({ word }) => word) ? textsOf(rows) : [];
  return rows.filter(
    (row, index) =>
      (accountId === undefined || row.accountId === accountId) &&
      (categoryId === undefined || hasCategory(row, categoryId)) &&
      (contextId === undefined || hasContext(row, contextId)) &&
      terms.every(
        ({ word, cents }) => (cents && hasAmount(row, cents)) || (word && texts[index]?.includes(word)),
      ),
  );
}

/** A row may count a month away from its date, so rows two months apart in the ledger can share a day. */
const MONTHS_OF_OVERLAP = 2;

/**
 * The newest `limit` transactions that fit, newest first. Older months are read only as far as needed.
 * Months before `wholeFrom` are still arriving, and are left out.
 */
export function findTransactions(
  ledger: Ledger,
  filters: Filters,
  { limit = Infinity, wholeFrom }: { limit?: number; wholeFrom?: Month | null } = {},
): Transaction[] {
  const terms = termsOf(filters.text ?? '');
  const months = filters.month === undefined ? ledger.months() : [filters.month];
  const found: Transaction[] = [];
  let monthsPastLimit = 0;
  for (const month of months) {
    if (wholeFrom && month < wholeFrom) break;
    if (found.length >= limit && monthsPastLimit++ === MONTHS_OF_OVERLAP) break;
    for (const row of matchesIn(ledger.month(month), filters, terms)) found.push(row);
  }
  return found.sort(newestFirst).slice(0, limit);
}
