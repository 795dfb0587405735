import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { SHADOWS } from '../theme/theme';
import { Text } from './Text';
import { Touch } from './Touch';

export interface CardProps extends ViewProps {
  title?: string;
  /** Beside the title, such as a quiet button. */
  action?: ReactNode;
  /** An accent border, for the one card that asks for attention. */
  highlighted?: boolean;
  /** Little space above and below, for a card made of rows. */
  tight?: boolean;
  /** Makes the whole card a button; it must then hold no other control. */
  onPress?: () => void;
}

export function Card(props: CardProps): ReactNode {
  const { title, action, highlighted, tight, onPress, className = '', children, ...rest } = props;
  const border = highlighted ? 'border-accent' : 'border-line';
  const frame = `rounded-card border bg-card px-4 ${tight ? 'py-1.5' : 'py-4'} ${border} ${className}`;
  const content = (
    <>
      {title !== undefined && (
        <View className={`flex-row items-center gap-3 pb-1 ${tight ? 'pt-2.5' : ''}`}>
          <Text variant="heading" level={onPress ? undefined : 2} className="flex-1">
            {title}
          </Text>
          {action ? <View className="-my-3">{action}</View> : null}
        </View>
      )}
      {children}
    </>
  );
  return onPress ? (
    <Touch onPress={onPress} className={frame} style={SHADOWS.faint} {...rest}>
      {content}
    </Touch>
  ) : (
    <View className={frame} style={SHADOWS.faint} {...rest}>
      {content}
    </View>
  );
}

export function Divider({ className = '' }: { className?: string }): ReactNode {
  return <View className={`h-px bg-line ${className}`} />;
}
