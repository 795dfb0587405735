import type { Day } from '@savings-rate/domain/common/calendar';
import type { Cents } from '@savings-rate/domain/common/money';
import { lastFourOf } from '../accountNumbers';
import { labelFrom } from '../descriptions';
import { accountNumberFrom, accountTypeFrom, currencyFrom, isAccountName, maskIn } from '../identity';
import { badDate, tooManyAccounts } from '../refusals';
import { purchaseSignOf } from '../signs';
import { MAX_FILE_ACCOUNTS, spanOf, type DateExample, type FileRow, type Statement } from '../statement';
import { balancesOf } from './balances';
import { cellAt, shapeOf, type Shape } from './columns';
import { dateOrderOf, type FileDates } from './dateOrder';
import { directed } from './directions';
import { entriesOf, movedNoMoney, type CsvRow } from './entries';
import { lessFees } from './fees';
import { currencyInHeader, headerWords } from './headers';
import { signCluesOf } from './signClues';
import type { Table } from './table';
import { withUnpostedRows } from './unposted';
import { wordReader } from './words';

const EXAMPLE_COUNT = 3;
const MOST_CARDS = 10;
const LEAST_CARD_SHARE = 0.9;
/** A layout's name is stored with its accounts, so a new role must not change it. */
const OUTSIDE_LAYOUT = new Set(['unused', 'note', 'alias']);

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

type Signs = Pick<Statement, 'purchaseSign' | 'signDoubt'> & { inflows: Cents[] };

/** Each entry's amount, positive for money in. In doubt, as the file wrote it. */
function signsOf(written: readonly CsvRow[], descriptions: readonly string[], shape: Shape): Signs {
  const ownWay = directed(written, descriptions, shape);
  const entries = ownWay ?? written;
  const clues = signCluesOf(entries, descriptions, shape);
  const sign = ownWay ? 'negative' : purchaseSignOf(clues);
  const gross = entries.map(({ cents }) => (sign === 'positive' ? -cents : cents));
  const net = lessFees(gross, entries, shape.layout, sign !== undefined);
  // Fees that add up only when taken off the amounts show which sign is money out.
  const purchaseSign = sign ?? (net && 'negative');
  return {
    inflows: net ?? gross,
    purchaseSign,
    signDoubt: purchaseSign ? undefined : clues,
  };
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

function statementOf(entries: CsvRow[], shape: Shape, dates: FileDates): Statement {
  const { columns, header, layout } = shape;
  const firstCells = entries[0]?.cells ?? [];
  const typeWord = labelFrom(cellAt(firstCells, columns.accountType));
  const isCode = !header && typeWord !== undefined;
  const account = cellAt(firstCells, columns.accountNumber);
  const number = accountNumberFrom(account, isCode ? typeWord : undefined);
  // A column called Account holds numbers, names, or names that end in a number.
  const label = labelFrom(cellAt(firstCells, columns.accountName) || (isAccountName(account) ? account : ''));
  const wordsOf = wordReader(entries, shape, number?.digits);
  const headerCurrencies = header?.map(currencyInHeader);
  // A pending row with no date is as new as the newest row.
  const newest = spanOf(
    entries.flatMap(({ date }) => (date ? [{ date: date[dates.order] as Day }] : [])),
  )?.to;

  const rows = entries.map((entry): FileRow => {
    const { line, cells, date, postedDate, amountAt, pending } = entry;
    const day = date?.[dates.order] ?? newest;
    if (!day) throw badDate(line, '');
    return {
      date: day,
      postedDate: postedDate?.[dates.order],
      amountCents: 0,
      currency: currencyFrom(cellAt(cells, columns.currency)) ?? headerCurrencies?.[amountAt],
      pending: pending || undefined,
      ...wordsOf(entry),
    };
  });
  const descriptions = rows.map(({ description }) => description);
  const { inflows, ...signs } = signsOf(entries, descriptions, shape);
  rows.forEach((row, at) => (row.amountCents = -(inflows[at] ?? 0) || 0));

  const cardMasks = cardMasksOf(entries, shape);
  const steps = rows.flatMap(({ date, postedDate = date, amountCents, pending }, at) =>
    pending ? [] : [{ day: postedDate, cents: -amountCents, balance: entries[at]?.balance }],
  );
  const isWhole =
    rows.every(({ currency }) => currency === rows[0]?.currency) &&
    !entries.some(({ pending, balance }) => pending && balance !== undefined) &&
    !shape.body.some(({ cells }) => movedNoMoney(cells, columns));
  const examples = dates.isInDoubt ? dateExamples(entries, rows) : [];
  return {
    number,
    cardMasks,
    label: label ?? (number ? undefined : typeWord),
    labelMask: maskIn(label),
    type: accountTypeFrom(typeWord),
    currency: rows[0]?.currency,
    hints: {
      bank: layout.bank,
      app: layout.app,
      layoutType: layout.type,
      currency: layout.currency,
    },
    layout: Object.entries(columns)
      .flatMap(([role, own]) => (own && !OUTSIDE_LAYOUT.has(role) ? [role] : []))
      .sort()
      .join(),
    rows,
    ...balancesOf(steps, layout.type === 'credit', isWhole),
    dateOrder: dates.shown,
    dateDoubt: examples.length > 0 ? examples : undefined,
    ...signs,
  };
}

/** The accounts in a CSV file or a spreadsheet's sheet. */
export function readTable({ lines, separator }: Table): Statement[] {
  const shape = shapeOf(lines);
  const entries = entriesOf(shape, separator);
  const dates = dateOrderOf(entries, shape.layout.monthFirst === true);
  const statements = byAccount(entries, shape).map((own) =>
    statementOf(withUnpostedRows(own, shape.columns, dates.order), shape, dates),
  );
  if (statements.length > 1) statements.forEach((statement, at) => (statement.part = at + 1));
  return statements;
}
