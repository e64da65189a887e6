import { FakeDeviceClock } from '@dev/Fakes/FakeDeviceClock';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import { createDeviceDateTimePicker } from './createDeviceDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

const picker = createDeviceDateTimePicker(new FakeDeviceClock());
const getOptions = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];

test('opens the date picker at midnight UTC with the first weekday of the device', () => {
  picker.pickDate('2027-03-28');

  expect(getOptions()).toMatchObject({
    mode: 'date',
    value: new Date('2027-03-28T00:00Z'),
    timeZoneName: 'UTC',
    firstDayOfWeek: 1,
  });
});

test('opens the time picker in UTC with the clock format of the device', () => {
  picker.pickTime(150);

  expect(getOptions()).toMatchObject({
    mode: 'time',
    value: new Date('1970-01-01T02:30Z'),
    timeZoneName: 'UTC',
    is24Hour: true,
  });
});

test('returns the picked date', async () => {
  const result = picker.pickDate('2027-01-12');

  getOptions().onValueChange({}, new Date('2027-12-31T00:00Z'));

  expect(await result).toBe('2027-12-31');
});

test.each([
  ['00:00', 0],
  ['23:59', 1439],
])('returns the picked time %s as minute %i', async (time, expectedMinute) => {
  const result = picker.pickTime(540);

  getOptions().onValueChange({}, new Date(`1970-01-01T${time}Z`));

  expect(await result).toBe(expectedMinute);
});

test('returns null when the picker is dismissed', async () => {
  const result = picker.pickTime(540);

  getOptions().onDismiss();

  expect(await result).toBeNull();
});

test('rejects when the picker cannot open', async () => {
  const result = picker.pickDate('2027-01-12');

  getOptions().onError(new Error('No activity'));

  await expect(result).rejects.toThrow('No activity');
});
