import type { Task } from '@Domain/Planner/task';
import { useTasksOnDate } from '@Hooks/Planner/useTasks';
import { useToday } from '@Hooks/useClock';
import { useRouteParams } from '@Hooks/useRouteParams';
import { useState } from 'react';

/**
 * The task of the next session: the one that the user last picked or that a route last named,
 * for as long as it is planned.
 */
export function useSelectedTask(): [Task | null, (task: Task | null) => void] {
  const params = useRouteParams<'Focus'>();
  const today = useToday();
  const [selection, setSelection] = useState<{ params: typeof params; task: Task | null }>();
  const routeTask = params && { id: params.taskId, date: params.taskDate };
  const reference = selection && selection.params === params ? selection.task : routeTask;
  const task = useTasksOnDate(reference?.date ?? today).find(
    ({ id, status }) => id === reference?.id && status === 'planned',
  );

  return [task ?? null, (nextTask) => setSelection({ params, task: nextTask })];
}
