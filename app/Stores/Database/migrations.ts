import type { Snapshot } from './storageKey';

export type Migration = (snapshot: Snapshot) => Snapshot;

/** `MIGRATIONS[n]` converts format version n + 1 to n + 2, for stored data and for backups. */
export const MIGRATIONS: readonly Migration[] = [];

export function getFormatVersion(migrations: readonly Migration[]): number {
  return migrations.length + 1;
}

export function migrateSnapshot(
  snapshot: Snapshot,
  formatVersion: number,
  migrations: readonly Migration[],
): Snapshot {
  return migrations.slice(formatVersion - 1).reduce((result, migrate) => migrate(result), snapshot);
}
