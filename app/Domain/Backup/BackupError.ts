export type BackupFailure =
  | { type: 'tooLarge' }
  | { type: 'empty' }
  /** The file has the backup marker, but it is not complete JSON or its header is invalid. */
  | { type: 'malformed' }
  | { type: 'foreign' }
  | { type: 'newerVersion' }
  | { type: 'invalidRecord'; storageKey: string };

export class BackupError extends Error {
  constructor(readonly failure: BackupFailure) {
    super(`Backup refused: ${JSON.stringify(failure)}`);
  }
}
