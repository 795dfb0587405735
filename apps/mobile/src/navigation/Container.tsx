import { DarkTheme, DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';
import { commonTexts } from '../i18n/common';
import { useTexts } from '../i18n/texts';
import { usePalette, useScheme } from '../theme/theme';
import type { StackParams } from './routes';

export const Stack = createNativeStackNavigator<StackParams>();

interface ContainerProps {
  linking?: LinkingOptions<StackParams>;
  children: ReactNode;
}

/** React Navigation in our colours, with the browser's title following the screen. */
export function Container({ linking, children }: ContainerProps): ReactNode {
  const appName = useTexts(commonTexts)('appName');
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const { page } = usePalette();
  const theme = useMemo(() => ({ ...base, colors: { ...base.colors, background: page } }), [base, page]);
  const formatter = (options?: { title?: string }): string =>
    options?.title && options.title.toLowerCase() !== appName.toLowerCase()
      ? `${options.title} · ${appName}`
      : appName;
  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={{ formatter }}>
      {children}
    </NavigationContainer>
  );
}
