import { addDays, fromUtcDate, getDaysBetween, getWeekday, getYear, toUtcDate } from './isoDate';
import type { DateRange, IsoDate, Weekday } from './types';
import { DAYS_PER_WEEK } from './units';

export type PeriodUnit = 'day' | 'week' | 'month' | 'year';

const MONDAY = 1;
const MONTHS_PER_YEAR = 12;

/** Returns the seven weekdays in display order. */
export function listWeekdays(firstWeekday: Weekday): Weekday[] {
  return Array.from(
    { length: DAYS_PER_WEEK },
    (_, index) => ((firstWeekday + index) % DAYS_PER_WEEK) as Weekday,
  );
}

export function getWeekRange(date: IsoDate, firstWeekday: Weekday): DateRange {
  const weekdayIndex = (getWeekday(date) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const startDate = addDays(date, -weekdayIndex);
  return { startDate, endDate: addDays(startDate, DAYS_PER_WEEK - 1) };
}

export function getIsoWeekRange(date: IsoDate): DateRange {
  return getWeekRange(date, MONDAY);
}

/** An ISO week belongs to the year of its Thursday. */
export function getIsoWeek(date: IsoDate): { year: number; week: number } {
  const thursday = addDays(getIsoWeekRange(date).startDate, 3);
  const dayIndex = getDaysBetween(getYearRange(thursday).startDate, thursday);
  return { year: getYear(thursday), week: Math.floor(dayIndex / DAYS_PER_WEEK) + 1 };
}

function getMonthStart(date: IsoDate, monthOffset: number): IsoDate {
  const monthIndex = toUtcDate(date).getUTCMonth() + monthOffset;
  return fromUtcDate(new Date(Date.UTC(getYear(date), monthIndex, 1)));
}

export function getMonthRange(date: IsoDate): DateRange {
  return { startDate: getMonthStart(date, 0), endDate: addDays(getMonthStart(date, 1), -1) };
}

export function getYearRange(date: IsoDate): DateRange {
  return { startDate: `${getYear(date)}-01-01`, endDate: `${getYear(date)}-12-31` };
}

export function getPeriodRange(unit: PeriodUnit, date: IsoDate, firstWeekday: Weekday): DateRange {
  switch (unit) {
    case 'day':
      return { startDate: date, endDate: date };
    case 'week':
      return getWeekRange(date, firstWeekday);
    case 'month':
      return getMonthRange(date);
    case 'year':
      return getYearRange(date);
  }
}

/** Returns a date in the period that is `periodCount` units after the period of `date`. */
export function shiftPeriod(unit: PeriodUnit, date: IsoDate, periodCount: number): IsoDate {
  switch (unit) {
    case 'day':
      return addDays(date, periodCount);
    case 'week':
      return addDays(date, periodCount * DAYS_PER_WEEK);
    case 'month':
      return getMonthStart(date, periodCount);
    case 'year':
      return getMonthStart(date, periodCount * MONTHS_PER_YEAR);
  }
}
