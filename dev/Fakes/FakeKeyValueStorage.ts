import type { KeyValueStorage, StorageBucket } from '@Services/Storage/KeyValueStorage';

import { Emitter } from './Emitter';

/** The entries of each bucket, by bucket name. */
export type StorageContents = Record<string, Record<string, string>>;

export class FakeKeyValueStorage implements KeyValueStorage {
  readCount = 0;
  writeCount = 0;
  readonly openedBucketNames = new Set<string>();
  private readonly writes = new Emitter();
  readonly onWrite = this.writes.subscribe;
  private readonly buckets = new Map<string, Map<string, string>>();
  private remainingWriteCount = Infinity;

  constructor(contents: StorageContents = {}) {
    for (const [name, entries] of Object.entries(contents)) {
      this.buckets.set(name, new Map(Object.entries(entries)));
    }
  }

  openBucket(name: string): StorageBucket {
    const entries = this.buckets.get(name) ?? new Map<string, string>();
    this.buckets.set(name, entries);
    this.openedBucketNames.add(name);

    return {
      getString: (key) => {
        this.readCount += 1;
        return entries.get(key);
      },
      getAllKeys: () => [...entries.keys()],
      set: (key, value) => this.write(name, () => entries.set(key, value)),
      remove: (key) => this.write(name, () => entries.delete(key)),
      clearAll: () => this.write(name, () => entries.clear()),
    };
  }

  /** Fails the write with this number, where 1 is the next, and all later ones, as a kill does. */
  failFromWrite(writeNumber: number): void {
    this.remainingWriteCount = writeNumber - 1;
  }

  stopFailing(): void {
    this.remainingWriteCount = Infinity;
  }

  resetCounters(): void {
    this.readCount = 0;
    this.writeCount = 0;
    this.openedBucketNames.clear();
  }

  getContents(): StorageContents {
    return Object.fromEntries(
      [...this.buckets].map(([name, entries]) => [name, Object.fromEntries(entries)]),
    );
  }

  private write(bucketName: string, applyWrite: () => void): void {
    if (this.remainingWriteCount <= 0) {
      throw new Error(`Simulated write failure in bucket "${bucketName}"`);
    }
    this.remainingWriteCount -= 1;
    this.writeCount += 1;
    applyWrite();
    this.writes.emit();
  }
}
