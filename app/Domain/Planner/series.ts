import { addDays, getWeekday, isoDateSchema } from '@Domain/Time/isoDate';
import type { IsoDate } from '@Domain/Time/types';
import { DAYS_PER_WEEK } from '@Domain/Time/units';
import * as v from 'valibot';

import { endsByMidnight, type Task, taskDetailEntries, type TaskInput, toTaskInput } from './task';

export const seriesSchema = v.pipe(
  v.object({
    ...taskDetailEntries,
    id: v.string(),
    startDate: isoDateSchema,
    /** Inclusive. Null when the series has no end. */
    endDate: v.nullable(isoDateSchema),
    updatedAt: v.number(),
  }),
  v.check((series) => endsByMidnight(series)),
);

/**
 * A weekly series over a date range. An "all future" edit ends one record and starts another with
 * the same `id`, so the records of one series never overlap and its instance ids never change.
 */
export type Series = v.InferOutput<typeof seriesSchema>;

export function createSeries(input: TaskInput, id: string, updatedAt: number): Series {
  const { date, ...details } = toTaskInput(input);
  return { ...details, id, startDate: date, endDate: null, updatedAt };
}

export function getInstanceId(seriesId: string, date: IsoDate): string {
  return `${seriesId}@${date}`;
}

function createInstance(series: Series, date: IsoDate): Task {
  return {
    id: getInstanceId(series.id, date),
    title: series.title,
    category: series.category,
    date,
    startMinute: series.startMinute,
    durationMinutes: series.durationMinutes,
    repeatWeekdays: series.repeatWeekdays,
    reminderOffsetMinutes: series.reminderOffsetMinutes,
    notes: series.notes,
    blockProfileId: series.blockProfileId,
    status: 'planned',
    seriesId: series.id,
    carriedFromDate: null,
    carriedToDate: null,
    isUneditedCopy: false,
    updatedAt: series.updatedAt,
  };
}

/** Returns the instances that `seriesList` generates on `date`, before exceptions are applied. */
export function expandSeries(seriesList: readonly Series[], date: IsoDate): Task[] {
  const weekday = getWeekday(date);
  return seriesList
    .filter(
      ({ repeatWeekdays, startDate, endDate }) =>
        repeatWeekdays.includes(weekday) &&
        startDate <= date &&
        (endDate === null || date <= endDate),
    )
    .map((series) => createInstance(series, date));
}

/** Returns the first date on or after `fromDate` on which `series` generates an instance. */
export function findNextInstanceDate(
  series: Pick<Series, 'repeatWeekdays' | 'startDate' | 'endDate'>,
  fromDate: IsoDate,
): IsoDate | null {
  if (series.repeatWeekdays.length === 0) {
    return null;
  }
  const firstDate = fromDate > series.startDate ? fromDate : series.startDate;
  const firstWeekday = getWeekday(firstDate);
  const dayOffsets = series.repeatWeekdays.map(
    (weekday) => (weekday - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK,
  );
  const date = addDays(firstDate, Math.min(...dayOffsets));
  return series.endDate === null || date <= series.endDate ? date : null;
}
