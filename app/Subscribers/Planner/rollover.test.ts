import { updateTask } from '@Domain/Planner/taskChanges';
import { createTestRuntime, flushPromises } from '@test/createTestRuntime';
import { buildTask, buildTaskInput, storeTasks } from '@test/factories/task';

const startWithTasks = (tasks, options = {}) =>
  createTestRuntime({ ...options, arrange: ({ stores }) => storeTasks(stores, tasks) });

const summarizeTasks = (app) =>
  app.stores.tasks
    .getTasksInRange({ startDate: '2027-01-01', endDate: '2028-01-31' })
    .map((task) => `${task.date} ${task.title} ${task.status}`);

async function setWallClock(app, time) {
  app.device.clock.setWallClock(time);
  await flushPromises();
}

describe('rollover', () => {
  it.each(['America/Los_Angeles', 'Europe/Berlin', 'Asia/Kolkata', 'Pacific/Auckland'])(
    'runs at local midnight in %s',
    async (timeZone) => {
      const app = await startWithTasks([buildTask({ title: 'A' })], {
        time: '2027-01-12T23:59',
        timeZone,
      });

      await app.advanceTime({ minutes: 1 });

      expect(summarizeTasks(app)).toEqual(['2027-01-12 A skipped', '2027-01-13 A planned']);
    },
  );

  it('puts each unfinished task on today once after 10 days and two starts', async () => {
    const app = await startWithTasks([
      buildTask({ title: 'A' }),
      buildTask({ title: 'B', date: '2027-01-15' }),
    ]);
    app.kill();
    await app.advanceTime({ days: 10 });

    await app.restart();
    await app.restart();

    expect(app.stores.tasks.getTasksOnDate('2027-01-22')).toMatchObject([
      { title: 'A' },
      { title: 'B' },
    ]);
  });

  it('duplicates and loses nothing when the clock goes back a day and forward again', async () => {
    const app = await startWithTasks([buildTask({ title: 'A' })]);
    await app.advanceTime({ days: 1 });

    await setWallClock(app, '2027-01-12T12:00');
    await setWallClock(app, '2027-01-13T12:00');

    expect(summarizeTasks(app)).toEqual(['2027-01-12 A skipped', '2027-01-13 A planned']);
  });

  it('plans the originals again after the clock was a year ahead for two days', async () => {
    const app = await startWithTasks([
      buildTask({ title: 'A' }),
      buildTask({ title: 'B', date: '2027-06-01' }),
    ]);
    await setWallClock(app, '2028-01-12T12:00');
    await app.advanceTime({ days: 1 });

    await setWallClock(app, '2027-01-12T12:00');

    expect(summarizeTasks(app)).toEqual(['2027-01-12 A planned', '2027-06-01 B planned']);
  });

  it('reminds of an edited instance again after the clock was a year ahead', async () => {
    const app = await createTestRuntime();
    app.stores.tasks.add(buildTaskInput({ repeatWeekdays: [3] }));
    const [instance] = app.stores.tasks.getTasksOnDate('2027-01-20');
    app.stores.tasks.apply(updateTask(instance, { reminderOffsetMinutes: 0 }, 1));
    await setWallClock(app, '2028-01-12T12:00');

    await setWallClock(app, '2027-01-12T12:00');

    expect(app.device.notifications.listScheduled()).toMatchObject([{ taskDate: '2027-01-20' }]);
  });

  it('leaves a task that the user has just put on a past date', async () => {
    const app = await startWithTasks([buildTask({ title: 'A', date: '2027-01-05' })]);

    await app.advanceTime({ minutes: 5 });

    expect(summarizeTasks(app)).toEqual(['2027-01-05 A planned']);
  });

  it.each([
    ['on resume', (device) => device.lifecycle.runWhilePaused(() => undefined)],
    ['in the background task', (device) => device.backgroundTask.run()],
  ])('carries a task on a past date %s', async (_, trigger) => {
    const app = await startWithTasks([buildTask({ title: 'A', date: '2027-01-05' })]);

    await trigger(app.device);
    await flushPromises();

    expect(summarizeTasks(app)).toEqual(['2027-01-05 A skipped', '2027-01-12 A planned']);
  });

  it('runs after a restore of an older backup', async () => {
    const oldApp = await startWithTasks([buildTask({ title: 'A' })]);
    const app = await createTestRuntime({ time: '2027-02-01T09:00' });

    app.stores.database.replaceSnapshot(oldApp.stores.database.readSnapshot());
    await flushPromises();

    expect(summarizeTasks(app)).toEqual(['2027-01-12 A skipped', '2027-02-01 A planned']);
  });

  it('does not follow a clock that is set ahead in Strict Mode', async () => {
    const app = await startWithTasks([buildTask({ title: 'A' })]);
    app.stores.blocker.setStrictMode(true);

    await setWallClock(app, '2027-01-13T12:00');

    expect(summarizeTasks(app)).toEqual(['2027-01-12 A planned']);
  });
});
