import { useNavigation } from '@react-navigation/native';
import { dayOfMonth } from '@savings-rate/domain/common/calendar';
import { capitalize } from '@savings-rate/domain/common/format';
import type { Explanation, Outlook } from '@savings-rate/domain/rate/schema';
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

function Lack({ words, action, onPress }: { words: string; action: string; onPress: () => void }): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center gap-x-1.5">
      <Text variant="caption">{words}</Text>
      <Button kind="quiet" label={action} className="-my-3" onPress={onPress} />
    </View>
  );
}

function ToCome({ outlook: { payCents, billsCents } }: { outlook: Outlook }): ReactNode {
  const t = useTexts(explanationTexts);
  const format = useFormatter();
  const amounts = { pay: format.dollars(payCents), bills: format.dollars(billsCents) };
  let what = t('rateWillMove');
  if (payCents > 0) what = t(billsCents > 0 ? 'bothToCome' : 'payToCome', amounts);
  else if (billsCents > 0) what = t('billsToCome', amounts);
  const isEarly = dayOfMonth(useToday()) <= EARLY_DAYS;
  return <Text variant="caption">{isEarly ? t('earlyDays', { what }) : capitalize(what)}</Text>;
}

/** Why a rate cannot be taken at its word yet, with what would mend that. Home and the explanation share it. */
export function StandingLine({ explanation }: { explanation: Explanation }): ReactNode {
  const t = useTexts(explanationTexts);
  const format = useFormatter();
  const navigation = useNavigation();
  const usesFiles = useSynced(({ ledger }) => ledger.all('link').some(isFromFiles));
  const { standing, outlook, notes, month } = explanation;
  const link = (): void => navigation.navigate('Link');
  const mend = usesFiles
    ? { action: t('addStatements'), onPress: link }
    : { action: t('seeAccounts'), onPress: () => navigation.navigate('Tabs', { screen: 'Accounts' }) };

  if (notes.some(({ kind }) => kind === 'only_cards')) {
    return <Lack words={t('onlyCards')} action={t('addPayAccount')} onPress={link} />;
  }
  if (standing === 'no_data')
    return <Lack words={t('noIncomeIn', { month: format.month(month) })} {...mend} />;
  if (standing === 'too_partial') return <Lack words={t('daysMissing')} {...mend} />;
  if (standing === 'speaks' || !outlook) return null;
  if (outlook.isStale) return <Lack words={t('dataEnds', { day: format.day(outlook.dataUpTo) })} {...mend} />;
  return <ToCome outlook={outlook} />;
}
