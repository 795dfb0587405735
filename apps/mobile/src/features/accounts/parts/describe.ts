import type { Account } from '@savings-rate/domain/records/banking';
import { useTexts } from '../../../i18n/texts';
import { useMoment } from '../../../i18n/useMoment';
import { useProfile } from '../../../sync/hooks';
import { accountTexts } from '../texts';

/** "Checking ••1111", less a type that the name already says, and a foreign currency when no balance names it. */
export function useAccountKind({ name, type, mask, currency, balanceCents }: Account): string {
  const { homeCurrency } = useProfile();
  const typeName = useTexts(accountTexts)(type);
  const saysType = name.toLowerCase().includes(typeName.toLowerCase());
  const kind = [!saysType && typeName, mask && `••${mask}`].filter(Boolean).join(' ');
  const namesCurrency = currency !== homeCurrency && balanceCents === undefined;
  return [kind, namesCurrency && currency].filter(Boolean).join(' · ');
}

export function useLastSync(instant: number | undefined): string {
  const t = useTexts(accountTexts);
  const moment = useMoment();
  return instant === undefined ? t('neverSynced') : t('lastSync', { when: moment(instant) });
}
