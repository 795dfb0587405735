import { newestFirst } from '@savings-rate/domain/ledger/ledger';
import { CATEGORIES } from '@savings-rate/domain/transactions/categories';
import { figureOf, type Figure, type Subject } from '@savings-rate/domain/rate/figures';
import type { CountedLine } from '@savings-rate/domain/rate/lines';
import { isLoaded } from '@savings-rate/domain/rate/months';
import type { CategoryTotal } from '@savings-rate/domain/rate/schema';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Divider } from '../../components/Card';
import { EmptyState, Loading } from '../../components/EmptyState';
import { FigureRow } from '../../components/Row';
import { StackScreen } from '../../components/Screen';
import { useLocale, useTexts } from '../../i18n/texts';
import { useFormatter } from '../../i18n/useFormatter';
import type { RouteProps } from '../../navigation/routes';
import { useLedger } from '../../sync/hooks';
import { TransactionList } from '../transactions/TransactionList';
import { CategoryRows } from './parts/CategoryRows';
import { ContextLine } from './parts/ContextLine';
import { keptTexts } from './parts/keptTexts';
import { notCountedKey } from './parts/NotCountedCard';
import type { PartProps } from './parts/part';
import { explanationTexts } from './texts';
import { useExplanation, useViewpoint } from './useExplanation';
import { usePeriodNames } from './usePeriodNames';

function useTitle(subject: Subject | undefined): string {
  const t = useTexts(explanationTexts);
  const kept = useTexts(keptTexts);
  const locale = useLocale();
  if (!subject) return t('anyFigure');
  if (subject.kind === 'category') return CATEGORIES[subject.categoryId].name[locale];
  if (subject.kind === 'kept') return subject.name ?? kept(subject.place);
  return t(subject.kind === 'not_counted' ? notCountedKey(subject) : subject.kind);
}

function rowsOf(figure: Figure | undefined): readonly CountedLine[] {
  const lines = [...(figure?.lines ?? []), ...(figure?.before?.lines ?? [])];
  return lines.sort((a, b) => newestFirst(a.transaction, b.transaction));
}

function TotalRow({ figure, ...look }: { figure: Figure; strong?: boolean; flush: boolean }): ReactNode {
  const t = useTexts(explanationTexts);
  const format = useFormatter();
  const names = usePeriodNames();
  return (
    <FigureRow
      testID="total"
      {...look}
      label={figure.upTo ? t('upToDay', { day: format.day(figure.upTo) }) : names.dated(figure.period)}
      note={t('transactions', { count: new Set(figure.lines.map(({ transaction }) => transaction)).size })}
      value={format.money(figure.totalCents, { currency: figure.currency })}
    />
  );
}

interface TotalCardProps extends Pick<PartProps, 'onOpen'> {
  figure: Figure;
  categories: readonly CategoryTotal[];
}

function TotalCard({ figure, categories, onOpen }: TotalCardProps): ReactNode {
  const t = useTexts(explanationTexts);
  const format = useFormatter();
  const { before, totalCents } = figure;
  if (before) {
    return (
      <Card tight>
        <TotalRow flush figure={figure} />
        <TotalRow flush figure={before} />
        <Divider />
        <FigureRow
          strong
          flush
          label={t('difference')}
          value={format.money(totalCents - before.totalCents, { signed: true })}
        />
      </Card>
    );
  }
  return (
    <Card tight>
      <TotalRow strong flush={categories.length === 0} figure={figure} />
      {categories.length > 0 && <Divider className="my-1" />}
      <CategoryRows totals={categories} onOpen={onOpen} />
    </Card>
  );
}

/** The transactions behind one figure of the explanation, under their total. */
export function FigureScreen({ route, navigation }: RouteProps<'Figure'>): ReactNode {
  const t = useTexts(explanationTexts);
  const ledger = useLedger();
  const { month, figure: key } = route.params;
  const view = useViewpoint(route.params.context);
  const { context } = view;
  const explanation = useExplanation(month, view);
  const figure = useMemo(() => figureOf(ledger, month, key, context), [ledger, month, key, context]);
  const rows = useMemo(() => rowsOf(figure), [figure]);
  const title = useTitle(figure?.subject);

  const isReady = isLoaded(figure?.before?.period ?? month, view);
  if (!isReady || !figure || rows.length === 0) {
    const empty = (
      <EmptyState icon="receipt-outline" title={t('nothingHere')} message={t('nothingHereHint')} />
    );
    return <StackScreen title={title}>{isReady ? empty : <Loading />}</StackScreen>;
  }
  const header = (
    <View className="gap-3 pb-1">
      <ContextLine context={context} />
      <TotalCard
        figure={figure}
        categories={key === 'income' ? explanation.income : []}
        onOpen={(category) => navigation.push('Figure', { month, figure: category, context })}
      />
    </View>
  );
  return (
    <StackScreen
      title={title}
      list={(props) => <TransactionList {...props} rows={rows} ListHeaderComponent={header} />}
    />
  );
}
