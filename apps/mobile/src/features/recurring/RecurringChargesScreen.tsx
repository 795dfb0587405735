import { recurringGroups } from '@savings-rate/domain/recurring/groups';
import { Fragment, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { StackScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useTexts } from '../../i18n/texts';
import type { RouteProps } from '../../navigation/routes';
import { useLedger, useTier, useToday } from '../../sync/hooks';
import { ChargeCard } from './parts/ChargeCard';
import { recurringTexts } from './texts';

function Charges(): ReactNode {
  const t = useTexts(recurringTexts);
  const groups = recurringGroups(useLedger(), useToday());
  if (groups.length === 0) {
    return <EmptyState icon="repeat" title={t('emptyTitle')} message={t('emptyMessage')} />;
  }
  return groups.map(({ group, charges }) => (
    <Fragment key={group}>
      <Text variant="label" tone="muted" level={2} className="-mb-1 pt-1">
        {t(group)}
      </Text>
      {charges.map((charge) => (
        <ChargeCard key={charge.id} charge={charge} />
      ))}
    </Fragment>
  ));
}

export function RecurringChargesScreen({ navigation }: RouteProps<'RecurringCharges'>): ReactNode {
  const t = useTexts(recurringTexts);
  return (
    <StackScreen title={t('title')} refreshable>
      {useTier() === 'pro' ? (
        <Charges />
      ) : (
        <EmptyState icon="repeat" title={t('proTitle')}>
          <Button label={t('seePlans')} onPress={() => navigation.navigate('Paywall')} />
        </EmptyState>
      )}
    </StackScreen>
  );
}
