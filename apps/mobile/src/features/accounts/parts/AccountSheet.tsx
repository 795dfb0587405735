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

interface AccountSheetProps {
  account: Account;
  fromFiles: boolean;
  onClose: () => void;
}

export function AccountSheet({ account, fromFiles, onClose }: AccountSheetProps): ReactNode {
  const t = useTexts(accountTexts);
  const undoing = useRemoval();
  const unlinking = useRemoval();
  const { id, name } = account;
  const path = `/accounts/${encodeURIComponent(id)}`;

  const undoImport = (): void =>
    undoing.remove<{ removedCount: number }>({
      question: {
        title: t('undoTitle'),
        message: t('undoMessage', { name }),
        confirmLabel: t('undoConfirm'),
        cancelLabel: t('undoCancel'),
      },
      path: `${path}/last-import`,
      outcome: ({ removedCount }) => t('undone', { count: removedCount }),
    });

  const unlink = (): void =>
    unlinking.remove({
      question: {
        title: t('unlinkTitle', { name }),
        message: t('unlinkAccountMessage'),
        confirmLabel: t('unlink'),
      },
      path,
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
      {fromFiles && (
        <Button
          small
          kind="secondary"
          icon="arrow-undo"
          label={t('undoImport')}
          busy={undoing.busy}
          onPress={undoImport}
        />
      )}
      <Button
        small
        kind="danger"
        icon="unlink"
        label={t('unlinkAccount')}
        busy={unlinking.busy}
        onPress={unlink}
      />
    </Sheet>
  );
}
