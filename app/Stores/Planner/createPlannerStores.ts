import type { StoredList } from '@Stores/Database/storeTypes';
import type { StoreDependencies } from '@Stores/storeDependencies';

import { createTaskDraftStore, type TaskDraft } from './taskDraftStore';
import { createTaskStore, type TaskStore } from './taskStore';

export interface PlannerStores {
  tasks: TaskStore;
  taskDrafts: StoredList<TaskDraft>;
}

export function createPlannerStores(dependencies: StoreDependencies): PlannerStores {
  return {
    tasks: createTaskStore(dependencies),
    taskDrafts: createTaskDraftStore(dependencies.database),
  };
}
