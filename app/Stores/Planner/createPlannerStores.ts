import type { StoreDependencies } from '@Stores/storeDependencies';

import { createTaskDraftStore, type TaskDraftStore } from './taskDraftStore';
import { createTaskStore, type TaskStore } from './taskStore';

export interface PlannerStores {
  tasks: TaskStore;
  taskDrafts: TaskDraftStore;
}

export function createPlannerStores(dependencies: StoreDependencies): PlannerStores {
  return {
    tasks: createTaskStore(dependencies),
    taskDrafts: createTaskDraftStore(dependencies.database),
  };
}
