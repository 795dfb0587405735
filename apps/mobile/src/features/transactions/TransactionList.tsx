import { useNavigation } from '@react-navigation/native';
import type { Day } from '@savings-rate/domain/common/calendar';
import { capitalize } from '@savings-rate/domain/common/format';
import type { CountedLine } from '@savings-rate/domain/rate/lines';
import type { Transaction } from '@savings-rate/domain/records/transaction';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, type ReactElement, type ReactNode, type Ref } from 'react';
import { Platform, View } from 'react-native';
import { List } from '../../components/List';
import type { ListProps } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useToday } from '../../sync/hooks';
import { ROW_KEYS } from './parts/rowKeys';
import { useRowSettings } from './parts/rowSummary';
import { TransactionRow, type TransactionRowProps } from './TransactionRow';

export type ListItem =
  { key: string; day: Day } | { key: string; transaction: Transaction; line?: CountedLine };

type Passed = 'ListHeaderComponent' | 'ListFooterComponent' | 'ListEmptyComponent' | 'onEndReached';

export interface TransactionListProps
  extends
    ListProps,
    Pick<FlashListProps<ListItem>, Passed>,
    Partial<Pick<TransactionRowProps, 'onPress' | 'onLongPress'>> {
  ref?: Ref<FlashListRef<ListItem>>;
  /** Newest first: whole transactions, or the lines behind a figure. */
  rows: readonly (Transaction | CountedLine)[];
  /** Given only while rows are being selected. */
  selectedIds?: ReadonlySet<string>;
}

function underDates(rows: TransactionListProps['rows']): ListItem[] {
  const items: ListItem[] = [];
  let previous: Transaction | undefined;
  for (const row of rows) {
    const [transaction, line] = 'transaction' in row ? [row.transaction, row] : [row];
    if (transaction.date !== previous?.date) items.push({ key: transaction.date, day: transaction.date });
    const key = transaction === previous ? `${transaction.id} ${items.length}` : transaction.id;
    items.push({ key, transaction, line });
    previous = transaction;
  }
  return items;
}

const keyOf = ({ key }: ListItem): string => key;
const typeOf = (item: ListItem): string => ('day' in item ? 'day' : 'row');

/** Rows under their dates. A row opens its transaction, unless `onPress` is given. */
export function TransactionList(props: TransactionListProps): ReactNode {
  const { rows, selectedIds, onPress, onLongPress, ...list } = props;
  const navigation = useNavigation();
  const settings = useRowSettings();
  const { format } = settings;
  const thisYear = useToday().slice(0, 4);
  const items = useMemo(() => underDates(rows), [rows]);
  const open = useCallback((id: string) => navigation.navigate('Transaction', { id }), [navigation]);

  const renderItem = ({ item }: { item: ListItem }): ReactElement =>
    'day' in item ? (
      <Text variant="label" tone="muted" level={2} className="pb-2 pt-2">
        {capitalize(format.day(item.day, item.day.startsWith(thisYear) ? 'weekday' : 'weekdayYear'))}
      </Text>
    ) : (
      <TransactionRow
        transaction={item.transaction}
        line={item.line}
        settings={settings}
        selected={selectedIds?.has(item.transaction.id)}
        onPress={onPress ?? open}
        onLongPress={onLongPress}
      />
    );

  return (
    <View className="flex-1" {...ROW_KEYS}>
      <List
        data={items}
        renderItem={renderItem}
        keyExtractor={keyOf}
        getItemType={typeOf}
        onEndReachedThreshold={3}
        keyboardDismissMode={Platform.select({ native: 'on-drag' })}
        {...list}
      />
    </View>
  );
}
