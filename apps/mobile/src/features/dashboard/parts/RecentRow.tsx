import { questionsOf } from '@savings-rate/domain/questions/questions';
import type { Viewpoint } from '@savings-rate/domain/rate/months';
import { recentPeriod } from '@savings-rate/domain/rate/offered';
import { monthsOf, type Period } from '@savings-rate/domain/rate/periods';
import { periodTotals } from '@savings-rate/domain/rate/totals';
import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touch } from '../../../components/Touch';
import { useTexts } from '../../../i18n/texts';
import { useFormatter } from '../../../i18n/useFormatter';
import { useLedger } from '../../../sync/hooks';
import { usePeriodNames } from '../../explanation/usePeriodNames';
import { dashboardTexts } from '../texts';

interface RecentRowProps {
  view: Viewpoint;
  onOpen: (period: Period) => void;
}

/** The last 12 months: the figure to steer by. */
export function RecentRow({ view, onOpen }: RecentRowProps): ReactNode {
  const t = useTexts(dashboardTexts);
  const format = useFormatter();
  const names = usePeriodNames();
  const ledger = useLedger();
  const period = recentPeriod(ledger, view);
  // A year's questions take longer to find than its rate, so they are counted just after it is drawn.
  const justAfter = useDeferredValue<typeof ledger | null>(ledger, null);
  const count = useMemo(
    () => (justAfter && period ? questionsOf(justAfter, monthsOf(period), view.context).length : 0),
    [justAfter, period, view],
  );
  if (!period) return null;
  const { rate, spendingCents } = periodTotals(ledger, period, view.context);
  if (rate === null && spendingCents === 0) return null;
  return (
    <Touch
      testID="recent"
      className="min-h-11 flex-row items-center gap-2 rounded-tile bg-tint px-3.5 py-1"
      onPress={() => onOpen(period)}
    >
      <Text variant="label" className="flex-1">
        {names.recent(period)}
        {count > 0 && <Text variant="caption">{` · ${t('questions', { count })}`}</Text>}
      </Text>
      {rate === null ? (
        <Text variant="strong">{t('spentAmount', { spent: format.dollars(spendingCents) })}</Text>
      ) : (
        <Text variant="title" tone={rate < 0 ? 'bad' : 'ink'}>
          {format.percent(rate)}
        </Text>
      )}
      <Icon name="chevron-forward" size={16} />
    </Touch>
  );
}
