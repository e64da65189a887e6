import { isProtectedTask } from '@Domain/Blocker/protectedTask';
import { CATEGORY_LABELS } from '@Domain/Planner/category';
import {
  listTasksToRemind,
  MAX_SCHEDULED_REMINDERS,
  type TaskWithReminder,
} from '@Domain/Planner/reminders';
import { getEndMinute, type Task } from '@Domain/Planner/task';
import { MS_PER_MINUTE } from '@Domain/Time/units';
import type { Reminder } from '@Services/Notifications/NotificationService';
import type { AppStores } from '@Stores/createAppStores';
import type { AppRuntime } from '@Subscribers/AppRuntime';
import { createTimeFormatter } from '@Utils/createTimeFormatter';

const MAX_CACHED_START_COUNT = 1000;

/** `taskId` and `taskDate` are part of the id, so they need no comparison. */
function isSameReminder(first: Reminder, second: Reminder | undefined): boolean {
  return (
    first.triggerEpochMs === second?.triggerEpochMs &&
    first.isExact === second.isExact &&
    first.hasDoneAction === second.hasDoneAction &&
    first.title === second.title &&
    first.body === second.body
  );
}

/** `toEpochMs` is a native call, and nearly every start is the same as in the previous run. */
function createStartConverter({ services, stores }: AppRuntime): (task: Task) => number {
  const epochMsByStart = new Map<string, number>();

  return ({ date, startMinute }) => {
    const key = `${stores.clock.getState().timeZone} ${date} ${startMinute}`;
    const epochMs = epochMsByStart.get(key) ?? services.clock.toEpochMs(date, startMinute);
    if (epochMsByStart.size >= MAX_CACHED_START_COUNT) {
      epochMsByStart.clear();
    }
    epochMsByStart.set(key, epochMs);
    return epochMs;
  };
}

function listExpectedReminders(
  stores: AppStores,
  getStartEpochMs: (task: Task) => number,
): Reminder[] {
  const clockState = stores.clock.getState();
  const formatter = createTimeFormatter(clockState);
  const isExact = stores.permissions.getState().states?.exactAlarms === 'granted';

  const createReminder = (task: TaskWithReminder): Reminder => {
    const { id, date, startMinute, reminderOffsetMinutes } = task;
    const day = reminderOffsetMinutes > startMinute ? 'Tomorrow, ' : '';
    const times = formatter.formatTimeRange(startMinute, getEndMinute(task));
    return {
      id: `${date}/${id}`,
      triggerEpochMs: getStartEpochMs(task) - reminderOffsetMinutes * MS_PER_MINUTE,
      isExact,
      hasDoneAction: !isProtectedTask(task),
      title: task.title,
      body: `${day}${times} · ${CATEGORY_LABELS[task.category]}`,
      taskId: id,
      taskDate: date,
    };
  };
  return listTasksToRemind(stores.tasks.getState(), clockState).map(createReminder);
}

/** Returns the idempotent function that makes the scheduled reminders match the tasks. */
export function createReminderReconciler(runtime: AppRuntime): () => Promise<void> {
  const { notifications, clock } = runtime.services;
  const { permissions } = runtime.stores;
  const getStartEpochMs = createStartConverter(runtime);
  // A force stop deletes the alarms but not Notifee's list of them, so the first run sets them all.
  let areAlarmsKnownSet = false;

  return async () => {
    if (permissions.getState().states === null) {
      await permissions.refresh();
    }
    const scheduled = await notifications.listScheduledReminders();
    const scheduledById = new Map(scheduled.map((reminder) => [reminder.id, reminder]));
    const expected = listExpectedReminders(runtime.stores, getStartEpochMs);
    const nowMs = clock.getInstant().epochMs;

    const upcoming = expected
      .filter(({ triggerEpochMs }) => triggerEpochMs > nowMs)
      .slice(0, MAX_SCHEDULED_REMINDERS);
    // An inexact alarm is delivered late, so a reminder that is due stays while its task does.
    const awaitingDelivery = expected.filter(
      ({ id, triggerEpochMs }) =>
        triggerEpochMs <= nowMs && scheduledById.get(id)?.triggerEpochMs === triggerEpochMs,
    );
    const retainedIds = new Set([...upcoming, ...awaitingDelivery].map(({ id }) => id));
    const changed = upcoming.filter(
      (reminder) => !areAlarmsKnownSet || !isSameReminder(reminder, scheduledById.get(reminder.id)),
    );

    await Promise.all([
      ...scheduled
        .filter(({ id }) => !retainedIds.has(id))
        .map(({ id }) => notifications.cancelReminder(id)),
      ...changed.map((reminder) => notifications.scheduleReminder(reminder)),
    ]);
    areAlarmsKnownSet = true;
  };
}
