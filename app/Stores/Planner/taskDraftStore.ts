import { taskDetailEntries } from '@Domain/Planner/task';
import { isoDateSchema } from '@Domain/Time/isoDate';
import type { Database } from '@Stores/Database/Database';
import * as v from 'valibot';

const MAX_DRAFT_COUNT = 10;

const taskDraftSchema = v.object({
  id: v.string(),
  /** The original id of the edited task, which its carried copy shares; null for a new task. */
  taskId: v.nullable(v.string()),
  /** All fields of a new task, or the changed fields of an edited one. The texts may be invalid. */
  fields: v.partial(
    v.object({ ...taskDetailEntries, date: isoDateSchema, title: v.string(), notes: v.string() }),
  ),
});

export type TaskDraft = v.InferOutput<typeof taskDraftSchema>;

/** The unsaved forms of the Task Editor. A failed write throws. */
export interface TaskDraftStore {
  findLatest(taskId: string | null): TaskDraft | null;
  save(draft: TaskDraft): void;
  remove(id: string): void;
}

export function createTaskDraftStore(database: Database): TaskDraftStore {
  const drafts = database.openList({
    key: 'taskDrafts',
    schema: taskDraftSchema,
    backupScope: 'never',
  });
  const listOtherDrafts = (id: string): TaskDraft[] =>
    drafts.getState().filter((draft) => draft.id !== id);

  return {
    findLatest: (taskId) => drafts.getState().find((draft) => draft.taskId === taskId) ?? null,
    save: (draft) => drafts.save([draft, ...listOtherDrafts(draft.id)].slice(0, MAX_DRAFT_COUNT)),
    remove: (id) => {
      if (drafts.getState().some((draft) => draft.id === id)) {
        drafts.save(listOtherDrafts(id));
      }
    },
  };
}
