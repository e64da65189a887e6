import { isProtectedTask } from '@Domain/Blocker/protectedTask';
import { CATEGORY_LABELS } from '@Domain/Planner/category';
import { getEndMinute, type Task } from '@Domain/Planner/task';
import type { BlockLayout } from '@Domain/Planner/timelineLayout';
import { getDaysBetween, getWeekday } from '@Domain/Time/isoDate';
import type { IsoDate } from '@Domain/Time/types';
import { DAYS_PER_WEEK } from '@Domain/Time/units';
import { formatWeekdayName } from '@Utils/calendarNames';
import type { TimeFormatter } from '@Utils/createTimeFormatter';

export type TaskMarkType = 'overlap' | 'carried' | 'skipped' | 'repeat' | 'protected';

export interface TaskMark {
  type: TaskMarkType;
  label: string;
}

function formatCarriedFrom(task: Task, fromDate: IsoDate, formatter: TimeFormatter): string {
  const dayCount = getDaysBetween(fromDate, task.date);
  return dayCount > 0 && dayCount < DAYS_PER_WEEK
    ? formatWeekdayName(getWeekday(fromDate), 'long')
    : formatter.formatDayAndMonth(fromDate, 'short');
}

/** Returns the marks of a block, the most important first. */
export function listTaskMarks(
  { task, isOverlapping }: BlockLayout,
  formatter: TimeFormatter,
): TaskMark[] {
  const marks: (TaskMark | false)[] = [
    task.status === 'skipped' && { type: 'skipped', label: 'Skipped' },
    isOverlapping && { type: 'overlap', label: 'Overlaps' },
    task.carriedFromDate !== null && {
      type: 'carried',
      label: `Carried from ${formatCarriedFrom(task, task.carriedFromDate, formatter)}`,
    },
    task.seriesId !== null && { type: 'repeat', label: 'Repeats' },
    isProtectedTask(task) && { type: 'protected', label: 'Protected' },
  ];
  return marks.filter((mark) => mark !== false);
}

/** The accessibility label of a block: "Design review, 11:00 – 12:15, Work, Repeats". */
export function describeBlock(block: BlockLayout, formatter: TimeFormatter): string {
  const { task } = block;
  return [
    task.title,
    formatter.formatTimeRange(task.startMinute, getEndMinute(task)),
    CATEGORY_LABELS[task.category],
    ...(task.status === 'done' ? ['Done'] : []),
    ...listTaskMarks(block, formatter).map((mark) => mark.label),
  ].join(', ');
}
