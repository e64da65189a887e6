import type { Task } from '@Domain/Planner/task';

/** The fields of a task that affect blocking. */
export type PolicyTask = Pick<
  Task,
  'title' | 'category' | 'date' | 'startMinute' | 'durationMinutes' | 'status' | 'blockProfileId'
>;

export type ProtectedTask = PolicyTask & { blockProfileId: string };

export function isProtectedTask(task: PolicyTask): task is ProtectedTask {
  return task.category === 'FOCUS' && task.status === 'planned' && task.blockProfileId !== null;
}
