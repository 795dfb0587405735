import { decimalMarkOf, isAmount } from '../amounts';
import { readDate, readDateCell } from '../dates';
import { missingColumn, noTransactions } from '../refusals';
import { byFrequency } from './frequency';
import { headerWords, rolesOf, type Columns, type Role } from './headers';
import { layoutFor, type Layout } from './layouts';
import { guessMoneyColumns, guessOtherSide } from './moneyColumns';
import { isStatus } from './status';
import { looksLikeTransaction, type Line, type Table } from './table';
import { isTotalsLine, plainDirection } from '../wording';

/** How a table is laid out. */
export interface Shape {
  separator: string;
  header?: string[];
  layout: Layout;
  columns: Columns;
  /** Which of two unnamed columns is money out was taken from their order. */
  isOrderAssumed: boolean;
  /** The lines below the header. */
  body: Line[];
  /** How many cells a transaction usually has. */
  width: number;
}

const HEADER_SEARCH_LINES = 100;
const SAMPLE_ROWS = 300;
const MOST_TYPE_WORDS = 3;
const MOST_SPENDERS = 4;
const MONEY: readonly Role[] = ['amount', 'out', 'in'];
export const TEXT: readonly Role[] = ['description', 'memo', 'note', 'party', 'type', 'category'];
const CURRENCY = /^(?:USD|CAD|EUR|GBP|AUD|MXN)$/;
const MASKED_CARD = /^\d{0,6}[*xX•][*xX• -]{2,}\d{4}$|^\d{15,16}$/;
const ACCOUNT_CODE = /^(?:EOP|PCA|E[ST] ?\d+|CS|PR ?\d+|MC ?\d+)$/i;
const LEADING_ACCOUNT = /^\D*\d{6,}[^.,]*$/;
const TYPE_WORD = /^(?:debit|credit|check|dslip|pos|atm|other|xfer|dep|int|fee|payment|[A-Z]+_[A-Z_]+)$/i;
const UNNAMED_TYPE = /^(?:debit|credit|dr|cr|d|c|purchase|payment)$/i;

function headerIndex(lines: readonly Line[]): number {
  const top = lines.slice(0, HEADER_SEARCH_LINES);
  const roles = top.map(({ cells }) => (cells.some((cell) => readDate(cell)) ? [] : rolesOf(cells)));
  const scores = roles.map((own) => {
    const isWhole =
      own.some((role) => role?.match(/date/i)) && own.some((role) => role && MONEY.includes(role));
    return isWhole ? new Set(own).size : 0;
  });
  const best = Math.max(...scores);
  if (best > 0) return scores.indexOf(best);
  const above = top.findIndex(({ cells }) => looksLikeTransaction(cells)) - 1;
  const isHeader = (roles[above]?.filter(Boolean).length ?? 0) >= 2 && !top[above]?.cells.some(isAmount);
  return isHeader ? above : -1;
}

/** PNC opens a file with the account's number, the period and its two balances, and no header. */
function summaryIndex(lines: readonly Line[]): number {
  const at = lines.slice(0, HEADER_SEARCH_LINES).findIndex(({ cells }) => looksLikeTransaction(cells));
  const filled = lines[at]?.cells.filter(Boolean) ?? [];
  const fits = [(cell: string) => /^\d{6,}$/.test(cell), readDate, readDate, isAmount, isAmount];
  return filled.length === fits.length && filled.every((cell, index) => fits[index]?.(cell)) ? at : -1;
}

function mostly(cells: readonly string[], fits: (cell: string) => unknown): boolean {
  const filled = cells.filter(Boolean);
  return filled.length > 0 && filled.filter(fits).length * 2 > filled.length;
}

/** A header's role, corrected by what stands under it. */
function checkedRole(role: Role | undefined, name: string, cells: readonly string[]): Role | undefined {
  const hasWords = mostly(cells, (cell) => /\p{L}/u.test(cell) && !isAmount(cell));
  if (!role) return mostly(cells, (cell) => cell.length > 1 && plainDirection(cell)) ? 'type' : undefined;
  if (
    role === 'description' &&
    mostly(cells, (cell) => /^\W*\d[\d,. ]*\W*$/.test(cell) && isAmount(cell)) &&
    cells.some(decimalMarkOf)
  )
    return undefined;
  const isWordFor = role === 'amount' ? (cell: string) => /^\p{L}+$/u.test(cell) : plainDirection;
  if (MONEY.includes(role) && hasWords && mostly(cells, isWordFor)) return 'type';
  if (role === 'description' && /^(?:details|transaction|operation)$/.test(name)) {
    return mostly(cells, (cell) => TYPE_WORD.test(cell) || /^[A-Z_]{2,8}$/.test(cell)) ? 'type' : role;
  }
  if (name === 'action' && mostly(cells, (cell) => cell.split(' ').length > MOST_TYPE_WORDS))
    return 'description';
  if (name === 'state' && !mostly(cells, isStatus)) return 'unused';
  if (role === 'accountNumber' && hasWords && !mostly(cells, (cell) => /\d{3}/.test(cell)))
    return 'accountName';
  if (role === 'postedDate' && hasWords && !cells.some((cell) => readDateCell(cell))) return 'status';
  return role;
}

function add(columns: Columns, role: Role, at: number): void {
  (columns[role] ??= []).push(at);
}

/** Of several columns that describe a row, puts the one that names the payee first. */
function rankDescriptions(columns: Columns, names: readonly string[], cellsAt: readonly string[][]): void {
  const { description: all = [] } = columns;
  if (all.length < 2) return;
  const named = (words: RegExp): number | undefined => all.find((at) => words.test(names[at] ?? ''));
  const varietyOf = (at = -1): number => new Set(cellsAt[at]).size;
  // Beside a description, a column called Transaction holds the bank's word for the kind of row.
  const kind = named(/^transaction$/);
  if (kind !== undefined) add(columns, 'type', kind);
  const texts = all.filter((at) => at !== kind);
  // A name that hardly changes from row to row is the spender's.
  const name = named(/^(?:name|nom|payee name)$/);
  const isPayee = varietyOf(name) > MOST_SPENDERS || varietyOf(name) * 2 > varietyOf(texts[0]);
  const original = named(/^original /);
  const first = original ?? (isPayee ? name : undefined) ?? texts[0] ?? 0;
  const others = texts.filter((at) => at !== first);
  if (original === undefined) columns.description = [first, ...others];
  else Object.assign(columns, { description: [first], alias: others });
}

function namedColumns(header: readonly string[], cellsAt: readonly string[][]): Columns {
  const columns: Columns = {};
  const names = header.map(headerWords);
  rolesOf(header).forEach((named, at) => {
    const role = checkedRole(named, names[at] ?? '', cellsAt[at] ?? []);
    if (role) add(columns, role, at);
    if (/^(?:is ?)?pending$/.test(names[at] ?? '')) add(columns, 'pendingFlag', at);
  });
  const preferring = (words: RegExp) => (a: number, b: number) =>
    Number(words.test(names[b] ?? '')) - Number(words.test(names[a] ?? '')) ||
    (names[a] ?? '').localeCompare(names[b] ?? '');
  columns.date?.sort(preferring(/trans|operation|purchase|achat/));
  columns.amount?.sort(preferring(/^net|^(?:transaction )?(?:amount|montant)$|total/));
  // Beside what was billed, a transaction amount is in the shop's currency.
  const billed = columns.amount?.find((at) => /^bill(?:ing|ed)\b/.test(names[at] ?? ''));
  if (billed !== undefined) columns.amount = [billed];
  // Beside a fee, a net amount or a total already has it.
  const net = columns.amount?.find((at) => /\b(?:net|total)\b/.test(names[at] ?? ''));
  if (columns.fee && net !== undefined)
    Object.assign(columns, {
      amount: [net],
      unused: columns.fee.concat(columns.unused ?? []),
      fee: undefined,
    });
  columns.party?.sort(preferring(/from|sender/));
  columns.type?.sort(preferring(/type/));
  columns.description?.sort(preferring(/^(?:transaction )?description|^payee/));
  rankDescriptions(columns, names, cellsAt);
  return columns;
}

/** Finds, by what the cells hold, the columns that no header named. */
function addGuesses(columns: Columns, cellsAt: readonly string[][], hasHeader: boolean): boolean {
  const free = (fits: (cell: string) => unknown): number[] => {
    const taken = Object.values(columns).flat();
    return cellsAt.flatMap((cells, at) => (!taken.includes(at) && mostly(cells, fits) ? [at] : []));
  };
  if (!columns.date && !columns.postedDate) {
    // Only at the start of a row is a bare number taken for a spreadsheet's day count.
    const [first = free(readDateCell).find((at) => at === 0), ...others] = free(readDate);
    // A reference may start with the date and still not be one.
    const second = others.find((at) => cellsAt[at]?.every((cell) => cell.length <= 8 || /\D/.test(cell)));
    if (first === undefined) throw noTransactions();
    const earlierIn = (a: number, b: number): boolean | undefined =>
      cellsAt[a]?.some(
        (cell, row) => (readDate(cell)?.mdy ?? '9') < (readDate(cellsAt[b]?.[row] ?? '')?.mdy ?? ''),
      );
    const isPostedFirst = second !== undefined && earlierIn(second, first) && !earlierIn(first, second);
    add(columns, 'date', isPostedFirst ? second : first);
    if (second !== undefined) add(columns, 'postedDate', isPostedFirst ? first : second);
  }
  if (!hasHeader) {
    const [code] = free((cell) => ACCOUNT_CODE.test(cell));
    if (code) Object.assign(columns, { accountType: [code], accountNumber: [code - 1] });
    for (const at of free((cell) => MASKED_CARD.test(cell))) {
      if (new Set(cellsAt[at]).size <= 5 && !mostly(cellsAt[at] ?? [], isAmount)) add(columns, 'card', at);
    }
    // Credit unions start each row with its account. Unlike a reference, it repeats.
    const [leading = []] = cellsAt;
    const repeats = new Set(leading).size * 2 <= leading.length;
    if (!code && repeats && columns.date?.[0] === 1 && free((cell) => LEADING_ACCOUNT.test(cell)).includes(0))
      add(columns, 'accountNumber', 0);
    for (const at of free(isStatus)) add(columns, 'status', at);
    for (const at of free((cell) => CURRENCY.test(cell))) add(columns, 'currency', at);
    for (const at of free((cell) => UNNAMED_TYPE.test(cell))) add(columns, 'type', at);
  }
  const isUnnamed = !MONEY.some((role) => columns[role]);
  const isSideUnnamed = isUnnamed || !(columns.out ?? columns.in);
  if (isUnnamed) Object.assign(columns, guessMoneyColumns(cellsAt, Object.values(columns).flat()));
  else Object.assign(columns, guessOtherSide(cellsAt, columns));
  if (!columns.description && !columns.memo && !columns.party) {
    const texts = free(
      (cell) => /\p{L}{2}/u.test(cell) && !isAmount(cell) && !readDate(cell) && !CURRENCY.test(cell),
    );
    const varied = texts.filter((at) => new Set(cellsAt[at]).size > 1);
    const sizeOf = (at: number): number => cellsAt[at]?.join('').length ?? 0;
    const longest = texts.sort((a, b) => sizeOf(b) - sizeOf(a)).slice(0, 1);
    if (texts.length > 0)
      columns.description = [...(columns.note ?? []), ...(varied.length > 0 ? varied : longest)];
  }
  return isSideUnnamed && columns.out !== undefined;
}

/** Where the transactions of a table start, and what each column holds. */
export function shapeOf({ lines, separator }: Table): Shape {
  const headerAt = headerIndex(lines);
  const header = lines[headerAt]?.cells;
  const body = lines.slice((header ? headerAt : summaryIndex(lines)) + 1);
  const top = body.slice(0, SAMPLE_ROWS).map(({ cells }) => cells);
  const found = top.filter((cells) => looksLikeTransaction(cells) && !isTotalsLine(cells[0] ?? ''));
  // Under a header, rows that cannot be read are refused one by one, with their line.
  const sample = found.length > 0 || !header ? found : top;
  if (sample.length === 0) throw noTransactions();
  const [width = 0] = byFrequency(sample.map((cells) => cells.length).sort((a, b) => a - b));
  const layout = layoutFor(header, sample.find((cells) => cells.length === width) ?? []);
  if (layout.columns)
    return { separator, layout, columns: layout.columns, isOrderAssumed: false, body, width };

  const widest = Math.max(header?.length ?? 0, ...sample.map((cells) => cells.length));
  const cellsAt = Array.from({ length: widest }, (_, at) => sample.map((cells) => cells[at] ?? ''));
  const columns = header ? namedColumns(header, cellsAt) : {};
  // Cells past the header's end were pushed there by a stray separator.
  const columnCount = header ? Math.max(header.length, width) : widest;
  const isOrderAssumed = addGuesses(columns, cellsAt.slice(0, columnCount), header !== undefined);
  if (!MONEY.some((role) => columns[role])) throw missingColumn('amount');
  if (!TEXT.some((role) => columns[role])) throw missingColumn('description');
  const isFilled = (at: number): boolean => cellsAt[at]?.some(Boolean) ?? false;
  // A signed amount says it all, unless both sides are given too.
  if (columns.amount?.some(isFilled) && !(columns.out?.some(isFilled) && columns.in?.some(isFilled))) {
    columns.out = columns.in = undefined;
  } else if (columns.out ?? columns.in) columns.amount = undefined;
  if (layout.holders) Object.assign(columns, { card: columns.accountNumber, accountNumber: undefined });
  if (layout.wallet) {
    const otherEnd = columns.accountNumber ?? columns.accountName;
    Object.assign(columns, { otherEnd, accountNumber: undefined, accountName: undefined });
  }
  return { separator, header, layout, columns, isOrderAssumed, body, width };
}
