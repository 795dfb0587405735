import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { EngineContext } from '../sync/hooks';
import { aLedger, TEST_NOW } from '@savings-rate/domain/testing/builders';
import { press } from '../testing/acts';
import { DateField } from './DateField';
import { ErrorText } from './Field';

test('the date field gives the day that was picked, whatever the hour', async () => {
  const onChange = jest.fn();
  const engine = { ledger: aLedger(), now: () => TEST_NOW, subscribe: () => () => undefined };
  const field = () => (
    <EngineContext value={engine}>
      <DateField label="Target date" value="2027-03-01" onChange={onChange} />
    </EngineContext>
  );
  render(field());
  expect(screen.getByText('Mar 1, 2027')).toBeOnTheScreen();
  await press('Target date');
  // Android's dialog would start over at new callbacks.
  const { onDismiss, onValueChange } = screen.UNSAFE_getByType('DateTimePicker').props;
  screen.rerender(field());
  expect(screen.UNSAFE_getByType('DateTimePicker').props).toMatchObject({ onDismiss, onValueChange });
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, new Date(2027, 11, 31, 23, 59));
  expect(onChange).toHaveBeenLastCalledWith('2027-12-31');
  expect(screen.UNSAFE_queryAllByType('DateTimePicker')).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  await press('Clear Target date');
  expect(onChange).toHaveBeenLastCalledWith(undefined);
});

test('an error is announced: by a live region, or on iOS by a call', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  render(<ErrorText>Enter an amount.</ErrorText>);
  expect(screen.getByRole('alert')).toHaveProp('aria-live', 'polite');
  expect(announce.mock.calls).toEqual(Platform.OS === 'ios' ? [['Enter an amount.']] : []);
});
