import type { Cents } from '@savings-rate/domain/common/money';
import { unclearFee } from '../refusals';
import { chainOf } from './balances';
import type { CsvRow } from './entries';
import type { Layout } from './layouts';
import type { Signs } from './signs';

/** Where a fee column is not part of the amount beside it, takes each fee off its row. */
export function withFees(signs: Signs, entries: readonly CsvRow[], layout: Layout): Signs {
  const charged = entries.filter(({ fee }) => fee !== 0);
  if (!charged[0]) return signs;
  const lessFees = entries.map(({ fee }, at) => (signs.inflows[at] ?? 0) - fee);
  const fitOf = (inflows: readonly Cents[]): number =>
    chainOf(entries.map(({ balance }, at) => ({ balance, cents: inflows[at] ?? 0 })))?.fit ?? 0;
  const gain = fitOf(lessFees) - fitOf(signs.inflows);
  const isOnlyFees = !signs.doubt && charged.every(({ cents }) => cents === 0);
  const fees = gain > 0 || isOnlyFees ? 'apart' : gain < 0 ? 'included' : layout.fees;
  if (!fees) throw unclearFee(charged[0].line);
  // Fees that add up only when taken off the amounts show which sign is money out.
  return fees === 'included' ? signs : { ...signs, inflows: lessFees, doubt: undefined };
}
