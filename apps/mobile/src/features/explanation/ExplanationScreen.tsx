import { monthOf } from '@savings-rate/domain/calendar';
import { isHeld } from '@savings-rate/domain/rate/months';
import { useCallback, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState, Loading } from '../../components/EmptyState';
import { MonthPicker } from '../../components/MonthPicker';
import { StackScreen } from '../../components/Screen';
import { useTexts } from '../../i18n/texts';
import { useFormatter } from '../../i18n/useFormatter';
import type { RouteProps } from '../../navigation/routes';
import { useLedger } from '../../sync/hooks';
import { MonthCards } from './parts/MonthCards';
import { explanationTexts } from './texts';
import { useExplanation, useMonthTitle, useViewpoint } from './useExplanation';

export function ExplanationScreen({ route, navigation }: RouteProps<'Explanation'>): ReactNode {
  const t = useTexts(explanationTexts);
  const format = useFormatter();
  const ledger = useLedger();
  const { month } = route.params;
  const view = useViewpoint(route.params.context);
  const { context } = view;
  const explanation = useExplanation(month, view);
  const months = [...new Set([month, monthOf(view.today), ...ledger.months()])]
    .filter((some) => isHeld(some, view))
    .sort()
    .reverse();
  const onOpen = useCallback(
    (figure: string) => navigation.navigate('Figure', { month, figure, context }),
    [navigation, month, context],
  );

  function content(): ReactNode {
    if (!isHeld(month, view)) return <Loading />;
    if (!explanation.hasData) {
      const title = t('noDataTitle', { month: format.month(month, 'monthYear') });
      return (
        <EmptyState icon="calendar-outline" title={title} message={t('noData')}>
          <Button label={t('addStatements')} onPress={() => navigation.navigate('Link')} />
        </EmptyState>
      );
    }
    return <MonthCards key={month} explanation={explanation} onOpen={onOpen} />;
  }

  return (
    <StackScreen
      title={useMonthTitle(explanation)}
      right={
        <MonthPicker
          value={month}
          months={months}
          onChange={(some) => navigation.setParams({ month: some })}
        />
      }
    >
      {content()}
    </StackScreen>
  );
}
