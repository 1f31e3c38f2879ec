// Against a stand-in for the system's pickers.
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { MomentPicker } from './MomentPicker';

let mockClockFormat;
beforeEach(() => {
  mockClockFormat = '24h';
});

jest.mock('@/hooks/useFormat', () => ({
  useFormat: (zone) => jest.requireActual('@/i18n/format').createFormat('metric', zone, mockClockFormat),
}));

function openPicker() {
  if (Platform.OS === 'ios') return screen.getByLabelText('Start').props;
  fireEvent.press(screen.getByRole('button', { name: /^Start, (06:00|6:00am)$/ }));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test('a time is picked in the race’s zone, and to the whole minute', () => {
  const at = Date.UTC(2027, 7, 27, 13);
  const onChange = jest.fn();
  render(
    <MomentPicker mode="time" label="Start" at={at} timeZone="America/Los_Angeles" onChange={onChange} />,
  );
  const picker = openPicker();
  expect(picker).toMatchObject({ mode: 'time', value: new Date(at), timeZoneName: 'America/Los_Angeles' });
  picker.onValueChange({}, new Date(at + 90_500));
  expect(onChange).toHaveBeenCalledWith(at + 60_000);
});

test.each([
  ['12h', { ios: { locale: 'en_US_POSIX' }, android: { is24Hour: false } }],
  ['24h', { ios: { locale: 'en_GB' }, android: { is24Hour: true } }],
])('the picker follows the %s clock format', (clockFormat, expected) => {
  mockClockFormat = clockFormat;
  render(<MomentPicker mode="time" label="Start" at={Date.UTC(2027, 7, 27, 6)} timeZone="UTC" />);
  expect(openPicker()).toMatchObject(expected[Platform.OS]);
});
