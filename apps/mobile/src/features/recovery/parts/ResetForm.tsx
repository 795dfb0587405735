import { RESET_CODE_MINUTES, resetSchema, type ResetRequested } from '@savings-rate/domain/account/recovery';
import { useRef, type ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { SubmitButton } from '../../../components/RequestButton';
import { Text } from '../../../components/Text';
import { useCheckedForm } from '../../../components/useCheckedForm';
import { startSession } from '../../../core/session';
import { useTexts } from '../../../i18n/texts';
import { CodeField, NewPasswordField } from '../fields';
import { resetPassword } from '../passwordCalls';
import { recoveryTexts } from '../texts';

export function ResetForm({ email, delivery }: ResetRequested & { email: string }): ReactNode {
  const t = useTexts(recoveryTexts);
  const tries = useRef({ anyUnanswered: false });
  const form = useCheckedForm({
    schema: resetSchema,
    initial: { email, code: '', password: '' },
    fieldOfCode: { wrong_code: 'code' },
    send: (values) => resetPassword(values, tries.current).then(startSession),
  });
  return (
    <Card role="form" className="gap-4">
      <Text>{t.rich(delivery, { email, minutes: RESET_CODE_MINUTES })}</Text>
      <CodeField {...form.field('code')} />
      <NewPasswordField {...form.field('password')} onSubmitEditing={form.submit} />
      <SubmitButton label={t('reset')} {...form.button} />
    </Card>
  );
}
