import type { ReactNode, Ref } from 'react';
import {
  Platform,
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type View,
} from 'react-native';
import { shieldTap } from './TapShield';

export interface TouchProps extends PressableProps {
  ref?: Ref<View>;
}

type KeyPress = GestureResponderEvent & { key: string; repeat: boolean };

/** Anything that can be pressed: a button unless `role` says otherwise. It dims and shrinks under a finger. */
export function Touch({
  role = 'button',
  className = '',
  onPress,
  disabled,
  ...rest
}: TouchProps): ReactNode {
  // Browsers press only buttons with the space bar, though people expect it of switches and tabs too.
  function pressOnSpace(event: KeyPress): void {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    if (!event.repeat) onPress?.(event);
  }
  function press(event: GestureResponderEvent): void {
    shieldTap(event);
    onPress?.(event);
  }
  return (
    <Pressable
      role={role}
      onPress={press}
      disabled={disabled}
      className={`active:opacity-70 motion-safe:active:scale-[0.98] ${disabled ? 'opacity-50' : ''} ${className}`}
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown: pressOnSpace })}
      {...rest}
    />
  );
}
