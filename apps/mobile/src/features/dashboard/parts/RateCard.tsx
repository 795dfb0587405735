import { useNavigation } from '@react-navigation/native';
import { monthOf } from '@savings-rate/domain/common/calendar';
import { explain } from '@savings-rate/domain/rate/explain';
import { leadingMonth } from '@savings-rate/domain/rate/offered';
import type { Period } from '@savings-rate/domain/rate/periods';
import type { ContextId } from '@savings-rate/domain/records/fields';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touch } from '../../../components/Touch';
import { useTexts } from '../../../i18n/texts';
import { useLedger, useTier } from '../../../sync/hooks';
import { useLikelyCards } from '../../accounts/CardQuestion';
import { StandingLine } from '../../explanation/StandingLine';
import { useExplanation, useViewpoint } from '../../explanation/useExplanation';
import { usePeriodTitle } from '../../explanation/usePeriodNames';
import { dashboardTexts } from '../texts';
import { ContextChip } from './ContextChip';
import { ChangeLine, RateFigure, RateSentence } from './RateWords';
import { RecentRow } from './RecentRow';
import { Trend } from './Trend';

export function RateCard(): ReactNode {
  const t = useTexts(dashboardTexts);
  const navigation = useNavigation();
  const ledger = useLedger();
  const [context, setContext] = useState<ContextId>();
  const view = useViewpoint(context);
  const current = useExplanation(monthOf(view.today), view);
  const shown = useMemo(() => {
    const month = leadingMonth(ledger, view, current.standing);
    return month === current.month ? current : explain(ledger, month, view);
  }, [ledger, view, current]);
  const questionCount = shown.checks.length + useLikelyCards().length;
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
      <Touch className="min-h-11 flex-row items-center gap-2" onPress={() => open(shown.month)}>
        <Text variant="label" tone="link" className="flex-1">
          {t('how')}
        </Text>
        {questionCount > 0 && <Text variant="caption">{t('questions', { count: questionCount })}</Text>}
        <Icon name="chevron-forward" size={16} />
      </Touch>
    </Card>
  );
}
