import { getPausesToday } from '@Domain/Blocker/blockerState';
import { createTestRuntime, flushPromises } from '@test/createTestRuntime';
import {
  buildRule,
  buildScheduleRule,
  buildSessionOptions,
  VIDEO_APP,
} from '@test/factories/blocker';

/** Pauses, at 10:12, a blocker that always blocks the Video app. */
function startPause({ strictMode = false, minutes = 15 } = {}) {
  return createTestRuntime({
    arrange: ({ stores }) => {
      stores.blockRules.upsert(buildRule());
      stores.blocker.setStrictMode(strictMode);
      stores.blocker.pauseBlocking(minutes);
    },
  });
}

const isBlocked = ({ device }) => device.blockEnforcer.evaluateTarget(VIDEO_APP).block !== null;

const countPauses = ({ stores, device }) =>
  getPausesToday(stores.blocker.getState(), device.clock.getInstant());

describe('a pause', () => {
  it.each([
    [29, false],
    [30, true],
  ])('of 30 minutes, after %i minutes, blocks: %s', async (minutes, expected) => {
    const app = await startPause({ minutes: 30 });

    await app.advanceTime({ minutes });

    expect(isBlocked(app)).toBe(expected);
  });

  it('ends when Strict Mode is turned on', async () => {
    const app = await startPause();

    app.stores.blocker.setStrictMode(true);
    await flushPromises();

    expect(isBlocked(app)).toBe(true);
  });

  it.each([true, false])('ends at the start of a session: Strict Mode %s', async (strictMode) => {
    const app = await startPause({ strictMode });

    app.stores.focus.startSession(buildSessionOptions());
    await flushPromises();

    expect(isBlocked(app)).toBe(strictMode);
  });

  it('is not extended by a reboot with an earlier clock', async () => {
    const app = await startPause({ strictMode: true });
    app.kill();
    app.device.clock.reboot(-3_600_000);

    await app.restart();

    expect(isBlocked(app)).toBe(true);
  });
});

describe('the pause count', () => {
  it('is kept when Strict Mode is toggled', async () => {
    const app = await startPause({ strictMode: true });

    app.stores.blocker.setStrictMode(false);
    app.stores.blocker.setStrictMode(true);

    expect(countPauses(app)).toBe(1);
  });

  it('is kept across a reboot', async () => {
    const app = await startPause({ strictMode: true });
    app.device.clock.reboot(60_000);

    await app.restart();

    expect(countPauses(app)).toBe(1);
  });

  it('is kept when the time zone is moved into tomorrow', async () => {
    const app = await startPause({ strictMode: true });
    await app.advanceTime({ hours: 3 });

    app.device.clock.setTimeZone('Pacific/Kiritimati');
    await flushPromises();

    expect(countPauses(app)).toBe(1);
  });

  it('is kept at the midnight of a time zone that was chosen before the pause', async () => {
    const app = await createTestRuntime({
      arrange: ({ stores }) => stores.blocker.setStrictMode(true),
    });
    app.device.clock.setTimeZone('Pacific/Kiritimati');
    app.stores.blocker.pauseBlocking(15);

    await app.advanceTo('2027-01-13T00:30');

    expect(countPauses(app)).toBe(1);
  });

  it('is reset when a clock that was a year ahead is corrected across a reboot', async () => {
    const app = await startPause({ strictMode: true });
    app.kill();
    app.device.clock.reboot(-365 * 86_400_000);

    await app.restart();

    expect(countPauses(app)).toBe(0);
  });
});

describe('in Strict Mode, with the pause and a limit used and the clock moved to tomorrow', () => {
  /** The real time is 10:42, so the real next day starts after 13 hours and 18 minutes. */
  async function moveClockToTomorrow() {
    const app = await startPause({ strictMode: true });
    app.stores.blockRules.upsert(buildRule({ dailyLimitMinutes: 10 }));
    app.device.foreground.openApp(app.device.installedApps.getApp('Video'));
    await app.advanceTime({ minutes: 30 });
    app.device.clock.setWallClock('2027-01-13T10:42');
    await flushPromises();
    return app;
  }

  it('keeps both used until the real next day', async () => {
    const app = await moveClockToTomorrow();

    await app.advanceTime({ hours: 13, minutes: 17 });

    expect([countPauses(app), isBlocked(app)]).toEqual([1, true]);
  });

  it('resets both on the real next day', async () => {
    const app = await moveClockToTomorrow();

    await app.advanceTime({ hours: 13, minutes: 18 });

    expect([countPauses(app), isBlocked(app)]).toEqual([0, false]);
  });

  it('resets both at midnight after the clock is corrected', async () => {
    const app = await moveClockToTomorrow();
    app.device.clock.setWallClock('2027-01-12T10:42');

    await app.advanceTo('2027-01-13T00:00');

    expect([countPauses(app), isBlocked(app)]).toEqual([0, false]);
  });
});

describe('a 22:00-07:00 schedule, after Strict Mode is turned on under a clock 3 hours ahead', () => {
  it.each([
    ['2027-01-13T06:59', true],
    ['2027-01-13T07:00', false],
  ])('follows the corrected clock: at %s it blocks: %s', async (time, expected) => {
    const app = await createTestRuntime({
      time: '2027-01-12T13:12',
      arrange: ({ stores }) => {
        stores.blockRules.upsert(buildScheduleRule(1320, 420));
        stores.blocker.setStrictMode(true);
      },
    });
    app.device.clock.setWallClock('2027-01-12T10:12');

    await app.advanceTo(time);

    expect(isBlocked(app)).toBe(expected);
  });
});

it('anchors the clock again after a reboot in Strict Mode', async () => {
  const app = await startPause({ strictMode: true });
  app.device.clock.reboot(60_000);

  await app.restart();

  expect(app.device.blockEnforcer.policy.clockAnchor).toEqual(app.device.clock.getInstant());
});
