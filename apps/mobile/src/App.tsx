import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { LoadingPage } from './components/EmptyState';
import { TapShield } from './components/TapShield';
import { device } from './core/device';
import { useSession } from './core/session';
import { useLocale } from './i18n/texts';
import { SignedOutApp } from './navigation/SignedOutApp';
import { useSignedInApp } from './navigation/useSignedInApp';
import { useFontsReady } from './theme/fonts';
import { useScheme, useThemeClasses } from './theme/theme';

function Content(): ReactNode {
  const userId = useSession((session) => session.user?.userId);
  const SignedInApp = useSignedInApp();
  if (!useFontsReady()) return null;
  if (!userId) return <SignedOutApp />;
  return SignedInApp ? <SignedInApp key={userId} /> : <LoadingPage />;
}

export function App(): ReactNode {
  const locale = useLocale();
  useEffect(() => device.declareLanguage(locale), [locale]);
  useThemeClasses();
  return (
    <SafeAreaProvider>
      <StatusBar style={useScheme() === 'dark' ? 'light' : 'dark'} />
      <View className="flex-1 bg-page">
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <Content />
        </KeyboardAvoidingView>
        <TapShield />
      </View>
    </SafeAreaProvider>
  );
}
