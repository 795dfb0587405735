import { signInSchema, signUpSchema, type SignedIn } from '@savings-rate/domain/account/credentials';
import type { Locale } from '@savings-rate/domain/common/locale';
import { HOME_CURRENCIES, type HomeCurrency } from '@savings-rate/domain/common/money';
import { getLocales } from 'expo-localization';
import { useRef, useState, type ReactNode } from 'react';
import { View, type TextInput } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmailField, PasswordField } from '../../../components/Field';
import { ChoicePills } from '../../../components/Pill';
import { SubmitButton } from '../../../components/RequestButton';
import { Text } from '../../../components/Text';
import { useCheckedForm } from '../../../components/useCheckedForm';
import { api } from '../../../core/api';
import { startSession } from '../../../core/session';
import { useLocale, useTexts } from '../../../i18n/texts';
import { authTexts } from '../texts';
import { deviceTimeZone } from './deviceTimeZone';

const CURRENCY_CHOICES = HOME_CURRENCIES.map((value) => ({ value, label: value }));
const newCredentialsSchema = signUpSchema.pick({ email: true, password: true });

function likelyCurrency(locale: Locale): HomeCurrency {
  return locale === 'fr-CA' || getLocales()[0]?.regionCode === 'CA' ? 'CAD' : 'USD';
}

/** Sign-in and sign-up in one form, so that switching between them keeps what was typed. */
export function CredentialsForm({ onForgot }: { onForgot: (email: string) => void }): ReactNode {
  const t = useTexts(authTexts);
  const locale = useLocale();
  const passwordInput = useRef<TextInput>(null);
  const [isNew, setIsNew] = useState(false);
  const [chosenCurrency, setChosenCurrency] = useState<HomeCurrency>();

  const homeCurrency = chosenCurrency ?? likelyCurrency(locale);
  const form = useCheckedForm({
    schema: isNew ? newCredentialsSchema : signInSchema,
    initial: { email: '', password: '' },
    async send(typed) {
      const reply = isNew
        ? api.post<SignedIn>('/auth/sign-up', { ...typed, locale, homeCurrency, timeZone: deviceTimeZone() })
        : api.post<SignedIn>('/auth/sign-in', typed);
      startSession((await reply).data);
    },
  });

  function switchForm(): void {
    setIsNew(!isNew);
    form.clearErrors();
  }

  return (
    <>
      <Card role="form" className="gap-4">
        <EmailField
          label={t('email')}
          {...form.field('email')}
          enterKeyHint="next"
          onSubmitEditing={() => passwordInput.current?.focus()}
        />
        <PasswordField
          ref={passwordInput}
          isNew={isNew}
          label={t('password')}
          hint={isNew ? t('passwordHint') : undefined}
          {...form.field('password')}
          enterKeyHint="go"
          onSubmitEditing={form.submit}
        />
        {isNew && (
          <ChoicePills
            label={t('homeCurrency')}
            choices={CURRENCY_CHOICES}
            value={homeCurrency}
            onChange={setChosenCurrency}
          />
        )}
        <SubmitButton label={t(isNew ? 'signUp' : 'signIn')} {...form.button} />
        {isNew ? (
          <Text variant="caption" className="text-center">
            {t('trial')}
          </Text>
        ) : (
          <View className="-my-2">
            <Button kind="quiet" label={t('forgot')} onPress={() => onForgot(form.values.email.trim())} />
          </View>
        )}
      </Card>
      <Button small kind="secondary" label={t(isNew ? 'toSignIn' : 'toSignUp')} onPress={switchForm} />
    </>
  );
}
