import { signInSchema, signUpSchema, type SignedIn } from '@savings-rate/domain/credentials';
import type { Locale } from '@savings-rate/domain/locale';
import { HOME_CURRENCIES, type HomeCurrency } from '@savings-rate/domain/money';
import { refusalsByField } from '@savings-rate/domain/refusal';
import { getLocales } from 'expo-localization';
import { useRef, useState, type ReactNode } from 'react';
import { View, type TextInput } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmailField, ErrorText, PasswordField } from '../../../components/Field';
import { ChoicePills } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { api } from '../../../core/api';
import { startSession } from '../../../core/session';
import { useRequest } from '../../../core/useRequest';
import { useLocale, useTexts } from '../../../i18n/texts';
import { authTexts } from '../texts';
import { deviceTimeZone } from './deviceTimeZone';

const CURRENCY_CHOICES = HOME_CURRENCIES.map((value) => ({ value, label: value }));

function likelyCurrency(locale: Locale): HomeCurrency {
  return locale === 'fr-CA' || getLocales()[0]?.regionCode === 'CA' ? 'CAD' : 'USD';
}

/** Sign-in and sign-up in one form, so that switching between them keeps what was typed. */
export function CredentialsForm({ onForgot }: { onForgot: (email: string) => void }): ReactNode {
  const t = useTexts(authTexts);
  const locale = useLocale();
  const request = useRequest();
  const passwordInput = useRef<TextInput>(null);
  const [isNew, setIsNew] = useState(false);
  const [email, setEmail] = useState('');
  const [password, setPassword] = useState('');
  const [chosenCurrency, setChosenCurrency] = useState<HomeCurrency>();
  const [tried, setTried] = useState(false);

  const homeCurrency = chosenCurrency ?? likelyCurrency(locale);
  const input = isNew ? { email, password, locale, homeCurrency } : { email, password };
  const refusals = refusalsByField(isNew ? signUpSchema : signInSchema, input);
  const errorOf = (field: string): string | undefined => (tried ? refusals[field]?.text[locale] : undefined);

  function send(): void {
    setTried(true);
    if (refusals.email || refusals.password) return;
    const body = isNew ? { ...input, timeZone: deviceTimeZone() } : input;
    request.run(async () =>
      startSession((await api.post<SignedIn>(isNew ? '/auth/sign-up' : '/auth/sign-in', body)).data),
    );
  }

  function switchForm(): void {
    setIsNew(!isNew);
    setTried(false);
    request.clearProblem();
  }

  return (
    <>
      <Card role="form" className="gap-4">
        <EmailField
          label={t('email')}
          value={email}
          error={errorOf('email')}
          onChangeText={setEmail}
          enterKeyHint="next"
          onSubmitEditing={() => passwordInput.current?.focus()}
        />
        <PasswordField
          ref={passwordInput}
          isNew={isNew}
          label={t('password')}
          value={password}
          hint={isNew ? t('passwordHint') : undefined}
          error={errorOf('password')}
          onChangeText={setPassword}
          enterKeyHint="go"
          onSubmitEditing={send}
        />
        {isNew && (
          <ChoicePills
            label={t('homeCurrency')}
            choices={CURRENCY_CHOICES}
            value={homeCurrency}
            onChange={setChosenCurrency}
          />
        )}
        <ErrorText>{request.problem?.message}</ErrorText>
        <Button label={t(isNew ? 'signUp' : 'signIn')} busy={request.busy} onPress={send} />
        {isNew ? (
          <Text variant="caption" className="text-center">
            {t('trial')}
          </Text>
        ) : (
          <View className="-my-2">
            <Button kind="quiet" label={t('forgot')} onPress={() => onForgot(email.trim())} />
          </View>
        )}
      </Card>
      <Button small kind="secondary" label={t(isNew ? 'toSignIn' : 'toSignUp')} onPress={switchForm} />
    </>
  );
}
