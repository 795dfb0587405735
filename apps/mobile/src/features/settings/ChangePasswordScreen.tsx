import { passwordChangeSchema } from '@savings-rate/domain/account/recovery';
import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { Card } from '../../components/Card';
import { PasswordField } from '../../components/Field';
import { SubmitButton } from '../../components/RequestButton';
import { StackScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { useCheckedForm } from '../../components/useCheckedForm';
import { commonTexts } from '../../i18n/common';
import { useTexts } from '../../i18n/texts';
import type { RouteProps } from '../../navigation/routes';
import { NewPasswordField } from '../recovery/fields';
import { changePassword } from '../recovery/passwordCalls';
import { settingsTexts } from './texts';

export function ChangePasswordScreen({ navigation }: RouteProps<'ChangePassword'>): ReactNode {
  const t = useTexts(settingsTexts);
  const common = useTexts(commonTexts);
  const newPasswordInput = useRef<TextInput>(null);
  const form = useCheckedForm({
    schema: passwordChangeSchema,
    initial: { password: '', newPassword: '' },
    fieldOfCode: { wrong_password: 'password' },
    async send(values) {
      await changePassword(values);
      showToast(t('passwordChanged'));
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  return (
    <StackScreen title={t('changePassword')}>
      <Card role="form" className="gap-4">
        <PasswordField
          label={t('currentPassword')}
          {...form.field('password')}
          enterKeyHint="next"
          onSubmitEditing={() => newPasswordInput.current?.focus()}
        />
        <NewPasswordField
          ref={newPasswordInput}
          {...form.field('newPassword')}
          onSubmitEditing={form.submit}
        />
        <SubmitButton label={common('save')} {...form.button} />
        <Text variant="caption" className="text-center">
          {t('changeNote')}
        </Text>
      </Card>
    </StackScreen>
  );
}
