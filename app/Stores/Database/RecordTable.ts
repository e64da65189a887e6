import * as v from 'valibot';

import type { Quarantine } from './Quarantine';
import type { RecordDefinition, ValueDefinition } from './recordDefinition';
import type { VersionedStorage } from './VersionedStorage';

const EMPTY_LIST: readonly never[] = [];

const jsonSchema = v.pipe(v.string(), v.parseJson());
const jsonArraySchema = v.pipe(jsonSchema, v.array(v.unknown()));

/** Converts between stored text and validated records, and quarantines text that is invalid. */
export class RecordTable {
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
    this.quarantine.add(key, text);
    this.storage.active.remove(key);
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
      this.quarantine.add(storageKey, text);
      this.writeList(storageKey, items);
    }
    return items;
  }

  writeValue(storageKey: string, value: unknown): void {
    this.storage.active.write(storageKey, JSON.stringify(value));
  }

  writeList(storageKey: string, items: readonly unknown[]): void {
    if (items.length === 0) {
      this.storage.active.remove(storageKey);
    } else {
      this.writeValue(storageKey, items);
    }
  }
}
