import { addDays, daysBetween, type Day } from './calendar';
import type { DayRange } from '../records/banking';

/** The union of ranges, oldest first. */
export function mergeCoverage(ranges: readonly DayRange[]): DayRange[] {
  const merged: DayRange[] = [];
  for (const range of [...ranges].sort((a, b) => a.from.localeCompare(b.from))) {
    const last = merged.at(-1);
    if (!last || daysBetween(last.to, range.from) > 1) merged.push({ from: range.from, to: range.to });
    else if (range.to > last.to) last.to = range.to;
  }
  return merged;
}

export function covers(coverage: readonly DayRange[], day: Day): boolean {
  return coverage.some(({ from, to }) => from <= day && day <= to);
}

/** The parts of a period for which there is no data. */
export function gapsIn(coverage: readonly DayRange[], period: DayRange): DayRange[] {
  const gaps: DayRange[] = [];
  let from = period.from;
  for (const range of coverage) {
    if (range.to < from || range.from > period.to) continue;
    if (range.from > from) gaps.push({ from, to: addDays(range.from, -1) });
    if (range.to >= period.to) return gaps;
    from = addDays(range.to, 1);
  }
  return from <= period.to ? [...gaps, { from, to: period.to }] : gaps;
}
