import { addDays, addMonths, monthOf, type Day, type Month } from '@savings-rate/domain/common/calendar';
import { sumOf, type Cents } from '@savings-rate/domain/common/money';
import type { ProviderRow } from '../provider';
import { SAMPLE_BANKS, type SampleBankId } from './banks';
import type { Simulation } from '@savings-rate/domain/linking/page';
import { Dice } from './dice';
import type { SampleAccountType } from './household';
import { cardBillDueIn, COFFEE_DOLLARS, sampleRowsOf, type SampleRow } from './month';

const DAYS_PENDING = 2;

/** One user's login at a sample bank. */
export interface SampleItem {
  itemId: string;
  bankId: SampleBankId;
  firstMonth: Month;
  isExpired: boolean;
  simulated: { simulation: Simulation; day: Day }[];
}

/** A point in an item's life: a day, and how many of its simulations have happened. */
export interface Moment {
  day: Day;
  simulations: number;
}

/** A coffee that has posted, and a larger purchase that is pending. */
function newActivity({ bankId }: SampleItem, index: number, date: Day): SampleRow[] {
  const { cafe, refundingShop } = SAMPLE_BANKS[bankId];
  const dice = new Dice(`activity ${index}`);
  const cents = dice.cents([120, 190]);
  const onCard = { account: 'credit', date } as const;
  return [
    { ...onCard, key: `coffee-${index}`, amountCents: dice.cents(COFFEE_DOLLARS), description: cafe },
    { ...onCard, key: `shop-${index}`, amountCents: cents, holdCents: cents, description: refundingShop },
  ];
}

export function accountIdOf({ itemId }: SampleItem, type: SampleAccountType): string {
  return `${itemId}-${type}`;
}

/** All that the bank shows at a moment, oldest first. */
export function rowsAt(item: SampleItem, moment: Moment): ProviderRow[] {
  const household = SAMPLE_BANKS[item.bankId];
  const simulated = item.simulated.slice(0, moment.simulations);

  function rowOf({ key, account, holdCents, ...sample }: SampleRow, later: typeof simulated): ProviderRow {
    const id = `${item.itemId}-${key}`;
    const row = { ...sample, id, accountId: accountIdOf(item, account), currency: household.currency };
    if (holdCents === undefined) return { ...row, pendingId: null };
    const usualDay = addDays(sample.date, DAYS_PENDING);
    const hurried = later.find(({ simulation, day }) => simulation === 'posting' && day >= sample.date);
    const postedDate = hurried && hurried.day < usualDay ? hurried.day : usualDay;
    const pendingId = `${id}-hold`;
    if (postedDate <= moment.day) return { ...row, postedDate, pendingId };
    return { ...row, id: pendingId, amountCents: holdCents, pending: true, pendingId: null };
  }

  const rows: ProviderRow[] = [];
  for (let month = item.firstMonth; month <= monthOf(moment.day); month = addMonths(month, 1)) {
    for (const sample of sampleRowsOf(household, month)) {
      if (sample.date <= moment.day) rows.push(rowOf(sample, simulated));
    }
  }
  simulated.forEach(({ simulation, day }, index) => {
    if (simulation !== 'activity') return;
    rows.push(...newActivity(item, index, day).map((sample) => rowOf(sample, simulated.slice(index))));
  });
  return rows.sort((a, b) => a.date.localeCompare(b.date));
}

export function balanceOf(item: SampleItem, type: SampleAccountType, rows: readonly ProviderRow[]): Cents {
  const household = SAMPLE_BANKS[item.bankId];
  const openingCents =
    type === 'credit' ? -cardBillDueIn(household, item.firstMonth) : 100 * household.openingDollars[type];
  const accountId = accountIdOf(item, type);
  return (
    openingCents - sumOf(rows, (row) => (row.accountId === accountId && !row.pending ? row.amountCents : 0))
  );
}
