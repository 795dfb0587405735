import { monthOf } from '@savings-rate/domain/common/calendar';
import { isLoaded, type Viewpoint } from '@savings-rate/domain/rate/months';
import { calendarYears, recentPeriod } from '@savings-rate/domain/rate/offered';
import { isOneMonth, type Period } from '@savings-rate/domain/rate/periods';
import type { ReactNode } from 'react';
import { MonthPicker } from '../../../components/MonthPicker';
import type { Choice } from '../../../components/Pill';
import { useEngine, useSynced } from '../../../sync/hooks';
import { usePeriodNames } from '../usePeriodNames';

interface PeriodPickerProps {
  value: Period;
  view: Viewpoint;
  onChange: (period: Period) => void;
}

/** The last 12 months, each calendar year, then each month. */
export function PeriodPicker({ value, view, onChange }: PeriodPickerProps): ReactNode {
  const engine = useEngine();
  const names = usePeriodNames();
  const monthsWithRows = useSynced(({ ledger }) => ledger.months());
  const months = [...new Set([value, monthOf(view.today), ...monthsWithRows])]
    .filter((some) => isOneMonth(some) && isLoaded(some, view))
    .sort()
    .reverse();

  function periods(): Choice<Period>[] {
    const recent = recentPeriod(engine.ledger, view);
    const years = calendarYears(engine.ledger, view).filter((year) => year !== recent);
    return [
      ...(recent ? [{ value: recent, label: names.recent(recent), detail: names.dated(recent) }] : []),
      ...years.map((year) => ({ value: year, label: names.dated(year) })),
    ];
  }

  return (
    <MonthPicker
      value={value}
      label={isOneMonth(value) ? undefined : names.short(value)}
      months={months}
      periods={periods}
      onChange={onChange}
    />
  );
}
