import { createTestRuntime, flushPromises } from '@test/createTestRuntime';
import { toPickedDocument } from '@test/factories/backup';
import { arrangeVisits, buildInterval, minutes } from '@test/factories/usage';
import { getScreenMinutes, openApp, returnHome, visitApp } from '@test/interactions/usage';
import fc from 'fast-check';

const startWithVisits = (visits = [], options = {}) =>
  createTestRuntime({ arrangeDevice: arrangeVisits(visits), ...options });

const getApps = ({ stores }, date = '2027-01-12') => stores.usage.days.read(date)[0].apps;

afterEach(() => jest.restoreAllMocks());

describe('triggers', () => {
  it('imports the existing history at start-up', async () => {
    const runtime = await startWithVisits([['Video', '2027-01-10T09:00', 25]]);

    expect(getScreenMinutes(runtime, '2027-01-10')).toBe(25);
  });

  it('adds each visit on the return to Home', async () => {
    const runtime = await startWithVisits([['Video', '2027-01-12T09:00', 25]]);

    await visitApp(runtime, 'Video', 5);

    expect(getApps(runtime)).toEqual([
      { packageName: 'com.example.video', label: 'Video', foregroundMs: minutes(30), openCount: 2 },
    ]);
  });

  it('imports when usage access is granted', async () => {
    const runtime = await startWithVisits([['Video', '2027-01-12T09:00', 25]], {
      permissions: { usage: false },
    });

    runtime.device.permissions.setGranted('usage', true);
    await flushPromises();

    expect(getScreenMinutes(runtime)).toBe(25);
  });

  it('does not query without usage access', async () => {
    const { device } = await startWithVisits([], { permissions: { usage: false } });

    expect(device.usageStats.queriedRanges).toEqual([]);
  });

  it('counts one open for a visit that a background import interrupts', async () => {
    const runtime = await startWithVisits();
    openApp(runtime, 'Video');
    await runtime.advanceTime({ minutes: 10 });
    await runtime.device.backgroundTask.run();
    await runtime.advanceTime({ minutes: 10 });

    await returnHome(runtime);

    expect(getApps(runtime)).toMatchObject([{ foregroundMs: minutes(20), openCount: 1 }]);
  });
});

describe('cost', () => {
  it('queries only the time since the previous import', async () => {
    const runtime = await startWithVisits();

    await visitApp(runtime, 'Video', 5);

    const { startMs, endMs } = runtime.device.usageStats.queriedRanges.at(-1);
    expect(endMs - startMs).toBe(minutes(5));
  });

  it('writes nothing when there is no new usage', async () => {
    const runtime = await startWithVisits([['Video', '2027-01-12T09:00', 25]]);
    await runtime.advanceTime({ minutes: 5 });
    runtime.device.storage.resetCounters();

    await returnHome(runtime);

    expect(runtime.device.storage.writeCount).toBe(0);
  });
});

describe('gaps', () => {
  it('stores zero for a day without use, and nothing before the oldest event', async () => {
    const runtime = await startWithVisits();

    expect(getScreenMinutes(runtime, '2027-01-04')).toBe(0);
    expect(getScreenMinutes(runtime, '2027-01-03')).toBeNull();
  });

  it('stores nothing when Android returns no events', async () => {
    const runtime = await createTestRuntime();

    expect(getScreenMinutes(runtime)).toBeNull();
  });

  it('keeps a stored day after Android has dropped its events', async () => {
    const runtime = await startWithVisits([['Video', '2027-01-12T09:00', 25]]);
    runtime.kill();
    await runtime.advanceTo('2027-01-22T10:00');
    runtime.device.usageStats.setHistoryStart(runtime.device.clock.parseTime('2027-01-18T00:00'));

    await runtime.restart();

    const dates = ['2027-01-12', '2027-01-15', '2027-01-18'];
    expect(dates.map((date) => getScreenMinutes(runtime, date))).toEqual([25, null, 0]);
  });

  it('imports the range of a failed query on the next resume', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const runtime = await startWithVisits();
    runtime.device.usageStats.queryError = new Error('Unreadable events');
    await visitApp(runtime, 'Video', 5);
    runtime.device.usageStats.queryError = null;

    await returnHome(runtime);

    expect(getScreenMinutes(runtime)).toBe(5);
  });
});

describe('clock and time zone', () => {
  it.each(['2027-01-12T08:00', '2027-01-11T10:12', '2028-01-12T10:12'])(
    'counts a visit once after the clock is set to %s and corrected',
    async (time) => {
      const runtime = await startWithVisits([['Video', '2027-01-12T09:00', 25]]);
      runtime.device.clock.setWallClock(time);
      await returnHome(runtime);
      runtime.device.clock.setWallClock('2027-01-12T10:12');

      await visitApp(runtime, 'Video', 5);

      expect(getScreenMinutes(runtime)).toBe(30);
    },
  );

  it('continues after a reboot with the clock behind the previous import', async () => {
    const runtime = await startWithVisits();
    runtime.kill();
    runtime.device.clock.reboot();
    runtime.device.clock.setWallClock('2027-01-12T08:00');
    await runtime.restart();

    await visitApp(runtime, 'Video', 5);

    expect(getScreenMinutes(runtime)).toBe(5);
  });

  it('leaves imported time on its date after a time-zone change', async () => {
    const runtime = await startWithVisits([['Video', '2027-01-12T00:30', 25]]);
    runtime.device.clock.setTimeZone('Pacific/Honolulu');

    await visitApp(runtime, 'Video', 5);

    expect(getScreenMinutes(runtime, '2027-01-12')).toBe(25);
    expect(getScreenMinutes(runtime, '2027-01-11')).toBe(5);
  });
});

describe('restore', () => {
  it.each([true, false])(
    'counts each visit once: includesUsageHistory %s',
    async (includesUsageHistory) => {
      const runtime = await startWithVisits([['Video', '2027-01-12T09:00', 25]]);
      const { backup } = runtime.stores;
      const { content } = backup.createBackup(includesUsageHistory).file;
      await visitApp(runtime, 'Video', 5);

      backup.restore(await backup.readBackup(toPickedDocument(content)));
      await returnHome(runtime);

      expect(getScreenMinutes(runtime)).toBe(30);
    },
  );

  it('discards a query that a restore overtook', async () => {
    const runtime = await startWithVisits();
    const snapshot = runtime.stores.database.readSnapshot();
    await visitApp(runtime, 'Video', 5);
    const { usageStats } = runtime.device;
    const { queryUsage } = usageStats;
    jest.spyOn(usageStats, 'queryUsage').mockImplementationOnce((startMs, endMs) => {
      runtime.stores.database.replaceSnapshot(snapshot);
      return queryUsage(startMs, endMs);
    });
    await visitApp(runtime, 'Video', 7);

    await returnHome(runtime);

    expect(getScreenMinutes(runtime)).toBe(12);
  });
});

it('stores the same totals however the imports divide the time', async () => {
  const stepArbitrary = fc.record({
    gapMinutes: fc.nat(300),
    durationMinutes: fc.integer({ min: 1, max: 300 }),
    isImported: fc.boolean(),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 8 }), async (steps) => {
      const runtime = await startWithVisits([], { time: '2027-01-04T20:00' });
      const { clock, usageStats } = runtime.device;
      for (const { gapMinutes, durationMinutes, isImported } of steps) {
        clock.advance(minutes(gapMinutes));
        const startMs = clock.getEpochMs();
        const interval = buildInterval(clock, ['Video', '2027-01-04T20:00', 0]);
        usageStats.addIntervals([
          { ...interval, startMs, endMs: startMs + minutes(durationMinutes) },
        ]);
        clock.advance(minutes(durationMinutes));
        await (isImported && returnHome(runtime));
      }
      await returnHome(runtime);
      const singleImport = await createTestRuntime({
        arrangeDevice: (device) => {
          device.clock.setWallClock(clock.getEpochMs());
          device.usageStats.state.setState(usageStats.state.getState());
        },
      });

      const listApps = ({ stores }) =>
        [4, 5, 6, 7, 8].map((day) => stores.usage.days.read(`2027-01-0${day}`)[0]?.apps ?? []);
      expect(listApps(runtime)).toEqual(listApps(singleImport));
    }),
    { numRuns: 20 },
  );
});
