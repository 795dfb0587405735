import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState, Loading } from '../../components/EmptyState';
import { TabScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useTexts } from '../../i18n/texts';
import { useLedger, useWholeFrom } from '../../sync/hooks';
import { FilterBar } from './parts/FilterBar';
import { MoreMenu } from './parts/MoreMenu';
import { SelectionBar } from './parts/SelectionBar';
import { useFoundRows } from './parts/useFoundRows';
import { useSelection } from './parts/useSelection';
import { listTexts } from './texts';
import { TransactionList, type ListItem } from './TransactionList';

export function TransactionsScreen(): ReactNode {
  const t = useTexts(listTexts);
  const navigation = useNavigation();
  const isEmpty = useLedger().count('transaction') === 0;
  const isArriving = useWholeFrom() !== null;
  const { filters, setFilters, rows, showMore, findAll } = useFoundRows();
  const selection = useSelection(rows);
  const list = useRef<FlashListRef<ListItem>>(null);
  useScrollToTop(list);
  useEffect(() => list.current?.scrollToTop(), [filters]);

  if (isEmpty) {
    return (
      <TabScreen title={t('title')}>
        {isArriving ? (
          <Loading />
        ) : (
          <EmptyState icon="receipt" title={t('noneTitle')} message={t('noneMessage')}>
            <Button label={t('link')} onPress={() => navigation.navigate('Link')} />
          </EmptyState>
        )}
      </TabScreen>
    );
  }

  const noMatch = (
    <EmptyState
      icon="search"
      title={t('noMatchTitle')}
      message={filters.text ? t('noMatchMessage') : undefined}
    >
      <Button kind="quiet" label={t('showAll')} onPress={() => setFilters()} />
    </EmptyState>
  );
  const olderComing = (
    <Text variant="caption" className="py-3 text-center">
      {t('olderComing')}
    </Text>
  );
  return (
    <TabScreen
      title={t('title')}
      right={<MoreMenu onSelect={selection.start} />}
      list={(listProps) => (
        <TransactionList
          {...listProps}
          ref={list}
          rows={rows}
          selectedIds={selection.ids}
          onPress={selection.onPress}
          onLongPress={selection.onLongPress}
          onEndReached={showMore}
          ListEmptyComponent={isArriving ? null : noMatch}
          ListFooterComponent={isArriving ? olderComing : null}
        />
      )}
    >
      {selection.ids ? (
        <SelectionBar
          ids={selection.ids}
          onSelectAll={() => selection.take(findAll())}
          onDone={selection.stop}
        />
      ) : (
        <FilterBar filters={filters} onChange={setFilters} />
      )}
    </TabScreen>
  );
}
