import { FakeKeyValueStorage } from '@dev/Fakes/FakeKeyValueStorage';

import { VersionedStorage } from './VersionedStorage';

const OLD_SNAPSHOT = { name: '"Old"', 'scores/2026-05-01': '[1]' };
const NEW_SNAPSHOT = { name: '"New"', 'scores/2027-01-12': '[2]' };
/** Two index clears, two index writes and one record for each of two partitions, the pointer. */
const WRITE_NUMBERS_UNTIL_SWITCH = [1, 2, 3, 4, 5, 6, 7, 8, 9];

const appendSuffix = (suffix) => (snapshot) => ({
  ...snapshot,
  name: JSON.stringify(JSON.parse(snapshot.name) + suffix),
});

function createStorage(migrations = []) {
  const storage = new FakeKeyValueStorage();
  new VersionedStorage(storage, migrations).replace(OLD_SNAPSHOT);
  return storage;
}

function readAfterRestart(storage, migrations = []) {
  storage.stopFailing();
  return new VersionedStorage(storage, migrations).active.readSnapshot();
}

describe('replace', () => {
  it.each(WRITE_NUMBERS_UNTIL_SWITCH)('keeps the old data when write %i fails', (writeNumber) => {
    const storage = createStorage();
    storage.failFromWrite(writeNumber);

    expect(() => new VersionedStorage(storage, []).replace(NEW_SNAPSHOT)).toThrow();

    expect(readAfterRestart(storage)).toEqual(OLD_SNAPSHOT);
  });

  it.each([10, 11, 12, 13])('keeps the new data when clean-up write %i fails', (writeNumber) => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const storage = createStorage();
    storage.failFromWrite(writeNumber);

    new VersionedStorage(storage, []).replace(NEW_SNAPSHOT);

    expect(readAfterRestart(storage)).toEqual(NEW_SNAPSHOT);
  });

  it('discards the records of an interrupted replacement', () => {
    const storage = createStorage();
    storage.failFromWrite(9);
    expect(() => new VersionedStorage(storage, []).replace(NEW_SNAPSHOT)).toThrow();
    storage.stopFailing();

    new VersionedStorage(storage, []).replace({ 'scores/2027-02-01': '[3]' });

    expect(readAfterRestart(storage)).toEqual({ 'scores/2027-02-01': '[3]' });
  });
});

describe('migration', () => {
  it('applies only the pending migrations, in order', () => {
    const migrations = [appendSuffix('2'), appendSuffix('3'), appendSuffix('4')];
    const storage = createStorage(migrations.slice(0, 1));

    expect(readAfterRestart(storage, migrations).name).toBe('"Old34"');
  });

  it.each(WRITE_NUMBERS_UNTIL_SWITCH)('applies once after write %i failed', (writeNumber) => {
    const migrations = [appendSuffix('2')];
    const storage = createStorage();
    storage.failFromWrite(writeNumber);

    expect(() => new VersionedStorage(storage, migrations)).toThrow();

    expect(readAfterRestart(storage, migrations).name).toBe('"Old2"');
  });

  it('refuses data of a newer format version', () => {
    const storage = createStorage([appendSuffix('2')]);

    expect(() => new VersionedStorage(storage, [])).toThrow(
      'Stored formatVersion 2 is newer than supported version 1',
    );
  });
});
