import type { IsoDate } from '@Domain/Time/types';
import type { StoreApi } from 'zustand/vanilla';

/** A zustand store that other modules can read and subscribe to, but not set. */
export type ReadonlyStore<T> = Pick<StoreApi<T>, 'getState' | 'getInitialState' | 'subscribe'>;

export interface StoredValue<T> extends ReadonlyStore<T> {
  /** Writes to storage, then updates the state. Throws, with the state unchanged, on failure. */
  save(value: T): void;
}

export type StoredList<T> = StoredValue<readonly T[]>;

/** Loads a date on first use, and returns the same array until that date is saved. */
export type HistoryReader<T> = (date: IsoDate) => readonly T[];

/** Lists of items by date. `read` changes identity on each save, so it can be a memo dependency. */
export interface StoredHistory<T> extends ReadonlyStore<{ read: HistoryReader<T> }> {
  read: HistoryReader<T>;
  /** Replaces the items of one date in one atomic write. Throws on failure. */
  save(date: IsoDate, items: readonly T[]): void;
}
