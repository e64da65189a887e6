import { isoDateSchema } from '@Domain/Time/isoDate';
import type { IsoDate } from '@Domain/Time/types';
import type { StoredValue } from '@Stores/Database/storeTypes';
import type { StoreDependencies } from '@Stores/storeDependencies';
import * as v from 'valibot';

import { type BackupStore, createBackupStore } from './backupStore';

export interface BackupStores {
  backup: BackupStore;
  /** The date on which this phone last saved a backup; null before the first. */
  lastBackupDate: StoredValue<IsoDate | null>;
}

export function createBackupStores(dependencies: StoreDependencies): BackupStores {
  return {
    backup: createBackupStore(dependencies),
    lastBackupDate: dependencies.database.openValue({
      key: 'lastBackupDate',
      schema: v.nullable(isoDateSchema),
      defaultValue: null,
      backupScope: 'never',
    }),
  };
}
