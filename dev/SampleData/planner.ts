import type { SampleDataContext } from './sampleDataContext';

export function loadPlannerSampleData(_context: SampleDataContext): void {}
