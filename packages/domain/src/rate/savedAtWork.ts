import { monthsEndingWith, type Day, type Month } from '../common/calendar';
import { convert } from '../common/exchange';
import { groupBy } from '../common/grouping';
import { sumOf, type Cents } from '../common/money';
import type { Ledger } from '../ledger/ledger';
import { countedMonth } from '../records/transaction';
import type { SavedAtWork } from '../records/user';
import { movementsIn, partyOf, type Movement } from './movements';
import { MONTHS_IN_YEAR, monthsOf, type Period } from './periods';
import { ordinaryDays } from './regular';

/** A month's pay is told from a bonus by the months that lead up to it. */
const MONTHS_COMPARED = 3;

function payByEmployer(ledger: Ledger, months: readonly Month[]): Map<string, Movement[]> {
  const pay = months
    .flatMap((month) => movementsIn(ledger, month))
    .filter(({ transaction, cents }) => cents < 0 && transaction.categoryId === 'pay');
  return groupBy(pay, ({ transaction }) => partyOf(transaction));
}

/** The amounts given for an employer, oldest first. Each holds until the next. */
function savedAt(ledger: Ledger, employer: string): SavedAtWork[] {
  return (ledger.profile.savedAtWork ?? []).filter((some) => some.employer === employer);
}

export interface Employer {
  employer: string;
  name: string;
  currency: string;
  firstPayday: Day;
  amounts: SavedAtWork[];
}

/** Who paid the user in the latest year with data, most first, and whoever has an amount already. */
export function employersOf(ledger: Ledger): Employer[] {
  const months = ledger.months();
  const since = months[MONTHS_IN_YEAR] ?? '';
  const totalOf = (pay: readonly Movement[]): Cents => sumOf(pay, ({ cents }) => -cents);
  return [...payByEmployer(ledger, months)]
    .sort((a, b) => totalOf(b[1]) - totalOf(a[1]))
    .flatMap(([employer, pay]) => {
      const [latest, first] = [pay[0]?.transaction, pay.at(-1)?.transaction];
      const amounts = savedAt(ledger, employer);
      if (!latest || !first || (latest.date < since && amounts.length === 0)) return [];
      return [{ employer, name: latest.payee, currency: latest.currency, firstPayday: first.date, amounts }];
    });
}

function savedIn(ledger: Ledger, month: Month): Cents {
  const byEmployer = payByEmployer(ledger, monthsEndingWith(month, MONTHS_COMPARED));
  return sumOf(byEmployer, ([employer, pay]) => {
    const amounts = savedAt(ledger, employer);
    return sumOf(amounts.length > 0 ? ordinaryDays(pay) : [], ({ transaction }) => {
      const { date, currency } = transaction;
      const amount = countedMonth(transaction) === month && amounts.findLast(({ from }) => from <= date);
      if (!amount) return 0;
      return convert(amount.perPayCents, currency, ledger.profile.homeCurrency, date, ledger.rates) ?? 0;
    });
  });
}

/** What was saved from a period's pay before it reached the bank, in the home currency. */
export function savedAtWorkIn(ledger: Ledger, period: Period): Cents {
  return ledger.profile.savedAtWork ? sumOf(monthsOf(period), (month) => savedIn(ledger, month)) : 0;
}
