import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '../theme/icons';
import { Icon } from './Icon';
import { ProLock } from './ProLock';
import { Text } from './Text';
import { Touch, type TouchProps } from './Touch';

export interface PillProps extends Omit<TouchProps, 'children'> {
  label: string;
  selected?: boolean;
  icon?: IconName;
  /** A small arrow: it opens a choice. */
  caret?: boolean;
  locked?: boolean;
}

/** It looks 36 high and takes presses over 44. */
export function Pill({
  label,
  selected,
  icon,
  caret,
  locked,
  className = '',
  ...rest
}: PillProps): ReactNode {
  const tone = selected ? 'link' : 'ink';
  const colours = selected ? 'border-accent bg-tint' : 'border-line bg-card';
  return (
    <Touch className={`min-h-11 max-w-full justify-center rounded-full ${className}`} {...rest}>
      <View
        className={`min-h-9 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 ${colours}`}
      >
        {icon && <Icon name={icon} size={15} tone={tone} />}
        <Text variant="label" tone={tone} numberOfLines={1} className="shrink">
          {label}
        </Text>
        {caret && <Icon name="caret-down" size={11} tone={tone} />}
        {locked && <ProLock />}
      </View>
    </Touch>
  );
}

export interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon?: IconName;
}

export interface ChoicePillsProps<Value> {
  label: string;
  /** Only screen readers get the label. */
  hideLabel?: boolean;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One of a few choices, all in view. */
export function ChoicePills<Value>(props: ChoicePillsProps<Value>): ReactNode {
  const { label, hideLabel, choices, value, onChange } = props;
  return (
    <View className="gap-0.5">
      {!hideLabel && (
        <Text variant="label" tone="muted">
          {label}
        </Text>
      )}
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
        {choices.map((choice) => (
          <Pill
            key={choice.label}
            role="radio"
            aria-checked={choice.value === value}
            selected={choice.value === value}
            label={choice.label}
            icon={choice.icon}
            onPress={() => onChange(choice.value)}
          />
        ))}
      </View>
    </View>
  );
}
