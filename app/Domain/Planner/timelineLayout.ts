import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@Domain/Time/units';

import { occupiesTime } from './freeTime';
import { getEndMinute, type Task } from './task';

/** The left inset of the topmost block of an overlapping group, as a fraction of the lane. */
const MAX_INSET_FRACTION = 0.39;

export interface TimelineMetrics {
  hourHeight: number;
  /** The height that one line of a block needs. */
  rowHeight: number;
  /** The least distance between the tops of two blocks. Defaults to `rowHeight`. */
  rowSpacing?: number;
}

/** A piecewise-linear map: `minutes[i]` is drawn at `offsets[i]`. Both lists increase strictly. */
export interface TimeScale {
  minutes: number[];
  offsets: number[];
}

export interface BlockLayout {
  task: Task;
  top: number;
  height: number;
  /** The height from `top` that no later block covers. At least `rowHeight`. */
  uncoveredHeight: number;
  insetFraction: number;
  /** True when the task starts during an earlier one, and neither is skipped. */
  isOverlapping: boolean;
}

export interface TimelineLayout {
  scale: TimeScale;
  /** In drawing order. */
  blocks: BlockLayout[];
}

function interpolate(value: number, inputs: number[], outputs: number[]): number {
  'worklet';
  let index = 1;
  while (index < inputs.length - 1 && (inputs[index] ?? 0) < value) {
    index += 1;
  }
  const inputStart = inputs[index - 1] ?? 0;
  const outputStart = outputs[index - 1] ?? 0;
  const slope = ((outputs[index] ?? 0) - outputStart) / ((inputs[index] ?? 0) - inputStart);
  return outputStart + (value - inputStart) * slope;
}

export function getOffsetAtMinute(scale: TimeScale, minute: number): number {
  'worklet';
  return interpolate(minute, scale.minutes, scale.offsets);
}

export function getMinuteAtOffset(scale: TimeScale, offset: number): number {
  'worklet';
  return interpolate(offset, scale.offsets, scale.minutes);
}

/** Time is stretched only where that is needed to give each task a row of its own. */
function createTimeScale(tasks: readonly Task[], metrics: Required<TimelineMetrics>): TimeScale {
  const hourMinutes = Array.from(
    { length: MINUTES_PER_DAY / MINUTES_PER_HOUR + 1 },
    (_, hour) => hour * MINUTES_PER_HOUR,
  );
  const taskMinutes = tasks.flatMap((task) => [task.startMinute, getEndMinute(task)]);
  const minutes = [...new Set([...hourMinutes, ...taskMinutes])].sort(
    (first, second) => first - second,
  );

  const offsets: number[] = [];
  let previous = { minute: 0, offset: 0 };
  let lastBlockTop = -Infinity;
  for (const minute of minutes) {
    const linearOffset =
      previous.offset + ((minute - previous.minute) * metrics.hourHeight) / MINUTES_PER_HOUR;
    const startCount = tasks.filter((task) => task.startMinute === minute).length;
    const minOffset = lastBlockTop + (startCount > 0 ? metrics.rowSpacing : metrics.rowHeight);
    const offset = taskMinutes.includes(minute) ? Math.max(linearOffset, minOffset) : linearOffset;
    if (startCount > 0) {
      lastBlockTop = offset + (startCount - 1) * metrics.rowSpacing;
    }
    offsets.push(offset);
    previous = { minute, offset };
  }
  return { minutes, offsets };
}

/** Splits tasks in start order into groups that are connected by overlaps. */
function groupOverlappingTasks(tasks: readonly Task[]): Task[][] {
  const groups: Task[][] = [];
  let groupEndMinute = 0;
  for (const task of tasks) {
    if (task.startMinute >= groupEndMinute) {
      groups.push([]);
    }
    groups.at(-1)?.push(task);
    groupEndMinute = Math.max(groupEndMinute, getEndMinute(task));
  }
  return groups;
}

function layOutGroup(tasks: Task[], scale: TimeScale, rowSpacing: number): BlockLayout[] {
  const rows: { task: Task; top: number; depth: number; isOverlapping: boolean }[] = [];
  for (const task of tasks) {
    const runningRows = rows.filter((row) => getEndMinute(row.task) > task.startMinute);
    const simultaneousCount = rows.filter(
      (row) => row.task.startMinute === task.startMinute,
    ).length;
    rows.push({
      task,
      top: getOffsetAtMinute(scale, task.startMinute) + simultaneousCount * rowSpacing,
      depth: Math.max(-1, ...runningRows.map((row) => row.depth)) + 1,
      isOverlapping: occupiesTime(task) && runningRows.some((row) => occupiesTime(row.task)),
    });
  }
  const maxDepth = Math.max(1, ...rows.map((row) => row.depth));

  return rows.map(({ task, top, depth, isOverlapping }, index) => {
    const height = getOffsetAtMinute(scale, getEndMinute(task)) - top;
    return {
      task,
      top,
      height,
      uncoveredHeight: Math.min(height, (rows[index + 1]?.top ?? Infinity) - top),
      insetFraction: (MAX_INSET_FRACTION * depth) / maxDepth,
      isOverlapping,
    };
  });
}

/** Lays out one day's `tasks`, which are in start order, in a single lane. */
export function layOutTimeline(tasks: readonly Task[], metrics: TimelineMetrics): TimelineLayout {
  const { rowSpacing = metrics.rowHeight } = metrics;
  const scale = createTimeScale(tasks, { ...metrics, rowSpacing });
  const blocks = groupOverlappingTasks(tasks).flatMap((group) =>
    layOutGroup(group, scale, rowSpacing),
  );
  return { scale, blocks };
}
