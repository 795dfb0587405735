import {
  addMonths,
  dayInMonth,
  daysInMonth,
  type Day,
  type Month,
} from '@savings-rate/domain/common/calendar';
import { sumOf, type Cents } from '@savings-rate/domain/common/money';
import { Dice } from './dice';
import type { SampleHousehold, SampleAccountType, Spread } from './household';

/** Something that happens to an account. Its amount is positive for money out. */
export interface SampleRow {
  key: string;
  account: SampleAccountType;
  date: Day;
  amountCents: Cents;
  description: string;
  /** Set on a card purchase, which is pending for this amount at first. */
  holdCents?: Cents;
}

/** The month's larger purchases are sized so that the household keeps about this much, in thousandths. */
const KEPT_PER_MILLE: Spread = [105, 245];
const SMALLEST_TREAT_CENTS = 6000;
const LARGEST_TREAT_CENTS = 65_000;
const TIP = 1.18;
export const COFFEE_DOLLARS: Spread = [4, 9];

class SampleMonth {
  readonly rows: SampleRow[] = [];

  constructor(
    private readonly month: Month,
    readonly dice: Dice,
  ) {}

  add(account: SampleAccountType, day: number, amountCents: Cents, text: string, holdCents?: Cents): void {
    const key = `${this.month}-${this.rows.length}`;
    const date = dayInMonth(this.month, day);
    const description = this.dice.withReference(text);
    this.rows.push({ key, account, date, amountCents, description, holdCents });
  }

  buy(day: number, amountCents: Cents, text: string, isTipped = false): void {
    this.add('credit', day, amountCents, text, isTipped ? Math.round(amountCents / TIP) : amountCents);
  }
}

function earningAndSpending(household: SampleHousehold, month: Month): SampleMonth {
  const dice = new Dice(`${household.currency} ${month}`);
  const sample = new SampleMonth(month, dice);
  const days = daysInMonth(month);

  for (const { day, dollars, text } of household.pay) sample.add('checking', day, -dice.cents(dollars), text);
  const friend = household.fromFriends[Number(month.slice(5)) % household.fromFriends.length] ?? '';
  sample.add('checking', dice.between([2, 5]), -500 * dice.between([24, 48]), friend);
  sample.add('savings', days, -dice.cents([14, 22]), household.interestText);
  const incomeCents = -sumOf(sample.rows, (row) => row.amountCents);

  for (const { day, dollars, text } of household.bills)
    sample.add('checking', day, dice.cents(dollars), text);
  for (const { day, dollars, text } of household.subscriptions) sample.buy(day, dice.cents(dollars), text);
  // Never more than two days apart, so that something is always pending.
  for (let day = 1; day <= days; day += dice.between([1, 2])) {
    sample.buy(day, dice.cents(COFFEE_DOLLARS), household.cafe);
  }
  for (const { merchants, timesAMonth, dollars, isTipped } of household.habits) {
    const times = dice.between(timesAMonth);
    for (let time = 0; time < times; time += 1) {
      const day = 1 + Math.floor((time * days + dice.between([0, days - 1])) / times);
      sample.buy(day, dice.cents(dollars), dice.pick(merchants), isTipped);
    }
  }
  sample.buy(dice.between([6, 10]), dice.cents([85, 150]), household.refundingShop);
  sample.add('credit', dice.between([14, 20]), -dice.cents([22, 64]), household.refundingShop);

  const keptCents = -sumOf(sample.rows, (row) => row.amountCents);
  const spareCents = keptCents - Math.round((incomeCents * dice.between(KEPT_PER_MILLE)) / 1000);
  const firstCents = Math.round((spareCents * dice.between([55, 70])) / 100);
  const treats = spareCents > LARGEST_TREAT_CENTS ? [firstCents, spareCents - firstCents] : [spareCents];
  for (const cents of treats) {
    if (cents >= SMALLEST_TREAT_CENTS)
      sample.buy(dice.between([15, days]), cents, dice.pick(household.treats));
  }
  return sample;
}

/** What went on the card in the month before, and is paid off in this one. */
export function cardBillDueIn(household: SampleHousehold, month: Month): Cents {
  const { rows } = earningAndSpending(household, addMonths(month, -1));
  return sumOf(rows, (row) => (row.account === 'credit' ? row.amountCents : 0));
}

/** A whole month of a household's money. It depends on the month alone, so the past never changes. */
export function sampleRowsOf(household: SampleHousehold, month: Month): SampleRow[] {
  const sample = earningAndSpending(household, month);
  const { saving, cardPayment } = household;
  const savedCents = sample.dice.cents(saving.dollars);
  sample.add('checking', 16, savedCents, saving.fromText);
  sample.add('savings', 16, -savedCents, saving.toText);
  const billCents = cardBillDueIn(household, month);
  sample.add('checking', 24, billCents, cardPayment.fromText);
  sample.add('credit', 24, -billCents, cardPayment.toText);
  return sample.rows;
}
