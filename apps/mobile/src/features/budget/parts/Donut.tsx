import { sumOf } from '@savings-rate/domain/common/money';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import { Text } from '../../../components/Text';
import { useTexts } from '../../../i18n/texts';
import { useFormatter } from '../../../i18n/useFormatter';
import { usePalette, type Tone } from '../../../theme/theme';
import { budgetTexts } from '../texts';

const SHADES: readonly (readonly [tone: Tone, opacity: number])[] = [
  ['accent', 1],
  ['accent', 0.5],
  ['ink', 0.85],
  ['muted', 0.65],
  ['muted', 0.35],
];
export const MOST_SLICES = SHADES.length;

const SIZE = 120;
const THICKNESS = 20;
const CENTRE = SIZE / 2;
const RADIUS = (SIZE - THICKNESS) / 2;
const AROUND = 2 * Math.PI * RADIUS;
const GAP = 2;

interface Slice {
  name: string;
  /** Above 0; together they make 1. */
  share: number;
}

/** The slices run clockwise from the top, in the legend's order. A screen reader hears the legend. */
export function Donut({ slices }: { slices: readonly Slice[] }): ReactNode {
  const t = useTexts(budgetTexts);
  const format = useFormatter();
  const palette = usePalette();
  const drawn = slices.map(({ name, share }, index) => {
    const [tone, opacity] = SHADES[index] ?? ['line', 1];
    return {
      name,
      percent: share < 0.005 ? `<${format.percent(1, 0)}` : format.percent(share * 100, 0),
      start: sumOf(slices.slice(0, index), (before) => before.share) * AROUND,
      length: Math.max(share * AROUND - (slices.length > 1 ? GAP : 0), 0.5),
      colour: palette[tone],
      opacity,
    };
  });
  const spoken = t('chart', { slices: drawn.map(({ name, percent }) => `${name} ${percent}`).join(', ') });

  return (
    <View accessible role="img" aria-label={spoken} className="flex-row items-center gap-4">
      <Svg width={SIZE} height={SIZE} style={{ flexShrink: 0 }}>
        <G transform={`rotate(-90 ${CENTRE} ${CENTRE})`} fill="none" strokeWidth={THICKNESS}>
          {drawn.map(({ name, start, length, colour, opacity }) => (
            <Circle
              key={name}
              cx={CENTRE}
              cy={CENTRE}
              r={RADIUS}
              stroke={colour}
              strokeOpacity={opacity}
              strokeDasharray={[length, AROUND]}
              strokeDashoffset={-start}
            />
          ))}
        </G>
      </Svg>
      <View className="max-w-[280px] flex-1 gap-1.5">
        {drawn.map(({ name, percent, colour, opacity }) => (
          <View key={name} className="flex-row items-center gap-2">
            <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: colour, opacity }} />
            <Text variant="caption" tone="ink" className="flex-1">
              {name}
            </Text>
            <Text variant="caption">{percent}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}
