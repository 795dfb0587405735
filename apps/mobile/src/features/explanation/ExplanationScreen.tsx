import { monthOf } from '@savings-rate/domain/calendar';
import { isHeld } from '@savings-rate/domain/rate/months';
import { Fragment, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState, Loading } from '../../components/EmptyState';
import { MonthPicker } from '../../components/MonthPicker';
import { StackScreen } from '../../components/Screen';
import { useTexts } from '../../i18n/texts';
import { useFormatter } from '../../i18n/useFormatter';
import type { RouteProps } from '../../navigation/routes';
import { useLedger } from '../../sync/hooks';
import { CategoryRows } from './parts/CategoryRows';
import { CausesCard } from './parts/CausesCard';
import { ChecksCard } from './parts/ChecksCard';
import { ContextLine } from './parts/ContextLine';
import { NotCountedCard } from './parts/NotCountedCard';
import { NotesCard } from './parts/NotesCard';
import { SumCard } from './parts/SumCard';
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
  const onOpen = (figure: string): void => navigation.navigate('Figure', { month, figure, context });
  const part = { explanation, onOpen };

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
    return (
      <Fragment key={month}>
        <ContextLine context={context} />
        <SumCard {...part} />
        <NotesCard {...part} />
        <ChecksCard {...part} />
        <CausesCard {...part} />
        {explanation.spending.length > 0 && (
          <Card tight title={t('whereItWent')}>
            <CategoryRows totals={explanation.spending} onOpen={onOpen} />
          </Card>
        )}
        <NotCountedCard {...part} />
      </Fragment>
    );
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
