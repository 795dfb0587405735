import { useNavigation } from '@react-navigation/native';
import { isLoaded, type Viewpoint } from '@savings-rate/domain/rate/months';
import type { Period } from '@savings-rate/domain/rate/periods';
import { useCallback, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState, Loading } from '../../components/EmptyState';
import { StackScreen } from '../../components/Screen';
import { useTexts } from '../../i18n/texts';
import type { RouteProps } from '../../navigation/routes';
import { PeriodCards } from './parts/PeriodCards';
import { PeriodPicker } from './parts/PeriodPicker';
import { explanationTexts } from './texts';
import { useExplanation, useViewpoint } from './useExplanation';
import { usePeriodNames, usePeriodTitle } from './usePeriodNames';

/** Only this part follows the ledger, so that an answer does not redraw the frame around it. */
function Content({ period, view }: { period: Period; view: Viewpoint }): ReactNode {
  const t = useTexts(explanationTexts);
  const names = usePeriodNames();
  const navigation = useNavigation();
  const explanation = useExplanation(period, view);
  const { context } = view;
  const onOpen = useCallback(
    (figure: string) => navigation.navigate('Figure', { month: period, figure, context }),
    [navigation, period, context],
  );

  if (explanation.hasData) return <PeriodCards explanation={explanation} onOpen={onOpen} />;
  return (
    <EmptyState
      icon="calendar-outline"
      title={t('noDataTitle', { name: names.dated(period) })}
      message={t('noData')}
    >
      <Button label={t('addStatements')} onPress={() => navigation.navigate('Link')} />
    </EmptyState>
  );
}

export function ExplanationScreen({ route, navigation }: RouteProps<'Explanation'>): ReactNode {
  const period = route.params.month;
  const view = useViewpoint(route.params.context);
  return (
    <StackScreen
      title={usePeriodTitle(period)}
      right={
        <PeriodPicker value={period} view={view} onChange={(month) => navigation.setParams({ month })} />
      }
    >
      {isLoaded(period, view) ? <Content key={period} period={period} view={view} /> : <Loading />}
    </StackScreen>
  );
}
