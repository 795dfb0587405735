import { addMonths, monthOf, type Day, type Month } from '../common/calendar';
import { capitalize, formatterFor, type Formatter } from '../common/format';
import { roundedRatio, type Cents } from '../common/money';
import type { Ledger } from '../ledger/ledger';
import {
  firstMonthOf,
  isOneMonth,
  lastMonthOf,
  MONTHS_IN_YEAR,
  monthsOf,
  type Period,
} from '../rate/periods';
import { isAbsurd, periodTotals, pointsOf } from '../rate/totals';
import type { AdviceFigure, Selection } from '../records/advice';
import { countedMonth, type Transaction } from '../records/transaction';
import { CATEGORIES, type CategoryId } from '../transactions/categories';
import { sumOfSelection } from './selection';

/** Stands in a text for a payee, an account or a goal, so that the text itself holds nothing but aggregates. */
export const NAME_SLOT = '{name}';

/** Below this, one row keeps its cents, since rounding would hide a price's change. */
const EXACT_BELOW_CENTS = 20_000;

/** Below this share of the usual income, every dollar seems to be worth far more points than it is. */
const LEAN_SHARE = 0.75;

/** What all rules write with, in the user's language. */
export interface Words {
  format: Formatter;
  say(english: string, french: string): string;
  category(id: CategoryId): string;
  /** "December", with its year when that is not obvious. */
  monthName(month: Month): string;
  /** "in December", "in 2026", "from October to December" */
  during(period: Period): string;
  figure(rows: Selection, label?: string, divisor?: number): AdviceFigure;
  /** One transaction's amount, whichever way it went. */
  figureOfRow(transaction: Transaction): AdviceFigure;
  /** It takes a figure and not a number, so every amount on a card has rows behind it. */
  dollars(figure: AdviceFigure): string;
  /** "2.0 points" of a period's rate. Undefined where points would mean nothing. */
  points(cents: Cents, period: Period): string | undefined;
}

export function wordsFor(ledger: Ledger, today: Day, usualIncomeCents: Cents = 0): Words {
  const { locale, homeCurrency } = ledger.profile;
  const format = formatterFor(locale, homeCurrency);
  const say = (english: string, french: string): string => (locale === 'en' ? english : french);
  const monthName = (month: Month): string =>
    format.month(month, month > addMonths(monthOf(today), -MONTHS_IN_YEAR) ? 'monthName' : 'monthYear');

  function during(period: Period): string {
    const [first, last] = [monthName(firstMonthOf(period)), monthName(lastMonthOf(period))];
    if (isOneMonth(period)) return `${say('in', 'en')} ${last}`;
    if (monthsOf(period).length < MONTHS_IN_YEAR) {
      return say(`from ${first} to ${last}`, `${/^[ao]/.test(first) ? 'd’' : 'de '}${first} à ${last}`);
    }
    const isCalendarYear = period.endsWith('-12');
    return `${say('in', 'en')} ${isCalendarYear ? period.slice(0, 4) : say('12 months', '12 mois')}`;
  }

  function figure(rows: Selection, label = capitalize(during(rows.period)), divisor?: number): AdviceFigure {
    return { label, rows, divisor, cents: roundedRatio(sumOfSelection(ledger, rows), divisor ?? 1) };
  }

  return {
    format,
    say,
    monthName,
    during,
    figure,
    category: (id) => CATEGORIES[id].name[locale],
    figureOfRow: (row) =>
      figure(
        { period: countedMonth(row), ids: [row.id], isMoneyIn: row.amountCents < 0 || undefined },
        format.day(row.date, 'dayYear'),
      ),
    dollars: ({ cents, rows, divisor }) =>
      rows.ids?.length === 1 && !divisor && cents < EXACT_BELOW_CENTS && cents % 100 !== 0
        ? format.money(cents)
        : format.dollars(cents),
    points(cents, period) {
      const { rate, incomeCents } = periodTotals(ledger, period);
      const isLean = incomeCents < usualIncomeCents * monthsOf(period).length * LEAN_SHARE;
      const value = isLean || isAbsurd(rate) ? 0 : pointsOf(cents, incomeCents);
      return value > 0 ? format.points(value) : undefined;
    },
  };
}
