import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useProGate } from '../../components/useProGate';
import { ListRow } from '../../components/Row';
import { useTexts } from '../../i18n/texts';
import { useLedger } from '../../sync/hooks';
import { alertTexts } from './texts';

/** The way in from Settings. Without Pro, only those with a rule or a phone number to see get past it. */
export function AlertsRow(): ReactNode {
  const t = useTexts(alertTexts);
  const navigation = useNavigation();
  const ledger = useLedger();
  const { locked, gate } = useProGate();
  const hasRules = ledger.count('alertRule') > 0;
  const open = (): void => navigation.navigate('Alerts');
  return (
    <ListRow
      bare
      chevron
      icon="notifications"
      title={t('title')}
      detail={locked && hasRules ? t('paused') : undefined}
      locked={locked}
      onPress={hasRules || ledger.profile.phoneEnding ? open : gate(open)}
    />
  );
}
