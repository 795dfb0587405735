import { dayAt } from '@savings-rate/domain/common/calendar';
import { useProfile, useToday } from '../sync/hooks';
import { useLocale } from './texts';
import { unbroken } from './unbroken';
import { useFormatter } from './useFormatter';

/** Writes an instant as its time when it is today, and as its day otherwise. */
export function useMoment(): (instant: number) => string {
  const locale = useLocale();
  const format = useFormatter();
  const today = useToday();
  const { timeZone } = useProfile();
  return (instant) => {
    const day = dayAt(instant, timeZone);
    if (day !== today) return format.day(day, 'dayYear');
    const time = new Date(instant).toLocaleTimeString(locale, {
      timeZone,
      hour: 'numeric',
      minute: '2-digit',
    });
    return unbroken(time);
  };
}
