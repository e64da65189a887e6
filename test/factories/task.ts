import { createTaskWrite } from '@Domain/Planner/planChange';
import { createTask, type Task, type TaskInput } from '@Domain/Planner/task';
import type { AppStores } from '@Stores/createAppStores';

/** Defaults to 11:00-12:00 on the date on which the fake clock starts. */
export function buildTaskInput(overrides: Partial<TaskInput> = {}): TaskInput {
  return {
    title: 'Design review',
    category: 'WORK',
    date: '2027-01-12',
    startMinute: 660,
    durationMinutes: 60,
    repeatWeekdays: [],
    reminderOffsetMinutes: null,
    notes: '',
    blockProfileId: null,
    ...overrides,
  };
}

/** The id defaults to the title. */
export function buildTask(overrides: Partial<Task> = {}): Task {
  const input = buildTaskInput(overrides);
  return { ...createTask(input, input.title, 0), ...overrides };
}

export function storeTasks(stores: Pick<AppStores, 'tasks'>, tasks: Task[]): void {
  stores.tasks.apply({ writes: tasks.map(createTaskWrite) });
}
