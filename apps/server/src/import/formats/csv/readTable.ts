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
import { entriesOf, type CsvRow } from './entries';
import { lessFees } from './fees';
import { byFrequency } from './frequency';
import { cellAt, currencyInHeader, headerWords } from './headers';
import { signCluesOf } from './signClues';
import { movedNoMoney } from './status';
import type { Table } from './table';
import { withUnpostedRows } from './unposted';
import { wordReader } from './words';

const EXAMPLE_COUNT = 3;
const MOST_CARDS = 10;
const LEAST_CARD_SHARE = 0.9;
/** A layout's name is stored with its accounts, so a new role must not change it. */
const OUTSIDE_LAYOUT = new Set(['unused', 'note', 'alias', 'pendingFlag']);

function byAccount(entries: readonly CsvRow[], { columns, layout }: Shape): CsvRow[][] {
  const groups = new Map<string, CsvRow[]>();
  const { accountNumber = [], accountType = [], accountName = [] } = columns;
  const naming = [...accountNumber, ...accountType, ...accountName];
  const keyOf = memoized(headerWords);
  let key = '';
  for (const entry of entries) {
    // Some files name an account on its first row only.
    if (layout.headerPerAccount) key = String(entry.section);
    else if (cellAt(entry.cells, naming)) key = keyOf(naming.map((at) => entry.cells[at]).join());
    addToGroup(groups, key, entry);
  }
  if (groups.size > MAX_FILE_ACCOUNTS) throw tooManyAccounts();
  return [...groups.values()];
}

function cardMasksOf(entries: readonly CsvRow[], { columns }: Shape): string[] | undefined {
  // A debit card serves several accounts, and is named on some rows only.
  const cards = entries.map(({ cells }) => cellAt(cells, columns.card)).filter(Boolean);
  if (cards.length < LEAST_CARD_SHARE * entries.length) return undefined;
  const masks = byFrequency(cards)
    .flatMap((card) => accountNumberFrom(card)?.digits ?? [])
    .map((digits) => lastFourOf(digits).padStart(4, '0'));
  return masks.length > 0 ? [...new Set(masks)].slice(0, MOST_CARDS) : undefined;
}

type Signs = Pick<Statement, 'purchaseSign' | 'signDoubt'> & { inflows: Cents[] };

/** Each entry's amount, positive for money in. In doubt, as the file wrote it. */
function signsOf(entries: readonly CsvRow[], descriptions: readonly string[], shape: Shape): Signs {
  const directions = ownDirections(entries, descriptions, shape);
  const clues = directions ? undefined : signCluesOf(entries, descriptions, shape);
  const sign = clues ? purchaseSignOf(clues) : 'negative';
  const gross = entries.map(({ cents, line }, at) => {
    if (!directions) return sign === 'positive' ? -cents : cents;
    if (!directions[at] && cents !== 0) throw noDirection(line);
    return Math.abs(cents) * (directions[at] ?? 1);
  });
  const net = lessFees(gross, entries, shape.layout, sign !== undefined);
  // Fees that add up only when taken off the amounts show which sign is money out.
  const purchaseSign = sign ?? (net && 'negative');
  return { inflows: net ?? gross, purchaseSign, signDoubt: purchaseSign ? undefined : clues };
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
  const newest = entries.map(({ date }) => date?.[dates.order] ?? '').reduce((a, b) => (a > b ? a : b));

  const rows = entries.map((entry): FileRow => {
    const { line, cells, date, postedDate, amountAt, pending } = entry;
    const day = date?.[dates.order] ?? newest;
    if (!day) throw badDate(line);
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
  const steps = rows
    .map(({ date, postedDate, amountCents }, at) => ({
      day: postedDate ?? date,
      cents: -amountCents,
      balance: entries[at]?.balance,
    }))
    .filter((_, at) => !entries[at]?.pending);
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
  const entries = entriesOf(shape);
  const dates = dateOrderOf(entries, shape.layout.monthFirst === true);
  const statements = byAccount(entries, shape).map((own) =>
    statementOf(withUnpostedRows(own, shape.columns, dates.order), shape, dates),
  );
  if (statements.length > 1) statements.forEach((statement, at) => (statement.part = at + 1));
  return statements;
}
