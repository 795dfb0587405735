import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { Logo } from '../../components/Logo';
import { ChoicePills } from '../../components/Pill';
import { Text } from '../../components/Text';
import { device } from '../../core/device';
import { serverUrl, usePreferences } from '../../core/preferences';
import { useSession } from '../../core/session';
import { commonTexts, LANGUAGE_CHOICES } from '../../i18n/common';
import { useLocale, useTexts } from '../../i18n/texts';
import type { RouteProps } from '../../navigation/routes';
import { GUTTER } from '../../theme/theme';
import { CredentialsForm } from './parts/CredentialsForm';
import { DemoButton } from './parts/DemoButton';
import { ServerForm } from './parts/ServerForm';
import { authTexts } from './texts';

export function WelcomeScreen({ navigation }: RouteProps<'Welcome'>): ReactNode {
  const t = useTexts(authTexts);
  const common = useTexts(commonTexts);
  const ending = useSession((session) => session.ending);
  const address = usePreferences(serverUrl);
  const [isChoosingServer, setIsChoosingServer] = useState(address === '');
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View role="main" className="flex-1 bg-page" style={{ paddingTop: top }}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, padding: GUTTER, paddingBottom: bottom + GUTTER }}
      >
        <View className="w-full max-w-[400px] items-end self-center">
          <ChoicePills
            hideLabel
            label={t('language')}
            choices={LANGUAGE_CHOICES}
            value={useLocale()}
            onChange={(locale) => usePreferences.setState({ locale, isLocaleChosen: true })}
          />
        </View>
        <View className="w-full max-w-[400px] grow justify-center gap-3 self-center pb-8 pt-3">
          <View className="mb-3 items-center gap-2 px-4">
            <Logo />
            <Text variant="display" level={1} className="mt-2 text-center">
              {common('appName')}
            </Text>
            <Text tone="muted" className="text-center">
              {t(ending === null || ending === 'left' ? 'promise' : ending)}
            </Text>
          </View>
          {isChoosingServer ? (
            <ServerForm onDone={() => setIsChoosingServer(false)} />
          ) : (
            <>
              <DemoButton />
              <CredentialsForm onForgot={(email) => navigation.navigate('Recovery', { email })} />
              {device.choosesServer && (
                <Button
                  kind="quiet"
                  label={t('changeServer', { address })}
                  onPress={() => setIsChoosingServer(true)}
                />
              )}
            </>
          )}
        </View>
      </ScrollView>
    </View>
  );
}
