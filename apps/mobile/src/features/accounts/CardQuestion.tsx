import { accountLabel } from '@savings-rate/domain/records/accountLabel';
import type { Account } from '@savings-rate/domain/records/banking';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useTexts } from '../../i18n/texts';
import { submit } from '../../sync/actions';
import { useSynced } from '../../sync/hooks';
import { accountTexts } from './texts';

/** The accounts in the rate that read like a credit card and are stored as another type. */
export function useLikelyCards(): Account[] {
  const accounts = useSynced(({ ledger }) => ledger.all('account'));
  return accounts.filter(({ cardQuestion, includeInRate }) => cardQuestion === 'open' && includeInRate);
}

export function CardQuestion({ account }: { account: Account }): ReactNode {
  const t = useTexts(accountTexts);
  const { id, type } = account;
  const question = t('isItACard', { name: accountLabel(account) });
  return (
    <View role="group" aria-label={question} className="gap-1 py-2">
      <Text variant="strong">{question}</Text>
      <Text>{t('readsLikeACard')}</Text>
      <View className="flex-row flex-wrap gap-x-2">
        <Pill label={t('credit')} onPress={() => submit('editAccount', { id, type: 'credit' })} />
        <Pill label={t(type)} onPress={() => submit('editAccount', { id, type })} />
      </View>
    </View>
  );
}
