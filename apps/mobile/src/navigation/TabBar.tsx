import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Icon } from '../components/Icon';
import { TAB_BAR_SPACE } from '../components/Screen';
import { Text } from '../components/Text';
import { Touch } from '../components/Touch';
import { useTexts } from '../i18n/texts';
import { useSynced } from '../sync/hooks';
import { SHADOWS, usePalette } from '../theme/theme';
import type { TabParams } from './routes';
import { navigationTexts } from './texts';

const ICONS = {
  Home: 'home',
  Transactions: 'receipt',
  Goals: 'flag',
  Budget: 'pie-chart',
  Accounts: 'card',
} as const;

function useIsTyping(): boolean {
  const [typing, setTyping] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setTyping(true)),
      Keyboard.addListener('keyboardDidHide', () => setTyping(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return typing;
}

interface TabProps {
  name: keyof TabParams;
  active: boolean;
  onPress: () => void;
}

function Tab({ name, active, onPress }: TabProps): ReactNode {
  const t = useTexts(navigationTexts);
  const badged = useSynced(
    ({ ledger }) => name === 'Accounts' && ledger.all('link').some(({ status }) => status === 'needs_reauth'),
  );
  const tone = active ? 'link' : 'muted';
  return (
    <Touch
      role="tab"
      aria-selected={active}
      aria-label={t(badged ? 'needsReconnecting' : name)}
      onPress={onPress}
      className="min-h-14 min-w-11 grow items-center justify-center gap-1 rounded-control"
    >
      <View>
        <Icon name={active ? ICONS[name] : `${ICONS[name]}-outline`} size={23} tone={tone} />
        {badged && (
          <View className="absolute -right-2.5 -top-1.5 rounded-full bg-card">
            <Icon name="alert-circle" size={18} tone="bad" />
          </View>
        )}
      </View>
      <Text variant="tiny" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {t(name)}
      </Text>
    </Touch>
  );
}

/** Floats above the content, which fades out under it. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { page } = usePalette();
  if (useIsTyping()) return null;
  return (
    <View
      role="navigation"
      pointerEvents="box-none"
      className="absolute inset-x-0 bottom-0 items-center justify-end"
      style={{ height: insets.bottom + TAB_BAR_SPACE + 8, paddingBottom: Math.max(insets.bottom, 12) }}
    >
      <LinearGradient
        pointerEvents="none"
        colors={[`${page}00`, page]}
        locations={[0, 0.6]}
        style={StyleSheet.absoluteFill}
      />
      <View className="w-full max-w-column px-[18px]">
        <View
          role="tablist"
          className="flex-row rounded-[22px] border border-line bg-card p-1"
          style={SHADOWS.floating}
        >
          {state.routes.map(({ key, name }, index) => (
            <Tab
              key={key}
              name={name as keyof TabParams}
              active={index === state.index}
              onPress={() => {
                navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
                navigation.navigate(name);
              }}
            />
          ))}
        </View>
      </View>
    </View>
  );
}
