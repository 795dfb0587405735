import { groupBy } from '../common/grouping';
import type { Cents } from '../common/money';
import type { Ledger } from '../ledger/ledger';
import { totalOf, type CountedLine } from '../rate/lines';
import { linesOfRows, monthly, periodLines } from '../rate/monthly';
import { partyOf } from '../rate/movements';
import { monthsOf } from '../rate/periods';
import type { Selection } from '../records/advice';

export const idsOf = (lines: readonly CountedLine[]): string[] =>
  lines.map(({ transaction }) => transaction.id);

/** Most figures are about one category, and today's card is worked out again after each edit. */
const linesByCategory = monthly((rows, basis) =>
  groupBy(linesOfRows(rows, basis), (line) => line.categoryId),
);

export function selectLines(ledger: Ledger, selection: Selection): CountedLine[] {
  const { period, place, categoryId, reasons, payeesOf } = selection;
  const ids = selection.ids && new Set(selection.ids);
  const exceptIds = selection.exceptIds?.length ? new Set(selection.exceptIds) : undefined;
  const parties =
    payeesOf && new Set(payeesOf.flatMap((id) => ledger.get('transaction', id) ?? []).map(partyOf));
  const fits = (line: CountedLine): boolean =>
    !line.notCounted &&
    (!place || line.place === place) &&
    (!reasons || reasons.includes(line.transaction.reason)) &&
    (!ids || ids.has(line.transaction.id)) &&
    (!parties || parties.has(partyOf(line.transaction))) &&
    !exceptIds?.has(line.transaction.id);
  const lines = categoryId
    ? monthsOf(period).flatMap((month) => linesByCategory(ledger, month).get(categoryId) ?? [])
    : periodLines(ledger, period);
  return lines.filter(fits);
}

/** A card is written with this and opened with it, so its figures are the sums of its rows. */
export function sumOfSelection(ledger: Ledger, selection: Selection): Cents {
  const moneyOut = totalOf(selectLines(ledger, selection));
  return selection.isMoneyIn ? 0 - moneyOut : moneyOut;
}
