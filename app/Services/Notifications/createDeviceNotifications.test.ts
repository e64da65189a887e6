import { FakeAppLifecycle } from '@dev/Fakes/FakeAppLifecycle';
import notifee, { AlarmType, AndroidImportance, EventType } from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';

import { createDeviceNotifications } from './createDeviceNotifications';
import { buildReminderNotification } from './Notifee/notificationContent';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const REMINDER = {
  id: 'task-1:2027-01-13',
  triggerEpochMs: Date.parse('2027-01-13T07:50Z'),
  isExact: true,
  hasDoneAction: true,
  title: 'Write the report',
  body: '09:00 – 10:30',
  taskId: 'task-1',
  taskDate: '2027-01-13',
};
const COUNTDOWN = { title: 'Focus', body: 'Until 10:37', endEpochMs: 1_799_746_620_000 };
const TASK_FIELDS = { taskId: 'task-1', taskDate: '2027-01-13' };
const reminderNotification = buildReminderNotification(REMINDER);

const getLastCall = (method) => jest.mocked(method).mock.lastCall;

function createNotifications() {
  const lifecycle = new FakeAppLifecycle();
  const notifications = createDeviceNotifications(lifecycle);
  const events = [];
  notifications.onEvent((event) => {
    events.push(event);
  });
  return { notifications, lifecycle, events };
}

function mockStoredReminders(reminders) {
  jest
    .mocked(notifee.getTriggerNotifications)
    .mockResolvedValue(
      reminders.map((reminder) => ({ notification: buildReminderNotification(reminder) })),
    );
}

/** Notifee returns a stored press once. */
function mockStoredPress(pressAction) {
  jest
    .mocked(notifee.getInitialNotification)
    .mockResolvedValueOnce({ notification: reminderNotification, pressAction });
}

function emitBackgroundEvent(type, detail) {
  const [handleEvent] = getLastCall(notifee.onBackgroundEvent);
  return handleEvent({ type, detail });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(notifee.getInitialNotification).mockReset().mockResolvedValue(null);
});

describe('reminders', () => {
  test('a reminder without hasDoneAction has no action', () => {
    const { android } = buildReminderNotification({ ...REMINDER, hasDoneAction: false });

    expect(android.actions).toEqual([]);
  });

  test.each([
    [true, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
    [false, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
  ])('isExact %p selects alarm type %i', async (isExact, expectedType) => {
    await createNotifications().notifications.scheduleReminder({ ...REMINDER, isExact });

    expect(getLastCall(notifee.createTriggerNotification)[1]).toEqual({
      type: 0,
      timestamp: REMINDER.triggerEpochMs,
      alarmManager: { type: expectedType },
    });
  });

  test('uses a high-importance channel', async () => {
    await createNotifications().notifications.scheduleReminder(REMINDER);

    expect(getLastCall(notifee.createChannel)[0]).toMatchObject({
      id: 'reminders',
      importance: AndroidImportance.HIGH,
    });
    expect(getLastCall(notifee.createTriggerNotification)[0].android.channelId).toBe('reminders');
  });

  test('opens the app on a press but not on Done', () => {
    const { android } = validateNotification(reminderNotification);

    expect(android.pressAction).toEqual({ id: 'default', launchActivity: 'default' });
    expect(android.actions).toEqual([{ title: 'Done', pressAction: { id: 'done' } }]);
  });

  test('escapes HTML in the title and the body', () => {
    const notification = buildReminderNotification({
      ...REMINDER,
      title: '<b>R&D</b>',
      body: '&lt;',
    });

    expect(notification).toMatchObject({ title: '&lt;b&gt;R&amp;D&lt;/b&gt;', body: '&amp;lt;' });
  });

  test('lists a reminder with its unescaped text', async () => {
    const reminder = { ...REMINDER, title: 'R&D <3' };
    mockStoredReminders([reminder]);

    expect(await createNotifications().notifications.listScheduledReminders()).toEqual([reminder]);
  });

  test('cancels the trigger and leaves a displayed reminder', async () => {
    await createNotifications().notifications.cancelReminder('reminder-1');

    expect(notifee.cancelTriggerNotification).toHaveBeenCalledWith('reminder-1');
    expect(notifee.cancelNotification).not.toHaveBeenCalled();
  });
});

describe('countdown', () => {
  const getDisplayedOptions = () =>
    validateNotification(getLastCall(notifee.displayNotification)[0]).android;

  function startServiceTask() {
    const onFinished = jest.fn();
    const [runServiceTask] = getLastCall(notifee.registerForegroundService);
    runServiceTask().then(onFinished);
    return onFinished;
  }

  test('counts down to the end time in a foreground service', async () => {
    await createNotifications().notifications.showCountdown(COUNTDOWN);

    expect(getDisplayedOptions()).toMatchObject({
      channelId: 'countdown',
      asForegroundService: true,
      showChronometer: true,
      chronometerDirection: 'down',
      timestamp: 1_799_746_620_000,
    });
  });

  test('has no chronometer while paused', async () => {
    await createNotifications().notifications.showCountdown({ ...COUNTDOWN, endEpochMs: null });

    expect(getDisplayedOptions().showChronometer).toBe(false);
  });

  test('keeps the service task pending across an update', async () => {
    const { notifications } = createNotifications();
    await notifications.showCountdown(COUNTDOWN);
    const onFinished = startServiceTask();

    await notifications.showCountdown({ ...COUNTDOWN, endEpochMs: null });

    expect(onFinished).not.toHaveBeenCalled();
  });

  test('finishes the service task and stops the service when hidden', async () => {
    const { notifications } = createNotifications();
    await notifications.showCountdown(COUNTDOWN);
    const onFinished = startServiceTask();

    await notifications.hideCountdown();

    expect(onFinished).toHaveBeenCalledTimes(1);
    expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
  });
});

describe('events', () => {
  const notification = reminderNotification;
  const countdownDetail = { notification: { id: 'focusCountdown' } };

  test.each([
    ['a delivery', EventType.DELIVERED, { notification }, [{ type: 'reminderDelivered' }]],
    ['a press', EventType.PRESS, { notification }, [{ type: 'reminderPressed', ...TASK_FIELDS }]],
    [
      'Done',
      EventType.ACTION_PRESS,
      { notification, pressAction: { id: 'done' } },
      [{ type: 'reminderDonePressed', ...TASK_FIELDS }],
    ],
    ['a countdown press', EventType.PRESS, countdownDetail, [{ type: 'countdownPressed' }]],
    ['a countdown delivery', EventType.DELIVERED, countdownDetail, []],
    ['a dismissal', EventType.DISMISSED, { notification }, []],
    ['a blocked channel', EventType.CHANNEL_BLOCKED, {}, []],
  ])('translates %s in the background', async (_name, type, detail, expectedEvents) => {
    const { events } = createNotifications();

    await emitBackgroundEvent(type, detail);

    expect(events).toEqual(expectedEvents);
  });

  test('delivers a foreground event', async () => {
    const { events } = createNotifications();
    const [handleEvent] = getLastCall(notifee.onForegroundEvent);

    await handleEvent({ type: EventType.DELIVERED, detail: { notification } });

    expect(events).toEqual([{ type: 'reminderDelivered' }]);
  });

  test('reports a cold-start press as the initial event only', async () => {
    const { notifications, events } = createNotifications();
    mockStoredPress({ id: 'default' });

    const initialEvent = await notifications.getInitialEvent();
    await emitBackgroundEvent(EventType.PRESS, { notification });

    expect(initialEvent).toEqual({ type: 'reminderPressed', ...TASK_FIELDS });
    expect(events).toEqual([]);
  });

  test('reports a later press of the notification that started the app', async () => {
    const { notifications, lifecycle, events } = createNotifications();
    mockStoredPress({ id: 'default' });
    await notifications.getInitialEvent();
    lifecycle.pause();

    await emitBackgroundEvent(EventType.PRESS, { notification });

    expect(events).toEqual([{ type: 'reminderPressed', ...TASK_FIELDS }]);
  });

  test.each([
    ['a press of Done', { id: 'done' }],
    ["the activity's intent", undefined],
  ])('takes no initial event from %s', async (_name, pressAction) => {
    mockStoredPress(pressAction);

    expect(await createNotifications().notifications.getInitialEvent()).toBeNull();
  });

  test('does not replay an earlier press to a recreated activity', async () => {
    const { notifications, lifecycle } = createNotifications();
    mockStoredPress({ id: 'default' });

    lifecycle.pause();

    expect(await notifications.getInitialEvent()).toBeNull();
  });
});
