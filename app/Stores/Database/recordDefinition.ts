import type * as v from 'valibot';

/** Whether a backup holds the record: always, only when the user includes usage history, or never. */
type BackupScope = 'always' | 'usageHistory' | 'never';

export interface RecordDefinition<T> {
  /** Part of the stored format: renaming a key needs a migration. */
  key: string;
  /** Validates the value, or one item of a list or of a history date. */
  schema: v.GenericSchema<unknown, T>;
  backupScope: BackupScope;
}

export interface ValueDefinition<T> extends RecordDefinition<T> {
  defaultValue: T;
}

type RecordKind = 'value' | 'list' | 'history';

export type OpenedDefinition = RecordDefinition<unknown> & { kind: RecordKind };
