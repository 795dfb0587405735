import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import glyphs from '../theme/glyphs.generated.json';
import type { IconName } from '../theme/icons';
import { usePalette, type Tone } from '../theme/theme';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration: screen readers skip it, so its control carries the label. */
export function Icon({ name, size = 20, tone = 'muted' }: IconProps): ReactNode {
  const color = usePalette()[tone];
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={{ fontFamily: 'Ionicons', fontSize: size, lineHeight: size, color, userSelect: 'none' }}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

export function IconTile({ name, size = 38, tone = 'accent' }: IconProps): ReactNode {
  return (
    <View
      className="items-center justify-center bg-tint"
      style={{ width: size, height: size, borderRadius: size * 0.35 }}
    >
      <Icon name={name} size={Math.round(size / 2)} tone={tone} />
    </View>
  );
}
