import {
  assertBackupSize,
  type BackupFile,
  parseBackupFile,
  serializeBackupFile,
} from '@Domain/Backup/backupFile';
import type { PickedDocument } from '@Services/Documents/DocumentService';
import type { SharedFile } from '@Services/Share/ShareService';
import {
  getFormatVersion,
  migrateSnapshot,
  type Migration,
  MIGRATIONS,
} from '@Stores/Database/migrations';
import type { StoreDependencies } from '@Stores/storeDependencies';

import {
  findDefinition,
  readRecords,
  selectBackupDefinitions,
  toSnapshot,
  validateBackupRecords,
} from './backupRecords';
import { COUNTED_RECORD_KEYS, countRecords, type RecordCounts } from './recordCounts';

const JSON_MIME_TYPE = 'application/json';

/** A backup in the current format, with every record validated. */
export interface ValidatedBackup extends Omit<BackupFile, 'formatVersion'> {
  counts: RecordCounts;
}

export interface BackupStore {
  /**
   * Unreadable stored records are left out and counted, so that the file can always be restored.
   * Throws `BackupError` when the file would exceed the size limit.
   */
  createBackup(includesUsageHistory: boolean): { file: SharedFile; damagedRecordCount: number };
  /** Changes nothing. Rejects with `BackupError` when the document cannot be restored. */
  readBackup(document: PickedDocument): Promise<ValidatedBackup>;
  countStoredRecords(): RecordCounts;
  /** Replaces every record in the backup's scope, or throws and changes nothing. */
  restore(backup: ValidatedBackup): void;
  createQuarantineFile(): SharedFile;
}

export function createBackupStore(
  { database, clock }: StoreDependencies,
  migrations: readonly Migration[] = MIGRATIONS,
): BackupStore {
  const formatVersion = getFormatVersion(migrations);

  return {
    createBackup: (includesUsageHistory) => {
      const definitions = selectBackupDefinitions(database.definitions, includesUsageHistory);
      const { records, damagedKeys } = readRecords(database.readSnapshot(), definitions);
      const createdOn = clock.getState().date;
      const content = serializeBackupFile({
        formatVersion,
        createdOn,
        includesUsageHistory,
        records,
      });
      assertBackupSize(new TextEncoder().encode(content).length);
      return {
        file: { fileName: `evenhour-backup-${createdOn}.json`, mimeType: JSON_MIME_TYPE, content },
        damagedRecordCount: damagedKeys.length,
      };
    },

    readBackup: async (document) => {
      assertBackupSize(document.byteCount);
      const file = parseBackupFile(await document.readText(), formatVersion);
      const { createdOn, includesUsageHistory } = file;
      const snapshot = migrateSnapshot(toSnapshot(file.records), file.formatVersion, migrations);
      const records = validateBackupRecords(snapshot, database.definitions, includesUsageHistory);
      return { createdOn, includesUsageHistory, records, counts: countRecords(records) };
    },

    countStoredRecords: () => {
      const countedKeys = new Set<string>(COUNTED_RECORD_KEYS);
      const definitions = database.definitions.filter(({ key }) => countedKeys.has(key));
      return countRecords(readRecords(database.readSnapshot(), definitions).records);
    },

    restore: ({ records, includesUsageHistory }) => {
      const definitions = selectBackupDefinitions(database.definitions, includesUsageHistory);
      const keptEntries = Object.entries(database.readSnapshot()).filter(
        ([storageKey]) => !findDefinition(definitions, storageKey),
      );
      database.replaceSnapshot({ ...Object.fromEntries(keptEntries), ...toSnapshot(records) });
    },

    createQuarantineFile: () => ({
      fileName: `evenhour-unreadable-${clock.getState().date}.json`,
      mimeType: JSON_MIME_TYPE,
      content: JSON.stringify(database.quarantine.readAll(), null, '\t'),
    }),
  };
}
