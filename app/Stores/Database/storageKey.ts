import type { IsoDate } from '@Domain/Time/types';

const SEPARATOR = '/';

/** All stored records: JSON text by storage key. */
export type Snapshot = Record<string, string>;

export function createHistoryKey(recordKey: string, date: IsoDate): string {
  return `${recordKey}${SEPARATOR}${date}`;
}

export function parseStorageKey(storageKey: string): { recordKey: string; date: IsoDate | null } {
  const separatorIndex = storageKey.indexOf(SEPARATOR);
  return separatorIndex === -1
    ? { recordKey: storageKey, date: null }
    : {
        recordKey: storageKey.slice(0, separatorIndex),
        date: storageKey.slice(separatorIndex + 1),
      };
}
