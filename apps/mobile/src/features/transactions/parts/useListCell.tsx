import { useLayoutEffect, useRef, useState, type ComponentType, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

type CellProps = ViewProps & { index: number };

/**
 * FlashList's frame around an item, less its late reports. A cell's layout can arrive after a search has
 * shortened the list, and FlashList then throws on the index that is gone.
 */
export function useListCell(itemCount: number): ComponentType<CellProps> {
  const count = useRef(itemCount);
  useLayoutEffect(() => {
    count.current = itemCount;
  });
  const [Cell] = useState(
    () =>
      function ListCell({ index, onLayout, ...rest }: CellProps): ReactNode {
        return <View {...rest} onLayout={(event) => index < count.current && onLayout?.(event)} />;
      },
  );
  return Cell;
}
