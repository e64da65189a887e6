import { CATEGORY_LABELS } from '@Domain/Planner/category';
import { getEndMinute, type Task } from '@Domain/Planner/task';
import type { IsoDate } from '@Domain/Time/types';
import type { TimeFormatter } from '@Utils/createTimeFormatter';

/** A heading, then one line for each task. Notes are never included. */
export function formatPlanText(
  date: IsoDate,
  tasks: readonly Task[],
  formatter: TimeFormatter,
): string {
  const lines = tasks.map((task) => {
    const timeRange = formatter.formatTimeRange(task.startMinute, getEndMinute(task));
    return `${timeRange}  ${task.title} (${CATEGORY_LABELS[task.category]})`;
  });
  return [`My plan for ${formatter.formatDate(date, 'long')}`, '', ...lines].join('\n');
}
