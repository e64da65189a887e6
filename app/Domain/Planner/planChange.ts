import type { IsoDate } from '@Domain/Time/types';

import { addPendingDates, type DateIndex } from './dateIndex';
import type { DayEntry, Plan } from './plan';
import type { Series } from './series';
import type { Task } from './task';

/** Stores `entry` under `date` and `id`, or removes what is stored there when it is null. */
export interface EntryWrite {
  date: IsoDate;
  id: string;
  entry: DayEntry | null;
}

/** One all-or-nothing change. A later write to the same date and id replaces an earlier one. */
export interface PlanChange {
  writes: readonly EntryWrite[];
  seriesList?: readonly Series[];
  /** Set by rollover only. Any other change adds the dates that it writes to the index. */
  dateIndex?: DateIndex;
}

export function createTaskWrite(task: Task): EntryWrite {
  return { date: task.date, id: task.id, entry: task };
}

/** Returns the complete new entry list of each date that `writes` touches. */
export function resolveWrites(plan: Plan, writes: readonly EntryWrite[]): Map<IsoDate, DayEntry[]> {
  const entryMaps = new Map<IsoDate, Map<string, DayEntry>>();
  for (const { date, id, entry } of writes) {
    const entriesById =
      entryMaps.get(date) ?? new Map(plan.readEntries(date).map((stored) => [stored.id, stored]));
    entryMaps.set(date, entriesById);
    if (entry === null) {
      entriesById.delete(id);
    } else {
      entriesById.set(id, entry);
    }
  }
  return new Map([...entryMaps].map(([date, entriesById]) => [date, [...entriesById.values()]]));
}

/** Returns the plan as it is after `change`. Nothing is stored. */
export function previewChange(plan: Plan, change: PlanChange): Plan {
  const entriesByDate = resolveWrites(plan, change.writes);
  return {
    seriesList: change.seriesList ?? plan.seriesList,
    dateIndex: change.dateIndex ?? addPendingDates(plan.dateIndex, [...entriesByDate.keys()]),
    readEntries: (date) => entriesByDate.get(date) ?? plan.readEntries(date),
  };
}

/** Returns the change that restores, to its state in `plan`, everything that `change` writes. */
export function invertChange(plan: Plan, change: PlanChange): PlanChange {
  return {
    writes: change.writes.map(({ date, id }) => ({
      date,
      id,
      entry: plan.readEntries(date).find((entry) => entry.id === id) ?? null,
    })),
    seriesList: change.seriesList && plan.seriesList,
  };
}

/** False once anything that `change` wrote has been written again, when Undo would discard that. */
export function isChangeIntact(plan: Plan, change: PlanChange): boolean {
  const changedPlan = previewChange(plan, change);
  const expectedWrites = invertChange(changedPlan, change).writes;
  return (
    changedPlan.seriesList === plan.seriesList &&
    invertChange(plan, change).writes.every(
      ({ entry }, index) => entry === expectedWrites[index]?.entry,
    )
  );
}
