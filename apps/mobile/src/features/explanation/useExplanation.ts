import { explain } from '@savings-rate/domain/rate/explain';
import type { Viewpoint } from '@savings-rate/domain/rate/months';
import type { Period } from '@savings-rate/domain/rate/periods';
import type { Explanation } from '@savings-rate/domain/rate/schema';
import type { ContextId } from '@savings-rate/domain/records/fields';
import { useMemo } from 'react';
import { useLedger, useTier, useToday, useWholeFrom } from '../../sync/hooks';

/** Only Pro filters by context, whatever an address or an earlier choice says. */
export function useViewpoint(wanted: ContextId | undefined): Viewpoint {
  const today = useToday();
  const wholeFrom = useWholeFrom();
  const context = useTier() === 'pro' ? wanted : undefined;
  return useMemo(() => ({ today, wholeFrom, context }), [today, wholeFrom, context]);
}

export function useExplanation(period: Period, view: Viewpoint): Explanation {
  const ledger = useLedger();
  return useMemo(() => explain(ledger, period, view), [ledger, period, view]);
}
