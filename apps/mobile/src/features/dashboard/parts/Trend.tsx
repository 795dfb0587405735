import type { Month } from '@savings-rate/domain/common/calendar';
import { isOffScale, LARGEST_RATE_SHOWN } from '@savings-rate/domain/common/format';
import type { TrendPoint } from '@savings-rate/domain/rate/schema';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { Text } from '../../../components/Text';
import { Touch } from '../../../components/Touch';
import { useTexts } from '../../../i18n/texts';
import { useFormatter } from '../../../i18n/useFormatter';
import { usePalette } from '../../../theme/theme';
import { dashboardTexts } from '../texts';
import { trendScale } from './trendScale';

const LABEL_ROOM = 21;
const PLOT_HEIGHT = 40;
const HEIGHT = LABEL_ROOM + PLOT_HEIGHT + 8;
const MARK_SIZE = 14;
const MARKS = {
  within: 'M3 7a4 4 0 1 0 8 0a4 4 0 1 0-8 0Z',
  above: 'M7 2.5 12 11H2Z',
  below: 'M7 11.5 2 3h10Z',
} as const;
const LARGEST_TEXT_SCALE = 1.2;

interface TrendProps {
  points: readonly TrendPoint[];
  onOpen: (month: Month) => void;
}

/** Six months, each a button. Only whole months are solid, and one with no rate to speak of is a gap. */
export function Trend({ points: all, onOpen }: TrendProps): ReactNode {
  const t = useTexts(dashboardTexts);
  const format = useFormatter();
  const palette = usePalette();
  const points = all.map((point) => (point.standing === 'speaks' ? point : { ...point, rate: null }));
  if (points.every(({ rate }) => rate === null)) return <View className="h-2" />;

  const scale = trendScale(points.flatMap(({ rate }) => rate ?? []));
  const yOf = (rate: number): number => LABEL_ROOM + scale.depthOf(rate) * PLOT_HEIGHT;
  // In percent of the width, so that nothing waits for a measurement.
  const xOf = (index: number): number => ((index + 0.5) * 100) / points.length;
  const zero = yOf(0);

  const segments = points.flatMap(({ rate, state }, index) => {
    const before = points[index - 1];
    if (rate === null || !before || before.rate === null) return [];
    const isSure = state === 'whole' && before.state === 'whole';
    return [{ x1: xOf(index - 1), y1: yOf(before.rate), x2: xOf(index), y2: yOf(rate), isSure }];
  });
  const area = segments.map(({ x1, y1, x2, y2 }) => `M${x1} ${zero}V${y1}L${x2} ${y2}V${zero}Z`).join('');

  const spoken = ({ month, rate, state, standing }: TrendPoint): string =>
    t(standing === 'too_early' ? 'early' : rate === null ? 'gap' : state, {
      month: format.month(month, 'monthYear'),
      rate: format.percent(rate),
    });

  function labelOf(rate: number): string {
    if (!isOffScale(rate)) return format.percent(rate, 0);
    return (rate < 0 ? '<' : '>') + format.percent(Math.sign(rate) * LARGEST_RATE_SHOWN, 0);
  }

  function mark({ rate, state }: TrendPoint): ReactNode {
    if (rate === null) return null;
    const colour = rate < 0 ? palette.bad : palette.accent;
    return (
      <View
        className="absolute inset-x-0 items-center"
        style={{ bottom: HEIGHT - yOf(rate) - MARK_SIZE / 2 }}
      >
        {/* The running month's rate is the large number above. */}
        {state !== 'running' && (
          <Text
            variant="tiny"
            className={rate < 0 ? 'rounded bg-card px-0.5' : ''}
            tone="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
          >
            {labelOf(rate)}
          </Text>
        )}
        <Svg width={MARK_SIZE} height={MARK_SIZE}>
          <Path
            d={MARKS[scale.overflowOf(rate) ?? 'within']}
            fill={state === 'whole' ? colour : palette.card}
            stroke={colour}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    );
  }

  return (
    <View className="-mx-2 mt-0.5">
      <View className="absolute inset-0 flex-row">
        {points.map((point) => (
          <Touch
            key={point.month}
            aria-label={spoken(point)}
            className="flex-1 rounded-tile active:bg-tint"
            onPress={() => onOpen(point.month)}
          />
        ))}
      </View>
      <View
        accessible
        role="img"
        aria-label={t('trend', { months: points.map(spoken).join('; ') })}
        pointerEvents="none"
      >
        <View className="absolute inset-0">
          <Svg width="100%" height={HEIGHT} viewBox={`0 0 100 ${HEIGHT}`} preserveAspectRatio="none">
            {area ? <Path d={area} fill={palette.accent} fillOpacity={0.12} /> : null}
          </Svg>
        </View>
        <View className="absolute inset-0">
          <Svg width="100%" height={HEIGHT}>
            <Line x1="2.5%" x2="97.5%" y1={zero} y2={zero} stroke={palette.line} />
            {segments.map(({ x1, y1, x2, y2, isSure }) => (
              <Line
                key={x1}
                {...{ x1: `${x1}%`, y1, x2: `${x2}%`, y2 }}
                stroke={palette.accent}
                strokeWidth={2.5}
                strokeDasharray={isSure ? undefined : '3 5'}
              />
            ))}
          </Svg>
        </View>
        <View className="flex-row pb-1.5">
          {points.map((point) => (
            <View key={point.month} className="flex-1">
              <View style={{ height: HEIGHT }}>{mark(point)}</View>
              <Text
                variant="caption"
                numberOfLines={1}
                maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
                className="text-center"
              >
                {format.month(point.month, 'monthShort')}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}
