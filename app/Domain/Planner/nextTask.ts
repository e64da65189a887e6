import { addDays } from '@Domain/Time/isoDate';
import type { IsoDate, LocalTime } from '@Domain/Time/types';

import { getEndMinute, type Task } from './task';

/** Returns the planned task in progress, else the next one today, else tomorrow's first. */
export function findNextTask(
  getTasksOnDate: (date: IsoDate) => readonly Task[],
  now: LocalTime,
): Task | null {
  const isPlanned = (task: Task): boolean => task.status === 'planned';
  return (
    getTasksOnDate(now.date).find((task) => isPlanned(task) && getEndMinute(task) > now.minute) ??
    getTasksOnDate(addDays(now.date, 1)).find(isPlanned) ??
    null
  );
}
