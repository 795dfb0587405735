import type { Account } from '@savings-rate/domain/records/banking';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { SwitchRow } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useRemoval } from '../../../components/useRemoval';
import { useTexts } from '../../../i18n/texts';
import { submit } from '../../../sync/actions';
import { accountTexts } from '../texts';
import { useAccountKind, useLastSync } from './describe';
import { FileList } from './FileList';

interface AccountSheetProps {
  account: Account;
  onEdit: () => void;
  onClose: () => void;
}

export function AccountSheet({ account, onEdit, onClose }: AccountSheetProps): ReactNode {
  const t = useTexts(accountTexts);
  const { id, name } = account;
  const unlinking = useRemoval({
    title: t('unlinkTitle', { name }),
    message: t('unlinkAccountMessage'),
    confirmLabel: t('unlink'),
    path: `/accounts/${encodeURIComponent(id)}`,
    outcome: () => t('unlinked', { name }),
  });

  return (
    <Sheet title={name} onClose={onClose}>
      <Text variant="caption" className="-mt-1">
        {[useAccountKind(account), useLastSync(account.lastSyncAt)].filter(Boolean).join(' · ')}
      </Text>
      <View>
        <SwitchRow
          label={t('include')}
          detail={t('includeDetail')}
          value={account.includeInRate}
          onChange={(includeInRate) => submit('editAccount', { id, includeInRate })}
        />
        <SwitchRow
          label={t('closed')}
          detail={t('closedDetail')}
          value={account.closed}
          onChange={(closed) => submit('editAccount', { id, closed })}
        />
      </View>
      <Button small kind="secondary" icon="pencil" label={t('edit')} onPress={onEdit} />
      <FileList account={account} />
      <Button small kind="danger" icon="unlink" label={t('unlinkAccount')} {...unlinking} />
    </Sheet>
  );
}
