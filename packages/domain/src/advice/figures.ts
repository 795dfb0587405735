import { sumOf, type Cents } from '../common/money';
import type { Ledger } from '../ledger/ledger';
import type { CountedLine } from '../rate/lines';
import { monthLines } from '../rate/monthly';
import { partyOf } from '../rate/movements';
import { monthsOf } from '../rate/periods';
import type { Selection } from '../records/advice';

export const centsOf = ({ homeCents }: CountedLine): Cents => homeCents ?? 0;
export const totalOf = (lines: readonly CountedLine[]): Cents => sumOf(lines, centsOf);
export const idsOf = (lines: readonly CountedLine[]): string[] =>
  lines.map(({ transaction }) => transaction.id);

export function selectLines(ledger: Ledger, selection: Selection): CountedLine[] {
  const { period, place, categoryId, reasons, payeesOf } = selection;
  const ids = selection.ids && new Set(selection.ids);
  const exceptIds = new Set(selection.exceptIds);
  const parties =
    payeesOf && new Set(payeesOf.flatMap((id) => ledger.get('transaction', id) ?? []).map(partyOf));
  const fits = (line: CountedLine): boolean =>
    !line.notCounted &&
    (!place || line.place === place) &&
    (!categoryId || line.categoryId === categoryId) &&
    (!reasons || reasons.includes(line.transaction.reason)) &&
    (!ids || ids.has(line.transaction.id)) &&
    (!parties || parties.has(partyOf(line.transaction))) &&
    !exceptIds.has(line.transaction.id);
  return monthsOf(period).flatMap((month) => monthLines(ledger, month).filter(fits));
}

/** A card is written with this and opened with it, so its figures are the sums of its rows. */
export function sumOfSelection(ledger: Ledger, selection: Selection): Cents {
  const moneyOut = totalOf(selectLines(ledger, selection));
  return selection.isMoneyIn ? 0 - moneyOut : moneyOut;
}
