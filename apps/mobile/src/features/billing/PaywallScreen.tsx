import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { StackScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useTexts } from '../../i18n/texts';
import type { RouteProps } from '../../navigation/routes';
import { CheckoutButton } from './parts/CheckoutButton';
import { StatusRow } from './parts/status';
import { billingTexts } from './texts';

const IN_STANDARD = ['rate', 'advice', 'planning'] as const;
const IN_PRO = ['splits', 'allocations', 'contexts', 'batches', 'detection', 'alerts', 'layout'] as const;

function Benefits({ lines }: { lines: readonly string[] }): ReactNode {
  return (
    <View role="list" className="gap-2 pt-1.5">
      {lines.map((line) => (
        <View key={line} role="listitem" className="flex-row gap-2.5">
          <Icon name="checkmark" tone="link" />
          <Text className="flex-1">{line}</Text>
        </View>
      ))}
    </View>
  );
}

export function PaywallScreen({ navigation }: RouteProps<'Paywall'>): ReactNode {
  const t = useTexts(billingTexts);
  const leave = (): void => (navigation.isFocused() ? navigation.goBack() : undefined);
  return (
    <StackScreen title={t('plans')} footer={<CheckoutButton onSubscribed={leave} />}>
      <StatusRow />
      <Card title={t('standardPlan')}>
        <Benefits lines={IN_STANDARD.map((key) => t(key))} />
      </Card>
      <Card highlighted title={t('proPlan')}>
        <Benefits lines={IN_PRO.map((key) => t(key))} />
      </Card>
    </StackScreen>
  );
}
