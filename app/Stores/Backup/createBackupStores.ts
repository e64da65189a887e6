import type { StoreDependencies } from '@Stores/storeDependencies';

export type BackupStores = Record<never, never>;

export function createBackupStores(_dependencies: StoreDependencies): BackupStores {
  return {};
}
