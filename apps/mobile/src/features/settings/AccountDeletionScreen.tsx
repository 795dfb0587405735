import { deleteAccountSchema } from '@savings-rate/domain/account/recovery';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { PasswordField } from '../../components/Field';
import { SubmitButton } from '../../components/RequestButton';
import { StackScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { useCheckedForm } from '../../components/useCheckedForm';
import { api } from '../../core/api';
import { endSession } from '../../core/session';
import { useTexts } from '../../i18n/texts';
import { ExportSheet } from './parts/ExportSheet';
import { settingsTexts } from './texts';

export function AccountDeletionScreen(): ReactNode {
  const t = useTexts(settingsTexts);
  const [isExporting, setIsExporting] = useState(false);
  const form = useCheckedForm({
    schema: deleteAccountSchema,
    initial: { password: '' },
    fieldOfCode: { wrong_password: 'password' },
    async send(data) {
      await api.delete('/account', { data });
      endSession('left');
      showToast(t('deleted'));
    },
  });

  return (
    <StackScreen title={t('deleteAccount')}>
      <Card title={t('deleteTitle')}>
        <Text tone="muted">{t('deleteNote')}</Text>
        <Button
          kind="quiet"
          icon="download"
          className="-mb-2 self-start"
          label={t('exportFirst')}
          onPress={() => setIsExporting(true)}
        />
      </Card>
      <Card role="form" className="gap-4">
        <PasswordField label={t('yourPassword')} {...form.field('password')} />
        <SubmitButton kind="danger" label={t('deleteForGood')} {...form.button} />
      </Card>
      {isExporting && <ExportSheet onClose={() => setIsExporting(false)} />}
    </StackScreen>
  );
}
