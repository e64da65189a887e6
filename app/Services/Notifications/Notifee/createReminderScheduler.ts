import notifee, { AlarmType, TriggerType } from '@notifee/react-native';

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

export function createReminderScheduler(): ReminderScheduler {
  return {
    listScheduledReminders: async () => {
      const triggers = await notifee.getTriggerNotifications();
      return triggers.flatMap(({ notification }) => parseReminder(notification) ?? []);
    },
    scheduleReminder,
    // `cancelNotification` would also dismiss a reminder that was delivered a moment ago.
    cancelReminder: (id) => notifee.cancelTriggerNotification(id),
  };
}
