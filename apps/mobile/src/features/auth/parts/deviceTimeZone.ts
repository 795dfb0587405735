import { isTimeZone } from '@savings-rate/domain/common/calendar';
import { getCalendars } from 'expo-localization';

/** Undefined when we cannot read it, which is no reason to turn someone away. */
export function deviceTimeZone(): string | undefined {
  const name = getCalendars()[0]?.timeZone;
  return name && isTimeZone(name) ? name : undefined;
}
