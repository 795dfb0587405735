import { monthOf, type Month } from '@savings-rate/domain/common/calendar';
import { isHeld, type Viewpoint } from '@savings-rate/domain/rate/months';
import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState, Loading } from '../../components/EmptyState';
import { MonthPicker } from '../../components/MonthPicker';
import { StackScreen } from '../../components/Screen';
import { useTexts } from '../../i18n/texts';
import { useFormatter } from '../../i18n/useFormatter';
import type { RouteProps } from '../../navigation/routes';
import { useSynced } from '../../sync/hooks';
import { MonthCards } from './parts/MonthCards';
import { explanationTexts } from './texts';
import { useExplanation, useMonthTitle, useViewpoint } from './useExplanation';

/** Only this part follows the ledger, so that an answer does not redraw the frame around it. */
function Content({ month, view }: { month: Month; view: Viewpoint }): ReactNode {
  const t = useTexts(explanationTexts);
  const format = useFormatter();
  const navigation = useNavigation();
  const explanation = useExplanation(month, view);
  const { context } = view;
  const onOpen = useCallback(
    (figure: string) => navigation.navigate('Figure', { month, figure, context }),
    [navigation, month, context],
  );

  if (explanation.hasData) return <MonthCards explanation={explanation} onOpen={onOpen} />;
  const title = t('noDataTitle', { month: format.month(month, 'monthYear') });
  return (
    <EmptyState icon="calendar-outline" title={title} message={t('noData')}>
      <Button label={t('addStatements')} onPress={() => navigation.navigate('Link')} />
    </EmptyState>
  );
}

export function ExplanationScreen({ route, navigation }: RouteProps<'Explanation'>): ReactNode {
  const { month } = route.params;
  const view = useViewpoint(route.params.context);
  const monthsWithRows = useSynced(({ ledger }) => ledger.months());
  const months = [...new Set([month, monthOf(view.today), ...monthsWithRows])]
    .filter((some) => isHeld(some, view))
    .sort()
    .reverse();
  return (
    <StackScreen
      title={useMonthTitle(month)}
      right={
        <MonthPicker
          value={month}
          months={months}
          onChange={(some) => navigation.setParams({ month: some })}
        />
      }
    >
      {isHeld(month, view) ? <Content key={month} month={month} view={view} /> : <Loading />}
    </StackScreen>
  );
}
