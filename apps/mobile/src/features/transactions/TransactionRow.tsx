import type { CountedLine } from '@savings-rate/domain/rate/lines';
import type { Transaction } from '@savings-rate/domain/records/transaction';
import { memo, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/Row';
import { ROW_TEST_ID } from './parts/rowKeys';
import { summaryOf, type RowSettings } from './parts/rowSummary';

export interface TransactionRowProps {
  transaction: Transaction;
  /** Shows this line's category and amount in place of the whole transaction's. */
  line?: CountedLine;
  settings: RowSettings;
  /** Given only while rows are being selected, which makes the row a checkbox. */
  selected?: boolean;
  onPress: (id: string, event: GestureResponderEvent) => void;
  onLongPress?: (id: string) => void;
}

export const TransactionRow = memo(function TransactionRow(props: TransactionRowProps): ReactNode {
  const { transaction, line, settings, selected, onPress, onLongPress } = props;
  const { id, payee } = transaction;
  const { icon, detail, amount, tone } = summaryOf(transaction, line, settings);
  const checkbox = selected !== undefined && {
    role: 'checkbox' as const,
    'aria-checked': selected,
    highlighted: selected,
    leading: (
      <View className="h-[38px] w-[38px] items-center justify-center">
        <Icon
          name={selected ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          tone={selected ? 'link' : 'muted'}
        />
      </View>
    ),
  };
  return (
    <ListRow
      singleLine
      testID={ROW_TEST_ID}
      className="mb-2 select-none"
      icon={icon}
      title={payee}
      detail={detail}
      value={amount}
      valueTone={tone}
      onPress={(event) => onPress(id, event)}
      onLongPress={onLongPress && (() => onLongPress(id))}
      {...checkbox}
    />
  );
});
