import { getDayOfMonth, getWeekday, getYear } from '@Domain/Time/isoDate';
import type { DateRange, IsoDate, TimeFormatSettings, Weekday } from '@Domain/Time/types';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@Domain/Time/units';

import { formatMonthName, formatWeekdayName, type NameWidth } from './calendarNames';
import { padNumber } from './padNumber';

export interface TimeFormatter {
  firstWeekday: Weekday;
  uses24HourClock: boolean;
  /** "09:05" or "9:05 am". */
  formatTime(minute: number): string;
  /** The two parts of `formatTime`, for a large clock. `dayPeriod` is null on a 24-hour clock. */
  formatTimeParts(minute: number): { digits: string; dayPeriod: string | null };
  /** "09:00" or "9 am". */
  formatHour(hour: number): string;
  /** "09:00 – 10:30" or "9:00 – 10:30 am". */
  formatTimeRange(startMinute: number, endMinute: number): string;
  /** "12 Jan" or "12 January". */
  formatDayAndMonth(date: IsoDate, width: NameWidth): string;
  /** "Tue 12 Jan" or "Tuesday, 12 January". */
  formatDate(date: IsoDate, width: NameWidth): string;
  /** "12 January 2027". */
  formatDateWithYear(date: IsoDate): string;
  /** "11 – 17 January" or "28 Dec – 3 Jan". */
  formatDateRange(range: DateRange): string;
}

const MONTH_FIRST_REGION_PATTERN = /-(US|CA|PH)\b/;

/** The app's text is English, so names are English; the order and the clock follow the device. */
export function createTimeFormatter(settings: TimeFormatSettings): TimeFormatter {
  const { uses24HourClock, firstWeekday } = settings;
  const isMonthFirst = MONTH_FIRST_REGION_PATTERN.test(settings.languageTag);

  const formatTimeParts: TimeFormatter['formatTimeParts'] = (minute) => {
    const hour = Math.floor((minute % MINUTES_PER_DAY) / MINUTES_PER_HOUR);
    const minuteText = padNumber(minute % MINUTES_PER_HOUR);
    return uses24HourClock
      ? { digits: `${padNumber(hour)}:${minuteText}`, dayPeriod: null }
      : { digits: `${hour % 12 || 12}:${minuteText}`, dayPeriod: hour < 12 ? 'am' : 'pm' };
  };

  const formatTime = (minute: number): string => {
    const { digits, dayPeriod } = formatTimeParts(minute);
    return dayPeriod === null ? digits : `${digits} ${dayPeriod}`;
  };

  const joinDayAndMonth = (day: string | number, month: string): string =>
    isMonthFirst ? `${month} ${day}` : `${day} ${month}`;

  const formatDayAndMonth = (date: IsoDate, width: NameWidth): string =>
    joinDayAndMonth(getDayOfMonth(date), formatMonthName(date, width));

  return {
    firstWeekday,
    uses24HourClock,
    formatTime,
    formatTimeParts,
    formatDayAndMonth,
    formatHour: (hour) => formatTime(hour * MINUTES_PER_HOUR).replace(':00 ', ' '),
    formatTimeRange: (startMinute, endMinute) => {
      const start = formatTimeParts(startMinute);
      const sharesDayPeriod = start.dayPeriod === formatTimeParts(endMinute).dayPeriod;
      return `${sharesDayPeriod ? start.digits : formatTime(startMinute)} – ${formatTime(endMinute)}`;
    },
    formatDate: (date, width) => {
      const weekday = formatWeekdayName(getWeekday(date), width);
      const hasComma = width === 'long' || isMonthFirst;
      return `${weekday}${hasComma ? ',' : ''} ${formatDayAndMonth(date, width)}`;
    },
    formatDateWithYear: (date) =>
      `${formatDayAndMonth(date, 'long')}${isMonthFirst ? ',' : ''} ${getYear(date)}`,
    formatDateRange: ({ startDate, endDate }) => {
      const month = formatMonthName(startDate, 'long');
      return month === formatMonthName(endDate, 'long')
        ? joinDayAndMonth(`${getDayOfMonth(startDate)} – ${getDayOfMonth(endDate)}`, month)
        : `${formatDayAndMonth(startDate, 'short')} – ${formatDayAndMonth(endDate, 'short')}`;
    },
  };
}
