import type { IsoDate } from '@Domain/Time/types';
import type { KeyValueStorage } from '@Services/Storage/KeyValueStorage';
import { createStore } from 'zustand/vanilla';

import { type Migration, MIGRATIONS } from './migrations';
import { Quarantine } from './Quarantine';
import type { OpenedDefinition, RecordDefinition, ValueDefinition } from './recordDefinition';
import { RecordTable } from './RecordTable';
import { createHistoryKey, type Snapshot } from './storageKey';
import type { HistoryReader, StoredHistory, StoredList, StoredValue } from './storeTypes';
import { VersionedStorage } from './VersionedStorage';

/** Opens stored records as zustand stores. Each record is opened once, at start-up. */
export class Database {
  readonly quarantine: Quarantine;
  readonly definitions: OpenedDefinition[] = [];
  private readonly storage: VersionedStorage;
  private readonly records: RecordTable;
  /** Each function reloads one store silently, and returns the function that notifies it. */
  private readonly reloaders: (() => () => void)[] = [];

  constructor(keyValueStorage: KeyValueStorage, migrations: readonly Migration[] = MIGRATIONS) {
    this.storage = new VersionedStorage(keyValueStorage, migrations);
    this.quarantine = new Quarantine(keyValueStorage);
    this.records = new RecordTable(this.storage, this.quarantine);
  }

  openValue<T>(definition: ValueDefinition<T>): StoredValue<T> {
    this.definitions.push({ ...definition, kind: 'value' });
    return this.createStoredValue(
      () => this.records.readValue(definition),
      (value) => this.records.writeValue(definition.key, value),
    );
  }

  openList<T>(definition: RecordDefinition<T>): StoredList<T> {
    this.definitions.push({ ...definition, kind: 'list' });
    return this.createStoredValue(
      () => this.records.readList(definition.key, definition.schema),
      (items) => this.records.writeList(definition.key, items),
    );
  }

  openHistory<T>(definition: RecordDefinition<T>): StoredHistory<T> {
    this.definitions.push({ ...definition, kind: 'history' });
    const itemsByDate = new Map<IsoDate, readonly T[]>();

    const read: HistoryReader<T> = (date) => {
      let items = itemsByDate.get(date);
      if (items === undefined) {
        items = this.records.readList(createHistoryKey(definition.key, date), definition.schema);
        itemsByDate.set(date, items);
      }
      return items;
    };
    const createState = (): { read: HistoryReader<T> } => ({ read: (date) => read(date) });
    const { setState, ...store } = createStore(createState);

    this.reloaders.push(() => {
      itemsByDate.clear();
      return () => setState(createState());
    });
    return {
      ...store,
      read,
      save: (date, items) => {
        this.records.writeList(createHistoryKey(definition.key, date), items);
        itemsByDate.set(date, items);
        setState(createState());
      },
    };
  }

  readSnapshot(): Snapshot {
    return this.storage.active.readSnapshot();
  }

  /** Replaces all stored data, or throws and changes nothing. Every open store reloads. */
  replaceSnapshot(snapshot: Snapshot): void {
    this.storage.replace(snapshot);
    // All stores reload before any listener runs, so no listener sees a mix of old and new data.
    const notifiers = this.reloaders.map((reload) => reload());
    notifiers.forEach((notify) => notify());
  }

  private createStoredValue<T>(load: () => T, write: (value: T) => void): StoredValue<T> {
    let currentValue = load();
    const { setState, ...store } = createStore<T>(() => currentValue);
    const notify = (): void => setState(currentValue, true);

    this.reloaders.push(() => {
      currentValue = load();
      return notify;
    });
    return {
      ...store,
      getState: () => currentValue,
      save: (value) => {
        write(value);
        currentValue = value;
        notify();
      },
    };
  }
}
