import { updateTask } from '@Domain/Planner/taskChanges';
import { createTestRuntime, flushPromises } from '@test/createTestRuntime';
import {
  buildProtectedTask,
  buildRule,
  buildSessionOptions,
  VIDEO_APP,
} from '@test/factories/blocker';

/** Plans a protected task from 10:00 to 11:00 on Tuesday 12 January. The time is 10:12. */
function planProtectedTask(overrides = {}) {
  return createTestRuntime({
    arrange: ({ stores }) => {
      stores.blockRules.upsert(buildRule({ activeDuring: 'focusOnly' }));
      stores.tasks.add(buildProtectedTask(overrides));
    },
  });
}

const getBlockReason = ({ device }) =>
  device.blockEnforcer.evaluateTarget(VIDEO_APP).block?.reason ?? null;

describe('a protected task', () => {
  it.each([
    ['2027-01-26T09:59', null],
    ['2027-01-26T10:00', 'protectedTask'],
    ['2027-01-26T11:00', null],
  ])('in a series, with the app killed, at %s blocks for: %s', async (time, expectedReason) => {
    const app = await planProtectedTask({ repeatWeekdays: [2] });
    app.kill();

    await app.advanceTo(time);

    expect(getBlockReason(app)).toBe(expectedReason);
  });

  it.each([{ status: 'done' }, { status: 'skipped' }, { startMinute: 720 }])(
    'stops blocking at once after %j',
    async (patch) => {
      const app = await planProtectedTask();
      const [task] = app.stores.tasks.getTasksOnDate('2027-01-12');

      app.stores.tasks.apply(updateTask(task, patch, 0));
      await flushPromises();

      expect(getBlockReason(app)).toBeNull();
    },
  );

  it('enters the policy once it is 14 days away', async () => {
    const app = await planProtectedTask({ date: '2027-01-27' });

    await app.advanceTime({ days: 1 });

    expect(app.device.blockEnforcer.policy.entries[0].window.date).toBe('2027-01-27');
  });

  it('still blocks in Strict Mode after the clock is moved to tomorrow', async () => {
    const app = await planProtectedTask();
    app.stores.blocker.setStrictMode(true);

    app.device.clock.setWallClock('2027-01-13T15:00');
    await flushPromises();

    expect(getBlockReason(app)).toBe('protectedTask');
  });
});

describe('sending', () => {
  it('sends the policy at start', async () => {
    const app = await planProtectedTask();
    const setPolicy = jest.spyOn(app.device.blockEnforcer, 'setPolicy');

    await app.restart();

    expect(setPolicy).toHaveBeenCalledTimes(1);
  });

  it('skips a policy that is unchanged', async () => {
    const app = await planProtectedTask();
    const setPolicy = jest.spyOn(app.device.blockEnforcer, 'setPolicy');

    app.stores.tasks.add(buildProtectedTask({ date: '2027-06-01' }));
    await app.advanceTime({ minutes: 5 });

    expect(setPolicy).not.toHaveBeenCalled();
  });

  it('skips the checkpoints of a running session', async () => {
    const app = await createTestRuntime({
      arrange: ({ stores }) => stores.focus.startSession(buildSessionOptions()),
    });
    const setPolicy = jest.spyOn(app.device.blockEnforcer, 'setPolicy');

    await app.advanceTime({ minutes: 5 });

    expect(setPolicy).not.toHaveBeenCalled();
  });

  it('retries a failed send on the next minute', async () => {
    const app = await createTestRuntime();
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    jest.spyOn(app.device.blockEnforcer, 'setPolicy').mockRejectedValueOnce(new Error('I/O'));
    app.stores.blockRules.upsert(buildRule());

    await app.advanceTime({ minutes: 1 });

    expect(getBlockReason(app)).toBe('always');
  });
});
