import { addDays } from '@savings-rate/domain/common/calendar';
import type { DateReadings } from '../dates';
import { cellAt, type Columns } from './headers';
import type { CsvRow } from './csvRows';

const HOLD_DAYS = 5;

/** Where every older row has a balance, the newest rows that have none are pending. */
export function withUnpostedRows(rows: CsvRow[], columns: Columns, order: keyof DateReadings): CsvRow[] {
  const dayOf = ({ date, postedDate }: CsvRow): string => (postedDate ?? date)?.[order] ?? '';
  const blank = rows.filter(({ cells, pending }) => !pending && !cellAt(cells, columns.balance));
  if (blank.length === 0 || blank.length === rows.length) return rows;
  const first = rows.findIndex(({ balance }) => balance !== undefined);
  const last = rows.findLastIndex(({ balance }) => balance !== undefined);
  const posted = rows.slice(first, last + 1);
  const newest = posted.map(dayOf).sort().at(-1);
  const isBlank = new Set(blank);
  if (!newest || posted.some((row) => isBlank.has(row))) return rows;
  // A hold keeps the day of its purchase, so it can be a little older than the newest posted row.
  const isAtNewEnd = (at: number): boolean => dayOf(rows[at < first ? first : last] as CsvRow) === newest;
  const since = addDays(newest, -HOLD_DAYS);
  return rows.map((row, at) =>
    isBlank.has(row) && dayOf(row) >= (isAtNewEnd(at) && posted.length > 1 ? since : newest)
      ? { ...row, pending: true }
      : row,
  );
}
