import { isAmount } from '../amounts';
import { readDate } from '../dates';
import { badColumns } from '../refusals';
import { TEXT, type Shape } from './columns';
import type { Line } from './table';
import { isTotalsLine } from '../wording';

const SOME_DATE = /\d[-/]\d\d?[-/]\d/;
const SOME_CENTS = /\d[.,]\d\d(?![\d/-])/;

/** Whether a line that has no date is a title, a note or a total, and not a damaged transaction. */
export function isAside(
  cells: readonly string[],
  moneyColumns: readonly number[],
  { isAtTop, isAtEnd }: { isAtTop: boolean; isAtEnd: boolean },
): boolean {
  const filled = cells.filter(Boolean);
  const text = filled.join(' ');
  if (SOME_DATE.test(text) && SOME_CENTS.test(text)) return isTotalsLine(filled[0] ?? '');
  if (filled.some(isTotalsLine) || (isAtEnd && filled.every(isAmount))) return true;
  // Export details above a table that has no header: "Rows, 12".
  if (isAtTop && filled.length <= 2 && !SOME_CENTS.test(text)) return true;
  return !moneyColumns.some((at) => isAmount(cells[at] ?? ''));
}

/** Puts a description back together where a separator inside it was not quoted. */
export function mended({ number, cells }: Line, { columns, width, header, separator }: Shape): string[] {
  const extra = cells.length - width;
  if (extra <= 0 || cells.length <= (header?.length ?? 0)) return cells;
  const [at = width] = columns.description ?? [];
  const pieces = cells.slice(at, at + extra + 1);
  const isText = (cell: string): boolean => cell !== '' && !isAmount(cell) && !readDate(cell);
  const isFollowedByText = TEXT.some((role) => columns[role]?.includes(at + 1));
  const hasMore = cells.slice(width).some(Boolean);
  const sums = [columns.amount, columns.out, columns.in].flatMap((own = []) =>
    own.filter((column) => column > at).map((column) => cells[column] ?? ''),
  );
  // With its amount in place, the row may only have a note or a subtotal typed after it.
  if (hasMore && sums.some(isAmount) && !sums.some(isText)) throw badColumns(number);
  if (pieces.slice(1).every(isText) && (hasMore || !isFollowedByText)) {
    return cells.toSpliced(at, extra + 1, pieces.join(`${separator} `));
  }
  // An unquoted 1,234.50 falls into two cells, and "Shop, 12" puts a number where an amount belongs.
  const isAmountSplit = cells.some(
    (cell, index) => /^\d{3}\.\d\d$/.test(cell) && /^\W*\d{1,3}$/.test(cells[index - 1] ?? ''),
  );
  if (hasMore || isAmountSplit || /^\d+$/.test(pieces[1] ?? '')) throw badColumns(number);
  return cells;
}
