import type { StoreDependencies } from '@Stores/storeDependencies';

export type PlannerStores = Record<never, never>;

export function createPlannerStores(_dependencies: StoreDependencies): PlannerStores {
  return {};
}
