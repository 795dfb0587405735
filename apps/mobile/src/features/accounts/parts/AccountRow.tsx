import { useNavigation } from '@react-navigation/native';
import type { Account, AccountType } from '@savings-rate/domain/records/banking';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useTexts } from '../../../i18n/texts';
import { useFormatter } from '../../../i18n/useFormatter';
import type { IconName } from '../../../theme/icons';
import { accountTexts } from '../texts';
import { AccountForm } from './AccountForm';
import { AccountSheet } from './AccountSheet';
import { useAccountKind } from './describe';
import { MissingDays } from './FileList';

const ICONS: Record<AccountType, IconName> = {
  checking: 'wallet',
  savings: 'cash',
  credit: 'card',
  other: 'business',
};

/** How far the files go, and the way to add the next one. */
function FileLine({ account: { id, name, dataUpTo } }: { account: Account }): ReactNode {
  const t = useTexts(accountTexts);
  const format = useFormatter();
  const navigation = useNavigation();
  return (
    <View className="-mt-1 flex-row items-center gap-3">
      <Text variant="caption" className="flex-1">
        {dataUpTo && t('dataUntil', { day: format.day(dataUpTo, 'dayYear') })}
      </Text>
      <Button
        kind="quiet"
        label={t('addFile')}
        aria-label={t('addFileTo', { name })}
        onPress={() => navigation.navigate('Link', { accountId: id })}
      />
    </View>
  );
}

export function AccountRow({ account, fromFiles }: { account: Account; fromFiles: boolean }): ReactNode {
  const t = useTexts(accountTexts);
  const format = useFormatter();
  const [open, setOpen] = useState<'sheet' | 'form'>();
  const { name, type, balanceCents, currency, includeInRate, closed } = account;
  const detail = [useAccountKind(account), closed && t('isClosed'), !includeInRate && t('leftOut')];
  return (
    <>
      <ListRow
        bare
        chevron
        wideDetail
        icon={ICONS[type]}
        title={name}
        detail={detail.filter(Boolean).join(' · ')}
        value={balanceCents === undefined ? undefined : format.money(balanceCents, { currency })}
        valueTone={includeInRate ? 'ink' : 'muted'}
        onPress={() => setOpen('sheet')}
      />
      {fromFiles && !closed && <FileLine account={account} />}
      {fromFiles && <MissingDays account={account} />}
      {open === 'sheet' && (
        <AccountSheet account={account} onEdit={() => setOpen('form')} onClose={() => setOpen(undefined)} />
      )}
      {open === 'form' && (
        <AccountForm account={account} fromFiles={fromFiles} onClose={() => setOpen(undefined)} />
      )}
    </>
  );
}
