import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { commonTexts } from '../i18n/common';
import { useTexts } from '../i18n/texts';
import { useTier } from '../sync/hooks';
import { Icon } from './Icon';

export interface ProGate {
  /** Pass it to the control, which then wears the lock. */
  locked: boolean;
  /** Wraps an action so that a Standard user gets the paywall in its place. */
  gate<Args extends unknown[]>(action: (...args: Args) => void): (...args: Args) => void;
}

export function useProGate(): ProGate {
  const navigation = useNavigation();
  const locked = useTier() !== 'pro';
  return { locked, gate: (action) => (locked ? () => navigation.navigate('Paywall') : action) };
}

export function ProLock(): ReactNode {
  const t = useTexts(commonTexts);
  return (
    <View
      role="img"
      aria-label={t('needsPro')}
      className="h-[18px] w-[18px] items-center justify-center rounded-full bg-accent"
    >
      <Icon name="lock-closed" size={10} tone="onAccent" />
    </View>
  );
}
