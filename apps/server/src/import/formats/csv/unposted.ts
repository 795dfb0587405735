import { addDays } from '@savings-rate/domain/common/calendar';
import type { DateReadings } from '../dates';
import { cellAt, type Columns } from './headers';
import type { CsvRow } from './entries';

const HOLD_DAYS = 5;

/** Where every older row has a balance, the newest rows that have none are pending. */
export function withUnpostedRows(entries: CsvRow[], columns: Columns, order: keyof DateReadings): CsvRow[] {
  const dayOf = ({ date, postedDate }: CsvRow): string => (postedDate ?? date)?.[order] ?? '';
  const blank = entries.filter(({ cells, pending }) => !pending && !cellAt(cells, columns.balance));
  if (blank.length === 0 || blank.length === entries.length) return entries;
  const first = entries.findIndex(({ balance }) => balance !== undefined);
  const last = entries.findLastIndex(({ balance }) => balance !== undefined);
  const posted = entries.slice(first, last + 1);
  const newest = posted.map(dayOf).sort().at(-1);
  const isBlank = new Set(blank);
  if (!newest || posted.some((entry) => isBlank.has(entry))) return entries;
  // A hold keeps the day of its purchase, so it can be a little older than the newest posted row.
  const isAtNewEnd = (at: number): boolean => dayOf(entries[at < first ? first : last] as CsvRow) === newest;
  const since = addDays(newest, -HOLD_DAYS);
  return entries.map((entry, at) =>
    isBlank.has(entry) && dayOf(entry) >= (isAtNewEnd(at) && posted.length > 1 ? since : newest)
      ? { ...entry, pending: true }
      : entry,
  );
}
