import { useNavigation } from '@react-navigation/native';
import { SAMPLE_PROVIDER } from '@savings-rate/domain/records/providers';
import type { Account, BankLink } from '@savings-rate/domain/records/banking';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card, Divider } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useRemoval } from '../../../components/useRemoval';
import { useTexts } from '../../../i18n/texts';
import { accountTexts } from '../texts';
import { AccountRow } from './AccountRow';
import { useLastSync } from './describe';

export function BankCard({ link, accounts }: { link: BankLink; accounts: Account[] }): ReactNode {
  const t = useTexts(accountTexts);
  const navigation = useNavigation();
  const name = link.institutionName;
  const isWorking = link.status === 'active';
  const openLinkPage = (): void => navigation.navigate('Link', { linkId: link.id });
  const unlinking = useRemoval({
    title: t('unlinkTitle', { name }),
    message: t('unlinkBankMessage'),
    confirmLabel: t('unlink'),
    path: `/links/${encodeURIComponent(link.id)}`,
    outcome: () => t('unlinked', { name }),
  });

  return (
    <Card tight title={name} highlighted={!isWorking}>
      {!isWorking && (
        <View className="my-1.5 gap-2.5 rounded-tile bg-tint p-3">
          <View className="flex-row gap-2">
            <Icon name="alert-circle" tone="link" />
            <Text className="flex-1">{t('needsReauth')}</Text>
          </View>
          <Button small label={t('reconnect')} onPress={openLinkPage} />
        </View>
      )}
      {accounts.map((account) => (
        <AccountRow key={account.id} account={account} fromFiles={false} />
      ))}
      <Divider className="mt-1.5" />
      <View className="flex-row items-center gap-4 pt-1">
        <Text variant="caption" className="flex-1">
          {useLastSync(link.lastSyncAt)}
        </Text>
        {isWorking && link.provider === SAMPLE_PROVIDER && (
          <Button kind="quiet" label={t('simulate')} onPress={openLinkPage} />
        )}
        <Button kind="quiet" label={t('unlink')} aria-label={t('unlinkNamed', { name })} {...unlinking} />
      </View>
    </Card>
  );
}

/** Files name no institution, so their accounts share one card. */
export function FilesCard({ accounts }: { accounts: Account[] }): ReactNode {
  const t = useTexts(accountTexts);
  return (
    <Card tight title={t('statements')}>
      {accounts.map((account, index) => (
        <Fragment key={account.id}>
          {index > 0 && <Divider className="mb-1.5" />}
          <AccountRow account={account} fromFiles />
        </Fragment>
      ))}
    </Card>
  );
}
