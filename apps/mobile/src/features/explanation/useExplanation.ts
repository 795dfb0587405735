import type { Month } from '@savings-rate/domain/common/calendar';
import { capitalize } from '@savings-rate/domain/common/format';
import { explain } from '@savings-rate/domain/rate/explain';
import { isRunning, type Viewpoint } from '@savings-rate/domain/rate/months';
import type { Explanation } from '@savings-rate/domain/rate/schema';
import type { ContextId } from '@savings-rate/domain/records/fields';
import { useMemo } from 'react';
import { useTexts } from '../../i18n/texts';
import { useFormatter } from '../../i18n/useFormatter';
import { useLedger, useTier, useToday, useWholeFrom } from '../../sync/hooks';
import { explanationTexts } from './texts';

/** Only Pro filters by context, whatever an address or an earlier choice says. */
export function useViewpoint(wanted: ContextId | undefined): Viewpoint {
  const today = useToday();
  const wholeFrom = useWholeFrom();
  const context = useTier() === 'pro' ? wanted : undefined;
  return useMemo(() => ({ today, wholeFrom, context }), [today, wholeFrom, context]);
}

export function useExplanation(month: Month, view: Viewpoint): Explanation {
  const ledger = useLedger();
  return useMemo(() => explain(ledger, month, view), [ledger, month, view]);
}

/** "November so far", or "October". */
export function useMonthTitle(month: Month): string {
  const t = useTexts(explanationTexts);
  const name = capitalize(useFormatter().month(month));
  return isRunning(month, useToday()) ? t('soFar', { month: name }) : name;
}
