import { taskDetailEntries, type TaskInput } from '@Domain/Planner/task';
import { isoDateSchema } from '@Domain/Time/isoDate';
import type { Database } from '@Stores/Database/Database';
import type { StoredList } from '@Stores/Database/storeTypes';
import * as v from 'valibot';

/** The unsaved form of the Task Editor. Its input may be invalid. */
export interface TaskDraft {
  /** The id of the edited task; null for a new task. */
  taskId: string | null;
  input: TaskInput;
}

export function createTaskDraftStore(database: Database): StoredList<TaskDraft> {
  return database.openList({
    key: 'taskDrafts',
    schema: v.object({
      taskId: v.nullable(v.string()),
      input: v.object({
        ...taskDetailEntries,
        date: isoDateSchema,
        title: v.string(),
        notes: v.string(),
      }),
    }),
    backupScope: 'never',
  });
}
