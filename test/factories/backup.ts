import type { FakeDocument } from '@dev/Fakes/FakeDocumentService';
import type { PickedDocument } from '@Services/Documents/DocumentService';

import { buildTask } from './task';

/** Defaults to a valid backup with one task, "From the backup", on the fake clock's first date. */
export function buildBackupText(overrides: Record<string, unknown> = {}): string {
  return JSON.stringify({
    format: 'evenhour-backup',
    formatVersion: 1,
    createdOn: '2027-01-12',
    includesUsageHistory: false,
    records: { 'tasks/2027-01-12': [buildTask({ title: 'From the backup' })] },
    ...overrides,
  });
}

export function buildBackupDocument(overrides: Partial<FakeDocument> = {}): FakeDocument {
  return { fileName: 'backup.json', content: buildBackupText(), ...overrides };
}

export function toPickedDocument(content: string): PickedDocument {
  return { fileName: 'backup.json', byteCount: content.length, readText: async () => content };
}
