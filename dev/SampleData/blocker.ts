import type { SampleDataContext } from './sampleDataContext';

export function loadBlockerSampleData(_context: SampleDataContext): void {}
