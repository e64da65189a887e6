import { createFakeDevice } from '@dev/Fakes/createFakeDevice';
import { BackupError } from '@Domain/Backup/BackupError';
import { createClockStore } from '@Stores/clockStore';
import { Database } from '@Stores/Database/Database';
import { buildBackupText, toPickedDocument } from '@test/factories/backup';
import * as v from 'valibot';

import { createBackupStore } from './backupStore';

const DATE = '2027-01-12';
const STORED = { name: '"Old"', sizes: '[1]', token: '"secret"', [`usage/${DATE}`]: '[5]' };

/** A store over one record of each kind and scope, none of which the backup code knows. */
function openStore(snapshot = STORED, migrations = []) {
  const services = createFakeDevice();
  const database = new Database(services.storage, migrations);
  database.openValue({ key: 'name', schema: v.string(), defaultValue: '', backupScope: 'always' });
  database.openValue({ key: 'token', schema: v.string(), defaultValue: '', backupScope: 'never' });
  database.openList({ key: 'sizes', schema: v.number(), backupScope: 'always' });
  database.openHistory({ key: 'scores', schema: v.number(), backupScope: 'always' });
  database.openHistory({ key: 'usage', schema: v.number(), backupScope: 'usageHistory' });
  database.replaceSnapshot(snapshot);
  const clock = createClockStore(services.clock);
  const store = createBackupStore({ services, database, clock }, migrations);
  const readBackup = (overrides) => store.readBackup(toPickedDocument(buildBackupText(overrides)));
  const restore = async (overrides) => store.restore(await readBackup(overrides));
  return { store, database, readBackup, restore };
}

const readFileRecords = ({ file }) => JSON.parse(file.content).records;

describe('createBackup', () => {
  it('exports only the records of scope "always" by default', () => {
    const backup = openStore().store.createBackup(false);

    expect(readFileRecords(backup)).toEqual({ name: 'Old', sizes: [1] });
  });

  it('adds usage history on request', () => {
    const backup = openStore().store.createBackup(true);

    expect(readFileRecords(backup)).toEqual({ name: 'Old', sizes: [1], [`usage/${DATE}`]: [5] });
  });

  it('refuses to create a file that is too large to restore', () => {
    const { store } = openStore({ name: JSON.stringify('a'.repeat(50_000_000)) });

    expect(() => store.createBackup(false)).toThrow(new BackupError({ type: 'tooLarge' }));
  });

  it('leaves out and counts unreadable history that was never loaded', () => {
    const { store } = openStore({ 'scores/2020-01-01': '[1,', 'scores/2020-01-02': '[2,"x"]' });

    const backup = store.createBackup(false);

    expect(readFileRecords(backup)).toEqual({ 'scores/2020-01-02': [2] });
    expect(backup.damagedRecordCount).toBe(2);
  });
});

describe('readBackup', () => {
  it('refuses a file over the size limit without reading it', async () => {
    const readText = jest.fn();

    const result = openStore().store.readBackup({ fileName: 'a', byteCount: 50_000_001, readText });

    await expect(result).rejects.toThrow(new BackupError({ type: 'tooLarge' }));
    expect(readText).not.toHaveBeenCalled();
  });

  it.each([
    ['a value of the wrong type', 'name', 7],
    ['a list that is not an array', 'sizes', 7],
    ['a list with one invalid item', 'sizes', [1, 'x']],
    ['history on a date that does not exist', 'scores/2027-02-30', [1]],
    ['history without a date', 'scores', [1]],
    ['a date on a value', `name/${DATE}`, 'New'],
  ])('refuses %s and names its key', async (_, storageKey, value) => {
    const result = openStore().readBackup({ records: { [storageKey]: value } });

    await expect(result).rejects.toThrow(new BackupError({ type: 'invalidRecord', storageKey }));
  });

  it('reports an unknown record as a newer version', async () => {
    const result = openStore().readBackup({ records: { habits: [] } });

    await expect(result).rejects.toThrow(new BackupError({ type: 'newerVersion' }));
  });

  it('migrates a file of an earlier format version', async () => {
    const { readBackup } = openStore(STORED, [({ oldName }) => ({ name: oldName })]);

    const backup = await readBackup({ records: { oldName: 'New' } });

    expect(backup.records).toEqual({ name: 'New' });
  });
});

describe('restore', () => {
  it('removes the records in scope that the file lacks, and keeps the others', async () => {
    const { database, restore } = openStore();

    await restore({ records: { name: 'New' } });

    expect(database.readSnapshot()).toEqual({
      name: '"New"',
      token: '"secret"',
      [`usage/${DATE}`]: '[5]',
    });
  });

  it('replaces usage history when the file includes it', async () => {
    const { database, restore } = openStore();

    await restore({ includesUsageHistory: true, records: { 'usage/2026-05-01': [9] } });

    expect(database.readSnapshot()).toEqual({ token: '"secret"', 'usage/2026-05-01': '[9]' });
  });

  it('ignores a record of scope "never" in the file', async () => {
    const { database, restore } = openStore();

    await restore({ records: { token: 'other' } });

    expect(database.readSnapshot().token).toBe('"secret"');
  });
});
