import { fromUtcDate, toUtcDate } from '@Domain/Time/isoDate';
import { MINUTES_PER_HOUR, MS_PER_MINUTE } from '@Domain/Time/units';
import {
  type AndroidNativeProps,
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import type { DeviceClock } from '@Services/Clock/DeviceClock';

import type { DateTimePicker } from './DateTimePicker';

type PickerOptions = Pick<AndroidNativeProps, 'mode' | 'value' | 'is24Hour' | 'firstDayOfWeek'>;

/** The picker runs in UTC, so its result depends on neither Hermes' cached time zone nor DST. */
function openUtcPicker(options: PickerOptions): Promise<Date | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      ...options,
      timeZoneName: 'UTC',
      onValueChange: (_event, utcDate) => resolve(utcDate),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

export function createDeviceDateTimePicker(clock: DeviceClock): DateTimePicker {
  return {
    pickDate: async (initialDate) => {
      const utcDate = await openUtcPicker({
        mode: 'date',
        value: toUtcDate(initialDate),
        firstDayOfWeek: clock.getFormatSettings().firstWeekday,
      });
      return utcDate && fromUtcDate(utcDate);
    },
    pickTime: async (initialMinute) => {
      const utcDate = await openUtcPicker({
        mode: 'time',
        value: new Date(initialMinute * MS_PER_MINUTE),
        is24Hour: clock.getFormatSettings().uses24HourClock,
      });
      return utcDate && utcDate.getUTCHours() * MINUTES_PER_HOUR + utcDate.getUTCMinutes();
    },
  };
}
