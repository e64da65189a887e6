import { addDays, isoDateSchema, listDates } from '@Domain/Time/isoDate';
import type { IsoDate } from '@Domain/Time/types';
import * as v from 'valibot';

export const dateIndexSchema = v.object({
  /** The date of the last rollover; null before the first. */
  rolloverDate: v.nullable(isoDateSchema),
  /**
   * The dates that a rollover has yet to process, in order: every date from `rolloverDate` on that
   * has entries, and every earlier date that was written since.
   */
  pendingDates: v.array(isoDateSchema),
  /** The processed dates that still had an unfinished task, in order. */
  leftOverDates: v.array(isoDateSchema),
});

/** Lets rollover and reminders find their dates without reading the history. */
export type DateIndex = v.InferOutput<typeof dateIndexSchema>;

export const EMPTY_DATE_INDEX: DateIndex = {
  rolloverDate: null,
  pendingDates: [],
  leftOverDates: [],
};

/** Returns the distinct dates of both lists, in order. */
export function mergeDates(first: readonly IsoDate[], second: readonly IsoDate[]): IsoDate[] {
  return [...new Set([...first, ...second])].sort();
}

/** Returns `index` itself when it already has all of `dates`. */
export function addPendingDates(index: DateIndex, dates: readonly IsoDate[]): DateIndex {
  const pendingDates = mergeDates(index.pendingDates, dates);
  return pendingDates.length === index.pendingDates.length ? index : { ...index, pendingDates };
}

/** Returns, in order, a superset of the dates from `fromDate` on that have entries. */
export function listCandidateDates(index: DateIndex, fromDate: IsoDate): IsoDate[] {
  const processedDates =
    index.rolloverDate === null
      ? []
      : listDates({ startDate: fromDate, endDate: addDays(index.rolloverDate, -1) });
  return mergeDates(processedDates, index.pendingDates).filter((date) => date >= fromDate);
}
