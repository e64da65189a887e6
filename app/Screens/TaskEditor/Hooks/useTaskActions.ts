import {
  deleteTaskInScope,
  editTask,
  listEditScopes,
  type SeriesScope,
} from '@Domain/Planner/seriesChanges';
import type { Task, TaskInput } from '@Domain/Planner/task';
import { addTask } from '@Domain/Planner/taskChanges';
import { useChangePlan } from '@Hooks/Planner/useChangePlan';
import { useDialog } from '@Hooks/useDialog';
import { useTimeFormatter } from '@Hooks/useTimeFormatter';

const SCOPE_LABELS: Record<SeriesScope, string> = { single: 'This one', future: 'All future' };

/** Each action asks what it needs to, and resolves to true when the change was stored. */
interface TaskActions {
  createTask(input: TaskInput): Promise<boolean>;
  saveTask(task: Task, input: TaskInput): Promise<boolean>;
  removeTask(task: Task): Promise<boolean>;
}

export function useTaskActions(): TaskActions {
  const dialog = useDialog();
  const changePlan = useChangePlan();
  const formatter = useTimeFormatter();

  function createTask(input: TaskInput): Promise<boolean> {
    const day = formatter.formatDate(input.date, 'short');
    const message =
      input.repeatWeekdays.length > 0
        ? 'Weekly task added'
        : `Added for ${day}, ${formatter.formatTime(input.startMinute)}`;
    return changePlan((plan, context) => addTask(plan, input, context), message);
  }

  async function chooseEditScope(task: Task, input: TaskInput): Promise<SeriesScope | null> {
    const scopes = listEditScopes(task, input);
    if (!scopes.includes('future')) {
      return 'single';
    }
    return dialog.choose({
      title: 'Change a repeating task',
      message: scopes.includes('single')
        ? 'Earlier days stay as they are.'
        : 'New repeat days apply from this one on. Earlier days stay as they are.',
      choices: scopes.map((value) => ({ value, label: SCOPE_LABELS[value] })),
    });
  }

  async function saveTask(task: Task, input: TaskInput): Promise<boolean> {
    const scope = await chooseEditScope(task, input);
    const isMoved = scope === 'single' && input.date !== task.date;
    const message = isMoved ? `Moved to ${formatter.formatDate(input.date, 'short')}` : 'Saved';
    return (
      scope !== null &&
      changePlan((plan, context) => editTask(plan, task, input, scope, context), message)
    );
  }

  async function removeTask(task: Task): Promise<boolean> {
    const labels = task.seriesId === null ? { single: 'Delete' } : SCOPE_LABELS;
    const scope = await dialog.choose({
      title: task.seriesId === null ? 'Delete this task?' : 'Delete a repeating task',
      message: task.title,
      choices: Object.entries(labels).map(([value, label]) => ({
        value: value as SeriesScope,
        label,
        variant: 'danger',
      })),
    });
    return scope !== null && changePlan((plan) => deleteTaskInScope(plan, task, scope), 'Deleted');
  }

  return { createTask, saveTask, removeTask };
}
