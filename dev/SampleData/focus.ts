import type { SampleDataContext } from './sampleDataContext';

export function loadFocusSampleData(_context: SampleDataContext): void {}
