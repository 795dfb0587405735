import { useNavigation } from '@react-navigation/native';
import { monthOf } from '@savings-rate/domain/common/calendar';
import { explain } from '@savings-rate/domain/rate/explain';
import { leadingMonth } from '@savings-rate/domain/rate/offered';
import type { Period } from '@savings-rate/domain/rate/periods';
import type { ContextId } from '@savings-rate/domain/records/fields';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useLedger, useTier } from '../../../sync/hooks';
import { StandingLine } from '../../explanation/StandingLine';
import { useExplanation, useViewpoint } from '../../explanation/useExplanation';
import { usePeriodTitle } from '../../explanation/usePeriodNames';
import { ContextChip } from './ContextChip';
import { ExplanationLink } from './ExplanationLink';
import { ChangeLine, RateFigure, RateSentence } from './RateWords';
import { RecentRow } from './RecentRow';
import { Trend } from './Trend';

export function RateCard(): ReactNode {
  const navigation = useNavigation();
  const ledger = useLedger();
  const [context, setContext] = useState<ContextId>();
  const view = useViewpoint(context);
  const current = useExplanation(monthOf(view.today), view);
  const shown = useMemo(() => {
    const month = leadingMonth(ledger, view, current.standing);
    return month === current.month ? current : explain(ledger, month, view);
  }, [ledger, view, current]);
  const open = (month: Period): void => navigation.navigate('Explanation', { month, context: view.context });

  return (
    <Card tight className="pb-0 pt-3.5">
      <View className="z-10 flex-row items-center gap-2">
        <Text variant="label" tone="muted" level={2} className="flex-1">
          {usePeriodTitle(shown.month)}
        </Text>
        {useTier() === 'pro' && (
          <View className="-my-2.5 -mr-1.5">
            <ContextChip value={context} onChange={setContext} />
          </View>
        )}
      </View>
      <RateFigure explanation={shown} />
      <View className="z-10 gap-0.5">
        <RateSentence explanation={shown} />
        {current.standing === 'speaks' ? (
          <ChangeLine explanation={current} />
        ) : (
          <StandingLine explanation={current} />
        )}
      </View>
      <Trend points={shown.trend} onOpen={open} />
      <RecentRow view={view} onOpen={open} />
      <ExplanationLink checkCount={shown.checks.length} onPress={() => open(shown.month)} />
    </Card>
  );
}
