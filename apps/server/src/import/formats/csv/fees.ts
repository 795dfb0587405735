import type { Cents } from '@savings-rate/domain/common/money';
import { unclearFee } from '../refusals';
import { chainOf } from './balances';
import type { CsvRow } from './csvRows';
import type { Layout } from './layouts';

/**
 * The amounts, which are positive for money in, less their fees. Undefined where there are none to take off,
 * since they are part of the amounts.
 */
export function lessFees(
  inflows: readonly Cents[],
  rows: readonly CsvRow[],
  layout: Layout,
  isSignKnown: boolean,
): Cents[] | undefined {
  const charged = rows.filter(({ fee }) => fee !== 0);
  if (!charged[0]) return undefined;
  const net = rows.map(({ fee }, at) => (inflows[at] ?? 0) - fee);
  const fitOf = (amounts: readonly Cents[]): number =>
    chainOf(rows.map(({ balance }, at) => ({ balance, cents: amounts[at] ?? 0 })))?.fit ?? 0;
  const gain = fitOf(net) - fitOf(inflows);
  const isOnlyFees = isSignKnown && charged.every(({ cents }) => cents === 0);
  const fees = gain > 0 || isOnlyFees ? 'apart' : gain < 0 ? 'included' : layout.fees;
  if (!fees) throw unclearFee(charged[0].line);
  return fees === 'apart' ? net : undefined;
}
