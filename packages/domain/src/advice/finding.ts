import { firstDayOf, lastDayOf, monthOf, type Day } from '../common/calendar';
import { CATEGORIES, type CategoryId } from '../transactions/categories';
import { formatterFor, type Formatter } from '../common/format';
import type { Ledger } from '../ledger/ledger';
import type { Cents } from '../common/money';
import { pointsOf } from '../rate/totals';
import { periodsOf, type Periods } from './periods';

/** Stands in a text for a payee or a goal, so that the text itself holds nothing but aggregates. */
export const NAME_SLOT = '{name}';

/** Something true that a card could say, in the user's language. */
export interface Finding {
  title: string;
  body: string;
  /** How much money it is about. The largest is told first. */
  effectCents: Cents;
  metricRef?: string;
  /** What goes in the name slot. */
  name?: string;
}

/** What a rule looks at, and the words that all rules share. */
export interface Scene extends Periods {
  ledger: Ledger;
  today: Day;
  format: Formatter;
  /** "in the last 30 days" */
  when: string;
  say(english: string, french: string): string;
  dollars(cents: Cents): string;
  category(id: CategoryId): string;
  /** "2.0 points" */
  points(value: number): string;
  /** A sentence on an amount in points, with a leading space; empty where points would mean nothing. */
  effect(cents: Cents, sentence: (points: string) => string): string;
}

export type AdviceRule = (scene: Scene) => Finding | undefined;

export function sceneOf(ledger: Ledger, today: Day): Scene {
  const { locale, homeCurrency } = ledger.profile;
  const format = formatterFor(locale, homeCurrency);
  const periods = periodsOf(ledger, today);
  const { from, to } = periods.recent;
  const say = (english: string, french: string): string => (locale === 'en' ? english : french);
  const points = (value: number): string =>
    `${format.number(value, 1)}\u00a0${say('points', value < 2 ? 'point' : 'points')}`;

  function when(): string {
    if (to === today) return say('in the last 30 days', 'ces 30 derniers jours');
    const month = monthOf(to);
    if (from === firstDayOf(month) && to === lastDayOf(month))
      return `${say('in', 'en')} ${format.month(month)}`;
    const [first, last] = [format.day(from), format.day(to)];
    return say(`between ${first} and ${last}`, `du ${first} au ${last}`);
  }

  return {
    ...periods,
    ledger,
    today,
    format,
    when: when(),
    say,
    dollars: (cents) => format.money(cents, { whole: true }),
    category: (id) => CATEGORIES[id].name[locale],
    points,
    effect(cents, sentence) {
      const value = periods.usual ? pointsOf(cents, periods.usual.incomeCents) : 0;
      return value > 0 ? ` ${sentence(points(value))}` : '';
    },
  };
}

export function largest<Item>(items: readonly Item[], sizeOf: (item: Item) => number): Item | undefined {
  return items.reduce<Item | undefined>(
    (best, item) => (best === undefined || sizeOf(item) > sizeOf(best) ? item : best),
    undefined,
  );
}
