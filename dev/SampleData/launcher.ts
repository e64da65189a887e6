import type { SampleDataContext } from './sampleDataContext';

export function loadLauncherSampleData(_context: SampleDataContext): void {}
