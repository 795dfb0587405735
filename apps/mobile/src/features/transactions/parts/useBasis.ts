import { basisOf, type Basis } from '@savings-rate/domain/rate/lines';
import { useMemo } from 'react';
import { useLedger } from '../../../sync/hooks';

/** What counting depends on. It keeps its identity across edits of transactions, so rows need not redraw. */
export function useBasis(): Basis {
  const ledger = useLedger();
  const inputs = [ledger.all('account'), ledger.rates, ledger.profile.homeCurrency];
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the ledger itself is new after every edit
  return useMemo(() => basisOf(ledger), inputs);
}
