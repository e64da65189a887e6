import type { AppLifecycle } from '@Services/Lifecycle/AppLifecycle';

import { createCountdownPresenter } from './Notifee/createCountdownPresenter';
import { createEventSource } from './Notifee/createEventSource';
import { createReminderScheduler } from './Notifee/createReminderScheduler';
import type { NotificationService } from './NotificationService';

/** Must be called while the bundle loads, because it registers Notifee's headless handlers. */
export function createDeviceNotifications(lifecycle: AppLifecycle): NotificationService {
  return {
    ...createReminderScheduler(),
    ...createCountdownPresenter(),
    ...createEventSource(lifecycle),
  };
}
