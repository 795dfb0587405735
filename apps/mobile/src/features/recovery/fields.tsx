import type { ReactNode } from 'react';
import { PasswordField, TextField, type TextFieldProps } from '../../components/Field';
import { useTexts } from '../../i18n/texts';
import { authTexts } from '../auth/texts';
import { recoveryTexts } from './texts';

/** For a code from an e-mail or a text message, which a phone offers to fill in. */
export function CodeField(props: Omit<TextFieldProps, 'label'>): ReactNode {
  const label = useTexts(recoveryTexts)('code');
  return <TextField autoFocus label={label} inputMode="numeric" autoComplete="one-time-code" {...props} />;
}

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
