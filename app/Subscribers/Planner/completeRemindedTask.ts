import { isTaskProtectionWeakened } from '@Domain/Blocker/weakening';
import { findCarriedCopy } from '@Domain/Planner/carryForward';
import { updateTask } from '@Domain/Planner/taskChanges';
import type { IsoDate } from '@Domain/Time/types';
import type { AppStores } from '@Stores/createAppStores';

/**
 * Handles a reminder's Done action. A protected task's reminder has none, but a task can become
 * protected after delivery, and a notification cannot ask for the confirmation phrase.
 */
export function completeRemindedTask(stores: AppStores, taskId: string, taskDate: IsoDate): void {
  const { tasks, blocker, blockRules, blockProfiles } = stores;
  const remindedTask = tasks.getTask(taskId, taskDate);
  const task = remindedTask && (findCarriedCopy(tasks.getState(), remindedTask) ?? remindedTask);
  if (task?.status !== 'planned') {
    return;
  }
  const configuration = { rules: blockRules.getState(), profiles: blockProfiles.getState() };
  const needsPhrase =
    blocker.getState().strictMode &&
    isTaskProtectionWeakened([task], [], configuration, blocker.getTrustedLocalTime());
  if (!needsPhrase) {
    tasks.apply(updateTask(task, { status: 'done' }, tasks.createChangeContext().nowMs));
  }
}
