import type { Day } from './calendar';
import { roundedRatio, type Cents } from './money';

/** Canadian dollars for one US dollar on a day, in ten-thousandths: 1.4389 is 14389. */
export type ReferenceRate = readonly [day: Day, cadPerUsd: number];
/** Oldest first. */
export type RateTable = readonly ReferenceRate[];

export const RATE_SCALE = 10_000;

/** Bank of Canada daily rates: a new server's last known rates. */
// prettier-ignore
export const STARTING_RATES: RateTable = [
  ['2024-12-31', 14389], ['2025-01-31', 14484], ['2025-02-28', 14438], ['2025-03-31', 14376],
  ['2025-04-30', 13812], ['2025-05-30', 13758], ['2025-06-30', 13643], ['2025-07-31', 13844],
  ['2025-08-29', 13742], ['2025-09-29', 13921], ['2025-10-31', 14018], ['2025-11-28', 13979],
  ['2025-12-31', 13706], ['2026-01-30', 13562], ['2026-02-27', 13642], ['2026-03-31', 13939],
  ['2026-04-30', 13624], ['2026-05-29', 13798], ['2026-06-30', 14210], ['2026-07-31', 14029],
  ['2026-08-31', 13866], ['2026-09-29', 14188], ['2026-10-30', 13960], ['2026-11-25', 14219],
];

/** The last rate on or before a day; before the table starts, its first rate. */
export function rateOn(rates: RateTable, day: Day): ReferenceRate | undefined {
  let low = 0;
  let high = rates.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if ((rates[middle]?.[0] ?? '') <= day) low = middle;
    else high = middle - 1;
  }
  return rates[low];
}

/** Converts to the cent at the day's rate. Null when there is no rate: nothing is ever taken at par. */
export function convert(cents: Cents, from: string, to: string, day: Day, rates: RateTable): Cents | null {
  if (from === to) return cents;
  const cadPerUsd = rateOn(rates, day)?.[1];
  if (cadPerUsd === undefined) return null;
  if (from === 'USD' && to === 'CAD') return roundedRatio(cents * cadPerUsd, RATE_SCALE);
  if (from === 'CAD' && to === 'USD') return roundedRatio(cents * RATE_SCALE, cadPerUsd);
  return null;
}

interface Priced {
  date: Day;
  currency: string;
  exchange?: { currency: string; rate: number };
}

/** Converts a row's amount, or a part of it. A rate that the bank gave for the row wins over the day's. */
export function convertRow(cents: Cents, row: Priced, to: string, rates: RateTable): Cents | null {
  const { date, currency, exchange } = row;
  if (!exchange || currency === to) return convert(cents, currency, to, date, rates);
  const billed = Math.sign(cents) * Math.round(Math.abs(cents) * exchange.rate) || 0;
  return convert(billed, exchange.currency, to, date, rates);
}

/** The currency that the day's rate converts a row from, if it takes that rate to reach `to`. */
export function convertedFrom({ currency, exchange }: Priced, to: string): string | undefined {
  const from = exchange?.currency ?? currency;
  return currency === to || from === to ? undefined : from;
}
