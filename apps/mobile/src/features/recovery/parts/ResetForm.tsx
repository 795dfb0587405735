import { RESET_CODE_MINUTES, resetSchema, type ResetRequested } from '@savings-rate/domain/account/recovery';
import { useRef, useState, type ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ErrorText } from '../../../components/Field';
import { Text } from '../../../components/Text';
import { useCheckedForm } from '../../../components/useCheckedForm';
import { startSession } from '../../../core/session';
import { useTexts } from '../../../i18n/texts';
import { CodeField } from '../CodeField';
import { NewPasswordField } from '../NewPasswordField';
import { resetPassword } from '../passwordCalls';
import { recoveryTexts } from '../texts';

export function ResetForm({ email, delivery }: ResetRequested & { email: string }): ReactNode {
  const t = useTexts(recoveryTexts);
  const [code, setCode] = useState('');
  const [password, setPassword] = useState('');
  const tries = useRef({ anyUnanswered: false });
  const form = useCheckedForm(
    resetSchema,
    { email, code, password },
    async (input) => startSession(await resetPassword(input, tries.current)),
    { wrong_code: 'code' },
  );
  return (
    <Card role="form" className="gap-4">
      <Text>{t.rich(delivery, { email, minutes: RESET_CODE_MINUTES })}</Text>
      <CodeField value={code} error={form.errorOf('code')} onChangeText={setCode} />
      <NewPasswordField
        value={password}
        error={form.errorOf('password')}
        onChangeText={setPassword}
        onSubmitEditing={form.send}
      />
      <ErrorText>{form.error}</ErrorText>
      <Button label={t('reset')} busy={form.busy} onPress={form.send} />
    </Card>
  );
}
