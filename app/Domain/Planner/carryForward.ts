import type { IsoDate } from '@Domain/Time/types';

import { addPendingDates, mergeDates } from './dateIndex';
import { DayOccupancy } from './freeTime';
import { findTask, isTask, listTasksOnDate, type Plan } from './plan';
import { createTaskWrite, type EntryWrite, type PlanChange, previewChange } from './planChange';
import { compareByStart, type Task } from './task';
import { deleteTask, updateTask } from './taskChanges';

const COPY_ID_SUFFIX = '.carried';

/** A task and its carried copy have the same original id. */
export function getOriginalId({ id }: Task): string {
  return id.endsWith(COPY_ID_SUFFIX) ? id.slice(0, -COPY_ID_SUFFIX.length) : id;
}

function listUnfinishedTasks(plan: Plan, date: IsoDate): Task[] {
  return plan
    .readEntries(date)
    .filter(isTask)
    .filter((task) => task.status === 'planned' && task.seriesId === null)
    .sort(compareByStart);
}

function carryTasks(plan: Plan, dates: IsoDate[], today: IsoDate, nowMs: number): EntryWrite[] {
  const originals = dates
    .flatMap((date) => listUnfinishedTasks(plan, date))
    .filter((task) => task.carriedFromDate === null && task.carriedToDate === null);
  if (originals.length === 0) {
    return [];
  }
  const occupancy = new DayOccupancy(listTasksOnDate(plan, today));
  return originals.flatMap((original) => {
    const copy: Task = {
      ...original,
      id: original.id + COPY_ID_SUFFIX,
      date: today,
      startMinute: occupancy.findFreeStartMinute(original),
      blockProfileId: null,
      carriedFromDate: original.date,
      isUneditedCopy: true,
      updatedAt: nowMs,
    };
    occupancy.occupy(copy);
    return [
      createTaskWrite(copy),
      createTaskWrite({ ...original, status: 'skipped', carriedToDate: today, updatedAt: nowMs }),
    ];
  });
}

/** Returns the writes that remove an unedited copy and plan its original again. */
function revertCarry(plan: Plan, copy: Task, nowMs: number): EntryWrite[] {
  if (!copy.isUneditedCopy || copy.carriedFromDate === null) {
    return [];
  }
  const original = findTask(plan, getOriginalId(copy), copy.carriedFromDate);
  if (original?.status !== 'skipped') {
    return [];
  }
  return [
    { date: copy.date, id: copy.id, entry: null },
    createTaskWrite({ ...original, status: 'planned', carriedToDate: null, updatedAt: nowMs }),
  ];
}

export interface RolloverContext {
  today: IsoDate;
  nowMs: number;
  /** Lists every date that has entries. Slow, so it is called only when the index lacks dates. */
  scanStoredDates(): IsoDate[];
}

/** The index has no dates before the first rollover, and none before the date of the last one. */
function completeDateIndex(plan: Plan, { today, scanStoredDates }: RolloverContext): Plan {
  const { rolloverDate } = plan.dateIndex;
  if (rolloverDate !== null && rolloverDate <= today) {
    return plan;
  }
  const missingDates = scanStoredDates().filter((date) => rolloverDate === null || date >= today);
  return { ...plan, dateIndex: addPendingDates(plan.dateIndex, missingDates) };
}

/**
 * Returns the change that carries each unfinished task of an earlier date to `today`, or null when
 * there is nothing to do. An unedited copy after `today` was made while the clock was ahead, and
 * is reverted first.
 */
export function carryForwardTasks(storedPlan: Plan, context: RolloverContext): PlanChange | null {
  const { today, nowMs } = context;
  const plan = completeDateIndex(storedPlan, context);
  const { rolloverDate, pendingDates, leftOverDates } = plan.dateIndex;
  if (rolloverDate === today && pendingDates.every((date) => date >= today)) {
    return null;
  }
  const hasClockMovedBack = rolloverDate !== null && today < rolloverDate;
  const reverts = (hasClockMovedBack ? pendingDates.filter((date) => date > today) : [])
    .flatMap((date) => listUnfinishedTasks(plan, date))
    .flatMap((task) => revertCarry(plan, task, nowMs));
  const revertedPlan = previewChange(plan, { writes: reverts });

  const pastDates = revertedPlan.dateIndex.pendingDates.filter((date) => date < today);
  const carries = carryTasks(revertedPlan, pastDates, today, nowMs);
  const carriedPlan = previewChange(revertedPlan, { writes: carries });

  const processedDates = new Set(pastDates);
  return {
    writes: [...reverts, ...carries],
    dateIndex: {
      rolloverDate: today,
      pendingDates: carriedPlan.dateIndex.pendingDates.filter((date) => date >= today),
      leftOverDates: mergeDates(
        leftOverDates.filter((date) => date < today && !processedDates.has(date)),
        pastDates.filter((date) => listUnfinishedTasks(carriedPlan, date).length > 0),
      ),
    },
  };
}

/** Returns the copy of a carried task, or null if it has since been moved or deleted. */
export function findCarriedCopy(plan: Plan, original: Task): Task | null {
  return original.carriedToDate === null
    ? null
    : findTask(plan, original.id + COPY_ID_SUFFIX, original.carriedToDate);
}

/** Sets the status of `task`. Completing a carried original removes its unedited copy. */
export function setTaskStatus(
  plan: Plan,
  task: Task,
  status: Task['status'],
  nowMs: number,
): PlanChange {
  const copy = findCarriedCopy(plan, task);
  if (status !== 'done' || !copy?.isUneditedCopy) {
    return updateTask(task, { status }, nowMs);
  }
  const completion = updateTask({ ...task, carriedToDate: null }, { status }, nowMs);
  return { writes: [...deleteTask(copy).writes, ...completion.writes] };
}

/** Returns the tasks before `today` that are still planned and do not repeat, oldest first. */
export function listLeftOverTasks(plan: Plan, today: IsoDate): Task[] {
  return mergeDates(plan.dateIndex.leftOverDates, plan.dateIndex.pendingDates)
    .filter((date) => date < today)
    .flatMap((date) => listUnfinishedTasks(plan, date));
}

/** Moves `tasks` to `date`, each to a free time by the rule of carry-forward. */
export function moveTasksToDate(
  plan: Plan,
  tasks: readonly Task[],
  date: IsoDate,
  nowMs: number,
): PlanChange {
  const occupancy = new DayOccupancy(listTasksOnDate(plan, date));
  return {
    writes: tasks.flatMap((task) => {
      const startMinute = occupancy.findFreeStartMinute(task);
      occupancy.occupy({ startMinute, durationMinutes: task.durationMinutes });
      return updateTask(task, { date, startMinute }, nowMs).writes;
    }),
  };
}
