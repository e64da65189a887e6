import { FakeKeyValueStorage } from '@dev/Fakes/FakeKeyValueStorage';
import * as v from 'valibot';

import { Database } from './Database';

const SNAPSHOT = { sizes: '[1]', 'scores/2026-05-01': '[2]' };

/** The snapshot is in generation `b`, as after a first restore. */
function createStorageWith(snapshot) {
  const storage = new FakeKeyValueStorage();
  new Database(storage).replaceSnapshot(snapshot);
  return storage;
}

function openSizes(database) {
  return database.openList({ key: 'sizes', schema: v.number(), backupScope: 'always' });
}

describe('a damaged pointer', () => {
  it('keeps the data when the pointer is missing', () => {
    const storage = createStorageWith(SNAPSHOT);
    storage.openBucket('root').clearAll();

    expect(new Database(storage).readSnapshot()).toEqual(SNAPSHOT);
  });

  it.each([
    ['is truncated', '{"generation":"b","form'],
    ['has reverted to the cleared generation', '{"generation":"a","formatVersion":1}'],
  ])('keeps the data when the pointer %s', (_, pointerText) => {
    const storage = createStorageWith(SNAPSHOT);
    storage.openBucket('root').set('pointer', pointerText);

    expect(new Database(storage).readSnapshot()).toEqual(SNAPSHOT);
  });
});

describe('a damaged partition index', () => {
  it('keeps every partition readable', () => {
    const storage = createStorageWith(SNAPSHOT);
    storage.openBucket('b.index').clearAll();

    expect(new Database(storage).readSnapshot()).toEqual(SNAPSHOT);
  });

  it('leaves no replaced record for a later restore to expose', () => {
    const storage = createStorageWith(SNAPSHOT);
    storage.openBucket('b.index').clearAll();
    const database = new Database(storage);
    database.replaceSnapshot({ sizes: '[3]' });

    database.replaceSnapshot({ 'scores/2026-06-01': '[4]' });

    expect(database.readSnapshot()).toEqual({ 'scores/2026-06-01': '[4]' });
  });
});

describe('an invalid record while writes fail', () => {
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

  it.each([1, 2, 3])('loads the valid items when write %i fails', (writeNumber) => {
    const storage = createStorageWith({ sizes: '[1,"two"]' });
    storage.failFromWrite(writeNumber);

    expect(openSizes(new Database(storage)).getState()).toEqual([1]);
  });

  it('loads defaultValue for a value', () => {
    const storage = createStorageWith({ name: '5' });
    storage.failFromWrite(1);

    const name = new Database(storage).openValue({
      key: 'name',
      schema: v.string(),
      defaultValue: 'Default',
      backupScope: 'always',
    });

    expect(name.getState()).toBe('Default');
  });

  it('quarantines the original text before a later save replaces it', () => {
    const storage = createStorageWith({ sizes: '[1,"two"]' });
    storage.failFromWrite(1);
    const database = new Database(storage);
    const sizes = openSizes(database);
    storage.stopFailing();

    sizes.save([1, 3]);

    expect(database.quarantine.readAll()).toEqual({ '0:sizes': '[1,"two"]' });
  });
});

describe('a damaged quarantine', () => {
  it('does not overwrite a remaining record', () => {
    const { quarantine } = new Database(new FakeKeyValueStorage({ quarantine: { '1:a': 'old' } }));

    quarantine.add('a', 'new');

    expect(quarantine.readAll()).toEqual({ '1:a': 'old', '2:a': 'new' });
  });
});
