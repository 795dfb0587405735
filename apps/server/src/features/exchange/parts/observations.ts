import { RATE_SCALE, type RateTable, type ReferenceRate } from '@savings-rate/domain/exchange';
import { dayField } from '@savings-rate/domain/records/fields';
import { z } from 'zod';

/** Far wider than the dollars have ever been apart: a value outside it is a mistake in the source. */
const PLAUSIBLE_RATE = z.coerce.number().min(0.5).max(3);

const observationsSchema = z.object({
  observations: z.array(
    z.object({
      d: dayField,
      FXUSDCAD: z.object({ v: z.union([z.literal(''), z.null(), PLAUSIBLE_RATE]).optional() }).nullish(),
    }),
  ),
});

/** Reads the Bank of Canada's observations format. A day without a value is left out. */
export function ratesIn(json: string): ReferenceRate[] {
  const result = observationsSchema.safeParse(JSON.parse(json));
  if (!result.success) {
    throw new Error(`“${result.error.issues[0]?.path.join('.')}” is not as in Bank of Canada observations`);
  }
  return result.data.observations.flatMap(({ d: day, FXUSDCAD: series }): ReferenceRate[] =>
    series?.v ? [[day, Math.round(series.v * RATE_SCALE)]] : [],
  );
}

/** Where both have a day, the newer word wins. */
export function mergeRates(known: RateTable, fresh: RateTable): RateTable {
  return [...new Map([...known, ...fresh])].sort(([a], [b]) => a.localeCompare(b));
}
