import type { Cents } from '@savings-rate/domain/common/money';
import { paceOf } from '@savings-rate/domain/goals/pace';
import type { GoalProgress } from '@savings-rate/domain/goals/progress';
import { usualMonth } from '@savings-rate/domain/rate/usual';
import { useMemo, type ReactNode } from 'react';
import { Text } from '../../../components/Text';
import { useTexts } from '../../../i18n/texts';
import { useFormatter } from '../../../i18n/useFormatter';
import { useLedger, useToday, useWholeFrom } from '../../../sync/hooks';
import { goalTexts } from '../texts';

/** What a goal with a date takes a month, and whether a usual month's Kept covers that. */
export function PaceLine({ progress }: { progress: GoalProgress }): ReactNode {
  const [t, format, ledger] = [useTexts(goalTexts), useFormatter(), useLedger()];
  const [today, wholeFrom] = [useToday(), useWholeFrom()];
  // While months are still arriving, the usual one is not known.
  const usual = useMemo(
    () => (wholeFrom ? undefined : usualMonth(ledger, { today })),
    [ledger, today, wholeFrom],
  );
  const pace = paceOf(ledger, progress, today, usual);
  if (!pace) return null;
  const { monthlyCents, keptCents } = pace;
  const money = (cents: Cents): string =>
    format.money(cents, { currency: progress.goal.currency, whole: true });

  function coverage(cents: Cents): string {
    if (cents <= 0) return t('keepsNothing');
    return t(cents >= monthlyCents ? 'keptCovers' : 'keptFallsShort', { kept: money(cents) });
  }
  const takes = t('takesAMonth', { amount: money(monthlyCents) });
  return <Text variant="caption">{keptCents === undefined ? takes : `${takes} ${coverage(keptCents)}`}</Text>;
}
