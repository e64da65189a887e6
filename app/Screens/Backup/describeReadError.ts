import { BackupError } from '@Domain/Backup/BackupError';
import { MAX_BACKUP_MEGABYTES } from '@Domain/Backup/backupFile';

/** Says why a picked file cannot be restored, and what to do. */
export function describeReadError(error: unknown): string {
  if (!(error instanceof BackupError)) {
    return 'The file couldn’t be opened. If it’s stored online, download it first.';
  }
  switch (error.failure.type) {
    case 'tooLarge':
      return `This file is larger than ${MAX_BACKUP_MEGABYTES} MB, the limit for a backup.`;
    case 'empty':
      return 'This file is empty. Copy or download the backup again.';
    case 'malformed':
      return 'This backup is incomplete or damaged. Copy or download it again.';
    case 'foreign':
      return 'This file isn’t an Evenhour backup. Look for a name that starts with “evenhour-backup”.';
    case 'newerVersion':
      return 'This backup was made by a newer version of Evenhour. Update the app, then try again.';
    case 'invalidRecord':
      return `Part of this backup is damaged: “${error.failure.storageKey.slice(0, 60)}”. Try another backup.`;
  }
}
