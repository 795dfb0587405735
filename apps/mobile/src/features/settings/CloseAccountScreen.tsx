import { deleteAccountSchema } from '@savings-rate/domain/account/recovery';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorText, PasswordField } from '../../components/Field';
import { StackScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { useCheckedForm } from '../../components/useCheckedForm';
import { api } from '../../core/api';
import { endSession } from '../../core/session';
import { useTexts } from '../../i18n/texts';
import { ExportSheet } from './parts/ExportSheet';
import { settingsTexts } from './texts';

export function CloseAccountScreen(): ReactNode {
  const t = useTexts(settingsTexts);
  const [password, setPassword] = useState('');
  const [isExporting, setIsExporting] = useState(false);

  async function close(data: object): Promise<void> {
    await api.delete('/account', { data });
    endSession('left');
    showToast(t('deleted'));
  }
  const form = useCheckedForm(deleteAccountSchema, { password }, close, { wrong_password: 'password' });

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
        <PasswordField
          label={t('yourPassword')}
          value={password}
          error={form.errorOf('password')}
          onChangeText={setPassword}
        />
        <ErrorText>{form.error}</ErrorText>
        <Button kind="danger" label={t('deleteForGood')} busy={form.busy} onPress={form.send} />
      </Card>
      <ExportSheet visible={isExporting} onClose={() => setIsExporting(false)} />
    </StackScreen>
  );
}
