import type { Cents } from '@savings-rate/domain/money';
import { decimalMarkOf, isAmount, readAmount, type DecimalMark } from '../amounts';
import { readDate, readDateCell, type DateReadings } from '../dates';
import { badAmount, badColumns, badDate, tooManyRows } from '../refusals';
import { MAX_FILE_ROWS } from '../statement';
import type { Shape } from './columns';
import { headerWords } from './headers';
import type { Line } from './table';
import { isBalanceLine, isPending, isTotalsLine, isVoid } from './wording';

/** A transaction's line, before the date order and the sign of a purchase are known. */
export interface Entry {
  line: number;
  cells: string[];
  /** How many times the header has come again above it. */
  section: number;
  /** Absent only on a pending row. */
  date?: DateReadings;
  writtenDate: string;
  postedDate?: DateReadings;
  /** As the file wrote it; from two columns, money in less money out. */
  cents: Cents;
  /** The column that the amount is from. */
  amountAt: number;
  balance?: Cents;
  pending: boolean;
}

const SAMPLE_ROWS = 2000;
const NO_AMOUNT = /^(?:[-–—$ ]*|n\/a|null)$/i;

/** The first of these columns that the row fills. */
export function cellAt(cells: readonly string[], columns: readonly number[] | undefined): string {
  if (columns) for (const at of columns) if (cells[at]) return cells[at];
  return '';
}

function fileDecimalMark({ body, columns }: Shape): DecimalMark | undefined {
  const money = [columns.amount, columns.out, columns.in, columns.balance].flatMap((own) => own ?? []);
  for (const { cells } of body) {
    for (const at of money) {
      const mark = decimalMarkOf(cells[at] ?? '');
      if (mark && isAmount(cells[at] ?? '')) return mark;
    }
  }
  return undefined;
}

/** Banks write a column of money out, or of money in, with either sign. The rarer sign is a reversal. */
function usualSignOf(body: readonly Line[], columns: readonly number[] | undefined): number {
  let lead = 0;
  for (const { cells } of body.slice(0, SAMPLE_ROWS)) {
    lead += Math.sign(readAmount(cellAt(cells, columns), '.') ?? 0);
  }
  return Math.sign(lead);
}

/** Puts a description back together where a separator inside it was not quoted. */
function mended({ number, cells }: Line, { columns, width, header }: Shape, separator: string): string[] {
  const extra = cells.length - width;
  if (extra <= 0 || cells.length <= (header?.length ?? 0)) return cells;
  const [at = width] = columns.description ?? [];
  const pieces = cells.slice(at, at + extra + 1);
  const isText = (cell: string): boolean => cell !== '' && !isAmount(cell) && !readDate(cell);
  const isFollowedByText = [columns.description, columns.note, columns.category, columns.type].some((own) =>
    own?.includes(at + 1),
  );
  const hasMore = cells.slice(width).some(Boolean);
  if (pieces.slice(1).every(isText) && (hasMore || !isFollowedByText)) {
    return cells.toSpliced(at, extra + 1, pieces.join(`${separator} `));
  }
  // An unquoted 1,234.50 falls into two cells.
  const isAmountSplit = cells.some(
    (cell, index) => /^\d{3}\.\d\d$/.test(cell) && /^\W*\d{1,3}$/.test(cells[index - 1] ?? ''),
  );
  if (hasMore || isAmountSplit) throw badColumns(number);
  return cells;
}

/** The transactions of a table. Titles, totals and balances are passed over; any other odd line is refused. */
export function entriesOf(shape: Shape, separator: string): Entry[] {
  const { body, columns, header } = shape;
  const mark = fileDecimalMark(shape);
  const sides = columns.amount
    ? [{ columns: columns.amount, direction: 0, usual: 0 }]
    : [
        { columns: columns.out ?? [], direction: -1, usual: usualSignOf(body, columns.out) },
        { columns: columns.in ?? [], direction: 1, usual: usualSignOf(body, columns.in) },
      ];
  const headerLine = header?.map(headerWords).join();
  const dates = new Map<string, DateReadings | undefined>();
  const dateOf = (written: string): DateReadings | undefined => {
    if (!dates.has(written)) dates.set(written, readDateCell(written));
    return dates.get(written);
  };

  function amountOf(line: number, cells: readonly string[]): { cents: Cents; amountAt: number } | undefined {
    let found: { cents: Cents; amountAt: number } | undefined;
    for (const side of sides) {
      for (const at of side.columns) {
        const text = cells[at] ?? '';
        if (NO_AMOUNT.test(text)) continue;
        const written = readAmount(text, mark);
        if (written === undefined) throw badAmount(line, text);
        const cents = side.direction
          ? side.direction * written * (side.usual || Math.sign(written))
          : written;
        found = { cents: (found?.cents ?? 0) + cents, amountAt: found?.cents ? found.amountAt : at };
        if (cents !== 0) break;
      }
    }
    return found;
  }

  const entries: Entry[] = [];
  let section = 0;
  let lastBalance: Cents | undefined;

  /** Whether a line with no date is no transaction either. */
  function isAside({ cells }: Line, isLast: boolean): boolean {
    if (cells.map(headerWords).join() === headerLine) {
      if (entries.at(-1)?.section === section) section += 1;
      return true;
    }
    if (cells.some(isTotalsLine)) return true;
    const filled = cells.filter(Boolean);
    if (isLast && filled.every(isAmount)) return true;
    // Export details above a table that has no header: "Rows, 12".
    if (entries.length === 0 && filled.length <= 2 && !/\d.*\d[.,]\d\d/.test(filled.join(' '))) return true;
    const hasAmount = sides.some((side) => isAmount(cellAt(cells, side.columns)));
    return (
      !hasAmount &&
      !/\d[-/]\d\d?[-/]\d.*\d[.,]\d\d|\d[.,]\d\d\b.*\d[-/]\d\d?[-/]\d/.test(filled.join(' ').slice(0, 500))
    );
  }

  for (const line of body) {
    const { number } = line;
    const isDated = (cells: readonly string[]): unknown =>
      dateOf(cellAt(cells, columns.date) || cellAt(cells, columns.postedDate));
    if (!isDated(line.cells) && isAside(line, line === body.at(-1))) continue;
    const cells = mended(line, shape, separator);
    const writtenPosted = cellAt(cells, columns.postedDate);
    const writtenDate = cellAt(cells, columns.date) || writtenPosted;
    const [date, postedDate] = [dateOf(writtenDate), dateOf(writtenPosted)];
    const description = cellAt(cells, columns.description);
    const status = cellAt(cells, columns.status);
    const pending =
      isPending(status) ||
      (!postedDate && isPending(writtenPosted)) ||
      (!date && (isPending(writtenDate) || isPending(description)));
    if (!date && !pending) throw badDate(number, writtenDate);
    if (isVoid(status) || isBalanceLine(description)) continue;
    const amount = amountOf(number, cells);
    const balance = readAmount(cellAt(cells, columns.balance), mark);
    if (!amount) {
      // A notice, such as a new interest rate, leaves the balance as it was.
      const isNotice = balance !== undefined && balance === lastBalance;
      if (pending || isNotice || (cells.filter(Boolean).length === 1 && entries.length === 0)) continue;
      throw badAmount(number, '');
    }
    lastBalance = balance;
    const entry = { line: number, cells, section, date, writtenDate, postedDate, balance, pending };
    if (entries.push(Object.assign(entry, amount)) > MAX_FILE_ROWS) throw tooManyRows();
  }
  return entries;
}
