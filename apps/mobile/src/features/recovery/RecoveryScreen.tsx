import { resetRequestSchema, type ResetRequested } from '@savings-rate/domain/account/recovery';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmailField, ErrorText } from '../../components/Field';
import { StackScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useCheckedForm } from '../../components/useCheckedForm';
import { api } from '../../core/api';
import { useTexts } from '../../i18n/texts';
import type { RouteProps } from '../../navigation/routes';
import { authTexts } from '../auth/texts';
import { ResetForm } from './parts/ResetForm';
import { recoveryTexts } from './texts';

export function RecoveryScreen({ route }: RouteProps<'Recovery'>): ReactNode {
  const t = useTexts(recoveryTexts);
  const auth = useTexts(authTexts);
  const [email, setEmail] = useState(route.params?.email ?? '');
  const [requested, setRequested] = useState<ResetRequested & { email: string }>();
  const form = useCheckedForm(resetRequestSchema, { email: email.trim() }, async (input) => {
    setRequested({ ...input, ...(await api.post<ResetRequested>('/auth/reset-code', input)).data });
  });

  return (
    <StackScreen title={t('title')}>
      {requested ? (
        <>
          <ResetForm {...requested} />
          <Button kind="quiet" label={t('startOver')} onPress={() => setRequested(undefined)} />
        </>
      ) : (
        <Card role="form" className="gap-4">
          <Text>{t('intro')}</Text>
          <EmailField
            label={auth('email')}
            value={email}
            error={form.errorOf('email')}
            onChangeText={setEmail}
            enterKeyHint="send"
            onSubmitEditing={form.send}
          />
          <ErrorText>{form.error}</ErrorText>
          <Button label={t('getCode')} busy={form.busy} onPress={form.send} />
        </Card>
      )}
    </StackScreen>
  );
}
