import { getEndMinute, type Task } from '@Domain/Planner/task';
import { useTasksOnDate } from '@Hooks/Planner/useTasks';
import { useCurrentMinute, useToday } from '@Hooks/useClock';
import { useRouteParams } from '@Hooks/useRouteParams';
import { useState } from 'react';

function useFocusTaskInProgress(): Task | undefined {
  const minute = useCurrentMinute();
  return useTasksOnDate(useToday()).find(
    (task) =>
      task.category === 'FOCUS' &&
      task.status === 'planned' &&
      task.startMinute <= minute &&
      minute < getEndMinute(task),
  );
}

/**
 * The task of the next session: the one that the user last picked or that a route last named,
 * for as long as it is planned. Before either, it is the FOCUS task in progress.
 */
export function useSelectedTask(): [Task | null, (task: Task | null) => void] {
  const params = useRouteParams<'Focus'>();
  const today = useToday();
  const [selection, setSelection] = useState<{ params: typeof params; task: Task | null }>();
  const taskInProgress = useFocusTaskInProgress();
  const defaultTask = params ? { id: params.taskId, date: params.taskDate } : taskInProgress;
  const reference = selection && selection.params === params ? selection.task : defaultTask;
  const task = useTasksOnDate(reference?.date ?? today).find(
    ({ id, status }) => id === reference?.id && status === 'planned',
  );

  return [task ?? null, (nextTask) => setSelection({ params, task: nextTask })];
}
