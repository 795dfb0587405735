import type { Month } from '../common/calendar';
import { CATEGORIES, CATEGORY_IDS, type CategoryId } from './categories';
import { newestFirst, type Ledger } from '../ledger/ledger';
import { fold, type Locale } from '../common/locale';
import type { Cents } from '../common/money';
import { contextPartsOf } from '../rate/lines';
import type { ContextId } from '../records/fields';
import type { Transaction } from '../records/transaction';

export interface Filters {
  /** Every word must be in the payee, the bank's text, the notes or the category's name, or be the amount. */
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
  /** Those with a word in their name that starts so. */
  categoryIds?: readonly CategoryId[];
  /** The sizes that start with what was typed: "82.1" is 82.10 to 82.19. */
  cents?: { from: Cents; below: Cents };
}

/** Dollars, with or without separators of thousands, then cents after a point or a comma. */
const AMOUNT = /[-+−]?(\$ ?)?(\d{1,3}(?:[ ,.]\d{3})+|\d+)(?:[.,](\d{0,2}))?( ?\$)?(?= |$)/;
const TERMS = new RegExp(`${AMOUNT.source}|[^ ]+`, 'g');

/** People leave out apostrophes, and so do banks. */
const plain = (text: string): string => fold(text).replace(/['’]/g, '');

function categoriesNamed(word: string, locale: Locale): CategoryId[] {
  return CATEGORY_IDS.filter((id) => ` ${plain(CATEGORIES[id].name[locale])}`.includes(` ${word}`));
}

function termsOf(text: string, locale: Locale): Term[] {
  const typed = plain(text).replace(/\s+/g, ' ');
  return [...typed.matchAll(TERMS)].flatMap(([word, before, dollars, decimals = '', after]): Term[] => {
    // A lone sign is an amount still being typed.
    if (dollars === undefined)
      return /^[-+−]?\$?$/.test(word) ? [] : [{ word, categoryIds: categoriesNamed(word, locale) }];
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

/** A name is also found when typed as one word: "bestbuy", "7eleven". */
function textOf({ payee, description, notes = '' }: Transaction): string {
  return plain(`${payee}\n${payee.replace(/[ .&-]/g, '')}\n${description}\n${notes}`);
}

function textsOf(rows: readonly Transaction[]): string[] {
  const texts = textsByMonth.get(rows) ?? rows.map(textOf);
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
        ({ word, cents, categoryIds }) =>
          (cents && hasAmount(row, cents)) ||
          (word && texts[index]?.includes(word)) ||
          categoryIds?.some((id) => hasCategory(row, id)),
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
  const terms = termsOf(filters.text ?? '', ledger.profile.locale);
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
