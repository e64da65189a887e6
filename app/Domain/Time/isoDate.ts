import * as v from 'valibot';

import type { DateRange, IsoDate, Weekday } from './types';
import { DAYS_PER_WEEK, MS_PER_DAY } from './units';

// All arithmetic here is in UTC. Hermes caches the time-zone offset, so the local `Date` getters
// (and date libraries built on them) are wrong after a time-zone change.

const EPOCH_WEEKDAY = 4;

/** Returns midnight UTC of `date`. Read or format the result in UTC only. */
export function toUtcDate(date: IsoDate): Date {
  return new Date(date);
}

export function fromUtcDate(utcDate: Date): IsoDate {
  return utcDate.toISOString().slice(0, 10);
}

function isCalendarDate(text: string): boolean {
  const utcDate = toUtcDate(text);
  return !Number.isNaN(utcDate.getTime()) && fromUtcDate(utcDate) === text;
}

export const isoDateSchema = v.pipe(v.string(), v.check(isCalendarDate, 'Invalid calendar date'));

function toEpochDay(date: IsoDate): number {
  return Date.parse(date) / MS_PER_DAY;
}

function fromEpochDay(epochDay: number): IsoDate {
  return fromUtcDate(new Date(epochDay * MS_PER_DAY));
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

export function getDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return toEpochDay(endDate) - toEpochDay(startDate);
}

export function getYear(date: IsoDate): number {
  return Number(date.slice(0, 4));
}

export function getDayOfMonth(date: IsoDate): number {
  return Number(date.slice(8, 10));
}

export function getWeekday(date: IsoDate): Weekday {
  const remainder = (toEpochDay(date) + EPOCH_WEEKDAY) % DAYS_PER_WEEK;
  return ((remainder + DAYS_PER_WEEK) % DAYS_PER_WEEK) as Weekday;
}

export function listDates({ startDate, endDate }: DateRange): IsoDate[] {
  const dates: IsoDate[] = [];
  const endEpochDay = toEpochDay(endDate);
  for (let epochDay = toEpochDay(startDate); epochDay <= endEpochDay; epochDay += 1) {
    dates.push(fromEpochDay(epochDay));
  }
  return dates;
}
