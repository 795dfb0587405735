import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import type { IconName } from '../theme/icons';
import { ENTRY_MS, useReducedMotion } from '../theme/motion';
import { SHADOWS } from '../theme/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

export interface ToastOptions {
  icon?: IconName;
  /** Such as Undo. */
  action?: { label: string; onPress: () => void };
}

type ToastContent = ToastOptions & { message: string; isError?: boolean };

const BRIEF_MS = 4000;
const LONG_MS = 8000;
/** Clear of the tab bar and of a screen's footer. */
const BOTTOM_OFFSET = 92;
const STILL = { type: 'timing', duration: 0 } as const;
const SLIDING = { type: 'timing', duration: ENTRY_MS } as const;

function show(props: ToastContent): void {
  const visibilityTime = props.action || props.isError ? LONG_MS : BRIEF_MS;
  AccessibilityInfo.announceForAccessibility(props.message);
  // A sheet that closes in the same press would take its toast with it.
  setTimeout(() => Toast.show({ props, visibilityTime }));
}

export function showToast(message: string, options?: ToastOptions): void {
  show({ message, ...options });
}

export function showError(message: string): void {
  show({ message, icon: 'alert-circle', isError: true });
}

function ToastCard({ props, isVisible, hide }: ToastConfigParams<ToastContent>): ReactNode {
  if (!isVisible) return null;
  const { message, icon = 'checkmark-circle', action, isError } = props;
  return (
    <View className="w-full max-w-column px-4">
      <View
        role="alert"
        className="min-h-14 flex-row items-center gap-3 rounded-control border border-line bg-card px-4 py-1.5"
        style={SHADOWS.floating}
      >
        <Icon name={icon} size={22} tone={isError ? 'bad' : 'accent'} />
        <Text className="flex-1 py-1.5">{message}</Text>
        {action && (
          <Button
            kind="quiet"
            label={action.label}
            onPress={() => {
              hide();
              action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}

const CONFIG: ToastConfig = { themed: (params) => <ToastCard {...params} /> };

/** Toasts appear in the host that was mounted last, so each sheet has its own, above the sheet. */
export function ToastHost({ position = 'bottom' }: { position?: 'top' | 'bottom' }): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={CONFIG}
      type="themed"
      animationConfig={useReducedMotion() ? STILL : SLIDING}
      position={position}
      topOffset={top + 12}
      bottomOffset={bottom + BOTTOM_OFFSET}
      avoidKeyboard={false}
    />
  );
}
