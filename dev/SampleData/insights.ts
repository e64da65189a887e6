import type { SampleDataContext } from './sampleDataContext';

export function loadInsightsSampleData(_context: SampleDataContext): void {}
