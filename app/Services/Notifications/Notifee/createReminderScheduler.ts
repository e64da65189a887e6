import notifee, { AlarmType, TriggerType } from '@notifee/react-native';
import type { DeviceClock } from '@Services/Clock/DeviceClock';

import type { NotificationService, Reminder } from '../NotificationService';
import { buildReminderNotification, parseReminder, REMINDER_CHANNEL } from './notificationContent';

type ReminderScheduler = Pick<
  NotificationService,
  'listScheduledReminders' | 'scheduleReminder' | 'cancelReminder'
>;

async function scheduleReminder(reminder: Reminder): Promise<void> {
  await notifee.createChannel(REMINDER_CHANNEL);
  // Without the exact-alarm permission, Notifee drops an exact trigger and reports no error.
  const alarmType = reminder.isExact
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  await notifee.createTriggerNotification(buildReminderNotification(reminder), {
    type: TriggerType.TIMESTAMP,
    timestamp: reminder.triggerEpochMs,
    alarmManager: { type: alarmType },
  });
}

export function createReminderScheduler(clock: DeviceClock): ReminderScheduler {
  let areAlarmsRestored = false;

  /** A force stop deletes Android's alarms but not Notifee's records of them. */
  async function restoreAlarms(reminders: Reminder[]): Promise<void> {
    const { epochMs } = clock.getInstant();
    await Promise.all(
      reminders.filter(({ triggerEpochMs }) => triggerEpochMs > epochMs).map(scheduleReminder),
    );
    areAlarmsRestored = true;
  }

  return {
    listScheduledReminders: async () => {
      const triggers = await notifee.getTriggerNotifications();
      const reminders = triggers.flatMap(({ notification }) => parseReminder(notification) ?? []);
      if (!areAlarmsRestored) {
        await restoreAlarms(reminders);
      }
      return reminders;
    },
    scheduleReminder,
    // `cancelNotification` would also dismiss a reminder that was delivered a moment ago.
    cancelReminder: (id) => notifee.cancelTriggerNotification(id),
  };
}
