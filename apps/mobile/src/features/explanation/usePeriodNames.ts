import { addMonths, monthOf } from '@savings-rate/domain/common/calendar';
import { capitalize } from '@savings-rate/domain/common/format';
import { isRunning, stateOf } from '@savings-rate/domain/rate/months';
import {
  firstMonthOf,
  isOneMonth,
  lastMonthOf,
  MONTHS_IN_YEAR,
  monthsOf,
  periodOf,
  yearOf,
  type Period,
} from '@savings-rate/domain/rate/periods';
import { useTexts } from '../../i18n/texts';
import { useFormatter } from '../../i18n/useFormatter';
import { useSynced, useToday } from '../../sync/hooks';
import { explanationTexts } from './texts';

interface PeriodNames {
  /** By its dates: "November 2026", "2026", "2027 so far" or "Feb – Dec 2026". */
  dated(period: Period): string;
  /** By its length: "Last 12 months", or "11 months to December". */
  recent(period: Period): string;
  /** Where there is little room: "2026" or "12 months". */
  short(period: Period): string;
}

export function usePeriodNames(): PeriodNames {
  const t = useTexts(explanationTexts);
  const format = useFormatter();
  const today = useToday();
  const isYear = (period: Period): boolean =>
    [`${yearOf(period)}-12`, monthOf(today)].some((to) => period === periodOf(`${yearOf(to)}-01`, to));
  return {
    dated(period) {
      const [from, to] = [firstMonthOf(period), lastMonthOf(period)];
      if (from === to) return capitalize(format.month(from, 'monthYear'));
      if (isYear(period)) return isRunning(period, today) ? t('soFar', { name: yearOf(to) }) : yearOf(to);
      const first = format.month(from, yearOf(from) === yearOf(to) ? 'monthShort' : 'monthYearShort');
      return capitalize(`${first} – ${format.month(to, 'monthYearShort')}`);
    },
    recent(period) {
      const count = monthsOf(period).length;
      const to = lastMonthOf(period);
      return addMonths(to, 1) === monthOf(today)
        ? t('lastMonths', { count })
        : t('monthsTo', { count, month: format.month(to) });
    },
    short: (period) => (isYear(period) ? yearOf(period) : t('months', { count: monthsOf(period).length })),
  };
}

/** "November so far", "October", "January, in part", "2026" or "Last 12 months". */
export function usePeriodTitle(period: Period): string {
  const t = useTexts(explanationTexts);
  const format = useFormatter();
  const names = usePeriodNames();
  const today = useToday();
  const state = useSynced(({ ledger }) => stateOf(ledger, period, today));
  const lastMonth = addMonths(monthOf(today), -1);
  if (!isOneMonth(period)) {
    const isRecent =
      lastMonthOf(period) === lastMonth &&
      period !== periodOf(`${yearOf(period)}-01`, `${yearOf(period)}-12`);
    return isRecent ? names.recent(period) : names.dated(period);
  }
  const isThisYear = period > addMonths(monthOf(today), -MONTHS_IN_YEAR);
  const name = capitalize(format.month(period, isThisYear ? 'monthName' : 'monthYearShort'));
  return state === 'whole' ? name : t(state === 'running' ? 'soFar' : 'inPart', { name });
}
