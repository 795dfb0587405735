import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  useLayoutEffect,
  useRef,
  useState,
  type ComponentType,
  type ReactNode,
  type Ref,
  type RefObject,
} from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import { keepInReadingOrder } from './readingOrder';

type CellProps = ViewProps & { index: number; ref: RefObject<View | null> };

/** FlashList's frame around an item. */
function useCell(itemCount: number): ComponentType<CellProps> {
  const count = useRef(itemCount);
  useLayoutEffect(() => {
    count.current = itemCount;
  });
  const [Cell] = useState(
    () =>
      function ListCell({ index, ref, onLayout, ...rest }: CellProps): ReactNode {
        useLayoutEffect(() => {
          if (Platform.OS === 'web') keepInReadingOrder(ref.current as unknown as Element, index);
        });
        // A layout can arrive after the list has shortened, and FlashList then throws on the index that is gone.
        return <View {...rest} ref={ref} onLayout={(event) => index < count.current && onLayout?.(event)} />;
      },
  );
  return Cell;
}

// Holding the items in view still would hide new ones that arrive above them.
const START_AT_TOP = { disabled: true };

/** A list of any length, which draws only the items near the screen. */
export function List<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }): ReactNode {
  return (
    <FlashList
      CellRendererComponent={useCell(props.data?.length ?? 0)}
      maintainVisibleContentPosition={START_AT_TOP}
      {...props}
    />
  );
}
