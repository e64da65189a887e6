import notifee from '@notifee/react-native';

import type { NotificationService } from '../NotificationService';
import { buildCountdownNotification, COUNTDOWN_CHANNEL } from './notificationContent';

type CountdownPresenter = Pick<NotificationService, 'showCountdown' | 'hideCountdown'>;

export function createCountdownPresenter(): CountdownPresenter {
  let serviceTask = Promise.resolve();
  let finishServiceTask: (() => void) | null = null;

  // The service runs until this promise resolves. An unresolved task would also keep React
  // Native's timers running in the background after the service has stopped.
  notifee.registerForegroundService(() => serviceTask);

  return {
    showCountdown: async (countdown) => {
      if (!finishServiceTask) {
        serviceTask = new Promise((resolve) => {
          finishServiceTask = resolve;
        });
      }
      await notifee.createChannel(COUNTDOWN_CHANNEL);
      await notifee.displayNotification(buildCountdownNotification(countdown));
    },
    hideCountdown: async () => {
      finishServiceTask?.();
      finishServiceTask = null;
      await notifee.stopForegroundService();
    },
  };
}
