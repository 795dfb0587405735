import { StackActions, useNavigation } from '@react-navigation/native';
import type { TrendPoint } from '@savings-rate/domain/rate/schema';
import type { ContextId } from '@savings-rate/domain/records/fields';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { Touch } from '../../../components/Touch';
import { useTexts } from '../../../i18n/texts';
import { useFormatter } from '../../../i18n/useFormatter';
import { explanationTexts } from '../texts';

const HEIGHT = 76;
const LEAST_BAR_HEIGHT = 3;

interface MonthBarsProps {
  points: readonly TrendPoint[];
  context: ContextId | undefined;
}

/** What each month kept, in dollars, so that the bars add up to the period's. A month that is not whole is hollow. */
export const MonthBars = memo(function MonthBars({ points, context }: MonthBarsProps): ReactNode {
  const t = useTexts(explanationTexts);
  const format = useFormatter();
  const navigation = useNavigation();
  const kept = points.map(({ keptCents }) => keptCents);
  const most = Math.max(0, ...kept);
  const scale = HEIGHT / Math.max(1, most - Math.min(0, ...kept));
  const zero = most * scale;

  function spoken({ month, keptCents, state, standing }: TrendPoint): string {
    const name = format.month(month, 'monthYear');
    if (standing === 'no_data') return t('barEmpty', { name });
    return t(keptCents < 0 ? 'barOverspent' : 'barKept', {
      name: state === 'whole' ? name : t(state === 'running' ? 'soFar' : 'inPart', { name }),
      amount: format.dollars(Math.abs(keptCents)),
    });
  }

  function bar({ keptCents, state }: TrendPoint): ReactNode {
    const height = Math.max(LEAST_BAR_HEIGHT, Math.abs(keptCents) * scale);
    const [border, fill] = keptCents < 0 ? ['border-bad', 'bg-bad'] : ['border-accent', 'bg-accent'];
    return (
      <View
        className={`w-[70%] max-w-8 rounded border ${border} ${state === 'whole' ? fill : 'bg-tint'}`}
        style={{ height, marginTop: keptCents < 0 ? zero + 1 : zero - height }}
      />
    );
  }

  return (
    <View role="group" aria-label={t('bars')} className="mt-2 flex-row">
      <View className="absolute inset-x-0 h-px bg-line" style={{ top: zero }} />
      {points.map((point) => (
        <Touch
          key={point.month}
          aria-label={spoken(point)}
          className="flex-1 rounded-lg"
          onPress={() =>
            navigation.dispatch(StackActions.push('Explanation', { month: point.month, context }))
          }
        >
          <View className="items-center" style={{ height: HEIGHT + 6 }}>
            {point.keptCents !== 0 && bar(point)}
          </View>
          <Text aria-hidden variant="caption" className="text-center">
            {format.month(point.month).charAt(0).toUpperCase()}
          </Text>
        </Touch>
      ))}
    </View>
  );
});
