import type { ReactNode } from 'react';
import { PasswordField, type TextFieldProps } from '../../components/Field';
import { useTexts } from '../../i18n/texts';
import { authTexts } from '../auth/texts';
import { recoveryTexts } from './texts';

export function NewPasswordField(props: Omit<TextFieldProps, 'label'>): ReactNode {
  const label = useTexts(recoveryTexts)('newPassword');
  return (
    <PasswordField
      isNew
      label={label}
      hint={useTexts(authTexts)('passwordHint')}
      enterKeyHint="go"
      {...props}
    />
  );
}
