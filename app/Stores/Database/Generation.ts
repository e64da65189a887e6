import { getYear } from '@Domain/Time/isoDate';
import type { KeyValueStorage, StorageBucket } from '@Services/Storage/KeyValueStorage';

import { parseStorageKey, type Snapshot } from './storageKey';

export type GenerationName = 'a' | 'b';

const MAIN_PARTITION = 'main';

/**
 * One complete copy of the stored data. History has one bucket for each year, because opening a
 * bucket reads its whole file; all other records share the main bucket.
 */
export class Generation {
  private readonly bucketsByPartition = new Map<string, StorageBucket>();
  /**
   * Each index has one key for each partition that was written, since MMKV cannot list its files.
   * There are two copies, so that one damaged file does not hide the intact partitions.
   */
  private readonly partitionIndexes: StorageBucket[];

  constructor(
    private readonly storage: KeyValueStorage,
    readonly name: GenerationName,
  ) {
    this.partitionIndexes = [`${name}.index`, `${name}.indexCopy`].map((bucketName) =>
      storage.openBucket(bucketName),
    );
  }

  read(storageKey: string): string | undefined {
    const partition = getPartition(storageKey);
    return this.hasPartition(partition)
      ? this.getBucket(partition).getString(storageKey)
      : undefined;
  }

  write(storageKey: string, text: string): void {
    const partition = getPartition(storageKey);
    for (const index of this.partitionIndexes) {
      if (index.getString(partition) === undefined) {
        index.set(partition, 'true');
      }
    }
    this.getBucket(partition).set(storageKey, text);
  }

  remove(storageKey: string): void {
    const partition = getPartition(storageKey);
    if (this.hasPartition(partition)) {
      this.getBucket(partition).remove(storageKey);
    }
  }

  readSnapshot(): Snapshot {
    const snapshot: Snapshot = {};
    for (const bucket of this.listBuckets()) {
      for (const storageKey of bucket.getAllKeys()) {
        const text = bucket.getString(storageKey);
        if (text !== undefined) {
          snapshot[storageKey] = text;
        }
      }
    }
    return snapshot;
  }

  clear(): void {
    this.listBuckets().forEach((bucket) => bucket.clearAll());
    this.partitionIndexes.forEach((index) => index.clearAll());
  }

  listPartitions(): string[] {
    return [...new Set(this.partitionIndexes.flatMap((index) => index.getAllKeys()))];
  }

  private hasPartition(partition: string): boolean {
    return this.partitionIndexes.some((index) => index.getString(partition) !== undefined);
  }

  private listBuckets(): StorageBucket[] {
    return this.listPartitions().map((partition) => this.getBucket(partition));
  }

  private getBucket(partition: string): StorageBucket {
    const bucket =
      this.bucketsByPartition.get(partition) ??
      this.storage.openBucket(`${this.name}.${partition}`);
    this.bucketsByPartition.set(partition, bucket);
    return bucket;
  }
}

function getPartition(storageKey: string): string {
  const { date } = parseStorageKey(storageKey);
  return date === null ? MAIN_PARTITION : String(getYear(date));
}
