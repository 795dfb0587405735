import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { List } from './List';

jest.mock('@shopify/flash-list', () => ({ FlashList: 'FlashList' }));

test('a cell’s layout is reported only while its index is still in the list', () => {
  const onLayout = jest.fn();
  const listOf = (length) => <List data={Array(length)} renderItem={null} />;
  const list = render(listOf(500));
  const cellOfList = () => list.UNSAFE_getByType('FlashList').props.CellRendererComponent;
  const Cell = cellOfList();
  render(<Cell testID="cell" ref={createRef()} index={499} onLayout={onLayout} />);
  const layOut = () => fireEvent(screen.getByTestId('cell'), 'layout', {});
  layOut();
  list.rerender(listOf(499));
  layOut();
  expect(onLayout).toHaveBeenCalledTimes(1);
  expect(cellOfList()).toBe(Cell);
});
