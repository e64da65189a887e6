import type { StoreDependencies } from '@Stores/storeDependencies';

import { createUsageImportStore, type UsageImportStore } from './usageImportStore';
import { createUsageStore, type UsageStore } from './usageStore';

export interface InsightsStores {
  usage: UsageStore;
  usageImport: UsageImportStore;
}

export function createInsightsStores(dependencies: StoreDependencies): InsightsStores {
  return { usage: createUsageStore(dependencies), usageImport: createUsageImportStore() };
}
