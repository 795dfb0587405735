import { passwordChangeSchema } from '@savings-rate/domain/account/recovery';
import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorText, PasswordField } from '../../components/Field';
import { StackScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { useCheckedForm } from '../../components/useCheckedForm';
import { commonTexts } from '../../i18n/common';
import { useTexts } from '../../i18n/texts';
import type { RouteProps } from '../../navigation/routes';
import { NewPasswordField } from '../recovery/NewPasswordField';
import { changePassword } from '../recovery/passwordCalls';
import { settingsTexts } from './texts';

export function ChangePasswordScreen({ navigation }: RouteProps<'ChangePassword'>): ReactNode {
  const t = useTexts(settingsTexts);
  const common = useTexts(commonTexts);
  const newPasswordInput = useRef<TextInput>(null);
  const [password, setPassword] = useState('');
  const [newPassword, setNewPassword] = useState('');

  async function change(input: object): Promise<void> {
    await changePassword(input);
    showToast(t('passwordChanged'));
    if (navigation.isFocused()) navigation.goBack();
  }
  const form = useCheckedForm(passwordChangeSchema, { password, newPassword }, change, {
    wrong_password: 'password',
  });

  return (
    <StackScreen title={t('changePassword')}>
      <Card role="form" className="gap-4">
        <PasswordField
          label={t('currentPassword')}
          value={password}
          error={form.errorOf('password')}
          onChangeText={setPassword}
          enterKeyHint="next"
          onSubmitEditing={() => newPasswordInput.current?.focus()}
        />
        <NewPasswordField
          ref={newPasswordInput}
          value={newPassword}
          error={form.errorOf('newPassword')}
          onChangeText={setNewPassword}
          onSubmitEditing={form.send}
        />
        <ErrorText>{form.error}</ErrorText>
        <Button label={common('save')} busy={form.busy} onPress={form.send} />
        <Text variant="caption" className="text-center">
          {t('changeNote')}
        </Text>
      </Card>
    </StackScreen>
  );
}
