import { fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { useListCell } from './useListCell';

test('a cell’s layout is reported only while its index is still in the list', () => {
  const onLayout = jest.fn();
  const { result, rerender } = renderHook(useListCell, { initialProps: 500 });
  const Cell = result.current;
  render(<Cell testID="cell" index={499} onLayout={onLayout} />);
  const layOut = () => fireEvent(screen.getByTestId('cell'), 'layout', {});
  layOut();
  rerender(499);
  layOut();
  expect(onLayout).toHaveBeenCalledTimes(1);
  expect(result.current).toBe(Cell);
});
