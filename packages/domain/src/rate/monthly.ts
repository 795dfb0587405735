import type { Month } from '../common/calendar';
import type { Ledger } from '../ledger/ledger';
import type { ContextId } from '../records/fields';
import type { Transaction } from '../records/transaction';
import { basisOf, linesOf, type Basis, type CountedLine } from './lines';
import { monthsOf, type Period } from './periods';

interface Remembered<Result> {
  inputs: readonly unknown[];
  byContext: Map<ContextId | undefined, Result>;
}

export type Monthly<Result> = (ledger: Ledger, month: Month, context?: ContextId) => Result;

/** Remembers a month's result until its rows, the accounts, the exchange rates or the home currency change. */
export function monthly<Result>(
  compute: (rows: readonly Transaction[], basis: Basis) => Result,
): Monthly<Result> {
  const remembered = new WeakMap<readonly Transaction[], Remembered<Result>>();
  return (ledger, month, context) => {
    const rows = ledger.month(month);
    const inputs = [ledger.all('account'), ledger.rates, ledger.profile.homeCurrency];
    let entry = remembered.get(rows);
    if (!entry?.inputs.every((input, index) => input === inputs[index])) {
      entry = { inputs, byContext: new Map() };
      remembered.set(rows, entry);
    }
    const result = entry.byContext.get(context) ?? compute(rows, basisOf(ledger, context));
    entry.byContext.set(context, result);
    return result;
  };
}

export function linesOfRows(rows: readonly Transaction[], basis: Basis): CountedLine[] {
  const lines: CountedLine[] = [];
  for (const row of rows) for (const line of linesOf(row, basis)) lines.push(line);
  return lines;
}

/** Every line of a month, newest first. */
export const monthLines: Monthly<readonly CountedLine[]> = monthly(linesOfRows);

/** Every line of a period, its latest month first. */
export function periodLines(ledger: Ledger, period: Period, context?: ContextId): readonly CountedLine[] {
  const months = monthsOf(period).reverse();
  return ([] as CountedLine[]).concat(...months.map((month) => monthLines(ledger, month, context)));
}
