import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createFakeDevice } from '@dev/Fakes/createFakeDevice';
import { readRecords } from '@Stores/Backup/backupRecords';
import { createAppStores } from '@Stores/createAppStores';
import { parseStorageKey } from '@Stores/Database/storageKey';
import { createTestRuntime } from '@test/createTestRuntime';
import { toPickedDocument } from '@test/factories/backup';

const readFixture = (fileName) =>
  readFileSync(join(__dirname, '../../test/fixtures/format-1', fileName), 'utf8');

const STORAGE_CONTENTS = JSON.parse(readFixture('storage.json'));
const BACKUP_TEXT = readFixture('backup.json');

const openStorageFixture = () =>
  createAppStores(createFakeDevice({ storageContents: STORAGE_CONTENTS }));

const listRecordKeys = (records) =>
  [
    ...new Set(Object.keys(records).map((storageKey) => parseStorageKey(storageKey).recordKey)),
  ].sort();

describe('device storage of format version 1', () => {
  it('has a record for every definition', () => {
    const { database } = openStorageFixture();

    expect(listRecordKeys(database.readSnapshot())).toEqual(
      database.definitions.map(({ key }) => key).sort(),
    );
  });

  it('is read without losing a record or a field', () => {
    const { database } = openStorageFixture();
    const snapshot = database.readSnapshot();

    const { records } = readRecords(snapshot, database.definitions);

    expect(records).toEqual(
      Object.fromEntries(Object.entries(snapshot).map(([key, text]) => [key, JSON.parse(text)])),
    );
  });

  it('starts the app with nothing quarantined', async () => {
    const { stores } = await createTestRuntime({ storageContents: STORAGE_CONTENTS });

    expect(stores.database.quarantine.readAll()).toEqual({});
  });

  it('gives the backup fixture, which has no record of scope "never"', () => {
    const { file } = openStorageFixture().backup.createBackup(true);

    expect(JSON.parse(file.content)).toEqual(JSON.parse(BACKUP_TEXT));
  });
});

describe('a backup of format version 1', () => {
  async function restoreBackupFixture() {
    const stores = createAppStores(createFakeDevice());
    stores.backup.restore(await stores.backup.readBackup(toPickedDocument(BACKUP_TEXT)));
    return stores;
  }

  it('is restored whole', async () => {
    const { file } = (await restoreBackupFixture()).backup.createBackup(true);

    expect(JSON.parse(file.content).records).toEqual(JSON.parse(BACKUP_TEXT).records);
  });

  it('shows its repeating and carried tasks', async () => {
    const { tasks } = await restoreBackupFixture();

    expect(tasks.getTasksOnDate('2027-01-12')).toMatchObject([
      { title: 'Standup', repeatWeekdays: [2, 4] },
      { title: 'Send invoices', carriedFromDate: '2027-01-11' },
    ]);
  });
});
