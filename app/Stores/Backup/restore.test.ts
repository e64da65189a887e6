import { createFakeDevice } from '@dev/Fakes/createFakeDevice';
import { createAppStores } from '@Stores/createAppStores';
import { createTestRuntime, flushPromises } from '@test/createTestRuntime';
import { buildBackupText, toPickedDocument } from '@test/factories/backup';
import { buildRule, buildSessionOptions } from '@test/factories/blocker';
import { tasksArbitrary } from '@test/factories/plan';
import { buildTask, storeTasks } from '@test/factories/task';
import fc from 'fast-check';

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };

const readBackup = (stores, content) => stores.backup.readBackup(toPickedDocument(content));

async function restore(stores, content) {
  stores.backup.restore(await readBackup(stores, content));
  await flushPromises();
}

function createStoresWith({ tasks, note }) {
  const stores = createAppStores(createFakeDevice());
  storeTasks(stores, tasks);
  stores.scratchNote.save({ text: note, updatedAtEpochMs: 0 });
  return stores;
}

describe('a restore', () => {
  it('reproduces any backup on any phone', async () => {
    const dataArbitrary = fc.record({ tasks: tasksArbitrary, note: fc.string({ unit: 'binary' }) });

    await fc.assert(
      fc.asyncProperty(dataArbitrary, dataArbitrary, async (sourceData, targetData) => {
        const source = createStoresWith(sourceData);
        const target = createStoresWith(targetData);
        const { content } = source.backup.createBackup(true).file;

        target.backup.restore(await readBackup(target, content));

        expect(target.backup.createBackup(true).file.content).toBe(content);
        expect(target.tasks.getTasksInRange(JANUARY)).toEqual(
          source.tasks.getTasksInRange(JANUARY),
        );
        expect(target.scratchNote.getState().text).toBe(sourceData.note);
      }),
      { numRuns: 40 },
    );
  });

  it('keeps Strict Mode on', async () => {
    const { stores } = await createTestRuntime();
    const { content } = stores.backup.createBackup(true).file;
    stores.blocker.setStrictMode(true);

    await restore(stores, content);

    expect(stores.blocker.getState().strictMode).toBe(true);
  });

  it('keeps a running session', async () => {
    const { stores } = await createTestRuntime();
    stores.focus.startSession(buildSessionOptions());

    await restore(stores, buildBackupText());

    expect(stores.focus.getState().type).toBe('session');
  });
});

describe('a restore whose storage fails', () => {
  async function prepareRestore() {
    const device = createFakeDevice();
    const stores = createAppStores(device);
    storeTasks(stores, [buildTask({ title: 'On the phone' })]);
    const records = {
      'tasks/2026-05-01': [buildTask({ date: '2026-05-01' })],
      blockRules: [buildRule()],
    };
    const backup = await readBackup(stores, buildBackupText({ records }));
    device.storage.resetCounters();
    return { device, stores, restoreBackup: async () => stores.backup.restore(backup) };
  }

  it('leaves the old data if it throws and the new data if not, at every write', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    const reference = await prepareRestore();
    const rejected = reference.stores.database.readSnapshot();
    await reference.restoreBackup();
    const expectedSnapshots = { rejected, fulfilled: reference.stores.database.readSnapshot() };
    const statuses = new Set();

    for (let writeNumber = 1; writeNumber <= reference.device.storage.writeCount; writeNumber++) {
      const { device, restoreBackup } = await prepareRestore();
      device.storage.failFromWrite(writeNumber);
      const [{ status }] = await Promise.allSettled([restoreBackup()]);
      device.storage.stopFailing();

      expect(createAppStores(device).database.readSnapshot()).toEqual(expectedSnapshots[status]);
      statuses.add(status);
    }
    expect([...statuses]).toEqual(['rejected', 'fulfilled']);
  });
});

describe('a backup that is restored five months later', () => {
  async function restoreInJune() {
    const january = await createTestRuntime();
    storeTasks(january.stores, [
      buildTask({ title: 'Finished', status: 'done' }),
      buildTask({
        title: 'Missed',
        date: '2027-02-01',
        startMinute: 540,
        reminderOffsetMinutes: 0,
      }),
      buildTask({ title: 'Upcoming', date: '2027-07-01', reminderOffsetMinutes: 0 }),
    ]);
    const { content } = january.stores.backup.createBackup(false).file;
    const june = await createTestRuntime({ time: '2027-06-15T10:00' });
    storeTasks(june.stores, [
      buildTask({ title: 'Replaced', date: '2027-06-20', reminderOffsetMinutes: 0 }),
    ]);
    await flushPromises();
    await restore(june.stores, content);
    return june;
  }

  it('carries each unfinished task to today once', async () => {
    const { stores } = await restoreInJune();

    expect(stores.tasks.getTasksOnDate('2027-06-15')).toMatchObject([
      { title: 'Missed', carriedFromDate: '2027-02-01' },
    ]);
  });

  it('schedules only the reminders of the backup that are still ahead', async () => {
    const { device } = await restoreInJune();

    expect(device.notifications.listScheduled()).toMatchObject([{ title: 'Upcoming' }]);
    expect(device.notifications.listDelivered()).toEqual([]);
  });
});
