import type { TaskInput } from '@Domain/Planner/task';
import type { IsoDate } from '@Domain/Time/types';

import type { SharedTask } from './socialRecords';

export const MAX_SHARED_TASK_COUNT = 100;

/** Copies only the shared fields: notes, reminders and block profiles never leave the phone. */
export function toSharedTask(task: SharedTask): SharedTask {
  const { title, category, startMinute, durationMinutes } = task;
  return { title, category, startMinute, durationMinutes };
}

function isSameTask(first: SharedTask, second: SharedTask): boolean {
  return (
    first.title === second.title &&
    first.startMinute === second.startMinute &&
    first.durationMinutes === second.durationMinutes
  );
}

/** Returns the inputs for the `sharedTasks` that are not yet among the `ownTasks` of `date`. */
export function listMissingTaskInputs(
  sharedTasks: readonly SharedTask[],
  ownTasks: readonly SharedTask[],
  date: IsoDate,
): TaskInput[] {
  return sharedTasks
    .filter((task) => !ownTasks.some((ownTask) => isSameTask(task, ownTask)))
    .map((task) => ({
      ...toSharedTask(task),
      date,
      repeatWeekdays: [],
      reminderOffsetMinutes: null,
      notes: '',
      blockProfileId: null,
    }));
}
