import type {
  Countdown,
  NotificationEvent,
  NotificationService,
  Reminder,
} from '@Services/Notifications/NotificationService';
import { createStore } from 'zustand/vanilla';

import { Emitter } from './Emitter';
import type { FakeDeviceClock } from './FakeDeviceClock';
import type { FakePermissionService } from './FakePermissionService';

export interface DeliveredNotification {
  id: string;
  appLabel: string;
  title: string;
  body: string;
  epochMs: number;
  isSilenced: boolean;
  reminder: Reminder | null;
}

type NotificationContent = Pick<DeliveredNotification, 'appLabel' | 'title' | 'body'>;

interface NotificationState {
  scheduledReminders: Reminder[];
  /** The notification shade, oldest first. */
  delivered: DeliveredNotification[];
  countdown: Countdown | null;
  postedCount: number;
}

export const OWN_APP_LABEL = 'Evenhour';

export class FakeNotificationService implements NotificationService {
  readonly state = createStore<NotificationState>(() => ({
    scheduledReminders: [],
    delivered: [],
    countdown: null,
    postedCount: 0,
  }));
  /** The press that cold-starts the app. */
  initialEvent: NotificationEvent | null = null;
  private readonly events = new Emitter<NotificationEvent>();
  readonly onEvent = this.events.subscribe;

  constructor(
    private readonly clock: FakeDeviceClock,
    private readonly permissions: FakePermissionService,
    private readonly isSilenceActive: () => boolean,
  ) {
    clock.onTick(() => this.deliverDueReminders());
  }

  listScheduledReminders = (): Promise<Reminder[]> => Promise.resolve(this.listScheduled());

  scheduleReminder = (reminder: Reminder): Promise<void> => {
    if (reminder.triggerEpochMs <= this.clock.getEpochMs()) {
      return Promise.reject(new Error(`triggerEpochMs ${reminder.triggerEpochMs} is in the past`));
    }
    const otherReminders = this.listScheduled().filter(({ id }) => id !== reminder.id);
    // Notifee drops an exact trigger without an error when the grant is missing.
    const isAccepted = !reminder.isExact || this.permissions.isGranted('exactAlarms');
    const reminders = isAccepted ? [...otherReminders, reminder] : otherReminders;
    reminders.sort((first, second) => first.triggerEpochMs - second.triggerEpochMs);
    this.state.setState({ scheduledReminders: reminders });
    return Promise.resolve();
  };

  cancelReminder = (reminderId: string): Promise<void> => {
    const scheduledReminders = this.listScheduled().filter(({ id }) => id !== reminderId);
    this.state.setState({ scheduledReminders });
    return Promise.resolve();
  };

  showCountdown = (countdown: Countdown): Promise<void> => {
    this.state.setState({ countdown });
    return Promise.resolve();
  };

  hideCountdown = (): Promise<void> => {
    this.state.setState({ countdown: null });
    return Promise.resolve();
  };

  getInitialEvent = (): Promise<NotificationEvent | null> => {
    const event = this.initialEvent;
    this.initialEvent = null;
    return Promise.resolve(event);
  };

  /** Returns the scheduled reminders in trigger order. */
  listScheduled(): Reminder[] {
    return this.state.getState().scheduledReminders;
  }

  listDelivered(): DeliveredNotification[] {
    return this.state.getState().delivered;
  }

  getCountdown(): Countdown | null {
    return this.state.getState().countdown;
  }

  postFromOtherApp(content: NotificationContent): DeliveredNotification {
    return this.post(content, { isSilenced: this.isSilenceActive(), reminder: null });
  }

  postFromOwnApp(title: string, body: string, reminder: Reminder | null = null): void {
    if (this.permissions.isGranted('notifications')) {
      this.post({ appLabel: OWN_APP_LABEL, title, body }, { isSilenced: false, reminder });
    }
  }

  pressReminder(notificationId: string): Promise<void> {
    return this.emitReminderEvent(notificationId, 'reminderPressed');
  }

  pressReminderDone(notificationId: string): Promise<void> {
    return this.emitReminderEvent(notificationId, 'reminderDonePressed');
  }

  async pressCountdown(): Promise<void> {
    await this.events.emitAndWait({ type: 'countdownPressed' });
  }

  dismiss(notificationId: string): void {
    const delivered = this.listDelivered().filter(({ id }) => id !== notificationId);
    this.state.setState({ delivered });
  }

  private post(
    content: NotificationContent,
    details: Pick<DeliveredNotification, 'isSilenced' | 'reminder'>,
  ): DeliveredNotification {
    const postedCount = this.state.getState().postedCount + 1;
    const id = details.reminder?.id ?? `notification-${postedCount}`;
    const notification = { ...content, ...details, id, epochMs: this.clock.getEpochMs() };
    this.dismiss(id);
    this.state.setState({ delivered: [...this.listDelivered(), notification], postedCount });
    return notification;
  }

  private async emitReminderEvent(
    notificationId: string,
    type: 'reminderPressed' | 'reminderDonePressed',
  ): Promise<void> {
    const reminder = this.listDelivered().find(({ id }) => id === notificationId)?.reminder;
    if (!reminder) {
      throw new Error(`notificationId "${notificationId}" is not a delivered reminder`);
    }
    this.dismiss(notificationId);
    await this.events.emitAndWait({ type, taskId: reminder.taskId, taskDate: reminder.taskDate });
  }

  private deliverDueReminders(): void {
    const nowMs = this.clock.getEpochMs();
    for (const reminder of this.listScheduled().filter((item) => item.triggerEpochMs <= nowMs)) {
      void this.cancelReminder(reminder.id);
      this.postFromOwnApp(reminder.title, reminder.body, reminder);
      this.events.emit({ type: 'reminderDelivered' });
    }
  }
}
