import { BackupError } from '@Domain/Backup/BackupError';
import { isoDateSchema } from '@Domain/Time/isoDate';
import type { OpenedDefinition } from '@Stores/Database/recordDefinition';
import { parseStorageKey, type Snapshot } from '@Stores/Database/storageKey';
import * as v from 'valibot';

/** Values by storage key. */
export type Records = Record<string, unknown>;

const jsonSchema = v.pipe(v.string(), v.parseJson());

export function findDefinition(
  definitions: readonly OpenedDefinition[],
  storageKey: string,
): OpenedDefinition | undefined {
  const { recordKey } = parseStorageKey(storageKey);
  return definitions.find(({ key }) => key === recordKey);
}

/** Returns the definitions that a backup holds, and that restoring it replaces. */
export function selectBackupDefinitions(
  definitions: readonly OpenedDefinition[],
  includesUsageHistory: boolean,
): OpenedDefinition[] {
  return definitions.filter(
    ({ backupScope }) =>
      backupScope === 'always' || (backupScope === 'usageHistory' && includesUsageHistory),
  );
}

export function toSnapshot(records: Records): Snapshot {
  return Object.fromEntries(
    Object.entries(records).map(([storageKey, value]) => [storageKey, JSON.stringify(value)]),
  );
}

interface ParsedRecord {
  /** The value, or the valid items of a list. Undefined when nothing is readable. */
  value: unknown;
  isIntact: boolean;
}

const UNREADABLE: ParsedRecord = { value: undefined, isIntact: false };

function parseRecord(
  { kind, schema }: OpenedDefinition,
  storageKey: string,
  text: string,
): ParsedRecord {
  const { date } = parseStorageKey(storageKey);
  const hasValidKey = kind === 'history' ? v.is(isoDateSchema, date) : date === null;
  const json = v.safeParse(jsonSchema, text);
  if (!hasValidKey || !json.success) {
    return UNREADABLE;
  }
  if (kind === 'value') {
    const result = v.safeParse(schema, json.output);
    return result.success ? { value: result.output, isIntact: true } : UNREADABLE;
  }
  if (!Array.isArray(json.output)) {
    return UNREADABLE;
  }
  const items = json.output
    .map((item) => v.safeParse(schema, item))
    .filter((result) => result.success)
    .map((result) => result.output);
  return { value: items, isIntact: items.length === json.output.length };
}

/**
 * Validates the records of `snapshot` that `definitions` describe, in key order. `damagedKeys`
 * lists those that were left out in whole or in part.
 */
export function readRecords(
  snapshot: Snapshot,
  definitions: readonly OpenedDefinition[],
): { records: Records; damagedKeys: string[] } {
  const records: Records = {};
  const damagedKeys: string[] = [];
  const entries = Object.entries(snapshot).sort(([first], [second]) => (first < second ? -1 : 1));

  for (const [storageKey, text] of entries) {
    const definition = findDefinition(definitions, storageKey);
    if (definition === undefined) {
      continue;
    }
    const { value, isIntact } = parseRecord(definition, storageKey, text);
    if (value !== undefined) {
      records[storageKey] = value;
    }
    if (!isIntact) {
      damagedKeys.push(storageKey);
    }
  }
  return { records, damagedKeys };
}

/** Returns the records to restore from a backup's `snapshot`. Throws unless all are valid. */
export function validateBackupRecords(
  snapshot: Snapshot,
  definitions: readonly OpenedDefinition[],
  includesUsageHistory: boolean,
): Records {
  // A later release can add a record without a migration. Ignoring that record would lose it.
  if (Object.keys(snapshot).some((storageKey) => !findDefinition(definitions, storageKey))) {
    throw new BackupError({ type: 'newerVersion' });
  }
  const { records, damagedKeys } = readRecords(
    snapshot,
    selectBackupDefinitions(definitions, includesUsageHistory),
  );
  if (damagedKeys[0] !== undefined) {
    throw new BackupError({ type: 'invalidRecord', storageKey: damagedKeys[0] });
  }
  return records;
}
