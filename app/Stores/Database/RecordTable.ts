import * as v from 'valibot';

import type { Quarantine } from './Quarantine';
import type { RecordDefinition, ValueDefinition } from './recordDefinition';
import type { VersionedStorage } from './VersionedStorage';

const EMPTY_LIST: readonly never[] = [];

const jsonSchema = v.pipe(v.string(), v.parseJson());
const jsonArraySchema = v.pipe(jsonSchema, v.array(v.unknown()));

/** Converts between stored text and validated records, and quarantines text that is invalid. */
export class RecordTable {
  /** Invalid text that is still in place, because the write to the quarantine failed. */
  private readonly invalidTextsByKey = new Map<string, string>();

  constructor(
    private readonly storage: VersionedStorage,
    private readonly quarantine: Quarantine,
  ) {}

  readValue<T>({ key, schema, defaultValue }: ValueDefinition<T>): T {
    const text = this.storage.active.read(key);
    if (text === undefined) {
      return defaultValue;
    }
    const result = v.safeParse(v.pipe(jsonSchema, schema), text);
    if (result.success) {
      return result.output;
    }
    this.tryRepair(key, text, () => this.remove(key));
    return defaultValue;
  }

  /** Returns the valid items. One invalid item does not hide the others. */
  readList<T>(storageKey: string, schema: RecordDefinition<T>['schema']): readonly T[] {
    const text = this.storage.active.read(storageKey);
    if (text === undefined) {
      return EMPTY_LIST;
    }
    const array = v.safeParse(jsonArraySchema, text);
    const results = array.success ? array.output.map((item) => v.safeParse(schema, item)) : [];
    const items = results.flatMap((result) => (result.success ? [result.output] : []));
    if (!array.success || items.length < results.length) {
      this.tryRepair(storageKey, text, () => this.writeList(storageKey, items));
    }
    return items;
  }

  writeValue(storageKey: string, value: unknown): void {
    this.quarantineInvalidText(storageKey);
    this.storage.active.write(storageKey, JSON.stringify(value));
  }

  writeList(storageKey: string, items: readonly unknown[]): void {
    if (items.length === 0) {
      this.remove(storageKey);
    } else {
      this.writeValue(storageKey, items);
    }
  }

  private remove(storageKey: string): void {
    this.quarantineInvalidText(storageKey);
    this.storage.active.remove(storageKey);
  }

  /** Reads happen at start-up and during render, so full storage must not make one throw. */
  private tryRepair(storageKey: string, invalidText: string, writeRepair: () => void): void {
    this.invalidTextsByKey.set(storageKey, invalidText);
    try {
      writeRepair();
    } catch (error) {
      console.warn(`Could not repair record "${storageKey}"`, error);
    }
  }

  private quarantineInvalidText(storageKey: string): void {
    const invalidText = this.invalidTextsByKey.get(storageKey);
    if (invalidText !== undefined) {
      this.quarantine.add(storageKey, invalidText);
      this.invalidTextsByKey.delete(storageKey);
    }
  }
}
