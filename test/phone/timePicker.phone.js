import { Platform } from 'react-native';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { TimePicker } from '@/device/native/TimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('@react-native-vector-icons/ionicons/static', () => ({
  Ionicons: 'Icon',
}));

const onChange = jest.fn();

function open(platform, minute, locale = 'en-US') {
  Platform.OS = platform;
  render(<TimePicker label="Start" {...{ minute, locale, onChange }} />);
  if (platform === 'ios') {
    return screen.getByLabelText('Start').props;
  }
  fireEvent.press(screen.getByRole('button', { name: 'Start' }));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test.each(['ios', 'android'])(
  'on %s every quarter hour comes back as it went in',
  platform => {
    for (let minute = 0; minute < 24 * 60; minute += 15) {
      const { value, timeZoneName, onValueChange } = open(platform, minute);
      const [hour, past] = value
        .toLocaleTimeString('en-GB', { timeZone: timeZoneName })
        .split(':');
      expect(hour * 60 + Number(past)).toBe(minute);
      onValueChange({}, value);
      expect(onChange).toHaveBeenLastCalledWith(minute);
    }
  },
);

test.each([
  ['09:07', 540],
  ['09:08', 555],
  ['23:59', 1425],
])('a typed %s becomes a quarter hour of the same day', (time, minute) => {
  open('android', 0).onValueChange({}, new Date(`2027-03-28T${time}Z`));
  expect(onChange).toHaveBeenCalledWith(minute);
});

test.each([
  ['en-US', /^2:30\sPM$/, false],
  ['fr-FR', '14:30', true],
])('Android tells the time as %s does', (locale, text, is24Hour) => {
  expect(open('android', 870, locale)).toMatchObject({ is24Hour });
  expect(screen.getByText(text)).toBeOnTheScreen();
});
