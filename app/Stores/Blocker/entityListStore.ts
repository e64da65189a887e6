import type { StoredList } from '@Stores/Database/storeTypes';

/** A stored list whose items have ids. A failed write throws. */
export interface EntityListStore<T> extends StoredList<T> {
  /** Replaces the item that has the same id, or appends the item. */
  upsert(item: T): void;
  remove(id: string): void;
}

export function createEntityListStore<T extends { id: string }>(
  list: StoredList<T>,
): EntityListStore<T> {
  return {
    ...list,
    upsert: (item) => {
      const items = list.getState();
      list.save(
        items.some(({ id }) => id === item.id)
          ? items.map((existing) => (existing.id === item.id ? item : existing))
          : [...items, item],
      );
    },
    remove: (id) => list.save(list.getState().filter((item) => item.id !== id)),
  };
}
