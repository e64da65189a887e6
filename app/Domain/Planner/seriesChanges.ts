import { addDays } from '@Domain/Time/isoDate';
import type { IsoDate } from '@Domain/Time/types';

import { listCandidateDates } from './dateIndex';
import { type DayEntry, isTask, type Plan } from './plan';
import { createTaskWrite, type EntryWrite, type PlanChange } from './planChange';
import { createSeries, type Series } from './series';
import { createTask, type Task, type TaskInput, toTaskInput } from './task';
import {
  type ChangeContext,
  convertToSeries,
  deleteTask,
  isOnSeriesDate,
  patchTask,
  updateTask,
} from './taskChanges';

/** Which instances of a series a change applies to. `future` includes the selected instance. */
export type SeriesScope = 'single' | 'future';

function endSeriesBefore(seriesList: readonly Series[], seriesId: string, date: IsoDate): Series[] {
  return seriesList.flatMap((series) => {
    if (series.id !== seriesId || (series.endDate !== null && series.endDate < date)) {
      return [series];
    }
    return series.startDate < date ? [{ ...series, endDate: addDays(date, -1) }] : [];
  });
}

function listExceptions(
  plan: Plan,
  seriesId: string,
  fromDate: IsoDate,
): { date: IsoDate; entry: DayEntry }[] {
  return listCandidateDates(plan.dateIndex, fromDate).flatMap((date) =>
    plan
      .readEntries(date)
      .filter((entry) => entry.seriesId === seriesId)
      .map((entry) => ({ date, entry })),
  );
}

function deleteFutureInstances(plan: Plan, seriesId: string, fromDate: IsoDate): PlanChange {
  return {
    writes: listExceptions(plan, seriesId, fromDate).map(({ date, entry }) => ({
      date,
      id: entry.id,
      entry: null,
    })),
    seriesList: endSeriesBefore(plan.seriesList, seriesId, fromDate),
  };
}

/** Deleted instances stay deleted. Done, skipped and moved ones keep their status and date. */
function editFutureInstances(
  plan: Plan,
  seriesId: string,
  fromDate: IsoDate,
  input: TaskInput,
  nowMs: number,
): PlanChange {
  const startDate = input.date > fromDate ? input.date : fromDate;
  // Records are appended in date order, so the last one has the end date of the whole series.
  const lastRecord = plan.seriesList.filter(({ id }) => id === seriesId).at(-1);
  // A moved instance can outlive every record of its series, which then stays ended.
  const endDate = lastRecord === undefined ? addDays(fromDate, -1) : lastRecord.endDate;
  const isNotAfterEnd = (date: IsoDate): boolean => endDate === null || date <= endDate;
  const editedSeries = { ...createSeries(input, seriesId, nowMs), startDate, endDate };

  const writes = listExceptions(plan, seriesId, fromDate)
    .map(({ entry }) => entry)
    .filter(isTask)
    .map((task): EntryWrite =>
      task.status === 'planned' && isOnSeriesDate(task) && isNotAfterEnd(task.date)
        ? { date: task.date, id: task.id, entry: null }
        : createTaskWrite(patchTask(task, { ...toTaskInput(input), date: task.date }, nowMs)),
    );
  return {
    writes,
    seriesList: [
      ...endSeriesBefore(plan.seriesList, seriesId, fromDate),
      ...(isNotAfterEnd(startDate) ? [editedSeries] : []),
    ],
  };
}

/** Saves the editor's `input` over `task`. `scope` matters only when `task` repeats. */
export function editTask(
  plan: Plan,
  task: Task,
  input: TaskInput,
  scope: SeriesScope,
  context: ChangeContext,
): PlanChange {
  const isRepeating = input.repeatWeekdays.length > 0;
  if (task.seriesId === null) {
    return isRepeating
      ? convertToSeries(plan, task, input, context)
      : updateTask(task, input, context.nowMs);
  }
  if (scope === 'single') {
    return updateTask(task, { ...input, repeatWeekdays: task.repeatWeekdays }, context.nowMs);
  }
  if (isRepeating) {
    return editFutureInstances(plan, task.seriesId, task.date, input, context.nowMs);
  }
  const deletion = deleteFutureInstances(plan, task.seriesId, task.date);
  const lastTask = { ...createTask(input, context.newId, context.nowMs), status: task.status };
  return { ...deletion, writes: [...deletion.writes, createTaskWrite(lastTask)] };
}

export function deleteTaskInScope(plan: Plan, task: Task, scope: SeriesScope): PlanChange {
  return task.seriesId === null || scope === 'single'
    ? deleteTask(task)
    : deleteFutureInstances(plan, task.seriesId, task.date);
}

/** New repeat days can apply only to the series, and a new date only to one instance. */
export function listEditScopes(task: Task, input: TaskInput): SeriesScope[] {
  if (task.seriesId === null) {
    return ['single'];
  }
  const hasSameWeekdays =
    task.repeatWeekdays.length === input.repeatWeekdays.length &&
    task.repeatWeekdays.every((weekday) => input.repeatWeekdays.includes(weekday));
  if (!hasSameWeekdays) {
    return ['future'];
  }
  return input.date === task.date ? ['single', 'future'] : ['single'];
}
