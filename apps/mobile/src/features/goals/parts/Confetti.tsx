import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, Platform, useWindowDimensions, View } from 'react-native';
import { usePalette } from '../../../theme/theme';

const PIECE_COUNT = 48;
const DURATION_MS = 1800;
const TONES = ['accent', 'good', 'link', 'accent', 'muted'] as const;
const MOMENTS = Array.from({ length: 11 }, (_, step) => step / 10);
/** Turns each piece as far as can be from those before it. */
const GOLDEN_ANGLE = 2.39996;

/** One burst from the middle of the screen, which falls and fades. */
export function Confetti(): ReactNode {
  const palette = usePalette();
  const { height } = useWindowDimensions();
  const [time] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const burst = Animated.timing(time, {
      toValue: 1,
      duration: DURATION_MS,
      easing: Easing.linear,
      useNativeDriver: Platform.OS !== 'web',
    });
    burst.start();
    return () => burst.stop();
  }, [time]);

  const along = (valueAt: (moment: number) => number): Animated.AnimatedInterpolation<number> =>
    time.interpolate({ inputRange: MOMENTS, outputRange: MOMENTS.map(valueAt) });
  const opacity = along((moment) => Math.min(1, 4 * (1 - moment)));

  return (
    <View aria-hidden testID="confetti" className="absolute left-1/2 top-1/2">
      {Array.from({ length: PIECE_COUNT }, (_, index) => {
        const angle = index * GOLDEN_ANGLE;
        const flown = (moment: number): number => (140 + 5 * index) * (1 - (1 - moment) ** 5);
        const turns = `${(index % 2 === 0 ? 1 : -1) * (360 + 12 * index)}deg`;
        return (
          <Animated.View
            key={index}
            style={{
              position: 'absolute',
              width: 8,
              height: index % 3 === 0 ? 8 : 14,
              borderRadius: 3,
              backgroundColor: palette[TONES[index % TONES.length] ?? 'accent'],
              opacity,
              transform: [
                { translateX: along((moment) => 0.7 * flown(moment) * Math.cos(angle)) },
                {
                  translateY: along(
                    (moment) => flown(moment) * (Math.sin(angle) - 0.4) + (height / 3) * moment ** 2,
                  ),
                },
                { rotate: time.interpolate({ inputRange: [0, 1], outputRange: ['0deg', turns] }) },
              ],
            }}
          />
        );
      })}
    </View>
  );
}
