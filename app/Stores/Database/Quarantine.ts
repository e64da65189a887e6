import type { KeyValueStorage, StorageBucket } from '@Services/Storage/KeyValueStorage';
import { createStore } from 'zustand/vanilla';

const NOTICE_KEY = 'hasUnseenRecords';

/** Keeps the original text of stored records that failed validation. */
export class Quarantine {
  /** True from the time a record is quarantined until the user dismisses the notice. */
  readonly notice;
  private readonly root: StorageBucket;

  constructor(private readonly storage: KeyValueStorage) {
    this.root = storage.openBucket('root');
    this.notice = createStore<boolean>(() => this.root.getString(NOTICE_KEY) !== undefined);
  }

  add(storageKey: string, text: string): void {
    const bucket = this.openBucket();
    const lastIndex = bucket
      .getAllKeys()
      .reduce((max, key) => Math.max(max, parseInt(key, 10)), -1);
    bucket.set(`${lastIndex + 1}:${storageKey}`, text);
    this.root.set(NOTICE_KEY, 'true');
    // History is read during render, where notifying another component is an error.
    queueMicrotask(() => this.notice.setState(true));
  }

  /** Returns the original texts by `<index>:<storage key>`. */
  readAll(): Record<string, string | undefined> {
    const bucket = this.openBucket();
    return Object.fromEntries(bucket.getAllKeys().map((key) => [key, bucket.getString(key)]));
  }

  dismissNotice(): void {
    this.root.remove(NOTICE_KEY);
    this.notice.setState(false);
  }

  private openBucket(): StorageBucket {
    return this.storage.openBucket('quarantine');
  }
}
