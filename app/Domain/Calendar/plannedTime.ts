import { sumBy } from '@Domain/Common/collections';
import { TASK_CATEGORIES, type TaskCategory } from '@Domain/Planner/category';
import { occupiesTime } from '@Domain/Planner/freeTime';
import type { Task } from '@Domain/Planner/task';

export interface CategoryTime {
  category: TaskCategory;
  minutes: number;
}

/**
 * Returns the categories that have planned time, in display order. Skipped tasks are left out, so
 * a carried task counts once.
 */
export function sumMinutesByCategory(tasks: readonly Task[]): CategoryTime[] {
  const countedTasks = tasks.filter(occupiesTime);
  return TASK_CATEGORIES.map((category) => ({
    category,
    minutes: sumBy(
      countedTasks.filter((task) => task.category === category),
      (task) => task.durationMinutes,
    ),
  })).filter(({ minutes }) => minutes > 0);
}
