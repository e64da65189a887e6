import type { IsoDate } from '@Domain/Time/types';
import type { Unsubscribe } from '@Services/unsubscribe';

export interface Reminder {
  /** Scheduling an id again replaces the earlier reminder. */
  id: string;
  triggerEpochMs: number;
  /** False when the exact-alarm permission is missing. */
  isExact: boolean;
  /** False for a protected task, whose completion may need the confirmation phrase. */
  hasDoneAction: boolean;
  /** Plain text. The adapter escapes `title` and `body`, because Notifee renders HTML. */
  title: string;
  body: string;
  taskId: string;
  taskDate: IsoDate;
}

export interface Countdown {
  title: string;
  body: string;
  /** The notification counts down to this time; null while the timer is paused. */
  endEpochMs: number | null;
}

export type NotificationEvent =
  | { type: 'reminderDelivered' }
  | { type: 'reminderPressed'; taskId: string; taskDate: IsoDate }
  | { type: 'reminderDonePressed'; taskId: string; taskDate: IsoDate }
  | { type: 'countdownPressed' };

export interface NotificationService {
  listScheduledReminders(): Promise<Reminder[]>;
  /** `triggerEpochMs` must be in the future. */
  scheduleReminder(reminder: Reminder): Promise<void>;
  cancelReminder(id: string): Promise<void>;
  /** Starts or updates the foreground service that shows the focus countdown. */
  showCountdown(countdown: Countdown): Promise<void>;
  hideCountdown(): Promise<void>;
  /** Returns the press that cold-started the app, once. */
  getInitialEvent(): Promise<NotificationEvent | null>;
  /** Fires in the foreground and in the background. A headless run awaits the listener. */
  onEvent(listener: (event: NotificationEvent) => void | Promise<void>): Unsubscribe;
}
