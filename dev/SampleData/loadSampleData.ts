import { loadBlockerSampleData } from './blocker';
import { loadFocusSampleData } from './focus';
import { loadInsightsSampleData } from './insights';
import { loadLauncherSampleData } from './launcher';
import { loadPlannerSampleData } from './planner';
import type { SampleDataContext } from './sampleDataContext';

/** In dependency order: tasks and sessions refer to block profiles. */
const LOADERS: ((context: SampleDataContext) => void | Promise<void>)[] = [
  loadLauncherSampleData,
  loadBlockerSampleData,
  loadPlannerSampleData,
  loadFocusSampleData,
  loadInsightsSampleData,
];

export async function loadSampleData(context: SampleDataContext): Promise<void> {
  for (const loadFeatureData of LOADERS) {
    await loadFeatureData(context);
  }
}
