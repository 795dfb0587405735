import type { Month } from '../common/calendar';
import { sumOf, type Cents } from '../common/money';
import type { Ledger } from '../ledger/ledger';
import type { Account } from '../records/banking';
import { placeOfCategory, visitLines } from './lines';
import { monthly } from './monthly';
import { isFinished, lacksDays, type Viewpoint } from './months';

/** A card's rewards or a few cents of interest do not make an account one that receives income. */
const LEAST_MAIN_SHARE = 0.1;

type Flow = 'income' | 'spending';

/** What each account received and spent, before refunds and reversals. */
const flowsIn = monthly((rows, basis) => {
  const flows: Record<Flow, Map<string, Cents>> = { income: new Map(), spending: new Map() };
  for (const row of rows) {
    visitLines(row, basis, (categoryId, notCounted, homeCents) => {
      if (notCounted || !homeCents) return;
      const flow = homeCents < 0 ? 'income' : 'spending';
      if (placeOfCategory(categoryId) !== flow) return;
      flows[flow].set(row.accountId, (flows[flow].get(row.accountId) ?? 0) + Math.abs(homeCents));
    });
  }
  return flows;
});

/** The accounts through which a real part of some months' income, or spending, passed. */
export function mainAccounts(ledger: Ledger, months: readonly Month[], flow: Flow): Account[] {
  const flows = months.map((month) => flowsIn(ledger, month)[flow]);
  const centsOf = ({ id }: Account): Cents => sumOf(flows, (byAccount) => byAccount.get(id) ?? 0);
  const least = Math.max(1, sumOf(ledger.all('account'), centsOf) * LEAST_MAIN_SHARE);
  return ledger.all('account').filter((account) => centsOf(account) >= least);
}

/** Pay does not arrive on a card. */
export function hasOnlyCards(ledger: Ledger): boolean {
  const counted = ledger.all('account').filter(({ includeInRate }) => includeInRate);
  return counted.length > 0 && counted.every(({ type }) => type === 'credit');
}

/** Those of some months that are over, and whose income is all known: the accounts that receive it cover them. */
export function coveredMonths(ledger: Ledger, months: readonly Month[], view: Viewpoint): Month[] {
  const finished = months.filter((month) => isFinished(ledger, month, view));
  const accounts = hasOnlyCards(ledger) ? [] : mainAccounts(ledger, finished, 'income');
  const coverersOf = (month: Month): number =>
    accounts.filter((account) => !lacksDays(account, month, view.today)).length;
  // After a change of bank no month has both accounts, and either will do.
  const most = Math.max(1, ...finished.map(coverersOf));
  return finished.filter((month) => coverersOf(month) === most);
}
