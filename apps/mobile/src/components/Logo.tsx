import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { usePalette } from '../theme/theme';

/** A percent sign whose stroke points up. */
export function Logo({ size = 64 }: { size?: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={18} fill={usePalette().accent} />
        <G fill="none" stroke="white" strokeWidth={5} strokeLinecap="round" strokeLinejoin="round">
          <Circle cx={21} cy={21} r={5.5} />
          <Circle cx={43} cy={43} r={5.5} />
          <Path d="M17 47 46 18M36 17h11v11" />
        </G>
      </Svg>
    </View>
  );
}
