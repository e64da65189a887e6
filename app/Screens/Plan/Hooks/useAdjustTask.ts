import { showToast } from '@Components/Toast/showToast';
import { getEndMinute, type Task } from '@Domain/Planner/task';
import { updateTask } from '@Domain/Planner/taskChanges';
import {
  type AdjustmentMode,
  adjustTimeSpan,
  getAdjustedEdge,
} from '@Domain/Planner/timeAdjustment';
import { useChangePlan } from '@Hooks/Planner/useChangePlan';
import { useTimeFormatter } from '@Hooks/useTimeFormatter';

export type AdjustTask = (task: Task, mode: AdjustmentMode, edgeMinute: number) => Promise<void>;

/** Returns the function that moves or resizes one task, with Undo. */
export function useAdjustTask(): AdjustTask {
  const changePlan = useChangePlan();
  const formatter = useTimeFormatter();

  return async (task, mode, edgeMinute) => {
    if (edgeMinute === getAdjustedEdge(task, mode)) {
      showToast('Hold and drag to move a task. Drag its bottom edge to resize it.');
      return;
    }
    const span = adjustTimeSpan(task, mode, edgeMinute);
    const message =
      mode === 'move'
        ? `Moved to ${formatter.formatTime(span.startMinute)}`
        : `Now ends at ${formatter.formatTime(getEndMinute(span))}`;
    await changePlan((_, { nowMs }) => updateTask(task, span, nowMs), message);
  };
}
