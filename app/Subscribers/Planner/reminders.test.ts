import { DEFAULT_PROFILE_ID } from '@Domain/Blocker/blockProfile';
import { deleteTask, updateTask } from '@Domain/Planner/taskChanges';
import { addDays } from '@Domain/Time/isoDate';
import { createTestRuntime, flushPromises } from '@test/createTestRuntime';
import { buildTask, buildTaskInput, storeTasks } from '@test/factories/task';

const TASK = buildTask({ reminderOffsetMinutes: 10 });

const startWithTasks = (tasks, options = {}) =>
  createTestRuntime({ ...options, arrange: ({ stores }) => storeTasks(stores, tasks) });

const listTriggers = (app) =>
  app.device.notifications
    .listScheduled()
    .map(({ triggerEpochMs }) => new Date(triggerEpochMs).toISOString().slice(0, 16));

describe('reminder reconciliation', () => {
  it('schedules a reminder at the start minus the offset', async () => {
    const app = await startWithTasks([TASK]);

    expect(app.device.notifications.listScheduled()).toMatchObject([
      {
        title: 'Design review',
        body: '11:00 – 12:00 · Work',
        triggerEpochMs: Date.parse('2027-01-12T10:50+01:00'),
        isExact: true,
        hasDoneAction: true,
      },
    ]);
  });

  it.each([
    ['reschedules after a move', updateTask(TASK, { startMinute: 720 }, 1), ['2027-01-12T10:50']],
    ['cancels after completion', updateTask(TASK, { status: 'done' }, 1), []],
    ['cancels after deletion', deleteTask(TASK), []],
  ])('%s', async (_, change, expectedUtcTriggers) => {
    const app = await startWithTasks([TASK]);

    app.stores.tasks.apply(change);
    await flushPromises();

    expect(listTriggers(app)).toEqual(expectedUtcTriggers);
  });

  it('schedules nothing again when nothing has changed', async () => {
    const app = await startWithTasks([TASK]);
    const scheduleReminder = jest.spyOn(app.device.notifications, 'scheduleReminder');

    await app.device.backgroundTask.run();

    expect(scheduleReminder).not.toHaveBeenCalled();
  });

  it('fires at 23:55 the day before for 00:05 with a 10-minute reminder', async () => {
    const app = await startWithTasks([{ ...TASK, date: '2027-01-13', startMinute: 5 }], {
      timeZone: 'UTC',
    });

    expect(listTriggers(app)).toEqual(['2027-01-12T23:55']);
  });

  it('says "Tomorrow" in a reminder that fires the day before', async () => {
    const app = await startWithTasks([{ ...TASK, date: '2027-01-13', startMinute: 5 }]);

    expect(app.device.notifications.listScheduled()).toMatchObject([
      { body: 'Tomorrow, 00:05 – 01:05 · Work' },
    ]);
  });

  it('schedules none for a reminder time that has passed', async () => {
    const app = await startWithTasks([{ ...TASK, startMinute: 615 }]);

    expect(listTriggers(app)).toEqual([]);
  });

  it('keeps an inexact reminder that is due but not yet delivered', async () => {
    const app = await startWithTasks([TASK], { permissions: { exactAlarms: false } });
    app.device.clock.state.setState({ epochMs: app.device.clock.parseTime('2027-01-12T10:55') });

    await app.device.backgroundTask.run();

    expect(listTriggers(app)).toEqual(['2027-01-12T09:50']);
  });

  it.each([
    ['America/Los_Angeles', '2027-03-13', ['2027-03-13T17:00', '2027-03-14T16:00']],
    ['Europe/Berlin', '2027-03-27', ['2027-03-27T08:00', '2027-03-28T07:00']],
    ['Asia/Kolkata', '2027-03-27', ['2027-03-27T03:30', '2027-03-28T03:30']],
    ['Pacific/Auckland', '2027-04-03', ['2027-04-02T20:00', '2027-04-03T21:00']],
  ])('keeps a 09:00 series at 09:00 in %s from %s', async (timeZone, date, expectedUtcTriggers) => {
    const input = { date, startMinute: 540, repeatWeekdays: [6, 0], reminderOffsetMinutes: 0 };

    const app = await createTestRuntime({
      timeZone,
      arrange: ({ stores }) => stores.tasks.add(buildTaskInput(input)),
    });

    expect(listTriggers(app).slice(0, 2)).toEqual(expectedUtcTriggers);
  });

  it('keeps the local time when the time zone changes', async () => {
    const app = await startWithTasks([{ ...TASK, date: '2027-01-14' }]);

    app.device.clock.setTimeZone('Asia/Kolkata');
    await flushPromises();

    expect(listTriggers(app)).toEqual(['2027-01-14T05:20']);
  });

  it('schedules one reminder, at 03:30, for 02:30 on a day that skips that hour', async () => {
    const task = buildTask({ date: '2027-03-28', startMinute: 150, reminderOffsetMinutes: 0 });

    const app = await startWithTasks([task], { time: '2027-03-28T03:10' });

    expect(listTriggers(app)).toEqual(['2027-03-28T01:30']);
  });

  it('schedules the 51st of 200 reminders when the first is delivered', async () => {
    const app = await startWithTasks(
      Array.from({ length: 200 }, (_, index) => ({ ...TASK, date: addDays(TASK.date, index) })),
    );

    await app.advanceTo('2027-01-12T10:50');

    const triggers = listTriggers(app);
    expect([triggers.length, triggers[0], triggers[49]]).toEqual([
      50,
      '2027-01-13T09:50',
      '2027-03-03T09:50',
    ]);
  });

  it('makes reminders exact once exact alarms are granted', async () => {
    const app = await startWithTasks([TASK], { permissions: { exactAlarms: false } });

    await app.device.permissions.setGranted('exactAlarms', true);
    await flushPromises();

    expect(app.device.notifications.listScheduled()).toMatchObject([{ isExact: true }]);
  });

  it('follows a restore', async () => {
    const backedUpApp = await startWithTasks([{ ...TASK, date: '2027-02-01' }]);
    const app = await startWithTasks([TASK]);

    app.stores.database.replaceSnapshot(backedUpApp.stores.database.readSnapshot());
    await flushPromises();

    expect(listTriggers(app)).toEqual(['2027-02-01T09:50']);
  });
});

describe("a reminder's Done action", () => {
  const PROTECTED_TASK = { ...TASK, category: 'FOCUS', blockProfileId: DEFAULT_PROFILE_ID };

  async function pressDoneAt(app, time) {
    await app.advanceTo(time);
    const [notification] = app.device.notifications.listDelivered();
    await app.device.notifications.pressReminderDone(notification.id);
  }

  it('completes the task', async () => {
    const app = await startWithTasks([TASK]);

    await pressDoneAt(app, '2027-01-12T11:30');

    expect(app.stores.tasks.getTasksOnDate('2027-01-12')).toMatchObject([{ status: 'done' }]);
  });

  it('completes the copy of a task that has been carried', async () => {
    const app = await startWithTasks([TASK]);

    await pressDoneAt(app, '2027-01-13T08:00');

    expect(app.stores.tasks.getTasksOnDate('2027-01-13')).toMatchObject([{ status: 'done' }]);
  });

  it('is withdrawn when the task becomes protected', async () => {
    const app = await startWithTasks([{ ...PROTECTED_TASK, blockProfileId: null }]);

    storeTasks(app.stores, [PROTECTED_TASK]);
    await flushPromises();

    expect(app.device.notifications.listScheduled()).toMatchObject([{ hasDoneAction: false }]);
  });

  it.each([
    ['leaves it planned while it is in progress', '2027-01-12T11:30', 'planned'],
    ['completes it once it has ended', '2027-01-12T12:00', 'done'],
  ])('for a task protected after delivery, in Strict Mode, %s', async (_, time, status) => {
    const app = await startWithTasks([TASK]);
    await app.advanceTo('2027-01-12T10:55');
    storeTasks(app.stores, [PROTECTED_TASK]);
    app.stores.blocker.setStrictMode(true);

    await pressDoneAt(app, time);

    expect(app.stores.tasks.getTasksOnDate('2027-01-12')).toMatchObject([{ status }]);
  });
});
