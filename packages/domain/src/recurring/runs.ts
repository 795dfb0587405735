import { dayNumber } from '../common/calendar';
import type { Cadence } from '../records/alerts';
import { areSteady, chargesBetween, type Charge } from './charges';
import { dayAfter } from './schedule';

/** Charges that follow one another at a cadence, oldest first. Never empty. */
export type Run = Charge[];

export const FEWEST_CHARGES = 3;
const DAY_TOLERANCE = 3;
const MEAN_DAYS: Readonly<Record<Cadence, number>> = { weekly: 7, monthly: 30, yearly: 365 };
/** Once a fixed price is established, a charge on its day may still differ by this much: prices go up. */
const LARGEST_PRICE_CHANGE = 0.5;
/** A run also outlasts a pause or a missing statement. */
const PERIODS_TO_NEXT = [1, 2, 3];
/** Enough to hold a leap year's February 29. */
const DATES_THAT_SET_THE_DAY = 4;

export const firstOf = (run: Run): Charge => run[0] as Charge;
export const lastOf = (run: Run): Charge => run[run.length - 1] as Charge;

export function nextDateOf(run: Run, cadence: Cadence, periods?: number): string {
  const dates = run.slice(-DATES_THAT_SET_THE_DAY).map(({ transaction }) => transaction.date);
  return dayAfter(dates, cadence, periods);
}

function dueDayOf(run: Run, cadence: Cadence, periods = 1): number {
  return cadence === 'weekly' ? lastOf(run).day + 7 * periods : dayNumber(nextDateOf(run, cadence, periods));
}

type Fits = (charge: Charge) => boolean;

/** Of the fitting charges on the run's next day, the nearest in price, then in date. */
function nextCharge(
  run: Run,
  cadence: Cadence,
  pool: readonly Charge[],
  fits: Fits,
  periods?: number,
): Charge | undefined {
  const due = dueDayOf(run, cadence, periods);
  const { cents } = lastOf(run);
  let nearest: Charge | undefined;
  let least = Infinity;
  for (const charge of chargesBetween(pool, due - DAY_TOLERANCE, due + DAY_TOLERANCE)) {
    const distance = Math.abs(charge.cents - cents) * (DAY_TOLERANCE + 1) + Math.abs(charge.day - due);
    if (distance >= least || !fits(charge)) continue;
    nearest = charge;
    least = distance;
  }
  return nearest;
}

function keepsPrice(run: Run, { cents }: Charge): boolean {
  const [last, before] = [lastOf(run), run[run.length - 2]];
  return areSteady(before ? [before.cents, last.cents, cents] : [last.cents, cents]);
}

/** Whether a charge of a like price follows about a period later. It spares most charges the calendar's arithmetic. */
function mayBeFollowed(pool: readonly Charge[], { day, cents }: Charge, cadence: Cadence): boolean {
  const [due, slack] = [day + MEAN_DAYS[cadence], DAY_TOLERANCE + 2];
  return chargesBetween(pool, due - slack, due + slack).some((next) => areSteady([cents, next.cents]));
}

/** The rule itself: three or more charges on the cadence, each three in a row within 10% of their average. */
export function findRuns(pool: readonly Charge[], cadence: Cadence): Run[] {
  const runs: Run[] = [];
  const taken = new Set<Charge>();
  for (const start of pool) {
    if (taken.has(start) || !mayBeFollowed(pool, start, cadence)) continue;
    const run: Run = [];
    const fits: Fits = (charge) => !taken.has(charge) && keepsPrice(run, charge);
    for (let next: Charge | undefined = start; next; next = nextCharge(run, cadence, pool, fits)) {
      run.push(next);
    }
    if (run.length < FEWEST_CHARGES) continue;
    runs.push(run);
    for (const charge of run) taken.add(charge);
  }
  return runs;
}

/** Most charges cost just what the one before did. */
export function hasFixedPrice(run: Run): boolean {
  const repeats = run.filter(({ cents }, index) => cents === run[index - 1]?.cents);
  return repeats.length * 2 >= run.length - 1;
}

/** Most charges come within a day of the calendar's date, which chance and a two-week rhythm do not. */
export function keepsToCalendar(run: Run, cadence: Cadence): boolean {
  const punctual = run.slice(1).filter(({ day }, index) => {
    return Math.abs(day - dueDayOf([run[index] as Charge], cadence)) <= 1;
  });
  return punctual.length * 2 > run.length - 1;
}

/** Carries runs across a change of price or a gap, into loose charges or into the run that came after. */
export function extendRuns(runs: readonly Run[], loose: readonly Charge[], cadence: Cadence): Run[] {
  const open = new Map<Charge, Run>(loose.map((charge) => [charge, [charge]]));
  for (const run of runs) open.set(firstOf(run), run);
  const byDay = (a: Charge, b: Charge): number => a.day - b.day;
  const pool = [...open.keys()].sort(byDay);
  const heads = runs.map(firstOf).sort(byDay);

  function sequelOf(run: Run): Charge | undefined {
    const last = lastOf(run);
    const isFixed = hasFixedPrice(run.slice(-FEWEST_CHARGES));
    // A bill may swing by any amount, but a weekly amount that varies freely is shopping.
    const mayChange = cadence !== 'weekly' || isFixed;
    const largestChange = isFixed ? last.cents * LARGEST_PRICE_CHANGE : Infinity;
    const isSteady: Fits = (charge) => open.has(charge) && keepsPrice(run, charge);
    const isRepriced: Fits = (charge) =>
      open.has(charge) && Math.abs(charge.cents - last.cents) <= largestChange;
    for (const periods of PERIODS_TO_NEXT) {
      const fits = periods === 1 && mayChange ? isRepriced : isSteady;
      const next = nextCharge(run, cadence, pool, fits, periods);
      if (next) return next;
    }
    return chargesBetween(heads, last.day + DAY_TOLERANCE + 1, Infinity).find(isSteady);
  }

  const extended: Run[] = [];
  for (const head of heads) {
    if (!open.has(head)) continue;
    const run: Run = [];
    for (let next: Charge | undefined = head; next; next = sequelOf(run)) {
      run.push(...(open.get(next) as Run));
      open.delete(next);
    }
    extended.push(run);
  }
  return extended;
}
