import { addToGroup } from '@savings-rate/domain/common/grouping';
import type { Cents } from '@savings-rate/domain/common/money';
import { lastFourOf } from '../accountNumbers';
import { labelFrom } from '../descriptions';
import { accountNumberFrom, accountTypeFrom, currencyFrom, isAccountName, maskIn } from '../identity';
import { memoized } from '../memoized';
import { badDate, noDirection, tooManyAccounts } from '../refusals';
import { purchaseSignOf } from '../signs';
import { MAX_FILE_ACCOUNTS, type DateExample, type FileRow, type Statement } from '../statement';
import { balancesOf } from './balances';
import { shapeOf, type Shape } from './columns';
import { dateOrderOf, type FileDates } from './dateOrder';
import { ownDirections } from './directions';
import { csvRowsOf, type CsvRow } from './csvRows';
import { lessFees } from './fees';
import { byFrequency } from './frequency';
import { cellAt, currencyInHeader, headerWords } from './headers';
import { signCluesOf } from './signClues';
import { movedNoMoney } from './status';
import type { Table } from './table';
import { withUnpostedRows } from './unposted';
import { wordsOf } from './words';

const EXAMPLE_COUNT = 3;
const MOST_CARDS = 10;
const LEAST_CARD_SHARE = 0.9;
/** A layout's name is stored with its accounts, so a new role must not change it. */
const OUTSIDE_LAYOUT = new Set(['unused', 'note', 'alias', 'pendingFlag']);

function byAccount(csvRows: readonly CsvRow[], { columns, layout }: Shape): CsvRow[][] {
  const groups = new Map<string, CsvRow[]>();
  const { accountNumber = [], accountType = [], accountName = [] } = columns;
  const naming = [...accountNumber, ...accountType, ...accountName];
  const keyOf = memoized(headerWords);
  let key = '';
  for (const csvRow of csvRows) {
    // Some files name an account on its first row only.
    if (layout.headerPerAccount) key = String(csvRow.section);
    else if (cellAt(csvRow.cells, naming)) key = keyOf(naming.map((at) => csvRow.cells[at]).join());
    addToGroup(groups, key, csvRow);
  }
  if (groups.size > MAX_FILE_ACCOUNTS) throw tooManyAccounts();
  return [...groups.values()];
}

function cardMasksOf(csvRows: readonly CsvRow[], { columns }: Shape): string[] | undefined {
  // A debit card serves several accounts, and is named on some rows only.
  const cards = csvRows.map(({ cells }) => cellAt(cells, columns.card)).filter(Boolean);
  if (cards.length < LEAST_CARD_SHARE * csvRows.length) return undefined;
  const masks = byFrequency(cards)
    .flatMap((card) => accountNumberFrom(card)?.digits ?? [])
    .map((digits) => lastFourOf(digits).padStart(4, '0'));
  return masks.length > 0 ? [...new Set(masks)].slice(0, MOST_CARDS) : undefined;
}

type Signs = Pick<Statement, 'purchaseSign' | 'signDoubt'> & { inflows: Cents[] };

/** Each row's amount, positive for money in. In doubt, as the file wrote it. */
function signsOf(csvRows: readonly CsvRow[], descriptions: readonly string[], shape: Shape): Signs {
  const directions = ownDirections(csvRows, descriptions, shape);
  const clues = directions ? undefined : signCluesOf(csvRows, descriptions, shape);
  const sign = clues ? purchaseSignOf(clues) : 'negative';
  const gross = csvRows.map(({ cents, line }, at) => {
    if (!directions) return sign === 'positive' ? -cents : cents;
    if (!directions[at] && cents !== 0) throw noDirection(line);
    return Math.abs(cents) * (directions[at] ?? 1);
  });
  const net = lessFees(gross, csvRows, shape.layout, sign !== undefined);
  // Fees that add up only when taken off the amounts show which sign is money out.
  const purchaseSign = sign ?? (net && 'negative');
  return { inflows: net ?? gross, purchaseSign, signDoubt: purchaseSign ? undefined : clues };
}

function dateExamples(csvRows: readonly CsvRow[], rows: readonly FileRow[]): DateExample[] {
  const examples = new Map<string, DateExample>();
  for (const [at, { date: { mdy, dmy } = {}, writtenDate: written }] of csvRows.entries()) {
    if (mdy && dmy && mdy !== dmy)
      examples.set(mdy, { written, description: rows[at]?.description ?? '', mdy, dmy });
    if (examples.size === EXAMPLE_COUNT) break;
  }
  return [...examples.values()];
}

function statementOf(csvRows: CsvRow[], shape: Shape, dates: FileDates): Statement {
  const { columns, header, layout } = shape;
  const firstCells = csvRows[0]?.cells ?? [];
  const typeWord = labelFrom(cellAt(firstCells, columns.accountType));
  const isCode = !header && typeWord !== undefined;
  const account = cellAt(firstCells, columns.accountNumber);
  const number = accountNumberFrom(account, isCode ? typeWord : undefined);
  // A column called Account holds numbers, names, or names that end in a number.
  const label = labelFrom(cellAt(firstCells, columns.accountName) || (isAccountName(account) ? account : ''));
  const headerCurrencies = header?.map(currencyInHeader);
  // A pending row with no date is as new as the newest row.
  const newest = csvRows.map(({ date }) => date?.[dates.order] ?? '').reduce((a, b) => (a > b ? a : b));

  const rows = csvRows.map((csvRow): FileRow => {
    const { line, cells, date, postedDate, amountAt, pending } = csvRow;
    const day = date?.[dates.order] ?? newest;
    if (!day) throw badDate(line);
    return {
      date: day,
      postedDate: postedDate?.[dates.order],
      amountCents: 0,
      currency: currencyFrom(cellAt(cells, columns.currency)) ?? headerCurrencies?.[amountAt],
      pending: pending || undefined,
      ...wordsOf(csvRow, columns, number?.digits),
    };
  });
  const descriptions = rows.map(({ description }) => description);
  const { inflows, ...signs } = signsOf(csvRows, descriptions, shape);
  rows.forEach((row, at) => (row.amountCents = -(inflows[at] ?? 0) || 0));

  const cardMasks = cardMasksOf(csvRows, shape);
  const steps = rows
    .map(({ date, postedDate, amountCents }, at) => ({
      day: postedDate ?? date,
      cents: -amountCents,
      balance: csvRows[at]?.balance,
    }))
    .filter((_, at) => !csvRows[at]?.pending);
  const isWhole =
    rows.every(({ currency }) => currency === rows[0]?.currency) &&
    !csvRows.some(({ pending, balance }) => pending && balance !== undefined) &&
    !shape.body.some(({ cells }) => movedNoMoney(cells, columns));
  const examples = dates.isInDoubt ? dateExamples(csvRows, rows) : [];
  return {
    number,
    cardMasks,
    label: label ?? (number ? undefined : typeWord),
    labelMask: maskIn(label),
    type: accountTypeFrom(typeWord),
    currency: rows[0]?.currency,
    hints: { bank: layout.bank, app: layout.app, layoutType: layout.type, currency: layout.currency },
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
export function readTable(table: Table): Statement[] {
  const shape = shapeOf(table);
  const csvRows = csvRowsOf(shape);
  const dates = dateOrderOf(csvRows, shape.layout.monthFirst === true);
  const statements = byAccount(csvRows, shape).map((own) =>
    statementOf(withUnpostedRows(own, shape.columns, dates.order), shape, dates),
  );
  if (statements.length > 1) statements.forEach((statement, at) => (statement.part = at + 1));
  return statements;
}
