import type { Unsubscribe } from '@Services/unsubscribe';

export interface BackgroundTaskService {
  /**
   * Fires when Android runs the periodic task, which it does only with a network and while the app
   * is in the background. The run awaits the listener.
   */
  onRun(listener: () => void | Promise<void>): Unsubscribe;
}
