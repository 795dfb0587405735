import type { CategoryId } from '../transactions/categories';
import { addToGroup } from '../common/grouping';
import type { Cents } from '../common/money';
import type { Cadence } from '../records/alerts';
import type { Transaction } from '../records/transaction';
import { areSteady, chargesBetween, chargesOf, type Charge } from './charges';
import {
  extendRuns,
  FEWEST_CHARGES,
  findRuns,
  firstOf,
  hasFixedPrice,
  keepsToCalendar,
  lastOf,
  type Run,
} from './runs';

export interface Series {
  cadence: Cadence;
  run: Run;
}

/** Shortest first, since every fourth charge of a weekly run looks monthly. */
const CADENCES: readonly Cadence[] = ['weekly', 'monthly', 'yearly'];
/** How many days before and after a run the payee's other charges are weighed against it. */
const SURROUNDING_DAYS: Readonly<Record<Cadence, number>> = { weekly: 56, monthly: 92, yearly: 366 };
/** More charges than this in one week make a crowd, in which only an exact price can mark a run. */
const CROWD = 10;
/** Five years of a daily habit. Looking further back would hold up everyone else's requests. */
const MOST_CHARGES = 2000;
const MOST_AT_ONE_PRICE = 4;
/** Habits here fall into a rhythm by chance, so a run must be nearly all that the payee charges. */
const EVERYDAY: ReadonlySet<CategoryId> = new Set(['groceries', 'dining', 'coffee']);
/** Unless it is this long and punctual, as a delivery service's membership is. */
const FEWEST_AMID_A_HABIT = 5;
/** Purchases here often come close in price, so the same goes for any run whose price varies. */
const SHOPS: ReadonlySet<CategoryId> = new Set([...EVERYDAY, 'shopping', 'transport']);

const isNearlyAll = (run: Run, otherCount: number): boolean => otherCount * 10 <= run.length;

function isCrowd(charges: readonly Charge[]): boolean {
  return charges.some(({ day }, index) => (charges[index + CROWD]?.day ?? Infinity) - day < 7);
}

function without(charges: readonly Charge[], runs: readonly Run[]): readonly Charge[] {
  if (runs.length === 0) return charges;
  const inRuns = new Set(runs.flat());
  return charges.filter((charge) => !inRuns.has(charge));
}

/** The charges of one payee that belong to no run yet. */
interface Pool {
  charges: readonly Charge[];
  byPrice: ReadonlyMap<Cents, readonly Charge[]>;
  /** The price groups in which a run can be told. */
  repeated: readonly (readonly Charge[])[];
  crowded: boolean;
}

function poolOf(charges: readonly Charge[]): Pool {
  const byPrice = new Map<Cents, Charge[]>();
  for (const charge of charges) addToGroup(byPrice, charge.cents, charge);
  const repeated = [...byPrice.values()].filter((group) => group.length >= FEWEST_CHARGES && !isCrowd(group));
  return { charges, byPrice, repeated, crowded: isCrowd(charges) };
}

/** Exact prices go first, which keeps two runs with close prices apart. */
function candidatesIn({ charges, byPrice, repeated, crowded }: Pool, cadence: Cadence): Run[] {
  const exact = repeated.flatMap((group) => findRuns(group, cadence));
  if (crowded) return exact;
  const varying = findRuns(without(charges, exact), cadence).filter(
    (run) => !SHOPS.has(lastOf(run).transaction.categoryId) || isNearlyAll(run, charges.length - run.length),
  );
  const runs = [...exact, ...varying];
  if (runs.length === 0) return runs;
  // Amid a payee's ordinary orders, a new price must come twice to continue a run.
  const loose = without(charges, runs);
  const hasOrders = exact.some((run) => chargesBetween(loose, firstOf(run).day, lastOf(run).day).length > 1);
  const sequels = hasOrders ? loose.filter(({ cents }) => (byPrice.get(cents)?.length ?? 0) > 1) : loose;
  return extendRuns(runs, sequels, cadence);
}

/** Keeps the runs that are not chance picks out of a habit, such as a daily coffee or irregular groceries. */
function believable(candidates: readonly Run[], pool: Pool, cadence: Cadence): Run[] {
  function around(run: Run, charges: readonly Charge[]): Charge[] {
    const [own, days] = [new Set(run), SURROUNDING_DAYS[cadence]];
    const near = chargesBetween(charges, firstOf(run).day - days, lastOf(run).day + days);
    return near.filter((charge) => !own.has(charge));
  }
  const isPunctual = (run: Run): boolean =>
    cadence !== 'weekly' && hasFixedPrice(run) && keepsToCalendar(run, cadence);
  // No order has ever cost the same, and no other price keeps coming back, as a menu's do.
  const hasOwnPrice = (run: Run): boolean => {
    const own = new Set(run);
    const atPrice = pool.byPrice.get(firstOf(run).cents) ?? [];
    const isAlone = atPrice.length >= FEWEST_CHARGES && atPrice.every((charge) => own.has(charge));
    return isAlone && pool.byPrice.size * 2 > pool.charges.length - run.length;
  };
  const inPunctualRuns = new Set(candidates.filter(isPunctual).flat());

  // Few other charges cost the same, unless they are a second run at that price.
  const distinct = candidates.filter((run) => {
    const prices = [...new Set(run.map(({ cents }) => cents))];
    const [low, high] = [Math.min(...prices), Math.max(...prices)];
    const isInRange = ({ cents }: Charge): boolean =>
      areSteady([cents, Math.min(high, Math.max(low, cents))]);
    const alike = hasFixedPrice(run)
      ? prices.flatMap((cents) => around(run, pool.byPrice.get(cents) ?? []))
      : around(run, pool.charges).filter(isInRange);
    const unexplained = alike.filter((charge) => !inPunctualRuns.has(charge));
    return alike.length < run.length * MOST_AT_ONE_PRICE && unexplained.length * 2 <= run.length;
  });
  const inDistinctRuns = new Set(distinct.flat());

  // It is most of what the payee charges, or stands out of other purchases by its price and its day.
  return distinct.filter((run) => {
    const isEveryday = EVERYDAY.has(lastOf(run).transaction.categoryId);
    if (isPunctual(run) && (!isEveryday || run.length >= FEWEST_AMID_A_HABIT)) return true;
    if (cadence === 'monthly' && hasOwnPrice(run)) return true;
    if (pool.crowded) return false;
    const others = around(run, pool.charges);
    if (isEveryday) return isNearlyAll(run, others.length);
    const allowed = hasFixedPrice(run) && cadence !== 'weekly' ? run.length * 2 : run.length / 2;
    return others.filter((charge) => !inDistinctRuns.has(charge)).length <= allowed;
  });
}

/** The series among one payee's charges in one currency. */
export function detectSeries(transactions: readonly Transaction[]): Series[] {
  const found: Series[] = [];
  if (transactions.length < FEWEST_CHARGES) return found;
  let pool = poolOf(chargesOf(transactions).slice(-MOST_CHARGES));
  for (const cadence of CADENCES) {
    const runs = believable(candidatesIn(pool, cadence), pool, cadence);
    found.push(...runs.map((run) => ({ cadence, run })));
    if (runs.length > 0) pool = poolOf(without(pool.charges, runs));
  }
  return found;
}
