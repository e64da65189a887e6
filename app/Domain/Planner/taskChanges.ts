import type { Plan } from './plan';
import { createTaskWrite, type EntryWrite, type PlanChange } from './planChange';
import { createSeries, expandSeries, getInstanceId } from './series';
import { createTask, type Task, type TaskInput, toTaskInput } from './task';

/** The values that a change takes from outside: the time, and an id for what it may create. */
export interface ChangeContext {
  nowMs: number;
  newId: string;
}

export type TaskPatch = Partial<TaskInput & Pick<Task, 'status'>>;

/** True for an instance that is on the date on which its series generates it. */
export function isOnSeriesDate(task: Task): task is Task & { seriesId: string } {
  return task.seriesId !== null && task.id === getInstanceId(task.seriesId, task.date);
}

export function patchTask(task: Task, patch: TaskPatch, nowMs: number): Task {
  const patchedTask = { ...task, ...patch };
  return { ...patchedTask, ...toTaskInput(patchedTask), isUneditedCopy: false, updatedAt: nowMs };
}

function createRemovalWrite(task: Task): EntryWrite {
  const { id, date } = task;
  return {
    date,
    id,
    entry: isOnSeriesDate(task) ? { id, seriesId: task.seriesId, isTombstone: true } : null,
  };
}

/** Adds one task, or a series when `input` has repeat days. */
export function addTask(plan: Plan, input: TaskInput, { nowMs, newId }: ChangeContext): PlanChange {
  return input.repeatWeekdays.length === 0
    ? { writes: [createTaskWrite(createTask(input, newId, nowMs))] }
    : { writes: [], seriesList: [...plan.seriesList, createSeries(input, newId, nowMs)] };
}

/** Changes one task, or one instance of a series. */
export function updateTask(task: Task, patch: TaskPatch, nowMs: number): PlanChange {
  const updatedTask = patchTask(task, patch, nowMs);
  const removals = updatedTask.date === task.date ? [] : [createRemovalWrite(task)];
  return { writes: [...removals, createTaskWrite(updatedTask)] };
}

/** Deletes one task, or one instance of a series. */
export function deleteTask(task: Task): PlanChange {
  return { writes: [createRemovalWrite(task)] };
}

/** Replaces a task that does not repeat with a series. Its status passes to that day's instance. */
export function convertToSeries(
  plan: Plan,
  task: Task,
  input: TaskInput,
  { nowMs, newId }: ChangeContext,
): PlanChange {
  const series = createSeries(input, newId, nowMs);
  const instances = task.status === 'planned' ? [] : expandSeries([series], input.date);
  return {
    writes: [
      createRemovalWrite(task),
      ...instances.map((instance) => createTaskWrite({ ...instance, status: task.status })),
    ],
    seriesList: [...plan.seriesList, series],
  };
}
