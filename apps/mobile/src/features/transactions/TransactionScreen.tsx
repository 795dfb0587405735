import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { StackScreen } from '../../components/Screen';
import { useTexts } from '../../i18n/texts';
import type { RouteProps } from '../../navigation/routes';
import { useSynced } from '../../sync/hooks';
import { CategoryRow } from './parts/CategoryRow';
import { CountingRows } from './parts/CountingRows';
import { NotesField } from './parts/NotesField';
import { ProCard, SplitRow } from './parts/ProCard';
import { SummaryCard } from './parts/SummaryCard';
import { detailTexts } from './texts';

/** Parts are given only the fields that they show, so that an edit redraws only those that it changes. */
function Details({ id }: { id: string }): ReactNode {
  const transaction = useSynced(({ ledger }) => ledger.require('transaction', id));
  const { date, currency, monthShift, excludedFromRate, notes, splits, allocations, contextId } = transaction;
  return (
    <>
      <SummaryCard transaction={transaction} />
      <Card tight>
        {splits ? <SplitRow {...{ id, currency, splits }} /> : <CategoryRow transaction={transaction} />}
        <CountingRows {...{ id, date, monthShift, excludedFromRate }} />
      </Card>
      <NotesField id={id} notes={notes} />
      <ProCard {...{ id, currency, splits, allocations, contextId }} />
    </>
  );
}

export function TransactionScreen({ route: { params } }: RouteProps<'Transaction'>): ReactNode {
  return (
    <StackScreen title={useTexts(detailTexts)('title')}>
      <Details key={params.id} id={params.id} />
    </StackScreen>
  );
}
