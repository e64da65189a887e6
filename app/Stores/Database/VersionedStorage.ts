import type { KeyValueStorage, StorageBucket } from '@Services/Storage/KeyValueStorage';
import * as v from 'valibot';

import { Generation, type GenerationName } from './Generation';
import { getFormatVersion, migrateSnapshot, type Migration } from './migrations';
import type { Snapshot } from './storageKey';

const POINTER_KEY = 'pointer';

const pointerSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ generation: v.picklist(['a', 'b']), formatVersion: v.number() }),
);

type Pointer = v.InferOutput<typeof pointerSchema>;

/**
 * Selects the active generation and migrates it to the current format. A migration or a restore
 * writes the inactive generation and then switches one pointer, so it is all-or-nothing.
 */
export class VersionedStorage {
  active: Generation;
  private readonly root: StorageBucket;
  private readonly formatVersion: number;

  constructor(
    private readonly storage: KeyValueStorage,
    migrations: readonly Migration[],
  ) {
    this.root = storage.openBucket('root');
    this.formatVersion = getFormatVersion(migrations);

    const { generation, formatVersion } = this.readPointer() ?? this.createPointer();
    if (formatVersion > this.formatVersion) {
      throw new Error(
        `Stored formatVersion ${formatVersion} is newer than supported version ${this.formatVersion}`,
      );
    }
    this.active = new Generation(storage, generation);
    if (formatVersion < this.formatVersion) {
      this.replace(migrateSnapshot(this.active.readSnapshot(), formatVersion, migrations));
    }
  }

  replace(snapshot: Snapshot): void {
    const previous = this.active;
    const next = new Generation(this.storage, previous.name === 'a' ? 'b' : 'a');
    next.clear();
    Object.entries(snapshot).forEach(([storageKey, text]) => next.write(storageKey, text));
    this.writePointer({ generation: next.name, formatVersion: this.formatVersion });
    this.active = next;

    try {
      previous.clear();
    } catch (error) {
      // The switch has succeeded, and the next `replace` clears this generation before it writes.
      console.warn(`Could not clear generation ${previous.name}`, error);
    }
  }

  /** Returns null on a first start, and after MMKV has dropped the end of a damaged root file. */
  private readPointer(): Pointer | null {
    const result = v.safeParse(pointerSchema, this.root.getString(POINTER_KEY));
    // A dropped write exposes the previous pointer, whose generation has been cleared.
    return result.success && this.countPartitions(result.output.generation) > 0
      ? result.output
      : null;
  }

  /** Assumes the current format version. A record that does not match it is quarantined on read. */
  private createPointer(): Pointer {
    const generation = this.countPartitions('b') > this.countPartitions('a') ? 'b' : 'a';
    const pointer: Pointer = { generation, formatVersion: this.formatVersion };
    this.writePointer(pointer);
    return pointer;
  }

  private countPartitions(generation: GenerationName): number {
    return new Generation(this.storage, generation).listPartitions().length;
  }

  private writePointer(pointer: Pointer): void {
    this.root.set(POINTER_KEY, JSON.stringify(pointer));
  }
}
