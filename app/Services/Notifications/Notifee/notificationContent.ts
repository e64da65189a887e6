import { isoDateSchema } from '@Domain/Time/isoDate';
import {
  AndroidCategory,
  type AndroidChannel,
  AndroidImportance,
  type Notification,
} from '@notifee/react-native';
import * as v from 'valibot';

import type { Countdown, Reminder } from '../NotificationService';

export const COUNTDOWN_ID = 'focusCountdown';
/** Notifee opens the app for this press action, and for no other. */
export const OPEN_ACTION_ID = 'default';
export const DONE_ACTION_ID = 'done';

// Android fixes a channel's importance when the channel is first created.
export const REMINDER_CHANNEL: AndroidChannel = {
  id: 'reminders',
  name: 'Task reminders',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

export const COUNTDOWN_CHANNEL: AndroidChannel = {
  id: 'countdown',
  name: 'Focus countdown',
  importance: AndroidImportance.LOW,
  vibration: false,
  badge: false,
};

const DONE_ACTION = { title: 'Done', pressAction: { id: DONE_ACTION_ID } };
const SHARED_OPTIONS = { smallIcon: 'notification_icon', pressAction: { id: OPEN_ACTION_ID } };

const reminderJsonSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    id: v.string(),
    triggerEpochMs: v.number(),
    isExact: v.boolean(),
    hasDoneAction: v.boolean(),
    title: v.string(),
    body: v.string(),
    taskId: v.string(),
    taskDate: isoDateSchema,
  }),
);

function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

export function buildReminderNotification(reminder: Reminder): Notification {
  return {
    id: reminder.id,
    title: escapeHtml(reminder.title),
    body: escapeHtml(reminder.body),
    data: { reminder: JSON.stringify(reminder) },
    android: {
      ...SHARED_OPTIONS,
      channelId: REMINDER_CHANNEL.id,
      category: AndroidCategory.REMINDER,
      actions: reminder.hasDoneAction ? [DONE_ACTION] : [],
    },
  };
}

/** Returns null for a notification that is not a reminder. */
export function parseReminder(notification: Notification | undefined): Reminder | null {
  const result = v.safeParse(reminderJsonSchema, notification?.data?.reminder);
  return result.success ? result.output : null;
}

export function buildCountdownNotification({ title, body, endEpochMs }: Countdown): Notification {
  return {
    id: COUNTDOWN_ID,
    title: escapeHtml(title),
    body: escapeHtml(body),
    android: {
      ...SHARED_OPTIONS,
      channelId: COUNTDOWN_CHANNEL.id,
      asForegroundService: true,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      ...(endEpochMs !== null && {
        showChronometer: true,
        chronometerDirection: 'down',
        timestamp: endEpochMs,
      }),
    },
  };
}
