import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { createTestServices } from '@test/testServices';
import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { LocaleProvider } from '@/i18n/LocaleProvider';
import { DeviceDateTimePicker } from '@/services/infrastructure/DeviceDateTimePicker';
import { ServicesContext } from '@/services/ServicesContext';
import { ThemeProvider } from '@/theme/ThemeProvider';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

/** New York's clocks skip this time. */
const value = { date: '2027-03-14', minuteOfDay: 150 };

async function openPicker(props, timeZone = 'America/New_York') {
  const onConfirm = jest.fn();
  await renderAsync(
    <ServicesContext value={await createTestServices({ timeZone })}>
      <LocaleProvider>
        <ThemeProvider>
          <DeviceDateTimePicker title="Start" value={value} onConfirm={onConfirm} {...props} />
        </ThemeProvider>
      </LocaleProvider>
    </ServicesContext>,
  );
  return onConfirm;
}

function getNativeOptions() {
  return Platform.OS === 'android'
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.UNSAFE_getByType('NativePicker').props;
}

function pickInstant(isoInstant) {
  act(() => getNativeOptions().onValueChange({}, new Date(isoInstant)));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByText('Done'));
}

it('shows a wall-clock time in UTC, where no clock change can move it', async () => {
  await openPicker({ mode: 'time' });

  expect(getNativeOptions()).toMatchObject({
    timeZoneName: 'UTC',
    value: new Date('2027-03-14T02:30Z'),
  });
});

it.each([
  ['America/Phoenix', '-07:00'],
  ['Asia/Tokyo', '+09:00'],
])(
  'allows exactly the days from minimumDate to maximumDate in %s',
  async (timeZone, phoneOffset) => {
    await openPicker(
      { mode: 'date', minimumDate: '2027-03-01', maximumDate: '2027-03-19' },
      timeZone,
    );

    expect(getNativeOptions()).toMatchObject({
      timeZoneName: undefined,
      minimumDate: new Date(`2027-03-01T00:00${phoneOffset}`),
      maximumDate: new Date(`2027-03-19T23:59${phoneOffset}`),
    });
  },
);

it('keeps an unchanged date on a phone whose date differs from the date in UTC', async () => {
  const onConfirm = await openPicker({ mode: 'date' }, 'Asia/Tokyo');

  pickInstant(getNativeOptions().value.toISOString());

  expect(onConfirm.mock.calls).toEqual([[value]]);
});

it.each([
  ['time', { date: '2027-03-14', minuteOfDay: 23 * 60 + 5 }],
  ['date', { date: '2027-03-02', minuteOfDay: 150 }],
])('changes only the %s', async (mode, expected) => {
  const onConfirm = await openPicker({ mode });

  pickInstant('2027-03-02T23:05Z');

  expect(onConfirm.mock.calls).toEqual([[expected]]);
});
