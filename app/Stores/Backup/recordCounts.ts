import { type DayEntry, isTask } from '@Domain/Planner/plan';
import type { Series } from '@Domain/Planner/series';
import { parseStorageKey } from '@Stores/Database/storageKey';

import type { Records } from './backupRecords';

/** The lists by which a user can compare a backup with the phone. */
export const COUNTED_RECORD_KEYS = [
  'tasks',
  'taskSeries',
  'focusSessions',
  'blockRules',
  'pinnedApps',
] as const;

export type CountedRecordKey = (typeof COUNTED_RECORD_KEYS)[number];

export type RecordCounts = Record<CountedRecordKey, number>;

function listItems(records: Records, recordKey: CountedRecordKey): unknown[] {
  return Object.entries(records).flatMap(([storageKey, items]) =>
    parseStorageKey(storageKey).recordKey === recordKey ? items : [],
  );
}

/** `records` must be validated. */
export function countRecords(records: Records): RecordCounts {
  return {
    tasks: (listItems(records, 'tasks') as DayEntry[]).filter(isTask).length,
    // An "all future" edit leaves several records with one id.
    taskSeries: new Set((listItems(records, 'taskSeries') as Series[]).map(({ id }) => id)).size,
    focusSessions: listItems(records, 'focusSessions').length,
    blockRules: listItems(records, 'blockRules').length,
    pinnedApps: listItems(records, 'pinnedApps').length,
  };
}
