import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { IconName } from '../theme/icons';
import { SHADOWS, usePalette, type Tone } from '../theme/theme';
import { Icon } from './Icon';
import { ProLock } from './ProLock';
import { Text } from './Text';
import { Touch, type TouchProps } from './Touch';

const KINDS = {
  /** A screen's one main action. */
  primary: { frame: 'bg-accent', tone: 'onAccent' },
  secondary: { frame: 'border border-line bg-card', tone: 'ink' },
  danger: { frame: 'border border-bad bg-card', tone: 'bad' },
  /** Only its words, in the accent colour. */
  quiet: { frame: '', tone: 'link' },
} as const;

interface ControlProps extends Omit<TouchProps, 'children'> {
  label: string;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  /** Wears the Pro lock. */
  locked?: boolean;
}

export interface ButtonProps extends ControlProps {
  kind?: keyof typeof KINDS;
  /** 44 high in place of 56, as a quiet button always is. */
  small?: boolean;
  icon?: IconName;
}

function Spinner({ tone }: { tone: Tone }): ReactNode {
  return <ActivityIndicator aria-hidden color={usePalette()[tone]} />;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, kind = 'primary', small, icon, busy, locked, onPress, className = '', ...rest } = props;
  const { frame, tone } = KINDS[kind];
  const isLarge = !small && kind !== 'quiet';
  const size = isLarge ? 'min-h-14 rounded-control px-5' : 'min-h-11 min-w-11 rounded-tile';
  const padding = isLarge || kind === 'quiet' ? '' : 'px-4';
  return (
    <Touch
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      className={`flex-row items-center justify-center gap-2 py-2 ${size} ${padding} ${frame} ${className}`}
      style={kind === 'primary' && isLarge && !rest.disabled ? SHADOWS.glow : undefined}
      {...rest}
    >
      {busy ? <Spinner tone={tone} /> : icon && <Icon name={icon} size={18} tone={tone} />}
      <Text variant={isLarge ? 'heading' : 'label'} tone={tone} className="shrink text-center">
        {label}
      </Text>
      {locked && <ProLock />}
    </Touch>
  );
}

export interface IconButtonProps extends ControlProps {
  icon: IconName;
  tone?: Tone;
  outlined?: boolean;
}

/** `label` is what a screen reader says. */
export function IconButton(props: IconButtonProps): ReactNode {
  const { icon, label, tone = 'muted', outlined, busy, locked, onPress, className = '', ...rest } = props;
  const frame = outlined ? 'border border-line bg-card' : '';
  return (
    <Touch
      aria-label={label}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      className={`h-11 w-11 items-center justify-center rounded-tile ${frame} ${className}`}
      {...rest}
    >
      {busy ? <Spinner tone={tone} /> : <Icon name={icon} size={22} tone={tone} />}
      {locked && (
        <View className="absolute right-0 top-0">
          <ProLock />
        </View>
      )}
    </Touch>
  );
}
