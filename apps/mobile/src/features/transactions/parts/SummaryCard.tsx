import { accountLabel } from '@savings-rate/domain/records/accountLabel';
import { convertedFrom, convertRow, rateOn } from '@savings-rate/domain/common/exchange';
import { capitalize } from '@savings-rate/domain/common/format';
import type { Transaction } from '@savings-rate/domain/records/transaction';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Divider } from '../../../components/Card';
import { IconTile } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useTexts } from '../../../i18n/texts';
import { useLedger } from '../../../sync/hooks';
import { detailTexts, listTexts } from '../texts';
import { countingOf } from './countingSentence';
import { countingTexts } from './countingTexts';
import { summaryOf, useRowSettings } from './rowSummary';

const Fact = memo(function Fact({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View className="flex-row gap-4">
      <Text variant="caption">{label}</Text>
      <Text selectable variant="caption" tone="ink" className="flex-1 text-right">
        {value}
      </Text>
    </View>
  );
});

/** What the bank said of a transaction, and how it counts. */
export function SummaryCard({ transaction }: { transaction: Transaction }): ReactNode {
  const [t, list, counting] = [useTexts(detailTexts), useTexts(listTexts), useTexts(countingTexts)];
  const ledger = useLedger();
  const { basis, format, locale } = useRowSettings();
  const { payee, amountCents, currency, date, accountId, description } = transaction;
  const { icon, amount, tone } = summaryOf(transaction, undefined, { basis, format, locale });
  const { sentence, isUnsure } = countingOf(ledger, transaction, locale);
  const homeCents = convertRow(Math.abs(amountCents), transaction, basis.homeCurrency, basis.rates);
  const rateDay = convertedFrom(transaction, basis.homeCurrency) && rateOn(basis.rates, date)?.[0];
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile name={icon} size={52} />
        <View className="flex-1">
          <Text variant="heading" level={2}>
            {payee}
          </Text>
          <Text variant="display" tone={tone}>
            {amount}
          </Text>
          {currency !== basis.homeCurrency && homeCents !== null && (
            <Text variant="caption">
              {rateDay
                ? t('converted', { amount: format.money(homeCents), day: format.day(rateDay, 'dayYear') })
                : t('convertedByBank', { amount: format.money(homeCents) })}
            </Text>
          )}
        </View>
      </View>
      <View className="gap-1" aria-live="polite">
        <Text>{sentence}</Text>
        {isUnsure && <Text variant="caption">{counting('unsure')}</Text>}
      </View>
      <Divider />
      <View className="gap-1.5">
        <Fact label={t('date')} value={capitalize(format.day(date, 'weekdayYear'))} />
        <Fact label={list('account')} value={accountLabel(ledger.require('account', accountId))} />
        {description !== '' && <Fact label={t('bankText')} value={description} />}
      </View>
    </Card>
  );
}
