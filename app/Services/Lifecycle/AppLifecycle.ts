import type { Unsubscribe } from '@Services/unsubscribe';

export interface AppLifecycle {
  isInForeground(): boolean;
  /** Fires on each return to the foreground, not at start-up. */
  onResume(listener: () => void): Unsubscribe;
  onPause(listener: () => void): Unsubscribe;
}
