import { useServices } from '@Contexts/RuntimeContext';
import { setTaskStatus } from '@Domain/Planner/carryForward';
import type { Task } from '@Domain/Planner/task';

import { useChangePlan } from './useChangePlan';

/** Returns the function that gives a task `status`, or plans it again if it has that status. */
export function useToggleTaskStatus(): (task: Task, status: 'done' | 'skipped') => Promise<void> {
  const { haptics } = useServices();
  const changePlan = useChangePlan();

  return async (task, status) => {
    const nextStatus = task.status === status ? 'planned' : status;
    const isStored = await changePlan((plan, { nowMs }) =>
      setTaskStatus(plan, task, nextStatus, nowMs),
    );
    if (isStored && nextStatus === 'done') {
      haptics.play('success');
    }
  };
}
