import type { Account, BankLink } from '@savings-rate/domain/records/banking';
import { useTexts } from '../../../i18n/texts';
import { useMoment } from '../../../i18n/useMoment';
import { useProfile } from '../../../sync/hooks';
import { accountTexts } from '../texts';

export function isFromFiles(link: BankLink): boolean {
  return link.provider === 'statements';
}

/** "Checking ••1111", and the currency when it is not the home one. */
export function useAccountKind({ type, mask, currency }: Account): string {
  const { homeCurrency } = useProfile();
  const kind = [useTexts(accountTexts)(type), mask && `••${mask}`].filter(Boolean).join(' ');
  return currency === homeCurrency ? kind : `${kind} · ${currency}`;
}

export function useLastSync(instant: number | undefined): string {
  const t = useTexts(accountTexts);
  const moment = useMoment();
  return instant === undefined ? t('neverSynced') : t('lastSync', { when: moment(instant) });
}
