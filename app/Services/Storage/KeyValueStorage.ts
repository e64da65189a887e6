/** One storage file. Each write is synchronous and atomic, and throws on failure. */
export interface StorageBucket {
  getString(key: string): string | undefined;
  getAllKeys(): string[];
  set(key: string, value: string): void;
  remove(key: string): void;
  clearAll(): void;
}

export interface KeyValueStorage {
  /** Opens or creates a bucket. Opening reads the whole file. */
  openBucket(name: string): StorageBucket;
}
