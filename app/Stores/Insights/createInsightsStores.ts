import type { StoreDependencies } from '@Stores/storeDependencies';

export type InsightsStores = Record<never, never>;

export function createInsightsStores(_dependencies: StoreDependencies): InsightsStores {
  return {};
}
