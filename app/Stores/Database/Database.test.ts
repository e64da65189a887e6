import { FakeKeyValueStorage } from '@dev/Fakes/FakeKeyValueStorage';
import * as v from 'valibot';

import { Database } from './Database';

function openStores(storage) {
  const database = new Database(storage);
  const backupScope = 'always';
  return {
    database,
    name: database.openValue({ key: 'name', schema: v.string(), defaultValue: '', backupScope }),
    sizes: database.openList({ key: 'sizes', schema: v.number(), backupScope }),
    scores: database.openHistory({ key: 'scores', schema: v.number(), backupScope }),
  };
}

function createStorageWith(snapshot) {
  const storage = new FakeKeyValueStorage();
  new Database(storage).replaceSnapshot(snapshot);
  storage.resetCounters();
  return storage;
}

describe('stored values', () => {
  it('returns defaultValue when nothing is stored', () => {
    expect(openStores(new FakeKeyValueStorage()).name.getState()).toBe('');
  });

  it('returns a saved value after a restart', () => {
    const storage = new FakeKeyValueStorage();

    openStores(storage).name.save('Evening');

    expect(openStores(storage).name.getState()).toBe('Evening');
  });

  it('keeps the state when the write fails', () => {
    const storage = createStorageWith({ name: '"Morning"' });
    const { name } = openStores(storage);
    storage.failFromWrite(1);

    expect(() => name.save('Evening')).toThrow('Simulated write failure');

    expect(name.getState()).toBe('Morning');
  });
});

describe('stored history', () => {
  it('returns saved items after a restart', () => {
    const storage = new FakeKeyValueStorage();

    openStores(storage).scores.save('2027-01-12', [1, 2]);

    expect(openStores(storage).scores.read('2027-01-12')).toEqual([1, 2]);
  });

  it('opens only the bucket of the year that is read', () => {
    const storage = createStorageWith({ 'scores/2026-03-01': '[1]', 'scores/2027-01-12': '[2]' });

    openStores(storage).scores.read('2027-01-12');

    expect([...storage.openedBucketNames]).toEqual(['root', 'b.index', 'b.indexCopy', 'b.2027']);
  });

  it('keeps the identity of other dates on a save', () => {
    const { scores } = openStores(createStorageWith({ 'scores/2027-01-11': '[1]' }));
    const itemsBeforeSave = scores.read('2027-01-11');

    scores.save('2027-01-12', [2]);

    expect(scores.read('2027-01-11')).toBe(itemsBeforeSave);
  });

  it('removes the key of a date without items', () => {
    const { database, scores } = openStores(createStorageWith({ 'scores/2027-01-12': '[1]' }));

    scores.save('2027-01-12', []);

    expect(database.readSnapshot()).toEqual({});
  });
});

describe('unreadable records', () => {
  it('loads the valid items of a list', () => {
    const { sizes } = openStores(createStorageWith({ sizes: '[1,"two",3]' }));

    expect(sizes.getState()).toEqual([1, 3]);
  });

  it('keeps the original text', () => {
    const { database } = openStores(createStorageWith({ name: '"Even', sizes: '[1,"two"]' }));

    expect(database.quarantine.readAll()).toEqual({ '0:name': '"Even', '1:sizes': '[1,"two"]' });
  });

  it('quarantines a record only once', () => {
    const storage = createStorageWith({ sizes: '{' });
    openStores(storage);

    const { database } = openStores(storage);

    expect(database.quarantine.readAll()).toEqual({ '0:sizes': '{' });
  });

  it('keeps the notice across a restart', () => {
    const storage = createStorageWith({ name: '5' });
    openStores(storage);

    expect(openStores(storage).database.quarantine.notice.getState()).toBe(true);
  });

  it('does not repeat a dismissed notice', () => {
    const storage = createStorageWith({ name: '5' });

    openStores(storage).database.quarantine.dismissNotice();

    expect(openStores(storage).database.quarantine.notice.getState()).toBe(false);
  });
});

describe('replaceSnapshot', () => {
  it('reloads every store before the first listener runs', () => {
    const { database, name, sizes, scores } = openStores(new FakeKeyValueStorage());
    scores.save('2027-01-12', [1]);
    const listener = jest.fn(() => [sizes.getState(), scores.read('2027-01-12')]);
    name.subscribe(listener);

    database.replaceSnapshot({ name: '"New"', sizes: '[4]', 'scores/2027-01-12': '[5]' });

    expect(listener).toHaveReturnedWith([[4], [5]]);
  });
});
