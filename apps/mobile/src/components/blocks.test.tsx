import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { EngineContext } from '../sync/hooks';
import { aLedger, TEST_NOW } from '@savings-rate/domain/testing/builders';
import { press } from '../testing/acts';
import { DateField } from './DateField';
import { Sheet } from './Sheet';

test('a sheet with unsaved text asks before it closes', async () => {
  const onClose = jest.fn();
  render(<Sheet dirty title="Plan" onClose={onClose} />);
  await press('Close');
  await press('Keep editing');
  expect(onClose).not.toHaveBeenCalled();
  await press('Close');
  await press('Discard');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('the date field gives the day that was picked, whatever the hour', async () => {
  const onChange = jest.fn();
  const engine = { ledger: aLedger(), now: () => TEST_NOW, subscribe: () => () => undefined };
  render(
    <EngineContext value={engine}>
      <DateField label="Target date" value="2027-03-01" onChange={onChange} />
    </EngineContext>,
  );
  expect(screen.getByText('Mar 1, 2027')).toBeOnTheScreen();
  await press('Target date');
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, new Date(2027, 11, 31, 23, 59));
  expect(onChange).toHaveBeenLastCalledWith('2027-12-31');
  expect(screen.UNSAFE_queryAllByType('DateTimePicker')).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  await press('Clear Target date');
  expect(onChange).toHaveBeenLastCalledWith(undefined);
});
