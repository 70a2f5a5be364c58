import SystemDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDateTimePicker } from './native-date-time-picker';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

afterEach(cleanup);

function openPicker(mode, value) {
  const onSelect = jest.fn();
  render(<NativeDateTimePicker title="Start" mode={mode} value={value} onSelect={onSelect} />);
  const [options] = (Platform.OS === 'ios' ? SystemDateTimePicker : DateTimePickerAndroid.open).mock
    .lastCall;
  return { options, onSelect };
}

test('the system picker shows the wall-clock value, whatever the zone of the phone', () => {
  const { value, timeZoneName } = openPicker('time', '02:30').options;

  expect(value.toLocaleTimeString('en-GB', { timeZone: timeZoneName })).toBe('02:30:00');
});

test.each([
  ['date', '2027-01-01', '2027-03-14'],
  ['time', '12:00', '02:30'],
])('a picked %s is reported as a wall-clock value', (mode, value, expected) => {
  const { options, onSelect } = openPicker(mode, value);

  act(() => options.onValueChange({}, new Date('2027-03-14T02:30Z')));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByText('Done'));

  expect(onSelect).toHaveBeenCalledWith(expected);
});
