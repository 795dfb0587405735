import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ListRow } from '../../components/Row';
import { useTexts } from '../../i18n/texts';
import { useBillingStatus } from './parts/status';
import { billingTexts } from './texts';

/** The way in from Settings. */
export function BillingRow(): ReactNode {
  const t = useTexts(billingTexts);
  const navigation = useNavigation();
  const { status } = useBillingStatus();
  return (
    <ListRow
      bare
      chevron
      icon="star"
      title={t('manage')}
      detail={t(status)}
      onPress={() => navigation.navigate('Billing')}
    />
  );
}
