import { resetRequestSchema, type ResetRequested } from '@savings-rate/domain/account/recovery';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmailField } from '../../components/Field';
import { SubmitButton } from '../../components/RequestButton';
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
  const [requested, setRequested] = useState<ResetRequested & { email: string }>();
  const form = useCheckedForm({
    schema: resetRequestSchema,
    initial: { email: route.params?.email ?? '' },
    async send({ email }) {
      const { data } = await api.post<ResetRequested>('/auth/reset-code', { email });
      setRequested({ ...data, email: email.trim() });
    },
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
            {...form.field('email')}
            enterKeyHint="send"
            onSubmitEditing={form.submit}
          />
          <SubmitButton label={t('getCode')} {...form.button} />
        </Card>
      )}
    </StackScreen>
  );
}
