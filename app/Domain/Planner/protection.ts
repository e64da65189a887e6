import type { LocalTime } from '@Domain/Time/types';

import { listTasksOnDate, type Plan } from './plan';
import { type PlanChange, previewChange } from './planChange';
import { getEndMinute, isInProgress, type Task } from './task';

/** True when the task's block profile applies from its start to its end. */
export function isProtected(task: Task): task is Task & { blockProfileId: string } {
  return task.status === 'planned' && task.category === 'FOCUS' && task.blockProfileId !== null;
}

function listProtectedTasksInProgress(plan: Plan, now: LocalTime): Task[] {
  return listTasksOnDate(plan, now.date).filter(
    (task) => isProtected(task) && isInProgress(task, now.minute),
  );
}

/** True when `change` makes a profile that a task applies at `now` stop applying sooner. */
export function weakensProtection(plan: Plan, change: PlanChange, now: LocalTime): boolean {
  const tasksAfter = listProtectedTasksInProgress(previewChange(plan, change), now);
  return listProtectedTasksInProgress(plan, now).some(
    (before) =>
      !tasksAfter.some(
        (after) =>
          after.blockProfileId === before.blockProfileId &&
          getEndMinute(after) >= getEndMinute(before),
      ),
  );
}
