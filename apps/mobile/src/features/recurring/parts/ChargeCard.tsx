import type { RecurringCharge } from '@savings-rate/domain/records/alerts';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useTexts } from '../../../i18n/texts';
import { unbroken } from '../../../i18n/unbroken';
import { useFormatter } from '../../../i18n/useFormatter';
import { submit } from '../../../sync/actions';
import { useToday } from '../../../sync/hooks';
import { recurringTexts } from '../texts';

const STATUS_AFTER = { confirm: 'confirmed', ignore: 'ignored', restore: 'detected' } as const;
const ACTIONS = { detected: ['ignore', 'confirm'], confirmed: ['ignore'], ignored: ['restore'] } as const;

export function ChargeCard({ charge }: { charge: RecurringCharge }): ReactNode {
  const t = useTexts(recurringTexts);
  const format = useFormatter();
  const today = useToday();
  const { id, payee, cadence, averageCents, currency, nextExpected, status } = charge;
  const amount = format.money(averageCents, { currency });
  return (
    <Card tight testID="subscription">
      <ListRow bare icon="repeat" title={payee} detail={t(cadence)} value={amount} />
      <View className="flex-row flex-wrap items-center justify-end gap-x-4">
        <Text variant="caption" className="min-w-28 flex-1">
          {t(nextExpected < today ? 'late' : 'next', { date: unbroken(format.day(nextExpected, 'dayYear')) })}
        </Text>
        <View className="flex-row gap-4">
          {ACTIONS[status].map((action) => (
            <Button
              key={action}
              kind="quiet"
              label={t(action)}
              aria-label={t('actionOn', { action: t(action), payee, amount })}
              onPress={() => submit('reviewRecurringCharge', { id, status: STATUS_AFTER[action] })}
            />
          ))}
        </View>
      </View>
    </Card>
  );
}
