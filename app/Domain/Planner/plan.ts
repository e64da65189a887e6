import type { IsoDate } from '@Domain/Time/types';
import * as v from 'valibot';

import type { DateIndex } from './dateIndex';
import { expandSeries, type Series } from './series';
import { compareByStart, type Task, taskSchema } from './task';

/** Suppresses the instance of a series that was deleted, or moved to another date. */
const tombstoneSchema = v.object({
  id: v.string(),
  seriesId: v.string(),
  isTombstone: v.literal(true),
});

export const dayEntrySchema = v.union([taskSchema, tombstoneSchema]);

/** What is stored under a date. An entry replaces the generated instance that has the same id. */
export type DayEntry = v.InferOutput<typeof dayEntrySchema>;

/** A read-only view of everything that the planner stores. */
export interface Plan {
  seriesList: readonly Series[];
  dateIndex: DateIndex;
  readEntries(date: IsoDate): readonly DayEntry[];
}

export function isTask(entry: DayEntry): entry is Task {
  return !('isTombstone' in entry);
}

/** Returns the stored tasks and the generated instances of `date`, in start order. */
export function listTasksOnDate(plan: Plan, date: IsoDate): Task[] {
  const entries = plan.readEntries(date);
  const instances = expandSeries(plan.seriesList, date).filter(
    (instance) => !entries.some((entry) => entry.id === instance.id),
  );
  return [...instances, ...entries.filter(isTask)].sort(
    (first, second) => compareByStart(first, second) || (first.id < second.id ? -1 : 1),
  );
}

export function findTask(plan: Plan, id: string, date: IsoDate): Task | null {
  return listTasksOnDate(plan, date).find((task) => task.id === id) ?? null;
}
