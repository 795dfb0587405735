import type { Day } from '@savings-rate/domain/common/calendar';
import { lastFourOf } from '../accountNumbers';
import type { DateReadings } from '../dates';
import { describe, labelFrom, merchantCodeFrom } from '../descriptions';
import { accountNumberFrom, accountTypeFrom, currencyFrom } from '../identity';
import { badDate, tooManyAccounts } from '../refusals';
import { MAX_FILE_ACCOUNTS, spanOf, type DateExample, type FileRow, type Statement } from '../statement';
import { chainOf } from './balances';
import { cellAt, shapeOf, type Shape } from './columns';
import { dateOrderOf } from './dateOrder';
import { entriesOf, type CsvRow } from './entries';
import { withFees } from './fees';
import { currencyInHeader, headerWords } from './headers';
import { signsOf } from './signs';
import { readTable } from './table';
import { isPay, PENDING_PREFIX } from '../wording';

const EXAMPLE_COUNT = 3;
const MOST_CARDS = 10;
const LEAST_CARD_SHARE = 0.9;
/** BMO starts a description with the kind of row: `[DN]`. */
const KIND_PREFIX = /^\[([A-Z]{2})\]/;
const CATEGORY_IN_MEMO = /~ Category: (.+)$/;
const MERCHANT_CODE_IN_MEMO = /^\w*; ?(\d{5});/;

function byAccount(entries: readonly CsvRow[], { columns, layout }: Shape): CsvRow[][] {
  const groups = new Map<string, CsvRow[]>();
  const naming = [columns.accountNumber, columns.accountType, columns.accountName].flatMap(
    (own) => own ?? [],
  );
  const keys = new Map<string, string>();
  const keyOf = ({ cells }: CsvRow): string => {
    const written = naming.map((at) => cells[at]).join();
    const key = keys.get(written) ?? headerWords(written);
    keys.set(written, key);
    return key;
  };
  let key = '';
  for (const entry of entries) {
    // Some files name an account on its first row only.
    if (layout.headerPerAccount) key = String(entry.section);
    else if (cellAt(entry.cells, naming)) key = keyOf(entry);
    const group = groups.get(key);
    if (group) group.push(entry);
    else if (groups.set(key, [entry]).size > MAX_FILE_ACCOUNTS) throw tooManyAccounts(MAX_FILE_ACCOUNTS);
  }
  return [...groups.values()];
}

function cardMasksOf(entries: readonly CsvRow[], { columns }: Shape): string[] | undefined {
  // A debit card serves several accounts, and is named on some rows only.
  const namedCount = entries.filter(({ cells }) => cellAt(cells, columns.card)).length;
  if (namedCount < LEAST_CARD_SHARE * entries.length) return undefined;
  const uses = new Map<string, number>();
  for (const { cells } of entries) {
    const card = cellAt(cells, columns.card);
    uses.set(card, (uses.get(card) ?? 0) + 1);
  }
  const masks = [...uses]
    .sort((a, b) => b[1] - a[1])
    .flatMap(([card]) => accountNumberFrom(card)?.digits ?? [])
    .map((digits) => lastFourOf(digits).padStart(4, '0'));
  return masks.length > 0 ? [...new Set(masks)].slice(0, MOST_CARDS) : undefined;
}

/** The balance after the newest posted row, turned so that money owed is negative. */
function closingBalance(entries: readonly CsvRow[], rows: readonly FileRow[]): Statement['balance'] {
  const steps = entries.flatMap(({ balance, pending }, at) =>
    pending ? [] : [{ balance, cents: -(rows[at]?.amountCents ?? 0) }],
  );
  const chain = chainOf(steps);
  if (!chain) return undefined;
  // The newest rows may have no balance yet.
  let since = 0;
  for (const { balance, cents } of chain.newestFirst ? steps : steps.toReversed()) {
    if (balance !== undefined) return { cents: chain.effect * balance + since || 0 };
    since += cents;
  }
  return undefined;
}

function partiesOf({ cells }: CsvRow, { columns }: Shape): string[] {
  return columns.party?.flatMap((at) => cells[at] || []) ?? [];
}

/** A wallet names both sides of a payment. The one name that is in them all is the account holder's. */
function holderIn(entries: readonly CsvRow[], shape: Shape): string | undefined {
  if (!shape.columns.party) return undefined;
  const pairs = entries.map((entry) => partiesOf(entry, shape)).filter((names) => names.length > 1);
  const [name, other] = pairs[0]?.filter((own) => pairs.every((names) => names.includes(own))) ?? [];
  return other === undefined ? name : undefined;
}

function dateExamples(entries: readonly CsvRow[], rows: readonly FileRow[]): DateExample[] {
  const examples = new Map<string, DateExample>();
  for (const [at, { date: { mdy, dmy } = {}, writtenDate: written }] of entries.entries()) {
    if (mdy && dmy && mdy !== dmy)
      examples.set(mdy, { written, description: rows[at]?.description ?? '', mdy, dmy });
    if (examples.size === EXAMPLE_COUNT) break;
  }
  return [...examples.values()];
}

function statementOf(
  entries: CsvRow[],
  shape: Shape,
  dates: { order: keyof DateReadings; isInDoubt: boolean },
): Statement {
  const { columns, header, layout } = shape;
  const firstCells = entries[0]?.cells ?? [];
  const typeWord = labelFrom(cellAt(firstCells, columns.accountType));
  const isCode = !header && typeWord !== undefined;
  const number = accountNumberFrom(cellAt(firstCells, columns.accountNumber), isCode ? typeWord : undefined);
  const label = labelFrom(cellAt(firstCells, columns.accountName));
  const texts = [...(columns.description ?? []), ...(columns.memo ?? [])];
  const headerCurrencies = header?.map(currencyInHeader);
  // A pending row with no date is as new as the newest row.
  const newest = spanOf(
    entries.flatMap(({ date }) => (date ? [{ date: date[dates.order] as Day }] : [])),
  )?.to;
  const holder = holderIn(entries, shape);

  const rows = entries.map((entry): FileRow => {
    const { line, cells, date, postedDate, amountAt, pending } = entry;
    const day = date?.[dates.order] ?? newest;
    if (!day) throw badDate(line, '');
    const parts = texts.map((at) => cells[at] ?? '');
    const [prefix = '', kind] = KIND_PREFIX.exec(parts[0] ?? '') ?? [];
    if (kind) parts[0] = parts[0]?.slice(prefix.length) ?? '';
    if (pending) parts[0] = parts[0]?.replace(PENDING_PREFIX, '') ?? '';
    const memo = cellAt(cells, columns.memo).slice(0, 200);
    if (!parts.some(Boolean)) {
      parts.push(...partiesOf(entry, shape).filter((name) => name !== holder), cellAt(cells, columns.note));
    }
    const bankType = kind ?? labelFrom(cellAt(cells, columns.type));
    const category = labelFrom(cellAt(cells, columns.category) || CATEGORY_IN_MEMO.exec(memo)?.[1]);
    const cheque = Number(cellAt(cells, columns.cheque));
    return {
      date: day,
      postedDate: postedDate?.[dates.order],
      amountCents: 0,
      currency: currencyFrom(cellAt(cells, columns.currency)) ?? headerCurrencies?.[amountAt],
      description: describe(parts, cheque > 0 ? `CHECK ${cheque}` : (bankType ?? category), number?.digits),
      pending: pending || undefined,
      bankType,
      providerCategory: category,
      merchantCode: merchantCodeFrom(
        cellAt(cells, columns.merchantCode) || MERCHANT_CODE_IN_MEMO.exec(memo)?.[1],
      ),
    };
  });
  const descriptions = rows.map(({ description }) => description);
  const signs = signsOf(entries, descriptions, shape);
  const { inflows, doubt, isCard, byCardPayment } = withFees(signs, entries, layout);
  rows.forEach((row, at) => (row.amountCents = -(inflows[at] ?? 0) || 0));

  const cardMasks = cardMasksOf(entries, shape);
  const looksLikeCard = isCard || (cardMasks && !columns.balance);
  const likelyType = layout.type ?? (looksLikeCard ? 'credit' : undefined);
  // A bank may use its card's columns for checking too, and nobody is paid onto a card.
  const isPaidInto =
    likelyType === 'credit' && rows.some((row) => row.amountCents < 0 && isPay(row.description));
  const examples = dates.isInDoubt ? dateExamples(entries, rows) : [];
  return {
    number,
    cardMasks,
    label: label ?? (number ? undefined : typeWord),
    type: accountTypeFrom(typeWord),
    currency: rows[0]?.currency,
    hints: {
      bank: layout.bank,
      type: accountTypeFrom(label) ?? (isPaidInto ? 'checking' : likelyType),
      currency: layout.currency,
    },
    layout: Object.entries(columns)
      .flatMap(([role, own]) => (own && role !== 'unused' && role !== 'note' ? [role] : []))
      .sort()
      .join(),
    rows,
    balance: closingBalance(entries, rows),
    dateDoubt: examples.length > 0 ? examples : undefined,
    signDoubt: doubt,
    byCardPayment,
  };
}

export function readCsv(text: string): Statement[] {
  const { lines, separator } = readTable(text);
  const shape = shapeOf(lines);
  const entries = entriesOf(shape, separator);
  const dates = dateOrderOf(entries, shape.layout.monthFirst === true);
  const statements = byAccount(entries, shape).map((own) => statementOf(own, shape, dates));
  if (statements.length > 1) statements.forEach((statement, at) => (statement.part = at + 1));
  return statements;
}
