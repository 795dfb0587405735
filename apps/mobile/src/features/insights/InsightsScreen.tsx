import { useMemo, type ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { StackScreen } from '../../components/Screen';
import { useTexts } from '../../i18n/texts';
import type { RouteProps } from '../../navigation/routes';
import { useSynced } from '../../sync/hooks';
import { DatedAdvice } from './parts/DatedAdvice';
import { insightsTexts } from './texts';

export function InsightsScreen({ navigation }: RouteProps<'Insights'>): ReactNode {
  const t = useTexts(insightsTexts);
  const all = useSynced(({ ledger }) => ledger.all('advice'));
  const cards = useMemo(() => [...all].sort((a, b) => b.date.localeCompare(a.date)), [all]);
  if (cards.length === 0) {
    return (
      <StackScreen title={t('title')}>
        <EmptyState icon="bulb" title={t('emptyTitle')} message={t('empty')} />
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title={t('title')}
      list={(props) => (
        <List
          {...props}
          data={cards}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <DatedAdvice
              card={item}
              onOpen={item.figures && (() => navigation.push('Advice', { id: item.id }))}
            />
          )}
        />
      )}
    />
  );
}
