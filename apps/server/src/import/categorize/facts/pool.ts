import { addToGroup } from '@savings-rate/domain/common/grouping';
import type { WordedRow } from '../rules/wording';

/** Keeps the work linear when thousands of rows share a day and an amount. */
const MOST_CANDIDATES = 24;

export type Fits = (row: WordedRow, other: WordedRow) => boolean;
/** Takes out of the pool the first row that fits, trying the days after the given row's in their order. */
export type Take = (row: WordedRow, daysAfter: readonly number[], fits: Fits) => WordedRow | undefined;

/** Rows that can each be matched once, with a row of the same size or of whatever `keyOf` gives. */
export function poolOf(rows: readonly WordedRow[], keyOf = (row: WordedRow): number => row.size): Take {
  const pool = new Map<number, Map<number, WordedRow[]>>();
  for (const row of rows) {
    const byDay = pool.get(keyOf(row)) ?? new Map<number, WordedRow[]>();
    pool.set(keyOf(row), byDay);
    addToGroup(byDay, row.day, row);
  }
  return (row, daysAfter, fits) => {
    const byDay = pool.get(keyOf(row));
    for (const days of byDay ? daysAfter : []) {
      const others = byDay?.get(row.day + days);
      const at = others?.slice(0, MOST_CANDIDATES).findIndex((other) => fits(row, other)) ?? -1;
      if (at >= 0) return others?.splice(at, 1)[0];
    }
    return undefined;
  };
}

export const range = (from: number, to: number): number[] =>
  Array.from({ length: to - from + 1 }, (_, index) => from + index);
