import { isDay } from '@savings-rate/domain/common/calendar';
import { RATE_SCALE, type RateTable, type ReferenceRate } from '@savings-rate/domain/common/exchange';
import { z } from 'zod';

const NOT_A_RATE = 'is not a number from 0.5 to 3';
/** Far wider than the dollars have ever been apart: a value outside it is a mistake in the source. */
const PLAUSIBLE_RATE = z
  .union([z.string(), z.number()], NOT_A_RATE)
  .transform(Number)
  .pipe(z.number(NOT_A_RATE).min(0.5, NOT_A_RATE).max(3, NOT_A_RATE));

const observationSchema = z.object({
  d: z.string().refine(isDay, 'is not a day written as 2026-03-12'),
  FXUSDCAD: z.object({ v: z.preprocess((v) => (v === '' ? null : v), PLAUSIBLE_RATE.nullish()) }).nullish(),
});

const sourceSchema = z.object({
  observations: z
    .array(observationSchema, 'is not a list of Bank of Canada observations')
    .refine((days) => days.length === 0 || days.some((day) => day.FXUSDCAD), 'has no FXUSDCAD series'),
});

/** Reads the Bank of Canada's observations format. A day without a value is left out. */
export function ratesIn(json: string): ReferenceRate[] {
  const result = sourceSchema.safeParse(JSON.parse(json));
  if (!result.success) {
    const [issue] = result.error.issues;
    throw new Error(`“${issue?.path.join('.')}” ${issue?.message}`);
  }
  return result.data.observations.flatMap(({ d: day, FXUSDCAD: series }): ReferenceRate[] =>
    series?.v ? [[day, Math.round(series.v * RATE_SCALE)]] : [],
  );
}

/** Where both have a day, the newer word wins. */
export function mergeRates(known: RateTable, fresh: RateTable): RateTable {
  return [...new Map([...known, ...fresh])].sort(([a], [b]) => a.localeCompare(b));
}
