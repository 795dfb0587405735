import { isAbsurd } from '@savings-rate/domain/rate/totals';

/** A calm half-year should look calm. */
const LEAST_SPAN_POINTS = 10;
/** The room left at an edge for an extreme month, as a share of the others' span. */
const EDGE_ROOM = 0.3;

export interface TrendScale {
  /** From 0 at the top to 1 at the bottom. */
  depthOf(rate: number): number;
  /** Which way a month is off the scale, if it is. */
  overflowOf(rate: number): 'above' | 'below' | undefined;
}

/** A scale that holds zero, and that a month past ±100% does not flatten. */
export function trendScale(rates: readonly number[]): TrendScale {
  const usual = rates.filter((rate) => !isAbsurd(rate));
  const low = Math.min(0, ...usual);
  const high = Math.max(0, low + LEAST_SPAN_POINTS, ...usual);
  const room = (high - low) * EDGE_ROOM;
  const top = Math.min(high + room, Math.max(high, ...rates));
  const bottom = Math.max(low - room, Math.min(low, ...rates));
  return {
    depthOf: (rate) => Math.min(1, Math.max(0, (top - rate) / (top - bottom))),
    overflowOf: (rate) => (rate > top ? 'above' : rate < bottom ? 'below' : undefined),
  };
}
