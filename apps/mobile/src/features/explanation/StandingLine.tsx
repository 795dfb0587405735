import { useNavigation } from '@react-navigation/native';
import { dayOfMonth, daysBetween } from '@savings-rate/domain/common/calendar';
import { capitalize } from '@savings-rate/domain/common/format';
import { USUAL_DELAY_DAYS } from '@savings-rate/domain/rate/months';
import type { Explanation } from '@savings-rate/domain/rate/schema';
import { EARLY_DAYS } from '@savings-rate/domain/rate/standing';
import { isFromFiles } from '@savings-rate/domain/records/providers';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useTexts } from '../../i18n/texts';
import { useFormatter } from '../../i18n/useFormatter';
import { useSynced, useToday } from '../../sync/hooks';
import { explanationTexts } from './texts';

function MissingData({
  words,
  action,
  onPress,
}: {
  words: string;
  action: string;
  onPress: () => void;
}): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center gap-x-1.5">
      <Text variant="caption">{words}</Text>
      <Button kind="quiet" label={action} className="-my-3" onPress={onPress} />
    </View>
  );
}

/** Why a rate cannot be taken at its word yet, with what would mend that. Home and the explanation share it. */
export function StandingLine({ explanation }: { explanation: Explanation }): ReactNode {
  const t = useTexts(explanationTexts);
  const format = useFormatter();
  const navigation = useNavigation();
  const today = useToday();
  const usesFiles = useSynced(({ ledger }) => ledger.all('link').some(isFromFiles));
  const { standing, outlook, notes, month } = explanation;
  const link = (): void => navigation.navigate('Link');
  const mend = usesFiles
    ? { action: t('addStatements'), onPress: link }
    : { action: t('seeAccounts'), onPress: () => navigation.navigate('Tabs', { screen: 'Accounts' }) };

  if (notes.some(({ kind }) => kind === 'only_cards')) {
    return <MissingData words={t('onlyCards')} action={t('addPayAccount')} onPress={link} />;
  }
  if (standing === 'no_data')
    return <MissingData words={t('noIncomeIn', { month: format.month(month) })} {...mend} />;
  if (standing === 'too_partial') return <MissingData words={t('daysMissing')} {...mend} />;
  if (standing === 'speaks' || !outlook) return null;
  const { dataUpTo, isStale, payCents, billsCents } = outlook;
  const isBehind = daysBetween(dataUpTo, today) > USUAL_DELAY_DAYS;
  if (isStale || (isBehind && payCents + billsCents === 0))
    return <MissingData words={t('dataEnds', { day: format.day(dataUpTo) })} {...mend} />;
  const amounts = { pay: format.dollars(payCents), bills: format.dollars(billsCents) };
  let what = t('rateWillMove');
  if (payCents > 0) what = t(billsCents > 0 ? 'bothToCome' : 'payToCome', amounts);
  else if (billsCents > 0) what = t('billsToCome', amounts);
  const isEarly = dayOfMonth(today) <= EARLY_DAYS;
  return <Text variant="caption">{isEarly ? t('earlyDays', { what }) : capitalize(what)}</Text>;
}
