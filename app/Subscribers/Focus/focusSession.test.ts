import { getFocusMinutesByDate } from '@Domain/Focus/focusMinutes';
import { getTimerRemainingMs } from '@Domain/Focus/timer';
import { createTestRuntime, flushPromises } from '@test/createTestRuntime';
import { buildRule, buildSessionOptions, VIDEO_APP } from '@test/factories/blocker';

const TODAY = '2027-01-12';

/** Starts a 25-minute session at 10:12 that blocks the Video app. */
function startSession(options = {}) {
  return createTestRuntime({
    ...options,
    arrange: ({ stores }) => {
      stores.blockRules.upsert(buildRule({ activeDuring: 'focusOnly' }));
      stores.focus.startSession(buildSessionOptions());
    },
  });
}

const getRemainingMinutes = ({ stores, device }) =>
  getTimerRemainingMs(stores.focus.getState().timer, device.clock.getInstant()) / 60_000;

const getFocusMinutes = ({ stores }, date = TODAY) =>
  getFocusMinutesByDate(stores.focus.history.read, { startDate: date, endDate: date }).get(date);

const listRecords = ({ stores }) => stores.focus.history.read(TODAY);

const getProtections = ({ device }) => ({
  isBlocked: device.blockEnforcer.evaluateTarget(VIDEO_APP).block !== null,
  isSilenced: device.blockEnforcer.isSilenced(),
});

describe('ending', () => {
  it('completes a session at its deadline', async () => {
    const app = await startSession();

    await app.advanceTime({ minutes: 25 });

    expect(listRecords(app)).toMatchObject([{ state: 'completed', pausedMs: 0 }]);
  });

  it('records a stopped session as abandoned with its unpaused intervals', async () => {
    const app = await startSession();
    const toMs = (time) => app.device.clock.parseTime(`${TODAY}T${time}`);
    await app.advanceTime({ minutes: 10 });
    app.stores.focus.pauseSession();
    await app.advanceTime({ minutes: 30 });
    app.stores.focus.resumeSession();
    await app.advanceTime({ minutes: 2 });

    app.stores.focus.stopSession();

    expect(listRecords(app)).toMatchObject([
      {
        state: 'abandoned',
        pausedMs: 1_800_000,
        intervals: [
          { startMs: toMs('10:12'), endMs: toMs('10:22') },
          { startMs: toMs('10:52'), endMs: toMs('10:54') },
        ],
      },
    ]);
  });

  it('counts the time of an abandoned session as focus minutes', async () => {
    const app = await startSession();
    await app.advanceTime({ minutes: 10 });

    app.stores.focus.stopSession();

    expect(getFocusMinutes(app)).toBe(10);
  });

  it('counts a session that crosses midnight for its start date', async () => {
    const app = await startSession({ time: '2027-01-12T23:50' });

    await app.advanceTime({ minutes: 25 });

    expect([getFocusMinutes(app), getFocusMinutes(app, '2027-01-13')]).toEqual([25, 0]);
  });

  it('stores one record when completion is reported twice', async () => {
    const app = await startSession();
    await app.advanceTime({ minutes: 25 });

    app.stores.focus.reconcile();

    expect(listRecords(app)).toHaveLength(1);
  });

  it('keeps the first session when a second is started', async () => {
    const app = await startSession();
    await app.advanceTime({ minutes: 1 });

    app.stores.focus.startSession(buildSessionOptions());

    expect(getRemainingMinutes(app)).toBe(24);
  });

  // A new year's history takes four writes: two partition indexes, the record and the phase.
  it.each([1, 2, 3, 4])(
    'stores one record when write %i of completion fails',
    async (writeNumber) => {
      const app = await startSession();
      app.kill();
      await app.advanceTime({ minutes: 25 });
      app.device.storage.failFromWrite(writeNumber);
      expect(app.stores.focus.reconcile).toThrow('Simulated write failure');

      await app.restart();

      expect(listRecords(app)).toMatchObject([{ state: 'completed' }]);
    },
  );

  it.each([
    [3, 'session', 0],
    [4, 'idle', 1],
  ])('after write %i of a stop fails, restarts as %s', async (writeNumber, type, recordCount) => {
    const app = await startSession();
    app.device.storage.failFromWrite(writeNumber);
    expect(app.stores.focus.stopSession).toThrow('Simulated write failure');

    const stores = await app.restart();

    expect([stores.focus.getState().type, listRecords(app).length]).toEqual([type, recordCount]);
  });
});

describe('a process killed at minute 10', () => {
  async function killAtMinuteTen() {
    const app = await startSession();
    await app.advanceTime({ minutes: 10 });
    app.kill();
    return app;
  }

  it('has 10 minutes left when reopened at minute 15', async () => {
    const app = await killAtMinuteTen();
    await app.advanceTime({ minutes: 5 });

    await app.restart();

    expect(getRemainingMinutes(app)).toBe(10);
  });

  it('has one session that completed at minute 25 when reopened at minute 40', async () => {
    const app = await killAtMinuteTen();
    await app.advanceTime({ minutes: 30 });

    await app.restart();

    expect(listRecords(app)).toMatchObject([
      { state: 'completed', endedAt: app.device.clock.parseTime('2027-01-12T10:37') },
    ]);
  });

  it.each([
    [14, true],
    [15, false],
  ])('%i minutes later has protections: %s', async (minutes, isProtected) => {
    const app = await killAtMinuteTen();

    await app.advanceTime({ minutes });

    expect(getProtections(app)).toEqual({ isBlocked: isProtected, isSilenced: isProtected });
  });
});

describe('clock changes at minute 10', () => {
  async function runTenMinutes() {
    const app = await startSession();
    await app.advanceTime({ minutes: 10 });
    return app;
  }

  it.each(['11:22', '09:22'])('keeps the remaining time when set to %s', async (time) => {
    const app = await runTenMinutes();

    app.device.clock.setWallClock(`${TODAY}T${time}`);
    await flushPromises();

    expect(getRemainingMinutes(app)).toBe(15);
  });

  it('continues on wall time after a reboot', async () => {
    const app = await runTenMinutes();
    app.kill();
    app.device.clock.reboot(120_000);

    await app.restart();

    expect(getRemainingMinutes(app)).toBe(13);
  });

  it('is not ended by a clock change that precedes a reboot', async () => {
    const app = await runTenMinutes();
    app.device.clock.setWallClock('2027-01-12T11:22');
    await flushPromises();
    app.kill();
    app.device.clock.reboot();

    await app.restart();

    expect(getRemainingMinutes(app)).toBe(15);
  });

  it('gains no time when the phone reboots with an earlier clock', async () => {
    const app = await runTenMinutes();
    app.kill();
    app.device.clock.reboot(-3_600_000);
    await app.restart();

    await app.advanceTime({ minutes: 1 });

    expect(getRemainingMinutes(app)).toBe(14);
  });
});

describe('protections', () => {
  it('are lifted while the timer is paused', async () => {
    const app = await startSession();

    app.stores.focus.pauseSession();
    await flushPromises();

    expect(getProtections(app)).toEqual({ isBlocked: false, isSilenced: false });
  });

  it('return when Strict Mode is turned on during a timer pause', async () => {
    const app = await startSession();
    app.stores.focus.pauseSession();

    app.stores.blocker.setStrictMode(true);
    await flushPromises();

    expect(getProtections(app)).toEqual({ isBlocked: true, isSilenced: true });
  });
});

describe('breaks', () => {
  it('last 5 minutes, and 15 after every fourth completed session', async () => {
    const app = await startSession();
    const breakLengths = [];

    for (let index = 0; index < 5; index += 1) {
      await app.advanceTime({ minutes: 25 });
      breakLengths.push(app.stores.focus.getState().breakMinutes);
      app.stores.focus.startSession(buildSessionOptions());
    }

    expect(breakLengths).toEqual([5, 5, 5, 15, 5]);
  });

  it('add no focus minutes', async () => {
    const app = await startSession();
    await app.advanceTime({ minutes: 25 });
    app.stores.focus.startBreak();

    await app.advanceTime({ minutes: 5 });

    expect([app.stores.focus.getState().type, getFocusMinutes(app)]).toEqual(['idle', 25]);
  });

  it('are no longer offered three hours later', async () => {
    const app = await startSession();

    await app.advanceTime({ hours: 3 });

    expect(app.stores.focus.getState().type).toBe('idle');
  });
});
