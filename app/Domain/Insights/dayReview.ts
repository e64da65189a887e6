import { sumBy } from '@Domain/Common/collections';
import { getEndMinute, type Task } from '@Domain/Planner/task';
import type { IsoDate } from '@Domain/Time/types';
import { MS_PER_MINUTE } from '@Domain/Time/units';

import type { Distraction } from './distraction';
import {
  getCoveredMs,
  getOverlapMs,
  type LocalTimeConverter,
  mergeRanges,
  splitByLocalHour,
  type TimeRange,
} from './timeRange';

/** A range on the day's timeline, in milliseconds after 00:00 on the wall clock. */
export type TimelineRange = TimeRange;

export interface PlanReview {
  taskCount: number;
  doneTaskCount: number;
  plannedFocusMs: number;
  distractionInFocusTasksMs: number;
}

function toTimelineRange(range: TimeRange & { minute: number }): TimelineRange {
  const startMs = range.minute * MS_PER_MINUTE + (range.startMs % MS_PER_MINUTE);
  return { startMs, endMs: startMs + range.endMs - range.startMs };
}

export function locateDistractions(distractions: readonly Distraction[]): TimelineRange[] {
  return mergeRanges(distractions.map(toTimelineRange));
}

/** Returns the parts of the epoch ranges `intervals` that fall on `date`. */
export function locateIntervals(
  intervals: readonly TimeRange[],
  date: IsoDate,
  toLocalTime: LocalTimeConverter,
): TimelineRange[] {
  const slices = intervals.flatMap((interval) => splitByLocalHour(interval, toLocalTime));
  return mergeRanges(slices.filter((slice) => slice.date === date).map(toTimelineRange));
}

/** A task that the user skipped has left the plan; one that was carried forward was left undone. */
function isInPlan(task: Task): boolean {
  return task.status !== 'skipped' || task.carriedToDate !== null;
}

export function reviewPlan(
  tasks: readonly Task[],
  distractions: readonly Distraction[],
): PlanReview {
  const plannedTasks = tasks.filter(isInPlan);
  const focusRanges = plannedTasks
    .filter(({ category }) => category === 'FOCUS')
    .map((task) => ({
      startMs: task.startMinute * MS_PER_MINUTE,
      endMs: getEndMinute(task) * MS_PER_MINUTE,
    }));
  return {
    taskCount: plannedTasks.length,
    doneTaskCount: sumBy(plannedTasks, ({ status }) => Number(status === 'done')),
    plannedFocusMs: getCoveredMs(focusRanges),
    distractionInFocusTasksMs: getOverlapMs(focusRanges, locateDistractions(distractions)),
  };
}
