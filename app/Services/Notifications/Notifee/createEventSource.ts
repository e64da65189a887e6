import notifee, { type Event, EventType, type Notification } from '@notifee/react-native';
import { createAsyncEmitter } from '@Services/createAsyncEmitter';
import type { AppLifecycle } from '@Services/Lifecycle/AppLifecycle';
import { logRejection } from '@Services/logRejection';

import type { NotificationEvent, NotificationService } from '../NotificationService';
import { COUNTDOWN_ID, DONE_ACTION_ID, OPEN_ACTION_ID, parseReminder } from './notificationContent';

type NotificationEventSource = Pick<NotificationService, 'getInitialEvent' | 'onEvent'>;

function toPressEvent(notification: Notification | undefined): NotificationEvent | null {
  if (notification?.id === COUNTDOWN_ID) {
    return { type: 'countdownPressed' };
  }
  const reminder = parseReminder(notification);
  return (
    reminder && { type: 'reminderPressed', taskId: reminder.taskId, taskDate: reminder.taskDate }
  );
}

function toNotificationEvent({ type, detail }: Event): NotificationEvent | null {
  if (type === EventType.PRESS) {
    return toPressEvent(detail.notification);
  }
  const reminder = parseReminder(detail.notification);
  if (reminder && type === EventType.DELIVERED) {
    return { type: 'reminderDelivered' };
  }
  if (reminder && type === EventType.ACTION_PRESS && detail.pressAction?.id === DONE_ACTION_ID) {
    return { type: 'reminderDonePressed', taskId: reminder.taskId, taskDate: reminder.taskDate };
  }
  return null;
}

/** Notifee reports a press both as an event and as the initial notification; this reports it once. */
export function createEventSource(lifecycle: AppLifecycle): NotificationEventSource {
  const events = createAsyncEmitter<NotificationEvent>('Notification event');
  let initialNotificationId: string | undefined;

  async function handleEvent(notifeeEvent: Event): Promise<void> {
    const event = toNotificationEvent(notifeeEvent);
    const isInitialPress =
      notifeeEvent.type === EventType.PRESS &&
      notifeeEvent.detail.notification?.id === initialNotificationId;
    if (isInitialPress) {
      initialNotificationId = undefined;
    } else if (event) {
      await events.emit(event);
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  // Notifee keeps the last press until it is read, and would replay it to a recreated activity.
  lifecycle.onPause(() => {
    initialNotificationId = undefined;
    logRejection('Discarding the initial notification', notifee.getInitialNotification());
  });

  return {
    getInitialEvent: async () => {
      const initial = await notifee.getInitialNotification();
      // Notifee also returns a press of Done and, without `pressAction` and at every call, the
      // notification in the activity's intent.
      if (initial?.pressAction?.id !== OPEN_ACTION_ID) {
        return null;
      }
      initialNotificationId = initial.notification.id;
      return toPressEvent(initial.notification);
    },
    onEvent: events.subscribe,
  };
}
