import { addToGroup } from '@savings-rate/domain/common/grouping';
import { sumOf } from '@savings-rate/domain/common/money';
import type {
  AccountSummary,
  CurrencyTotals,
  SampleRow,
  StatementSummary,
} from '@savings-rate/domain/linking/statements';
import type { FileRow } from '../formats/statement';
import type { AccountImport, AddedFile } from './accountImport';
import { masksOf } from './identifiers';

const SAMPLE_ROW_COUNT = 5;
const MOST_SKIPPED_ROWS = 100;

export function accountSummaryOf(target: AccountImport): AccountSummary {
  const { name, type, currency } = target.account;
  return { id: target.choiceId, name, mask: masksOf(target.history.files).mask, type, currency };
}

/** A file runs from its oldest row to its newest or the other way, so its newest are at an end. */
export function newestOf(
  rows: readonly FileRow[],
  ownCurrency: string,
  count = SAMPLE_ROW_COUNT,
): SampleRow[] {
  const ends = rows.length > 2 * count ? rows.toSpliced(count, rows.length - 2 * count) : rows;
  return ends
    .toSorted((a, b) => b.date.localeCompare(a.date))
    .slice(0, count)
    .map(({ date, description, amountCents, currency = ownCurrency, pending }) => ({
      date,
      description,
      amountCents,
      currency,
      pending,
    }));
}

function totalsOf(currency: string, rows: readonly FileRow[] = []): CurrencyTotals {
  return {
    currency,
    moneyInCents: sumOf(rows, ({ amountCents }) => Math.max(-amountCents, 0)),
    moneyOutCents: sumOf(rows, ({ amountCents }) => Math.max(amountCents, 0)),
  };
}

type Figures = Omit<
  StatementSummary,
  'key' | 'fileName' | 'account' | 'choice' | 'candidates' | 'stated' | 'purchaseSign'
>;

/** What a preview shows of a file's rows. */
export function figuresOf({ facts, rows, skipped }: AddedFile, target: AccountImport): Figures {
  const { currency } = target.account;
  const byCurrency = new Map<string, FileRow[]>();
  for (const row of rows) if (!row.pending) addToGroup(byCurrency, target.currencyOf(row), row);
  const { moneyInCents, moneyOutCents } = totalsOf(currency, byCurrency.get(currency));
  byCurrency.delete(currency);
  return {
    dates: facts.dates ?? { from: facts.addedOn, to: facts.addedOn },
    rowCount: rows.length,
    newCount: rows.length - skipped.length,
    duplicateCount: skipped.length,
    moneyInCents,
    moneyOutCents,
    otherCurrencies: [...byCurrency].map(([other, own]) => totalsOf(other, own)),
    rows: newestOf(rows, currency).map((row) => ({ ...row, currency: target.currencyOf(row) })),
    skippedRows: newestOf(skipped, currency, MOST_SKIPPED_ROWS),
  };
}
