import { isoDateSchema } from '@Domain/Time/isoDate';
import * as v from 'valibot';

import { BackupError } from './BackupError';

export const MAX_BACKUP_MEGABYTES = 50;

const FORMAT_MARKER = 'evenhour-backup';

const markerSchema = v.object({ format: v.literal(FORMAT_MARKER) });
const versionSchema = v.object({ formatVersion: v.pipe(v.number(), v.integer(), v.minValue(1)) });

const backupFileSchema = v.object({
  ...versionSchema.entries,
  /** The local date on which the backup was made. */
  createdOn: isoDateSchema,
  includesUsageHistory: v.boolean(),
  /** The stored values by storage key. */
  records: v.pipe(
    v.custom((records) => !Array.isArray(records)),
    v.record(v.string(), v.unknown()),
  ),
});

export type BackupFile = v.InferOutput<typeof backupFileSchema>;

export function assertBackupSize(byteCount: number): void {
  if (byteCount > MAX_BACKUP_MEGABYTES * 1_000_000) {
    throw new BackupError({ type: 'tooLarge' });
  }
}

/** The marker comes first, so that a truncated file is still recognised. */
export function serializeBackupFile(file: BackupFile): string {
  return `${JSON.stringify({ format: FORMAT_MARKER, ...file }, null, '\t')}\n`;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new BackupError({ type: text.includes(`"${FORMAT_MARKER}"`) ? 'malformed' : 'foreign' });
  }
}

/** Validates everything but the records' values. Throws `BackupError`. */
export function parseBackupFile(text: string, supportedVersion: number): BackupFile {
  // `trim` also removes the byte-order mark that some editors add.
  const trimmedText = text.trim();
  if (trimmedText === '') {
    throw new BackupError({ type: 'empty' });
  }
  const json = parseJson(trimmedText);
  if (!v.is(markerSchema, json)) {
    throw new BackupError({ type: 'foreign' });
  }
  // A newer version may have another header, so the version is checked first.
  if (v.is(versionSchema, json) && json.formatVersion > supportedVersion) {
    throw new BackupError({ type: 'newerVersion' });
  }
  const result = v.safeParse(backupFileSchema, json);
  if (!result.success) {
    throw new BackupError({ type: 'malformed' });
  }
  return result.output;
}
