import { formatterFor, type Formatter } from '@savings-rate/domain/common/format';
import { useSynced } from '../sync/hooks';
import { useLocale } from './texts';

/** Numbers, money and dates in the signed-in user's language and home currency. */
export function useFormatter(): Formatter {
  return formatterFor(
    useLocale(),
    useSynced(({ ledger }) => ledger.profile.homeCurrency),
  );
}
